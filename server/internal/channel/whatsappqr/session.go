package whatsappqr

import (
	"context"
	"errors"
	"fmt"
	"time"

	"go.mau.fi/whatsmeow/store"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

const (
	logoutTimeout = 10 * time.Second
	// reconnectTimeout bounds the library's own reconnection, which retries forever and reports no failure.
	reconnectTimeout = time.Minute
)

// session is one connection of a channel's device.
type session struct {
	*Connector
	source model.Channel
	sink   channel.Sink
	client Client
	device *store.Device
	// deviceJID is empty until the device is paired. The library clears device.ID on a logout.
	deviceJID types.JID
	// socketContext outlives the listener's context, so that a disconnected channel can still log out.
	socketContext context.Context
	closeSocket   context.CancelFunc
	// accepted is closed once the channel has accepted the device's number. Nothing is stored before that.
	accepted        chan struct{}
	failures        chan error
	lastConnectedAt time.Time
}

// Listen runs the channel's linked device, after pairing one when an admin has asked for that.
func (c *Connector) Listen(ctx context.Context, account channel.Account, sink channel.Sink) error {
	device, err := c.findDevice(ctx, account.ID)
	switch {
	case err != nil:
		return err
	case account.Status != api.ChannelStatusConnected && !channel.HasOutage(account.Channel):
		return c.pairAndListen(ctx, account.Channel, sink)
	case device == nil:
		return errLoggedOut
	}
	linked := c.newSession(ctx, account.Channel, sink, device)
	defer linked.close()
	if err := linked.connect(ctx); err != nil {
		return err
	}
	return linked.runEventLoop(ctx)
}

func (c *Connector) pairAndListen(ctx context.Context, source model.Channel, sink channel.Sink) error {
	for {
		pairing, err := c.findActivePairing(ctx, source.ID)
		if pairing == nil || err != nil {
			return err
		}
		// A typed code that a stopped instance left belongs to that instance's connection.
		pairing.PairingCode = ""
		if err := c.newSession(ctx, source, sink, c.devices.NewDevice()).pairAndRunEventLoop(ctx, pairing); err != nil {
			return err
		}
	}
}

func (c *Connector) newSession(ctx context.Context, source model.Channel, sink channel.Sink, device *store.Device) *session {
	created := &session{
		Connector: c, source: source, sink: sink, client: c.newClient(source.ID, device), device: device, deviceJID: device.GetJID(),
		accepted: make(chan struct{}), failures: make(chan error, 1),
	}
	created.socketContext, created.closeSocket = context.WithCancel(context.WithoutCancel(ctx))
	created.client.AddEventHandlerWithSuccessStatus(created.handleEvent)
	return created
}

// pairAndRunEventLoop returns nil when the attempt failed and its failure is recorded.
func (s *session) pairAndRunEventLoop(ctx context.Context, pairing *whatsappPairing) error {
	defer s.close()
	if err := s.pairDevice(ctx, pairing); err != nil {
		return s.failPairing(ctx, pairing, err)
	}
	return s.runEventLoop(ctx)
}

func (s *session) connect(ctx context.Context) error {
	defer context.AfterFunc(ctx, s.closeSocket)()
	return s.client.ConnectContext(s.socketContext)
}

// runEventLoop returns the error that ended the session.
func (s *session) runEventLoop(ctx context.Context) error {
	s.clients.Store(s.source.ID, s.client)
	defer s.clients.Delete(s.source.ID)
	close(s.accepted)
	s.lastConnectedAt = s.Clock.Now()
	for {
		select {
		case <-time.After(pollInterval):
			if err := s.checkConnection(ctx); err != nil && ctx.Err() == nil {
				return err
			}
			s.executeRelayedCommands(ctx)
		case err := <-s.failures:
			if errors.Is(err, errLoggedOut) {
				return errors.Join(err, s.deleteDevice(ctx, s.deviceJID))
			}
			return err
		case <-ctx.Done():
			if errors.Is(context.Cause(ctx), channel.ErrDisconnected) {
				return errors.Join(ctx.Err(), s.logOut())
			}
			return ctx.Err()
		}
	}
}

// checkConnection fails once the client has been offline for reconnectTimeout.
func (s *session) checkConnection(ctx context.Context) error {
	if s.client.WaitForConnection(0) {
		s.lastConnectedAt = s.Clock.Now()
		return s.sink.ReportConnected(ctx)
	}
	if s.Clock.Now().Sub(s.lastConnectedAt) > reconnectTimeout {
		return newUnavailableError(fmt.Errorf("no connection to WhatsApp for %s", reconnectTimeout))
	}
	return nil
}

// logOut removes the device from the phone's list, and deletes its keys even when WhatsApp cannot be reached.
func (s *session) logOut() error {
	if s.deviceJID.IsEmpty() {
		return nil
	}
	s.client.WaitForConnection(logoutTimeout)
	ctx, cancel := context.WithTimeout(s.socketContext, logoutTimeout)
	defer cancel()
	if err := s.client.Logout(ctx); err != nil {
		s.Logger.Warn("logout failed; the phone still lists the device", "channelId", s.source.ID, "error", err)
	}
	return s.deleteDevice(context.WithoutCancel(ctx), s.deviceJID)
}

func (s *session) close() {
	s.closeSocket()
	s.client.Disconnect()
}

// handleEvent reports whether the library may acknowledge event. A failure ends the session,
// because WhatsApp delivers an unacknowledged message again only on the next connection.
func (s *session) handleEvent(event any) bool {
	err := s.storeEvent(s.socketContext, event)
	if err != nil {
		select {
		case s.failures <- err:
		default:
		}
	}
	return err == nil
}

func (s *session) storeEvent(ctx context.Context, event any) error {
	switch event := event.(type) {
	case *events.Message:
		return s.ingestWhenAccepted(ctx, s.sink.Ingest, s.convertMessage(ctx, event))
	case *events.UndecryptableMessage:
		return s.ingestWhenAccepted(ctx, s.sink.Ingest, s.convertUndecryptable(ctx, event))
	case *events.Receipt:
		return s.ingestWhenAccepted(ctx, s.sink.Ingest, convertReceipt(event))
	case *events.HistorySync:
		s.importHistory(ctx, event.Data)
	case events.PermanentDisconnect:
		return classifyDisconnect(event)
	}
	return nil
}

// ingestFunc is Ingest or IngestAnswered of channel.Sink.
type ingestFunc func(context.Context, ...channel.Event) error

func (s *session) ingestWhenAccepted(ctx context.Context, ingest ingestFunc, converted []channel.Event) error {
	if len(converted) == 0 {
		return nil
	}
	select {
	case <-s.accepted:
		return ingest(ctx, converted...)
	case <-ctx.Done():
		return ctx.Err()
	}
}
