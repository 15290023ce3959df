package inbox

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

var correctionLabel = language.Translation{
	En: "Correction: ", Ar: "تصحيح: ", Ckb: "ڕاستکردنەوە: ", Tr: "Düzeltme: ", Ka: "შესწორება: ",
}

// Outbound is a message to queue.
type Outbound struct {
	Author api.MessageAuthor
	// Origin is live when empty.
	Origin    api.MessageOrigin
	UserID    *uuid.UUID
	ClientID  *uuid.UUID
	Text      string
	FileIDs   []uuid.UUID
	ReplyToID *uuid.UUID
	Details   model.MessageDetails
}

// QueueMessage stores outbound with status queued and delivers it after the commit. It returns a
// window_closed error for free text outside the reply window. A person's message switches the
// conversation to human mode, unless it belongs to a campaign. The insert is queued, so the caller must not modify the result.
func (c *Change) QueueMessage(outbound Outbound) (*model.Message, error) {
	if err := c.checkReplyWindow(outbound.Author, outbound.Details); err != nil {
		return nil, err
	}
	message, err := c.buildOutboundMessage(outbound)
	if err != nil {
		return nil, err
	}
	if message.IsResponse() {
		c.endWait(message)
	}
	if message.IsResponse() && message.Author == api.MessageAuthorUser {
		c.Conversation.LastUserMessageAt, c.Conversation.Deleted = &message.CreatedAt, false
		if err := c.stopAI(); err != nil {
			return nil, err
		}
	}
	c.updateSummary(message)
	c.scheduleDelivery()
	return message, c.addItem(message)
}

// IsReplyWindowOpen reports whether author can send free text now.
func (c *Change) IsReplyWindowOpen(author api.MessageAuthor) bool {
	return channel.GetCapabilities(c.Conversation.ChannelType).IsReplyWindowOpen(c.Conversation.LastInboundAt, author, c.Now)
}

// checkReplyWindow returns a window_closed error for free text outside the window. A template needs none.
func (c *Change) checkReplyWindow(author api.MessageAuthor, details model.MessageDetails) error {
	if details.Template == nil && !c.IsReplyWindowOpen(author) {
		return apperror.New(api.ErrorCodeWindowClosed, "the reply window of conversation %s is closed", c.Conversation.ID)
	}
	return nil
}

func (c *Change) buildOutboundMessage(outbound Outbound) (*model.Message, error) {
	message := c.newItem(api.MessageKindMessage)
	message.Direction, message.Status = api.MessageDirectionOut, api.MessageStatusQueued
	message.Author, message.Origin = outbound.Author, cmp.Or(outbound.Origin, api.MessageOriginLive)
	message.UserID, message.ClientID = outbound.UserID, outbound.ClientID
	message.Text, message.ReplyToID, message.Details = outbound.Text, outbound.ReplyToID, outbound.Details

	attachments, err := c.service.media.Retain(c.Tx, message.OrganizationID, message.ID, outbound.FileIDs)
	switch {
	case err != nil:
		return nil, err
	case len(attachments) > 0:
		message.Attachments, message.ContentType = attachments, api.ContentType(attachments[0].Kind)
	case outbound.Details.Template != nil:
		message.ContentType = api.ContentTypeTemplate
	case language.TrimText(outbound.Text) == "":
		return nil, apperror.NewForField("text", api.ErrorCodeMissingValue, "a message needs text, fileIds or template")
	}
	return message, nil
}

