package campaign

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/model"
)

// dealAttributionDays is how long after a contact's reply a won deal counts for the campaign.
const dealAttributionDays = 30

// presentCampaigns adds the results to one organization's campaigns, in three queries.
func presentCampaigns(db *gorm.DB, campaigns []Campaign) ([]api.Campaign, error) {
	if len(campaigns) == 0 {
		return []api.Campaign{}, nil
	}
	var organization model.Organization
	if err := db.Select("default_currency").Take(&organization, "id = ?", campaigns[0].OrganizationID).Error; err != nil {
		return nil, err
	}
	presented := make([]api.Campaign, len(campaigns))
	presentedByID := make(map[uuid.UUID]*api.Campaign, len(campaigns))
	for index, campaign := range campaigns {
		presented[index] = campaign.toAPI(organization.DefaultCurrency)
		presentedByID[campaign.ID] = &presented[index]
	}
	campaignIDs := api.ToArray(campaigns, func(campaign Campaign) uuid.UUID { return campaign.ID })
	return presented, errors.Join(addCounts(db, campaignIDs, presentedByID), addRevenue(db, campaignIDs, presentedByID))
}

func (c Campaign) toAPI(defaultCurrency string) api.Campaign {
	return api.Campaign{
		ID:          c.ID,
		OrgID:       c.OrganizationID,
		Name:        c.Name,
		ChannelID:   c.ChannelID,
		ChannelType: c.ChannelType,
		State:       c.State,
		Audience:    c.Audience,
		Subject:     c.Content.Subject,
		Text:        c.Content.Text,
		Currency:    defaultCurrency,
		Revenue:     []api.Money{},
		ScheduledAt: c.ScheduledAt,
		CreatedAt:   c.CreatedAt,
	}
}

func addCounts(db *gorm.DB, campaignIDs []uuid.UUID, campaignsByID map[uuid.UUID]*api.Campaign) error {
	var groups []struct {
		CampaignID                 uuid.UUID
		Status                     RecipientStatus
		RecipientCount, ReplyCount int
	}
	err := db.Model(&Recipient{}).Select("campaign_id, status, count(*) AS recipient_count, count(replied_at) AS reply_count").
		Where("campaign_id IN ?", campaignIDs).Group("campaign_id, status").Scan(&groups).Error
	for _, group := range groups {
		campaign := campaignsByID[group.CampaignID]
		campaign.RecipientCount += group.RecipientCount
		campaign.ReplyCount += group.ReplyCount
		switch group.Status {
		case RecipientSent:
			campaign.SentCount = group.RecipientCount
		case RecipientFailed:
			campaign.FailedCount = group.RecipientCount
		case RecipientSkipped:
			campaign.SkippedCount = group.RecipientCount
		case RecipientPending, RecipientQueued:
		}
	}
	return err
}

// addRevenue counts each won deal once, for the campaign that its contact last replied to before it closed.
func addRevenue(db *gorm.DB, campaignIDs []uuid.UUID, campaignsByID map[uuid.UUID]*api.Campaign) error {
	var totals []struct {
		CampaignID uuid.UUID
		Currency   string
		ValueMinor int64
	}
	err := db.Raw(`
		SELECT replies.campaign_id, deals.currency, sum(deals.value_minor) AS value_minor
		FROM campaign_recipients AS replies JOIN deals ON deals.contact_id = replies.contact_id
		WHERE replies.campaign_id IN ? AND replies.replied_at IS NOT NULL AND deals.outcome = 'won'
			AND deals.closed_at BETWEEN replies.replied_at AND replies.replied_at + make_interval(days => ?)
			AND NOT EXISTS (
				SELECT FROM campaign_recipients AS later
				WHERE later.contact_id = replies.contact_id AND later.replied_at <= deals.closed_at
					AND (later.replied_at, later.id) > (replies.replied_at, replies.id)
			)
		GROUP BY replies.campaign_id, deals.currency ORDER BY deals.currency`, campaignIDs, dealAttributionDays).Scan(&totals).Error
	for _, total := range totals {
		campaign := campaignsByID[total.CampaignID]
		campaign.Revenue = append(campaign.Revenue, api.Money{Currency: total.Currency, ValueMinor: total.ValueMinor})
		if total.Currency == campaign.Currency {
			campaign.WonValueMinor = total.ValueMinor
		}
	}
	return err
}
