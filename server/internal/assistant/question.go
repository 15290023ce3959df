package assistant

import (
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	recentMessageCount = 20
	// contextPeriod is how long before the customer's last message an earlier one still belongs to the question.
	contextPeriod = 24 * time.Hour
	maxTurnLength = 500
)

var (
	spokenContentTypes = []api.ContentType{api.ContentTypeVoice, api.ContentTypeAudio}
	visualContentTypes = []api.ContentType{
		api.ContentTypeImage, api.ContentTypeVideo, api.ContentTypeDocument, api.ContentTypeStoryReply, api.ContentTypeUnsupported,
	}
)

// loadQuestion reads the unanswered messages of a conversation that has a LastInboundID.
func loadQuestion(db *gorm.DB, conversation model.Conversation) (Question, error) {
	var messages []model.Message
	// A message that arrived late can be older than all the recent ones.
	err := db.Raw(`
		SELECT * FROM messages WHERE organization_id = ? AND id = ANY (ARRAY (
			SELECT id FROM messages WHERE conversation_id = ? AND kind = 'message' AND NOT removed AND created_at >= ?
			ORDER BY created_at DESC, sequence DESC LIMIT ?
		) || ?::uuid) ORDER BY created_at, sequence`,
		conversation.OrganizationID, conversation.ID, api.ToValue(conversation.LastInboundAt).Add(-contextPeriod),
		recentMessageCount, conversation.LastInboundID).Scan(&messages).Error
	if err != nil {
		return Question{}, err
	}
	question := buildQuestion(conversation, messages)
	if conversation.AdID != nil && !question.HasExternalSubject && slices.ContainsFunc(messages, isFromAd) {
		question.HasExternalSubject = true
		question.Ad, err = database.GetByID[model.Ad](db, "ad", conversation.OrganizationID, *conversation.AdID)
	}
	return question, err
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
