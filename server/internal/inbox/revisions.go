package inbox

import (
	"context"
	"slices"
	"time"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/language"
	"karwan/internal/model"
)

// The entries of Message.Reactions that are not user IDs.
const (
	customerReactor = "customer"
	// businessReactor reacted in the platform's own app.
	businessReactor = "business"
)

func (s *Service) ingestReaction(ctx context.Context, source model.Channel, reaction channel.Reaction) error {
	emoji := sanitizeLabel(reaction.Emoji)
	return s.changeTarget(ctx, source, reaction.TargetExternalID, func(change *Change, message *model.Message) error {
		if !reaction.IsEcho {
			return change.setReaction(message, customerReactor, emoji)
		}
		if slices.ContainsFunc(message.Reactions[emoji], func(reactor string) bool { return reactor != customerReactor }) {
			return nil // The echo of a teammate's reaction, which keeps that teammate's ID.
		}
		return change.setReaction(message, businessReactor, emoji)
	})
}

func (s *Service) ingestEdit(ctx context.Context, source model.Channel, edit channel.Edit) error {
	text := language.TruncateText(language.SanitizeText(edit.Text), maxTextLength)
	return s.changeTarget(ctx, source, edit.TargetExternalID, func(change *Change, message *model.Message) error {
		editedAt := edit.EditedAt.UTC()
		if edit.EditedAt.Unix() <= 0 || editedAt.After(change.Now.Add(maxClockSkew)) {
			editedAt = change.Now
		}
		isStale := editedAt.Before(api.ToValue(message.EditedAt))
		if edit.IsEcho != (message.Direction == api.MessageDirectionOut) || isStale || text == message.Text {
			return nil
		}
		return change.setText(message, text, editedAt)
	})
}

func (s *Service) ingestDeletion(ctx context.Context, source model.Channel, deletion channel.Deletion) error {
	return s.changeTarget(ctx, source, deletion.TargetExternalID, func(change *Change, message *model.Message) error {
		if deletion.IsEcho != (message.Direction == api.MessageDirectionOut) {
			return nil
		}
		return change.markDeleted(message)
	})
}

// changeTarget runs apply on the message with externalID. It does nothing when that message is
// unknown, as one from before the channel was connected is, or deleted.
func (s *Service) changeTarget(ctx context.Context, source model.Channel, externalID string, apply func(*Change, *model.Message) error) error {
	target, err := findByExternalID(s.DB.WithContext(ctx), source.ID, sanitizeExternalID(externalID))
	if target == nil || err != nil {
		return err
	}
	return apperror.IgnoreNotFound(s.changeMessage(ctx, target, func(change *Change, message *model.Message) error {
		if message.DeletedAt != nil {
			return nil
		}
		return apply(change, message)
	}))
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
