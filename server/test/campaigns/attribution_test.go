package campaigns_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

const day = 24 * time.Hour

// startAnsweredCampaign returns a completed campaign whose one recipient has replied.
func startAnsweredCampaign(t *testing.T) (fixture, api.Campaign, api.Conversation) {
	f, campaign := startCompletedCampaign(t)
	return f, campaign, f.receiveText("Dara", "nice")
}

func startCompletedCampaign(t *testing.T) (fixture, api.Campaign) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.receiveText("Dara", "hi")
	return f, f.runCampaign(nil)
}

func TestReply_CountsOnceAndMarksConversation(t *testing.T) {
	f, campaign, conversation := startAnsweredCampaign(t)

	f.receiveText("Dara", "thanks")

	require.Equal(t, 1, f.getCampaign(campaign).ReplyCount)
	require.Equal(t, campaign.ID, f.Agent.GetConversation(conversation.ID).SourceCampaignID.MustGet())
}

func TestReply_DoesNotCountAfterSevenDays(t *testing.T) {
	f, campaign := startCompletedCampaign(t)
	f.Clock.Advance(8 * day)

	f.receiveText("Dara", "hello again")

	require.Zero(t, f.getCampaign(campaign).ReplyCount)
}

func TestReply_DoesNotCountAutomatedOrEarlierMessage(t *testing.T) {
	f, campaign := startCompletedCampaign(t)
	automated, earlier := f.NewInboundText("Dara", "Out of office"), f.NewInboundText("Dara", "delivered late")
	automated.IsAutomated, earlier.SentAt = true, campaign.ScheduledAt.Add(-time.Minute)

	f.Ingest(f.source, automated, earlier)
	f.WaitForIdle()

	require.Zero(t, f.getCampaign(campaign).ReplyCount)
}

func TestReply_KeepsTwoCustomersWhoAnswerOneMailApart(t *testing.T) {
	f := startFixture(t, api.ChannelTypeEmail)
	contactID := f.createContact(testserver.JSON{"email": "dara@tigris.example"})
	campaign := f.runCampaign(nil)
	answerMail := func(address string) api.Conversation {
		reply := f.NewInboundText(address, "nice")
		reply.Customer.Email, reply.ThreadExternalIDs = address, []string{fakes.GetExternalID(f.Connector.ListSent()[0])}
		return f.Receive(f.source, reply)
	}

	recipient, colleague := answerMail("dara@tigris.example"), answerMail("nino@tigris.example")
	f.WaitForIdle()

	require.Equal(t, contactID, recipient.ContactID)
	require.Len(t, f.Agent.ListMessages(recipient.ID), 2)
	require.Len(t, f.Agent.ListMessages(colleague.ID), 1)
	require.Equal(t, 1, f.getCampaign(campaign).ReplyCount)
}

func TestRevenue_SumsDealsWonWithinThirtyDaysOfReply(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	replierID, silentID := f.receiveText("Dara", "hi").ContactID, f.receiveText("Nino", "hi").ContactID
	campaign := f.runCampaign(nil)
	f.winDeal(replierID, 1, "USD")
	f.Clock.Advance(time.Minute)
	f.receiveText("Dara", "nice")

	f.winDeal(silentID, 10, "USD")
	f.winDeal(replierID, 100, "USD")
	f.Clock.Advance(20 * day)
	f.winDeal(replierID, 5000, "IQD")
	f.Clock.Advance(11 * day)
	f.winDeal(replierID, 1000, "USD")

	actual := f.getCampaign(campaign)
	require.Equal(t, []api.Money{{Currency: "IQD", ValueMinor: 5000}, {Currency: "USD", ValueMinor: 100}}, actual.Revenue)
	require.EqualValues(t, 100, actual.WonValueMinor)
}

func TestRevenue_GoesToLastAnsweredCampaign(t *testing.T) {
	f, earlier, conversation := startAnsweredCampaign(t)
	later := f.runCampaign(nil)
	f.receiveText("Dara", "nice")

	f.winDeal(conversation.ContactID, 100, "USD")

	require.Empty(t, f.getCampaign(earlier).Revenue)
	require.EqualValues(t, 100, f.getCampaign(later).WonValueMinor)
}

func TestRevenue_CountsOnceAfterRecipientsAreMerged(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(2)
	campaign := f.runCampaign(nil)
	contactID := f.createContact(testserver.JSON{"name": "Dara"})
	f.mergeContacts(contactID, f.receiveText("Customer 0", "nice").ContactID)
	f.mergeContacts(contactID, f.receiveText("Customer 1", "nice").ContactID)

	f.winDeal(contactID, 100, "USD")

	require.EqualValues(t, 100, f.getCampaign(campaign).WonValueMinor)
}

func TestEraseContact_KeepsCampaignCounts(t *testing.T) {
	f, campaign, conversation := startAnsweredCampaign(t)
	expected := f.getCampaign(campaign)

	f.Admin.Delete(buildContactPath(conversation.ContactID)).RequireSuccess()

	require.Equal(t, expected, f.getCampaign(campaign))
}
