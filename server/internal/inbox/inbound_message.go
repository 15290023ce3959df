package inbox

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	// maxExternalIDLength keeps a value within the size that a B-tree index entry allows.
	maxExternalIDLength = 500
	maxLabelLength      = 300
	// Text beyond maxTextLength moves to the full text, which the app loads on request.
	maxTextLength     = 20000
	maxFullTextLength = 500000
	// maxClockSkew is how far a platform's time may run ahead of ours.
	maxClockSkew = time.Minute
)

// sanitizeMessage makes every value of a platform's message storable, so that no message can block its channel.
func sanitizeMessage(inbound channel.InboundMessage, now time.Time) channel.InboundMessage {
	inbound.SentAt = sanitizeTime(inbound.SentAt, now)
	inbound.ContentType = cmp.Or(inbound.ContentType, api.ContentTypeText)
	inbound.ExternalID = sanitizeExternalID(inbound.ExternalID)
	inbound.ReplyToExternalID = sanitizeExternalID(inbound.ReplyToExternalID)
	inbound.ThreadExternalIDs = sanitizeExternalIDs(inbound.ThreadExternalIDs)
	inbound.Customer = channel.Customer{
		ExternalIDs: sanitizeExternalIDs(inbound.Customer.ExternalIDs),
		ProfileName: sanitizeLabel(inbound.Customer.ProfileName),
		Handle:      sanitizeLabel(inbound.Customer.Handle),
		Phone:       sanitizeLabel(inbound.Customer.Phone),
		Email:       sanitizeLabel(inbound.Customer.Email),
	}
	inbound.Subject = sanitizeLabel(inbound.Subject)

	text := language.SanitizeText(inbound.Text)
	if inbound.Text = language.TruncateText(text, maxTextLength); inbound.Text != text {
		inbound.FullText = cmp.Or(inbound.FullText, text)
	}
	inbound.FullText = language.TruncateText(language.SanitizeText(inbound.FullText), maxFullTextLength)
	return sanitizeContent(inbound)
}

func sanitizeContent(inbound channel.InboundMessage) channel.InboundMessage {
	inbound.Attachments = slices.Clone(inbound.Attachments)
	for index := range inbound.Attachments {
		attachment := &inbound.Attachments[index]
		attachment.Name, attachment.MIME = sanitizeLabel(attachment.Name), sanitizeLabel(attachment.MIME)
		attachment.Reference, attachment.RemoteURL = language.SanitizeText(attachment.Reference), sanitizeURL(attachment.RemoteURL)
	}
	inbound.SharedContacts = api.ToArray(inbound.SharedContacts, func(contact api.SharedContact) api.SharedContact {
		return api.SharedContact{Name: sanitizeLabel(contact.Name), Phone: sanitizeLabel(contact.Phone)}
	})
	if inbound.Location != nil {
		location := *inbound.Location
		location.Name, location.Address = sanitizeLabel(location.Name), sanitizeLabel(location.Address)
		inbound.Location = &location
	}
	if ad := inbound.Ad; ad != nil {
		inbound.Ad = &channel.AdReferral{
			ExternalID: sanitizeExternalID(cmp.Or(ad.ExternalID, ad.URL, ad.Headline)),
			Headline:   sanitizeLabel(ad.Headline),
			URL:        sanitizeURL(ad.URL),
		}
	}
	return inbound
}

// sanitizeTime replaces a missing time, or one in the future, with now.
func sanitizeTime(platformTime, now time.Time) time.Time {
	if platformTime.Unix() <= 0 || platformTime.After(now.Add(maxClockSkew)) {
		platformTime = now
	}
	return platformTime.UTC().Truncate(time.Millisecond)
}

func sanitizeExternalID(externalID string) string {
	return language.TruncateText(language.SanitizeText(externalID), maxExternalIDLength)
}

func sanitizeExternalIDs(externalIDs []string) []string {
	var sanitized []string
	for _, externalID := range externalIDs {
		if externalID = sanitizeExternalID(externalID); externalID != "" && !slices.Contains(sanitized, externalID) {
			sanitized = append(sanitized, externalID)
		}
	}
	return sanitized
}

