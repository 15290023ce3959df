package app

import (
	"context"
	"database/sql"

	"karwan/internal/channel/whatsappqr"
	"karwan/internal/database"
)

// Migrate brings the schema up to date. It needs two connections of pool.
func Migrate(ctx context.Context, pool *sql.DB) error {
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	return whatsappqr.MigrateStore(ctx, pool)
}
