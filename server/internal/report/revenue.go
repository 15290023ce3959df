package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/model"
)

const fromWonDeals = ` FROM deals
	WHERE organization_id = @organizationID AND outcome = 'won' AND closed_at >= @start AND closed_at < @end `

// revenueRow is the won revenue of a group in one currency. A query sets the field that it groups by.
type revenueRow struct {
	api.Money
	ChannelType *api.ChannelType
	OwnerID     uuid.UUID
}

type revenueRows []revenueRow

func (r revenueRows) getTotals(ownerID uuid.UUID) []api.Money {
	totals := []api.Money{}
	for _, row := range r {
		if row.OwnerID == ownerID {
			totals = append(totals, row.Money)
		}
	}
	return totals
}

func queryRevenueBy(tx *gorm.DB, p period, idColumn string) (revenueRows, error) {
	return queryRows[revenueRow](tx, p, "SELECT "+idColumn+" AS owner_id, currency, sum(value_minor) AS value_minor"+fromWonDeals+
		"AND "+idColumn+" IS NOT NULL GROUP BY owner_id, currency ORDER BY currency")
}

func addRevenue(tx *gorm.DB, current period, report *api.Report) error {
	rows, err := queryRows[revenueRow](tx, current, "SELECT source_channel_type AS channel_type, currency, sum(value_minor) AS value_minor"+
		fromWonDeals+"GROUP BY channel_type, currency ORDER BY currency, value_minor DESC, channel_type")
	if err != nil {
		return err
	}
	report.RevenueByChannel = api.ToArray(rows, func(row revenueRow) api.ChannelRevenue {
		return api.ChannelRevenue{ChannelType: api.ToNullable(row.ChannelType), Currency: row.Currency, ValueMinor: row.ValueMinor}
	})
	report.PreviousRevenue, err = queryRows[api.Money](tx, current.getPrevious(),
		"SELECT currency, sum(value_minor) AS value_minor"+fromWonDeals+"GROUP BY currency ORDER BY currency")
	return err
}

func addAds(tx *gorm.DB, current period, report *api.Report) error {
	revenueByAd, err := queryRevenueBy(tx, current, "ad_id")
	if err != nil {
		return err
	}
	type adRow struct {
		model.Ad
		LeadCount int
	}
	rows, err := queryRows[adRow](tx, current, `
		SELECT ads.*, COALESCE(lead_count, 0) AS lead_count FROM ads LEFT JOIN (
			SELECT ad_id, count(DISTINCT conversation_id) AS lead_count FROM messages
			WHERE organization_id = @organizationID AND created_at >= @start AND created_at < @end
				AND ad_id IS NOT NULL AND origin <> 'history'
			GROUP BY ad_id
		) AS leads ON leads.ad_id = ads.id
		WHERE organization_id = @organizationID AND (lead_count > 0 OR ads.id IN (SELECT ad_id`+fromWonDeals+`))
		ORDER BY lead_count DESC, ads.id`)
	report.Ads = api.ToArray(rows, func(row adRow) api.AdResult {
		return api.AdResult{Ad: row.ToReferral(), LeadCount: row.LeadCount, Revenue: revenueByAd.getTotals(row.ID)}
	})
	return err
}
