package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/realtime"
	"karwan/test/testserver"
)

func refreshSession(server *testserver.Server, session api.Session) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: session.RefreshToken})
}

func TestRefresh_SurvivesALostResponse(t *testing.T) {
	server := testserver.Start(t)

	refreshSession(server, server.Agent.Session).RequireSuccess()

	refreshSession(server, server.Agent.Session).RequireSuccess()
}

func TestRefresh_RetiresATokenOnceItsSuccessorIsUsed(t *testing.T) {
	server := testserver.Start(t)
	successor := testserver.Decode[api.Session](refreshSession(server, server.Agent.Session))

	refreshSession(server, successor).RequireSuccess()

	refreshSession(server, server.Agent.Session).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefresh_RejectsADeactivatedUser(t *testing.T) {
	server := testserver.Start(t)
	require.NoError(t, server.DB.Exec("UPDATE users SET active = false").Error)

	refreshSession(server, server.Agent.Session).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccessToken_ExpiresAfterFifteenMinutes(t *testing.T) {
	server := testserver.Start(t)

	server.Clock.Advance(15 * time.Minute)

	server.NewAnonymousClient().Get("/ws?token="+server.Agent.Session.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestLogOut_EndsOnlyItsOwnSession(t *testing.T) {
	server := testserver.Start(t)
	secondPhone := server.SignIn(email)
	socket := server.Agent.OpenSocket()

	server.Agent.Post("/auth/logout", api.RefreshTokenInput{RefreshToken: server.Agent.Session.RefreshToken}).RequireSuccess()

	require.Equal(t, realtime.CloseUnauthorized, socket.WaitForClose())
	server.Agent.Get("/conversations").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	secondPhone.Get("/conversations").RequireSuccess()
}

func TestSocket_AnswersAPing(t *testing.T) {
	socket := testserver.Start(t).Agent.OpenSocket()

	require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte("ping")))

	require.NotZero(t, socket.WaitForEvent(api.RealtimeEventTypePong).At)
}
