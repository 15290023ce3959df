package language

import (
	"regexp"
	"strings"

	"karwan/api"
)

// WordClass is a set of roles that a word has in a customer's message.
type WordClass uint16

// The word classes.
const (
	// ClassFunction words carry no topic: "the", "want".
	ClassFunction WordClass = 1 << iota
	ClassQuestion
	ClassConjunction
	// ClassReference words point at something outside the text: "this".
	ClassReference
	ClassNegation
	// ClassCourtesy words greet, thank or ask politely.
	ClassCourtesy
	// ClassClosing words precede an e-mail's signature.
	ClassClosing
	// ClassInquiry words ask for a product's price or description.
	ClassInquiry
	// ClassAttribute words ask about a product without naming it: "size", "available".
	ClassAttribute
	ClassNumber
	// classAffirmative phrases hold a negation word and negate nothing: "or not".
	classAffirmative
	// classNegatedVerb words hold their negation as an affix.
	classNegatedVerb
)

// The concepts that code refers to. Question words express them too: "where", "when".
const (
	ConceptLocation = "location"
	ConceptTime     = "when"
)

const (
	grammarClasses = ClassFunction | ClassQuestion | ClassConjunction | ClassReference | ClassNegation
	maxPhraseWords = 4
)

var (
	tokenPattern = regexp.MustCompile(`\d+(?:[.,:٫٬]\d+)*|\pL+|[?؟.!,،;؛]`)
	// arabicArticlePattern matches the definite article with the particles that attach before it.
	arabicArticlePattern = regexp.MustCompile(`^(?:[وبف]?ال|و?لل)(...+)$`)
	apostropheRemover    = strings.NewReplacer("'", "", "’", "")
)

// Word is a normalized word or number of a text.
type Word struct {
	Text string
	// Stem is Text without an attached article.
	Stem string
	// Concept names the meaning that the word shares with its synonyms in every language; it is usually empty.
	Concept string
	// Punctuation is the mark that follows the word: '?', '.', ',' or 0. The end of a line counts as '.'.
	Punctuation rune

	classes WordClass
	locales []api.Locale
}

// HasClass reports whether the word has any of classes.
func (w Word) HasClass(classes WordClass) bool { return w.classes&classes != 0 }

// IsContent reports whether the word says something about a message's topic.
func (w Word) IsContent() bool { return !w.HasClass(grammarClasses | ClassCourtesy) }

// IsNegation reports whether the word is a negation or holds one.
func (w Word) IsNegation() bool {
	return w.HasClass(ClassNegation|classNegatedVerb) && !w.HasClass(classAffirmative)
}

// SplitWords normalizes text and returns its words with their classes.
func SplitWords(text string) []Word {
	var words []Word
	for line := range strings.Lines(text) {
		for _, token := range tokenPattern.FindAllString(apostropheRemover.Replace(NormalizeText(line))+".", -1) {
			mark := getPunctuation(token)
			if mark == 0 {
				words = append(words, newWord(token))
			} else if last := len(words) - 1; last >= 0 && (words[last].Punctuation == 0 || mark == '?') {
				words[last].Punctuation = mark
			}
		}
	}
	classifyWords(words)
	return words
}

// JoinWords returns the texts of words, separated by spaces.
func JoinWords(words []Word) string {
	return strings.Join(api.ToArray(words, func(word Word) string { return word.Text }), " ")
}

// IsPersonRequest reports whether words ask for a person instead of an automatic reply.
func IsPersonRequest(words []Word) bool {
	return getVocabulary().matchesPattern("person", JoinWords(words))
}

func getPunctuation(token string) rune {
	switch token {
	case "?", "؟":
		return '?'
	case ".", "!":
		return '.'
	case ",", "،", ";", "؛":
		return ','
	}
	return 0
}

func newWord(token string) Word {
	word := Word{Text: token, Stem: token}
	if token[0] >= '0' && token[0] <= '9' {
		word.classes = ClassNumber
	} else if match := arabicArticlePattern.FindStringSubmatch(token); match != nil {
		word.Stem = match[1]
	} else if getVocabulary().matchesPattern("negation", token) {
		word.classes = classNegatedVerb
	}
	return word
}

// classifyWords gives each word the classes of every phrase that it is part of, and the concept of the longest.
func classifyWords(words []Word) {
	vocabulary := getVocabulary()
	definitions := make([]definition, len(words))
	for length := maxPhraseWords; length > 0; length-- {
		for start := 0; start+length <= len(words); start++ {
			phrase := words[start : start+length]
			if length > 1 && !vocabulary.phraseStarts[phrase[0].Text] && !vocabulary.phraseStarts[phrase[0].Stem] {
				continue
			}
			found := vocabulary.findDefinition(JoinWords(phrase))
			if found.locales == nil {
				found = vocabulary.findDefinition(strings.Join(api.ToArray(phrase, func(word Word) string { return word.Stem }), " "))
			}
			for index := range phrase {
				definitions[start+index].merge(found)
			}
		}
	}
	for index, found := range definitions {
		words[index].classes |= found.classes
		words[index].Concept, words[index].locales = found.concept, found.locales
	}
}
