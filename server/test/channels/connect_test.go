package channels_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin/telegram"
	"karwan/test/testserver"
)

func TestCreateChannel_NamesTheWrongCredential(t *testing.T) {
	for channelType, fields := range map[api.ChannelType][]string{
		api.ChannelTypeTelegram:      {"botToken"},
		api.ChannelTypeWhatsappCloud: {"businessAccountId", "phoneNumberId", "accessToken", "appSecret"},
		api.ChannelTypeMessenger:     {"pageId", "accessToken", "appSecret"},
		api.ChannelTypeInstagram:     {"accessToken"},
	} {
		t.Run(string(channelType), func(t *testing.T) {
			f := startFixture(t, channelType)
			for _, field := range fields {
				for _, value := range []string{"12345", "../me?x=نادروست"} {
					refusal := f.postChannel(f.replaceCredential(field, value)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeCredentialsInvalid)

					require.Equal(t, new("credentials."+field), refusal.Field)
				}
			}
			require.Empty(t, f.listChannels())
		})
	}
}

func TestCreateChannel_NamesABlankCredential(t *testing.T) {
	f := startFixture(t, api.ChannelTypeWhatsappCloud)

	refusal := f.postChannel(f.replaceCredential("appSecret", "  ")).RequireError(http.StatusBadRequest, api.ErrorCodeMissingValue)

	require.Equal(t, new("credentials.appSecret"), refusal.Field)
}

func TestCreateChannel_TrimsAPastedToken(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)

	created := testserver.Decode[api.Channel](f.postChannel(f.replaceCredential("botToken", "\u200f "+*f.platform.GetCredentials().BotToken+"\n")))

	require.Equal(t, api.ChannelStatusConnected, created.Status)
	require.Equal(t, "@zagros_furniture_bot", created.Label)
}

func TestCreateChannel_RefusesAnAccountThatAnyOrganizationHasConnected(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	input := api.ChannelInput{Type: f.channelType, Credentials: new(f.platform.GetCredentials())}

	for _, admin := range []*testserver.Client{f.Admin, f.CreateTeam("other.example").Admin} {
		admin.Post("/channels", input).RequireError(http.StatusConflict, api.ErrorCodeChannelAlreadyConnected)
	}
}

func TestCreateChannel_GivesADisconnectedAccountItsConversationsBack(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	earlier := f.receiveQuestion()
	f.Admin.Post(f.buildChannelPath("/disconnect"), nil).RequireSuccess()

	created := testserver.Decode[api.Channel](f.postChannel(f.platform.GetCredentials()))

	require.Equal(t, f.channel.ID, created.ID)
	require.Equal(t, earlier.ConversationID, f.receiveQuestion().ConversationID)
}

func TestReconnectChannel_RefusesAnotherAccount(t *testing.T) {
	var bots *telegram.Server
	server := testserver.Start(t, func(settings *testserver.Settings) { bots = startTelegram(t, settings) })
	created := testserver.Decode[api.Channel](server.Admin.Post("/channels",
		api.ChannelInput{Type: api.ChannelTypeTelegram, Credentials: new(bots.AddAccount("first").GetCredentials())}))

	response := server.Admin.Post("/channels/"+created.ID.String()+"/reconnect",
		api.ReconnectInput{Credentials: new(bots.AddAccount("second").GetCredentials())})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeAccountMismatch)
}

func TestReconnectChannel_NeedsCredentialsAfterADisconnect(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	f.Admin.Post(f.buildChannelPath("/disconnect"), nil).RequireSuccess()

	f.Admin.Post(f.buildChannelPath("/reconnect"), testserver.JSON{}).RequireError(http.StatusBadRequest, api.ErrorCodeMissingValue)
}

func TestUpdateChannel_ChangesOnlyTheGivenFields(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeMessenger)
	f.Admin.Patch(f.buildChannelPath(""), api.ChannelPatch{AutoSend: new(true)}).RequireSuccess()

	f.Admin.Patch(f.buildChannelPath(""), api.ChannelPatch{Label: new(" Showroom ")}).RequireSuccess()

	expected := f.channel
	expected.Label, expected.AutoSend = "Showroom", true
	require.Equal(t, []api.Channel{expected}, f.listChannels())
}

func TestListChannels_ShowsTheVerifyTokenToAdminsOnly(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeMessenger)

	require.NotNil(t, f.listChannels()[0].VerifyToken)
	require.Nil(t, testserver.Decode[api.ChannelList](f.Manager.Get("/channels")).Items[0].VerifyToken)
}

func TestChannel_IsNotFoundByAnotherOrganization(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	outsider := f.CreateTeam("other.example").Admin

	for _, response := range []testserver.Response{
		outsider.Patch(f.buildChannelPath(""), api.ChannelPatch{AutoSend: new(true)}),
		outsider.Post(f.buildChannelPath("/reconnect"), testserver.JSON{}),
		outsider.Post(f.buildChannelPath("/disconnect"), nil),
		outsider.Get(f.buildChannelPath("/templates")),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	require.Empty(t, testserver.Decode[api.ChannelList](outsider.Get("/channels")).Items)
}

// replaceCredential returns the platform's credentials with value in the JSON field.
func (f *fixture) replaceCredential(field, value string) api.ChannelCredentials {
	credentials := f.platform.GetCredentials()
	replacement, err := json.Marshal(testserver.JSON{field: value})
	require.NoError(f.t, err)
	require.NoError(f.t, json.Unmarshal(replacement, &credentials))
	return credentials
}
