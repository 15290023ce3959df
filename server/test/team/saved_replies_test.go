package team_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

var greeting = api.SavedReplyInput{Title: "Greeting", Text: "Hello {name}"}

func createSavedReply(client *testserver.Client, input api.SavedReplyInput) (path string) {
	return "/saved-replies/" + testserver.Decode[api.SavedReply](client.Post("/saved-replies", input)).ID.String()
}

func listSavedReplies(client *testserver.Client) []api.SavedReply {
	return testserver.Decode[api.SavedReplyList](client.Get("/saved-replies")).Items
}

func uploadCatalogue(client *testserver.Client) api.SavedReplyInput {
	file := testserver.Decode[api.Attachment](client.Upload("/files", "catalogue.pdf", []byte("%PDF-1.4 catalogue")))
	return api.SavedReplyInput{Title: "Catalogue", FileIds: &[]uuid.UUID{*file.FileID}}
}

func downloadFile(server *testserver.Server, attachment api.Attachment) testserver.Response {
	return server.NewAnonymousClient().Get(strings.TrimPrefix(attachment.URL, server.URL))
}

func TestSavedReplies_AreSharedWithinOrganization(t *testing.T) {
	server := testserver.Start(t)
	other := server.CreateTeam("other.example")
	socket := server.Manager.OpenSocket()

	path := createSavedReply(server.Agent, greeting)

	socket.WaitForEvent(api.RealtimeEventTypeSavedRepliesUpdated)
	require.Equal(t, greeting.Text, listSavedReplies(server.Manager)[0].Text)
	require.Empty(t, listSavedReplies(other.Admin))
	other.Admin.Delete(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSavedReplies_AgentChangesOnlyTheirOwn(t *testing.T) {
	server := testserver.Start(t)
	ownPath, otherPath := createSavedReply(server.Agent, greeting), createSavedReply(server.Manager, greeting)

	server.Agent.Put(ownPath, greeting).RequireSuccess()
	server.Agent.Put(otherPath, greeting).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	server.Agent.Delete(otherPath).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	server.Manager.Delete(ownPath).RequireSuccess()
}

func TestSavedReplies_NeedTextOrFile(t *testing.T) {
	server := testserver.Start(t)

	response := server.Agent.Post("/saved-replies", api.SavedReplyInput{Title: "Empty", Text: " "})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeMissingValue)
}

func TestSavedReplies_RejectFileOfAnotherOrganization(t *testing.T) {
	server := testserver.Start(t)
	input := uploadCatalogue(server.CreateTeam("other.example").Agent)

	server.Agent.Post("/saved-replies", input).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSavedReplies_KeepFileAcrossUpdate(t *testing.T) {
	server := testserver.Start(t)
	input := uploadCatalogue(server.Agent)
	server.Agent.Put(createSavedReply(server.Agent, input), input).RequireSuccess()

	advanceAndRunJobs(server, 60*24*time.Hour)

	downloadFile(server, listSavedReplies(server.Agent)[0].Attachments[0]).RequireSuccess()
}

func TestSavedReplies_DeletionReleasesFile(t *testing.T) {
	server := testserver.Start(t)
	path := createSavedReply(server.Agent, uploadCatalogue(server.Agent))
	attachment := listSavedReplies(server.Agent)[0].Attachments[0]

	server.Agent.Delete(path).RequireSuccess()
	server.RunPeriodicJobs()

	server.WaitUntil("the file is deleted", func() bool { return downloadFile(server, attachment).Status == http.StatusNotFound })
}
