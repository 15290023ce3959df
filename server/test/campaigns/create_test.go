package campaigns_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestCreateCampaign_RejectsInvalidInput(t *testing.T) {
	f := startFixture(t, api.ChannelTypeWhatsappCloud)
	f.receiveText("Dara", "hi")
	disconnected := f.CreateChannel(api.ChannelTypeTelegram, false)
	f.Admin.Post("/channels/"+disconnected.ID.String()+"/disconnect", nil).RequireSuccess()
	unknownTemplate := api.TemplateInput{Name: "unknown", Language: "en", Values: []string{}}

	for _, example := range []struct {
		overrides testserver.JSON
		status    int
		code      api.ErrorCode
		field     string
	}{
		{testserver.JSON{"name": " "}, 400, api.ErrorCodeMissingValue, "name"},
		{testserver.JSON{"text": " "}, 400, api.ErrorCodeMissingValue, "text"},
		{testserver.JSON{"subject": " ", "channelId": f.CreateChannel(api.ChannelTypeEmail, false).ID}, 400, api.ErrorCodeMissingValue, "subject"},
		{testserver.JSON{"template": templateInput}, 400, api.ErrorCodeInvalidRequest, "template"},
		{testserver.JSON{"scheduledAt": f.Clock.Now().Add(-time.Hour)}, 400, api.ErrorCodeInvalidRequest, "scheduledAt"},
		{testserver.JSON{"text": "", "template": unknownTemplate}, 422, api.ErrorCodeTemplateRejected, "template.name"},
		{testserver.JSON{"channelId": f.CreateChannel(api.ChannelTypeWhatsappQR, false).ID}, 422, api.ErrorCodeActionUnsupported, "channelId"},
		{testserver.JSON{"channelId": disconnected.ID}, 422, api.ErrorCodeChannelDisconnected, "channelId"},
		{testserver.JSON{"audience": testserver.JSON{"outcome": "lost"}}, 422, api.ErrorCodeAudienceEmpty, "audience"},
	} {
		actual := f.postCampaign(example.overrides).RequireError(example.status, example.code)

		require.Equal(t, example.field, api.ToValue(actual.Field))
	}
	require.Zero(t, f.countRows("campaigns", "true"))
}

func TestCreateCampaign_ReturnsFirstResultForRepeatedClientID(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	expectedTexts := f.createCustomers(1)
	input := testserver.JSON{"clientId": uuid.New()}

	require.Equal(t, f.createCampaign(input).ID, f.runCampaign(input).ID)
	require.Equal(t, expectedTexts, f.Connector.ListSentTexts())
}

func TestCampaigns_AreHiddenFromAgentsAndOtherOrganizations(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(1)
	path := buildCampaignPath(f.runCampaign(nil))
	outsider := f.CreateTeam("other.example").Manager

	f.Agent.Get(path).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	require.Empty(t, testserver.Decode[api.CampaignList](outsider.Get("/campaigns")).Items)
	for _, response := range []testserver.Response{
		outsider.Get(path),
		outsider.Post(path+"/cancel", nil),
		outsider.Post("/campaigns", f.buildInput(nil)),
		f.postCampaign(testserver.JSON{"audience": api.Audience{StageIds: &[]uuid.UUID{listStages(outsider)[0].ID}}}),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestListCampaigns_PagesNewestFirst(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(1)
	older, newer := f.runCampaign(nil), f.runCampaign(nil)

	firstPage := testserver.Decode[api.CampaignList](f.Manager.Get("/campaigns?limit=1"))
	secondPage := testserver.Decode[api.CampaignList](f.Manager.Get("/campaigns?cursor=" + firstPage.NextCursor.MustGet()))

	require.Equal(t, []api.Campaign{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestListCampaignsInRange_ReturnsThoseThatStartedInIt(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(1)
	f.runCampaign(nil)
	expected := f.runCampaign(nil)
	f.createCampaign(testserver.JSON{"scheduledAt": f.Clock.Now().Add(time.Hour)})

	actual, err := f.App.Campaigns.ListCampaignsInRange(t.Context(), f.Organization.ID, expected.ScheduledAt, f.Clock.Now().Add(2*time.Hour))

	require.NoError(t, err)
	require.Len(t, actual, 1)
	require.Equal(t, expected.ID, actual[0].ID)
}
