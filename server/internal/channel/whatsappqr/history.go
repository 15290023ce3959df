package whatsappqr

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"go.mau.fi/whatsmeow/proto/waHistorySync"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/internal/channel"
	"karwan/internal/clock"
)

const (
	historyPeriod = 30 * 24 * time.Hour
	// historyMediaPeriod is shorter, because imported files are downloaded ahead of new ones.
	historyMediaPeriod     = 3 * 24 * time.Hour
	maxHistoryAttemptCount = 5
	historyRetryDelay      = 5 * time.Second
)

// importHistory stores the recent messages that the phone sends after pairing. Those that the channel
// missed while it was logged out are stored as live messages.
func (s *session) importHistory(ctx context.Context, history *waHistorySync.HistorySync) {
	aliases := map[string]string{}
	for _, mapping := range history.GetPhoneNumberToLidMappings() {
		aliases[mapping.GetPnJID()], aliases[mapping.GetLidJID()] = mapping.GetLidJID(), mapping.GetPnJID()
	}
	for _, conversation := range history.GetConversations() {
		var converted []channel.Event
		for _, event := range s.parseConversation(conversation, aliases) {
			converted = append(converted, s.convertHistoryMessage(ctx, event, conversation)...)
		}
		if err := s.importConversation(ctx, converted); err != nil && ctx.Err() == nil {
			s.Logger.Error("importing a chat's history failed", "channelId", s.source.ID, "error", err)
		}
	}
}

// parseConversation returns the messages of historyPeriod, oldest first.
func (s *session) parseConversation(conversation *waHistorySync.Conversation, aliases map[string]string) []*events.Message {
	chat, err := types.ParseJID(conversation.GetID())
	if err != nil {
		return nil
	}
	declaredAlias := conversation.GetLidJID()
	if chat.Server == types.HiddenUserServer {
		declaredAlias = conversation.GetPnJID()
	}
	alias, _ := types.ParseJID(cmp.Or(declaredAlias, aliases[conversation.GetID()])) // A chat may have no alias.

	var parsed []*events.Message
	// The phone lists the newest message first, and the order is all that separates those of one second.
	for _, item := range slices.Backward(conversation.GetMessages()) {
		event, err := s.client.ParseWebMessage(chat, item.GetMessage())
		if err == nil && s.Clock.Now().Sub(event.Info.Timestamp) <= historyPeriod {
			event.Info.SenderAlt, event.Info.RecipientAlt = alias, alias
			parsed = append(parsed, event)
		}
	}
	return parsed
}

func (s *session) convertHistoryMessage(ctx context.Context, event *events.Message, conversation *waHistorySync.Conversation) []channel.Event {
	converted := s.convertMessage(ctx, event)
	for index := range converted {
		inbound, ok := converted[index].(channel.InboundMessage)
		if !ok {
			continue
		}
		inbound.IsHistory = !s.isMissed(inbound.SentAt)
		inbound.Customer.ProfileName = cmp.Or(inbound.Customer.ProfileName, conversation.GetName(), conversation.GetDisplayName())
		if inbound.IsHistory && len(inbound.Attachments) > 0 && s.Clock.Now().Sub(inbound.SentAt) > historyMediaPeriod {
			inbound.Attachments[0].Reference = ""
		}
		converted[index] = inbound
	}
	return converted
}

// importConversation withholds everything up to the business's last answer from the AI, which could
// otherwise reply to a question before that answer is stored.
func (s *session) importConversation(ctx context.Context, converted []channel.Event) error {
	answeredCount := 0
	for index, event := range converted {
		if inbound, ok := event.(channel.InboundMessage); ok && inbound.IsEcho {
			answeredCount = index + 1
		}
	}
	return errors.Join(
		s.ingestWithRetry(ctx, s.sink.IngestAnswered, converted[:answeredCount]),
		s.ingestWithRetry(ctx, s.sink.Ingest, converted[answeredCount:]))
}

// ingestWithRetry exists because the library delivers history once, whatever its handler returns.
func (s *session) ingestWithRetry(ctx context.Context, ingest ingestFunc, converted []channel.Event) error {
	err := s.ingestWhenAccepted(ctx, ingest, converted)
	for attemptCount := 1; err != nil && attemptCount < maxHistoryAttemptCount; attemptCount++ {
		clock.Sleep(ctx, historyRetryDelay)
		err = s.ingestWhenAccepted(ctx, ingest, converted)
	}
	return err
}
