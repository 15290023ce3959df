package campaign

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

var newestFirst = database.TimeOrder[Campaign]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey: func(campaign Campaign) database.TimeKey {
		return database.TimeKey{Time: campaign.CreatedAt, ID: campaign.ID}
	},
}

// ListCampaigns returns a page of the organization's campaigns, newest first.
func (s *Service) ListCampaigns(ctx context.Context, actor model.Actor, page database.Page) (api.CampaignList, error) {
	db := s.DB.WithContext(ctx)
	campaigns, nextCursor, err := newestFirst.FindPage(db.Where("organization_id = ?", actor.OrganizationID), page)
	if err != nil {
		return api.CampaignList{}, err
	}
	items, err := presentCampaigns(db, campaigns)
	return api.CampaignList{Items: items, NextCursor: nextCursor}, err
}

// ListCampaignsInRange returns the campaigns that started from start up to, not including, end, latest first.
func (s *Service) ListCampaignsInRange(ctx context.Context, organizationID uuid.UUID, start, end time.Time) ([]api.Campaign, error) {
	db := s.DB.WithContext(ctx)
	var campaigns []Campaign
	err := db.Where("organization_id = ? AND scheduled_at >= ? AND scheduled_at < ? AND state <> 'scheduled'", organizationID, start, end).
		Order("scheduled_at DESC, id DESC").Find(&campaigns).Error
	if err != nil {
		return nil, err
	}
	return presentCampaigns(db, campaigns)
}

// GetCampaign returns a campaign with its progress and results.
func (s *Service) GetCampaign(ctx context.Context, organizationID, campaignID uuid.UUID) (api.Campaign, error) {
	db := s.DB.WithContext(ctx)
	campaign, err := database.GetByID[Campaign](db, "campaign", organizationID, campaignID)
	if err != nil {
		return api.Campaign{}, err
	}
	presented, err := presentCampaigns(db, []Campaign{*campaign})
	if err != nil {
		return api.Campaign{}, err
	}
	return presented[0], nil
}

// CancelCampaign skips every recipient whose message is not queued yet. Cancelling again changes nothing.
func (s *Service) CancelCampaign(ctx context.Context, actor model.Actor, campaignID uuid.UUID) (api.Campaign, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		campaign, err := database.GetByID[Campaign](tx.Clauses(database.UpdateLock), "campaign", actor.OrganizationID, campaignID)
		if err != nil {
			return err
		}
		if campaign.State == api.CampaignStateCompleted {
			return apperror.New(api.ErrorCodeCampaignFinished, "campaign %s is already completed", campaignID)
		}
		if err := tx.Model(campaign).Update("state", api.CampaignStateCancelled).Error; err != nil {
			return err
		}
		return skipRecipients(tx.Where("campaign_id = ? AND status = ?", campaignID, RecipientPending))
	})
	if err != nil {
		return api.Campaign{}, err
	}
	return s.publishCampaign(ctx, actor.OrganizationID, campaignID)
}

// publishCampaign sends the campaign's current state to the users who may read it, and returns it.
func (s *Service) publishCampaign(ctx context.Context, organizationID, campaignID uuid.UUID) (api.Campaign, error) {
	presented, err := s.GetCampaign(ctx, organizationID, campaignID)
	if err != nil {
		return presented, err
	}
	var userIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Model(&model.User{}).Where("organization_id = ? AND role <> ?", organizationID, api.RoleAgent).Pluck("id", &userIDs).Error
	for _, userID := range userIDs {
		s.Events.PublishToUsers(ctx, organizationID, []uuid.UUID{userID}, api.RealtimeEvent{Type: api.RealtimeEventTypeCampaignUpdated, Campaign: &presented})
	}
	return presented, err
}

func skipRecipients(query *gorm.DB) error {
	return query.Model(&Recipient{}).Update("status", RecipientSkipped).Error
}
