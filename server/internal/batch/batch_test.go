package batch

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var firstKey, secondKey = uuid.New(), uuid.New()

// call is a call of Run, which returns when release is closed.
type call struct {
	ctx     context.Context
	items   []string
	release chan struct{}
}

type testRunner struct {
	Runner[string]
	calls chan call
}

func newTestRunner(maxItems int) *testRunner {
	calls := make(chan call, maxItems+1)
	return &testRunner{calls: calls, Runner: Runner[string]{MaxWorkers: 1, MaxItems: maxItems, Run: func(ctx context.Context, items []string) {
		started := call{ctx: ctx, items: items, release: make(chan struct{})}
		calls <- started
		<-started.release
	}}}
}

// startSubmit returns once item runs or waits.
func (r *testRunner) startSubmit(ctx context.Context, key uuid.UUID, item string) <-chan error {
	result := make(chan error, 1)
	go func() { result <- r.Submit(ctx, key, item) }()
	synctest.Wait()
	return result
}

func (r *testRunner) finishNextCall() []string {
	next := <-r.calls
	close(next.release)
	synctest.Wait()
	return next.items
}

func TestSubmit_GroupsTheItemsThatWaitedForAWorker(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newTestRunner(3)

		for _, item := range []string{"a", "b", "c"} {
			runner.startSubmit(t.Context(), firstKey, item)
		}

		require.Equal(t, []string{"a"}, runner.finishNextCall())
		require.Equal(t, []string{"b", "c"}, runner.finishNextCall())
	})
}

func TestSubmit_ReturnsOnlyAfterItsGroupHasRun(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newTestRunner(3)
		runner.startSubmit(t.Context(), firstKey, "a")
		runner.startSubmit(t.Context(), firstKey, "b")
		result := runner.startSubmit(t.Context(), firstKey, "c")

		runner.finishNextCall()
		require.Empty(t, result)

		runner.finishNextCall()
		require.NoError(t, <-result)
	})
}

func TestSubmit_RunsOnlyALargeGroupBesideAnother(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newTestRunner(1 + largeGroupSize)
		runner.MaxWorkers = 2

		for range 1 + largeGroupSize {
			runner.startSubmit(t.Context(), firstKey, "a")
		}

		require.Len(t, runner.calls, 2)
		require.Len(t, runner.finishNextCall(), 1)
		require.Len(t, runner.finishNextCall(), largeGroupSize)
	})
}

func TestSubmit_DoesNotWaitForAnotherKey(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newTestRunner(1)

		runner.startSubmit(t.Context(), firstKey, "a")
		runner.startSubmit(t.Context(), secondKey, "b")

		require.Len(t, runner.calls, 2)
		runner.finishNextCall()
		runner.finishNextCall()
	})
}

func TestSubmit_DoesNotPassItsCancellationToRun(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newTestRunner(1)
		ctx, cancel := context.WithCancel(t.Context())
		runner.startSubmit(ctx, firstKey, "a")
		running := <-runner.calls
		defer close(running.release)

		cancel()

		require.NoError(t, running.ctx.Err())
	})
}

func TestSubmit_FailsWhenCancelledBeyondMaxItems(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newTestRunner(1)
		runner.startSubmit(t.Context(), firstKey, "a")
		defer runner.finishNextCall()
		ctx, cancel := context.WithCancel(t.Context())
		result := runner.startSubmit(ctx, firstKey, "b")

		cancel()

		require.ErrorIs(t, <-result, context.Canceled)
	})
}
