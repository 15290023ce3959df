package campaign

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// replyAttributionPeriod is how long after a campaign's message the customer's first message counts as a reply.
const replyAttributionPeriod = 7 * 24 * time.Hour

// delivery is a recipient whose message was queued or sent.
type delivery struct {
	Recipient
	ChannelID uuid.UUID
}

// IsOptOut is the inbox.ResponseExemption that keeps the AI from answering a stop word.
func IsOptOut(change *inbox.Change, message model.Message) (bool, error) {
	command := parseCommand(message, change.Conversation.ChannelType)
	if !slices.Contains(stopWords, command) && !slices.Contains(cancelWords, command) {
		return false, nil
	}
	received := inbox.CustomerMessage{Message: message, Conversation: *change.Conversation}
	deliveries, err := listDeliveries(change.Tx, []inbox.CustomerMessage{received})
	answered := findPrecedingDelivery(deliveries, received)
	return answered != nil && answered.isOptOut(received), err
}

// ObserveMessages is the inbox.Observer that records replies to campaigns and opts contacts out.
func (s *Service) ObserveMessages(ctx context.Context, messages []inbox.CustomerMessage) error {
	organizationID := messages[0].Message.OrganizationID
	deliveries, err := listDeliveries(s.DB.WithContext(ctx), messages)
	answeredCampaignIDs := map[uuid.UUID]bool{}
	for _, received := range messages {
		answered := findPrecedingDelivery(deliveries, received)
		switch {
		case answered == nil || received.Message.Details.IsAutomated:
		case answered.isOptOut(received):
			err = errors.Join(err, s.optOutContact(ctx, organizationID, received.Conversation.ContactID))
		case answered.isFirstReply(received.Message):
			answered.RepliedAt, answeredCampaignIDs[answered.CampaignID] = &received.Message.CreatedAt, true
			err = errors.Join(err, s.recordReply(ctx, answered.Recipient, received.Conversation))
		}
	}
	for campaignID := range answeredCampaignIDs {
		_, publishErr := s.publishCampaign(ctx, organizationID, campaignID)
		err = errors.Join(err, publishErr)
	}
	return err
}

// listDeliveries returns the deliveries to the senders of one organization's messages, latest first.
func listDeliveries(db *gorm.DB, messages []inbox.CustomerMessage) ([]delivery, error) {
	contactIDs := api.ToArray(messages, func(received inbox.CustomerMessage) uuid.UUID { return received.Conversation.ContactID })
	var deliveries []delivery
	err := db.Raw(`
		SELECT campaign_recipients.*, channel_id FROM campaign_recipients JOIN campaigns ON campaigns.id = campaign_id
		WHERE organization_id = ? AND contact_id = ANY (?) AND status IN ('queued', 'sent')
		ORDER BY queued_at DESC, campaign_recipients.id DESC`, messages[0].Message.OrganizationID, database.BuildUUIDArray(contactIDs)).Scan(&deliveries).Error
	return deliveries, err
}

// findPrecedingDelivery matches by contact and channel, since an e-mail reply can start a new conversation.
func findPrecedingDelivery(deliveries []delivery, received inbox.CustomerMessage) *delivery {
	for index, candidate := range deliveries {
		if *candidate.ContactID == received.Conversation.ContactID && candidate.ChannelID == received.Conversation.ChannelID &&
			!candidate.QueuedAt.After(received.Message.CreatedAt) {
			return &deliveries[index]
		}
	}
	return nil
}

func (d delivery) isOptOut(received inbox.CustomerMessage) bool {
	command := parseCommand(received.Message, received.Conversation.ChannelType)
	return slices.Contains(stopWords, command) || (slices.Contains(cancelWords, command) && d.isFirstReply(received.Message))
}

func (d delivery) isFirstReply(message model.Message) bool {
	return d.RepliedAt == nil && message.CreatedAt.Sub(*d.QueuedAt) <= replyAttributionPeriod
}

func (s *Service) recordReply(ctx context.Context, recipient Recipient, conversation model.Conversation) error {
	_, err := s.inbox.ChangeConversation(ctx, conversation.OrganizationID, conversation.ID, func(change *inbox.Change) error {
		change.Conversation.SourceCampaignID = &recipient.CampaignID
		return change.Tx.Model(&recipient).Where("replied_at IS NULL").Update("replied_at", recipient.RepliedAt).Error
	})
	return apperror.IgnoreNotFound(err)
}
