package campaign

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/clock"
	"karwan/internal/database"
	"karwan/internal/jobs"
	"karwan/internal/model"
	"karwan/internal/ratelimit"
)

const (
	// sendJobDuration is how long one job holds a bulk worker. The periodic job enqueues the next one.
	sendJobDuration = 2 * time.Second
	batchInterval   = 100 * time.Millisecond
	// maxQueuedMessages is how many campaign messages of a channel may occupy the live workers that deliver replies.
	maxQueuedMessages = 5
)

// sendJob carries a channel's ID, so a channel's campaigns are sent one after another.
var sendJob = jobs.Type{Name: "campaign:send", Priority: jobs.PriorityBulk}

// messagesPerMinute is at most half of each platform's limit, which leaves the rest to live replies.
// Instagram's is lower still, because its text limit splits a message into several calls.
var messagesPerMinute = map[api.ChannelType]int{
	api.ChannelTypeWhatsappCloud: 1200,
	api.ChannelTypeMessenger:     1200,
	api.ChannelTypeTelegram:      900,
	api.ChannelTypeInstagram:     300,
	api.ChannelTypeEmail:         15,
}

func (s *Service) selectDueCampaigns(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&Campaign{}).Where(`state IN ('scheduled', 'sending') AND scheduled_at <= ?
		AND EXISTS (SELECT FROM channels WHERE channels.id = channel_id AND status = 'connected')`, s.Clock.Now())
}

func (s *Service) enqueueDueCampaigns(ctx context.Context) error {
	var channelIDs []uuid.UUID
	err := s.selectDueCampaigns(ctx).Distinct().Pluck("channel_id", &channelIDs).Error
	for _, channelID := range channelIDs {
		s.Jobs.EnqueueOnce(ctx, sendJob, channelID)
	}
	return err
}

// sendCampaign works on the channel's earliest due campaign for sendJobDuration, and publishes its progress.
func (s *Service) sendCampaign(ctx context.Context, channelID uuid.UUID) error {
	campaign, err := database.FindOne[Campaign](s.selectDueCampaigns(ctx).Where("channel_id = ?", channelID).Order("scheduled_at, id"))
	if campaign == nil || err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Model(campaign).Where("state = 'scheduled'").Update("state", api.CampaignStateSending).Error; err != nil {
		return err
	}
	err = errors.Join(s.queueBatches(ctx, *campaign), s.completeCampaign(ctx, campaign.ID))
	_, publishErr := s.publishCampaign(ctx, campaign.OrganizationID, campaign.ID)
	return errors.Join(err, publishErr)
}

func (s *Service) queueBatches(ctx context.Context, campaign Campaign) error {
	for deadline := time.Now().Add(sendJobDuration); time.Now().Before(deadline); {
		unfinished, err := database.FindOne[Recipient](selectUnfinishedRecipients(s.DB.WithContext(ctx), campaign.ID))
		if unfinished == nil || err != nil {
			return err
		}
		if err := s.queueBatch(ctx, campaign); err != nil && !apperror.HasCode(err, api.ErrorCodeRateLimited) {
			return err
		}
		clock.Sleep(ctx, batchInterval)
	}
	return nil
}

// queueBatch fills the channel's queue up to maxQueuedMessages, and stops with a rate_limited error at the channel's rate.
func (s *Service) queueBatch(ctx context.Context, campaign Campaign) error {
	db := s.DB.WithContext(ctx)
	var recipients []Recipient
	err := db.Raw(`
		SELECT * FROM campaign_recipients WHERE campaign_id = ? AND status = 'pending' ORDER BY id LIMIT GREATEST(0, ? - (
			SELECT count(*) FROM campaign_recipients
			WHERE status = 'queued' AND message_id IS NOT NULL
				AND campaign_id IN (SELECT id FROM campaigns WHERE organization_id = ? AND channel_id = ?)
		))`, campaign.ID, maxQueuedMessages, campaign.OrganizationID, campaign.ChannelID).Scan(&recipients).Error
	if len(recipients) == 0 || err != nil {
		return err
	}
	source, err := database.GetByID[model.Channel](db, "channel", campaign.OrganizationID, campaign.ChannelID)
	if err != nil || source.Status != api.ChannelStatusConnected {
		return err
	}
	limit := ratelimit.Limit{Name: "campaign", Rate: messagesPerMinute[source.Type], Burst: maxQueuedMessages, Period: time.Minute}
	for _, recipient := range recipients {
		if err := s.Limiter.Check(ctx, limit, source.ID.String()); err != nil {
			return err
		}
		if err := s.sendToRecipient(ctx, campaign, *source, recipient); err != nil {
			return err
		}
	}
	return nil
}

// completeCampaign sets the state to completed once no recipient is pending or queued.
func (s *Service) completeCampaign(ctx context.Context, campaignID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	// A queued message that was erased with its contact never gets another status.
	if err := skipRecipients(db.Where("campaign_id = ? AND status = ? AND message_id IS NULL", campaignID, RecipientQueued)); err != nil {
		return err
	}
	return db.Model(&Campaign{ID: campaignID}).Where("state = 'sending' AND NOT EXISTS (?)", selectUnfinishedRecipients(db, campaignID)).
		Update("state", api.CampaignStateCompleted).Error
}

func selectUnfinishedRecipients(db *gorm.DB, campaignID uuid.UUID) *gorm.DB {
	return db.Model(&Recipient{}).Select("id").Where("campaign_id = ? AND status IN ('pending', 'queued')", campaignID)
}
