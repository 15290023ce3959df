package reports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func startFixtureWithAI(t *testing.T) fixture {
	f := startFixture(t)
	f.channel = f.CreateChannel(api.ChannelTypeTelegram, true)
	return f
}

// askQuestion returns the conversation once the AI has answered question at confidence.
func (f fixture) askQuestion(customerID, question string, confidence float64) api.Conversation {
	f.Clock.Advance(time.Minute)
	f.replyModel.SetReply("The answer to "+question, confidence)
	conversation := f.ReceiveText(f.channel, customerID, question)
	f.WaitForIdle()
	return f.Agent.GetConversation(conversation.ID)
}

func (f fixture) listAIConversations(query string) api.AIConversationList {
	return testserver.Decode[api.AIConversationList](f.Manager.Get("/reports/ai-conversations" + buildRangeQuery(startDate, startDate) + query))
}

func TestAIConversations_CountTheSameEventsAsTheReport(t *testing.T) {
	f := startFixtureWithAI(t)
	f.askQuestion("dilan", "Are you open?", 0.9)
	for _, decision := range []string{"approve", "discard"} {
		draftID := f.askQuestion("dilan", "Will you "+decision+"?", 0.6).PendingDraftID.MustGet()
		f.Agent.Post("/drafts/"+draftID.String()+"/"+decision, nil).RequireSuccess()
		f.WaitForIdle()
	}

	actual := f.listAIConversations("").Items

	expected := api.AICounts{AutoSentCount: 1, DraftedCount: 2, ApprovedCount: 1, DiscardedCount: 1}
	require.Len(t, actual, 1)
	require.Equal(t, expected, actual[0].Counts)
	require.Equal(t, expected, f.getDayReport().AICounts)
}

func TestAIConversations_PageByLatestActivityInTheRange(t *testing.T) {
	f := startFixtureWithAI(t)
	for _, customerID := range []string{"first", "second", "third"} {
		f.askQuestion(customerID, "Are you open?", 0.9)
	}
	f.askQuestion("first", "Where are you?", 0.9)
	f.Clock.Advance(24 * time.Hour)
	f.askQuestion("second", "Where are you?", 0.9)
	f.askQuestion("next day", "Are you open?", 0.9)

	firstPage := f.listAIConversations("&limit=2")
	lastPage := f.listAIConversations("&limit=2&cursor=" + firstPage.NextCursor.MustGet())

	actual := api.ToArray(append(firstPage.Items, lastPage.Items...), func(item api.AIConversation) string { return item.ContactName })
	require.Equal(t, []string{"first", "third", "second"}, actual)
}
