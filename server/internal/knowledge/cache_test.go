package knowledge

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/internal/knowledge/matcher"
)

var emptyBase = NewBase(nil, nil, matcher.DefaultCalibrator)

func requestBase(t *testing.T, cache *baseCache, organizationID uuid.UUID, version int64) (wasBuilt bool) {
	_, err := cache.getOrBuild(organizationID, version, func() (*Base, error) {
		wasBuilt = true
		return emptyBase, nil
	})
	require.NoError(t, err)
	return wasBuilt
}

func TestBaseCache_RebuildsOnlyForNewerVersion(t *testing.T) {
	cache, organizationID := newBaseCache(maxCacheBytes), uuid.New()
	requestBase(t, cache, organizationID, 1)

	require.False(t, requestBase(t, cache, organizationID, 1))
	require.True(t, requestBase(t, cache, organizationID, 2))
}

func TestBaseCache_EvictsLeastRecentlyUsed(t *testing.T) {
	cache, used, unused := newBaseCache(2*emptyBase.estimateSizeBytes()), uuid.New(), uuid.New()

	for _, organizationID := range []uuid.UUID{used, unused, used, uuid.New()} {
		requestBase(t, cache, organizationID, 1)
	}

	require.False(t, requestBase(t, cache, used, 1))
	require.True(t, requestBase(t, cache, unused, 1))
}
