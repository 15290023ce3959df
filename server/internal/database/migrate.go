package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"karwan/migrations"
)

// Migrate applies the pending migrations. Concurrent calls wait for each other.
func Migrate(ctx context.Context, pool *sql.DB) error {
	if err := checkLocale(ctx, pool); err != nil {
		return err
	}
	provider, err := newProvider(pool)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// CheckMigrated returns an error when a migration is pending.
func CheckMigrated(ctx context.Context, pool *sql.DB) error {
	provider, err := newProvider(pool)
	if err != nil {
		return err
	}
	isPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if isPending {
		return errors.New("the database schema is out of date; run `karwan migrate`")
	}
	return nil
}

func newProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}

// checkLocale refuses a database in which pg_trgm would index no Arabic or Georgian text.
func checkLocale(ctx context.Context, pool *sql.DB) error {
	var hasUnicodeCtype bool
	var characterType string
	err := pool.QueryRowContext(ctx,
		`SELECT 'سა' ~ '^[[:alpha:]]+$', datctype FROM pg_database WHERE datname = current_database()`,
	).Scan(&hasUnicodeCtype, &characterType)
	if err != nil {
		return fmt.Errorf("read the database's locale: %w", err)
	}
	if !hasUnicodeCtype {
		return fmt.Errorf("search needs a database with a UTF-8 LC_CTYPE, got %q; "+
			"create it with `createdb --template=template0 --encoding=UTF8 --locale=C.UTF-8`", characterType)
	}
	return nil
}
