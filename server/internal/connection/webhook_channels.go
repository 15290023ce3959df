package connection

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"karwan/internal/model"
)

const (
	// A change on any instance drops every lookup at once. channelLookupTTL covers a notification that never arrives.
	channelLookupTTL     = 30 * time.Second
	channelLookupTimeout = 10 * time.Second
)

// channelLookup is one query for the channels of a webhook address, which concurrent and later webhooks share.
type channelLookup struct {
	expiresAt   time.Time
	getChannels func() ([]model.Channel, error)
}

// listWebhookChannels returns the organization's channels that have the type of channelID and are not disconnected.
func (s *Service) listWebhookChannels(channelID uuid.UUID) ([]model.Channel, error) {
	// A lookup is stored before its query starts, so dropping it also drops a result that a change overtook.
	stored, ok := s.channelLookups.Load(channelID)
	if !ok || s.Clock.Now().After(stored.(*channelLookup).expiresAt) {
		stored = &channelLookup{
			expiresAt:   s.Clock.Now().Add(channelLookupTTL),
			getChannels: sync.OnceValues(func() ([]model.Channel, error) { return s.queryWebhookChannels(channelID) }),
		}
		s.channelLookups.Store(channelID, stored)
	}
	rows, err := stored.(*channelLookup).getChannels()
	if len(rows) == 0 || err != nil {
		s.channelLookups.CompareAndDelete(channelID, stored) // Invented addresses must not fill the map.
	}
	return rows, err
}

func (s *Service) queryWebhookChannels(channelID uuid.UUID) ([]model.Channel, error) {
	ctx, cancel := context.WithTimeout(context.Background(), channelLookupTimeout)
	defer cancel()
	var rows []model.Channel
	err := s.DB.WithContext(ctx).Raw(`
		SELECT sibling.* FROM channels AS addressed JOIN channels AS sibling USING (organization_id, type)
		WHERE addressed.id = ? AND sibling.status <> 'disconnected'`, channelID).Scan(&rows).Error
	return rows, err
}
