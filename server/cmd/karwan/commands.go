package main

import (
	"context"
	"database/sql"
	"errors"
	"flag"
	"fmt"
	"os"
	"runtime"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"karwan/internal/app"
	"karwan/internal/clock"
	"karwan/internal/config"
	"karwan/internal/database"
	"karwan/internal/organization"
)

const commandPoolSize = 4

func runMigrate(ctx context.Context, arguments []string) error {
	if err := parseFlags(flag.NewFlagSet("migrate", flag.ExitOnError), arguments); err != nil {
		return err
	}
	return useDatabase(func(_ *gorm.DB, pool *sql.DB) error {
		if err := app.Migrate(ctx, pool); err != nil {
			return err
		}
		fmt.Println("The database schema is up to date.")
		return nil
	})
}

func runCreateOrganization(ctx context.Context, arguments []string) error {
	var input organization.NewOrganization
	flags := flag.NewFlagSet("create-organization", flag.ExitOnError)
	flags.StringVar(&input.Name, "name", "", "name of the organization")
	flags.StringVar(&input.AdminEmail, "admin-email", "", "e-mail address of its first admin")
	flags.StringVar(&input.Country, "country", "", "ISO 3166 code for local phone numbers, such as IQ")
	flags.StringVar(&input.Currency, "currency", "", "ISO 4217 code of the default currency, such as IQD")
	flags.StringVar(&input.TimeZone, "time-zone", "", "IANA time zone of reports and working hours, such as Asia/Baghdad")
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	return useDatabase(func(db *gorm.DB, pool *sql.DB) error {
		if err := database.CheckMigrated(ctx, pool); err != nil {
			return err
		}
		created, admin, err := organization.CreateOrganization(ctx, db, input)
		if err != nil {
			return err
		}
		fmt.Printf("Created organization %s. %s can now sign in from the app.\n", created.ID, admin.Email)
		return nil
	})
}

func runServe(ctx context.Context, arguments []string) error {
	if err := parseFlags(flag.NewFlagSet("serve", flag.ExitOnError), arguments); err != nil {
		return err
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if settings.MetricsAddr == "" {
		runtime.MemProfileRate = 0 // Nothing can read the heap profile, whose tables take about 2 MB.
	}
	server, err := app.New(ctx, settings, app.Options{})
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx) })
	group.Go(func() error { return app.ListenAndServe(ctx, "HTTP_ADDR", settings.HTTPAddr, server.Router) })
	if settings.MetricsAddr != "" {
		group.Go(func() error {
			return app.ListenAndServe(ctx, "METRICS_ADDR", settings.MetricsAddr, server.NewMetricsHandler())
		})
	}
	return errors.Join(group.Wait(), server.Close())
}

func parseFlags(flags *flag.FlagSet, arguments []string) error {
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a value that holds spaces", flags.Arg(0))
	}
	return nil
}

func useDatabase(use func(db *gorm.DB, pool *sql.DB) error) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, commandPoolSize, clock.System{})
	if err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return errors.Join(use(db, pool), pool.Close())
}
