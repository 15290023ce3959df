package assistant_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func (s shop) listEntries(query string) api.KnowledgeEntryList {
	return testserver.Decode[api.KnowledgeEntryList](s.Agent.Get("/knowledge?" + query))
}

func (s shop) listUnanswered() []api.QuestionGroup {
	return testserver.Decode[api.QuestionGroupList](s.Manager.Get("/knowledge/unanswered")).Items
}

func listTitles(list api.KnowledgeEntryList) []string {
	return api.ToArray(list.Items, func(entry api.KnowledgeEntry) string { return entry.Title })
}

func TestKnowledge_FirstEntryAnswersParaphraseAtOnce(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	require.Zero(t, shop.matchText(hoursQuestion).Confidence)

	shop.createEntry("Hours", hoursAnswer, hoursQuestion)
	shop.askQuestion("Dara", "Hi, when are you open?")

	require.Equal(t, []string{hoursAnswer}, shop.Connector.ListSentTexts())
}

func TestKnowledge_UnrelatedQuestionGetsFallbackDraftInItsLanguage(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.createEntry("Hours", hoursAnswer, hoursQuestion)

	draft := shop.getPendingDraft(shop.askQuestion("Ayşe", "Tamir yapıyor musunuz?"))

	require.Equal(t, api.HoldReasonNoMatch, draft.HoldReason)
	require.Zero(t, draft.Confidence)
	require.Contains(t, draft.Text, "size döneceğiz")
}

func TestKnowledge_EditAndDeletionChangeNextMatch(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	path := "/knowledge/" + shop.createEntry("Hours", hoursAnswer, hoursQuestion).ID.String()
	require.Equal(t, hoursAnswer, shop.matchText(hoursQuestion).Text)

	shop.Manager.Patch(path, api.KnowledgeEntryPatch{Answers: &api.LocalizedText{"en": "All day."}}).RequireSuccess()
	require.Equal(t, "All day.", shop.matchText(hoursQuestion).Text)

	shop.Manager.Delete(path).RequireSuccess()
	require.True(t, shop.matchText(hoursQuestion).EntryID.IsNull())
}

