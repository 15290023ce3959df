// Command dev runs the server for development: it creates, migrates and seeds the database, connects
// every channel to a stand-in platform, and serves the customer simulator.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"karwan/dev/seed"
	"karwan/dev/simulator"
	"karwan/internal/app"
	"karwan/internal/config"
	"karwan/internal/language"
	"karwan/test/fakes"
)

// developmentSettings are the settings that only the dev server has, or needs before the rest.
type developmentSettings struct {
	config.Database
	StorageDir    string `env:"STORAGE_DIR,notEmpty"`
	SimulatorAddr string `env:"SIMULATOR_ADDR,notEmpty"`
}

func main() {
	isTemporary := flag.Bool("temporary", false, "on exit, drop the database if this run created it")
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *isTemporary)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, language.CollapseSpaces(err.Error()))
		os.Exit(1)
	}
}

func runServer(ctx context.Context, isTemporary bool) (err error) {
	development, err := env.ParseAs[developmentSettings]()
	if err != nil {
		return err
	}
	isCreated, err := prepareDatabase(ctx, development.DatabaseURL)
	// Only a database that this run created is ever dropped: a temporary one, or one whose seed did not finish.
	isSeeded := false
	defer func() {
		if isCreated && (isTemporary || !isSeeded) {
			err = errors.Join(err, dropDatabase(context.WithoutCancel(ctx), development.DatabaseURL))
		}
	}()
	if err != nil {
		return err
	}

	clock := &fakes.Clock{}
	world, err := simulator.StartWorld(clock, development.StorageDir)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, world.Close()) }()
	settings, err := loadSettings(world)
	if err != nil {
		return err
	}

	seedOptions := world.Options
	seedOptions.Clock, seedOptions.BurstDelay = clock, new(time.Duration(0))
	err = runInstance(ctx, settings, seedOptions, func(ctx context.Context, server *simulator.Server) error {
		return seed.EnsureCompany(ctx, server, world, clock)
	})
	if err != nil {
		return err
	}
	isSeeded = true
	return runInstance(ctx, settings, world.Options, func(ctx context.Context, server *simulator.Server) error {
		return serveSimulator(ctx, development.SimulatorAddr, server, world)
	})
}

func loadSettings(world *simulator.World) (config.Config, error) {
	environment := map[string]string{
		"SECRET_KEY":               strings.Repeat("de", 32),
		"MAIL_FROM":                "Karwan <karwan@karwan.example>",
		"DATABASE_POOL_SIZE":       "8",
		"ALLOWED_PRIVATE_NETWORKS": "127.0.0.1/32",
	}
	maps.Copy(environment, world.Environment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Load(environment)
}

func serveSimulator(ctx context.Context, address string, server *simulator.Server, world *simulator.World) error {
	handler, err := simulator.NewHandler(ctx, server, world)
	if err != nil {
		return err
	}
	return app.ListenAndServe(ctx, "SIMULATOR_ADDR", address, handler)
}
