package inbox_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
)

func TestEvents_ArriveOnceFromEachInstance(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	other, socket := chat.StartOtherInstance(), chat.Agent.OpenSocket()

	chat.ReceiveText(chat.channel, customerID, "local")
	require.NoError(t, other.Inbox.IngestEvents(t.Context(), chat.channel, chat.NewInboundText(customerID, "remote")))

	require.Equal(t, "local", socket.WaitForEvent(api.RealtimeEventTypeMessageNew).Message.Text)
	require.Equal(t, "remote", socket.WaitForEvent(api.RealtimeEventTypeMessageNew).Message.Text)
}
