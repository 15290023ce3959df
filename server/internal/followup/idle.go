package followup

import (
	"context"
	"time"

	"karwan/api"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// returnIdleConversations lets the AI answer a customer who comes back after a silence, unless a
// teammate explicitly took the conversation over.
func (s *Service) returnIdleConversations(ctx context.Context) error {
	return s.visitOrganizations(ctx, "return_to_ai_hours", func(organization model.Organization) error {
		cutoff := s.Clock.Now().Add(-time.Duration(*organization.ReturnToAIHours) * time.Hour)
		idle := s.DB.Where("organization_id = ? AND mode = 'human' AND NOT taken_over AND last_message_at <= ?", organization.ID, cutoff).
			Order("last_message_at DESC")
		return s.changeConversations(ctx, idle, func(change *inbox.Change) error {
			if !change.Conversation.TakenOver && !change.Conversation.LastMessageAt.After(cutoff) {
				change.Conversation.Mode = api.ConversationModeAI
			}
			return nil
		})
	})
}
