package connection

import (
	"context"
	"time"

	"karwan/internal/channel"
	"karwan/internal/model"
)

// outageThreshold is how long a listener must fail without interruption before its channel's status becomes error.
const outageThreshold = 15 * time.Minute

// listenerSink implements channel.Sink, and tracks a listener's failures across its attempts.
type listenerSink struct {
	service *Service
	source  model.Channel
	// Before the first attempt has a result, isConnected is false and failingSince is zero.
	isConnected  bool
	failingSince time.Time
}

func (s *listenerSink) Ingest(ctx context.Context, events ...channel.Event) error {
	return s.ingestEvents(ctx, events, true)
}

func (s *listenerSink) IngestAnswered(ctx context.Context, events ...channel.Event) error {
	return s.ingestEvents(ctx, events, false)
}

// ingestEvents reads the channel again, since an admin can change auto-send while its listener runs.
func (s *listenerSink) ingestEvents(ctx context.Context, events []channel.Event, allowsAutoSend bool) error {
	current, err := s.service.getChannel(ctx, s.source.OrganizationID, s.source.ID)
	if err != nil {
		return err
	}
	current.AutoSend = current.AutoSend && allowsAutoSend
	return s.service.inbox.IngestEvents(ctx, *current, events...)
}

// SaveCursor ignores a listener that is still stopping after a disconnect or a reconnect.
func (s *listenerSink) SaveCursor(ctx context.Context, cursor string) error {
	return s.service.DB.WithContext(ctx).Exec("UPDATE channels SET sync_cursor = ? WHERE id = ? AND credentials_updated_at = ?",
		cursor, s.source.ID, s.source.CredentialsUpdatedAt).Error
}

// ReportConnected also clears an outage that another instance recorded.
func (s *listenerSink) ReportConnected(ctx context.Context) error {
	if s.isConnected {
		return nil
	}
	s.isConnected, s.failingSince = true, time.Time{}
	return s.service.channels.ClearOutage(ctx, s.source)
}

// reportFailure sets the channel's status to error: at once for ClassReconnect, otherwise after outageThreshold.
func (s *listenerSink) reportFailure(ctx context.Context, failure *channel.Error) error {
	// A new status can make the supervisor cancel ctx, which must not interrupt the admins' notification.
	ctx = context.WithoutCancel(ctx)
	if failure.Class == channel.ClassReconnect {
		return s.service.channels.ReportError(ctx, s.source, failure)
	}
	now := s.service.Clock.Now()
	if s.failingSince.IsZero() {
		s.isConnected, s.failingSince = false, now
	}
	if now.Sub(s.failingSince) < outageThreshold {
		return nil
	}
	return s.service.channels.ReportOutage(ctx, s.source, failure)
}
