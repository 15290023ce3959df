package assistant

import (
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/knowledge"
	"karwan/internal/model"
)

// GetDraft returns a draft in any state.
func (s *Service) GetDraft(ctx context.Context, actor model.Actor, draftID uuid.UUID) (api.Draft, error) {
	draft, err := database.GetByID[model.Draft](s.DB.WithContext(ctx), "draft", actor.OrganizationID, draftID)
	return api.ToValue(draft).ToAPI(), err
}

// ApproveDraft sends a pending draft as the AI, and teaches its entry the question.
func (s *Service) ApproveDraft(ctx context.Context, actor model.Actor, draftID uuid.UUID) (api.Message, error) {
	return s.sendDraft(ctx, actor, draftID, api.DraftStateApproved, func(change *inbox.Change, draft model.Draft) (*model.Message, error) {
		if err := s.knowledge.RecordFeedback(change, draft.EntryID, draft.Question, true); err != nil {
			return nil, err
		}
		return queueAnswer(change, draft, api.MessageOriginLive)
	})
}

// EditDraft sends text as actor in place of a pending draft. It teaches nothing: the edit may be a
// correction, and may hold one customer's details.
func (s *Service) EditDraft(ctx context.Context, actor model.Actor, draftID uuid.UUID, text string) (api.Message, error) {
	text, err := apperror.RequireText("text", text)
	if err != nil {
		return api.Message{}, err
	}
	return s.sendDraft(ctx, actor, draftID, api.DraftStateEditedSent, func(change *inbox.Change, _ model.Draft) (*model.Message, error) {
		return change.QueueMessage(inbox.Outbound{Author: api.MessageAuthorUser, UserID: &actor.UserID, Text: text})
	})
}

// DiscardDraft drops a pending draft, and teaches that its entry was wrong for the question.
func (s *Service) DiscardDraft(ctx context.Context, actor model.Actor, draftID uuid.UUID) (api.Draft, error) {
	return s.changePendingDraft(ctx, actor, draftID, func(change *inbox.Change, draft *model.Draft) error {
		closed, err := change.CloseDraft(api.DraftStateDiscarded, &actor.UserID)
		if err != nil {
			return err
		}
		*draft = *closed
		if err := s.knowledge.RecordFeedback(change, draft.EntryID, draft.Question, false); err != nil {
			return err
		}
		change.LogAIEvent(model.AIEvent{Kind: api.AIEventKindDiscarded, Confidence: &draft.Confidence, Text: draft.Text, UserID: &actor.UserID})
		return nil
	})
}

// ChooseDraftAnswer gives a pending draft the answer of another entry, and teaches both entries.
func (s *Service) ChooseDraftAnswer(ctx context.Context, actor model.Actor, draftID, entryID uuid.UUID) (api.Draft, error) {
	return s.changePendingDraft(ctx, actor, draftID, func(change *inbox.Change, draft *model.Draft) error {
		entry, err := knowledge.LoadEntry(change.Tx, actor.OrganizationID, entryID)
		if err != nil {
			return err
		}
		question, err := loadQuestion(change.Tx, *change.Conversation)
		if err != nil {
			return err
		}
		if api.ToValue(draft.EntryID) != entryID {
			if err := s.knowledge.RecordFeedback(change, draft.EntryID, draft.Question, false); err != nil {
				return err
			}
		}
		if err := s.knowledge.RecordFeedback(change, &entryID, draft.Question, true); err != nil {
			return err
		}
		draft.EntryID, draft.EntryTitle = &entry.ID, &entry.Title
		draft.Text, _ = entry.ChooseAnswer(question.Language)
		change.Publish(api.RealtimeEvent{Type: api.RealtimeEventTypeDraftPending, Draft: new(draft.ToAPI())})
		return change.Tx.Select("entry_id", "entry_title", "text").Updates(draft).Error
	})
}

func (s *Service) sendDraft(ctx context.Context, actor model.Actor, draftID uuid.UUID, state api.DraftState, queue func(*inbox.Change, model.Draft) (*model.Message, error)) (api.Message, error) {
	var presented api.Message
	_, err := s.changePendingDraft(ctx, actor, draftID, func(change *inbox.Change, draft *model.Draft) error {
		// Closing comes first, because a person's message discards a draft that is still pending.
		if _, err := change.CloseDraft(state, &actor.UserID); err != nil {
			return err
		}
		message, err := queue(change, *draft)
		if err != nil {
			return err
		}
		if presented, err = change.PresentMessage(message); err != nil {
			return err
		}
		change.LogAIEvent(model.AIEvent{
			Kind: api.AIEventKindApproved, Confidence: &draft.Confidence, Text: message.Text, UserID: &actor.UserID, MessageID: &message.ID,
		})
		return nil
	})
	return presented, err
}

// changePendingDraft runs apply under the conversation's lock, with the draft as it is there.
func (s *Service) changePendingDraft(ctx context.Context, actor model.Actor, draftID uuid.UUID, apply func(*inbox.Change, *model.Draft) error) (api.Draft, error) {
	draft, err := database.GetByID[model.Draft](s.DB.WithContext(ctx), "draft", actor.OrganizationID, draftID)
	if err != nil {
		return api.Draft{}, err
	}
	_, err = s.inbox.ChangeConversation(ctx, actor.OrganizationID, draft.ConversationID, func(change *inbox.Change) error {
		if draft, err = database.GetByID[model.Draft](change.Tx, "draft", actor.OrganizationID, draftID); err != nil {
			return err
		}
		if draft.State != api.DraftStatePending {
			return apperror.New(api.ErrorCodeDraftNotPending, "draft %s must be pending, but is %s", draftID, draft.State)
		}
		return apply(change, draft)
	})
	return api.ToValue(draft).ToAPI(), err
}
