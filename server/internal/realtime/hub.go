package realtime

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"karwan/internal/model"
)

const subscriptionBufferSize = 1024

// Hub forwards the bus's events to the sockets of this instance.
type Hub struct {
	bus          *Bus
	subscription *redis.PubSub

	mutex                 sync.RWMutex
	socketsByOrganization map[uuid.UUID]map[*socket]struct{}
}

// NewHub subscribes to bus. Run must follow: it releases the subscription.
func NewHub(ctx context.Context, bus *Bus) (*Hub, error) {
	subscription := bus.redis.Subscribe(ctx, bus.topic)
	if _, err := subscription.Receive(ctx); err != nil {
		return nil, fmt.Errorf("subscribe to %s: %w", bus.topic, err)
	}
	bus.localHub = &Hub{bus: bus, subscription: subscription, socketsByOrganization: map[uuid.UUID]map[*socket]struct{}{}}
	return bus.localHub, nil
}

// Run forwards events until ctx is cancelled, then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	messages := h.subscription.ChannelWithSubscriptions(redis.WithChannelSize(subscriptionBufferSize))
	for {
		select {
		case <-ctx.Done():
			h.closeSockets(websocket.CloseGoingAway)
			return h.subscription.Close()
		case received := <-messages:
			switch received := received.(type) {
			case *redis.Message:
				h.receiveMessage(received.Payload)
			case *redis.Subscription:
				// Redis reconnected, so events were lost. A closed socket makes its client catch up.
				h.closeSockets(websocket.CloseServiceRestart)
			}
		}
	}
}

// CountSockets returns the number of open sockets on this instance.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	socketCount := 0
	for _, sockets := range h.socketsByOrganization {
		socketCount += len(sockets)
	}
	return socketCount
}

func (h *Hub) receiveMessage(payload string) {
	firstLine, frames, _ := strings.Cut(payload, "\n")
	var message header
	if err := json.Unmarshal([]byte(firstLine), &message); err != nil {
		h.bus.logger.Error("event is not valid JSON", "error", err)
	} else if message.BusID != h.bus.id {
		h.dispatchFrames(message, []byte(frames))
	}
}

// dispatchFrames sends each line of frames to the sockets of message's audience.
func (h *Hub) dispatchFrames(message header, frames []byte) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for socket := range h.socketsByOrganization[message.Audience.OrganizationID] {
		if !message.Audience.includes(socket.actor) {
			continue
		}
		for line := range bytes.Lines(frames) {
			socket.enqueueFrame(bytes.TrimSpace(line))
		}
		if message.Disconnect {
			socket.requestClose(CloseUnauthorized)
		}
	}
}

func (a audience) includes(actor model.Actor) bool {
	return (a.UserIDs == nil || slices.Contains(a.UserIDs, actor.UserID)) && (a.SessionID == uuid.Nil || a.SessionID == actor.SessionID)
}

func (h *Hub) closeSockets(code int) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByOrganization {
		for socket := range sockets {
			socket.requestClose(code)
		}
	}
}

func (h *Hub) addSocket(added *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	organizationID := added.actor.OrganizationID
	if h.socketsByOrganization[organizationID] == nil {
		h.socketsByOrganization[organizationID] = map[*socket]struct{}{}
	}
	h.socketsByOrganization[organizationID][added] = struct{}{}
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.socketsByOrganization[removed.actor.OrganizationID], removed)
}
