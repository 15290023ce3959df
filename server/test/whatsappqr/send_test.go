package whatsappqr_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/channel"
	"karwan/internal/config"
	"karwan/test/standin"
)

// sendFromOtherInstance uses a second instance, which runs no listener.
func (f *fixture) sendFromOtherInstance() (externalID string, err error) {
	settings, err := config.Load(f.Settings.Environment)
	require.NoError(f.t, err)
	other, err := app.New(f.t.Context(), settings, f.Settings.Options)
	require.NoError(f.t, err)
	defer other.Close()
	account := channel.Account{Channel: f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusConnected)}
	return other.WhatsAppQR.SendMessage(f.t.Context(), account, channel.OutboundMessage{Key: "key", RecipientID: phoneJID.String(), Text: "answer"})
}

func TestSend_RepeatsTimedOutMessageUnderSameID(t *testing.T) {
	f := startPaired(t)
	conversationID := f.receiveText("question").ConversationID
	f.account.FailNextSends(standin.FaultNoResponse)

	f.Agent.SendText(conversationID, "answer")

	require.Nil(t, f.WaitForText("answer").FailureCode)
	require.Len(t, f.account.ListMessages(customer), 2)
}

func TestSend_ReachesCustomerFromOtherInstance(t *testing.T) {
	f := startPaired(t)

	externalID, err := f.sendFromOtherInstance()

	require.NoError(t, err)
	require.Equal(t, externalID, f.account.ListMessages(customer)[0].ID)
	require.Zero(t, f.countRows("whatsapp_commands"))
}

func TestSend_ReturnsFailureToOtherInstance(t *testing.T) {
	f := startPaired(t)
	f.account.FailNextSends(standin.FaultBlocked)

	_, err := f.sendFromOtherInstance()

	require.Equal(t, channel.ClassPermanent, channel.ClassifyError(err).Class)
	require.Equal(t, api.ErrorCodeRecipientUnreachable, channel.ClassifyError(err).Code)
}
