package store

import (
	"context"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"canthus/migrations"
)

// Migrate applies the pending migrations and returns their number. Concurrent callers wait for each other.
func (s *Store) Migrate(ctx context.Context) (int, error) {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	return len(results), err
}

// HasPendingMigrations reports whether the schema is older than this program.
func (s *Store) HasPendingMigrations(ctx context.Context) (bool, error) {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return false, err
	}
	return provider.HasPending(ctx)
}

func (s *Store) newMigrationProvider() (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, s.pool.DB, migrations.Files, goose.WithSessionLocker(locker))
}
