package reports_test

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/test/testserver"
)

// reference calculates the figures of docs/reports.md from all rows, with loops and no stored wait.
type reference struct {
	users         []model.User
	stages        []model.Stage
	ads           []model.Ad
	conversations []model.Conversation
	messages      []model.Message
	deals         []model.Deal
	stageEvents   []model.StageEvent
	aiEvents      []model.AIEvent
}

type dayRange struct {
	start    time.Time
	dayCount int
}

func (d dayRange) contains(instant time.Time) bool {
	return !instant.Before(d.start) && instant.Before(d.start.AddDate(0, 0, d.dayCount))
}

func (d dayRange) getPrevious() dayRange {
	return dayRange{start: d.start.AddDate(0, 0, -d.dayCount), dayCount: d.dayCount}
}

func (d dayRange) getDate(dayIndex int) types.Date {
	return types.Date{Time: time.Date(d.start.Year(), d.start.Month(), d.start.Day()+dayIndex, 0, 0, 0, 0, time.UTC)}
}

func filterItems[Item any](items []Item, isMatch func(Item) bool) []Item {
	return slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return !isMatch(item) })
}

func loadReference(f fixture) (r reference) {
	for _, rows := range []any{&r.users, &r.ads, &r.conversations, &r.deals, &r.stageEvents, &r.aiEvents} {
		require.NoError(f.t, f.DB.Find(rows).Error)
	}
	require.NoError(f.t, f.DB.Order("position").Find(&r.stages).Error)
	require.NoError(f.t, f.DB.Order("created_at, sequence").Find(&r.messages, "status <> 'failed' AND NOT removed").Error)
	return r
}

func (r reference) calculateReport(days dayRange) api.Report {
	previous := days.getPrevious()
	report := api.Report{
		From: days.getDate(0), To: days.getDate(days.dayCount - 1), TimeZone: days.start.Location().String(),
		AICounts: r.countAIEvents(days), PreviousAICounts: r.countAIEvents(previous),
		PreviousRevenue: r.sumRevenue(previous, func(model.Deal) bool { return true }),
		Campaigns:       []api.Campaign{},
	}
	for _, addFigures := range []func(dayRange, *api.Report){r.addResponseTimes, r.addTeammates, r.addChannels, r.addStageMovements, r.addFunnel, r.addAds} {
		addFigures(days, &report)
	}
	return report
}

func (r reference) listMessages(conversation model.Conversation) []model.Message {
	return filterItems(r.messages, func(message model.Message) bool { return message.ConversationID == conversation.ID })
}

func (r reference) countAIEvents(days dayRange) api.AICounts {
	counts := map[api.AIEventKind]int{}
	for _, event := range r.aiEvents {
		if days.contains(event.At) {
			counts[event.Kind]++
		}
	}
	return api.AICounts{
		AutoSentCount: counts[api.AIEventKindAutoSent], DraftedCount: counts[api.AIEventKindDrafted], ApprovedCount: counts[api.AIEventKindApproved],
		DiscardedCount: counts[api.AIEventKindDiscarded], CRMUpdateCount: counts[api.AIEventKindCRMUpdate],
	}
}

func (r reference) sumRevenue(days dayRange, isMatch func(model.Deal) bool) []api.Money {
	totals := map[string]int64{}
	for _, deal := range r.deals {
		if deal.Outcome == api.DealOutcomeWon && days.contains(*deal.ClosedAt) && isMatch(deal) {
			totals[deal.Currency] += deal.ValueMinor
		}
	}
	return api.ToArray(slices.Sorted(maps.Keys(totals)), func(code string) api.Money { return api.Money{Currency: code, ValueMinor: totals[code]} })
}

func (r reference) countMessages(days dayRange, channelType api.ChannelType) (inboundCount, outboundCount int) {
	counts := map[api.MessageDirection]int{}
	for _, conversation := range r.conversations {
		for _, message := range r.listMessages(conversation) {
			if conversation.ChannelType == channelType && days.contains(message.CreatedAt) {
				counts[message.Direction]++
			}
		}
	}
	return counts[api.MessageDirectionIn], counts[api.MessageDirectionOut]
}

