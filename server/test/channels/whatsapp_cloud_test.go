package channels_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/whatsappcloud"
	"karwan/test/testserver"
)

const shilanUserID = "IQ.779647501234567"

// postWhatsAppItem posts a webhook whose array, "messages" or "statuses", holds item.
func (f *fixture) postWhatsAppItem(array string, item standin.Object) {
	f.t.Helper()
	require.NoError(f.t, f.platform.(*whatsappcloud.Account).PostChange(f.t.Context(), "messages", standin.Object{array: []standin.Object{item}}))
}

func (f *fixture) replyWithoutStatuses(question receivedMessage) (answer api.Message) {
	f.platform.(metaPlatform).CaptureWebhooks(func() { answer = f.replyWithText(question, "500 USD") })
	return answer
}

func (f *fixture) receiveWithoutNumber() receivedMessage {
	f.captureTexts(shilan) // It opens the reply window on the stand-in.
	f.postWhatsAppItem("messages", standin.Object{"id": "wamid.B", "from_user_id": shilanUserID, "type": "text", "text": standin.Object{"body": "price?"}})
	return receivedMessage{Message: f.listAllMessages()[0]}
}

func TestWhatsAppCloud_AnswersACustomerWhoHidesTheirNumber(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)

	f.replyWithText(f.receiveWithoutNumber(), "500 USD")

	require.Equal(t, []string{"500 USD"}, f.listDeliveredTexts())
}

func TestWhatsAppCloud_JoinsANumberToTheUserIDThatCameFirst(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	first := f.receiveWithoutNumber()

	require.Equal(t, first.ConversationID, f.receiveQuestion().ConversationID)
}

func TestWhatsAppCloud_FollowsACustomerToANewNumber(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	f.receiveQuestion()

	f.postWhatsAppItem("messages", standin.Object{"id": "wamid.S", "from": shilan.Number, "type": "system", "system": standin.Object{
		"type": "user_changed_number", "body": "Shilan changed their number", "wa_id": nino.Number,
	}})
	f.sendAsCustomer(nino, standin.Message{Text: "This is my new number"})

	require.Len(t, f.Agent.ListConversations(""), 1)
}

func TestWhatsAppCloud_StatusIsReadInEveryOrderOfReceipts(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	question := f.receiveQuestion()
	for _, statuses := range [][]string{
		{"sent", "delivered", "read"}, {"sent", "read", "delivered"}, {"delivered", "sent", "read"},
		{"delivered", "read", "sent"}, {"read", "sent", "delivered"}, {"read", "delivered", "sent"},
	} {
		answer := f.replyWithoutStatuses(question)

		for _, status := range statuses {
			f.postWhatsAppItem("statuses", standin.Object{"id": answer.ExternalID, "status": status})
		}

		require.Equal(t, api.MessageStatusRead, *f.reloadMessage(answer).Status, statuses)
	}
}

func TestWhatsAppCloud_FailedStatusGivesItsReason(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	answer := f.replyWithoutStatuses(f.receiveQuestion())

	f.postWhatsAppItem("statuses", standin.Object{"id": answer.ExternalID, "status": "failed", "errors": []standin.Object{{"code": 131047}}})

	require.Equal(t, new(api.ErrorCodeWindowClosed), f.reloadMessage(answer).FailureCode)
}

func TestWhatsAppCloud_ListsTheApprovedTemplatesThatTextCanFill(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)

	templates := testserver.Decode[api.TemplateList](f.Agent.Get(f.buildChannelPath("/templates"))).Items

	require.Equal(t, []string{"follow_up", "follow_up", "follow_up", "order_ready", "delivery_date"},
		api.ToArray(templates, func(template api.Template) string { return template.Name }))
}

func TestWhatsAppCloud_TemplateAfterTheWindowReadsTheSameOnBothSides(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	question := f.receiveQuestion()
	f.Clock.Advance(25 * time.Hour)
	for expected, template := range map[string]api.TemplateInput{
		"Hello Shilan, are you still interested in the sofa?":                         {Name: "follow_up", Values: []string{"Shilan", "the sofa"}},
		"Order 17\n\nHello Shilan, your order is ready.\n\nReply to arrange delivery": {Name: "order_ready", Values: []string{"17", "Shilan"}},
		"Hello Shilan, we deliver on Monday.":                                         {Name: "delivery_date", Values: []string{"Shilan", "Monday"}},
	} {
		template.Language = "en"

		answer := f.sendReply(question, api.MessageInput{Template: &template})

		require.Equal(t, expected, answer.Text)
		require.Contains(t, f.listDeliveredTexts(), expected)
	}
}
