package campaigns_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

func startMailCampaign(t *testing.T, text string) (f fixture, contactID uuid.UUID, unsubscribePath string) {
	f = startFixture(t, api.ChannelTypeEmail)
	contactID = f.createContact(testserver.JSON{"email": "dara@tigris.example"})
	f.runCampaign(testserver.JSON{"text": text})
	return f, contactID, strings.TrimPrefix(f.Connector.ListSent()[0].UnsubscribeURL, f.URL)
}

func (f fixture) postOneClick(path string) testserver.Response {
	return f.NewAnonymousClient().Send(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader("List-Unsubscribe=One-Click"))
}

func TestStopWord_OptsOutInEveryLanguageAndIsNoReply(t *testing.T) {
	f := startFixture(t, api.ChannelTypeTelegram)
	stopWordsByCustomer := map[string]string{"Ann": "STOP", "Ali": "إيقاف", "Dara": "بوەستە", "Emre": "İPTAL", "Nino": "შეჩერება"}
	for customerID := range stopWordsByCustomer {
		f.receiveText(customerID, "hi")
	}
	campaign := f.runCampaign(nil)

	for customerID, stopWord := range stopWordsByCustomer {
		require.True(t, f.isOptedOut(f.receiveText(customerID, stopWord).ContactID), stopWord)
	}
	require.Zero(t, f.getCampaign(campaign).ReplyCount)
}

func TestStopWord_GetsNoAnswerAndStartsNoWait(t *testing.T) {
	replyModel := fakes.NewReplyModel("We open at nine.", 1)
	f := startFixture(t, api.ChannelTypeTelegram, func(settings *testserver.Settings) { settings.Options.ReplyModel = replyModel })
	f.source = f.CreateChannel(api.ChannelTypeTelegram, true)
	f.receiveText("Dara", "When do you open?")
	f.runCampaign(nil)

	f.receiveText("Dara", "stop")

	require.Len(t, replyModel.ListQuestions(), 1)
	require.Empty(t, f.Agent.ListConversations("filter=needs_reply"))
}

func TestStopWord_NeedsEarlierCampaign(t *testing.T) {
	f, _ := startCompletedCampaign(t)

	require.False(t, f.isOptedOut(f.receiveText("Nino", "stop").ContactID))
}

func TestStopWord_IsIgnoredInsideSentence(t *testing.T) {
	f, _ := startCompletedCampaign(t)

	require.False(t, f.isOptedOut(f.receiveText("Dara", "Can I stop by tomorrow?").ContactID))
}

func TestStopWord_IgnoresCancelLaterInConversation(t *testing.T) {
	f, _, _ := startAnsweredCampaign(t)

	require.False(t, f.isOptedOut(f.receiveText("Dara", "cancel").ContactID))
}

func TestUnsubscribe_AsksInLanguageOfCampaignWithoutOptingOut(t *testing.T) {
	f, contactID, path := startMailCampaign(t, "გამარჯობა {name}, ფასდაკლება დაიწყო")

	page := f.NewAnonymousClient().Get(path)

	require.Contains(t, string(page.Body), `<form method="post"><button>გამოწერის გაუქმება</button>`)
	require.False(t, f.isOptedOut(contactID))
}

func TestUnsubscribe_OptsOutWithOneClick(t *testing.T) {
	f, contactID, path := startMailCampaign(t, "The sale has started")

	require.Contains(t, string(f.postOneClick(path).Body), "You are unsubscribed")
	require.True(t, f.isOptedOut(contactID))
}

func TestUnsubscribe_RejectsAlteredToken(t *testing.T) {
	f, contactID, path := startMailCampaign(t, "Sale")

	f.postOneClick(path+"x").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	require.False(t, f.isOptedOut(contactID))
}

func TestUnsubscribe_FollowsMergedContact(t *testing.T) {
	f, duplicateID, path := startMailCampaign(t, "Sale")
	contactID := f.createContact(testserver.JSON{"name": "Dara"})
	f.mergeContacts(contactID, duplicateID)

	f.postOneClick(path).RequireSuccess()

	require.True(t, f.isOptedOut(contactID))
}

func TestUnsubscribe_ConfirmsForErasedContact(t *testing.T) {
	f, contactID, path := startMailCampaign(t, "The sale has started")
	f.Admin.Delete(buildContactPath(contactID)).RequireSuccess()

	require.Contains(t, string(f.postOneClick(path).Body), "You are unsubscribed")
}
