package inbox

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/rivo/uniseg"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/model"
)

// platformAction is an allowed action on a message, with what is needed to call its platform.
// The platform is called outside any transaction, and the message changes only when it agrees.
type platformAction struct {
	actionType api.MessageActionType
	message    *model.Message
	account    channel.Account
	connector  channel.Connector
	// targets are the message's parts, in order.
	targets []channel.Target
}

// EditMessage replaces the text of a sent message for the customer and the team.
func (s *Service) EditMessage(ctx context.Context, actor model.Actor, messageID uuid.UUID, text string) (api.Message, error) {
	text, err := apperror.RequireText("text", text)
	if err != nil {
		return api.Message{}, err
	}
	action, err := s.prepareAction(ctx, actor, messageID, api.MessageActionTypeEdit)
	if err != nil {
		return api.Message{}, err
	}
	capabilities := channel.GetCapabilities(action.account.Type)
	parts := splitMessage(action.account.Type, action.message)
	target, maxLength := action.targets[len(action.targets)-1], capabilities.MaxTextLength
	if target.HasAttachment = len(parts[len(parts)-1].Attachments) > 0; target.HasAttachment {
		maxLength = capabilities.MaxCaptionLength
	}
	if length := capabilities.MeasureText(text); length > maxLength {
		return api.Message{}, apperror.NewForField("text", api.ErrorCodeValueTooLong, "text must be at most %d characters, got %d", maxLength, length)
	}
	return s.runAction(ctx, action,
		func(ctx context.Context) error {
			return action.connector.(channel.Editor).EditMessage(ctx, action.account, target, text)
		},
		func(change *Change, message *model.Message) error { return change.setText(message, text, change.Now) })
}

// DeleteMessage deletes a sent message for the customer and the team, or removes a failed one.
func (s *Service) DeleteMessage(ctx context.Context, actor model.Actor, messageID uuid.UUID) (api.Message, error) {
	current, err := s.ChangeMessage(ctx, actor.OrganizationID, messageID, func(change *Change, message *model.Message) error {
		if message.Status != api.MessageStatusFailed {
			return nil
		}
		return change.removeMessage(message)
	})
	if err != nil || current.ContentType == api.ContentTypeDeleted {
		return current, err
	}
	action, err := s.prepareAction(ctx, actor, messageID, api.MessageActionTypeDelete)
	if err != nil {
		return api.Message{}, err
	}
	return s.runAction(ctx, action, func(ctx context.Context) error {
		for _, target := range action.targets {
			if err := action.connector.(channel.Editor).DeleteMessage(ctx, action.account, target); err != nil {
				return err
			}
		}
		return nil
	}, (*Change).markDeleted)
}

// SetReaction replaces the business's reaction to a message. An empty emoji removes it.
func (s *Service) SetReaction(ctx context.Context, actor model.Actor, messageID uuid.UUID, emoji string) (api.Message, error) {
	// Every emoji is one grapheme cluster of at least three bytes.
	if emoji != "" && (uniseg.GraphemeClusterCount(emoji) != 1 || len(emoji) < 3) {
		return api.Message{}, apperror.NewForField("emoji", api.ErrorCodeInvalidRequest, "emoji must be a single emoji")
	}
	action, err := s.prepareAction(ctx, actor, messageID, api.MessageActionTypeReact)
	if err != nil {
		return api.Message{}, err
	}
	return s.runAction(ctx, action,
		func(ctx context.Context) error {
			return action.connector.(channel.Reactor).SetReaction(ctx, action.account, action.targets[0], emoji)
		},
		func(change *Change, message *model.Message) error {
			return change.setReaction(message, actor.UserID.String(), emoji)
		})
}

func (s *Service) prepareAction(ctx context.Context, actor model.Actor, messageID uuid.UUID, actionType api.MessageActionType) (*platformAction, error) {
	db := s.DB.WithContext(ctx)
	message, err := getMessage(db, actor.OrganizationID, messageID)
	if err != nil {
		return nil, err
	}
	conversation, err := getConversation(db, actor.OrganizationID, message.ConversationID)
	if err != nil {
		return nil, err
	}
	if err := checkAction(conversation.ChannelType, *message, actionType, s.Clock.Now()); err != nil {
		return nil, err
	}
	var laterExternalIDs []string
	err = db.Raw("SELECT external_id FROM message_parts WHERE message_id = ? AND part_index > 0 ORDER BY part_index", messageID).
		Scan(&laterExternalIDs).Error
	if err != nil {
		return nil, err
	}
	action := &platformAction{actionType: actionType, message: message}
	for _, externalID := range append([]string{*message.ExternalID}, laterExternalIDs...) {
		action.targets = append(action.targets, newTarget(conversation, message, externalID))
	}
	action.account, action.connector, err = s.channels.OpenChannel(ctx, actor.OrganizationID, message.ChannelID)
	return action, err
}

func (s *Service) runAction(ctx context.Context, action *platformAction, callPlatform func(context.Context) error, apply func(*Change, *model.Message) error) (api.Message, error) {
	// Once the platform is called, the stored message must follow it even if the client goes away.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), platformTimeout)
	defer cancel()
	if err := callPlatform(ctx); err != nil {
		failure := channel.ClassifyError(err)
		if failure.Class == channel.ClassPermanent && failure.Code != api.ErrorCodeWindowClosed {
			return api.Message{}, apperror.New(refusalCodes[action.actionType], "the platform refused the %s: %v", action.actionType, failure)
		}
		return api.Message{}, errors.Join(failure, s.channels.ReportError(ctx, action.account.Channel, failure))
	}
	return s.ChangeMessage(ctx, action.message.OrganizationID, action.message.ID, func(change *Change, message *model.Message) error {
		if message.DeletedAt != nil {
			return nil
		}
		return apply(change, message)
	})
}
