package connection

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/clock"
	"karwan/internal/model"
)

// reconcileInterval bounds how long a channel whose instance crashed has no listener.
const reconcileInterval = time.Second

// supervisor runs the listeners of the channels whose advisory locks its session holds.
type supervisor struct {
	service *Service
	locks   *lockSession
	running map[uuid.UUID]*runningListener
}

type runningListener struct {
	source model.Channel
	cancel context.CancelCauseFunc
	done   chan struct{}
}

// RunListeners runs each channel.Listener on exactly one instance, until ctx is cancelled. It opens
// one connection to databaseURL beside the pool, since an advisory lock belongs to its session.
func (s *Service) RunListeners(ctx context.Context, databaseURL string) error {
	for ctx.Err() == nil {
		if err := s.superviseListeners(ctx, databaseURL); ctx.Err() == nil {
			s.Logger.Error("stopped all listeners after a database error", "error", err)
			clock.Sleep(ctx, reconcileInterval)
		}
	}
	return nil
}

// superviseListeners returns when the session fails. Its locks may then have a new owner, so every listener is stopped.
func (s *Service) superviseListeners(ctx context.Context, databaseURL string) error {
	locks, err := openLockSession(ctx, databaseURL)
	s.webhookChannels.clearLookups() // No change was announced while there was no session.
	if err != nil {
		return err
	}
	defer locks.close()
	supervisor := supervisor{service: s, locks: locks, running: map[uuid.UUID]*runningListener{}}
	defer supervisor.stopAll()
	for {
		if err := supervisor.reconcileListeners(ctx); err != nil {
			return err
		}
		s.webhookChannels.isEnabled.Store(true)
		isChanged, err := locks.waitForChange(ctx, reconcileInterval)
		s.webhookChannels.isEnabled.Store(false)
		if err != nil {
			return err
		}
		if isChanged {
			s.webhookChannels.clearLookups()
		}
	}
}

func (s *supervisor) reconcileListeners(ctx context.Context) error {
	queryContext, cancel := context.WithTimeout(ctx, lockQueryTimeout)
	defer cancel()
	expected, err := s.listExpectedChannels(queryContext)
	if err != nil {
		return err
	}
	if err := errors.Join(s.cancelOutdated(queryContext, expected), s.releaseStopped(queryContext)); err != nil {
		return err
	}
	candidateIDs := slices.DeleteFunc(slices.Collect(maps.Keys(expected)), func(id uuid.UUID) bool { return s.running[id] != nil })
	// This runs with no candidates too: it is what proves that the session still holds its locks.
	lockedIDs, err := s.locks.tryLock(queryContext, candidateIDs)
	for _, id := range lockedIDs {
		s.startListener(ctx, expected[id])
	}
	return err
}

// listExpectedChannels returns the channels that some instance must listen to.
func (s *supervisor) listExpectedChannels(ctx context.Context) (map[uuid.UUID]model.Channel, error) {
	var pairingIDs []uuid.UUID
	for _, linker := range selectConnectors[channel.Linker](s.service.channels) {
		ids, err := linker.ListPairingChannelIDs(ctx)
		if err != nil {
			return nil, err
		}
		pairingIDs = append(pairingIDs, ids...)
	}
	types := slices.Collect(maps.Keys(selectConnectors[channel.Listener](s.service.channels)))
	var rows []model.Channel
	err := s.service.DB.WithContext(ctx).Select("id", "organization_id", "credentials_updated_at").
		Where("(type IN ? AND (status = 'connected' OR last_error IN ?)) OR id IN ?", types, channel.OutageCodes, pairingIDs).Find(&rows).Error
	return api.ToMap(rows, func(row model.Channel) uuid.UUID { return row.ID }), err
}

// cancelOutdated cancels each listener that is no longer expected, or whose credentials were replaced.
func (s *supervisor) cancelOutdated(ctx context.Context, expected map[uuid.UUID]model.Channel) error {
	for id, listener := range s.running {
		if row, ok := expected[id]; ok && row.CredentialsUpdatedAt.Equal(listener.source.CredentialsUpdatedAt) {
			continue
		}
		current, err := s.service.getChannel(ctx, listener.source.OrganizationID, id)
		if err != nil {
			return err
		}
		cause := context.Canceled
		if current.Status == api.ChannelStatusDisconnected {
			cause = channel.ErrDisconnected
		}
		listener.cancel(cause)
	}
	return nil
}

// releaseStopped does not wait for a cancelled listener, so a slow one delays no other channel.
func (s *supervisor) releaseStopped(ctx context.Context) error {
	for id, listener := range s.running {
		select {
		case <-listener.done:
			delete(s.running, id)
			if err := s.locks.unlock(ctx, id); err != nil {
				return err
			}
		default:
		}
	}
	return nil
}

func (s *supervisor) startListener(ctx context.Context, source model.Channel) {
	ctx, cancel := context.WithCancelCause(ctx)
	listener := &runningListener{source: source, cancel: cancel, done: make(chan struct{})}
	s.running[source.ID] = listener
	go func() {
		defer close(listener.done)
		defer cancel(nil)
		s.service.listenWithBackoff(ctx, source)
	}()
}

func (s *supervisor) stopAll() {
	for _, listener := range s.running {
		listener.cancel(nil)
	}
	for _, listener := range s.running {
		<-listener.done
	}
}
