// Package store reads and writes PostgreSQL. No other package uses GORM.
package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"canthus/internal/model"
)

var (
	ignoreConflict  = clause.OnConflict{DoNothing: true}
	replaceConflict = clause.OnConflict{UpdateAll: true}
	// lockRows excludes other writers of the selected rows, but not the insertion of rows that reference them.
	lockRows = clause.Locking{Strength: "NO KEY UPDATE"}
)

// Store is a connection pool, or one transaction inside Transact.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
	now  func() time.Time
}

// Open connects to databaseURL. The store takes every timestamp from now.
func Open(databaseURL string, maxConnections int, now func() time.Time) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimesAsUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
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

func scanTimesAsUTC(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
	return nil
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
	return s.pool.PingContext(ctx)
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
	return s.db.WithContext(ctx)
}

// takeRow returns the first row of query, or model.ErrNotFound.
func takeRow[T any](query *gorm.DB) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, model.ErrNotFound
	}
	return row, err
}

func findRows[T any](query *gorm.DB) ([]T, error) {
	rows := []T{}
	err := query.Find(&rows).Error
	return rows, err
}

// requireAffectedRow returns the error of result, or model.ErrNotFound if its statement matched no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return result.Error
}

// advanceRevision adds increment to the named counter, locks it until the transaction ends and returns its value.
func (s *Store) advanceRevision(ctx context.Context, counterName string, increment int) (int64, error) {
	var revision int64
	err := s.query(ctx).Raw(`
		INSERT INTO revision_counters (name, revision) VALUES (?, ?)
		ON CONFLICT (name) DO UPDATE SET revision = revision_counters.revision + excluded.revision
		RETURNING revision`, counterName, increment).Scan(&revision).Error
	return revision, err
}

// IsUnavailable reports whether err means that the database is unreachable, restarting or out of resources.
func IsUnavailable(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
		for _, class := range []string{"08", "40", "53", "57"} {
			if strings.HasPrefix(postgresError.Code, class) {
				return true
			}
		}
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
