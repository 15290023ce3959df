package channels_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

var (
	whatsAppTypes = []api.ChannelType{api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappQR}
	// socialTypes have ads, read receipts and an app in which the business can type.
	socialTypes = listTypesExcept(api.ChannelTypeTelegram, api.ChannelTypeEmail)
)

func TestContract_ReceivesTextWithTheSendersName(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		received := f.receiveMessage(standin.Message{Text: "سڵاو، نرخی چەندە؟ 🛋"})

		conversation := f.Agent.GetConversation(received.ConversationID)
		require.Equal(t, "سڵاو، نرخی چەندە؟ 🛋", received.Text)
		require.Equal(t, shilan.Name, conversation.ContactName)
		require.Equal(t, 1, conversation.UnreadCount)
	})
}

func TestContract_KeepsCustomersApart(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		f.sendAsCustomer(shilan, standin.Message{Text: "hello"})
		f.sendAsCustomer(nino, standin.Message{Text: "hello"})

		messages := f.waitForMessages(2)

		require.NotEqual(t, messages[0].ConversationID, messages[1].ConversationID)
	})
}

func TestContract_ConcurrentFirstMessagesShareOneConversationAndContact(t *testing.T) {
	runOnChannels(t, listTypesExcept(api.ChannelTypeEmail), func(t *testing.T, f *fixture) {
		photo := standin.Message{Files: []standin.File{createImageFile(t)}}

		requireConcurrentSuccess(t, 4, func() error {
			_, err := f.platform.SendMessage(t.Context(), shilan, photo)
			return err
		})

		require.Len(t, f.waitForMessages(4), 4)
		f.WaitForIdle()
		require.Len(t, f.Agent.ListConversations(""), 1)
		require.Len(t, testserver.Decode[api.ContactList](f.Agent.Get("/contacts")).Items, 1)
		require.LessOrEqual(t, len(testserver.Decode[api.DealList](f.Agent.Get("/deals")).Items), 1)
	})
}

func TestContract_OrdersLateMessagesByPlatformTime(t *testing.T) {
	runOnChannels(t, listTypesExcept(api.ChannelTypeEmail), func(t *testing.T, f *fixture) {
		secondAt := f.Clock.Now().Add(-3 * time.Hour).Truncate(time.Second)
		second := f.receiveMessage(standin.Message{Text: "second", SentAt: secondAt})

		f.receiveMessage(standin.Message{Text: "first", SentAt: secondAt.Add(-time.Minute)})

		require.Equal(t, []string{"first", "second"}, listTexts(f.listAllMessages()))
		require.Equal(t, secondAt, second.CreatedAt)
		require.Equal(t, "second", f.Agent.GetConversation(second.ConversationID).LastSnippet)
	})
}

func TestContract_LinksTheMessageThatTheCustomerQuotes(t *testing.T) {
	runOnChannels(t, listTypesExcept(api.ChannelTypeEmail), func(t *testing.T, f *fixture) {
		answer := f.replyWithText(f.receiveQuestion(), "500 USD")

		received := f.receiveMessage(standin.Message{Text: "With delivery?", ReplyToID: f.getOnlyDelivered().ID})

		require.Equal(t, &answer.ID, api.ToPointer(received.ReplyToID))
	})
}

func TestContract_StoresTheCustomersFiles(t *testing.T) {
	runOnChannels(t, listTypesExcept(api.ChannelTypeInstagram), func(t *testing.T, f *fixture) {
		for _, file := range []standin.File{createImageFile(t), pdfFile} {
			attachment := f.waitForAttachment(f.receiveMessage(standin.Message{Files: []standin.File{file}}).Message)

			require.Equal(t, file.Kind, attachment.Kind)
			require.Equal(t, file.Content, f.NewAnonymousClient().Get(strings.TrimPrefix(attachment.URL, f.URL)).Body)
		}
	})
}

