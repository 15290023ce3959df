package campaign

import (
	"context"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
)

const signaturePurpose = "unsubscribe"

// Subscription is what an unsubscribe link refers to.
type Subscription struct {
	OrganizationID   uuid.UUID
	OrganizationName string
	// ContactID is nil, and IsOptedOut true, once the contact is erased.
	ContactID    *uuid.UUID
	IsOptedOut   bool
	CampaignText string
}

// buildUnsubscribeURL signs the recipient instead of the contact, so that the link survives a merge.
func (s *Service) buildUnsubscribeURL(recipientID int64) string {
	payload := strconv.FormatInt(recipientID, 10)
	return s.PublicURL + "/unsubscribe/" + payload + "." + s.Keys.Sign(signaturePurpose, payload)
}

// GetSubscription changes nothing, because mail scanners open every link. A wrong token is a not_found error.
func (s *Service) GetSubscription(ctx context.Context, token string) (Subscription, error) {
	var subscription Subscription
	recipientID, signature, _ := strings.Cut(token, ".")
	if !s.Keys.Verify(signaturePurpose, recipientID, signature) {
		return subscription, apperror.New(api.ErrorCodeNotFound, "the signature of the unsubscribe token is invalid")
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT campaigns.organization_id, organizations.name AS organization_name, contact_id,
			COALESCE(contacts.opted_out, true) AS is_opted_out, campaigns.content ->> 'text' AS campaign_text
		FROM campaign_recipients
		JOIN campaigns ON campaigns.id = campaign_id
		JOIN organizations ON organizations.id = campaigns.organization_id
		LEFT JOIN contacts ON contacts.id = contact_id
		WHERE campaign_recipients.id = ?`, recipientID).Take(&subscription).Error
	return subscription, err
}

// Unsubscribe opts out the contact that token refers to.
func (s *Service) Unsubscribe(ctx context.Context, token string) (Subscription, error) {
	subscription, err := s.GetSubscription(ctx, token)
	if err != nil || subscription.IsOptedOut {
		return subscription, err
	}
	subscription.IsOptedOut = true
	return subscription, s.optOutContact(ctx, subscription.OrganizationID, *subscription.ContactID)
}
