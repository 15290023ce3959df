// Package upgrade_test opens the data of each released schema version with the current server.
package upgrade_test

import (
	"database/sql"
	"fmt"
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/clock"
	"karwan/internal/database"
	"karwan/internal/model"
	"karwan/migrations"
	"karwan/test/testdb"
	"karwan/test/testserver"
)

// releasedVersions each have their rows in testdata.
var releasedVersions = []int64{9, 10}

// installation is a database at a released schema version.
type installation struct {
	url  string
	db   *gorm.DB
	pool *sql.DB
}

func runOnReleasedVersions(t *testing.T, test func(*testing.T, installation)) {
	for _, version := range releasedVersions {
		t.Run(fmt.Sprint(version), func(t *testing.T) { test(t, restoreInstallation(t, version)) })
	}
}

func restoreInstallation(t *testing.T, version int64) installation {
	url := testdb.CreateEmptyDatabase(t)
	db, err := database.Open(url, 2, clock.System{})
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })

	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	inserts, err := os.ReadFile(fmt.Sprintf("testdata/schema_%d.sql", version))
	require.NoError(t, err)
	_, err = pool.Exec(string(inserts))
	require.NoError(t, err)
	return installation{url: url, db: db, pool: pool}
}

// loadRowsByTable returns each row as JSON.
func (i installation) loadRowsByTable(t *testing.T) map[string][]string {
	tables, err := i.db.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(t, i.db.Raw("SELECT to_jsonb(stored) FROM "+table+" AS stored").Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

func (i installation) startUpgradedServer(t *testing.T) (*testserver.Server, *testserver.Client) {
	require.NoError(t, app.Migrate(t.Context(), i.pool))
	server := testserver.Start(t, func(settings *testserver.Settings) { settings.Environment["DATABASE_URL"] = i.url })
	return server, server.SignIn("agent@upgrade.example")
}

func TestMigrate_KeepsEveryStoredValue(t *testing.T) {
	runOnReleasedVersions(t, func(t *testing.T, released installation) {
		rowsByTable := released.loadRowsByTable(t)
		require.NotEmpty(t, rowsByTable["messages"])

		require.NoError(t, app.Migrate(t.Context(), released.pool))

		for table, rows := range rowsByTable {
			for _, row := range rows {
				var matchCount int64
				require.NoError(t, released.db.Table(table+" AS stored").Where("jsonb_contains(to_jsonb(stored), ?)", row).Count(&matchCount).Error)
				require.EqualValues(t, 1, matchCount, "%s lost %s", table, row)
			}
		}
	})
}

func TestUpgrade_SearchFindsAStoredMessage(t *testing.T) {
	runOnReleasedVersions(t, func(t *testing.T, released installation) {
		_, agent := released.startUpgradedServer(t)

		found := agent.ListConversations("q=chairs")

		require.Len(t, found, 1)
		require.Equal(t, "Dara Aziz", found[0].ContactName)
	})
}

func TestUpgrade_ContinuesAStoredConversation(t *testing.T) {
	runOnReleasedVersions(t, func(t *testing.T, released installation) {
		server, agent := released.startUpgradedServer(t)
		var source model.Channel
		require.NoError(t, server.DB.Take(&source).Error)

		conversation := server.ReceiveText(source, "عمر", "شكرًا")

		texts := api.ToArray(agent.ListMessages(conversation.ID), func(message api.Message) string { return message.Text })
		require.ElementsMatch(t, []string{"هل عندكم طاولات؟", "نعم، عندنا.", "شكرًا"}, texts)
	})
}