func TestCreateKnowledgeEntry_NamesInvalidField(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	questions, answers := []string{hoursQuestion}, api.LocalizedText{"en": hoursAnswer}

	for field, input := range map[string]api.KnowledgeEntryInput{
		"title":     {Title: " ", Questions: questions, Answers: answers},
		"questions": {Title: "Hours", Questions: []string{" "}, Answers: answers},
		"answers":   {Title: "Hours", Questions: questions, Answers: api.LocalizedText{"en": " "}},
	} {
		require.Equal(t, field, *shop.Manager.Post("/knowledge", input).RequireError(http.StatusBadRequest, api.ErrorCodeMissingValue).Field)
	}
	shop.Manager.Post("/knowledge", api.KnowledgeEntryInput{Title: "Hours", Questions: questions, Answers: api.LocalizedText{"fr": "Ouvert"}}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestListKnowledge_PagesInTitleOrder(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	for _, title := range []string{"Returns", "Delivery", "Hours"} {
		shop.createEntry(title, "Answer", title)
	}

	firstPage := shop.listEntries("limit=2")

	require.Equal(t, []string{"Delivery", "Hours"}, listTitles(firstPage))
	require.Equal(t, []string{"Returns"}, listTitles(shop.listEntries("cursor="+firstPage.NextCursor.MustGet())))
}

func TestListKnowledge_SearchesEquivalentLetters(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.createEntry("Hours", hoursAnswer, hoursQuestion)
	shop.createEntry("Returns", "Within 14 days.", "İADE var mı?")

	require.Equal(t, []string{"Returns"}, listTitles(shop.listEntries("q="+url.QueryEscape("iade var mi"))))
}

func TestKnowledge_IsHiddenFromOtherOrganizations(t *testing.T) {
	shop := startShop(t, api.ChannelTypeWhatsappCloud)
	entry := shop.createEntry("Hours", hoursAnswer, hoursQuestion)
	path, ad := "/knowledge/"+entry.ID.String(), shop.linkFirstAd(entry)
	outsider := shop.CreateTeam("other.example").Admin

	for _, response := range []testserver.Response{
		outsider.Get(path),
		outsider.Patch(path, api.KnowledgeEntryPatch{Title: new("Mine")}),
		outsider.Delete(path),
		outsider.Get(path + "/examples"),
		outsider.Patch("/ads/"+ad.ID.String(), testserver.JSON{"entryId": nil}),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	require.Zero(t, testserver.Decode[api.KnowledgeMatch](outsider.Post("/knowledge/match", api.TextInput{Text: hoursQuestion})).Confidence)
}

func TestStarterTopics_AreAnsweredInLanguageOfQuestion(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	topics := testserver.Decode[api.StarterTopicList](shop.Manager.Get("/knowledge/starters?locale=tr")).Items
	require.Equal(t, "Çalışma saatleri", topics[0].Title)
	for _, topic := range topics {
		answers := api.LocalizedText{}
		for _, locale := range []string{"en", "ar", "ckb", "tr", "ka"} {
			answers[locale] = topic.Key + " " + locale
		}
		shop.Manager.Post("/knowledge", api.KnowledgeEntryInput{Title: topic.Title, Questions: topic.Questions, Answers: answers}).RequireSuccess()
	}

	for text, expected := range map[string]string{
		"hey there":                   "greetings en",
		"Hello, what's your address?": "location en",
		"السلام عليكم شوكت تفتحون": "hours ar",
		"سڵاو، دلیڤەریتان هەیە؟":   "delivery ckb",
		"kartla odeme var mi":      "payment tr",
		"დაბრუნება შეიძლება?":      "returns ka",
	} {
		match := shop.matchText(text)
		assert.Equal(t, expected, match.Text)
		assert.Nil(t, match.HoldReason, "%q has confidence %v", text, match.Confidence)
	}
}

func TestUnansweredQuestions_AreGroupedMostFrequentFirst(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.askQuestion("Dara", "Is there parking?")
	shop.askQuestion("Dara", "do you have gift vouchers")
	shop.askQuestion("Nino", "Do you sell gift vouchers?")
	shop.askQuestion("Omar", "do you sell gift vouchers")

	groups := shop.listUnanswered()

	require.Len(t, groups, 2)
	require.Equal(t, 3, groups[0].Count)
	require.Equal(t, []string{"Do you sell gift vouchers?", "do you have gift vouchers"}, groups[0].Questions)
}

func TestUnansweredQuestions_LeaveOnceAnsweredOrDismissed(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.askQuestion("Dara", "Is there parking?")
	shop.askQuestion("Nino", "Do you sell gift vouchers?")

	shop.createEntry("Parking", "Behind the shop.", "Is there parking?")
	remaining := shop.listUnanswered()
	require.Len(t, remaining, 1)

	shop.Manager.Post("/knowledge/unanswered/dismiss", api.IDList{Ids: remaining[0].DraftIds}).RequireSuccess()
	require.Empty(t, shop.listUnanswered())
}

func TestKnowledgeSummary_CountsRepliesThatEachThresholdWouldSend(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	shop.askQuestion("Dara", "Is it in stock?")
	shop.askQuestion("Omar", "Can I talk to a human?")
	replyModel.SetReply(fixedReply, 0.6)
	shop.askQuestion("Nino", "Is it in stock?")

	summary := testserver.Decode[api.KnowledgeSummary](shop.Manager.Get("/knowledge/summary"))

	require.Equal(t, 3, summary.RecentReplyCount)
	require.Subset(t, summary.Thresholds, []api.ThresholdCount{{Threshold: 60, SentCount: 2}, {Threshold: 61, SentCount: 1}, {Threshold: 99}})
}

func TestImportKnowledge_AddsValidRowsAndReportsTheRest(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.createEntry("Hours", hoursAnswer, hoursQuestion)
	content := []byte("Question,Answer\nIs there parking?,Behind the shop.\nDo you sell beds?,\n" + hoursQuestion + ",All day.\n")

	result := testserver.Decode[api.ImportResult](shop.Manager.Upload("/knowledge/import", "faq.csv", content))
	repeated := testserver.Decode[api.ImportResult](shop.Manager.Upload("/knowledge/import", "faq.csv", content))

	require.Equal(t, api.ImportResult{ImportedCount: 1, SkippedCount: 2, SkippedRows: []api.SkippedRow{
		{Row: 3, Code: api.ErrorCodeMissingValue, Value: "Do you sell beds?"},
		{Row: 4, Code: api.ErrorCodeDuplicate, Value: hoursQuestion},
	}}, result)
	require.Zero(t, repeated.ImportedCount)
	require.Equal(t, "Behind the shop.", shop.matchText("Is there parking?").Text)
}
