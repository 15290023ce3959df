package inbox

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// The entries of Message.Reactions that are not user IDs.
const (
	customerReactor = "customer"
	// businessReactor reacted in the platform's own app.
	businessReactor = "business"
)

func (s *Service) ingestRevision(ctx context.Context, channelID uuid.UUID, externalID string, received revision) error {
	db, externalID := s.DB.WithContext(ctx), sanitizeExternalID(externalID)
	target, err := findByExternalID(db, channelID, externalID)
	if err != nil {
		return err
	}
	if target == nil {
		return db.Create(&earlyRevision{ID: model.NewID(), ChannelID: channelID, ExternalID: externalID, Revision: received}).Error
	}
	return apperror.IgnoreNotFound(s.changeMessage(ctx, target, func(change *Change, message *model.Message) error {
		isOutbound := message.Direction == api.MessageDirectionOut
		switch {
		case message.DeletedAt != nil:
			return nil
		case received.Reaction != nil:
			return change.applyReaction(message, *received.Reaction)
		case received.Edit != nil && received.Edit.IsEcho == isOutbound:
			return change.applyEdit(message, *received.Edit)
		case received.Deletion != nil && received.Deletion.IsEcho == isOutbound:
			return change.applyDeletion(message)
		}
		return nil
	}))
}

func (c *Change) applyReaction(message *model.Message, reaction channel.Reaction) error {
	if !reaction.IsEcho {
		return c.setReaction(message, customerReactor, reaction.Emoji)
	}
	if slices.ContainsFunc(message.Reactions[reaction.Emoji], func(reactor string) bool { return reactor != customerReactor }) {
		return nil // The echo of a teammate's reaction, which keeps that teammate's ID.
	}
	return c.setReaction(message, businessReactor, reaction.Emoji)
}

func (c *Change) applyEdit(message *model.Message, edit channel.Edit) error {
	if edit.EditedAt.Before(api.ToValue(message.EditedAt)) || edit.Text == message.Text {
		return nil
	}
	if err := c.setText(message, edit.Text, edit.EditedAt); err != nil {
		return err
	}
	return c.rerouteQuestion(message)
}

func (c *Change) applyDeletion(message *model.Message) error {
	if message.Direction == api.MessageDirectionOut {
		return c.markDeleted(message)
	}
	if err := c.rerouteQuestion(message); err != nil {
		return err
	}
	message.AwaitsResponse = false
	if err := c.markDeleted(message); err != nil {
		return err
	}
	if err := c.recomputeWaits(message.CreatedAt); err != nil {
		return err
	}
	if c.Conversation.WaitingSince == nil {
		c.Conversation.ReplyDueAt = nil
	}
	return c.Tx.Exec("UPDATE drafts SET question = '' WHERE conversation_id = ? AND created_at >= ?", message.ConversationID, message.CreatedAt).Error
}

// rerouteQuestion replaces the draft or the due reply when an unanswered customer message changes.
func (c *Change) rerouteQuestion(message *model.Message) error {
	if waitingSince := c.Conversation.WaitingSince; !message.AwaitsResponse || waitingSince == nil || message.CreatedAt.Before(*waitingSince) {
		return nil
	}
	source, err := database.GetByID[model.Channel](c.Tx, "channel", message.OrganizationID, message.ChannelID)
	if err != nil {
		return err
	}
	return c.routeToAI(*source)
}

// setReaction keeps one reaction for the customer and one for the business, as the platforms do.
func (c *Change) setReaction(message *model.Message, reactor, emoji string) error {
	reactions := map[string][]string{}
	for existingEmoji, reactors := range message.Reactions {
		for _, existing := range reactors {
			if (existing == customerReactor) != (reactor == customerReactor) {
				reactions[existingEmoji] = []string{existing}
			}
		}
	}
	if emoji != "" {
		reactions[emoji] = append(reactions[emoji], reactor)
	}
	message.Reactions = reactions
	return c.UpdateMessage(message)
}

func (c *Change) setText(message *model.Message, text string, editedAt time.Time) error {
	message.Text, message.EditedAt = text, &editedAt
	if err := c.UpdateMessage(message); err != nil {
		return err
	}
	return c.refreshSummary()
}

func (c *Change) markDeleted(message *model.Message) error {
	message.DeletedAt = &c.Now
	return c.eraseContent(message)
}
