package campaigns_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestPreview_SelectsContactsThatMatchEveryFilter(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	stageID := listStages(f.Manager)[1].ID
	f.createDeal(f.receiveText("Dara", "hi").ContactID, testserver.JSON{"stageId": stageID})
	f.createDeal(f.receiveText("Nino", "hi").ContactID, testserver.JSON{"stageId": stageID, "outcome": "won", "sourceChannelType": "whatsapp_qr"})
	f.Clock.Advance(10 * 24 * time.Hour)
	f.winDeal(f.receiveText("Emre", "hi").ContactID, 100, "USD")

	for _, example := range []struct {
		audience     api.Audience
		expectedName string
	}{
		{api.Audience{StageIds: &[]uuid.UUID{stageID}}, "Dara"},
		{api.Audience{StageIds: &[]uuid.UUID{stageID}, Outcome: new(api.DealOutcomeWon)}, "Nino"},
		{api.Audience{SourceChannelType: new(api.ChannelTypeWhatsappCloud)}, "Nino"},
		{api.Audience{ActiveWithinDays: new(7)}, "Emre"},
		{api.Audience{InactiveForDays: new(7), Outcome: new(api.DealOutcomeWon)}, "Nino"},
	} {
		expected := api.CampaignPreview{
			ReachableCount: 1, Unreachable: []api.UnreachableCount{},
			SampleContactName: example.expectedName, SampleText: "Hello " + example.expectedName,
		}
		require.Equal(t, expected, f.previewCampaign(testserver.JSON{"audience": example.audience}))
	}
}

func TestPreview_CountsEachReasonForExclusion(t *testing.T) {
	f := startFixture(t, api.ChannelTypeWhatsappCloud)
	f.receiveText("Dara", "hi")
	f.optOutContact(f.receiveText("Nino", "hi").ContactID)
	f.createContact(testserver.JSON{"name": "No phone"})
	f.createContact(testserver.JSON{"name": "Never wrote", "phone": "07501234567"})

	actual := f.previewCampaign(nil)

	require.Equal(t, 1, actual.ReachableCount)
	require.ElementsMatch(t, []api.UnreachableCount{
		{Code: api.ErrorCodeOptedOut, Count: 1}, {Code: api.ErrorCodeAddressMissing, Count: 1}, {Code: api.ErrorCodeWindowClosed, Count: 1},
	}, actual.Unreachable)
}

func TestPreview_ChecksWindowAtScheduledTime(t *testing.T) {
	f := startFixture(t, api.ChannelTypeInstagram)
	f.receiveText("Dara", "hi")

	actual := f.previewCampaign(testserver.JSON{"scheduledAt": f.Clock.Now().Add(25 * time.Hour)})

	require.Equal(t, []api.UnreachableCount{{Code: api.ErrorCodeWindowClosed, Count: 1}}, actual.Unreachable)
}

func TestPreview_CountsSharedAddressOnce(t *testing.T) {
	f := startFixture(t, api.ChannelTypeEmail)
	f.createContact(testserver.JSON{"email": "office@tigris.example"})
	f.createContact(testserver.JSON{"email": "office@tigris.example"})

	require.Equal(t, []api.UnreachableCount{{Code: api.ErrorCodeDuplicate, Count: 1}}, f.previewCampaign(nil).Unreachable)
}

func TestPreview_AppliesOptOutToEveryContactWithTheAddress(t *testing.T) {
	f := startFixture(t, api.ChannelTypeEmail)
	f.optOutContact(f.createContact(testserver.JSON{"email": "office@tigris.example"}))
	f.createContact(testserver.JSON{"email": "office@tigris.example"})

	require.Equal(t, []api.UnreachableCount{{Code: api.ErrorCodeOptedOut, Count: 2}}, f.previewCampaign(nil).Unreachable)
}
