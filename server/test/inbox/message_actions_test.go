package inbox_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

func TestMessageActions_FollowTheCapabilityTable(t *testing.T) {
	server := testserver.Start(t)
	expected := map[api.ChannelType][]api.MessageActionType{
		api.ChannelTypeWhatsappCloud: {"reply", "react", "correct"},
		api.ChannelTypeWhatsappQR:    {"reply", "react", "edit", "delete", "correct"},
		api.ChannelTypeInstagram:     {"reply", "react", "correct"},
		api.ChannelTypeMessenger:     {"reply", "correct"},
		api.ChannelTypeTelegram:      {"reply", "edit", "delete"},
		api.ChannelTypeEmail:         {"reply"},
	}

	actual := map[api.ChannelType][]api.MessageActionType{}
	for _, channelType := range testserver.ChannelTypes {
		conversation := server.ReceiveText(server.CreateChannel(channelType, false), customerID, "Good morning")
		message := testChat{Server: server, conversationID: conversation.ID}.sendAndWait("Hello")
		actual[channelType] = api.ToArray(message.Actions, func(action api.MessageAction) api.MessageActionType { return action.Type })
	}

	require.Equal(t, expected, actual)
}

func TestEditMessage_ChangesTheCustomersCopyAndTheInboxRow(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	message := chat.sendAndWait("20,000 IQD")

	edited := testserver.Decode[api.Message](chat.Agent.Patch(buildMessagePath(message), api.TextInput{Text: "25,000 IQD"}))

	require.False(t, edited.EditedAt.IsNull())
	require.Equal(t, "25,000 IQD", chat.Connector.ListActions()[0].Value)
	require.Equal(t, "25,000 IQD", chat.getConversation().LastSnippet)
}

func TestEditMessage_RefusedByThePlatformChangesNothing(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	message := chat.sendAndWait("20,000 IQD")
	chat.Connector.SetActionError(channel.NewError(channel.ClassPermanent, api.ErrorCodeContentRejected, "message can't be edited"))

	response := chat.Agent.Patch(buildMessagePath(message), api.TextInput{Text: "25,000 IQD"})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeEditRefused)
	require.Equal(t, message, chat.getLastMessage())
}

func TestEditMessage_IsRefusedAfterThePlatformsTimeLimit(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappQR)
	message := chat.sendAndWait("20,000 IQD")
	chat.Clock.Advance(16 * time.Minute)

	response := chat.Agent.Patch(buildMessagePath(message), api.TextInput{Text: "25,000 IQD"})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeEditRefused)
	require.Empty(t, chat.Connector.ListActions())
}

func TestDeleteMessage_DeletesEveryPart(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	message := chat.sendAndWait(strings.Repeat("word ", 1000))

	deleted := testserver.Decode[api.Message](chat.Agent.Delete(buildMessagePath(message)))

	require.Empty(t, deleted.Text)
	require.False(t, deleted.DeletedAt.IsNull())
	require.Len(t, chat.Connector.ListActions(), 2)
}

func TestDeleteMessage_RemovesAFailedMessageFromTheTimeline(t *testing.T) {
	chat := startChat(t, api.ChannelTypeMessenger)
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeRecipientUnreachable)

	chat.Agent.Delete(buildMessagePath(chat.sendAndWait("Hello"))).RequireSuccess()

	require.Equal(t, "Good morning", chat.getLastMessage().Text)
	require.Equal(t, "Good morning", chat.getConversation().LastSnippet)
}

func TestSetReaction_KeepsOneReactionForEachSide(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)
	message := chat.getLastMessage()
	chat.Ingest(chat.channel, channel.Reaction{TargetExternalID: message.ExternalID, Emoji: "❤️"})

	chat.Manager.Put(buildMessagePath(message)+"/reaction", testserver.JSON{"emoji": "😂"}).RequireSuccess()
	chat.Agent.Put(buildMessagePath(message)+"/reaction", testserver.JSON{"emoji": "👍"}).RequireSuccess()

	require.Equal(t, map[string][]string{"❤️": {"customer"}, "👍": {chat.Agent.User.ID.String()}}, chat.getLastMessage().Reactions)
}

func TestSetReaction_IsUnsupportedOnTelegram(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	response := chat.Agent.Put(buildMessagePath(chat.getLastMessage())+"/reaction", testserver.JSON{"emoji": "👍"})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeActionUnsupported)
}

func TestCorrection_IsLabelledInItsOwnLanguage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeMessenger)
	wrong := chat.sendAndWait("ფასი 100 ლარია")

	input := api.MessageInput{ClientID: uuid.New(), Text: new("ფასი 200 ლარია"), ReplyToID: &wrong.ID, IsCorrection: new(true)}
	chat.Agent.Post(chat.path+"/messages", input).RequireSuccess()
	chat.WaitForIdle()

	require.Equal(t, "შესწორება: ფასი 200 ლარია", chat.Connector.ListSentTexts()[1])
}

func TestCustomerEdit_ReplacesWhatSearchFinds(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Ingest(chat.channel, channel.Edit{TargetExternalID: chat.getLastMessage().ExternalID, Text: "Good evening"})

	require.Empty(t, chat.Agent.ListConversations("q=morning"))
	require.Len(t, chat.Agent.ListConversations("q=evening"), 1)
}

func TestCustomerEdit_CannotChangeTheBusinessesMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappQR)
	message := chat.sendAndWait("25,000 IQD")

	chat.Ingest(chat.channel, channel.Edit{TargetExternalID: message.ExternalID, Text: "1 IQD"})

	require.Equal(t, "25,000 IQD", chat.getLastMessage().Text)
}

func TestCustomerDeletion_ErasesTheContent(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)

	chat.Ingest(chat.channel, channel.Deletion{TargetExternalID: chat.getLastMessage().ExternalID})

	require.Empty(t, chat.getLastMessage().Text)
	require.Equal(t, api.ContentTypeDeleted, chat.getConversation().LastContentType)
}

func TestCustomerDeletion_IsKeptWhenItArrivesBeforeItsMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)
	message := chat.NewInboundText(customerID, "Sent by mistake")

	chat.Ingest(chat.channel, channel.Deletion{TargetExternalID: message.ExternalID}, message)
	chat.RunPeriodicJobs()

	require.Equal(t, api.ContentTypeDeleted, chat.getLastMessage().ContentType)
}
