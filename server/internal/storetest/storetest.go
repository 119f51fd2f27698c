// Package storetest gives the tests of one package a migrated PostgreSQL database and a clock that they control.
package storetest

import (
	"context"
	"errors"
	"log"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"canthus/internal/store"
	"canthus/internal/tempdatabase"
)

const maxConnections = 8

const deleteAllRows = `
	DO $$ DECLARE name text; BEGIN
		FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version' LOOP
			EXECUTE format('DELETE FROM %I', name);
		END LOOP;
	END $$`

// Database is the database of the running package.
var Database tempdatabase.Database

// Clock stands still until a test advances it.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC).Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

// RunTests creates Database, runs the package's tests and drops it. Call it from TestMain.
func RunTests(m *testing.M) {
	var err error
	if Database, err = tempdatabase.Create(); err != nil {
		log.Fatal(err)
	}
	if err = migrateDatabase(); err == nil {
		m.Run()
	}
	if err := errors.Join(err, Database.Drop()); err != nil {
		log.Fatal(err)
	}
}

func migrateDatabase() error {
	if err := Database.Execute("ALTER DATABASE " + Database.Name + " SET synchronous_commit = off"); err != nil {
		return err
	}
	database, err := store.Open(Database.URL, maxConnections, store.Now)
	if err != nil {
		return err
	}
	defer database.Close()
	_, err = database.Migrate(context.Background())
	return err
}

// OpenStore empties Database and returns a store on it. Tests that call it cannot run in parallel.
func OpenStore(t *testing.T) (*store.Store, *Clock) {
	t.Helper()
	require.NoError(t, Database.Execute(deleteAllRows))
	clock := &Clock{}
	database, err := store.Open(Database.URL, maxConnections, clock.Now)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close() })
	return database, clock
}
