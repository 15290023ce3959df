package assistant

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	recentMessageCount = 20
	maxTurnLength      = 500
)

var (
	spokenContentTypes = []api.ContentType{api.ContentTypeVoice, api.ContentTypeAudio}
	visualContentTypes = []api.ContentType{
		api.ContentTypeImage, api.ContentTypeVideo, api.ContentTypeDocument, api.ContentTypeStoryReply, api.ContentTypeUnsupported,
	}
)

// loadQuestion reads the unanswered messages of a conversation that has a LastInboundID.
func loadQuestion(db *gorm.DB, conversation model.Conversation) (Question, error) {
	questions, err := loadQuestions(db, []model.Conversation{conversation})
	return questions[conversation.ID], err
}

// loadQuestions is loadQuestion for several conversations, by their ID.
func loadQuestions(db *gorm.DB, conversations []model.Conversation) (map[uuid.UUID]Question, error) {
	messagesByConversationID, err := loadRecentMessages(db, conversations)
	if err != nil {
		return nil, err
	}
	questions := map[uuid.UUID]Question{}
	for _, conversation := range conversations {
		messages := messagesByConversationID[conversation.ID]
		question := buildQuestion(conversation, messages)
		if conversation.AdID != nil && !question.HasExternalSubject && slices.ContainsFunc(messages, isFromAd) {
			question.HasExternalSubject = true
			if question.Ad, err = database.GetByID[model.Ad](db, "ad", conversation.OrganizationID, *conversation.AdID); err != nil {
				return nil, err
			}
		}
		questions[conversation.ID] = question
	}
	return questions, nil
}

func loadRecentMessages(db *gorm.DB, conversations []model.Conversation) (map[uuid.UUID][]model.Message, error) {
	// The last inbound message is added by its ID: one that arrived late can be older than all the recent ones.
	messages, err := database.FindForEachID[model.Message](db.Raw(`
		SELECT recent.* FROM conversations, unnest(ARRAY (
			(SELECT id FROM messages
			WHERE conversation_id = conversations.id AND kind = 'message' AND NOT removed
				AND created_at >= last_inbound_at - make_interval(secs => ?)
			ORDER BY created_at DESC, sequence DESC LIMIT ?)
			UNION SELECT last_inbound_id
		)) AS recent_id, LATERAL (SELECT * FROM messages WHERE id = recent_id OFFSET 0) AS recent
		WHERE conversations.id = ? ORDER BY recent.created_at, sequence`, inbox.QuestionPeriod.Seconds(), recentMessageCount, database.RequestedID),
		api.ToArray(conversations, func(conversation model.Conversation) uuid.UUID { return conversation.ID }))
	messagesByConversationID := map[uuid.UUID][]model.Message{}
	for _, message := range messages {
		messagesByConversationID[message.ConversationID] = append(messagesByConversationID[message.ConversationID], message)
	}
	return messagesByConversationID, err
}

func buildQuestion(conversation model.Conversation, messages []model.Message) Question {
	// Sequences are the order of arrival: a response cannot have covered a message that arrived after it.
	var responseSequence int64
	for _, message := range messages {
		if message.IsResponse() {
			responseSequence = max(responseSequence, message.Sequence)
		}
	}
	question := Question{OrganizationID: conversation.OrganizationID}
	for _, message := range messages {
		isLatest := message.ID == api.ToValue(conversation.LastInboundID)
		isUnanswered := isLatest || (message.AwaitsResponse && message.Sequence > responseSequence)
		// An ad replaces what the conversation was about before it.
		question.HasExternalSubject = slices.Contains(visualContentTypes, message.ContentType) ||
			(isUnanswered && message.ReplyToID != nil) || (question.HasExternalSubject && !isFromAd(message))
		if isUnanswered {
			question.addMessage(message, conversation.ChannelType, isLatest)
		} else if message.Text != "" {
			question.History = append(question.History, Turn{Author: message.Author, Text: language.TruncateText(message.Text, maxTurnLength)})
		}
	}
	question.Language = language.DetectLanguage(question.Text, conversation.Language)
	return question
}

func (q *Question) addMessage(message model.Message, channelType api.ChannelType, isLatest bool) {
	text := language.TrimText(message.Text)
	if channelType == api.ChannelTypeEmail {
		text = removeSignature(text)
	}
	if slices.Contains(spokenContentTypes, message.ContentType) || (isLatest && text == "") {
		q.HasUnreadableContent = true
	}
	q.Text = strings.TrimSpace(q.Text + "\n" + text)
}

func isFromAd(message model.Message) bool { return message.AdID != nil }

// removeSignature cuts an e-mail at a closing line such as "Best regards,", unless a question follows it.
func removeSignature(text string) string {
	offset := 0
	for line := range strings.Lines(text) {
		words := language.SplitWords(line)
		isClosing := len(words) > 0 && !slices.ContainsFunc(words, func(word language.Word) bool { return !word.HasClass(language.ClassClosing) })
		if isClosing && offset > 0 && !strings.ContainsAny(text[offset:], "?؟") {
			return text[:offset]
		}
		offset += len(line)
	}
	return text
}
