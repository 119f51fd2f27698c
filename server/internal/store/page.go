package store

import (
	"strconv"

	"gorm.io/gorm"

	"canthus/internal/model"
)

// findPage returns the first pageSize rows of query. An empty page keeps previousCursor.
func findPage[T any](query *gorm.DB, pageSize int, previousCursor string, formatCursor func(T) string) (model.Page[T], error) {
	rows, err := findRows[T](query.Limit(pageSize + 1))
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
