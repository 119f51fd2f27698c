// Package tempdatabase creates throwaway databases for tests and benchmarks.
package tempdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// defaultAdminURL has no host, so pgx uses the local socket.
const defaultAdminURL = "postgres:///postgres"

// Database is an empty database on the server that TEST_DATABASE_URL names.
type Database struct {
	Name string
	URL  string
}

// Create creates a database with a random name.
func Create() (Database, error) {
	databaseURL, err := url.Parse(getAdminURL())
	if err != nil {
		return Database{}, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	name := "canthus_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	return Database{Name: name, URL: databaseURL.String()}, ExecuteAsAdmin("CREATE DATABASE " + name)
}

// Drop closes the database's connections and drops it.
func (d Database) Drop() error {
	return ExecuteAsAdmin("DROP DATABASE " + d.Name + " WITH (FORCE)")
}

// Execute runs statements in the database, on a connection of their own.
func (d Database) Execute(statements string) error {
	return executeStatements(d.URL, statements)
}

// ExecuteAsAdmin runs statements in the database that TEST_DATABASE_URL names.
func ExecuteAsAdmin(statements string) error {
	return executeStatements(getAdminURL(), statements)
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL)
}

func executeStatements(databaseURL, statements string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("start PostgreSQL, or set TEST_DATABASE_URL to a role that can create databases: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statements)
	return err
}
