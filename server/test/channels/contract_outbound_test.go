package channels_test

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

var (
	editableTypes  = []api.ChannelType{api.ChannelTypeTelegram, api.ChannelTypeWhatsappQR}
	reactableTypes = []api.ChannelType{api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappQR, api.ChannelTypeInstagram}
)

func TestContract_DeliversMarkupCharactersUnchanged(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		const text = "size <M> & 2*3 https://shop.example/a_b"

		f.replyWithText(f.receiveQuestion(), text)

		require.Equal(t, []string{text}, f.listDeliveredTexts())
	})
}

func TestContract_RepeatedSendRequestReachesTheCustomerOnce(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		question, input := f.receiveQuestion(), api.MessageInput{ClientID: uuid.New(), Text: new("25,000 IQD")}

		first, second := f.sendReply(question, input), f.sendReply(question, input)

		require.Equal(t, first.ID, second.ID)
		require.Equal(t, []string{"25,000 IQD"}, f.listDeliveredTexts())
		require.Equal(t, []string{question.Text, "25,000 IQD"}, listTexts(f.listAllMessages()))
	})
}

func TestContract_DeliversTextBeyondThePlatformsLimitWhole(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		text := strings.Repeat("გამარჯობა سڵاو ", 300)

		f.replyWithText(f.receiveQuestion(), text)

		require.Equal(t, strings.Fields(text), strings.Fields(strings.Join(f.listDeliveredTexts(), " ")))
		require.Len(t, f.listAllMessages(), 2)
	})
}

func TestContract_RepliesToASpecificMessage(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()

		f.sendReply(question, api.MessageInput{Text: new("500 USD"), ReplyToID: &question.ID})

		require.Equal(t, question.platformID, f.getOnlyDelivered().ReplyToID)
	})
}

func TestContract_DeliversFilesWithTheirText(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()
		for _, file := range []standin.File{createImageFile(t), pdfFile} {
			previousCount := len(f.listDelivered())

			f.replyWithFile(question, file, "Here it is")

			actual := f.listDelivered()[previousCount].Files[0]
			require.Equal(t, file.Kind, actual.Kind)
			require.Equal(t, file.Content, actual.Content)
			require.Equal(t, "Here it is", strings.Join(f.listDeliveredTexts()[previousCount:], ""))
		}
	})
}

func TestContract_DeliversAVoiceNoteAsAudio(t *testing.T) {
	recording, err := exec.CommandContext(t.Context(), "ffmpeg", "-f", "lavfi", "-i", "sine=duration=1", "-f", "adts", "-").Output()
	require.NoError(t, err, "this test needs ffmpeg on PATH")
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		f.replyWithFile(f.receiveQuestion(), standin.File{Kind: api.AttachmentKindVoice, Name: "recording.aac", Content: recording}, "")

		require.Contains(t, []api.AttachmentKind{api.AttachmentKindVoice, api.AttachmentKindAudio}, f.getOnlyDelivered().Files[0].Kind)
	})
}

func TestContract_ShowsThatTheCustomerReadEveryMessage(t *testing.T) {
	runOnChannels(t, socialTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()
		answers := []api.Message{f.replyWithText(question, "500 USD"), f.replyWithText(question, "Delivery is free")}

		require.NoError(t, f.platform.MarkRead(t.Context(), shilan))

		for _, answer := range answers {
			f.waitForMessage(answer, "is read", func(message api.Message) bool { return *message.Status == api.MessageStatusRead })
		}
	})
}

func TestContract_EditChangesTheCustomersCopy(t *testing.T) {
	runOnChannels(t, editableTypes, func(t *testing.T, f *fixture) {
		answer := f.replyWithText(f.receiveQuestion(), "500 USD")

		edited := testserver.Decode[api.Message](f.Agent.Patch(buildMessagePath(answer, ""), api.TextInput{Text: "450 USD"}))

		require.False(t, edited.EditedAt.IsNull())
		require.Equal(t, []string{"450 USD"}, f.listDeliveredTexts())
	})
}

func TestContract_DeleteErasesTheCustomersCopy(t *testing.T) {
	runOnChannels(t, editableTypes, func(t *testing.T, f *fixture) {
		answer := f.replyWithText(f.receiveQuestion(), "500 USD")

		f.Agent.Delete(buildMessagePath(answer, "")).RequireSuccess()

		require.True(t, f.getOnlyDelivered().IsDeleted)
	})
}

func TestContract_OffersCorrectWhereEditIsAbsent(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		answer := f.replyWithText(f.receiveQuestion(), "500 USD")

		require.Contains(t, listActionTypes(answer), api.MessageActionTypeCorrect)
		require.NotContains(t, listActionTypes(answer), api.MessageActionTypeEdit)
	})
}

func TestContract_CorrectionQuotesTheWrongMessage(t *testing.T) {
	runOnChannels(t, socialTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()
		answer := f.replyWithText(question, "The price is 500 USD")

		f.sendReply(question, api.MessageInput{Text: new("The price is 450 USD"), ReplyToID: &answer.ID, IsCorrection: new(true)})

		delivered := f.listDelivered()
		require.Equal(t, "Correction: The price is 450 USD", delivered[1].Text)
		require.Equal(t, delivered[0].ID, delivered[1].ReplyToID)
	})
}

func TestContract_ReactionReachesTheCustomerUntilItIsRemoved(t *testing.T) {
	runOnChannels(t, reactableTypes, func(t *testing.T, f *fixture) {
		path := buildMessagePath(f.receiveQuestion().Message, "/reaction")

		reacted := testserver.Decode[api.Message](f.Agent.Put(path, testserver.JSON{"emoji": "👍"}))
		require.Equal(t, map[string][]string{"👍": {f.Agent.User.ID.String()}}, reacted.Reactions)
		require.Equal(t, "👍", f.platform.ListMessages(shilan)[0].BusinessReaction)

		f.Agent.Put(path, testserver.JSON{"emoji": nil}).RequireSuccess()
		require.Empty(t, f.platform.ListMessages(shilan)[0].BusinessReaction)
	})
}

func TestContract_HidesReactWhereItIsUnsupported(t *testing.T) {
	runOnChannels(t, listTypesExcept(reactableTypes...), func(t *testing.T, f *fixture) {
		require.NotContains(t, listActionTypes(f.receiveQuestion().Message), api.MessageActionTypeReact)
	})
}

func TestContract_APersonCanReplyUntilTheWindowCloses(t *testing.T) {
	const day = 24 * time.Hour
	windows := map[api.ChannelType]time.Duration{api.ChannelTypeWhatsappCloud: day, api.ChannelTypeInstagram: 7 * day, api.ChannelTypeMessenger: 7 * day}
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()
		windowEnd := question.CreatedAt.Add(windows[f.channelType])

		f.Clock.Freeze(windowEnd.Add(-time.Minute))
		f.replyWithText(question, "in time")
		f.Clock.Freeze(windowEnd.Add(time.Minute))
		f.postReply(question, api.MessageInput{Text: new("too late")}).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWindowClosed)

		require.Equal(t, []string{"in time"}, f.listDeliveredTexts())
	})
}

func TestContract_DisconnectDeletesTheCredentialsAndKeepsTheHistory(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()

		f.Admin.Post(f.buildChannelPath("/disconnect"), nil).RequireSuccess()

		require.Empty(t, f.loadChannelRow().EncryptedCredentials)
		require.Equal(t, []string{question.Text}, listTexts(f.listAllMessages()))
		require.Equal(t, new(api.ErrorCodeChannelDisconnected), f.replyWithText(question, "500 USD").FailureCode)
	})
}
