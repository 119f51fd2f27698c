package store

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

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
