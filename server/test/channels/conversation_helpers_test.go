package channels_test

import (
	"bytes"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

var pdfFile = standin.File{Kind: api.AttachmentKindDocument, Name: "نرخەکان.pdf", MIME: "application/pdf", Content: []byte("%PDF-1.4\n%%EOF\n")}

func createImageFile(t *testing.T) standin.File {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return standin.File{Kind: api.AttachmentKindImage, Name: "sofa.png", MIME: "image/png", Content: content.Bytes()}
}

// receivedMessage is a customer's message as the team sees it, with its ID on the stand-in.
type receivedMessage struct {
	api.Message
	platformID string
}

// receiveMessage has Shilan send message, and waits until the team sees it.
func (f *fixture) receiveMessage(message standin.Message) receivedMessage {
	f.t.Helper()
	expectedCount := len(f.listAllMessages()) + 1
	platformID := f.sendAsCustomer(shilan, message)
	stored := slices.MaxFunc(f.waitForMessages(expectedCount), func(first, second api.Message) int { return int(first.Sequence - second.Sequence) })
	return receivedMessage{Message: stored, platformID: platformID}
}

func (f *fixture) receiveQuestion() receivedMessage {
	f.t.Helper()
	return f.receiveMessage(standin.Message{Text: "How much is the sofa?"})
}

func (f *fixture) sendAsCustomer(customer standin.Customer, message standin.Message) (platformID string) {
	f.t.Helper()
	platformID, err := f.platform.SendMessage(f.t.Context(), customer, message)
	require.NoError(f.t, err)
	return platformID
}

// sendReply sends input in the conversation of question, and returns the message once it has left the queue.
func (f *fixture) sendReply(question receivedMessage, input api.MessageInput) api.Message {
	f.t.Helper()
	queued := testserver.Decode[api.Message](f.postReply(question, input))
	return f.waitForMessage(queued, "leaves the queue", func(message api.Message) bool { return *message.Status != api.MessageStatusQueued })
}

func (f *fixture) postReply(question receivedMessage, input api.MessageInput) testserver.Response {
	if input.ClientID == uuid.Nil {
		input.ClientID = uuid.New()
	}
	return f.Agent.Post("/conversations/"+question.ConversationID.String()+"/messages", input)
}

func (f *fixture) replyWithText(question receivedMessage, text string) api.Message {
	f.t.Helper()
	return f.sendReply(question, api.MessageInput{Text: &text})
}

func (f *fixture) replyWithFile(question receivedMessage, file standin.File, caption string) api.Message {
	f.t.Helper()
	path := "/files"
	if file.Kind == api.AttachmentKindVoice {
		path += "?voice=true"
	}
	uploaded := testserver.Decode[api.Attachment](f.Agent.Upload(path, file.Name, file.Content))
	return f.sendReply(question, api.MessageInput{Text: api.ToOptional(caption), FileIds: &[]uuid.UUID{*uploaded.FileID}})
}

func (f *fixture) listAllMessages() (messages []api.Message) {
	for _, conversation := range f.Agent.ListConversations("") {
		messages = append(messages, f.Agent.ListMessages(conversation.ID)...)
	}
	return messages
}

func (f *fixture) waitForMessages(expectedCount int) (messages []api.Message) {
	f.t.Helper()
	f.WaitUntil("the messages are stored", func() bool {
		messages = f.listAllMessages()
		return len(messages) >= expectedCount
	})
	return messages
}

func (f *fixture) reloadMessage(stored api.Message) api.Message {
	messages := f.Agent.ListMessages(stored.ConversationID)
	return messages[slices.IndexFunc(messages, func(message api.Message) bool { return message.ID == stored.ID })]
}

func (f *fixture) waitForMessage(stored api.Message, description string, condition func(api.Message) bool) api.Message {
	f.t.Helper()
	f.WaitUntil("the message "+description, func() bool {
		stored = f.reloadMessage(stored)
		return condition(stored)
	})
	return stored
}

func (f *fixture) waitForAttachment(stored api.Message) api.Attachment {
	f.t.Helper()
	require.Len(f.t, stored.Attachments, 1)
	return f.waitForMessage(stored, "has its file", func(message api.Message) bool {
		return message.Attachments[0].State != api.AttachmentStatePending
	}).Attachments[0]
}

// listDelivered returns what Shilan received.
func (f *fixture) listDelivered() []standin.Message {
	return slices.DeleteFunc(f.platform.ListMessages(shilan), func(message standin.Message) bool { return !message.IsFromBusiness })
}

func (f *fixture) listDeliveredTexts() []string {
	return api.ToArray(f.listDelivered(), func(message standin.Message) string { return strings.TrimSpace(message.Text) })
}

func (f *fixture) getOnlyDelivered() standin.Message {
	f.t.Helper()
	delivered := f.listDelivered()
	require.Len(f.t, delivered, 1)
	return delivered[0]
}

func countNotifications(client *testserver.Client, kind api.NotificationKind) int {
	notifications := testserver.Decode[api.NotificationList](client.Get("/notifications")).Items
	return len(slices.DeleteFunc(notifications, func(notification api.Notification) bool { return notification.Kind != kind }))
}

func buildMessagePath(message api.Message, suffix string) string {
	return "/messages/" + message.ID.String() + suffix
}

func listTexts(messages []api.Message) []string {
	return api.ToArray(messages, func(message api.Message) string { return message.Text })
}

func listActionTypes(message api.Message) []api.MessageActionType {
	return api.ToArray(message.Actions, func(action api.MessageAction) api.MessageActionType { return action.Type })
}

// requireConcurrentSuccess runs action count times at once.
func requireConcurrentSuccess(t *testing.T, count int, action func() error) {
	t.Helper()
	var group errgroup.Group
	for range count {
		group.Go(action)
	}
	require.NoError(t, group.Wait())
}
