package realtime

import (
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"karwan/api"
	"karwan/internal/model"
)

// CloseUnauthorized is the close code for an expired or revoked token.
const CloseUnauthorized = 4001

const (
	// A socket that falls frameBufferSize frames behind is closed, so that it slows nobody else.
	frameBufferSize = 512
	// Android pauses the app's own pings in the background, but still answers a ping frame.
	pingInterval = 25 * time.Second
	// readTimeout allows two pings to be lost.
	readTimeout         = 80 * time.Second
	writeTimeout        = 10 * time.Second
	maxClientFrameBytes = 256
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  maxClientFrameBytes,
	WriteBufferPool: &sync.Pool{},
	// The token in the URL authenticates the socket. No cookie does, so the origin is irrelevant.
	CheckOrigin: func(*http.Request) bool { return true },
}

type socket struct {
	actor      model.Actor
	connection *websocket.Conn
	frames     chan []byte
	pings      chan struct{}
	closeCodes chan int
}

// ServeSocket upgrades the request and sends actor's events until the socket closes.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, actor model.Actor) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer connection.Close()

	opened := &socket{
		actor:      actor,
		connection: connection,
		frames:     make(chan []byte, frameBufferSize),
		pings:      make(chan struct{}, 1),
		closeCodes: make(chan int, 1),
	}
	h.addSocket(opened)
	defer h.removeSocket(opened)
	expiry := time.AfterFunc(actor.TokenExpiresAt.Sub(h.bus.clock.Now()), func() { opened.requestClose(CloseUnauthorized) })
	defer expiry.Stop()

	go opened.readPings()
	h.writeFrames(opened)
}

func (h *Hub) writeFrames(s *socket) {
	err := s.writeEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeReady, At: h.bus.clock.Now()})
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err == nil {
		select {
		case <-pingTicker.C:
			err = s.writeFrame(websocket.PingMessage, nil)
		case frame := <-s.frames:
			err = s.writeFrame(websocket.TextMessage, frame)
		case <-s.pings:
			err = s.writeEvent(api.RealtimeEvent{Type: api.RealtimeEventTypePong, At: h.bus.clock.Now()})
		case code := <-s.closeCodes:
			_ = s.writeFrame(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
			return
		}
	}
}

// readPings treats every client frame as a ping: the protocol has no other.
func (s *socket) readPings() {
	defer s.requestClose(websocket.CloseNormalClosure)
	s.connection.SetReadLimit(maxClientFrameBytes)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			return
		}
		select {
		case s.pings <- struct{}{}:
		default:
		}
	}
}

func (s *socket) writeEvent(event api.RealtimeEvent) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(event)
}

func (s *socket) writeFrame(frameType int, frame []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(frameType, frame)
}

func (s *socket) enqueueFrame(frame []byte) {
	select {
	case s.frames <- frame:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

func (s *socket) requestClose(code int) {
	select {
	case s.closeCodes <- code:
	default:
	}
}
