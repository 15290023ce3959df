package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestValidation_NamesTheFieldWithoutRepeatingItsValue(t *testing.T) {
	server := testserver.Start(t)
	token := strings.Repeat("secret", 50)

	response := server.Admin.Post("/channels", testserver.JSON{"type": "telegram", "credentials": testserver.JSON{"botToken": token}})

	require.Equal(t, "credentials.botToken", *response.RequireError(http.StatusBadRequest, api.ErrorCodeValueTooLong).Field)
	require.NotContains(t, string(response.Body), "secret")
}

func TestValidation_RejectsMalformedParameters(t *testing.T) {
	server := testserver.Start(t)

	for _, path := range []string{"?limit=101", "?limit=many", "?filter=starred", "?cursor=%25%25", "/not-a-uuid", "/changes?since=yesterday"} {
		server.Agent.Get("/conversations"+path).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestValidation_RejectsMalformedJSON(t *testing.T) {
	response := testserver.Start(t).Agent.Send(http.MethodPost, "/auth/verify", "application/json", strings.NewReader(`{"email":`))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestValidation_RefusesAnOversizedBody(t *testing.T) {
	response := testserver.Start(t).Agent.Post("/auth/verify", testserver.JSON{"email": strings.Repeat("a", 1<<20)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestValidation_AcceptsASearchWithNULAndInvalidUTF8(t *testing.T) {
	require.Empty(t, testserver.Start(t).Agent.ListConversations("q=so%00fa%ff"))
}
