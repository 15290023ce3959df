package testserver

import (
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"karwan/api"
)

// Socket is a user's open WebSocket.
type Socket struct {
	Connection *websocket.Conn

	server *Server
}

// OpenSocket connects and waits for the ready event.
func (c *Client) OpenSocket() *Socket {
	t := c.server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/ws?token="+c.GetAccessToken(), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{Connection: connection, server: c.server}
	socket.WaitForEvent(api.RealtimeEventTypeReady)
	return socket
}

// ReadEvent returns the next event, or the error that closed the socket.
func (s *Socket) ReadEvent() (api.RealtimeEvent, error) {
	require.NoError(s.server.t, s.Connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var event api.RealtimeEvent
	err := s.Connection.ReadJSON(&event)
	return event, err
}

// WaitForEvent returns the next event of eventType, skipping others.
func (s *Socket) WaitForEvent(eventType api.RealtimeEventType) api.RealtimeEvent {
	s.server.t.Helper()
	for {
		event, err := s.ReadEvent()
		require.NoError(s.server.t, err, "waiting for %s", eventType)
		if event.Type == eventType {
			return event
		}
	}
}

// WaitForClose returns the code with which the server closed the socket.
func (s *Socket) WaitForClose() int {
	s.server.t.Helper()
	for {
		if _, err := s.ReadEvent(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.server.t, err, &closeError)
			return closeError.Code
		}
	}
}
