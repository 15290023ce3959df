package report

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/model"
	"karwan/internal/spreadsheet"
)

// export is a report being written to a workbook.
type export struct {
	*spreadsheet.Workbook
	report api.Report
	// currencies each get a revenue column, so that summing a column never mixes two.
	currencies []string
}

// ExportReport writes the result of GetReport to an Excel file in the actor's language.
func (s *Service) ExportReport(ctx context.Context, actor model.Actor, from, to time.Time) (api.Download, error) {
	report, err := s.GetReport(ctx, actor, from, to)
	if err != nil {
		return api.Download{}, err
	}
	var users []model.User
	if err := s.DB.WithContext(ctx).Find(&users, "organization_id = ?", actor.OrganizationID).Error; err != nil {
		return api.Download{}, err
	}
	baseName := "report-" + report.From.String() + "-" + report.To.String()
	return spreadsheet.CreateDownload(ctx, s.Media, actor, baseName, func(workbook *spreadsheet.Workbook) error {
		e := export{Workbook: workbook, report: report, currencies: listCurrencies(report)}
		e.writeSummary()
		e.writeChannels()
		e.writeTeammates(users)
		e.writePipeline()
		e.writeMarketing()
		return nil
	})
}

func listCurrencies(report api.Report) []string {
	isUsed := map[string]bool{}
	for _, revenue := range report.RevenueByChannel {
		isUsed[revenue.Currency] = true
	}
	for _, campaign := range report.Campaigns {
		for _, revenue := range campaign.Revenue {
			isUsed[revenue.Currency] = true
		}
	}
	return slices.Sorted(maps.Keys(isUsed))
}

func (e export) writeSummary() {
	addDuration := func(label language.Translation, statistic api.DurationStatistic) {
		e.AddRow(label, toCell(statistic.MedianSeconds), toCell(statistic.PreviousMedianSeconds))
	}
	current, previous := e.report.AICounts, e.report.PreviousAICounts
	e.AddSheet(summaryLabel, figureLabel, currentPeriodLabel, previousPeriodLabel)
	addDuration(firstResponseLabel, e.report.FirstResponse)
	addDuration(aiReplyTimeLabel, e.report.AIReplyTime)
	addDuration(humanReplyTimeLabel, e.report.HumanReplyTime)
	e.AddRow(aiSentLabel, current.AutoSentCount, previous.AutoSentCount)
	e.AddRow(aiApprovedLabel, current.ApprovedCount, previous.ApprovedCount)
	e.AddRow(aiDiscardedLabel, current.DiscardedCount, previous.DiscardedCount)

	e.AddSheet(trendLabel, dateLabel, firstResponseLabel)
	for _, point := range e.report.FirstResponseTrend {
		e.AddRow(point.Date, toCell(point.MedianSeconds))
	}
}

func (e export) writeChannels() {
	e.AddSheet(revenueLabel, spreadsheet.ChannelLabel, revenueLabel, spreadsheet.CurrencyLabel)
	for _, revenue := range e.report.RevenueByChannel {
		channelName := spreadsheet.GetChannelName(api.ToValue(api.ToPointer(revenue.ChannelType)))
		e.AddRow(channelName, api.Money{Currency: revenue.Currency, ValueMinor: revenue.ValueMinor}, revenue.Currency)
	}

	e.AddSheet(messagesLabel, spreadsheet.ChannelLabel, receivedLabel, sentLabel)
	for _, volume := range e.report.MessagesByChannel {
		e.AddRow(spreadsheet.GetChannelName(volume.ChannelType), volume.InboundCount, volume.OutboundCount)
	}
}

func (e export) writeTeammates(users []model.User) {
	namesByID := map[uuid.UUID]string{}
	for _, user := range users {
		namesByID[user.ID] = user.DisplayName
	}
	e.addSheetWithRevenue(teammatesLabel, teammateLabel, replyTimeLabel, repliesLabel)
	for _, teammate := range e.report.Teammates {
		e.addRowWithRevenue(teammate.Revenue, namesByID[teammate.UserID], toCell(teammate.MedianReplySeconds), teammate.ReplyCount)
	}
}

func (e export) writePipeline() {
	e.AddSheet(funnelLabel, spreadsheet.StageLabel, conversationsLabel)
	e.AddRow(firstMessageLabel, e.report.Funnel.ConversationCount)
	for _, step := range e.report.Funnel.Stages {
		e.AddRow(e.GetStageName(step.Stage), step.DealCount)
	}
	e.AddRow(spreadsheet.WonLabel, e.report.Funnel.WonCount)

	e.AddSheet(movementsLabel, spreadsheet.StageLabel, byAILabel, byPeopleLabel)
	for _, movement := range e.report.StageMovements {
		e.AddRow(e.GetStageName(movement.Stage), movement.ByAICount, movement.ByUserCount)
	}
}

func (e export) writeMarketing() {
	e.addSheetWithRevenue(adsLabel, spreadsheet.AdLabel, leadsLabel)
	for _, result := range e.report.Ads {
		e.addRowWithRevenue(result.Revenue, result.Ad.Headline, result.LeadCount)
	}

	e.addSheetWithRevenue(campaignsLabel, campaignLabel, spreadsheet.ChannelLabel, sentLabel, repliesLabel)
	for _, campaign := range e.report.Campaigns {
		e.addRowWithRevenue(campaign.Revenue, campaign.Name, spreadsheet.GetChannelName(campaign.ChannelType), campaign.SentCount, campaign.ReplyCount)
	}
}

func (e export) addSheetWithRevenue(name language.Translation, headers ...language.Translation) {
	for _, code := range e.currencies {
		headers = append(headers, language.Translation{En: code, Ar: code, Ckb: code, Tr: code, Ka: code})
	}
	e.AddSheet(name, headers...)
}

func (e export) addRowWithRevenue(revenue []api.Money, values ...any) {
	valuesByCurrency := map[string]int64{}
	for _, total := range revenue {
		valuesByCurrency[total.Currency] = total.ValueMinor
	}
	for _, code := range e.currencies {
		values = append(values, api.Money{Currency: code, ValueMinor: valuesByCurrency[code]})
	}
	e.AddRow(values...)
}

func toCell(seconds nullable.Nullable[float64]) any {
	if seconds.IsNull() {
		return nil
	}
	return seconds.MustGet()
}
