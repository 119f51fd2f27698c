// Package store reads and writes PostgreSQL. No other package uses GORM.
package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

// Store is a connection pool, or one transaction inside Transact.
type Store struct {
	db   *gorm.DB
	pool *connectionPool
	now  func() time.Time
}

// Open connects to databaseURL. The store takes every timestamp from now.
func Open(databaseURL string, maxConnections int32, now func() time.Time) (*Store, error) {
	pool, err := openPool(databaseURL, maxConnections)
	if err != nil {
		return nil, err
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		ClauseBuilders:         map[string]clause.ClauseBuilder{"LIMIT": buildLiteralLimit},
		Logger:                 logger.Discard,
		NowFunc:                now,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool, now: now}, nil
}

// buildLiteralLimit writes LIMIT as a constant. With a parameter there, PostgreSQL plans a paged query on every call.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit := limitClause.Expression.(clause.Limit)
	clause.Expr{SQL: fmt.Sprintf("LIMIT %d ", *limit.Limit)}.Build(builder)
	clause.Limit{Offset: limit.Offset}.Build(builder)
}

// Now returns the current time as PostgreSQL stores it: in UTC, to the microsecond.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// Close closes every connection.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.native.Ping(ctx)
}

// Transact runs action in one transaction, and commits it unless action returns an error. Calls can be nested.
func (s *Store) Transact(ctx context.Context, action func(tx *Store) error) error {
	return s.query(ctx).Transaction(func(db *gorm.DB) error {
		tx := *s
		tx.db = db
		return action(&tx)
	})
}

func (s *Store) query(ctx context.Context) *gorm.DB {
	return s.db.Session(&gorm.Session{Context: ctx, NewDB: true})
}
