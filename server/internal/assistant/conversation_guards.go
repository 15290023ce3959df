package assistant

import (
	"time"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// replyLimit allows count automatic replies to one contact within any period.
type replyLimit struct {
	count  int
	period time.Duration
}

var (
	chatReplyLimit = replyLimit{count: 12, period: time.Hour}
	// A mail responder can take many minutes for each round of a loop.
	mailReplyLimit = replyLimit{count: 5, period: 24 * time.Hour}
)

// findConversationHold returns why the conversation's state forbids sending draft automatically, or "".
func findConversationHold(change *inbox.Change, draft model.Draft) (api.HoldReason, error) {
	if !change.IsReplyWindowOpen(api.MessageAuthorAI) {
		return api.HoldReasonWindowClosed, nil
	}
	if isRepeated, err := isRepeatedAnswer(change, draft); err != nil || isRepeated {
		return api.HoldReasonRepeatedAnswer, err
	}
	if isLimited, err := isRateLimited(change); err != nil || isLimited {
		return api.HoldReasonRateLimited, err
	}
	return "", nil
}

func isRepeatedAnswer(change *inbox.Change, draft model.Draft) (bool, error) {
	previous, err := database.FindOne[model.Message](change.Tx.Select("text", "details").
		Where("conversation_id = ? AND direction = 'out' AND status <> 'failed' AND origin NOT IN ('campaign', 'away')", change.Conversation.ID).
		Order("created_at DESC, sequence DESC"))
	if previous == nil {
		return false, err
	}
	previousEntryID := api.ToValue(previous.Details.Answer).EntryID
	return previous.Text == draft.Text || (previousEntryID != nil && *previousEntryID == api.ToValue(draft.EntryID)), nil
}

// isRateLimited counts by contact, because a mail responder can open a new conversation with each answer.
func isRateLimited(change *inbox.Change) (bool, error) {
	conversation, limit := change.Conversation, chatReplyLimit
	if conversation.ChannelType == api.ChannelTypeEmail {
		limit = mailReplyLimit
		if err := change.LockContactReplies(); err != nil {
			return false, err
		}
	}
	var replyCount int
	err := change.Tx.Raw(`
		SELECT count(*) FROM conversations JOIN messages ON messages.conversation_id = conversations.id
		WHERE contact_id = ? AND channel_type = ? AND origin = 'automatic' AND NOT removed AND messages.created_at > ?`,
		conversation.ContactID, conversation.ChannelType, change.Now.Add(-limit.period)).Scan(&replyCount).Error
	return replyCount >= limit.count, err
}
