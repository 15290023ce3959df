package reports_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

const (
	// startDate is the date of startTime in Asia/Baghdad.
	startDate = "2027-02-01"
	// rejectedText is a message that the platform refuses.
	rejectedText = "rejected"
)

var startTime = time.Date(2027, time.January, 31, 21, 30, 0, 0, time.UTC)

// fixture is a server whose clock is frozen at startTime, with a Telegram channel on which the AI is silent.
type fixture struct {
	*testserver.Server
	channel    model.Channel
	replyModel *fakes.ReplyModel
	t          *testing.T
}

func startFixture(t *testing.T) fixture {
	return startFixtureAt(t, startTime, "Asia/Baghdad")
}

func startFixtureAt(t *testing.T, instant time.Time, timeZone string) fixture {
	replyModel := fakes.NewReplyModel("Yes, we do.", 0.9)
	server := testserver.Start(t, func(settings *testserver.Settings) {
		settings.Options.ReplyModel = replyModel
		settings.Options.Clock.(*fakes.Clock).Freeze(instant)
	})
	server.Admin.Patch("/organization", api.OrganizationPatch{TimeZone: &timeZone}).RequireSuccess()
	server.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		if message.Text == rejectedText {
			return channel.NewError(channel.ClassPermanent, api.ErrorCodeWindowClosed, "the platform refused the message")
		}
		return nil
	})
	return fixture{Server: server, channel: server.CreateChannel(api.ChannelTypeTelegram, false), replyModel: replyModel, t: t}
}

func buildRangeQuery(from, to string) string {
	return "?from=" + from + "&to=" + to
}

func (f fixture) getReport(from, to string) api.Report {
	f.WaitForIdle()
	return testserver.Decode[api.Report](f.Manager.Get("/reports" + buildRangeQuery(from, to)))
}

func (f fixture) getDayReport() api.Report {
	return f.getReport(startDate, startDate)
}

// answerCustomer receives a message from customerID, which the agent answers after delay.
func (f fixture) answerCustomer(customerID string, delay time.Duration) api.Conversation {
	conversation := f.ReceiveText(f.channel, customerID, "Hello")
	f.Clock.Advance(delay)
	f.Agent.SendText(conversation.ID, "Welcome")
	f.WaitForIdle()
	return conversation
}

func (f fixture) changeConversation(conversationID uuid.UUID, apply func(*inbox.Change) error) {
	_, err := f.App.Inbox.ChangeConversation(f.t.Context(), f.Organization.ID, conversationID, apply)
	require.NoError(f.t, err)
}

func (f fixture) queueMessage(conversationID uuid.UUID, outbound inbox.Outbound) {
	f.changeConversation(conversationID, func(change *inbox.Change) error {
		_, err := change.QueueMessage(outbound)
		return err
	})
}

func (f fixture) createNote(conversationID uuid.UUID) {
	f.Agent.Post("/conversations/"+conversationID.String()+"/notes", api.NoteInput{ClientID: uuid.New(), Text: "Call back"}).RequireSuccess()
}

func (f fixture) createWonDeal(channelType api.ChannelType, valueMinor int64, currency string) api.Deal {
	contact := testserver.Decode[api.Contact](f.Agent.Post("/contacts", api.ContactInput{Name: new("Dilan")}))
	return testserver.Decode[api.Deal](f.Agent.Post("/deals", api.DealInput{
		ContactID: contact.ID, Title: "Chairs", ValueMinor: &valueMinor, Currency: &currency,
		Outcome: new(api.DealOutcomeWon), SourceChannelType: api.ToOptional(channelType),
	}))
}

func newRevenue(channelType api.ChannelType, valueMinor int64, currency string) api.ChannelRevenue {
	return api.ChannelRevenue{ChannelType: api.ToNullable(api.ToOptional(channelType)), ValueMinor: valueMinor, Currency: currency}
}

func listTrendSeconds(report api.Report) []*float64 {
	return api.ToArray(report.FirstResponseTrend, func(point api.TrendPoint) *float64 { return api.ToPointer(point.MedianSeconds) })
}
