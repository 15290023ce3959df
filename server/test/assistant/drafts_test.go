package assistant_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func startWithDraft(t *testing.T, channelType api.ChannelType) (shop, api.Conversation, api.Draft) {
	shop, _ := startShopWithFake(t, channelType, 0.6)
	conversation := shop.askQuestion("Dara", "Is it in stock?")
	return shop, conversation, shop.getPendingDraft(conversation)
}

func TestApproveDraft_SendsAsAIAndClearsBadge(t *testing.T) {
	shop, conversation, draft := startWithDraft(t, api.ChannelTypeTelegram)

	message := testserver.Decode[api.Message](shop.postDraftAction(draft, "approve", nil))
	shop.WaitForIdle()

	require.Equal(t, api.MessageAuthorAI, *message.Author)
	require.Equal(t, []string{fixedReply}, shop.Connector.ListSentTexts())
	require.Empty(t, shop.Agent.ListConversations("filter=awaiting_approval"))
	require.Equal(t, api.ConversationModeAI, shop.Agent.GetConversation(conversation.ID).Mode)
	require.Equal(t, []api.AIEventKind{api.AIEventKindApproved, api.AIEventKindDrafted}, shop.listEventKinds(conversation))
}

func TestApproveDraft_SendsOnceForConcurrentApprovals(t *testing.T) {
	shop, _, draft := startWithDraft(t, api.ChannelTypeTelegram)

	statuses := make([]int, 2)
	var approvals sync.WaitGroup
	for index := range statuses {
		approvals.Go(func() { statuses[index] = shop.postDraftAction(draft, "approve", nil).Status })
	}
	approvals.Wait()
	shop.WaitForIdle()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	require.Len(t, shop.Connector.ListSent(), 1)
}

func TestApproveDraft_RejectsSupersededDraft(t *testing.T) {
	shop, _, draft := startWithDraft(t, api.ChannelTypeTelegram)
	shop.askQuestion("Dara", "In blue")

	shop.postDraftAction(draft, "approve", nil).RequireError(http.StatusConflict, api.ErrorCodeDraftNotPending)
}

func TestApproveDraft_SucceedsInLastMinuteOfReplyWindow(t *testing.T) {
	shop, _, draft := startWithDraft(t, api.ChannelTypeWhatsappCloud)
	shop.Clock.Advance(24*time.Hour - time.Minute)

	shop.postDraftAction(draft, "approve", nil).RequireSuccess()
}

func TestApproveDraft_KeepsDraftAfterReplyWindow(t *testing.T) {
	shop, _, draft := startWithDraft(t, api.ChannelTypeWhatsappCloud)
	shop.Clock.Advance(24*time.Hour + time.Minute)

	shop.postDraftAction(draft, "approve", nil).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWindowClosed)

	require.Equal(t, draft, shop.getDraft(draft.ID))
}

func TestApproveDraft_FallbackKeepsConversationUnderNeedsReply(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	draft := shop.getPendingDraft(shop.askQuestion("Dara", "Do you repair chairs?"))

	shop.postDraftAction(draft, "approve", nil).RequireSuccess()

	require.Len(t, shop.Agent.ListConversations("filter=needs_reply"), 1)
}

func TestEditDraft_SendsAsUserAndSwitchesToHumanMode(t *testing.T) {
	shop, conversation, draft := startWithDraft(t, api.ChannelTypeTelegram)

	message := testserver.Decode[api.Message](shop.postDraftAction(draft, "edit", api.TextInput{Text: "Only in grey."}))

	require.Equal(t, api.MessageAuthorUser, *message.Author)
	require.Equal(t, "Only in grey.", message.Text)
	require.Equal(t, api.DraftStateEditedSent, shop.getDraft(draft.ID).State)
	require.Equal(t, api.ConversationModeHuman, shop.Agent.GetConversation(conversation.ID).Mode)
}

func TestDiscardDraft_SendsNothingAndKeepsCustomerWaiting(t *testing.T) {
	shop, conversation, draft := startWithDraft(t, api.ChannelTypeTelegram)

	discarded := testserver.Decode[api.Draft](shop.postDraftAction(draft, "discard", nil))

	require.Equal(t, api.DraftStateDiscarded, discarded.State)
	require.Equal(t, shop.Agent.User.ID, discarded.DecidedBy.MustGet())
	require.Len(t, shop.Agent.ListConversations("filter=needs_reply"), 1)
	require.Equal(t, []api.AIEventKind{api.AIEventKindDiscarded, api.AIEventKindDrafted}, shop.listEventKinds(conversation))
}

func TestChooseDraftAnswer_UsesCustomerLanguage(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	entry := testserver.Decode[api.KnowledgeEntry](shop.Manager.Post("/knowledge", api.KnowledgeEntryInput{
		Title: "Hours", Questions: []string{hoursQuestion}, Answers: api.LocalizedText{"en": hoursAnswer, "tr": "Her gün açığız."},
	}))
	draft := shop.getPendingDraft(shop.askQuestion("Ayşe", "Yarın gelebilir miyim?"))

	chosen := testserver.Decode[api.Draft](shop.postDraftAction(draft, "choose-answer", api.AnswerChoice{EntryID: entry.ID}))

	require.Equal(t, "Her gün açığız.", chosen.Text)
	require.Equal(t, "Hours", chosen.EntryTitle.MustGet())
	require.Equal(t, chosen, shop.getDraft(draft.ID))
}

func TestSuggestReply_DraftsInHumanModeAndSendsNothing(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.99)
	conversation := shop.ReceiveText(shop.CreateChannel(api.ChannelTypeTelegram, false), "Dara", "Is it in stock?")
	shop.postConversationAction(conversation, "take-over").RequireSuccess()

	draft := testserver.Decode[api.Draft](shop.postConversationAction(conversation, "suggestion"))
	shop.WaitForIdle()

	require.Equal(t, api.HoldReasonSuggestion, draft.HoldReason)
	require.Equal(t, draft.ID, shop.Agent.GetConversation(conversation.ID).PendingDraftID.MustGet())
	require.Empty(t, shop.Connector.ListSent())
}

func TestListAIEvents_DescribesCRMUpdate(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	conversation := shop.ReceiveText(shop.CreateChannel(api.ChannelTypeTelegram, false), "42", "My name is Dara Aziz")
	shop.WaitForIdle()

	events := testserver.Decode[api.AIEventList](shop.Agent.Get("/conversations/" + conversation.ID.String() + "/ai-events")).Items

	require.Len(t, events, 1)
	require.Equal(t, "Dara Aziz", events[0].CRMChange.Value)
}

func TestDrafts_AreHiddenFromOtherOrganizations(t *testing.T) {
	shop, conversation, draft := startWithDraft(t, api.ChannelTypeTelegram)
	outsider := shop.CreateTeam("other.example").Admin
	draftPath, conversationPath := "/drafts/"+draft.ID.String(), "/conversations/"+conversation.ID.String()

	for _, response := range []testserver.Response{
		outsider.Get(draftPath),
		outsider.Post(draftPath+"/approve", nil),
		outsider.Post(draftPath+"/edit", api.TextInput{Text: "Hello"}),
		outsider.Post(draftPath+"/discard", nil),
		outsider.Post(conversationPath+"/suggestion", nil),
		outsider.Get(conversationPath + "/ai-events"),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
