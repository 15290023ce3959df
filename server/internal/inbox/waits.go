package inbox

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/model"
)

// recomputeWaits rebuilds the WaitingSince of the conversation and of its responses after a message
// at changedAt arrived late, failed, was retried or was removed. Nothing up to the last response
// that ended a wait before changedAt can be affected.
func (c *Change) recomputeWaits(changedAt time.Time) error {
	var messages []model.Message
	err := c.Tx.Raw(`
		WITH preceding AS (
			SELECT created_at, sequence FROM messages
			WHERE conversation_id = @conversationID AND created_at < @changedAt AND waiting_since IS NOT NULL
			ORDER BY created_at DESC, sequence DESC LIMIT 1
		)
		SELECT id, direction, origin, status, removed, awaits_response, waiting_since, created_at FROM messages
		WHERE conversation_id = @conversationID AND kind = 'message' AND (created_at, sequence) > (
			COALESCE((SELECT created_at FROM preceding), '-infinity'), COALESCE((SELECT sequence FROM preceding), 0)
		)
		ORDER BY created_at, sequence`,
		map[string]any{"conversationID": c.Conversation.ID, "changedAt": changedAt}).Scan(&messages).Error
	if err != nil {
		return err
	}

	var waitingSince *time.Time
	for _, message := range messages {
		var endedWait *time.Time
		switch {
		case message.AwaitsResponse:
			waitingSince = cmp.Or(waitingSince, &message.CreatedAt)
		case message.IsResponse():
			endedWait, waitingSince = waitingSince, nil
		}
		if api.ToValue(endedWait).Equal(api.ToValue(message.WaitingSince)) {
			continue
		}
		if err := c.Tx.Model(&message).Update("waiting_since", endedWait).Error; err != nil {
			return err
		}
	}
	c.Conversation.WaitingSince = waitingSince
	return nil
}

// startWait starts or continues the wait with a customer message that was just inserted.
func (c *Change) startWait(message *model.Message) error {
	conversation := c.Conversation
	if c.isNewest(message) {
		conversation.WaitingSince = cmp.Or(conversation.WaitingSince, &message.CreatedAt)
		return nil
	}
	err := c.recomputeWaits(message.CreatedAt)
	// A late message sorts before a response whose author had not seen it, unless they wrote in the platform's own app.
	isLastFromPlatformApp := conversation.LastAuthor == api.MessageAuthorUser && conversation.LastUserID == nil
	if conversation.WaitingSince == nil && conversation.ReplyDueAt == nil && !isLastFromPlatformApp {
		conversation.FollowUpSince = cmp.Or(conversation.FollowUpSince, &message.CreatedAt)
	}
	return err
}

// endWait makes response, which is about to be inserted as the newest message, end the current wait.
func (c *Change) endWait(response *model.Message) {
	response.WaitingSince = c.Conversation.WaitingSince
	if api.ToValue(response.Details.Answer).IsFallback {
		c.Conversation.FollowUpSince = c.Conversation.NeedsReplySince()
	} else if response.Origin != api.MessageOriginAutomatic {
		// An automatic answer to another question does not deliver what the team promised.
		response.Details.EndedFollowUpSince, c.Conversation.FollowUpSince = c.Conversation.FollowUpSince, nil
	}
	c.Conversation.WaitingSince = nil
}

// DismissWait records that no reply is needed. The unanswered messages give no report sample, and
// the pending draft is dropped without teaching the AI.
func (c *Change) DismissWait() error {
	c.Conversation.ReplyDueAt = nil
	if _, err := c.CloseDraft(api.DraftStateDiscarded, nil); err != nil {
		return err
	}
	return c.clearWait(uuid.Nil)
}

// clearWait ends the wait, with no sample, for the unanswered messages other than excludedMessageID.
func (c *Change) clearWait(excludedMessageID uuid.UUID) error {
	if waitingSince := c.Conversation.WaitingSince; waitingSince != nil {
		err := c.Tx.Exec(`
			UPDATE messages SET awaits_response = false
			WHERE conversation_id = ? AND created_at >= ? AND id <> ? AND awaits_response AND NOT EXISTS (
				SELECT FROM messages AS response
				WHERE response.conversation_id = messages.conversation_id AND response.waiting_since IS NOT NULL
					AND (response.created_at, response.sequence) > (messages.created_at, messages.sequence)
			)`, c.Conversation.ID, *waitingSince, excludedMessageID).Error
		if err != nil {
			return err
		}
	}
	c.Conversation.WaitingSince, c.Conversation.FollowUpSince = nil, nil
	return nil
}
