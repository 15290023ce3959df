package inbox

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const maxSnippetLength = 160

// AddCRMEvent shows crmChange as a line in the timeline. The item's ID is crmChange.ID.
func (c *Change) AddCRMEvent(crmChange api.CRMChange) error {
	event := c.newItem(api.MessageKindEvent)
	event.ID = crmChange.ID
	event.Details.CRMChange = &crmChange
	return c.addItem(event)
}

// UpdateMessage writes and publishes a timeline item of the locked conversation.
func (c *Change) UpdateMessage(message *model.Message) error {
	return c.transaction.updateMessages(message)
}

func (t *transaction) updateMessages(messages ...*model.Message) error {
	for _, message := range messages {
		change := t.findChange(message.ConversationID)
		message.SearchText = buildSearchText(message)
		message.UpdatedAt = database.GetNextUpdateTime(change.Now, message.UpdatedAt)
		if err := change.publishMessage(api.RealtimeEventTypeMessageUpdated, message); err != nil {
			return err
		}
	}
	return database.UpdateRows(t.tx, messages)
}

// newItem returns an unsaved item at the end of the timeline.
func (c *Change) newItem(kind api.MessageKind) *model.Message {
	return &model.Message{
		ID:             model.NewID(),
		OrganizationID: c.Conversation.OrganizationID,
		ConversationID: c.Conversation.ID,
		ChannelID:      c.Conversation.ChannelID,
		Kind:           kind,
		Origin:         api.MessageOriginLive,
		ContentType:    api.ContentTypeText,
		CreatedAt:      c.getTimelineEnd(),
		UpdatedAt:      c.Now,
	}
}

// getTimelineEnd returns the time of an item written now. It has whole seconds, as the platforms'
// times do, so that a customer's answer within the same second sorts after it by sequence.
func (c *Change) getTimelineEnd() time.Time {
	return getLaterTime(c.Now.Truncate(time.Second), c.Conversation.LastMessageAt)
}

// addItem stores and publishes a timeline item that has no external ID.
func (c *Change) addItem(item *model.Message) error {
	if err := insertMessages(c.Tx, item); err != nil {
		return err
	}
	return c.publishMessage(api.RealtimeEventTypeMessageNew, item)
}

// insertMessages sets the Sequence of each message, except one whose external ID is already stored.
func insertMessages(tx *gorm.DB, messages ...*model.Message) error {
	if len(messages) == 0 {
		return nil
	}
	for _, message := range messages {
		message.SearchText = buildSearchText(message)
	}
	var inserted []struct {
		ID       uuid.UUID
		Sequence int64
	}
	err := tx.Raw("? ON CONFLICT (channel_id, external_id) WHERE external_id IS NOT NULL DO NOTHING RETURNING id, sequence",
		database.BuildInsert(messages)).Scan(&inserted).Error
	messagesByID := api.ToMap(messages, func(message *model.Message) uuid.UUID { return message.ID })
	for _, row := range inserted {
		messagesByID[row.ID].Sequence = row.Sequence
	}
	return err
}

func (c *Change) publishMessage(eventType api.RealtimeEventType, message *model.Message) error {
	presented, err := c.PresentMessage(message)
	c.Publish(api.RealtimeEvent{Type: eventType, Message: &presented})
	return err
}

// eraseContent removes everything that a deleted or removed message said, and writes the message.
func (c *Change) eraseContent(message *model.Message) error {
	message.ContentType, message.Text = api.ContentTypeDeleted, ""
	message.Attachments, message.Reactions, message.Details = nil, nil, model.MessageDetails{}
	if err := c.service.media.Release(c.Tx, []any{message.ID}); err != nil {
		return err
	}
	if err := c.UpdateMessage(message); err != nil {
		return err
	}
	return c.refreshSummary()
}

// removeMessage takes an unsent message out of the timeline and leaves a tombstone.
func (c *Change) removeMessage(message *model.Message) error {
	message.Removed, message.Status = true, api.MessageStatusFailed
	if err := c.eraseContent(message); err != nil {
		return err
	}
	err := c.Tx.Exec("DELETE FROM ai_events WHERE conversation_id = ? AND message_id = ? AND kind = 'auto_sent'",
		message.ConversationID, message.ID).Error
	if err != nil {
		return err
	}
	return c.recomputeWaits(message.CreatedAt)
}

// updateSummary shows a new message in the inbox row when it is the newest. A campaign or away
// message neither hides what the customer wrote nor moves the row up.
func (c *Change) updateSummary(message *model.Message) {
	if c.Conversation.LastAuthor == "" || (!message.IsAnnouncement() && c.isNewest(message)) {
		c.setSummary(message)
	}
}

func (c *Change) isNewest(message *model.Message) bool {
	return !message.CreatedAt.Before(c.Conversation.LastMessageAt)
}

// refreshSummary rebuilds the inbox row after a message was edited, deleted or removed.
func (c *Change) refreshSummary() error {
	newest, err := database.FindOne[model.Message](c.Tx.
		Where("conversation_id = ? AND kind = 'message' AND NOT removed AND origin NOT IN ('campaign', 'away')", c.Conversation.ID).
		Order("created_at DESC, sequence DESC"))
	if err != nil {
		return err
	}
	c.setSummary(cmp.Or(newest, &model.Message{ContentType: api.ContentTypeText, CreatedAt: c.Conversation.LastMessageAt}))
	return nil
}

func (c *Change) setSummary(message *model.Message) {
	c.Conversation.LastMessageAt = message.CreatedAt
	c.Conversation.LastSnippet = BuildSnippet(message.Text)
	c.Conversation.LastContentType = message.ContentType
	c.Conversation.LastAuthor = message.Author
	c.Conversation.LastUserID = message.UserID
}

// BuildSnippet returns the start of text on one line.
func BuildSnippet(text string) string {
	return language.TruncateText(language.CollapseSpaces(text), maxSnippetLength)
}

func buildSearchText(message *model.Message) string {
	texts := []string{message.Details.Subject, message.Text}
	for _, attachment := range message.Attachments {
		if attachment.Kind == api.AttachmentKindDocument {
			texts = append(texts, attachment.Name)
		}
	}
	return language.NormalizeText(strings.Join(texts, " "))
}
