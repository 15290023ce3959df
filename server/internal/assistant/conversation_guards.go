package assistant

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	limit := chatReplyLimit
	if change.Conversation.ChannelType == api.ChannelTypeEmail {
		limit = mailReplyLimit
		change.LockContactReplies()
	}
	history, err := loadReplyHistory(change, limit.period)
	switch {
	case err != nil:
		return "", err
	case api.ToValue(history.LastText) == draft.Text, history.LastEntryID != nil && *history.LastEntryID == api.ToValue(draft.EntryID):
		return api.HoldReasonRepeatedAnswer, nil
	case history.AutomaticReplyCount >= limit.count:
		return api.HoldReasonRateLimited, nil
	}
	return "", nil
}

// replyHistory is a conversation's last response, and the number of its contact's recent automatic replies.
type replyHistory struct {
	LastText            *string
	LastEntryID         *uuid.UUID
	AutomaticReplyCount int
}

// loadReplyHistory counts by contact, because a mail responder can open a new conversation with each answer.
func loadReplyHistory(change *inbox.Change, period time.Duration) (*replyHistory, error) {
	conversation := change.Conversation
	rows, err := database.LoadRows[replyHistory](change.Pipeline, gorm.Expr(`
		SELECT * FROM (
			SELECT count(*) AS automatic_reply_count FROM conversations JOIN messages ON messages.conversation_id = conversations.id
			WHERE contact_id = ? AND channel_type = ? AND origin = 'automatic' AND NOT removed AND messages.created_at > ?
		) AS reply_counts LEFT JOIN (
			SELECT text AS last_text, details -> 'answer' ->> 'entryId' AS last_entry_id FROM messages
			WHERE conversation_id = ? AND direction = 'out' AND status <> 'failed' AND origin NOT IN ('campaign', 'away')
			ORDER BY created_at DESC, sequence DESC LIMIT 1
		) AS last_response ON true`, conversation.ContactID, conversation.ChannelType, change.Now.Add(-period), conversation.ID))
	if err != nil {
		return nil, err
	}
	return rows[0], nil
}
