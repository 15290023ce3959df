package assistant_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

func (s shop) newAdMessage(customerID, text string) channel.InboundMessage {
	message := s.NewInboundText(customerID, text)
	message.Ad = &channel.AdReferral{ExternalID: "ad-1", Headline: "Velvet sofa"}
	return message
}

func (s shop) linkFirstAd(entry api.KnowledgeEntry) api.Ad {
	s.receiveAndWait(s.newAdMessage("first lead", "price?"))
	ad := testserver.Decode[api.AdList](s.Manager.Get("/ads")).Items[0]
	return testserver.Decode[api.Ad](s.Manager.Patch("/ads/"+ad.ID.String(), testserver.JSON{"entryId": entry.ID}))
}

func TestGuards_HoldConfidentReply(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeWhatsappCloud, 0.99)
	newMessage := func(customerID, text string, contentType api.ContentType, age time.Duration) channel.InboundMessage {
		message := shop.NewInboundText(customerID, text)
		message.ContentType, message.SentAt = contentType, message.SentAt.Add(-age)
		return message
	}

	for expected, messages := range map[api.HoldReason][]channel.InboundMessage{
		api.HoldReasonPersonRequested: {shop.NewInboundText("person", "Can I talk to a human?")},
		api.HoldReasonNoText:          {newMessage("voice", "", api.ContentTypeVoice, 0), shop.NewInboundText("emoji", "👍")},
		api.HoldReasonWindowClosed:    {newMessage("late", "Is the sofa in stock?", api.ContentTypeText, 25*time.Hour)},
		api.HoldReasonMissingSubject: {
			shop.newAdMessage("ad", "price?"),
			newMessage("photo", "بيش هذا", api.ContentTypeImage, 0),
			newMessage("story", "merhaba fiyatı ne kadar", api.ContentTypeStoryReply, 0),
		},
	} {
		for _, message := range messages {
			require.Equal(t, expected, shop.getPendingDraft(shop.receiveAndWait(message)).HoldReason, message.Customer.ProfileName)
		}
	}
	require.Empty(t, shop.Connector.ListSent())
}

func TestGuards_HoldSameAnswerTwiceRunning(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	shop.askQuestion("Dara", "Is it in stock?")

	draft := shop.getPendingDraft(shop.askQuestion("Dara", "But is it in stock today?"))

	require.Equal(t, api.HoldReasonRepeatedAnswer, draft.HoldReason)
}

func TestGuards_HoldAnswerInAnotherLanguage(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.createEntry("Hours", hoursAnswer, "Çalışma saatleriniz nedir?")

	draft := shop.getPendingDraft(shop.askQuestion("Ayşe", "Çalışma saatleriniz nedir?"))

	require.Equal(t, api.HoldReasonLanguage, draft.HoldReason)
}

func TestGuards_UncertainLanguageIsHeldUnlessConversationHasOne(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	for question, answers := range map[string]api.LocalizedText{"IBAN?": {"en": "Our IBAN is TR00", "tr": "IBAN: TR00"}, "Merhaba": {"tr": "Hoş geldiniz"}} {
		shop.Manager.Post("/knowledge", api.KnowledgeEntryInput{Title: question, Questions: []string{question}, Answers: answers}).RequireSuccess()
	}

	draft := shop.getPendingDraft(shop.askQuestion("stranger", "IBAN?"))
	shop.askQuestion("Ayşe", "Merhaba")
	shop.askQuestion("Ayşe", "IBAN?")

	require.Equal(t, api.HoldReasonLanguage, draft.HoldReason)
	require.Equal(t, []string{"Hoş geldiniz", "IBAN: TR00"}, shop.Connector.ListSentTexts())
}

func TestGuards_IgnoreAutomatedMail(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeEmail, 0.99)
	message := shop.NewInboundText("dara@example.com", "I am out of the office")
	message.IsAutomated = true

	shop.receiveAndWait(message)

	require.Empty(t, replyModel.ListQuestions())
}

func TestGuards_StopMailResponderThatOpensNewThreads(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeEmail, 0.99)

	var conversation api.Conversation
	for index := range 7 {
		conversation = shop.askQuestion("helpdesk@example.com", "We received your request "+strconv.Itoa(index))
	}

	require.Len(t, shop.Agent.ListConversations(""), 7)
	require.Len(t, shop.Connector.ListSent(), 5)
	require.Equal(t, api.HoldReasonRateLimited, shop.getPendingDraft(conversation).HoldReason)
}

