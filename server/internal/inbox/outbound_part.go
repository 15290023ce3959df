package inbox

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/media"
	"karwan/internal/model"
)

const maxThreadReferences = 20

func splitMessage(channelType api.ChannelType, message *model.Message) []channel.Part {
	if message.Details.Template != nil {
		return []channel.Part{{Text: message.Text}}
	}
	return channel.GetCapabilities(channelType).SplitMessage(message.Details.CorrectionLabel+message.Text, message.Attachments)
}

// buildPartKey returns the OutboundMessage.Key of the message's next part.
func buildPartKey(message *model.Message) string {
	return message.ID.String() + "." + strconv.Itoa(message.Details.ResendCount) + "." + strconv.Itoa(message.SentPartCount)
}

func parsePartKey(key string) (messageID uuid.UUID, ok bool) {
	prefix, _, _ := strings.Cut(key, ".")
	messageID, err := uuid.Parse(prefix)
	return messageID, err == nil
}

// sendPart calls the platform with the claimed message's next part.
func (s *Service) sendPart(ctx context.Context, claimed *claim) (source model.Channel, externalID string, failure *channel.Error) {
	ctx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	account, connector, err := s.channels.OpenChannel(ctx, claimed.message.OrganizationID, claimed.message.ChannelID)
	if err != nil {
		return account.Channel, "", classifyPreparationError(err)
	}
	outbound, err := s.buildOutboundPart(ctx, claimed)
	if err != nil {
		return account.Channel, "", classifyPreparationError(err)
	}
	if externalID, err = connector.SendMessage(ctx, account, outbound); err != nil {
		return account.Channel, "", channel.ClassifyError(err)
	}
	return account.Channel, externalID, nil
}

// classifyPreparationError treats a failure before the platform is called as retryable, unless it has a class.
func classifyPreparationError(err error) *channel.Error {
	if failure, ok := errors.AsType[*channel.Error](err); ok {
		return failure
	}
	return channel.NewError(channel.ClassRetryable, api.ErrorCodeUnavailable, "%v", err)
}

func (s *Service) buildOutboundPart(ctx context.Context, claimed *claim) (channel.OutboundMessage, error) {
	conversation, message := claimed.conversation, &claimed.message
	capabilities := channel.GetCapabilities(conversation.ChannelType)
	part := splitMessage(conversation.ChannelType, message)[message.SentPartCount]
	outbound := channel.OutboundMessage{
		Key:            buildPartKey(message),
		RecipientID:    conversation.RecipientID,
		Text:           part.Text,
		Template:       message.Details.Template,
		Origin:         message.Origin,
		Subject:        conversation.Subject,
		UnsubscribeURL: message.Details.UnsubscribeURL,
		NeedsHumanAgentTag: message.Author == api.MessageAuthorUser && message.Origin == api.MessageOriginLive &&
			!capabilities.IsReplyWindowOpen(conversation.LastInboundAt, api.MessageAuthorAI, s.Clock.Now()),
	}
	for _, attachment := range part.Attachments {
		file, err := s.loadOutboundFile(ctx, message.OrganizationID, attachment, capabilities)
		if err != nil {
			return outbound, err
		}
		outbound.Files = append(outbound.Files, file)
	}
	var err error
	if outbound.ReplyTo, err = s.findReplyTarget(ctx, claimed); err != nil || !capabilities.HasThreads {
		return outbound, err
	}
	outbound.ThreadExternalIDs, err = s.listThreadExternalIDs(ctx, conversation.ID)
	return outbound, err
}

func (s *Service) loadOutboundFile(ctx context.Context, organizationID uuid.UUID, attachment model.Attachment, capabilities channel.Capabilities) (channel.OutboundFile, error) {
	file := channel.OutboundFile{
		Kind: attachment.Kind, MIME: attachment.MIME, Name: attachment.Name, DurationMs: attachment.DurationMs,
		URL: s.media.BuildURL(*attachment.FileID),
	}
	var err error
	if attachment.Kind == api.AttachmentKindVoice && capabilities.NeedsOpusVoice {
		file.MIME, file.Name = media.OpusMIME, "voice.ogg"
		file.Content, err = s.media.ReadFileAsOpus(ctx, organizationID, *attachment.FileID)
	} else {
		file.Content, err = s.media.ReadFile(organizationID, *attachment.FileID)
	}
	switch {
	case apperror.HasCode(err, api.ErrorCodeTranscoderUnavailable):
		return file, channel.NewError(channel.ClassPermanent, api.ErrorCodeTranscoderUnavailable, "%v", err)
	case errors.Is(err, context.DeadlineExceeded):
		return file, err // Every transcoder was busy, so the send is retried.
	case err != nil:
		return file, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "read file %s: %v", *attachment.FileID, err)
	}
	return file, nil
}

// findReplyTarget returns the message that the first part quotes, when it is still on the platform.
func (s *Service) findReplyTarget(ctx context.Context, claimed *claim) (*channel.Target, error) {
	if claimed.message.ReplyToID == nil || claimed.message.SentPartCount > 0 {
		return nil, nil
	}
	quoted, err := database.FindOne[model.Message](
		s.DB.WithContext(ctx).Where("id = ? AND external_id IS NOT NULL AND deleted_at IS NULL", *claimed.message.ReplyToID))
	if quoted == nil || err != nil {
		return nil, err
	}
	return new(newTarget(&claimed.conversation, quoted, *quoted.ExternalID)), nil
}

func (s *Service) listThreadExternalIDs(ctx context.Context, conversationID uuid.UUID) ([]string, error) {
	var externalIDs []string
	err := s.DB.WithContext(ctx).Model(&model.Message{}).
		Where("conversation_id = ? AND external_id IS NOT NULL AND status <> 'failed'", conversationID).
		Order("created_at DESC, sequence DESC").Limit(maxThreadReferences).Pluck("external_id", &externalIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the thread of conversation %s: %w", conversationID, err)
	}
	slices.Reverse(externalIDs)
	return externalIDs, nil
}

func newTarget(conversation *model.Conversation, message *model.Message, externalID string) channel.Target {
	return channel.Target{
		RecipientID:   conversation.RecipientID,
		ExternalID:    externalID,
		IsOutbound:    message.Direction == api.MessageDirectionOut,
		HasAttachment: len(message.Attachments) > 0,
		Text:          message.Text,
	}
}
