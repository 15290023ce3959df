package whatsappqr_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/api"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/standin"
	"karwan/test/testserver"
)

var (
	phoneJID = types.NewJID(customer.Number, types.DefaultUserServer)
	lid      = types.NewJID("111222333", types.HiddenUserServer)
)

// newTextEvent returns a message whose text is its ID.
func newTextEvent(messageID string, chat, alias types.JID) *events.Message {
	source := types.MessageSource{Chat: chat, Sender: chat, SenderAlt: alias}
	return &events.Message{
		Info:    types.MessageInfo{MessageSource: source, ID: messageID, Timestamp: time.Now()},
		Message: &waE2E.Message{Conversation: &messageID},
	}
}

func (f *fixture) listContactPhones() (phones []string) {
	require.NoError(f.t, f.DB.Model(&model.Contact{}).Pluck("phone", &phones).Error)
	return phones
}

func (f *fixture) storeSharedMapping() {
	require.NoError(f.t, f.DB.Exec("INSERT INTO whatsmeow_lid_map (lid, pn) VALUES (?, ?)", lid.User, phoneJID.User).Error)
}

func TestReceive_JoinsPhoneAndLIDOfOnePerson(t *testing.T) {
	f := startPaired(t)

	f.account.EmitEvent(newTextEvent("3EB0A1", phoneJID, types.EmptyJID))
	f.account.EmitEvent(newTextEvent("3EB0A1", lid, phoneJID))

	require.Equal(t, []string{"+9647501234567"}, f.listContactPhones())
	require.EqualValues(t, 1, f.countRows("conversations"))
	require.EqualValues(t, 1, f.countRows("messages"))
}

func TestReceive_JoinsLIDThatOnlyLibraryMapKnows(t *testing.T) {
	f := startPaired(t)
	f.storeSharedMapping()

	f.account.EmitEvent(newTextEvent("3EB0A1", phoneJID, types.EmptyJID))
	f.account.EmitEvent(newTextEvent("3EB0A2", lid, types.EmptyJID))

	require.EqualValues(t, 1, f.countRows("conversations"))
}

func TestReceive_GivesNoPhoneToSenderKnownOnlyByLID(t *testing.T) {
	f := startPaired(t)
	f.storeSharedMapping()

	f.account.EmitEvent(newTextEvent("3EB0A1", lid, types.EmptyJID))

	require.Equal(t, []string{""}, f.listContactPhones())
}

func TestReceive_IgnoresChatsThatAreNotWithPerson(t *testing.T) {
	f := startPaired(t)

	for _, chat := range []types.JID{types.NewJID("1", types.GroupServer), types.NewJID("1", types.NewsletterServer), types.StatusBroadcastJID, types.MetaAIJID} {
		require.True(t, f.account.EmitEvent(newTextEvent("3EB0A1", chat, types.EmptyJID)))
	}

	require.Zero(t, f.countRows("messages"))
}

func TestReceive_ReplacesPlaceholderOfUndecryptableMessage(t *testing.T) {
	f := startPaired(t)
	event := newTextEvent("3EB0A1", phoneJID, lid)
	f.account.EmitEvent(&events.UndecryptableMessage{Info: event.Info})
	placeholder := f.WaitForMessageWhere("content_type = 'unsupported'")

	f.account.EmitEvent(event)

	require.Equal(t, placeholder.ID, f.WaitForText("3EB0A1").ID)
}

func TestReceive_AcknowledgesOnlyAfterCommit(t *testing.T) {
	f := startPaired(t)
	require.NoError(t, f.DB.Exec("ALTER TABLE messages ADD CONSTRAINT refuse_all CHECK (false)").Error)
	require.False(t, f.account.EmitEvent(newTextEvent("3EB0A1", phoneJID, lid)))

	require.NoError(t, f.DB.Exec("ALTER TABLE messages DROP CONSTRAINT refuse_all").Error)

	require.Equal(t, "3EB0A1", f.WaitForText("3EB0A1").ExternalID)
}

func TestReceive_ResumesSessionAfterRestart(t *testing.T) {
	f := startPaired(t)

	f.Restart(func() { f.sendFromPhone(standin.Message{Text: "while stopped"}) })

	require.Equal(t, api.MessageOriginLive, f.WaitForText("while stopped").Origin)
}

func TestReceive_ReplyFromLinkedPhoneStopsRunningAIReply(t *testing.T) {
	replyModel := fakes.NewReplyModel("automatic answer", 0.99)
	f := startPaired(t, func(settings *testserver.Settings) { settings.Options.ReplyModel = replyModel })
	f.Admin.Patch(f.buildPath(""), api.ChannelPatch{AutoSend: new(true)}).RequireSuccess()
	release := replyModel.Block(t)
	conversationID := f.receiveText("question").ConversationID
	f.WaitUntil("the model is called", func() bool { return len(replyModel.ListQuestions()) > 0 })

	f.sendFromPhone(standin.Message{Text: "answer", IsFromBusiness: true})
	release()
	f.Restart() // Stopping waits for the running job.

	require.Equal(t, api.ConversationModeHuman, f.Agent.GetConversation(conversationID).Mode)
	require.Len(t, f.Agent.ListMessages(conversationID), 2)
	require.Zero(t, f.countRows("drafts"))
}
