package assistant_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

const (
	fixedReply       = "Yes, it is in stock."
	hoursQuestion    = "What are your opening hours?"
	hoursAnswer      = "We are open from 9:00 to 18:00."
	deliveryQuestion = "How much is delivery?"
	deliveryAnswer   = "Delivery costs 5,000 IQD. See shop.example/delivery"
)

// shop is a server with one channel on which the AI is active.
type shop struct {
	*testserver.Server
	channel model.Channel
	t       *testing.T
}

func startShop(t *testing.T, channelType api.ChannelType, configure ...func(*testserver.Settings)) shop {
	server := testserver.Start(t, configure...)
	return shop{Server: server, channel: server.CreateChannel(channelType, true), t: t}
}

func startShopWithFake(t *testing.T, channelType api.ChannelType, confidence float64) (shop, *fakes.ReplyModel) {
	replyModel := fakes.NewReplyModel(fixedReply, confidence)
	return startShop(t, channelType, func(settings *testserver.Settings) { settings.Options.ReplyModel = replyModel }), replyModel
}

// receiveAndWait returns the conversation after the AI has handled message.
func (s shop) receiveAndWait(message channel.InboundMessage) api.Conversation {
	conversation := s.Receive(s.channel, message)
	s.WaitForIdle()
	return s.Agent.GetConversation(conversation.ID)
}

func (s shop) askQuestion(customerID, text string) api.Conversation {
	return s.receiveAndWait(s.NewInboundText(customerID, text))
}

func (s shop) getDraft(draftID uuid.UUID) api.Draft {
	return testserver.Decode[api.Draft](s.Agent.Get("/drafts/" + draftID.String()))
}

func (s shop) getPendingDraft(conversation api.Conversation) api.Draft {
	s.t.Helper()
	require.False(s.t, conversation.PendingDraftID.IsNull(), "no draft is pending; sent %q", s.Connector.ListSentTexts())
	return s.getDraft(conversation.PendingDraftID.MustGet())
}

func (s shop) postDraftAction(draft api.Draft, action string, body any) testserver.Response {
	return s.Agent.Post("/drafts/"+draft.ID.String()+"/"+action, body)
}

func (s shop) postConversationAction(conversation api.Conversation, action string) testserver.Response {
	return s.Agent.Post("/conversations/"+conversation.ID.String()+"/"+action, nil)
}

func (s shop) getLastMessage(conversation api.Conversation) api.Message {
	messages := s.Agent.ListMessages(conversation.ID)
	return messages[len(messages)-1]
}

// listEventKinds returns the kinds of the conversation's AI events, newest first.
func (s shop) listEventKinds(conversation api.Conversation) []api.AIEventKind {
	events := testserver.Decode[api.AIEventList](s.Agent.Get("/conversations/" + conversation.ID.String() + "/ai-events")).Items
	return api.ToArray(events, func(event api.AIEvent) api.AIEventKind { return event.Kind })
}

func (s shop) waitForModelCalls(replyModel *fakes.ReplyModel, count int) {
	s.WaitUntil("the model is called", func() bool { return len(replyModel.ListQuestions()) >= count })
}

func (s shop) createEntry(title, englishAnswer string, questions ...string) api.KnowledgeEntry {
	input := api.KnowledgeEntryInput{Title: title, Questions: questions, Answers: api.LocalizedText{"en": englishAnswer}}
	return testserver.Decode[api.KnowledgeEntry](s.Manager.Post("/knowledge", input))
}

func (s shop) matchText(text string) api.KnowledgeMatch {
	return testserver.Decode[api.KnowledgeMatch](s.Agent.Post("/knowledge/match", api.TextInput{Text: text}))
}

func (s shop) setThreshold(threshold int) {
	s.Admin.Patch("/organization", api.OrganizationPatch{AIThreshold: &threshold}).RequireSuccess()
}
