package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"karwan/internal/app"
)

// prepareDatabase creates the database of databaseURL when it is missing, and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) (isCreated bool, err error) {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return false, err
	}
	err = useMaintenanceDatabase(ctx, target, func(connection *pgx.Conn) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", target.Database).Scan(&exists)
		if exists || err != nil {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize())
		isCreated = err == nil
		return err
	})
	if err != nil {
		return false, err
	}
	pool := stdlib.OpenDB(*target)
	return isCreated, errors.Join(app.Migrate(ctx, pool), pool.Close())
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	return useMaintenanceDatabase(ctx, target, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{target.Database}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func useMaintenanceDatabase(ctx context.Context, target *pgx.ConnConfig, use func(*pgx.Conn) error) error {
	maintenance := target.Copy()
	maintenance.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return fmt.Errorf("set DATABASE_URL to postgres://user:password@host:5432/karwan_dev: %w", err)
	}
	return errors.Join(use(connection), connection.Close(ctx))
}
