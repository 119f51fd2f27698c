package store

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// RunExclusively runs action under the advisory lock named lockName, or does nothing if another instance holds it.
func (s *Store) RunExclusively(ctx context.Context, lockName string, action func(context.Context) error) error {
	return s.withSession(ctx, func(connection *pgx.Conn) error {
		var isAcquired bool
		err := connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", lockName).Scan(&isAcquired)
		if err != nil || !isAcquired {
			return err
		}
		return action(ctx)
	})
}

// withSession runs action on a connection of its own. Closing it releases its locks and subscriptions.
func (s *Store) withSession(ctx context.Context, action func(*pgx.Conn) error) error {
	connection, err := pgx.ConnectConfig(ctx, s.pool.native.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return action(connection)
}
