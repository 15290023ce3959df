package campaigns_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/ratelimit"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

// runScheduledCampaign schedules a campaign for an hour from now, runs whileScheduled, and lets delay pass.
func (f fixture) runScheduledCampaign(delay time.Duration, whileScheduled func()) api.Campaign {
	campaign := f.createCampaign(testserver.JSON{"scheduledAt": f.Clock.Now().Add(time.Hour)})
	require.Equal(f.t, api.CampaignStateScheduled, campaign.State)
	whileScheduled()
	f.Clock.Advance(delay)
	f.RunPeriodicJobs()
	return f.waitForCompletion(campaign)
}

// runCampaignOnOtherChannel gives the send job of f.source a turn, since the bulk queue starts its jobs in order.
func (f fixture) runCampaignOnOtherChannel() {
	f.RunPeriodicJobs()
	f.source = f.CreateChannel(api.ChannelTypeTelegram, false)
	f.createCustomers(1)
	f.runCampaign(nil)
}

func (f fixture) setChannelStatus(status api.ChannelStatus) {
	require.NoError(f.t, f.DB.Model(&f.source).Update("status", status).Error)
}

func TestSend_LeavesModeAndWaitOfConversation(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	expected := f.Agent.GetConversation(f.receiveText("Dara", "hi").ID)

	campaign := f.runCampaign(nil)

	require.Equal(t, 1, campaign.SentCount)
	require.Equal(t, expected, f.Agent.GetConversation(expected.ID))
}

func TestSend_ReachesPhoneWithoutConversationByTemplate(t *testing.T) {
	f := startFixture(t, api.ChannelTypeWhatsappCloud)
	f.createContact(testserver.JSON{"name": "Dara", "phone": "07501234567"})

	f.runCampaign(testserver.JSON{"text": "", "template": templateInput})

	sent := f.Connector.ListSent()[0]
	require.Equal(t, "9647501234567", sent.RecipientID)
	require.Equal(t, []string{"Dara"}, sent.Template.Values)
	require.Empty(t, f.Agent.ListConversations(""))
}

func TestSend_PublishesProgressToManagers(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(2)
	socket := f.Manager.OpenSocket()

	actual := f.createCampaign(nil)
	for actual.State != api.CampaignStateCompleted {
		actual = *socket.WaitForEvent(api.RealtimeEventTypeCampaignUpdated).Campaign
	}

	require.Equal(t, 2, actual.SentCount)
}

func TestSend_DeliversLiveReplyWhileCampaignIsBlocked(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(20)
	conversation := f.receiveText("Dara", "hi")
	f.startBlockedCampaign()

	f.Agent.SendText(conversation.ID, "live reply")

	require.Equal(t, api.MessageStatusSent, api.ToValue(f.WaitForText("live reply").Status))
	require.Equal(t, maxQueuedMessages, f.countRows("messages", "is_queued"))
}

func TestSend_SendsOnceAcrossRestart(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	expectedTexts := f.createCustomers(30)
	campaign, release := f.startBlockedCampaign()

	release()
	f.Restart()

	require.Equal(t, 30, f.waitForCompletion(campaign).SentCount)
	require.ElementsMatch(t, expectedTexts, f.Connector.ListSentTexts())
}

func TestSend_SendsOnceWithConcurrentJobs(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	expectedTexts := f.createCustomers(12)
	campaign := f.createCampaign(nil)

	f.WaitUntil("every message is sent", func() bool {
		f.RunPeriodicJobs()
		return len(f.Connector.ListSent()) >= len(expectedTexts)
	})

	f.waitForCompletion(campaign)
	require.ElementsMatch(t, expectedTexts, f.Connector.ListSentTexts())
}

