package seed

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/model"
)

// advanceTime moves to the customer's next message, at most maximum later, unless that is past the history's end.
func (c *pastChat) advanceTime(maximum time.Duration) (ok bool) {
	next := c.now.Add(c.pickDuration(time.Minute, maximum))
	if ok = c.hasTimeForExchange(next); ok {
		c.now = next
	}
	return ok
}

func (c *pastChat) delayReply(minimum, maximum time.Duration) {
	c.now = c.now.Add(time.Duration(c.delayFactor * float64(c.pickDuration(minimum, maximum))).Truncate(time.Millisecond))
}

// askQuestion adds a question from the knowledge, with the AI's reply or with its draft and a decision.
func (c *pastChat) askQuestion(needsApproval bool) {
	entry := c.unaskedEntries[0]
	c.unaskedEntries = c.unaskedEntries[1:]
	c.receiveText(c.script.Questions[entry.Title])
	c.delayReply(2*time.Second, 4*time.Second)
	event := model.AIEvent{Text: entry.Answers[string(c.script.Locale)], Confidence: new(0.82 + 0.16*c.random.Float64())}
	if !needsApproval {
		event.MessageID = new(c.sendMessage(model.Message{Author: api.MessageAuthorAI, Origin: api.MessageOriginAutomatic, Text: event.Text}))
		c.addAIEvent(api.AIEventKindAutoSent, event)
		return
	}
	*event.Confidence -= 0.25
	c.addAIEvent(api.AIEventKindDrafted, event)
	event.UserID = &c.seller.ID
	c.delayReply(30*time.Second, 4*time.Minute)
	if c.isChosen(0.25) {
		c.addAIEvent(api.AIEventKindDiscarded, event)
		c.replyAsSeller(c.script.Correction)
		return
	}
	event.MessageID = new(c.sendMessage(model.Message{Author: api.MessageAuthorAI, Origin: api.MessageOriginLive, Text: event.Text}))
	c.addAIEvent(api.AIEventKindApproved, event)
}

func (c *pastChat) receiveText(text string) {
	message := model.Message{
		Direction: api.MessageDirectionIn, Author: api.MessageAuthorCustomer, Origin: api.MessageOriginLive,
		Status: api.MessageStatusDelivered, Text: text, AwaitsResponse: true,
	}
	if len(c.messages) == 0 && c.conversation.AdID != nil {
		message.AdID, message.Details.Ad = c.conversation.AdID, new(c.ads[c.productIndex].ToReferral())
	}
	c.conversation.LastInboundID = new(c.addMessage(message))
	c.conversation.LastInboundAt, c.conversation.WaitingSince = new(c.now), new(c.now)
}

func (c *pastChat) replyAsSeller(text string) {
	c.delayReply(40*time.Second, 7*time.Minute)
	c.sendMessage(model.Message{Author: api.MessageAuthorUser, Origin: api.MessageOriginLive, UserID: &c.seller.ID, Text: text})
	c.conversation.Mode, c.conversation.AssigneeID, c.conversation.LastUserMessageAt = api.ConversationModeHuman, &c.seller.ID, new(c.now)
}

func (c *pastChat) sendMessage(message model.Message) uuid.UUID {
	message.Direction, message.Status, message.SentPartCount = api.MessageDirectionOut, api.MessageStatusSent, 1
	message.WaitingSince, c.conversation.WaitingSince = c.conversation.WaitingSince, nil
	return c.addMessage(message)
}

func (c *pastChat) addMessage(message model.Message) uuid.UUID {
	message.ID, message.Kind, message.SearchText = model.NewID(), api.MessageKindMessage, language.NormalizeText(message.Text)
	conversation := &c.conversation
	if conversation.ChannelType == api.ChannelTypeEmail {
		// The customer's next mail finds its thread by this Message-ID.
		message.ExternalID = new(message.ID.String() + "@mail.example")
	}
	c.addTimelineItem(message)
	conversation.LastMessageAt, conversation.UpdatedAt, conversation.LastContentType = c.now, c.now, api.ContentTypeText
	conversation.LastSnippet, conversation.LastAuthor, conversation.LastUserID = message.Text, message.Author, message.UserID
	return message.ID
}

func (c *pastChat) addTimelineItem(item model.Message) {
	item.OrganizationID, item.ConversationID, item.ChannelID = c.company.ID, c.conversation.ID, c.conversation.ChannelID
	item.ContentType, item.CreatedAt, item.UpdatedAt = api.ContentTypeText, c.now, c.now
	c.messages = append(c.messages, item)
}

func (c *pastChat) addAIEvent(kind api.AIEventKind, event model.AIEvent) {
	event.ID, event.OrganizationID, event.ConversationID, event.Kind, event.At = model.NewID(), c.company.ID, c.conversation.ID, kind, c.now
	c.aiEvents = append(c.aiEvents, event)
}

// addCRMChange records what the AI took from the customer's last message.
func (c *pastChat) addCRMChange(change model.CRMChange) {
	change.ID, change.OrganizationID, change.ConversationID = model.NewID(), c.company.ID, c.conversation.ID
	change.SourceMessageID, change.CreatedAt = *c.conversation.LastInboundID, c.now
	c.crmChanges = append(c.crmChanges, change)
	c.addTimelineItem(model.Message{
		ID: change.ID, Kind: api.MessageKindEvent, Origin: api.MessageOriginLive, Details: model.MessageDetails{CRMChange: new(change.ToAPI())},
	})
	c.addAIEvent(api.AIEventKindCRMUpdate, model.AIEvent{MessageID: &change.ID})
}
