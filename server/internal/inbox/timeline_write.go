package inbox

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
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

// UpdateMessage publishes a timeline item of the locked conversation, and writes it as it is at the next flush.
func (c *Change) UpdateMessage(message *model.Message) error {
	return c.transaction.updateMessages(message)
}

func (t *transaction) updateMessages(messages ...*model.Message) error {
	for _, message := range messages {
		message.SearchText = buildSearchText(message)
		message.UpdatedAt = database.GetNextUpdateTime(t.findChange(message.ConversationID).Now, message.UpdatedAt)
		if _, err := t.publishMessage(api.RealtimeEventTypeMessageUpdated, message); err != nil {
			return err
		}
	}
	database.QueueWrite(t.Pipeline, database.BuildUpdate, messages)
	return nil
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
	return c.transaction.insertMessages(item)
}

// insertMessages stores and publishes messages. The next flush sets the Sequence of each and of its event.
func (t *transaction) insertMessages(messages ...*model.Message) (err error) {
	if len(messages) == 0 {
		return nil
	}
	messagesByID, publishedByID := map[uuid.UUID]*model.Message{}, map[uuid.UUID]*api.Message{}
	for _, message := range messages {
		message.SearchText, messagesByID[message.ID] = buildSearchText(message), message
		if publishedByID[message.ID], err = t.publishMessage(api.RealtimeEventTypeMessageNew, message); err != nil {
			return err
		}
	}
	t.QueueStatement(gorm.Expr("? RETURNING id, sequence", database.BuildInsert(messages))).Query(func(rows pgx.Rows) error {
		var id uuid.UUID
		var sequence int64
		_, err := pgx.ForEachRow(rows, []any{&id, &sequence}, func() error {
			messagesByID[id].Sequence, publishedByID[id].Sequence = sequence, sequence
			return nil
		})
		return err
	})
	return nil
}

func (t *transaction) publishMessage(eventType api.RealtimeEventType, message *model.Message) (*api.Message, error) {
	change := t.findChange(message.ConversationID)
	presented, err := change.presentItem(message)
	change.Publish(api.RealtimeEvent{Type: eventType, Message: &presented})
	return &presented, err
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
