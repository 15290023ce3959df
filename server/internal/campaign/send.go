package campaign

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// errRecipientChanged rolls back the conversation created for a recipient that another worker, a
// cancellation or a merge has changed in the meantime.
var errRecipientChanged = errors.New("the recipient is no longer pending for this contact")

// exclusionCodes are the refusals that skip a recipient. Any other error leaves it pending for the next job.
var exclusionCodes = []api.ErrorCode{
	api.ErrorCodeNotFound, api.ErrorCodeAddressMissing, api.ErrorCodeOptedOut, api.ErrorCodeWindowClosed, api.ErrorCodeDuplicate,
}

// sendToRecipient queues the message of a pending recipient, or skips a recipient who can no longer be reached.
func (s *Service) sendToRecipient(ctx context.Context, campaign Campaign, source model.Channel, recipient Recipient) error {
	err := s.queueMessage(ctx, campaign, source, recipient)
	if errors.Is(err, errRecipientChanged) {
		return nil
	}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && slices.Contains(exclusionCodes, refusal.Code) {
		return skipRecipients(recipient.selectUnchanged(s.DB.WithContext(ctx)))
	}
	return err
}

// queueMessage stores the message and marks the recipient in one transaction, so that neither a
// restart nor a second instance can send it twice.
func (s *Service) queueMessage(ctx context.Context, campaign Campaign, source model.Channel, recipient Recipient) error {
	contact, err := database.GetByID[model.Contact](s.DB.WithContext(ctx), "contact", campaign.OrganizationID, api.ToValue(recipient.ContactID))
	if err != nil {
		return err
	}
	content := campaign.Content.fillForContact(*contact)
	outbound := inbox.Outbound{
		Author: api.MessageAuthorUser, Origin: api.MessageOriginCampaign, UserID: &campaign.UserID,
		Text: content.Text, Details: model.MessageDetails{Template: content.Template},
	}
	if source.Type == api.ChannelTypeEmail {
		outbound.Details.UnsubscribeURL = s.buildUnsubscribeURL(recipient.ID)
	}
	_, err = s.inbox.ChangeContactConversation(ctx, source, contact.ID, content.Subject, func(change *inbox.Change) error {
		locked, err := database.FindOne[Recipient](recipient.selectUnchanged(change.Tx).Clauses(database.UpdateLock))
		if locked == nil || err != nil {
			return cmp.Or(err, errRecipientChanged)
		}
		if err := requireReachable(change, campaign, contact.ID); err != nil {
			return err
		}
		message, err := change.QueueMessage(outbound)
		if err != nil {
			return err
		}
		return change.Tx.Model(locked).Updates(Recipient{
			Status: RecipientQueued, ConversationID: &message.ConversationID, MessageID: &message.ID, QueuedAt: &message.CreatedAt,
		}).Error
	})
	return err
}

func (r Recipient) selectUnchanged(db *gorm.DB) *gorm.DB {
	return db.Where("id = ? AND status = ? AND contact_id IS NOT DISTINCT FROM ?", r.ID, r.Status, r.ContactID)
}

// requireReachable repeats the audience's checks at the time of sending.
func requireReachable(change *inbox.Change, campaign Campaign, contactID uuid.UUID) error {
	// A campaign is automated, so it never has the longer window that Meta allows a person.
	if campaign.Content.Template == nil && !change.IsReplyWindowOpen(api.MessageAuthorAI) {
		return apperror.New(api.ErrorCodeWindowClosed, "the reply window of conversation %s is closed", change.Conversation.ID)
	}
	var state struct{ IsOptedOut, IsDuplicate bool }
	// Where two contacts share a phone, the conversation can belong to the other one.
	contactIDs := []uuid.UUID{contactID, change.Conversation.ContactID}
	err := change.Tx.Raw(`
		SELECT EXISTS (SELECT FROM contacts WHERE id IN ? AND ?) AS is_opted_out,
			EXISTS (SELECT FROM campaign_recipients WHERE contact_id IN ? AND campaign_id = ? AND message_id IS NOT NULL) AS is_duplicate`,
		contactIDs, campaign.buildOptOutCondition(), contactIDs, campaign.ID).Scan(&state).Error
	switch {
	case state.IsOptedOut:
		return apperror.New(api.ErrorCodeOptedOut, "contact %s has opted out", contactID)
	case state.IsDuplicate:
		return apperror.New(api.ErrorCodeDuplicate, "contact %s already has a message of campaign %s", contactID, campaign.ID)
	}
	return err
}
