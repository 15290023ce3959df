package connection

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/clock"
	"karwan/internal/model"
)

const (
	minListenDelay = time.Second
	maxListenDelay = time.Minute
)

// listenWithBackoff listens until ctx is cancelled or the platform refuses the credentials.
func (s *Service) listenWithBackoff(ctx context.Context, source model.Channel) {
	sink := &listenerSink{service: s, source: source}
	for delay := minListenDelay; ctx.Err() == nil; delay = min(2*delay, maxListenDelay) {
		startedAt := time.Now()
		err := s.listenOnce(ctx, source, sink)
		if time.Since(startedAt) > maxListenDelay {
			delay = minListenDelay
		}
		if err != nil && ctx.Err() == nil {
			failure := channel.ClassifyError(err)
			err = errors.Join(err, sink.reportFailure(ctx, failure))
			s.Logger.Warn("listener failed", "channelId", source.ID, "error", err)
			if failure.Class == channel.ClassReconnect {
				return
			}
			delay = max(delay, failure.RetryAfter)
		}
		clock.Sleep(ctx, delay)
	}
}

func (s *Service) listenOnce(ctx context.Context, source model.Channel, sink channel.Sink) (err error) {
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
	return connector.(channel.Listener).Listen(ctx, account, sink)
}