func TestGuards_LimitChatRepliesPerHour(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.99)
	for index := range 13 {
		replyModel.SetReply("answer "+strconv.Itoa(index), 0.99)
		shop.askQuestion("Dara", "question "+strconv.Itoa(index))
	}
	require.Len(t, shop.Connector.ListSent(), 12)

	shop.Clock.Advance(time.Hour)
	shop.askQuestion("Dara", "one more question")

	require.Len(t, shop.Connector.ListSent(), 13)
}

func TestRouting_IgnoresMailGreetingAndSignature(t *testing.T) {
	shop := startShop(t, api.ChannelTypeEmail)
	shop.createEntry("Hours", hoursAnswer, hoursQuestion)

	shop.askQuestion("daniel@example.com", "Dear Sir,\n\nWhat are your opening hours?\n\nBest regards,\nDaniel Morris\nCitadel Hotel")

	require.Equal(t, []string{hoursAnswer}, shop.Connector.ListSentTexts())
}

func TestAds_LinkedEntryAnswersPriceQuestion(t *testing.T) {
	shop := startShop(t, api.ChannelTypeWhatsappCloud)
	ad := shop.linkFirstAd(shop.createEntry("Sofa", "The sofa is $450.", "Tell me about the Milano couch"))
	require.Equal(t, "Sofa", ad.EntryTitle.MustGet())

	for _, text := range []string{"price?", "Hello! Can I get more info on this?", "How much is the velvet sofa"} {
		conversation := shop.receiveAndWait(shop.newAdMessage(text, text))

		require.Equal(t, "The sofa is $450.", shop.getLastMessage(conversation).Text)
	}
}

func TestAds_QuestionThatNamesItsSubjectGetsItsOwnAnswer(t *testing.T) {
	shop := startShop(t, api.ChannelTypeWhatsappCloud)
	shop.linkFirstAd(shop.createEntry("Sofa", "The sofa is $450.", "Tell me about the Milano couch"))
	shop.createEntry("Delivery", deliveryAnswer, deliveryQuestion)

	shop.receiveAndWait(shop.newAdMessage("Dara", deliveryQuestion))

	require.Equal(t, []string{deliveryAnswer}, shop.Connector.ListSentTexts())
}

func TestAds_LinkedEntryDoesNotAnswerForLaterPhoto(t *testing.T) {
	shop := startShop(t, api.ChannelTypeWhatsappCloud)
	shop.linkFirstAd(shop.createEntry("Sofa", "The sofa is $450.", "Tell me about the Milano couch"))
	shop.receiveAndWait(shop.newAdMessage("Dara", "Hello"))
	photo := shop.NewInboundText("Dara", "price?")
	photo.ContentType = api.ContentTypeImage

	require.Equal(t, api.HoldReasonMissingSubject, shop.getPendingDraft(shop.receiveAndWait(photo)).HoldReason)
}

func TestAds_DeletingEntryUnlinksAd(t *testing.T) {
	shop := startShop(t, api.ChannelTypeWhatsappCloud)
	entry := shop.createEntry("Sofa", "The sofa is $450.", "Tell me about the Milano couch")
	shop.linkFirstAd(entry)

	shop.Manager.Delete("/knowledge/" + entry.ID.String()).RequireSuccess()

	require.True(t, testserver.Decode[api.AdList](shop.Manager.Get("/ads")).Items[0].EntryID.IsNull())
}

func TestGuards_CountRepliesOfTheirOwnBatchTowardTheMailLimit(t *testing.T) {
	shop := startShop(t, api.ChannelTypeEmail, func(settings *testserver.Settings) { settings.Options.BurstDelay = new(time.Minute) })
	shop.createEntry("Hours", hoursAnswer, hoursQuestion)
	for range 8 {
		shop.ReceiveText(shop.channel, "responder@example.com", hoursQuestion)
	}

	shop.Clock.Advance(time.Minute)
	shop.RunPeriodicJobs()
	shop.WaitForIdle()

	require.Len(t, shop.Connector.ListSent(), 5)
}
