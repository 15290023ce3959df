package inbox

import (
	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/model"
)

// OpenDraft stores draft as the conversation's pending one, superseding any other. It sets the
// draft's IDs, state and creation time. The row is written at the commit, so only a later Change can close it.
func (c *Change) OpenDraft(draft *model.Draft) error {
	if _, err := c.CloseDraft(api.DraftStateSuperseded, nil); err != nil {
		return err
	}
	draft.ID, draft.OrganizationID, draft.ConversationID = model.NewID(), c.Conversation.OrganizationID, c.Conversation.ID
	draft.State, draft.CreatedAt = api.DraftStatePending, c.Now
	c.Conversation.PendingDraftID = &draft.ID
	c.Publish(api.RealtimeEvent{Type: api.RealtimeEventTypeDraftPending, Draft: new(draft.ToAPI())})
	c.transaction.drafts = append(c.transaction.drafts, draft)
	return nil
}

// CloseDraft moves the pending draft to state and returns it, or nil when none is pending.
func (c *Change) CloseDraft(state api.DraftState, decidedBy *uuid.UUID) (*model.Draft, error) {
	if c.Conversation.PendingDraftID == nil {
		return nil, nil
	}
	var draft model.Draft
	err := c.Tx.Raw("UPDATE drafts SET state = ?, decided_by = ? WHERE id = ? RETURNING *",
		state, decidedBy, *c.Conversation.PendingDraftID).Scan(&draft).Error
	if err != nil {
		return nil, err
	}
	c.Conversation.PendingDraftID = nil
	if state == api.DraftStateSuperseded {
		c.Publish(api.RealtimeEvent{Type: api.RealtimeEventTypeDraftSuperseded, Draft: new(draft.ToAPI())})
	}
	return &draft, nil
}

// LogAIEvent adds event to the conversation's AI activity when the Change commits. It sets the event's IDs and time.
func (c *Change) LogAIEvent(event model.AIEvent) {
	event.ID, event.OrganizationID, event.ConversationID = model.NewID(), c.Conversation.OrganizationID, c.Conversation.ID
	event.At = c.Now
	c.transaction.aiEvents = append(c.transaction.aiEvents, &event)
}

// stopAI switches to human mode and cancels the due reply and the pending draft.
func (c *Change) stopAI() error {
	c.Conversation.Mode, c.Conversation.ReplyDueAt = api.ConversationModeHuman, nil
	_, err := c.CloseDraft(api.DraftStateDiscarded, nil)
	return err
}