func sanitizeLabel(label string) string {
	return language.TruncateText(strings.TrimSpace(language.SanitizeText(label)), maxLabelLength)
}

// sanitizeURL drops an address that is not a web link, because the app opens it on a tap.
func sanitizeURL(url string) string {
	if !strings.HasPrefix(url, "https://") && !strings.HasPrefix(url, "http://") {
		return ""
	}
	return language.SanitizeText(url)
}

func (c *Change) buildInboundMessage(inbound channel.InboundMessage) (*model.Message, error) {
	message := c.newItem(api.MessageKindMessage)
	message.Direction, message.Author, message.Status = api.MessageDirectionIn, api.MessageAuthorCustomer, api.MessageStatusDelivered
	if inbound.IsEcho {
		message.Direction, message.Author, message.Status = api.MessageDirectionOut, api.MessageAuthorUser, api.MessageStatusSent
		message.Origin = api.MessageOriginEcho
	}
	if inbound.IsHistory {
		message.Origin = api.MessageOriginHistory
	}
	message.AwaitsResponse = !inbound.IsEcho && !inbound.IsHistory && !inbound.IsAutomated
	message.ExternalID, message.CreatedAt = &inbound.ExternalID, inbound.SentAt
	message.ContentType, message.Text, message.Attachments = inbound.ContentType, inbound.Text, inbound.Attachments
	message.Details = model.MessageDetails{
		Location:       inbound.Location,
		SharedContacts: inbound.SharedContacts,
		Subject:        inbound.Subject,
		FullText:       inbound.FullText,
		IsAutomated:    inbound.IsAutomated,
	}
	if err := c.linkQuotedMessage(message, inbound.ReplyToExternalID); err != nil {
		return nil, err
	}
	return message, c.linkAd(message, inbound.Ad)
}

func (c *Change) linkQuotedMessage(message *model.Message, quotedExternalID string) error {
	if quotedExternalID == "" {
		return nil
	}
	quoted, err := findByExternalID(c.Tx, message.ChannelID, quotedExternalID)
	if quoted != nil && quoted.ConversationID == message.ConversationID {
		message.ReplyToID = &quoted.ID
	}
	return err
}

func (c *Change) linkAd(message *model.Message, referral *channel.AdReferral) error {
	if referral == nil || referral.ExternalID == "" {
		return nil
	}
	var ad model.Ad
	err := c.Tx.Raw(`
		INSERT INTO ads (id, organization_id, external_id, headline, url, created_at) VALUES (?, ?, ?, ?, ?, ?)
		ON CONFLICT (organization_id, external_id) DO UPDATE SET
			headline = COALESCE(NULLIF(ads.headline, ''), excluded.headline), url = COALESCE(NULLIF(ads.url, ''), excluded.url)
		RETURNING *`,
		model.NewID(), message.OrganizationID, referral.ExternalID, referral.Headline, referral.URL, c.Now).Scan(&ad).Error
	message.AdID, message.Details.Ad = &ad.ID, new(ad.ToReferral())
	return err
}

// replacePlaceholder gives a stored unsupported message the content of its redelivery. WhatsApp
// sends a message that could not be decrypted again under the same ID.
func (c *Change) replacePlaceholder(source model.Channel, redelivered *model.Message) error {
	stored, err := findByExternalID(c.Tx, redelivered.ChannelID, *redelivered.ExternalID)
	if err != nil || stored == nil || stored.ConversationID != redelivered.ConversationID ||
		stored.ContentType != api.ContentTypeUnsupported || redelivered.ContentType == api.ContentTypeUnsupported {
		return err
	}
	stored.ContentType, stored.Text, stored.ReplyToID = redelivered.ContentType, redelivered.Text, redelivered.ReplyToID
	stored.Attachments, stored.Details = redelivered.Attachments, redelivered.Details
	if err := c.UpdateMessage(stored); err != nil {
		return err
	}
	c.scheduleDownload(stored)
	if err := c.refreshSummary(); err != nil || !stored.AwaitsResponse {
		return err
	}
	c.scheduleObservers(stored.ID)
	if c.Conversation.WaitingSince == nil {
		return nil
	}
	return c.routeToAI(source)
}
