package extraction

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"sync"

	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/model"
)

// maxTextLength is how many characters of a message are read.
const maxTextLength = 4000

// signalsByProgress starts with the signal of the latest stage, which wins when a message has several.
var signalsByProgress = []model.StageSignal{model.StageSignalNegotiation, model.StageSignalQuote, model.StageSignalPrice}

var getVocabularies = sync.OnceValues(loadVocabularies)

// Builtin extracts by the patterns and word lists under vocabulary/.
type Builtin struct {
	vocabularies []*vocabulary
}

// message is a text with a matcher for each language that it may be written in.
type message struct {
	text     string
	tokens   []token
	matchers []matcher
	// defaultMatcher serves a text in no supported script, and reads amounts in digits in any text.
	defaultMatcher    matcher
	hasAddressBlocker func() bool
}

// NewBuiltin returns the extractor that needs no model server.
func NewBuiltin() (*Builtin, error) {
	vocabularies, err := getVocabularies()
	return &Builtin{vocabularies: vocabularies}, err
}

// ExtractDetails implements Extractor. It never fails.
func (b *Builtin) ExtractDetails(_ context.Context, input Input) (Result, error) {
	parsed := b.parseMessage(input.Text)
	result := Result{Fields: parsed.findFields(input.Country), Signal: parsed.findSignal()}
	if intent := parsed.findIntent(); intent != nil {
		result.HasBuyingIntent, result.Product = true, intent.values[productSlotName]
	}
	result.HasBuyingIntent = result.HasBuyingIntent || result.Signal == model.StageSignalQuote

	isAboutPurchase := result.HasBuyingIntent || result.Signal == model.StageSignalNegotiation ||
		parsed.hasMatch(func(v *vocabulary) []pattern { return v.amountCues })
	if isAboutPurchase && !parsed.hasMatch(func(v *vocabulary) []pattern { return v.amountBlockers }) {
		result.Amount = parsed.findAmount(input.Country)
	}
	return result, nil
}

// parseMessage tries every language of the text's scripts, because short messages mix languages
// and defeat detection.
func (b *Builtin) parseMessage(text string) message {
	parsed := message{text: language.TruncateText(text, maxTextLength)}
	parsed.tokens = splitTokens(parsed.text)
	parsed.defaultMatcher = matcher{vocabulary: b.vocabularies[0], tokens: parsed.tokens}
	for _, vocabulary := range b.vocabularies {
		if vocabulary.hasScriptOf(parsed.text) {
			parsed.matchers = append(parsed.matchers, matcher{vocabulary: vocabulary, tokens: parsed.tokens})
		}
	}
	if len(parsed.matchers) == 0 {
		parsed.matchers = []matcher{parsed.defaultMatcher}
	}
	parsed.hasAddressBlocker = sync.OnceValue(func() bool {
		return parsed.hasMatch(func(v *vocabulary) []pattern { return v.addressBlockers })
	})
	return parsed
}

// hasMatch reports whether the selected patterns of any language occur.
func (m message) hasMatch(selectPatterns func(*vocabulary) []pattern) bool {
	return slices.ContainsFunc(m.matchers, func(languageMatcher matcher) bool {
		return languageMatcher.hasMatch(selectPatterns(languageMatcher.vocabulary))
	})
}

func (m message) findFields(country string) map[api.ContactField]string {
	fields := map[api.ContactField]string{api.ContactFieldPhone: m.findPhone(country), api.ContactFieldEmail: m.findEmail()}
	for _, languageMatcher := range m.matchers {
		for _, introduction := range languageMatcher.introductions {
			for found := languageMatcher.findMatch(introduction); found != nil; found = languageMatcher.matchContinuation(found.end) {
				for name, value := range found.values {
					fields[api.ContactField(name)] = cmp.Or(fields[api.ContactField(name)], value)
				}
			}
		}
	}
	maps.DeleteFunc(fields, func(_ api.ContactField, value string) bool { return value == "" })
	return fields
}

// matchContinuation matches the next part of an introduction, such as ", manager at Acme", at the token index.
func (m matcher) matchContinuation(index int) *match {
	if getToken(m.tokens, index).kind == kindBoundary {
		index++
	}
	for _, continuation := range m.continuations {
		if found := m.matchPattern(continuation, index); found != nil {
			return found
		}
	}
	return nil
}

func (m message) findIntent() *match {
	for _, languageMatcher := range m.matchers {
		if found := languageMatcher.findMatch(languageMatcher.intents...); found != nil && !languageMatcher.hasMatch(languageMatcher.intentBlockers) {
			return found
		}
	}
	return nil
}

func (m message) findSignal() model.StageSignal {
	for _, signal := range signalsByProgress {
		if m.hasMatch(func(v *vocabulary) []pattern { return v.signals[signal] }) &&
			!m.hasMatch(func(v *vocabulary) []pattern { return v.signalBlockers }) {
			return signal
		}
	}
	return ""
}

// findAmount returns the largest reading: a language that lacks the word "bin" reads "2 bin 500 TL" as 500.
func (m message) findAmount(country string) *api.Money {
	var largest *api.Money
	for _, languageMatcher := range append([]matcher{m.defaultMatcher}, m.matchers...) {
		if amount := languageMatcher.findAmount(country); api.ToValue(amount).ValueMinor > api.ToValue(largest).ValueMinor {
			largest = amount
		}
	}
	return largest
}