func (r reference) addChannels(days dayRange, report *api.Report) {
	for _, channelType := range append([]api.ChannelType{""}, testserver.ChannelTypes...) {
		if inboundCount, outboundCount := r.countMessages(days, channelType); inboundCount+outboundCount > 0 {
			volume := api.ChannelVolume{ChannelType: channelType, InboundCount: inboundCount, OutboundCount: outboundCount}
			report.MessagesByChannel = append(report.MessagesByChannel, volume)
		}
		inboundCount, outboundCount := r.countMessages(days.getPrevious(), channelType)
		report.PreviousMessageCount += inboundCount + outboundCount
		for _, total := range r.sumRevenue(days, func(deal model.Deal) bool { return api.ToValue(deal.SourceChannelType) == channelType }) {
			report.RevenueByChannel = append(report.RevenueByChannel, newRevenue(channelType, total.ValueMinor, total.Currency))
		}
	}
}

func (r reference) addStageMovements(days dayRange, report *api.Report) {
	moves := filterItems(r.stageEvents, func(event model.StageEvent) bool { return event.Kind == api.StageEventKindMoved })
	report.PreviousStageMoveCount = len(filterItems(moves, func(move model.StageEvent) bool { return days.getPrevious().contains(move.At) }))
	for _, stage := range r.stages {
		counts := map[api.ChangeAuthor]int{}
		for _, move := range moves {
			if move.ToStageID == stage.ID && days.contains(move.At) {
				counts[move.Author]++
			}
		}
		movement := api.StageMovement{Stage: stage.ToAPI(), ByAICount: counts[api.ChangeAuthorAI], ByUserCount: counts[api.ChangeAuthorUser]}
		report.StageMovements = append(report.StageMovements, movement)
	}
}

// countLeads counts the conversations that started in days, and those of them with a matching deal.
func (r reference) countLeads(days dayRange, isMatch func(model.Deal) bool) (leadCount, matchCount int) {
	for _, conversation := range r.conversations {
		isInbound := func(message model.Message) bool { return message.Direction == api.MessageDirectionIn }
		if !days.contains(conversation.CreatedAt) || !slices.ContainsFunc(r.listMessages(conversation), isInbound) {
			continue
		}
		leadCount++
		if slices.ContainsFunc(r.deals, func(deal model.Deal) bool {
			return api.ToValue(deal.ConversationID) == conversation.ID && isMatch(deal)
		}) {
			matchCount++
		}
	}
	return leadCount, matchCount
}

func (r reference) addFunnel(days dayRange, report *api.Report) {
	funnel := &report.Funnel
	isWon := func(deal model.Deal) bool { return deal.Outcome == api.DealOutcomeWon }
	funnel.ConversationCount, funnel.WonCount = r.countLeads(days, isWon)
	funnel.PreviousConversationCount, funnel.PreviousWonCount = r.countLeads(days.getPrevious(), isWon)
	for index, stage := range r.stages {
		_, dealCount := r.countLeads(days, func(deal model.Deal) bool {
			return isWon(deal) || slices.ContainsFunc(r.stages[index:], func(reached model.Stage) bool { return reached.ID == deal.StageID })
		})
		funnel.Stages = append(funnel.Stages, api.FunnelStage{Stage: stage.ToAPI(), DealCount: dealCount})
	}
}

func (r reference) addAds(days dayRange, report *api.Report) {
	for _, ad := range r.ads {
		conversationIDs := map[uuid.UUID]bool{}
		for _, message := range r.messages {
			if api.ToValue(message.AdID) == ad.ID && days.contains(message.CreatedAt) {
				conversationIDs[message.ConversationID] = true
			}
		}
		revenue := r.sumRevenue(days, func(deal model.Deal) bool { return api.ToValue(deal.AdID) == ad.ID })
		if len(conversationIDs) > 0 || len(revenue) > 0 {
			report.Ads = append(report.Ads, api.AdResult{Ad: ad.ToReferral(), LeadCount: len(conversationIDs), Revenue: revenue})
		}
	}
}
