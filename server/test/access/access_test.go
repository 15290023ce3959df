package access_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func callWithoutBody(client *testserver.Client, o operation) int {
	return client.Request(o.method, strings.Replace(o.path, "{id}", uuid.NewString(), 1), nil).Status
}

func TestEveryOperation_NeedsATokenUnlessItIsPartOfSignIn(t *testing.T) {
	anonymous := testserver.Start(t).NewAnonymousClient()

	var public []string
	for _, operation := range listOperations(t) {
		if callWithoutBody(anonymous, operation) != http.StatusUnauthorized {
			public = append(public, operation.OperationID)
		}
	}

	require.Equal(t, []string{"getHealth", "logOut", "refreshSession", "requestCode", "verifyCode"}, public)
}

func TestEveryOperation_IsForbiddenExactlyToTheRolesThatTheContractOmits(t *testing.T) {
	server := testserver.Start(t)

	for _, operation := range listOperations(t) {
		for _, client := range []*testserver.Client{server.Agent, server.Manager, server.Admin} {
			roles, status := operation.listRoles(), callWithoutBody(client, operation)

			isOmitted := roles != nil && !slices.Contains(roles, string(client.User.Role))
			require.Equal(t, isOmitted, status == http.StatusForbidden, "%s as %s answered %d", operation.OperationID, client.User.Role, status)
			require.Less(t, status, http.StatusInternalServerError, "%s as %s", operation.OperationID, client.User.Role)
		}
	}
}

func TestEveryOperation_TreatsAnotherOrganizationsIDAsMissing(t *testing.T) {
	server := testserver.Start(t)
	own, other := createTenant(t, server, "own.example"), createTenant(t, server, "other.example")

	for _, operation := range listOperations(t) {
		for _, foreignName := range operation.listIDNames() {
			// A clientId names no row, and the lists of IDs have a test of their own.
			if foreignName == "clientId" || foreignName == "ids" {
				continue
			}
			t.Run(operation.OperationID+"/"+foreignName, func(t *testing.T) {
				path, body := requestBuilder{focusName: foreignName, getID: func(name string) string {
					switch name {
					case "clientId":
						return uuid.NewString()
					case foreignName:
						return other.getID(t, name)
					}
					return own.getID(t, name)
				}}.buildRequest(operation)

				response := own.Admin.Request(operation.method, path, body)

				if isFilter := operation.method == http.MethodGet && foreignName != operation.getResourceName(); isFilter {
					require.JSONEq(t, `{"items": [], "nextCursor": null}`, string(response.Body))
				} else {
					require.Equal(t, http.StatusNotFound, response.Status, "%s", response.Body)
				}
			})
		}
	}
}

func TestIDLists_ChangeNothingInAnotherOrganization(t *testing.T) {
	server := testserver.Start(t)
	other := createTenant(t, server, "other.example")
	tableByOperation := map[string]string{"acknowledgeNotifications": "notifications", "dismissUnansweredQuestions": "drafts", "reorderStages": "stages"}
	listValues := func(table, expression string) (values []string) {
		require.NoError(t, server.DB.Raw("SELECT "+expression+"::text FROM "+table+" WHERE organization_id = ? ORDER BY id DESC", other.Organization.ID).Scan(&values).Error)
		require.NotEmpty(t, values)
		return values
	}

	for _, operation := range listOperations(t) {
		if !slices.Contains(operation.listIDNames(), "ids") {
			continue
		}
		require.Contains(t, tableByOperation, operation.OperationID)
		table := tableByOperation[operation.OperationID]
		expected := listValues(table, table)

		server.Admin.Request(operation.method, operation.path, testserver.JSON{"ids": listValues(table, "id")})

		require.Equal(t, expected, listValues(table, table))
	}
}

func TestEveryList_HoldsNothingOfAnotherOrganization(t *testing.T) {
	server := testserver.Start(t)
	other := createTenant(t, server, "other.example")

	for _, operation := range listOperations(t) {
		if operation.method != http.MethodGet || strings.Contains(operation.path, "{id}") {
			continue
		}
		path, _ := requestBuilder{}.buildRequest(operation)

		response := server.Admin.Get(path)

		response.RequireSuccess()
		for table, id := range other.idByTable {
			require.NotContains(t, string(response.Body), id, "%s returned a row of %s", operation.OperationID, table)
		}
	}
}

func TestSocket_ReceivesNoEventOfAnotherOrganization(t *testing.T) {
	server := testserver.Start(t)
	socket := server.Admin.OpenSocket()

	createTenant(t, server, "other.example")
	own := server.ReceiveText(server.CreateChannel(api.ChannelTypeTelegram, false), "42", "Hello")

	first, err := socket.ReadEvent()
	require.NoError(t, err)
	require.Equal(t, own.ID, api.ToValue(first.Message).ConversationID)
}

func TestFileURL_OpensNoOtherFile(t *testing.T) {
	server := testserver.Start(t)
	uploadFile := func(client *testserver.Client) api.Attachment {
		return testserver.Decode[api.Attachment](client.Upload("/files", "prices.txt", []byte("prices")))
	}
	own, foreign := uploadFile(server.Admin), uploadFile(server.CreateTeam("other.example").Admin)

	path := strings.Replace(strings.TrimPrefix(own.URL, server.URL), own.FileID.String(), foreign.FileID.String(), 1)

	server.Admin.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRequestLimit_RefusesOnlyTheUserWhoExceedsIt(t *testing.T) {
	server := testserver.Start(t, func(settings *testserver.Settings) { settings.Environment["USER_REQUESTS_PER_MINUTE"] = "1" })
	server.Agent.Get("/me").RequireSuccess()

	server.Agent.Get("/me").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Manager.Get("/me").RequireSuccess()
}
