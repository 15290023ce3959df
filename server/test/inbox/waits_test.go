package inbox_test

import (
	"math/rand/v2"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/testserver"
)

// listWaitStarts is the reference: the time of each customer message that follows no other customer message.
func listWaitStarts(messages []channel.InboundMessage) []time.Time {
	starts := []time.Time{}
	for index, message := range messages {
		if !message.IsEcho && (index == 0 || messages[index-1].IsEcho) {
			starts = append(starts, message.SentAt)
		}
	}
	return starts
}

func TestWaits_DoNotDependOnArrivalOrder(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappQR, false)
	random := rand.New(rand.NewPCG(1, 2))

	for round := range 15 {
		messages := make([]channel.InboundMessage, 7)
		for index := range messages {
			messages[index] = server.NewInboundText(strconv.Itoa(round), "Hi")
			messages[index].SentAt = messages[index].SentAt.Add(time.Duration(index-len(messages)) * time.Hour)
			messages[index].IsEcho = random.IntN(2) == 0
		}
		var conversation api.Conversation
		for _, index := range random.Perm(len(messages)) {
			conversation = server.Receive(source, messages[index])
		}

		actual := []time.Time{}
		require.NoError(t, server.DB.Model(&model.Message{}).Where("conversation_id = ? AND waiting_since IS NOT NULL", conversation.ID).
			Order("created_at").Pluck("waiting_since", &actual).Error)
		if !conversation.WaitingSince.IsNull() {
			actual = append(actual, conversation.WaitingSince.MustGet())
		}
		require.Equal(t, listWaitStarts(messages), actual, "round %d", round)
	}
}
