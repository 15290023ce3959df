package reports_test

import (
	"slices"
	"time"

	"github.com/oapi-codegen/nullable"

	"karwan/api"
	"karwan/internal/model"
)

type sample struct {
	start    time.Time
	response model.Message
}

// listSamples returns the ended waits that started in days, by conversation and then by time.
func (r reference) listSamples(days dayRange) (samples []sample) {
	for _, conversation := range r.conversations {
		var unanswered []model.Message
		for _, message := range r.listMessages(conversation) {
			if message.Direction == api.MessageDirectionIn {
				unanswered = append(unanswered, message)
			}
			if message.Direction != api.MessageDirectionOut || message.Origin == api.MessageOriginCampaign || message.Origin == api.MessageOriginAway {
				continue
			}
			if len(unanswered) > 0 && days.contains(unanswered[0].CreatedAt) {
				samples = append(samples, sample{start: unanswered[0].CreatedAt, response: message})
			}
			unanswered = nil
		}
	}
	return samples
}

func selectFirstSamples(samples []sample) []sample {
	return slices.CompactFunc(samples, func(first, second sample) bool {
		return first.response.ConversationID == second.response.ConversationID
	})
}

func createAuthorSelector(author api.MessageAuthor) func([]sample) []sample {
	return func(samples []sample) []sample {
		return filterItems(samples, func(item sample) bool { return item.response.Author == author })
	}
}

func calculateMedian(samples []sample) nullable.Nullable[float64] {
	if len(samples) == 0 {
		return nullable.NewNullNullable[float64]()
	}
	seconds := api.ToArray(samples, func(item sample) float64 { return item.response.CreatedAt.Sub(item.start).Seconds() })
	slices.Sort(seconds)
	return nullable.NewNullableWithValue((seconds[(len(seconds)-1)/2] + seconds[len(seconds)/2]) / 2)
}

func (r reference) calculateStatistic(days dayRange, selectSamples func([]sample) []sample) api.DurationStatistic {
	current, previous := selectSamples(r.listSamples(days)), selectSamples(r.listSamples(days.getPrevious()))
	return api.DurationStatistic{MedianSeconds: calculateMedian(current), PreviousMedianSeconds: calculateMedian(previous), SampleCount: len(current)}
}

func (r reference) addResponseTimes(days dayRange, report *api.Report) {
	report.FirstResponse = r.calculateStatistic(days, selectFirstSamples)
	report.AIReplyTime = r.calculateStatistic(days, createAuthorSelector(api.MessageAuthorAI))
	report.HumanReplyTime = r.calculateStatistic(days, createAuthorSelector(api.MessageAuthorUser))
	for dayIndex := range days.dayCount {
		day := dayRange{start: days.start.AddDate(0, 0, dayIndex), dayCount: 1}
		samples := filterItems(selectFirstSamples(r.listSamples(days)), func(item sample) bool { return day.contains(item.start) })
		report.FirstResponseTrend = append(report.FirstResponseTrend, api.TrendPoint{Date: day.getDate(0), MedianSeconds: calculateMedian(samples)})
	}
}

func (r reference) addTeammates(days dayRange, report *api.Report) {
	humanSamples := createAuthorSelector(api.MessageAuthorUser)(r.listSamples(days))
	for _, user := range r.users {
		samples := filterItems(humanSamples, func(item sample) bool { return api.ToValue(item.response.UserID) == user.ID })
		revenue := r.sumRevenue(days, func(deal model.Deal) bool { return api.ToValue(deal.CreditedUserID) == user.ID })
		if len(samples) > 0 || len(revenue) > 0 {
			result := api.TeammateResult{UserID: user.ID, MedianReplySeconds: calculateMedian(samples), ReplyCount: len(samples), Revenue: revenue}
			report.Teammates = append(report.Teammates, result)
		}
	}
}
