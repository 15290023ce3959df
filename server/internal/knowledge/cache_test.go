package knowledge

import (
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/internal/knowledge/matcher"
)

const slowBuildDuration = 10 * refreshWaitTimeout

var (
	emptyBase             = NewBase(nil, nil, matcher.DefaultCalibrator)
	retrainedBase         = NewBase(nil, nil, matcher.DefaultCalibrator)
	discardLogger         = slog.New(slog.DiscardHandler)
	versionsAfterFeedback = baseVersions{Version: 2, MinVersion: 1}
)

func requestBase(t *testing.T, cache *baseCache, organizationID uuid.UUID, version int64) (wasBuilt bool) {
	_, err := cache.getOrBuild(organizationID, version, func() (*Base, error) {
		wasBuilt = true
		return emptyBase, nil
	})
	require.NoError(t, err)
	return wasBuilt
}

func TestBaseCache_RebuildsOnlyForNewerVersion(t *testing.T) {
	cache, organizationID := newBaseCache(maxCacheBytes, discardLogger), uuid.New()
	requestBase(t, cache, organizationID, 1)

	require.False(t, requestBase(t, cache, organizationID, 1))
	require.True(t, requestBase(t, cache, organizationID, 2))
}

func TestBaseCache_EvictsLeastRecentlyUsed(t *testing.T) {
	cache, used, unused := newBaseCache(2*emptyBase.estimateSizeBytes(), discardLogger), uuid.New(), uuid.New()

	for _, organizationID := range []uuid.UUID{used, unused, used, uuid.New()} {
		requestBase(t, cache, organizationID, 1)
	}

	require.False(t, requestBase(t, cache, used, 1))
	require.True(t, requestBase(t, cache, unused, 1))
}

// newWarmCache caches emptyBase as version 1, and returns getOrRefresh for its organization.
func newWarmCache(t *testing.T) func(baseVersions, func() (*Base, error)) *Base {
	cache, organizationID := newBaseCache(maxCacheBytes, discardLogger), uuid.New()
	requestBase(t, cache, organizationID, 1)
	return func(versions baseVersions, build func() (*Base, error)) *Base {
		base, err := cache.getOrRefresh(organizationID, versions, build)
		require.NoError(t, err)
		return base
	}
}

// newSlowBuild returns a build that takes slowBuildDuration on synctest's fake clock.
func newSlowBuild(base *Base) func() (*Base, error) {
	return func() (*Base, error) {
		time.Sleep(slowBuildDuration)
		return base, nil
	}
}

func TestBaseCache_ServesPreviousBaseUntilFeedbackIsTrained(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		getBase, build := newWarmCache(t), newSlowBuild(retrainedBase)

		require.Same(t, emptyBase, getBase(versionsAfterFeedback, build))
		require.Same(t, emptyBase, getBase(versionsAfterFeedback, build))
		time.Sleep(slowBuildDuration)
		require.Same(t, retrainedBase, getBase(versionsAfterFeedback, build))
	})
}

func TestBaseCache_ServesFeedbackAtOnceWhenTrainingIsFast(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		getBase := newWarmCache(t)

		require.Same(t, retrainedBase, getBase(versionsAfterFeedback, func() (*Base, error) { return retrainedBase, nil }))
	})
}

func TestBaseCache_WaitsForTrainingAfterEntryChange(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		getBase := newWarmCache(t)

		require.Same(t, retrainedBase, getBase(baseVersions{Version: 3, MinVersion: 2}, newSlowBuild(retrainedBase)))
	})
}

func TestBaseCache_RetriesFailedRefresh(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		getBase := newWarmCache(t)

		require.Same(t, emptyBase, getBase(versionsAfterFeedback, func() (*Base, error) { return nil, errors.New("connection refused") }))
		require.Same(t, emptyBase, getBase(versionsAfterFeedback, func() (*Base, error) { panic("index out of range") }))
		require.Same(t, retrainedBase, getBase(versionsAfterFeedback, func() (*Base, error) { return retrainedBase, nil }))
	})
}
