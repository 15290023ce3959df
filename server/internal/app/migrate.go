package app

import (
	"context"
	"database/sql"

	"karwan/internal/database"
)

// Migrate brings the schema up to date.
func Migrate(ctx context.Context, pool *sql.DB) error {
	return database.Migrate(ctx, pool)
}
