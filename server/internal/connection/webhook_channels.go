package connection

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"karwan/internal/model"
)

const channelLookupTimeout = 10 * time.Second

// channelCache holds the channels of each webhook address until any channel changes.
type channelCache struct {
	// isEnabled is true only while the supervisor waits for notifications, and so clears the cache without delay.
	isEnabled   atomic.Bool
	lookupsByID sync.Map
}

// channelLookup is one query, which concurrent and later webhooks share.
type channelLookup struct {
	getChannels func() ([]model.Channel, error)
}

func (c *channelCache) clearLookups() {
	c.lookupsByID.Clear()
}

func (c *channelCache) getChannels(channelID uuid.UUID, query func(uuid.UUID) ([]model.Channel, error)) ([]model.Channel, error) {
	if !c.isEnabled.Load() {
		return query(channelID)
	}
	// A lookup is stored before its query starts, so clearing also drops a result that a change overtook.
	stored, _ := c.lookupsByID.LoadOrStore(channelID, &channelLookup{sync.OnceValues(func() ([]model.Channel, error) { return query(channelID) })})
	rows, err := stored.(*channelLookup).getChannels()
	if len(rows) == 0 || err != nil {
		c.lookupsByID.CompareAndDelete(channelID, stored) // Unknown channel IDs must not fill the map.
	}
	return rows, err
}

// queryWebhookChannels returns the organization's channels that have the type of channelID and are not
// disconnected. It ignores the request's context, because other requests may wait for its result.
func (s *Service) queryWebhookChannels(channelID uuid.UUID) ([]model.Channel, error) {
	ctx, cancel := context.WithTimeout(context.Background(), channelLookupTimeout)
	defer cancel()
	var rows []model.Channel
	err := s.DB.WithContext(ctx).Raw(`
		SELECT sibling.* FROM channels AS addressed JOIN channels AS sibling USING (organization_id, type)
		WHERE addressed.id = ? AND sibling.status <> 'disconnected'`, channelID).Scan(&rows).Error
	return rows, err
}
