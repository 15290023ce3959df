package assistant

import (
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// SuggestReply drafts a reply to the latest customer messages, whatever the mode, and sends nothing.
func (s *Service) SuggestReply(ctx context.Context, actor model.Actor, conversationID uuid.UUID) (api.Draft, error) {
	db := s.DB.WithContext(ctx)
	conversation, err := database.GetByID[model.Conversation](db, "conversation", actor.OrganizationID, conversationID)
	if err != nil {
		return api.Draft{}, err
	}
	if conversation.LastInboundID == nil {
		return api.Draft{}, apperror.New(api.ErrorCodeNoCustomerMessage, "conversation %s has no customer message to reply to", conversationID)
	}
	question, err := loadQuestion(db, *conversation)
	if err != nil {
		return api.Draft{}, err
	}
	reply, err := s.composeReply(ctx, question)
	if err != nil {
		return api.Draft{}, err
	}
	draft := buildDraft(question, reply)
	draft.InReplyToID = *conversation.LastInboundID
	if draft.HoldReason != api.HoldReasonUngrounded { // The reviewer must still see this warning.
		draft.HoldReason = api.HoldReasonSuggestion
	}
	_, err = s.inbox.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *inbox.Change) error {
		if api.ToValue(change.Conversation.LastInboundID) != draft.InReplyToID {
			return apperror.New(api.ErrorCodeConflict, "conversation %s received a message while the suggestion was written", conversationID)
		}
		change.Conversation.ReplyDueAt = nil // The suggestion takes the place of a reply that was still due.
		rememberLanguage(change, question)
		return openDraft(change, &draft)
	})
	return draft.ToAPI(), err
}
