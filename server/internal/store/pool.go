package store

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"golang.org/x/sync/semaphore"
)

// connectionPool offers the same connections to GORM, through database/sql, and to scanRows.
type connectionPool struct {
	*sql.DB
	// native serves waiting requests in order of arrival. The pool of database/sql picks one at random.
	native *pgxpool.Pool
	// scanSlots limits scanRows to a third of the connections. Its queries are short and use only the processor, so
	// more at once just slow each other down, and a burst of them would leave no connection for a write.
	scanSlots *semaphore.Weighted
}

func openPool(databaseURL string, maxConnections int32) (*connectionPool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns, config.AfterConnect = maxConnections, configureConnection
	native, err := pgxpool.NewWithConfig(context.Background(), config)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_MAX_CONNECTIONS: %w", err)
	}
	scanSlots := semaphore.NewWeighted(int64(max(maxConnections/3, 1)))
	return &connectionPool{DB: stdlib.OpenDBFromPool(native), native: native, scanSlots: scanSlots}, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	timeCodec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: timeCodec})
	// uuid.UUID exchanges strings with the driver, which the default codec would parse and format again.
	uuidCodec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.TextCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec})
	// The default of 4 assumes a rotating disk, and makes PostgreSQL scan all users for the authors of one page.
	_, err := connection.Exec(ctx, "SET random_page_cost = 1.1")
	return err
}

// Close closes every connection.
func (p *connectionPool) Close() error {
	defer p.native.Close()
	return p.DB.Close()
}
