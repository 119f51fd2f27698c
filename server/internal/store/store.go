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
	"gorm.io/gorm/logger"
)

// Store is a connection pool, or one transaction inside Transact.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
	now  func() time.Time
	// connectionConfig opens the connections that hold session state, outside the pool.
	connectionConfig *pgx.ConnConfig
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
	return &Store{db: db, pool: pool, now: now, connectionConfig: connectionConfig}, nil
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

// IsMissingReference reports whether err means that a written row refers to one that does not exist.
func IsMissingReference(err error) bool {
	return errors.Is(err, gorm.ErrForeignKeyViolated)
}
