package knowledge

import (
	"maps"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
)

// The limits of one entry. The contract states them too, but an imported file bypasses it.
const (
	maxTitleLength    = 200
	maxQuestionLength = 1000
	maxQuestionCount  = 500
	maxAnswerLength   = 4000
)

// Entry is a topic with example questions and an answer per language.
type Entry struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Title          string
	Questions      []string          `gorm:"serializer:json"`
	Answers        api.LocalizedText `gorm:"serializer:json"`
	SearchText     string
	// LearnedExampleCount is joined by selectEntries.
	LearnedExampleCount int       `gorm:"->"`
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`
}

// TableName names the table for GORM.
func (Entry) TableName() string { return "knowledge_entries" }

// ChooseAnswer returns the best answer for a customer who wrote in detected. isSafe is false when
// the answer may be in another language than the customer's.
func (e Entry) ChooseAnswer(detected language.Detection) (text string, isSafe bool) {
	lacksAnswer := func(locale api.Locale) bool { return e.Answers[string(locale)] == "" }
	candidates := slices.DeleteFunc(slices.Clone(detected.Candidates), lacksAnswer)
	preferred := slices.DeleteFunc(slices.Concat(candidates, []api.Locale{detected.Locale}, language.Locales), lacksAnswer)
	return e.Answers[string(preferred[0])], len(candidates) == 1
}

func (e Entry) toAPI() api.KnowledgeEntry {
	return api.KnowledgeEntry{
		ID: e.ID, Title: e.Title, Questions: e.Questions, Answers: e.Answers,
		LearnedExampleCount: e.LearnedExampleCount, UpdatedAt: e.UpdatedAt,
	}
}

// prepareForWrite trims the entry, drops blank and repeated values, sets the derived columns and validates the rest.
func (e *Entry) prepareForWrite(now time.Time) error {
	e.Title, e.UpdatedAt = language.TrimText(e.Title), now
	isSeen := map[string]bool{"": true}
	e.Questions = slices.DeleteFunc(api.ToArray(e.Questions, language.TrimText), func(question string) bool {
		key := language.NormalizeText(question)
		isRepeated := isSeen[key]
		isSeen[key] = true
		return isRepeated
	})
	for locale, answer := range e.Answers {
		if e.Answers[locale] = language.TrimText(answer); e.Answers[locale] == "" {
			delete(e.Answers, locale)
		}
	}
	texts := slices.Concat([]string{e.Title}, e.Questions, slices.Sorted(maps.Values(e.Answers)))
	e.SearchText = language.NormalizeText(strings.Join(texts, " "))
	return e.validate()
}

func (e *Entry) validate() error {
	for locale := range e.Answers {
		if !slices.Contains(language.Locales, api.Locale(locale)) {
			return apperror.NewForField("answers", api.ErrorCodeInvalidRequest, "each key of answers must be one of %v", language.Locales)
		}
	}
	if len(e.Questions) > maxQuestionCount {
		return apperror.NewForField("questions", api.ErrorCodeLimitReached, "questions must have at most %d items, got %d", maxQuestionCount, len(e.Questions))
	}
	if err := validateTexts("questions", e.Questions, maxQuestionLength); err != nil {
		return err
	}
	if err := validateTexts("answers", slices.Collect(maps.Values(e.Answers)), maxAnswerLength); err != nil {
		return err
	}
	return validateTexts("title", []string{e.Title}, maxTitleLength)
}

func validateTexts(field string, texts []string, maxLength int) error {
	if len(texts) == 0 || texts[0] == "" {
		return apperror.NewForField(field, api.ErrorCodeMissingValue, "%s must not be blank", field)
	}
	for _, text := range texts {
		if length := utf8.RuneCountInString(text); length > maxLength {
			return apperror.NewForField(field, api.ErrorCodeValueTooLong, "a text of %s must have at most %d characters, got %d", field, maxLength, length)
		}
	}
	return nil
}