func TestContract_ShowsALocation(t *testing.T) {
	runOnChannels(t, append([]api.ChannelType{api.ChannelTypeTelegram}, whatsAppTypes...), func(t *testing.T, f *fixture) {
		expected := &api.Location{Latitude: 36.19, Longitude: 44.01, Name: "Citadel", Address: "Erbil"}

		received := f.receiveMessage(standin.Message{Location: expected})

		require.Equal(t, expected, received.Location)
	})
}

func TestContract_ShowsTheAdThatTheCustomerWroteFrom(t *testing.T) {
	runOnChannels(t, socialTypes, func(t *testing.T, f *fixture) {
		received := f.receiveMessage(standin.Message{Text: "price?", Ad: &standin.Ad{ID: "120210", Headline: "Corner sofa", URL: "https://fb.example/ad"}})

		require.Equal(t, "Corner sofa", api.ToValue(received.Ad).Headline)
	})
}

func TestContract_JoinsAContactSavedWithALocalNumber(t *testing.T) {
	runOnChannels(t, whatsAppTypes, func(t *testing.T, f *fixture) {
		saved := testserver.Decode[api.Contact](f.Agent.Post("/contacts", testserver.JSON{"name": "Shilan", "phone": "0750 123 4567"}))

		question := f.receiveQuestion()

		require.Equal(t, saved.ID, f.Agent.GetConversation(question.ConversationID).ContactID)
	})
}

func TestContract_ShowsAndRemovesTheCustomersReaction(t *testing.T) {
	runOnChannels(t, listTypesExcept(api.ChannelTypeEmail), func(t *testing.T, f *fixture) {
		answer := f.replyWithText(f.receiveQuestion(), "500 USD")

		require.NoError(t, f.platform.SetReaction(t.Context(), shilan, f.getOnlyDelivered().ID, "👍"))
		answer = f.waitForMessage(answer, "has a reaction", func(message api.Message) bool { return len(message.Reactions) > 0 })
		require.Equal(t, map[string][]string{"👍": {"customer"}}, answer.Reactions)

		require.NoError(t, f.platform.SetReaction(t.Context(), shilan, f.getOnlyDelivered().ID, ""))
		f.waitForMessage(answer, "has no reaction", func(message api.Message) bool { return len(message.Reactions) == 0 })
	})
}

func TestContract_ShowsTheCustomersEdit(t *testing.T) {
	runOnChannels(t, listTypesExcept(api.ChannelTypeEmail), func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()

		require.NoError(t, f.platform.EditMessage(t.Context(), shilan, question.platformID, "How much is the table?"))

		edited := f.waitForMessage(question.Message, "is edited", func(message api.Message) bool { return !message.EditedAt.IsNull() })
		require.Equal(t, "How much is the table?", edited.Text)
	})
}

func TestContract_ErasesWhatTheCustomerDeletes(t *testing.T) {
	runOnChannels(t, append([]api.ChannelType{api.ChannelTypeInstagram}, whatsAppTypes...), func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()

		require.NoError(t, f.platform.DeleteMessage(t.Context(), shilan, question.platformID))

		deleted := f.waitForMessage(question.Message, "is deleted", func(message api.Message) bool { return !message.DeletedAt.IsNull() })
		require.Empty(t, deleted.Text)
	})
}

func TestContract_ShowsAReplyFromThePlatformsOwnAppOnceAsOutbound(t *testing.T) {
	runOnChannels(t, socialTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()

		echo := f.receiveMessage(standin.Message{Text: "500 USD", IsFromBusiness: true})

		conversation := f.Agent.GetConversation(question.ConversationID)
		require.Equal(t, []string{question.Text, "500 USD"}, listTexts(f.Agent.ListMessages(conversation.ID)))
		require.Equal(t, api.MessageDirectionOut, *echo.Direction)
		require.Equal(t, api.ConversationModeHuman, conversation.Mode)
		require.LessOrEqual(t, conversation.UnreadCount, 1)
	})
}

func TestContract_KeepsReceivingAfterARestart(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		f.receiveMessage(standin.Message{Text: "before"})

		f.Restart()
		f.receiveMessage(standin.Message{Text: "after"})

		require.ElementsMatch(t, []string{"before", "after"}, listTexts(f.listAllMessages()))
	})
}
