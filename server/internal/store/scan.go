package store

import (
	"errors"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"canthus/internal/model"
)

// scanRows is findRows for the most frequent reads. GORM builds the statement, and pgx runs it and fills the fields
// of T by column name, which takes less processor time. Only a pointer field accepts NULL, and Preload has no effect.
func scanRows[T any](query *gorm.DB) ([]T, error) {
	pool, isPool := query.Statement.ConnPool.(*connectionPool)
	if !isPool {
		return nil, errors.New("scanRows cannot run inside a transaction")
	}
	built := query.Session(&gorm.Session{DryRun: true}).Find(new([]T))
	if built.Error != nil {
		return nil, built.Error
	}
	statement := built.Statement
	if err := pool.scanSlots.Acquire(statement.Context, 1); err != nil {
		return nil, err
	}
	defer pool.scanSlots.Release(1)
	rows, err := pool.native.Query(statement.Context, statement.SQL.String(), statement.Vars...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
}

// scanRow returns the row of query, which selects by a unique key, or model.ErrNotFound. See scanRows.
func scanRow[T any](query *gorm.DB) (row T, err error) {
	rows, err := scanRows[T](query)
	if err != nil {
		return row, err
	}
	if len(rows) == 0 {
		return row, model.ErrNotFound
	}
	return rows[0], nil
}
