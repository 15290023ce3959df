package assistant

import (
	"cmp"
	"context"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/knowledge"
	"karwan/internal/language"
	"karwan/internal/model"
)

// A longer text is a letter, not an example of one question.
const maxExampleLength = 300

var fallbackText = language.Translation{
	En:  "Thanks for your message. We'll check and get back to you shortly.",
	Ar:  "شكرًا لرسالتك. سنتحقق ونرد عليك قريبًا.",
	Ckb: "سوپاس بۆ نامەکەت. سەیری دەکەین و بەم زووانە وەڵامت دەدەینەوە.",
	Tr:  "Mesajınız için teşekkürler. Kontrol edip kısa süre içinde size döneceğiz.",
	Ka:  "გმადლობთ შეტყობინებისთვის. გადავამოწმებთ და მალე გიპასუხებთ.",
}

// ReplyModel writes the reply to a customer's question.
type ReplyModel interface {
	// GenerateReply returns the zero Reply when it has no answer.
	GenerateReply(ctx context.Context, question Question) (Reply, error)
}

// Question is what a customer has asked since the last response. It never holds a note.
type Question struct {
	OrganizationID uuid.UUID
	// Text has one line or more for each unanswered message.
	Text     string
	Language language.Detection
	// History holds the messages before those of Text, oldest first.
	History []Turn
	// HasUnreadableContent is set when a message says something without text, as a voice note does.
	HasUnreadableContent bool
	// HasExternalSubject is set when the text may be about an ad, a story, a photo or a quoted message.
	HasExternalSubject bool
	// Ad is the ad that the text may be about, when nothing else may be its subject.
	Ad *model.Ad
}

// Turn is an earlier message of the conversation.
type Turn struct {
	Author api.MessageAuthor `json:"author"`
	Text   string            `json:"text"`
}

// Reply is an answer with the probability that it is right.
type Reply struct {
	Text       string
	Confidence float64
	// Entry is the knowledge that Text comes from; the fallback reply has none.
	Entry *knowledge.Entry
	// HoldReason is set when the reply must not be sent automatically.
	HoldReason api.HoldReason
}

// ComposeReply asks replyModel and applies every guard that needs no conversation. With an error
// of the model, it still returns the fallback reply.
func ComposeReply(ctx context.Context, replyModel ReplyModel, question Question, threshold int) (reply Reply, err error) {
	words := language.SplitWords(question.Text)
	if len(words) > 0 {
		reply, err = replyModel.GenerateReply(ctx, question)
	}
	if err != nil || reply.Text == "" {
		reply = Reply{Text: fallbackText.Localize(question.Language.Locale), HoldReason: api.HoldReasonNoMatch}
	}
	switch {
	case len(words) == 0 || question.HasUnreadableContent:
		reply.HoldReason = api.HoldReasonNoText
	case language.IsPersonRequest(words):
		reply.HoldReason = api.HoldReasonPersonRequested
	case question.lacksSubject() && !question.isAnsweredByAd(reply):
		reply.HoldReason = api.HoldReasonMissingSubject
	case !knowledge.ReachesThreshold(reply.Confidence, threshold):
		reply.HoldReason = cmp.Or(reply.HoldReason, api.HoldReasonLowConfidence)
	}
	return reply, err
}

// MatchQuestion returns the reply that a new customer's text would get, and sends nothing.
func (s *Service) MatchQuestion(ctx context.Context, actor model.Actor, text string) (api.KnowledgeMatch, error) {
	question := Question{OrganizationID: actor.OrganizationID, Text: text, Language: language.DetectLanguage(text, "")}
	reply, err := s.composeReply(ctx, question)
	draft := buildDraft(question, reply)
	return api.KnowledgeMatch{
		EntryID:    api.ToNullable(draft.EntryID),
		EntryTitle: api.ToNullable(draft.EntryTitle),
		Text:       reply.Text,
		Confidence: reply.Confidence,
		Language:   question.Language.Locale,
		HoldReason: api.ToOptional(reply.HoldReason),
	}, err
}

func (s *Service) composeReply(ctx context.Context, question Question) (Reply, error) {
	threshold, err := loadThreshold(s.DB.WithContext(ctx), question.OrganizationID)
	if err != nil {
		return Reply{}, err
	}
	return s.composeReplyWithFallback(ctx, question, threshold), ctx.Err()
}

// composeReplyWithFallback only logs a failure of the model, so that the customer's question reaches a person as a draft.
func (s *Service) composeReplyWithFallback(ctx context.Context, question Question, threshold int) Reply {
	reply, err := ComposeReply(ctx, s.replyModel, question, threshold)
	if err != nil && ctx.Err() == nil {
		s.Logger.Error("reply model failed", "organizationId", question.OrganizationID, "error", err)
	}
	return reply
}

func loadThreshold(db *gorm.DB, organizationID uuid.UUID) (int, error) {
	var organization model.Organization
	err := db.Select("ai_threshold").Take(&organization, "id = ?", organizationID).Error
	return organization.AIThreshold, err
}

func buildDraft(question Question, reply Reply) model.Draft {
	draft := model.Draft{Text: reply.Text, Confidence: reply.Confidence, HoldReason: reply.HoldReason}
	if reply.Entry != nil {
		draft.EntryID, draft.EntryTitle = new(reply.Entry.ID), new(reply.Entry.Title)
	}
	if CanBecomeExample(question, reply.HoldReason) {
		draft.Question = question.Text
	}
	return draft
}

// CanBecomeExample is false when the text does not stand alone, or when a person's decision on the
// draft would say nothing about whether the entry fits the text.
func CanBecomeExample(question Question, holdReason api.HoldReason) bool {
	uninformativeReasons := []api.HoldReason{
		api.HoldReasonNoText, api.HoldReasonPersonRequested, api.HoldReasonSeveralQuestions,
		api.HoldReasonLanguage, api.HoldReasonUngrounded,
	}
	return !question.lacksSubject() && !slices.Contains(uninformativeReasons, holdReason) &&
		utf8.RuneCountInString(question.Text) <= maxExampleLength
}

func isFallbackText(text string) bool {
	return slices.Contains(api.ToArray(language.Locales, fallbackText.Localize), text)
}
