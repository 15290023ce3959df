package reports_test

import (
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/model"
	"karwan/test/testserver"
)

const (
	simulatedDayCount = 6
	actionsPerDay     = 36
)

// simulation drives the real inbox and CRM with random actions.
type simulation struct {
	fixture
	random        *rand.Rand
	channels      []model.Channel
	stages        []api.Stage
	conversations []api.Conversation
	deals         []api.Deal
}

func pickItem[Item any](random *rand.Rand, items ...Item) Item {
	return items[random.IntN(len(items))]
}

func (s *simulation) pickRecentConversation() api.Conversation {
	return pickItem(s.random, s.conversations[max(0, len(s.conversations)-4):]...)
}

// receiveMessage delivers a customer's message or an echo, sometimes hours late.
func (s *simulation) receiveMessage() {
	message := s.NewInboundText(strconv.Itoa(s.random.IntN(1+len(s.conversations)/8)), "Hello")
	message.SentAt = message.SentAt.Add(-pickItem(s.random, 0, 0, time.Second, 3*time.Hour))
	message.IsEcho = s.random.IntN(6) == 0
	if adID := pickItem(s.random, "", "", "", "sofa", "table"); adID != "" && !message.IsEcho {
		message.Ad = &channel.AdReferral{ExternalID: adID, Headline: adID}
	}
	s.conversations = append(s.conversations, s.Receive(pickItem(s.random, s.channels...), message))
}

func (s *simulation) sendMessage() {
	userID := &pickItem(s.random, s.Agent, s.Manager).User.ID
	s.queueMessage(s.pickRecentConversation().ID, pickItem(s.random, []inbox.Outbound{
		{Author: api.MessageAuthorUser, UserID: userID, Text: "Welcome"},
		{Author: api.MessageAuthorUser, UserID: userID, Text: "One moment"},
		{Author: api.MessageAuthorUser, UserID: userID, Text: rejectedText},
		{Author: api.MessageAuthorUser, UserID: userID, Text: "Sale", Origin: api.MessageOriginCampaign},
		{Author: api.MessageAuthorAI, Text: "Yes"},
		{Author: api.MessageAuthorAI, Text: "No"},
		{Author: api.MessageAuthorAI, Text: "Closed", Origin: api.MessageOriginAway},
	}...))
	s.WaitForIdle()
}

func (s *simulation) writeNote() {
	s.createNote(s.pickRecentConversation().ID)
}

func (s *simulation) logAIEvent() {
	kind := pickItem(s.random, api.AIEventKindAutoSent, api.AIEventKindDrafted, api.AIEventKindApproved, api.AIEventKindDiscarded, api.AIEventKindCRMUpdate)
	s.changeConversation(s.pickRecentConversation().ID, func(change *inbox.Change) error {
		change.LogAIEvent(model.AIEvent{Kind: kind})
		return nil
	})
}

// changeDeal moves, closes or reopens the deal of a recent conversation, or creates it.
func (s *simulation) changeDeal() {
	s.WaitForIdle()
	conversation, client := s.pickRecentConversation(), pickItem(s.random, s.Admin, s.Manager)
	body := testserver.JSON{
		"title": "Chairs", "valueMinor": 1 + s.random.IntN(100_000), "currency": pickItem(s.random, "USD", "IQD"),
		"stageId": pickItem(s.random, s.stages...).ID, "outcome": pickItem(s.random, "open", "won", "won", "lost"),
	}
	if deals := testserver.Decode[api.DealList](client.Get("/deals?conversationId=" + conversation.ID.String())).Items; len(deals) > 0 {
		index := max(0, slices.IndexFunc(deals, func(deal api.Deal) bool { return deal.Outcome == api.DealOutcomeOpen }))
		client.Patch("/deals/"+deals[index].ID.String(), body).RequireSuccess()
		return
	}
	body["contactId"], body["conversationId"] = conversation.ContactID, pickItem(s.random, &conversation.ID, &conversation.ID, nil)
	s.deals = append(s.deals, testserver.Decode[api.Deal](client.Post("/deals", body)))
}

func (s *simulation) logAutomaticMove() {
	require.NoError(s.t, s.DB.Create(&model.StageEvent{
		ID: model.NewID(), OrganizationID: s.Organization.ID, DealID: pickItem(s.random, s.deals...).ID, Kind: api.StageEventKindMoved,
		ToStageID: pickItem(s.random, s.stages...).ID, Author: api.ChangeAuthorAI, At: s.Clock.Now(),
	}).Error)
}

// runActions acts at equal intervals, so that some actions fall exactly on midnight.
func (s *simulation) runActions() {
	s.channels = []model.Channel{s.channel, s.CreateChannel(api.ChannelTypeTelegram, false), s.CreateChannel(api.ChannelTypeWhatsappQR, false)}
	s.stages = testserver.Decode[api.StageList](s.Agent.Get("/stages")).Items
	s.deals = []api.Deal{s.createWonDeal(api.ChannelTypeEmail, 1, "USD")}
	s.receiveMessage()
	for range simulatedDayCount * actionsPerDay {
		s.Clock.Advance(24 * time.Hour / actionsPerDay)
		pickItem(s.random, s.receiveMessage, s.receiveMessage, s.receiveMessage, s.receiveMessage, s.sendMessage, s.sendMessage, s.sendMessage,
			s.changeDeal, s.changeDeal, s.writeNote, s.logAIEvent, s.logAutomaticMove)()
	}
	s.WaitForIdle()
}

func TestReport_EqualsTheReferenceCalculationForEveryRange(t *testing.T) {
	for seed, timeZone := range []string{"Asia/Baghdad", "Europe/Berlin", "America/Los_Angeles"} {
		t.Run(timeZone, func(t *testing.T) {
			location, err := time.LoadLocation(timeZone)
			require.NoError(t, err)
			// Berlin's clocks go forward on 28 March.
			firstDay := time.Date(2027, time.March, 25, 0, 0, 0, 0, location)
			s := simulation{fixture: startFixtureAt(t, firstDay, timeZone), random: rand.New(rand.NewPCG(uint64(seed), 0))}
			s.runActions()
			reference := loadReference(s.fixture)

			for firstIndex := range simulatedDayCount {
				for dayCount := 1; firstIndex+dayCount <= simulatedDayCount; dayCount++ {
					expected := reference.calculateReport(dayRange{start: firstDay.AddDate(0, 0, firstIndex), dayCount: dayCount})
					requireSameFigures(t, expected, s.getReport(expected.From.String(), expected.To.String()))
				}
			}
		})
	}
}

func requireSameFigures(t *testing.T, expected, actual api.Report) {
	require.ElementsMatch(t, expected.MessagesByChannel, actual.MessagesByChannel)
	require.ElementsMatch(t, expected.RevenueByChannel, actual.RevenueByChannel)
	require.ElementsMatch(t, expected.Teammates, actual.Teammates)
	require.ElementsMatch(t, expected.Ads, actual.Ads)
	expected.MessagesByChannel, expected.RevenueByChannel = actual.MessagesByChannel, actual.RevenueByChannel
	expected.Teammates, expected.Ads = actual.Teammates, actual.Ads
	require.Equal(t, expected, actual)
}
