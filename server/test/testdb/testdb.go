// Package testdb gives each test its own migrated database on the PostgreSQL server of DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"karwan/internal/app"
	"karwan/migrations"
)

const (
	defaultDatabaseURL = "postgres://127.0.0.1:5432"
	defaultRedisURL    = "redis://127.0.0.1:6379/0"
)

// GetRedisURL returns the Redis server that tests use.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
}

// CreateDatabase returns the URL of a new, migrated database. It is dropped, with its Redis keys, after a test that passes.
func CreateDatabase(t testing.TB) string {
	return createDatabase(t, migrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	created := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      url.PathEscape(server.User),
		Password:                  url.PathEscape(server.Password),
		Database:                  "postgres",
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, migrator)
	t.Cleanup(func() { deleteRedisKeys(t, "*"+created.Database+"*") })
	return created.URL()
}

func deleteRedisKeys(t testing.TB, pattern string) {
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()

	ctx := context.Background()
	for key := range client.Scan(ctx, 0, pattern, 1000).Iterator().Vals(ctx) {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	for queue := range client.SScan(ctx, "asynq:queues", 0, pattern, 1000).Iterator().Vals(ctx) {
		require.NoError(t, client.SRem(ctx, "asynq:queues", queue).Err())
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return app.Migrate(ctx, pool)
}

// IsIdle reports whether no message awaits an observer, a download, an AI reply or delivery.
func IsIdle(db *gorm.DB) bool {
	var isPending bool
	err := db.Raw(`SELECT EXISTS (SELECT FROM message_tasks)
		OR EXISTS (SELECT FROM conversations WHERE reply_due_at IS NOT NULL)
		OR EXISTS (SELECT FROM messages WHERE is_queued)`).Scan(&isPending).Error
	return err == nil && !isPending
}