// SendMessage queues a message from actor. A repeated input.ClientID returns the first message.
func (s *Service) SendMessage(ctx context.Context, actor model.Actor, conversationID uuid.UUID, input api.MessageInput) (api.Message, error) {
	outbound := Outbound{
		Author:    api.MessageAuthorUser,
		UserID:    &actor.UserID,
		ClientID:  &input.ClientID,
		Text:      strings.TrimSpace(api.ToValue(input.Text)),
		FileIDs:   api.ToValue(input.FileIds),
		ReplyToID: input.ReplyToID,
	}
	if input.Template != nil {
		if err := s.applyTemplate(ctx, actor.OrganizationID, conversationID, &outbound, *input.Template); err != nil {
			return api.Message{}, err
		}
	}
	return s.addItemOnce(ctx, actor, conversationID, input.ClientID, func(change *Change) (*model.Message, error) {
		if err := change.applyReplyTarget(&outbound, api.ToValue(input.IsCorrection)); err != nil {
			return nil, err
		}
		return change.QueueMessage(outbound)
	})
}

// CreateNote adds a note that only the team sees. A repeated input.ClientID returns the first note.
func (s *Service) CreateNote(ctx context.Context, actor model.Actor, conversationID uuid.UUID, input api.NoteInput) (api.Message, error) {
	text, err := apperror.RequireText("text", input.Text)
	if err != nil {
		return api.Message{}, err
	}
	return s.addItemOnce(ctx, actor, conversationID, input.ClientID, func(change *Change) (*model.Message, error) {
		note := change.newItem(api.MessageKindNote)
		note.UserID, note.ClientID, note.Text = &actor.UserID, &input.ClientID, text
		return note, change.addItem(note)
	})
}

func (s *Service) addItemOnce(ctx context.Context, actor model.Actor, conversationID, clientID uuid.UUID, addItem func(*Change) (*model.Message, error)) (api.Message, error) {
	var presented api.Message
	_, err := s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		item, err := findByClientID(change.Tx, conversationID, clientID)
		if item == nil && err == nil {
			item, err = addItem(change)
		}
		if err != nil {
			return err
		}
		presented, err = change.PresentMessage(item)
		return err
	})
	return presented, err
}

func findByClientID(db *gorm.DB, conversationID, clientID uuid.UUID) (*model.Message, error) {
	return database.FindOne[model.Message](db.Where("conversation_id = ? AND client_id = ?", conversationID, clientID))
}

// applyTemplate reads the template from the platform, so it runs before the conversation is locked.
func (s *Service) applyTemplate(ctx context.Context, organizationID, conversationID uuid.UUID, outbound *Outbound, input api.TemplateInput) error {
	if outbound.Text != "" || len(outbound.FileIDs) > 0 {
		return apperror.NewForField("template", api.ErrorCodeInvalidRequest, "template cannot be combined with text or fileIds")
	}
	conversation, err := getConversation(s.DB.WithContext(ctx), organizationID, conversationID)
	if err != nil {
		return err
	}
	if sent, err := findByClientID(s.DB.WithContext(ctx), conversationID, *outbound.ClientID); sent != nil || err != nil {
		return err // A repeated request gets the first result, even when the platform is down.
	}
	ctx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	template, err := s.channels.FindTemplate(ctx, organizationID, conversation.ChannelID, input)
	if err != nil {
		return err
	}
	outbound.Text, outbound.Details.Template = channel.RenderTemplate(template, input.Values), &input
	return nil
}

// applyReplyTarget checks that the quoted message allows a reply or a correction, and labels a correction.
func (c *Change) applyReplyTarget(outbound *Outbound, isCorrection bool) error {
	if outbound.ReplyToID == nil {
		if isCorrection {
			return apperror.NewForField("replyToId", api.ErrorCodeMissingValue, "isCorrection needs replyToId")
		}
		return nil
	}
	quoted, err := getMessage(c.Tx.Where("conversation_id = ? AND kind = 'message'", c.Conversation.ID),
		c.Conversation.OrganizationID, *outbound.ReplyToID)
	if err != nil || !isCorrection {
		return err
	}
	outbound.Details.CorrectionLabel = correctionLabel.Localize(language.DetectLocale(outbound.Text, c.Conversation.Language))
	return checkAction(c.Conversation.ChannelType, *quoted, api.MessageActionTypeCorrect, c.Now)
}
