package connection

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/internal/model"
)

// countQueries looks one channel up twice. duringQuery runs inside each query.
func countQueries(t *testing.T, isEnabled bool, duringQuery func(*channelCache)) (queryCount int) {
	cache, channelID := &channelCache{}, uuid.New()
	cache.isEnabled.Store(isEnabled)
	for range 2 {
		_, err := cache.getChannels(channelID, func(uuid.UUID) ([]model.Channel, error) {
			queryCount++
			duringQuery(cache)
			return []model.Channel{{ID: channelID}}, nil
		})
		require.NoError(t, err)
	}
	return queryCount
}

func TestChannelCache_QueriesOnce(t *testing.T) {
	require.Equal(t, 1, countQueries(t, true, func(*channelCache) {}))
}

func TestChannelCache_QueriesEachTimeWhileDisabled(t *testing.T) {
	require.Equal(t, 2, countQueries(t, false, func(*channelCache) {}))
}

func TestChannelCache_DiscardsAResultInvalidatedDuringTheQuery(t *testing.T) {
	require.Equal(t, 2, countQueries(t, true, (*channelCache).clearLookups))
}
