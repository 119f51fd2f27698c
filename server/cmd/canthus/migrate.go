package main

import (
	"context"
	"errors"
	"fmt"

	"canthus/internal/store"
)

var migrateCommand = command{name: "migrate", summary: "Apply the pending schema migrations", run: runMigrate}

func runMigrate(ctx context.Context, env environment, arguments []string) error {
	if len(arguments) > 0 {
		return errUsage
	}
	migrationCount, err := env.store.Migrate(ctx)
	if err != nil {
		return err
	}
	fmt.Fprintf(env.output, "Applied %d migrations\n", migrationCount)
	return nil
}

func requireCurrentSchema(ctx context.Context, database *store.Store) error {
	hasPending, err := database.HasPendingMigrations(ctx)
	if err == nil && hasPending {
		return errors.New("the database has pending migrations; run `canthus migrate`")
	}
	return err
}
