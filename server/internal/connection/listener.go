package connection

import (
	"context"
	"fmt"
	"runtime/debug"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

const (
	minListenDelay = time.Second
	maxListenDelay = time.Minute
)

// listenWithBackoff listens until ctx is cancelled or the platform refuses the credentials.
func (s *Service) listenWithBackoff(ctx context.Context, source model.Channel) {
	for delay := minListenDelay; ctx.Err() == nil; delay = min(2*delay, maxListenDelay) {
		startedAt := time.Now()
		err := s.listenOnce(ctx, source)
		if time.Since(startedAt) > maxListenDelay {
			delay = minListenDelay
		}
		if err != nil && ctx.Err() == nil {
			s.Logger.Warn("listener failed", "channelId", source.ID, "error", err)
			failure := channel.ClassifyError(err)
			if failure.Class == channel.ClassReconnect {
				s.reportListenerError(ctx, source, failure)
				return
			}
			delay = max(delay, failure.RetryAfter)
		}
		channel.Sleep(ctx, delay)
	}
}

func (s *Service) reportListenerError(ctx context.Context, source model.Channel, failure *channel.Error) {
	// The new status makes the supervisor cancel ctx, which must not interrupt the admins' notification.
	if err := s.channels.ReportError(context.WithoutCancel(ctx), source, failure); err != nil {
		s.Logger.Error("reporting a listener's error failed", "channelId", source.ID, "error", err)
	}
}

func (s *Service) listenOnce(ctx context.Context, source model.Channel) (err error) {
	// A listener parses untrusted input, and its panic must not stop the other organizations' server.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	current, err := s.getChannel(ctx, source.OrganizationID, source.ID)
	if err != nil {
		return err
	}
	connector := s.channels.Connectors[current.Type]
	account := s.channels.NewAccount(*current, api.ChannelCredentials{})
	if _, isLinkedByPairing := connector.(channel.Linker); !isLinkedByPairing {
		if account, err = s.channels.DecryptAccount(*current); err != nil {
			return err
		}
	}
	return connector.(channel.Listener).Listen(ctx, account, listenerSink{service: s, source: source})
}

// listenerSink implements channel.Sink.
type listenerSink struct {
	service *Service
	source  model.Channel
}

// Ingest reads the channel again, since an admin can change auto-send while its listener runs.
func (s listenerSink) Ingest(ctx context.Context, events ...channel.Event) error {
	current, err := s.service.getChannel(ctx, s.source.OrganizationID, s.source.ID)
	if err != nil {
		return err
	}
	return s.service.inbox.IngestEvents(ctx, *current, events...)
}

// SaveCursor ignores a listener that is still stopping after a disconnect or a reconnect.
func (s listenerSink) SaveCursor(ctx context.Context, cursor string) error {
	return s.service.DB.WithContext(ctx).Exec("UPDATE channels SET sync_cursor = ? WHERE id = ? AND credentials_updated_at = ?",
		cursor, s.source.ID, s.source.CredentialsUpdatedAt).Error
}
