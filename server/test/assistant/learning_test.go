package assistant_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/config"
	"karwan/internal/knowledge"
	"karwan/test/testserver"
)

const unsureQuestion = "Do you deliver pianos?"

func startWithUnsureDraft(t *testing.T) (shop, api.KnowledgeEntry, api.Draft) {
	shop := startShop(t, api.ChannelTypeTelegram)
	entry := shop.createEntry("Delivery", deliveryAnswer, deliveryQuestion)
	draft := shop.getPendingDraft(shop.askQuestion("Dara", unsureQuestion))
	require.Equal(t, entry.ID, draft.EntryID.MustGet())
	return shop, entry, draft
}

func (s shop) waitForLearnedExample(entry api.KnowledgeEntry) api.LearnedExample {
	var examples []api.LearnedExample
	s.WaitUntil("an example is learned", func() bool {
		examples = testserver.Decode[api.LearnedExampleList](s.Manager.Get("/knowledge/" + entry.ID.String() + "/examples")).Items
		return len(examples) > 0
	})
	return examples[0]
}

// waitForRetraining waits until the confidence for text differs from previousConfidence.
func (s shop) waitForRetraining(text string, previousConfidence float64) {
	s.WaitUntil("the matcher is retrained", func() bool { return s.matchText(text).Confidence != previousConfidence })
}

// countFeedback also counts what the learning job has not taken yet, which the API does not list.
func (s shop) countFeedback() (count int64) {
	require.NoError(s.t, s.DB.Table("learned_examples").Count(&count).Error)
	return count
}

func TestLearning_ApprovedQuestionIsAnsweredNextTime(t *testing.T) {
	shop, entry, draft := startWithUnsureDraft(t)

	shop.postDraftAction(draft, "approve", nil).RequireSuccess()

	require.Equal(t, unsureQuestion, shop.waitForLearnedExample(entry).Text)
	shop.waitForRetraining(unsureQuestion, draft.Confidence)
	require.Equal(t, deliveryAnswer, shop.getLastMessage(shop.askQuestion("Nino", "can you deliver a piano")).Text)
}

func TestLearning_RemovingExampleUndoesIt(t *testing.T) {
	shop, entry, draft := startWithUnsureDraft(t)
	shop.postDraftAction(draft, "approve", nil).RequireSuccess()

	shop.Manager.Delete("/learned-examples/" + shop.waitForLearnedExample(entry).ID.String()).RequireSuccess()

	require.Equal(t, draft.Confidence, shop.matchText(unsureQuestion).Confidence)
}

func TestLearning_DiscardLowersConfidence(t *testing.T) {
	shop, entry, draft := startWithUnsureDraft(t)

	shop.postDraftAction(draft, "discard", nil).RequireSuccess()

	require.False(t, shop.waitForLearnedExample(entry).Positive)
	shop.waitForRetraining(unsureQuestion, draft.Confidence)
	require.Less(t, shop.matchText(unsureQuestion).Confidence, draft.Confidence)
}

func TestLearning_ChosenEntryAnswersNextTime(t *testing.T) {
	shop, _, draft := startWithUnsureDraft(t)
	chosen := shop.createEntry("Heavy goods", "We have a crane.", "Can you lift heavy goods?")

	shop.postDraftAction(draft, "choose-answer", api.AnswerChoice{EntryID: chosen.ID}).RequireSuccess()
	shop.WaitUntil("the question is answered", func() bool { return shop.matchText(unsureQuestion).HoldReason == nil })

	require.Equal(t, "We have a crane.", shop.matchText(unsureQuestion).Text)
}

func TestLearning_ReplyMarkedWrongIsNotSentAgain(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	shop.createEntry("Delivery", deliveryAnswer, deliveryQuestion)
	reply := shop.getLastMessage(shop.askQuestion("Dara", "What does shipping cost?"))

	marked := testserver.Decode[api.Message](shop.Agent.Post("/messages/"+reply.ID.String()+"/mark-wrong", nil))

	require.True(t, marked.MarkedWrong)
	shop.WaitUntil("the answer is held", func() bool { return shop.matchText("What does shipping cost?").HoldReason != nil })
}

func TestMarkReplyWrong_RejectsCustomerMessage(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram)
	message := shop.getLastMessage(shop.askQuestion("Dara", unsureQuestion))

	shop.Agent.Post("/messages/"+message.ID.String()+"/mark-wrong", nil).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeActionUnsupported)
}

func TestLearning_SupersededTakenOverAndEditedDraftsTeachNothing(t *testing.T) {
	shop, _, draft := startWithUnsureDraft(t)

	shop.postDraftAction(draft, "edit", api.TextInput{Text: "Yes, to your flat at 12 Park Road"}).RequireSuccess()
	shop.askQuestion("Nino", unsureQuestion)
	shop.postConversationAction(shop.askQuestion("Nino", "please"), "take-over").RequireSuccess()

	require.Zero(t, shop.countFeedback())
}

func TestLearning_QuestionWithoutSubjectNeverBecomesExample(t *testing.T) {
	shop := startShop(t, api.ChannelTypeWhatsappCloud)
	entry := shop.createEntry("Sofa", "The sofa is $450.", "How much is the sofa?")
	draft := shop.getPendingDraft(shop.receiveAndWait(shop.newAdMessage("Dara", "price?")))

	shop.postDraftAction(draft, "choose-answer", api.AnswerChoice{EntryID: entry.ID}).RequireSuccess()
	shop.postDraftAction(draft, "approve", nil).RequireSuccess()

	require.Zero(t, shop.countFeedback())
}

func TestLearning_ReachesCacheOfAnotherInstance(t *testing.T) {
	shop, _, draft := startWithUnsureDraft(t)
	otherInstance := shop.startOtherInstance()
	getConfidence := func() float64 {
		base, err := otherInstance.GetBase(t.Context(), shop.Organization.ID)
		require.NoError(t, err)
		return base.Matcher.Match(unsureQuestion).Confidence
	}
	require.Less(t, getConfidence(), 0.8)

	shop.postDraftAction(draft, "approve", nil).RequireSuccess()

	shop.WaitUntil("the other instance is retrained", func() bool { return getConfidence() > 0.8 })
}

// startOtherInstance wires a second instance on the same database, and runs none of its jobs.
func (s shop) startOtherInstance() *knowledge.Service {
	settings, err := config.Load(s.Settings.Environment)
	require.NoError(s.t, err)
	instance, err := app.New(s.t.Context(), settings, s.Settings.Options)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, instance.Close()) })
	return instance.Knowledge
}
