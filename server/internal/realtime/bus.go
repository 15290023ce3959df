// Package realtime delivers events to the WebSockets of every server instance through Redis pub/sub.
package realtime

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"karwan/api"
	"karwan/internal/clock"
)

const (
	publishTimeout    = 2 * time.Second
	typicalEventBytes = 1024
)

// audience selects sockets. Nil UserIDs or a zero SessionID match any.
type audience struct {
	OrganizationID uuid.UUID   `json:"organizationId"`
	UserIDs        []uuid.UUID `json:"userIds,omitzero"`
	SessionID      uuid.UUID   `json:"sessionId,omitzero"`
}

// header is the first line of a Redis message. Each further line is a frame, which a hub forwards without parsing it.
type header struct {
	BusID      uuid.UUID `json:"busId"`
	Audience   audience  `json:"audience"`
	Disconnect bool      `json:"disconnect,omitempty"`
}

// Bus publishes events. Publish after the commit: a failure is only logged, because clients catch
// up from PostgreSQL.
type Bus struct {
	id     uuid.UUID
	redis  redis.UniversalClient
	topic  string
	clock  clock.Clock
	logger *slog.Logger
	// localHub gets this instance's messages directly, without the round trip through Redis.
	localHub *Hub
}

// NewBus returns a bus whose events stay inside namespace. NewHub must follow.
func NewBus(client redis.UniversalClient, namespace string, clock clock.Clock, logger *slog.Logger) *Bus {
	return &Bus{id: uuid.New(), redis: client, topic: namespace + ":events", clock: clock, logger: logger}
}

// Publish sends events, in order, to every socket of the organization. It sets their At field.
func (b *Bus) Publish(ctx context.Context, organizationID uuid.UUID, events ...api.RealtimeEvent) {
	b.PublishToUsers(ctx, organizationID, nil, events...)
}

// PublishToUsers is Publish for the sockets of userIDs.
func (b *Bus) PublishToUsers(ctx context.Context, organizationID uuid.UUID, userIDs []uuid.UUID, events ...api.RealtimeEvent) {
	if len(events) == 0 {
		return
	}
	now := b.clock.Now()
	for index := range events {
		events[index].At = now
	}
	b.send(ctx, header{Audience: audience{OrganizationID: organizationID, UserIDs: userIDs}}, events...)
}

// DisconnectUser closes the user's sockets on every instance.
func (b *Bus) DisconnectUser(ctx context.Context, organizationID, userID uuid.UUID) {
	b.send(ctx, header{Audience: audience{OrganizationID: organizationID, UserIDs: []uuid.UUID{userID}}, Disconnect: true})
}

// DisconnectSession closes the session's sockets on every instance.
func (b *Bus) DisconnectSession(ctx context.Context, organizationID, sessionID uuid.UUID) {
	b.send(ctx, header{Audience: audience{OrganizationID: organizationID, SessionID: sessionID}, Disconnect: true})
}

func (b *Bus) send(ctx context.Context, first header, events ...api.RealtimeEvent) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	first.BusID = b.id
	var payload bytes.Buffer
	payload.Grow(typicalEventBytes * len(events))
	encoder := json.NewEncoder(&payload)
	err := encoder.Encode(first)
	for _, event := range events {
		err = errors.Join(err, encoder.Encode(event))
	}
	if err == nil {
		_, frames, _ := bytes.Cut(payload.Bytes(), []byte("\n"))
		b.localHub.dispatchFrames(first, frames)
		err = b.redis.Publish(ctx, b.topic, payload.Bytes()).Err()
	}
	if err != nil {
		b.logger.Warn("publish failed", "organizationId", first.Audience.OrganizationID, "error", err)
	}
}
