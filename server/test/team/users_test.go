package team_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/realtime"
	"karwan/test/testserver"
)

var invitation = testserver.JSON{"email": "Elif@Zagros.example", "role": "manager", "locale": "tr"}

const inviteeEmail = "elif@zagros.example"

func TestInviteUser_MailsInvitationInInviteesLanguage(t *testing.T) {
	server := testserver.Start(t)

	server.Admin.Post("/users", invitation).RequireSuccess()

	messages := server.Mailer.TakeMessages(inviteeEmail)
	require.Len(t, messages, 1)
	require.Equal(t, "Karwan'da Zagros Furniture ekibine katılın", messages[0].Subject)
	require.Contains(t, messages[0].Text, server.URL+"/open/inbox")
}

func TestInviteUser_StaysPendingUntilFirstSignIn(t *testing.T) {
	server := testserver.Start(t)

	invited := testserver.Decode[api.User](server.Admin.Post("/users", invitation))
	signedIn := getCurrentUser(server.SignIn(inviteeEmail))

	require.True(t, invited.InvitationPending)
	require.False(t, signedIn.InvitationPending)
	require.Equal(t, api.RoleManager, signedIn.Role)
}

func TestInviteUser_RejectsTakenAddressWithoutMail(t *testing.T) {
	server := testserver.Start(t)

	response := server.Admin.Post("/users", testserver.JSON{"email": server.Agent.User.Email, "role": "agent"})

	response.RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
	require.Empty(t, server.Mailer.TakeMessages(server.Agent.User.Email))
}

func TestInviteUser_CanBeRepeatedAfterMailFailure(t *testing.T) {
	server := testserver.Start(t)
	server.Mailer.SetError(errors.New("connection refused"))
	server.Admin.Post("/users", invitation).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	server.Mailer.SetError(nil)

	server.Admin.Post("/users", invitation).RequireSuccess()
}

func TestResendInvitation_IsRateLimited(t *testing.T) {
	server := testserver.Start(t)
	path := "/users/" + server.Agent.User.ID.String() + "/invite"
	for range 5 {
		server.Admin.Post(path, nil).RequireSuccess()
	}

	server.Admin.Post(path, nil).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	require.Len(t, server.Mailer.TakeMessages(server.Agent.User.Email), 5)
}

func TestUsers_AreScopedToTheirOrganization(t *testing.T) {
	server := testserver.Start(t)
	other := server.CreateTeam("other.example")

	patchUser(other.Admin, server.Agent, testserver.JSON{"active": false}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	require.Len(t, testserver.Decode[api.UserList](other.Agent.Get("/users")).Items, 3)
}

func TestUpdateUser_RoleTakesEffectAtOnce(t *testing.T) {
	server := testserver.Start(t)
	server.Manager.Post("/users", invitation).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)

	patchUser(server.Admin, server.Manager, testserver.JSON{"role": "admin"}).RequireSuccess()

	server.Manager.Post("/users", invitation).RequireSuccess()
}

func TestUpdateUser_KeepsLastAdmin(t *testing.T) {
	server := testserver.Start(t)

	for _, patch := range []testserver.JSON{{"role": "manager"}, {"active": false}} {
		patchUser(server.Admin, server.Admin, patch).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
	}
}

func TestUpdateUser_KeepsOneOfAdminsWhoStepDownConcurrently(t *testing.T) {
	server := testserver.Start(t)
	admins := []*testserver.Client{
		server.Admin, server.CreateUser("second@zagros.example", api.RoleAdmin), server.CreateUser("third@zagros.example", api.RoleAdmin),
	}

	statuses := make([]int, len(admins))
	var group sync.WaitGroup
	for index, admin := range admins {
		group.Go(func() { statuses[index] = patchUser(admin, admin, testserver.JSON{"role": "agent"}).Status })
	}
	group.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusOK, http.StatusConflict}, statuses)
}

func TestDeactivation_ClosesSockets(t *testing.T) {
	server := testserver.Start(t)
	socket := server.Agent.OpenSocket()

	patchUser(server.Admin, server.Agent, testserver.JSON{"active": false}).RequireSuccess()

	require.Equal(t, realtime.CloseUnauthorized, socket.WaitForClose())
}

func TestDeactivation_UnassignsConversations(t *testing.T) {
	server := testserver.Start(t)
	conversation, _ := createConversation(server)
	assignConversation(server.Agent, conversation, server.Agent)
	assigned := server.Manager.GetConversation(conversation.ID)
	socket := server.Manager.OpenSocket()

	patchUser(server.Admin, server.Agent, testserver.JSON{"active": false}).RequireSuccess()

	stored := server.Manager.GetConversation(conversation.ID)
	require.True(t, stored.AssigneeID.IsNull())
	require.True(t, stored.UpdatedAt.After(assigned.UpdatedAt))
	server.WaitUntil("the unassigned conversation is published", func() bool {
		published := socket.WaitForEvent(api.RealtimeEventTypeConversationUpdated).Conversation
		return published.UpdatedAt.Equal(stored.UpdatedAt) && published.ContactName == "Dara"
	})
}

func TestReactivation_NeedsNewSignIn(t *testing.T) {
	server := testserver.Start(t)
	patchUser(server.Admin, server.Agent, testserver.JSON{"active": false}).RequireSuccess()

	patchUser(server.Admin, server.Agent, testserver.JSON{"active": true}).RequireSuccess()

	server.Agent.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	require.True(t, server.SignIn(server.Agent.User.Email).User.Active)
}

func TestUpdateCurrentUser_PublishesOnlyNamedChanges(t *testing.T) {
	server := testserver.Start(t)
	socket := server.Manager.OpenSocket()
	expected := getCurrentUser(server.Agent)
	expected.DisplayName, expected.PushEnabled = "هێڤی", false

	server.Agent.Patch("/me", testserver.JSON{"displayName": " هێڤی ", "pushEnabled": false}).RequireSuccess()

	require.Equal(t, &expected, socket.WaitForEvent(api.RealtimeEventTypeUserUpdated).User)
}

func TestUpdateCurrentUser_RejectsBlankName(t *testing.T) {
	server := testserver.Start(t)

	response := server.Agent.Patch("/me", testserver.JSON{"displayName": "  "})

	require.Equal(t, "displayName", *response.RequireError(http.StatusBadRequest, api.ErrorCodeMissingValue).Field)
}
