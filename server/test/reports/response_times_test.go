package reports_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/inbox"
)

func TestResponseTimes_SeparateAIFromPeopleOnTheOrganizationsDay(t *testing.T) {
	f := startFixture(t)
	automaticChannel := f.CreateChannel(api.ChannelTypeTelegram, true)
	releaseModel := f.replyModel.Block(t)
	conversation := f.ReceiveText(automaticChannel, "dilan", "Do you deliver?")
	f.Clock.Advance(2 * time.Second)
	releaseModel()
	f.WaitForIdle()
	f.Agent.Post("/conversations/"+conversation.ID.String()+"/take-over", nil).RequireSuccess()
	f.Clock.Freeze(startTime.Add(30 * time.Minute))
	f.ReceiveText(automaticChannel, "dilan", "And to Duhok?")
	f.Clock.Advance(time.Minute)
	f.createNote(conversation.ID)
	f.Clock.Advance(9 * time.Minute)
	f.Agent.SendText(conversation.ID, "There too")

	actual := f.getReport("2027-01-31", startDate)

	require.Equal(t, new(2.0), api.ToPointer(actual.FirstResponse.MedianSeconds))
	require.Equal(t, []*float64{nil, new(2.0)}, listTrendSeconds(actual))
	require.Equal(t, new(2.0), api.ToPointer(f.getDayReport().AIReplyTime.MedianSeconds))
	require.Equal(t, new(600.0), api.ToPointer(f.getDayReport().HumanReplyTime.MedianSeconds))
}

func TestResponseTimes_IgnoreWhatIsNoResponse(t *testing.T) {
	actions := map[string]func(fixture, uuid.UUID){
		"note":        fixture.createNote,
		"failed send": func(f fixture, conversationID uuid.UUID) { f.Agent.SendText(conversationID, rejectedText) },
		"campaign message": func(f fixture, conversationID uuid.UUID) {
			f.queueMessage(conversationID, inbox.Outbound{Author: api.MessageAuthorUser, Origin: api.MessageOriginCampaign, Text: "Sale"})
		},
		"away message": func(f fixture, conversationID uuid.UUID) {
			f.queueMessage(conversationID, inbox.Outbound{Author: api.MessageAuthorAI, Origin: api.MessageOriginAway, Text: "Closed"})
		},
	}
	for name, runAction := range actions {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			conversation := f.ReceiveText(f.channel, "dilan", "Hello")
			runAction(f, conversation.ID)
			f.WaitForIdle()

			f.Clock.Advance(time.Minute)
			f.Agent.SendText(conversation.ID, "Welcome")

			require.Equal(t, []*float64{new(60.0)}, listTrendSeconds(f.getDayReport()))
		})
	}
}

func TestResponseTimes_CountAReplyFromThePlatformsAppForNoTeammate(t *testing.T) {
	f := startFixture(t)
	f.ReceiveText(f.channel, "dilan", "Hello")
	f.Clock.Advance(time.Minute)
	echo := f.NewInboundText("dilan", "Welcome")
	echo.IsEcho = true
	f.Ingest(f.channel, echo)

	actual := f.getDayReport()

	require.Equal(t, new(60.0), api.ToPointer(actual.HumanReplyTime.MedianSeconds))
	require.Empty(t, actual.Teammates)
}

func TestResponseTimes_HaveNoSampleForADismissedWait(t *testing.T) {
	f := startFixture(t)
	conversation := f.ReceiveText(f.channel, "dilan", "Thanks")
	f.Agent.Post("/conversations/"+conversation.ID.String()+"/dismiss", nil).RequireSuccess()

	f.Agent.SendText(conversation.ID, "Your order is ready")

	require.Zero(t, f.getDayReport().FirstResponse.SampleCount)
}

func TestResponseTimes_DateAWaitByItsStart(t *testing.T) {
	f := startFixture(t)

	f.answerCustomer("dilan", 25*time.Hour)

	require.Equal(t, []*float64{new(90_000.0), nil}, listTrendSeconds(f.getReport(startDate, "2027-02-02")))
}
