package crm_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestContacts_MatchOnePhoneInEveryFormat(t *testing.T) {
	f := startFixture(t)
	saved := f.createContact(testserver.JSON{"name": "Dara", "phone": "0750 123 4567"})
	message := f.NewInboundText("9647501234567", "hello")
	message.Customer.Phone = "+9647501234567"

	conversation := f.Receive(f.source, message)
	scanned := f.createContact(testserver.JSON{"phone": "٠٧٥٠١٢٣٤٥٦٧", "source": "card"})

	require.Equal(t, []string{"+9647501234567", "+9647501234567"}, []string{saved.Phone, scanned.Phone})
	require.Equal(t, saved.ID, conversation.ContactID)
	require.Equal(t, []string{"Dara"}, listDuplicateNames(f, scanned))
}

func TestCreateContact_NamesTheInvalidField(t *testing.T) {
	f := startFixture(t)
	for _, testCase := range []struct {
		field, value string
		expected     api.ErrorCode
	}{
		{"phone", "123", api.ErrorCodeInvalidPhone},
		{"email", "dara@", api.ErrorCodeInvalidEmail},
		{"name", "  ", api.ErrorCodeMissingValue},
	} {
		body := f.Agent.Post("/contacts", testserver.JSON{testCase.field: testCase.value}).RequireError(http.StatusBadRequest, testCase.expected)
		require.Equal(t, testCase.field, *body.Field)
	}
}

func TestListContacts_FindsEquivalentSpellingsAndPhoneFormats(t *testing.T) {
	f := startFixture(t)
	f.createContact(testserver.JSON{"name": "İbrahim", "company": "کریم", "phone": "+9647501234567"})
	f.createContact(testserver.JSON{"name": "Nino", "phone": "+995555987654"})

	for _, query := range []string{"ibra", "كريم", "0750 123", "٠٧٥٠-١٢٣", "00964 750", "+964 0750 123 4567", "4567"} {
		require.Equal(t, []string{"İbrahim"}, listDisplayNames(f.searchContacts(query)), query)
	}
	require.Empty(t, f.searchContacts("%"))
}

func TestListContacts_PagesByName(t *testing.T) {
	f := startFixture(t)
	for _, name := range []string{"Dara", "aram", "Nino", "Dara"} {
		f.createContact(testserver.JSON{"name": name})
	}

	first := testserver.Decode[api.ContactList](f.Agent.Get("/contacts?limit=2"))
	second := testserver.Decode[api.ContactList](f.Agent.Get("/contacts?limit=2&cursor=" + first.NextCursor.MustGet()))

	require.Equal(t, []string{"aram", "Dara", "Dara", "Nino"}, listDisplayNames(append(first.Items, second.Items...)))
	require.True(t, second.NextCursor.IsNull())
}

func TestUpdateContact_RepublishesConversationsAndDealsWithTheNewName(t *testing.T) {
	f := startFixture(t)
	conversation := f.Agent.GetConversation(f.receiveTexts(intentText).ID)
	socket := f.Agent.OpenSocket()

	f.Agent.Patch(buildContactPath(conversation.ContactID), testserver.JSON{"name": "Kak Dara"}).RequireSuccess()

	published := socket.WaitForEvent(api.RealtimeEventTypeConversationUpdated).Conversation
	require.Equal(t, "Kak Dara", published.ContactName)
	require.True(t, published.UpdatedAt.After(conversation.UpdatedAt))
	require.Equal(t, "Kak Dara", socket.WaitForEvent(api.RealtimeEventTypeDealUpdated).Deal.ContactName)
}
