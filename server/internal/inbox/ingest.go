package inbox

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/language"
	"karwan/internal/model"
)

// IngestEvents stores what a connector parsed, and commits each event before the next. It is idempotent.
// An error means that PostgreSQL failed, and that the platform must deliver the events again.
func (s *Service) IngestEvents(ctx context.Context, source model.Channel, events ...channel.Event) error {
	var errs []error
	for _, event := range events {
		if err := s.ingestEvent(ctx, source, event); err != nil {
			errs = append(errs, fmt.Errorf("ingest %T on channel %s: %w", event, source.ID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) ingestEvent(ctx context.Context, source model.Channel, event channel.Event) error {
	if message, ok := event.(channel.InboundMessage); ok {
		return s.ingestMessage(ctx, source, sanitizeMessage(message, s.Clock.Now()))
	}
	return s.runWithinIngestLimits(ctx, source.OrganizationID, func() error { return s.ingestMessageUpdate(ctx, source, event) })
}

func (s *Service) runWithinIngestLimits(ctx context.Context, organizationID uuid.UUID, work func() error) error {
	return s.ingestSlots.Run(ctx, organizationID, func() error { return s.Throttle.Run(ctx, organizationID, work) })
}

func (s *Service) ingestMessageUpdate(ctx context.Context, source model.Channel, event channel.Event) error {
	switch event := event.(type) {
	case channel.Receipt:
		return s.ingestReceipt(ctx, source, event)
	case channel.Reaction:
		event.Emoji = sanitizeLabel(event.Emoji)
		return s.ingestRevision(ctx, source.ID, event.TargetExternalID, revision{Reaction: &event})
	case channel.Edit:
		event.Text = language.TruncateText(language.SanitizeText(event.Text), maxTextLength)
		event.EditedAt = sanitizeTime(event.EditedAt, s.Clock.Now())
		return s.ingestRevision(ctx, source.ID, event.TargetExternalID, revision{Edit: &event})
	case channel.Deletion:
		return s.ingestRevision(ctx, source.ID, event.TargetExternalID, revision{Deletion: &event})
	}
	return errors.New("unknown event type")
}

func (s *Service) ingestMessage(ctx context.Context, source model.Channel, inbound channel.InboundMessage) error {
	if inbound.ExternalID == "" || len(inbound.Customer.ExternalIDs) == 0 {
		s.Logger.Warn("skipped a message with no external ID or sender", "channelId", source.ID)
		return nil
	}
	for _, intercept := range s.Interceptors {
		if isConsumed, err := intercept(ctx, source, inbound); isConsumed || err != nil {
			return err
		}
	}
	return s.commitMessage(ctx, source, inbound)
}

// storeInboundMessages stores messages of different conversations, each locked by its change.
func (t *transaction) storeInboundMessages(batch []*ingestion) error {
	var messages []*model.Message
	ingestionsByMessageID := map[uuid.UUID]*ingestion{}
	for _, received := range batch {
		message, err := received.change.prepareInboundMessage(received)
		if err != nil {
			return err
		}
		if message != nil {
			messages, ingestionsByMessageID[message.ID] = append(messages, message), received
		}
	}
	if err := t.insertMessages(messages...); err != nil {
		return err
	}
	for _, message := range messages {
		received := ingestionsByMessageID[message.ID]
		if err := received.change.applyInboundMessage(received.source, received.inbound, message); err != nil {
			return err
		}
	}
	return nil
}

// prepareInboundMessage returns the row to insert, or nil for a redelivery or the echo of a message that Karwan sent.
func (c *Change) prepareInboundMessage(received *ingestion) (*model.Message, error) {
	if received.inbound.IsEcho {
		if isOwn, err := c.matchOwnEcho(received.inbound); isOwn || err != nil {
			return nil, err
		}
	}
	message, err := c.buildInboundMessage(received.inbound)
	if err != nil {
		return nil, err
	}
	if received.isRedelivery {
		return nil, c.replacePlaceholder(received.source, message)
	}
	return message, c.applyResponseExemptions(message)
}

func (c *Change) applyInboundMessage(source model.Channel, inbound channel.InboundMessage, message *model.Message) (err error) {
	switch {
	case inbound.IsHistory:
		c.applyHistoryMessage(message)
	case inbound.IsEcho:
		err = c.applyEcho(message)
	default:
		err = c.applyCustomerMessage(source, inbound.Customer, message)
	}
	if err != nil {
		return err
	}
	c.updateSummary(message)
	c.scheduleDownload(message)
	return nil
}

func (c *Change) applyResponseExemptions(message *model.Message) error {
	for _, checkExemption := range c.service.ResponseExemptions {
		if !message.AwaitsResponse {
			return nil
		}
		isExempt, err := checkExemption(c, *message)
		if err != nil {
			return err
		}
		message.AwaitsResponse = !isExempt
	}
	return nil
}

func (c *Change) applyCustomerMessage(source model.Channel, customer channel.Customer, message *model.Message) error {
	conversation := c.Conversation
	conversation.UnreadCount++
	if conversation.Deleted {
		// Whoever deleted the conversation chose not to answer its earlier messages.
		conversation.Deleted = false
		if err := c.clearWait(message.ID); err != nil {
			return err
		}
	}
	c.scheduleObservers(message.ID)
	if message.Details.IsAutomated {
		return nil
	}

	if !message.CreatedAt.Before(api.ToValue(conversation.LastInboundAt)) {
		conversation.LastInboundAt = &message.CreatedAt
		conversation.RecipientID = customer.ExternalIDs[0]
	}
	if !message.AwaitsResponse {
		return nil
	}
	conversation.LastInboundID = &message.ID
	conversation.AdID = cmp.Or(message.AdID, conversation.AdID)
	conversation.RemindAt, conversation.RemindUserID = nil, nil
	if err := c.routeToAI(source); err != nil {
		return err
	}
	if err := c.removeOvertakenReplies(); err != nil {
		return err
	}
	return c.startWait(message)
}

// recentHistoryPeriod is how recently a person must have answered an imported chat for it to start in human mode.
const recentHistoryPeriod = 7 * 24 * time.Hour

func (c *Change) applyHistoryMessage(message *model.Message) {
	if message.Direction == api.MessageDirectionOut && c.Now.Sub(message.CreatedAt) < recentHistoryPeriod {
		c.Conversation.Mode, c.Conversation.ReplyDueAt = api.ConversationModeHuman, nil
	}
}
