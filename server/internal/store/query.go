package store

import (
	"errors"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"canthus/internal/model"
)

var (
	ignoreConflict  = clause.OnConflict{DoNothing: true}
	replaceConflict = clause.OnConflict{UpdateAll: true}
	// lockRows excludes other writers of the selected rows, but not the insertion of rows that reference them.
	lockRows = clause.Locking{Strength: "NO KEY UPDATE"}
)

// takeRow returns the first row of query, or model.ErrNotFound.
func takeRow[T any](query *gorm.DB) (T, error) {
	var row T
	err := query.Take(&row).Error
	return row, replaceError(err, gorm.ErrRecordNotFound, model.ErrNotFound)
}

func findRows[T any](query *gorm.DB) ([]T, error) {
	rows := []T{}
	err := query.Find(&rows).Error
	return rows, err
}

func findColumn[T any](query *gorm.DB, column string) ([]T, error) {
	var values []T
	err := query.Pluck(column, &values).Error
	return values, err
}

// findMaximum returns the largest value of column in the rows of query, or 0 if there are none.
func findMaximum(query *gorm.DB, column string) (int64, error) {
	var maximum int64
	err := query.Select("coalesce(max(" + column + "), 0)").Scan(&maximum).Error
	return maximum, err
}

// replaceError returns replacement if err is target, and otherwise err.
func replaceError(err, target, replacement error) error {
	if errors.Is(err, target) {
		return replacement
	}
	return err
}

// requireAffectedRow returns the error of result, or model.ErrNotFound if its statement matched no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return result.Error
}
