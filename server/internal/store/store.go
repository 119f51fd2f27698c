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
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

// Store is a connection pool, or one transaction inside Transact.
type Store struct {
	db    *gorm.DB
	sqlDB *sql.DB
	pool  *pgxpool.Pool
	now   func() time.Time
}

// Open connects to databaseURL. The store takes every timestamp from now.
func Open(databaseURL string, maxConnections int32, now func() time.Time) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns, poolConfig.AfterConnect = maxConnections, configureConnection
	// pgxpool serves waiting requests in order of arrival. database/sql's own pool picks one at random, so some wait far longer.
	pool, err := pgxpool.NewWithConfig(context.Background(), poolConfig)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_MAX_CONNECTIONS: %w", err)
	}
	store := &Store{sqlDB: stdlib.OpenDBFromPool(pool), pool: pool, now: now}
	store.db, err = gorm.Open(postgres.New(postgres.Config{Conn: store.sqlDB}), &gorm.Config{
		ClauseBuilders:         map[string]clause.ClauseBuilder{"LIMIT": buildLiteralLimit},
		Logger:                 logger.Discard,
		NowFunc:                now,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), store.Close())
	}
	return store, nil
}

// buildLiteralLimit writes LIMIT as a constant. With a parameter there, PostgreSQL plans a paged query on every call.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit := limitClause.Expression.(clause.Limit)
	clause.Expr{SQL: fmt.Sprintf("LIMIT %d ", *limit.Limit)}.Build(builder)
	clause.Limit{Offset: limit.Offset}.Build(builder)
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	timeCodec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: timeCodec})
	// A uuid.UUID parameter reaches pgx as a string, which the binary format would have to parse again.
	uuidCodec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec})
	// The default of 4 assumes a rotating disk, and makes PostgreSQL scan all users for the authors of one page.
	_, err := connection.Exec(ctx, "SET random_page_cost = 1.1")
	return err
}

// Now returns the current time as PostgreSQL stores it: in UTC, to the microsecond.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// Close closes every connection.
func (s *Store) Close() error {
	defer s.pool.Close()
	return s.sqlDB.Close()
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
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

// IsUnavailable reports whether err means that the database is unreachable, restarting, read-only or out of resources.
func IsUnavailable(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
		// 25006 is a write to a read-only database, as during a failover.
		for _, prefix := range []string{"08", "40", "53", "57", "25006"} {
			if strings.HasPrefix(postgresError.Code, prefix) {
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
