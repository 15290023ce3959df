package assistant

import (
	"context"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// routeReply is the inbox.Replier. The model runs outside the conversation's lock.
func (s *Service) routeReply(ctx context.Context, claimed model.Conversation) error {
	question, err := loadQuestion(s.DB.WithContext(ctx), claimed)
	if err != nil {
		return err
	}
	reply, err := s.composeReply(ctx, question)
	if err != nil {
		return err
	}
	_, err = s.inbox.ChangeConversation(ctx, claimed.OrganizationID, claimed.ID, func(change *inbox.Change) error {
		if !isClaimCurrent(claimed, *change.Conversation) {
			return nil
		}
		change.Conversation.ReplyDueAt = nil
		if isActive, err := isAIActive(change); err != nil || !isActive {
			return err
		}
		return s.storeReply(change, question, reply)
	})
	return apperror.IgnoreNotFound(err)
}

// isClaimCurrent is false once the customer has written again, or a person has replied or taken over.
func isClaimCurrent(claimed, current model.Conversation) bool {
	return api.ToValue(current.ReplyDueAt).Equal(*claimed.ReplyDueAt) && api.ToValue(current.LastInboundID) == api.ToValue(claimed.LastInboundID)
}

func isAIActive(change *inbox.Change) (bool, error) {
	var source model.Channel
	err := change.Tx.Select("auto_send").Take(&source, "id = ?", change.Conversation.ChannelID).Error
	return source.AutoSend && change.Conversation.Mode == api.ConversationModeAI, err
}

func (s *Service) storeReply(change *inbox.Change, question Question, reply Reply) (err error) {
	rememberLanguage(change, question)
	draft := buildDraft(question, reply)
	draft.InReplyToID = api.ToValue(change.Conversation.LastInboundID)
	if draft.HoldReason == "" {
		if draft.HoldReason, err = findConversationHold(change, draft); err != nil {
			return err
		}
		if draft.HoldReason == "" {
			return sendAutomatically(change, draft)
		}
		draft.Question = "" // The entry fits, so discarding this draft is no lesson.
	}
	if err := openDraft(change, &draft); err != nil {
		return err
	}
	for _, hook := range s.DraftHooks {
		if err := hook(change, draft); err != nil {
			return err
		}
	}
	return nil
}

func rememberLanguage(change *inbox.Change, question Question) {
	if question.Language.IsCertain() {
		change.Conversation.Language = question.Language.Locale
	}
}

func sendAutomatically(change *inbox.Change, draft model.Draft) error {
	message, err := queueAnswer(change, draft, api.MessageOriginAutomatic)
	if err != nil {
		return err
	}
	return change.LogAIEvent(model.AIEvent{Kind: api.AIEventKindAutoSent, Confidence: &draft.Confidence, Text: draft.Text, MessageID: &message.ID})
}

func openDraft(change *inbox.Change, draft *model.Draft) error {
	if err := change.OpenDraft(draft); err != nil {
		return err
	}
	return change.LogAIEvent(model.AIEvent{Kind: api.AIEventKindDrafted, Confidence: &draft.Confidence, Text: draft.Text})
}

func queueAnswer(change *inbox.Change, draft model.Draft, origin api.MessageOrigin) (*model.Message, error) {
	answer := model.Answer{InReplyToID: draft.InReplyToID, Question: draft.Question, EntryID: draft.EntryID, IsFallback: isFallbackText(draft.Text)}
	return change.QueueMessage(inbox.Outbound{
		Author: api.MessageAuthorAI, Origin: origin, Text: draft.Text, Details: model.MessageDetails{Answer: &answer},
	})
}
