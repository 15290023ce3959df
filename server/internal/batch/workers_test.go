package batch_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/internal/batch"
)

var busyKey, firstID, secondID, thirdID = uuid.New(), uuid.New(), uuid.New(), uuid.New()

// runWhileBusy calls action while the only worker of busyKey works on firstID, and returns the IDs that this worker got.
func runWhileBusy(action func(*batch.Workers)) (processedIDs []uuid.UUID) {
	workers := &batch.Workers{MaxWorkers: 1}
	workers.Run(busyKey, firstID, func(id uuid.UUID) {
		if processedIDs = append(processedIDs, id); len(processedIDs) == 1 {
			action(workers)
		}
	})
	return processedIDs
}

func addWhileBusy(t *testing.T, ids ...uuid.UUID) []uuid.UUID {
	return runWhileBusy(func(workers *batch.Workers) {
		for _, id := range ids {
			workers.Run(busyKey, id, func(uuid.UUID) { t.Error("a second worker started") })
		}
	})
}

func TestWorkers_LeaveFurtherIDsToTheRunningWorkerInOrder(t *testing.T) {
	require.Equal(t, []uuid.UUID{firstID, secondID, thirdID}, addWhileBusy(t, secondID, thirdID))
}

func TestWorkers_RunAWaitingIDOnce(t *testing.T) {
	require.Equal(t, []uuid.UUID{firstID, secondID}, addWhileBusy(t, secondID, secondID))
}

func TestWorkers_RunAnIDAgainThatWasAddedWhileItRan(t *testing.T) {
	require.Equal(t, []uuid.UUID{firstID, firstID}, addWhileBusy(t, firstID))
}

func TestWorkers_DoNotDelayAnotherKey(t *testing.T) {
	var actual uuid.UUID

	runWhileBusy(func(workers *batch.Workers) { workers.Run(uuid.New(), secondID, func(id uuid.UUID) { actual = id }) })

	require.Equal(t, secondID, actual)
}

func TestWorkers_ReplaceAWorkerThatPanicked(t *testing.T) {
	workers := &batch.Workers{MaxWorkers: 1}
	require.Panics(t, func() { workers.Run(busyKey, firstID, func(uuid.UUID) { panic("work panicked") }) })
	var actual uuid.UUID

	workers.Run(busyKey, secondID, func(id uuid.UUID) { actual = id })

	require.Equal(t, secondID, actual)
}
