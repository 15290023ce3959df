// Command karwan is the Karwan server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: karwan <command>

Commands:
  migrate               Bring the schema of DATABASE_URL up to date
  create-organization   Create an organization and its first admin (-h lists the flags)
  serve                 Serve the API and run the background jobs

Settings come from the environment; see docs/configuration.md.`

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"migrate":             runMigrate,
	"create-organization": runCreateOrganization,
	"serve":               runServe,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	if os.Getenv("GOGC") == "" {
		tuneGC()
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := commands[os.Args[1]](ctx, os.Args[2:]); err != nil {
		fmt.Fprintf(os.Stderr, "karwan %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}
