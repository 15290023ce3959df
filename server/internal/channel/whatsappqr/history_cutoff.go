package whatsappqr

import (
	"context"
	"time"
)

// saveHistoryCutoff stores the time of the channel's last live message as its sync cursor. History
// arrives in several batches, among new live messages, so that time cannot be derived later.
func (s *session) saveHistoryCutoff(ctx context.Context) error {
	if isFirstPairing := s.source.ExternalAccountID == ""; isFirstPairing {
		return nil
	}
	// A reply that was written while no device was linked has no external ID.
	var cutoff time.Time
	err := s.DB.WithContext(ctx).Raw(`
		SELECT COALESCE(max(latest.created_at), ?) FROM (VALUES ('in'), ('out')) AS directions (name), LATERAL (
			SELECT created_at FROM messages
			WHERE channel_id = ? AND direction = directions.name AND external_id IS NOT NULL
				AND kind = 'message' AND origin <> 'history' AND failure_code IS NULL AND NOT removed
			ORDER BY created_at DESC LIMIT 1
		) AS latest`, s.source.CreatedAt, s.source.ID).Row().Scan(&cutoff)
	if err != nil {
		return err
	}
	// The format has whole seconds, like WhatsApp's timestamps.
	s.source.SyncCursor = cutoff.Format(time.RFC3339)
	return s.sink.SaveCursor(ctx, s.source.SyncCursor)
}

// isMissed reports whether a history message of sentAt was written while the channel was logged out.
func (s *session) isMissed(sentAt time.Time) bool {
	cutoff, err := time.Parse(time.RFC3339, s.source.SyncCursor) // A channel that was paired once has no cursor.
	return err == nil && !sentAt.Before(cutoff)
}
