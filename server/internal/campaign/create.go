package campaign

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

const (
	// scheduleTolerance is how far in the past scheduledAt may be, after a slow confirmation or on a phone with a late clock.
	scheduleTolerance = 5 * time.Minute
	maxScheduleDays   = 365
)

// PreviewCampaign counts who can and cannot be reached, and fills the message for one reachable contact.
func (s *Service) PreviewCampaign(ctx context.Context, actor model.Actor, input api.CampaignPreviewInput) (api.CampaignPreview, error) {
	db := s.DB.WithContext(ctx)
	campaign, _, err := s.buildCampaign(ctx, actor, input)
	if err != nil {
		return api.CampaignPreview{}, err
	}
	var groups []struct {
		Exclusion       api.ErrorCode
		ContactCount    int
		SampleContactID uuid.UUID
	}
	err = campaign.selectAudience(db).Group("exclusion").Order("contact_count DESC, exclusion").
		Select("exclusion, count(*) AS contact_count, min(contact_id::text) AS sample_contact_id").Scan(&groups).Error
	if err != nil {
		return api.CampaignPreview{}, err
	}
	preview := api.CampaignPreview{Unreachable: []api.UnreachableCount{}}
	for _, group := range groups {
		if group.Exclusion != "" {
			preview.Unreachable = append(preview.Unreachable, api.UnreachableCount{Code: group.Exclusion, Count: group.ContactCount})
			continue
		}
		contact, err := database.GetByID[model.Contact](db, "contact", actor.OrganizationID, group.SampleContactID)
		if err != nil {
			return preview, err
		}
		preview.ReachableCount, preview.SampleContactName = group.ContactCount, contact.DisplayName
		if campaign.Content.Text != "" {
			preview.SampleText = campaign.Content.fillForContact(*contact).Text
		}
	}
	return preview, nil
}

// CreateCampaign fixes the recipients, and starts or schedules the sending. A repeated input.ClientID returns the first campaign.
func (s *Service) CreateCampaign(ctx context.Context, actor model.Actor, input api.CampaignInput) (api.Campaign, error) {
	findRepeated := func() (*Campaign, error) {
		return database.FindOne[Campaign](s.DB.WithContext(ctx).Where("organization_id = ? AND client_id = ?", actor.OrganizationID, input.ClientID))
	}
	campaign, err := findRepeated()
	if campaign == nil && err == nil {
		campaign, err = s.storeCampaign(ctx, actor, input)
	}
	if database.IsUniqueViolation(err) {
		campaign, err = findRepeated()
	}
	if err != nil {
		return api.Campaign{}, err
	}
	if campaign.State == api.CampaignStateSending {
		s.Jobs.EnqueueOnce(ctx, sendJob, campaign.ChannelID)
	}
	return s.publishCampaign(ctx, actor.OrganizationID, campaign.ID)
}

func (s *Service) storeCampaign(ctx context.Context, actor model.Actor, input api.CampaignInput) (*Campaign, error) {
	campaign, source, err := s.buildCampaign(ctx, actor, api.CampaignPreviewInput{
		ChannelID: input.ChannelID, Audience: input.Audience, ScheduledAt: input.ScheduledAt,
		Subject: input.Subject, Text: input.Text, Template: input.Template,
	})
	if err != nil {
		return nil, err
	}
	campaign.ClientID = input.ClientID
	if campaign.Name, err = apperror.RequireText("name", input.Name); err != nil {
		return nil, err
	}
	if err := campaign.Content.requireComplete(source.Type); err != nil {
		return nil, err
	}
	if source.Status != api.ChannelStatusConnected {
		return nil, apperror.NewForField("channelId", api.ErrorCodeChannelDisconnected, "channel %s must be connected, got status %s", source.ID, source.Status)
	}
	return campaign, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return insertCampaign(tx, campaign) })
}

func insertCampaign(tx *gorm.DB, campaign *Campaign) error {
	if err := tx.Create(campaign).Error; err != nil {
		return err
	}
	result := tx.Exec(`
		INSERT INTO campaign_recipients (campaign_id, contact_id, status)
		SELECT ?, contact_id, 'pending' FROM (?) AS reachable ORDER BY contact_id`, campaign.ID, campaign.selectReachableContacts(tx))
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NewForField("audience", api.ErrorCodeAudienceEmpty, "no contact of audience can be reached on channel %s", campaign.ChannelID)
	}
	return result.Error
}

// buildCampaign returns the unsaved campaign that input describes, and its channel.
func (s *Service) buildCampaign(ctx context.Context, actor model.Actor, input api.CampaignPreviewInput) (*Campaign, *model.Channel, error) {
	db := s.DB.WithContext(ctx)
	source, err := database.GetByID[model.Channel](db, "channel", actor.OrganizationID, input.ChannelID)
	if err != nil {
		return nil, nil, err
	}
	if !channel.GetCapabilities(source.Type).CanRunCampaigns {
		return nil, nil, apperror.NewForField("channelId", api.ErrorCodeActionUnsupported, "a %s channel cannot run campaigns", source.Type)
	}
	if err := requireStages(db, actor.OrganizationID, api.ToValue(input.Audience.StageIds)); err != nil {
		return nil, nil, err
	}
	campaign := &Campaign{
		ID: model.NewID(), OrganizationID: actor.OrganizationID, UserID: actor.UserID,
		ChannelID: source.ID, ChannelType: source.Type, Audience: input.Audience,
	}
	if campaign.State, campaign.ScheduledAt, err = resolveSchedule(input.ScheduledAt, s.Clock.Now()); err != nil {
		return nil, nil, err
	}
	campaign.Content, err = s.buildContent(ctx, *source, input)
	return campaign, source, err
}

func resolveSchedule(scheduledAt *time.Time, now time.Time) (api.CampaignState, time.Time, error) {
	switch {
	case scheduledAt == nil:
		return api.CampaignStateSending, now, nil
	case scheduledAt.Before(now.Add(-scheduleTolerance)) || scheduledAt.After(now.AddDate(0, 0, maxScheduleDays)):
		return "", now, apperror.NewForField("scheduledAt", api.ErrorCodeInvalidRequest,
			"scheduledAt must be within the next %d days, got %s", maxScheduleDays, scheduledAt.Format(time.RFC3339))
	case scheduledAt.After(now):
		return api.CampaignStateScheduled, *scheduledAt, nil
	}
	return api.CampaignStateSending, now, nil
}
