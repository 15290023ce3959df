package team_test

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/internal/notification"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

// recordingSender records each push as the phones with its device tokens would get it.
type recordingSender struct {
	mutex  sync.Mutex
	pushes []notification.Push
}

func (r *recordingSender) SendPush(_ context.Context, push notification.Push) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.pushes = append(r.pushes, push)
}

// listNotifications returns what was pushed to token.
func (r *recordingSender) listNotifications(token string) []api.Notification {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var notifications []api.Notification
	for _, push := range r.pushes {
		if slices.Contains(push.DeviceTokens, token) {
			notifications = append(notifications, push.Notifications...)
		}
	}
	return notifications
}

func startWithRecordingSender(t *testing.T) (*testserver.Server, *recordingSender) {
	sender := &recordingSender{}
	return testserver.Start(t, func(settings *testserver.Settings) { settings.Options.PushSender = sender }), sender
}

// startFrozen starts a server whose clock stands at instant, an RFC 3339 time.
func startFrozen(t *testing.T, instant string) *testserver.Server {
	return testserver.Start(t, func(settings *testserver.Settings) {
		settings.Options.Clock.(*fakes.Clock).Freeze(parseTime(t, instant))
	})
}

func parseTime(t *testing.T, instant string) time.Time {
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(t, err)
	return parsed
}

func advanceAndRunJobs(server *testserver.Server, duration time.Duration) {
	server.Clock.Advance(duration)
	server.RunPeriodicJobs()
}

// receiveAndWait ingests a text and waits for the work that it causes.
func receiveAndWait(server *testserver.Server, source model.Channel, customerID, text string) api.Conversation {
	conversation := server.ReceiveText(source, customerID, text)
	server.WaitForIdle()
	return conversation
}

// createConversation receives Dara's question on a new channel where the AI is silent.
func createConversation(server *testserver.Server) (api.Conversation, model.Channel) {
	source := server.CreateChannel(api.ChannelTypeWhatsappQR, false)
	return receiveAndWait(server, source, "Dara", "How much is the sofa?"), source
}

func postAction(client *testserver.Client, conversation api.Conversation, action string) {
	client.Post("/conversations/"+conversation.ID.String()+"/"+action, nil).RequireSuccess()
}

func assignConversation(client *testserver.Client, conversation api.Conversation, assignee *testserver.Client) {
	client.Post("/conversations/"+conversation.ID.String()+"/assign", testserver.JSON{"assigneeId": assignee.User.ID}).RequireSuccess()
}

func patchUser(client, target *testserver.Client, patch testserver.JSON) testserver.Response {
	return client.Patch("/users/"+target.User.ID.String(), patch)
}

func patchOrganization(server *testserver.Server, patch testserver.JSON) api.Organization {
	return testserver.Decode[api.Organization](server.Admin.Patch("/organization", patch))
}

func getCurrentUser(client *testserver.Client) api.User {
	return testserver.Decode[api.User](client.Get("/me"))
}

func turnOffNotifications(client *testserver.Client) {
	client.Patch("/me", testserver.JSON{"pushEnabled": false}).RequireSuccess()
}

// listNotifications returns the client's unacknowledged notifications of kind, newest first.
func listNotifications(client *testserver.Client, kind api.NotificationKind) []api.Notification {
	items := testserver.Decode[api.NotificationList](client.Get("/notifications?limit=100")).Items
	return slices.DeleteFunc(items, func(item api.Notification) bool { return item.Kind != kind })
}

func acknowledgeMessages(client *testserver.Client) {
	ids := api.ToArray(listNotifications(client, api.NotificationKindMessage), func(item api.Notification) uuid.UUID { return item.ID })
	client.Post("/notifications/acknowledge", api.IDList{Ids: ids}).RequireSuccess()
}
