package store

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"canthus/internal/model"
)

// rowFinder is findRows or scanRows.
type rowFinder[T any] func(query *gorm.DB) ([]T, error)

// findPage returns the first pageSize rows of query. An empty page keeps previousCursor.
func findPage[T any](find rowFinder[T], query *gorm.DB, pageSize int, previousCursor string,
	formatCursor func(T) string,
) (model.Page[T], error) {
	rows, err := find(query.Limit(pageSize + 1))
	page := model.Page[T]{Items: rows[:min(len(rows), pageSize)], Cursor: previousCursor, HasMore: len(rows) > pageSize}
	if len(page.Items) > 0 {
		page.Cursor = formatCursor(page.Items[len(page.Items)-1])
	}
	return page, err
}

func formatNumericCursor(number int64) string {
	return strconv.FormatInt(number, 10)
}

// parseNumericCursor returns 0 for an empty cursor.
func parseNumericCursor(cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	number, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil {
		return 0, model.ErrUnknownCursor
	}
	return number, nil
}

// findNewestFirst pages query in descending order of columns, a time and a UUID whose values getKey returns.
func findNewestFirst[T any](find rowFinder[T], query *gorm.DB, columns [2]string, pageSize int, cursor string,
	getKey func(T) (time.Time, uuid.UUID),
) (model.Page[T], error) {
	if cursor != "" {
		timeText, idText, _ := strings.Cut(cursor, "_")
		lastTime, timeErr := time.Parse(time.RFC3339Nano, timeText)
		lastID, idErr := uuid.Parse(idText)
		if timeErr != nil || idErr != nil {
			return model.Page[T]{}, model.ErrUnknownCursor
		}
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", columns[0], columns[1]), lastTime, lastID)
	}
	return findPage(find, query.Order(columns[0]+" DESC").Order(columns[1]+" DESC"), pageSize, cursor, func(row T) string {
		rowTime, rowID := getKey(row)
		return rowTime.Format(time.RFC3339Nano) + "_" + rowID.String()
	})
}

// findPageByOffset pages a query whose order has no short key.
func findPageByOffset[T any](query *gorm.DB, pageSize int, cursor string) (model.Page[T], error) {
	offset, err := parseNumericCursor(cursor)
	if err != nil {
		return model.Page[T]{}, err
	}
	return findPage(findRows, query.Offset(int(offset)), pageSize, cursor, func(T) string {
		return formatNumericCursor(offset + int64(pageSize))
	})
}

// parseRevisionCursor refuses a cursor past lastRevision, which a client can hold after a restore from a backup.
func parseRevisionCursor(cursor string, lastRevision int64) (int64, error) {
	revision, err := parseNumericCursor(cursor)
	if err != nil || revision > lastRevision {
		return 0, model.ErrUnknownCursor
	}
	return revision, nil
}