func TestSend_HoldsEveryCampaignOfChannelAtItsRateLimit(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(1)
	// One request at this rate uses up the channel's counter for an hour.
	limiter, limit := f.App.Resources.Limiter, ratelimit.Limit{Name: "campaign", Rate: 1, Burst: 1, Period: time.Hour}
	require.NoError(t, limiter.Check(t.Context(), limit, f.source.ID.String()))

	first, second := f.createCampaign(nil), f.createCampaign(nil)
	f.runCampaignOnOtherChannel()
	require.Zero(t, f.getCampaign(first).SentCount+f.getCampaign(second).SentCount)

	require.NoError(t, limiter.Reset(t.Context(), limit, f.source.ID.String()))
	require.Equal(t, 2, f.waitForCompletion(first).SentCount+f.waitForCompletion(second).SentCount)
}

func TestSend_SkipsContactWhoOptedOutAfterScheduling(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	contactID := f.receiveText("Dara", "hi").ContactID

	actual := f.runScheduledCampaign(time.Hour, func() { f.optOutContact(contactID) })

	require.Equal(t, 1, actual.SkippedCount)
	require.Empty(t, f.Connector.ListSent())
}

func TestSend_NeverUsesHumanAgentWindow(t *testing.T) {
	f := startFixture(t, api.ChannelTypeMessenger)
	f.createCustomers(1)

	actual := f.runScheduledCampaign(25*time.Hour, f.RunPeriodicJobs)

	require.Equal(t, 1, actual.SkippedCount)
	require.Empty(t, f.Connector.ListSent())
}

func TestSend_SendsOnceToRecipientsThatWereMerged(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	first, second := f.receiveText("Dara", "hi"), f.receiveText("Dara A.", "hi")

	actual := f.runScheduledCampaign(time.Hour, func() { f.mergeContacts(first.ContactID, second.ContactID) })

	require.Equal(t, 1, actual.SkippedCount)
	require.Equal(t, []string{"Hello Dara"}, f.Connector.ListSentTexts())
}

func TestSend_SkipsErasedRecipients(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	queued := f.receiveText("Dara", "hi")
	f.createCustomers(maxQueuedMessages)
	pending := f.receiveText("Nino", "hi")
	campaign, release := f.startBlockedCampaign()

	f.Admin.Delete(buildContactPath(pending.ContactID)).RequireSuccess()
	f.Admin.Delete(buildContactPath(queued.ContactID)).RequireSuccess()
	release()

	require.Equal(t, 2, f.waitForCompletion(campaign).SkippedCount)
}

func TestSend_PausesWhileChannelIsNotConnected(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(8)
	campaign, release := f.startBlockedCampaign()

	f.setChannelStatus(api.ChannelStatusError)
	release()
	f.WaitForIdle()
	f.runCampaignOnOtherChannel()
	require.Equal(t, maxQueuedMessages, f.getCampaign(campaign).SentCount)

	f.setChannelStatus(api.ChannelStatusConnected)
	require.Equal(t, 8, f.waitForCompletion(campaign).SentCount)
}

func TestSend_CountsFailureThatPlatformReportsLater(t *testing.T) {
	f := startFixture(t, api.ChannelTypeWhatsappCloud)
	f.createCustomers(3)
	campaign := f.runCampaign(nil)

	f.Ingest(f.source, channel.Receipt{ExternalID: fakes.GetExternalID(f.Connector.ListSent()[0]), Status: api.MessageStatusFailed})

	actual := f.getCampaign(campaign)
	require.Equal(t, 2, actual.SentCount)
	require.Equal(t, 1, actual.FailedCount)
}

func TestCancelCampaign_SkipsRecipientsThatAreNotQueued(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(maxQueuedMessages + 3)
	campaign, release := f.startBlockedCampaign()

	actual := testserver.Decode[api.Campaign](f.Manager.Post(buildCampaignPath(campaign)+"/cancel", nil))
	release()
	f.WaitForIdle()

	require.Equal(t, api.CampaignStateCancelled, actual.State)
	require.Equal(t, 3, actual.SkippedCount)
	require.Len(t, f.Connector.ListSent(), maxQueuedMessages)
}

func TestCancelCampaign_RejectsCompletedCampaign(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	f.createCustomers(1)

	f.Manager.Post(buildCampaignPath(f.runCampaign(nil))+"/cancel", nil).RequireError(http.StatusConflict, api.ErrorCodeCampaignFinished)
}
