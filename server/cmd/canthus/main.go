// Command canthus runs the Canthus server and its maintenance tasks. docs/server.md is its manual.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"canthus/internal/config"
	"canthus/internal/media"
	"canthus/internal/store"
)

// environment holds what every command works on.
type environment struct {
	store   *store.Store
	storage media.Storage
	output  io.Writer
}

type command struct {
	name      string
	arguments string
	summary   string
	// run returns errUsage if arguments are invalid.
	run func(ctx context.Context, env environment, arguments []string) error
}

var commands = []command{
	serveCommand,
	migrateCommand,
	importContentCommand,
	importCodesCommand,
	grantEditorCommand,
	revokeEditorCommand,
}

var errUsage = errors.New("invalid arguments")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "canthus:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) == 0 || arguments[0] == "help" || slices.Contains(arguments, "--help") || slices.Contains(arguments, "-h") {
		fmt.Fprintln(output, formatUsage())
		return nil
	}
	index := slices.IndexFunc(commands, func(candidate command) bool { return candidate.name == arguments[0] })
	if index < 0 {
		return fmt.Errorf("unknown command %q\n\n%s", arguments[0], formatUsage())
	}
	selected := commands[index]

	env, err := openEnvironment(output)
	if err != nil {
		return err
	}
	defer env.store.Close()
	if selected.name != migrateCommand.name {
		if err := requireCurrentSchema(ctx, env.store); err != nil {
			return err
		}
	}
	err = selected.run(ctx, env, arguments[1:])
	if errors.Is(err, errUsage) {
		return fmt.Errorf("%w\nUsage: canthus %s %s", err, selected.name, selected.arguments)
	}
	return err
}

func openEnvironment(output io.Writer) (environment, error) {
	settings, err := config.LoadStorage()
	if err != nil {
		return environment{}, err
	}
	storage, err := media.OpenStorage(settings.MediaDirectory)
	if err != nil {
		return environment{}, err
	}
	database, err := store.Open(settings.DatabaseURL, settings.DatabaseMaxConnections, store.Now)
	return environment{store: database, storage: storage, output: output}, err
}

func formatUsage() string {
	lines := []string{"Usage: canthus COMMAND", ""}
	for _, command := range commands {
		lines = append(lines, "  "+strings.TrimSpace(command.name+" "+command.arguments), "      "+command.summary)
	}
	return strings.Join(lines, "\n")
}
