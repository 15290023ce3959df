// Package database_test runs the query helpers on PostgreSQL.
package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/internal/clock"
	"karwan/internal/database"
	"karwan/test/testdb"
)

type number struct {
	Value int
}

// openTestDatabase returns a pool of one connection, so a connection that is not released blocks the test.
func openTestDatabase(t *testing.T) *gorm.DB {
	t.Parallel()
	db, err := database.Open(testdb.CreateEmptyDatabase(t), 1, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, db.Exec("CREATE TABLE numbers (value integer PRIMARY KEY)").Error)
	return db
}

func buildInsert(value int) clause.Expr {
	return database.BuildInsert([]*number{{value}})
}

func listValues(t *testing.T, db *gorm.DB) (values []int) {
	require.NoError(t, db.Table("numbers").Order("value").Pluck("value", &values).Error)
	return values
}

func TestRunPipeline_CommitsQueuedStatements(t *testing.T) {
	db := openTestDatabase(t)

	err := database.RunPipeline(t.Context(), db, func(pipeline *database.Pipeline) error {
		pipeline.QueueStatement(buildInsert(1))
		pipeline.QueueStatement(buildInsert(2))
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, []int{1, 2}, listValues(t, db))
}

func TestRunPipeline_ShowsAQueuedWriteToAGORMQuery(t *testing.T) {
	var actual []int

	err := database.RunPipeline(t.Context(), openTestDatabase(t), func(pipeline *database.Pipeline) error {
		pipeline.QueueStatement(buildInsert(1))
		actual = listValues(t, pipeline.Tx)
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, []int{1}, actual)
}

func TestRunPipeline_RollsBackAfterAFailure(t *testing.T) {
	failuresByName := map[string]func(*database.Pipeline) error{
		"returned error": func(*database.Pipeline) error { return errors.New("apply failed") },
		"statement that is sent with the commit": func(pipeline *database.Pipeline) error {
			pipeline.QueueStatement(buildInsert(1))
			return nil
		},
		"ignored error of a flush": func(pipeline *database.Pipeline) error {
			pipeline.QueueStatement(buildInsert(1))
			_ = pipeline.Flush()
			return pipeline.Tx.Create(&number{2}).Error
		},
		"ignored error of a GORM statement": func(pipeline *database.Pipeline) error {
			pipeline.Tx.Create(&number{1})
			return nil
		},
		"nested transaction": func(pipeline *database.Pipeline) error {
			return pipeline.Tx.Transaction(func(*gorm.DB) error { return nil })
		},
	}
	for name, causeFailure := range failuresByName {
		t.Run(name, func(t *testing.T) {
			db := openTestDatabase(t)

			err := database.RunPipeline(t.Context(), db, func(pipeline *database.Pipeline) error {
				require.NoError(t, pipeline.Tx.Create(&number{1}).Error)
				return causeFailure(pipeline)
			})

			require.Error(t, err)
			require.Empty(t, listValues(t, db))
		})
	}
}

func TestRunPipeline_RollsBackAfterAPanic(t *testing.T) {
	db := openTestDatabase(t)

	require.Panics(t, func() {
		_ = database.RunPipeline(t.Context(), db, func(pipeline *database.Pipeline) error {
			require.NoError(t, pipeline.Tx.Create(&number{1}).Error)
			panic("apply panicked")
		})
	})

	require.Empty(t, listValues(t, db))
}

func TestRunPipeline_KeepsItsConnectionUsableAfterACancellation(t *testing.T) {
	db := openTestDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	var initialProcessID, processID int

	err := database.RunPipeline(ctx, db, func(pipeline *database.Pipeline) error {
		require.NoError(t, pipeline.Tx.Raw("SELECT pg_backend_pid()").Scan(&initialProcessID).Error)
		cancel()
		return pipeline.Tx.Create(&number{1}).Error
	})

	require.ErrorIs(t, err, context.Canceled)
	// The pool would replace a connection that it got back inside a transaction.
	require.NoError(t, db.Raw("SELECT pg_backend_pid()").Scan(&processID).Error)
	require.Equal(t, initialProcessID, processID)
}

func TestRunPipeline_FinishesItsCommitAfterACancellation(t *testing.T) {
	db := openTestDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := database.RunPipeline(ctx, db, func(pipeline *database.Pipeline) error {
		pipeline.QueueStatement(buildInsert(1))
		cancel()
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, []int{1}, listValues(t, db))
}
