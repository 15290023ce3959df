package reports_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/campaign"
	"karwan/internal/model"
	"karwan/test/testserver"
)

func TestReport_SumsWonRevenueBySourceChannel(t *testing.T) {
	f := startFixture(t)
	f.createWonDeal(api.ChannelTypeWhatsappCloud, 50_000, "USD")
	f.createWonDeal(api.ChannelTypeWhatsappCloud, 50_000, "USD")
	f.createWonDeal(api.ChannelTypeEmail, 20_000, "USD")

	expected := []api.ChannelRevenue{newRevenue(api.ChannelTypeWhatsappCloud, 100_000, "USD"), newRevenue(api.ChannelTypeEmail, 20_000, "USD")}
	require.Equal(t, expected, f.getDayReport().RevenueByChannel)
}

func TestReport_NeverAddsTwoCurrencies(t *testing.T) {
	f := startFixture(t)
	f.createWonDeal("", 750_000_000, "IQD")
	f.createWonDeal("", 20_000, "USD")

	require.Equal(t, []api.ChannelRevenue{newRevenue("", 750_000_000, "IQD"), newRevenue("", 20_000, "USD")}, f.getDayReport().RevenueByChannel)
}

func TestReport_StillCountsADeletedChat(t *testing.T) {
	f := startFixture(t)
	conversation := f.answerCustomer("dilan", time.Minute)
	expected := f.getDayReport()

	f.Agent.Delete("/conversations/" + conversation.ID.String()).RequireSuccess()

	require.Equal(t, 1, expected.FirstResponse.SampleCount)
	require.Equal(t, expected, f.getDayReport())
}

func TestReport_IgnoresImportedHistory(t *testing.T) {
	f := startFixture(t)
	expected := f.getDayReport()
	question, answer := f.NewInboundText("dilan", "Hello"), f.NewInboundText("dilan", "Welcome")
	question.IsHistory, answer.IsHistory, answer.IsEcho = true, true, true

	f.Ingest(f.CreateChannel(api.ChannelTypeWhatsappQR, false), question, answer)

	require.Equal(t, expected, f.getDayReport())
}

func TestReport_DoesNotCountAutomatedMailAsALead(t *testing.T) {
	f := startFixture(t)
	newsletter := f.NewInboundText("news@supplier.example", "Our spring range")
	newsletter.IsAutomated = true

	f.Ingest(f.CreateChannel(api.ChannelTypeEmail, false), newsletter, f.NewInboundText("dilan@tigris.example", "Hello"))

	require.Equal(t, 1, f.getDayReport().Funnel.ConversationCount)
}

func TestReport_IgnoresOtherOrganizations(t *testing.T) {
	f := startFixture(t)
	otherManager, query := f.CreateTeam("other.example").Manager, buildRangeQuery(startDate, startDate)
	expected := testserver.Decode[api.Report](otherManager.Get("/reports" + query))

	f.ReceiveText(f.CreateChannel(api.ChannelTypeTelegram, true), "elif", "Do you deliver?")
	f.createWonDeal(api.ChannelTypeEmail, 20_000, "USD")
	f.answerCustomer("dilan", time.Second)

	require.Equal(t, expected, testserver.Decode[api.Report](otherManager.Get("/reports"+query)))
	require.Empty(t, testserver.Decode[api.AIConversationList](otherManager.Get("/reports/ai-conversations"+query)).Items)
}

func TestReport_CoversExactlyADayOnWhichClocksChange(t *testing.T) {
	days := []struct {
		name, timeZone, date, start string
		length                      time.Duration
	}{
		{"forward", "Europe/Berlin", "2027-03-28", "2027-03-27T23:00:00Z", 23 * time.Hour},
		{"back", "Europe/Berlin", "2027-10-31", "2027-10-30T22:00:00Z", 25 * time.Hour},
		{"forward at midnight, east of UTC", "Asia/Beirut", "2024-03-31", "2024-03-30T22:00:00Z", 23 * time.Hour},
		{"forward at midnight, west of UTC", "America/Havana", "2024-03-10", "2024-03-10T05:00:00Z", 23 * time.Hour},
	}
	for _, day := range days {
		t.Run(day.name, func(t *testing.T) {
			start, err := time.Parse(time.RFC3339, day.start)
			require.NoError(t, err)
			f := startFixtureAt(t, start.Add(-time.Second), day.timeZone)
			for _, offset := range []time.Duration{-time.Second, 0, day.length - time.Second, day.length} {
				f.Clock.Freeze(start.Add(offset))
				f.answerCustomer(offset.String(), 0)
			}

			actual := f.getReport(day.date, day.date)

			require.Equal(t, 2, actual.FirstResponse.SampleCount)
			require.Equal(t, 2, actual.PreviousMessageCount)
		})
	}
}

func TestReport_ListsTheCampaignsThatStartedInTheRange(t *testing.T) {
	f := startFixture(t)
	for name, offset := range map[string]time.Duration{"day before": -time.Hour, "same day": 0, "day after": 24 * time.Hour} {
		require.NoError(t, f.DB.Create(&campaign.Campaign{
			ID: model.NewID(), OrganizationID: f.Organization.ID, UserID: f.Manager.User.ID, Name: name,
			ChannelID: f.channel.ID, ChannelType: f.channel.Type, State: api.CampaignStateCompleted, ScheduledAt: startTime.Add(offset),
		}).Error)
	}

	actual := f.getDayReport().Campaigns

	require.Len(t, actual, 1)
	require.Equal(t, "same day", actual[0].Name)
}

func TestReport_AcceptsTwoYears(t *testing.T) {
	require.Len(t, startFixture(t).getReport("2027-01-01", "2028-12-31").FirstResponseTrend, 731)
}

func TestReportRoutes_RefuseAgentsAndInvalidRanges(t *testing.T) {
	f := startFixture(t)
	methodsByPath := map[string]string{"/reports": http.MethodGet, "/reports/ai-conversations": http.MethodGet, "/reports/export": http.MethodPost}

	for path, method := range methodsByPath {
		sendRequest := func(client *testserver.Client, from, to string) testserver.Response {
			return client.Request(method, path+buildRangeQuery(from, to), nil)
		}
		sendRequest(f.Agent, startDate, startDate).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
		sendRequest(f.Manager, "2027-02-02", startDate).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		sendRequest(f.Manager, startDate, "2027-02-30").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		sendRequest(f.Manager, "", startDate).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		sendRequest(f.Manager, "2027-01-01", "2029-01-01").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitReached)
		sendRequest(f.Manager, "1000-01-01", "9999-12-31").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitReached)
	}
}
