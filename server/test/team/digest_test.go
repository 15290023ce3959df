package team_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/mail"
	"karwan/test/testserver"
)

const (
	mondayNoon  = "2027-02-01T12:00:00+03:00"
	digestDelay = 5 * time.Minute
)

// waitForDigest returns the agent's one new mail.
func waitForDigest(t *testing.T, server *testserver.Server) mail.Message {
	var messages []mail.Message
	server.WaitUntil("a digest is sent", func() bool {
		messages = server.Mailer.TakeMessages(server.Agent.User.Email)
		return len(messages) > 0
	})
	require.Len(t, messages, 1)
	return messages[0]
}

func requireNoDigest(t *testing.T, server *testserver.Server) {
	require.Empty(t, server.Mailer.TakeMessages(server.Agent.User.Email))
}

func TestDigest_LinksEachUnreadConversationAfterFiveMinutes(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	first, source := createConversation(server)
	second := receiveAndWait(server, source, "Nino", "Do you deliver?")
	advanceAndRunJobs(server, digestDelay-time.Second)
	requireNoDigest(t, server)

	advanceAndRunJobs(server, time.Second)

	digest := waitForDigest(t, server)
	require.Contains(t, digest.Text, "Dara\nNew message\n"+server.URL+"/open/conversations/"+first.ID.String())
	require.Contains(t, digest.Text, second.ID.String())
	require.NotContains(t, digest.Text, "sofa")
}

func TestDigest_IsSentAtMostEveryThirtyMinutesAcrossRestart(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	_, source := createConversation(server)
	advanceAndRunJobs(server, digestDelay)
	waitForDigest(t, server)
	receiveAndWait(server, source, "Nino", "Do you deliver?")

	server.Restart()
	advanceAndRunJobs(server, 29*time.Minute)
	requireNoDigest(t, server)
	advanceAndRunJobs(server, time.Minute)

	digest := waitForDigest(t, server)
	require.Contains(t, digest.Text, "Nino")
	require.NotContains(t, digest.Text, "Dara")
}

func TestDigest_IsSkipped(t *testing.T) {
	actions := map[string]func(*testserver.Server, api.Conversation){
		"when the phone acknowledged": func(server *testserver.Server, _ api.Conversation) { acknowledgeMessages(server.Agent) },
		"when notifications are off":  func(server *testserver.Server, _ api.Conversation) { turnOffNotifications(server.Agent) },
		"when a teammate read the conversation": func(server *testserver.Server, conversation api.Conversation) {
			postAction(server.Manager, conversation, "read")
		},
	}
	for name, action := range actions {
		t.Run(name, func(t *testing.T) {
			server := startFrozen(t, mondayNoon)
			conversation, _ := createConversation(server)

			action(server, conversation)
			advanceAndRunJobs(server, digestDelay)

			requireNoDigest(t, server)
		})
	}
}

func TestDigest_IsRetriedAfterMailFailure(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	createConversation(server)
	server.Mailer.SetError(errors.New("connection refused"))
	advanceAndRunJobs(server, digestDelay)

	server.Mailer.SetError(nil)
	advanceAndRunJobs(server, 2*time.Minute)

	require.Contains(t, waitForDigest(t, server).Text, "Dara")
}

func TestAppLink_LeadsToConversationInApp(t *testing.T) {
	server, conversationID := testserver.Start(t), uuid.NewString()

	page := string(server.NewAnonymousClient().Get("/open/conversations/" + conversationID + "?locale=ar").Body)

	require.Contains(t, page, `href="karwan://conversations/`+conversationID+`"`)
	require.Contains(t, page, `url=karwan://conversations/`+conversationID+`"`)
	require.Contains(t, page, `dir="rtl"`)
}

func TestAppLink_EchoesNoInvalidInput(t *testing.T) {
	server := testserver.Start(t)

	page := string(server.NewAnonymousClient().Get("/open/conversations/%3Cscript%3E?locale=%3Cscript%3E").Body)

	require.Contains(t, page, `href="karwan://inbox"`)
	require.NotContains(t, page, "script")
}
