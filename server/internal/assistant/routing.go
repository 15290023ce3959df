package assistant

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// routedReply is the reply to a conversation as it was when it was claimed.
type routedReply struct {
	claimed  model.Conversation
	question Question
	reply    Reply
}

// routeReplies is the inbox.Replier's RouteReplies. The model runs outside the conversations' locks.
func (s *Service) routeReplies(ctx context.Context, claimed []model.Conversation) error {
	db, organizationID := s.DB.WithContext(ctx), claimed[0].OrganizationID
	threshold, err := loadThreshold(db, organizationID)
	if err != nil {
		return err
	}
	questionsByID, err := loadQuestions(db, claimed)
	if err != nil {
		return err
	}
	repliesByID := map[uuid.UUID]routedReply{}
	for _, conversation := range claimed {
		question := questionsByID[conversation.ID]
		repliesByID[conversation.ID] = routedReply{claimed: conversation, question: question, reply: s.composeReplyWithFallback(ctx, question, threshold)}
	}
	var autoSendChannelIDs []uuid.UUID
	if err := db.Table("channels").Where("organization_id = ? AND auto_send", organizationID).Pluck("id", &autoSendChannelIDs).Error; err != nil {
		return err
	}
	conversationIDs := api.ToArray(claimed, func(conversation model.Conversation) uuid.UUID { return conversation.ID })
	return s.inbox.ChangeConversations(ctx, organizationID, conversationIDs, func(change *inbox.Change) error {
		current, routed := change.Conversation, repliesByID[change.Conversation.ID]
		if !isClaimCurrent(routed.claimed, *current) {
			return nil
		}
		current.ReplyDueAt = nil
		if current.Mode != api.ConversationModeAI || !slices.Contains(autoSendChannelIDs, current.ChannelID) {
			return nil
		}
		return s.storeReply(change, routed.question, routed.reply)
	})
}

// routeThrottledReplies is routeReplies for a model that uses this instance's CPU.
func (s *Service) routeThrottledReplies(ctx context.Context, claimed []model.Conversation) error {
	return s.Throttle.Run(ctx, claimed[0].OrganizationID, func() error { return s.routeReplies(ctx, claimed) })
}

// isClaimCurrent is false once the customer has written again, or a person has replied or taken over.
func isClaimCurrent(claimed, current model.Conversation) bool {
	return api.ToValue(current.ReplyDueAt).Equal(*claimed.ReplyDueAt) && api.ToValue(current.LastInboundID) == api.ToValue(claimed.LastInboundID)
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
	change.ScheduleDraftObservers(draft)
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
	change.LogAIEvent(model.AIEvent{Kind: api.AIEventKindAutoSent, Confidence: &draft.Confidence, Text: draft.Text, MessageID: &message.ID})
	return nil
}

func openDraft(change *inbox.Change, draft *model.Draft) error {
	if err := change.OpenDraft(draft); err != nil {
		return err
	}
	change.LogAIEvent(model.AIEvent{Kind: api.AIEventKindDrafted, Confidence: &draft.Confidence, Text: draft.Text})
	return nil
}

func queueAnswer(change *inbox.Change, draft model.Draft, origin api.MessageOrigin) (*model.Message, error) {
	answer := model.Answer{InReplyToID: draft.InReplyToID, Question: draft.Question, EntryID: draft.EntryID, IsFallback: isFallbackText(draft.Text)}
	return change.QueueMessage(inbox.Outbound{
		Author: api.MessageAuthorAI, Origin: origin, Text: draft.Text, Details: model.MessageDetails{Answer: &answer},
	})
}
