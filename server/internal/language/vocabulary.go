package language

import (
	"cmp"
	"embed"
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"karwan/api"
)

// Locales lists the supported languages.
var Locales = []api.Locale{api.LocaleEn, api.LocaleAr, api.LocaleCkb, api.LocaleTr, api.LocaleKa}

// docs/ai.md describes the format of these files.
//
//go:embed vocabulary/*.txt
var vocabularyFiles embed.FS

var classesByName = map[string]WordClass{
	"function": ClassFunction, "question": ClassQuestion, "conjunction": ClassConjunction, "reference": ClassReference,
	"negation": ClassNegation, "affirmative": classAffirmative, "courtesy": ClassCourtesy, "closing": ClassClosing,
	"inquiry": ClassInquiry, "attribute": ClassAttribute,
}

// definition is what the vocabulary says about a word or a phrase.
type definition struct {
	classes WordClass
	concept string
	locales []api.Locale
}

// vocabulary merges all languages, because customers mix them within one message.
type vocabulary struct {
	phrases  map[string]definition
	prefixes map[string]definition
	// phraseStarts holds the first word of each phrase of several words.
	phraseStarts map[string]bool
	patterns     map[string]map[api.Locale]*regexp.Regexp
}

var getVocabulary = sync.OnceValue(func() *vocabulary {
	loaded := &vocabulary{
		phrases:      map[string]definition{},
		prefixes:     map[string]definition{},
		phraseStarts: map[string]bool{},
		patterns:     map[string]map[api.Locale]*regexp.Regexp{"negation": {}, "person": {}, "spelling": {}},
	}
	for _, locale := range Locales {
		content, err := vocabularyFiles.ReadFile("vocabulary/" + string(locale) + ".txt")
		if err != nil {
			panic(err)
		}
		for line := range strings.Lines(string(content)) {
			loaded.addLine(locale, strings.TrimSpace(line))
		}
	}
	return loaded
})

func (v *vocabulary) addLine(locale api.Locale, line string) {
	labels, values, _ := strings.Cut(line, ": ")
	if name, isPattern := strings.CutPrefix(labels, "pattern "); isPattern {
		if earlier := v.patterns[name][locale]; earlier != nil {
			values = earlier.String() + "|" + values
		}
		v.patterns[name][locale] = regexp.MustCompile(values)
		return
	}
	for phrase := range strings.SplitSeq(NormalizeText(values), ", ") {
		v.addPhrase(locale, phrase, strings.Fields(labels))
	}
}

func (v *vocabulary) addPhrase(locale api.Locale, phrase string, labels []string) {
	definitions := v.phrases
	phrase, isPrefix := strings.CutSuffix(phrase, "*")
	if isPrefix {
		definitions = v.prefixes
	}
	if firstWord, _, hasSeveralWords := strings.Cut(phrase, " "); hasSeveralWords {
		v.phraseStarts[firstWord] = true
	}
	merged := definitions[phrase]
	for _, label := range labels {
		if class, isClass := classesByName[label]; isClass {
			merged.classes |= class
		} else {
			merged.concept = label
		}
	}
	merged.merge(definition{locales: []api.Locale{locale}})
	definitions[phrase] = merged
}

// findDefinition returns the definition of phrase, or else of its longest listed prefix that reaches into its last word.
func (v *vocabulary) findDefinition(phrase string) definition {
	found, isFound := v.phrases[phrase]
	lastWordStart := strings.LastIndexByte(phrase, ' ') + 1
	for end := len(phrase); !isFound && end > lastWordStart; end-- {
		found, isFound = v.prefixes[phrase[:end]]
	}
	return found
}

func (v *vocabulary) matchesPattern(name, text string) bool {
	for _, script := range scripts {
		for _, locale := range script.locales {
			if pattern := v.patterns[name][locale]; pattern != nil && hasLetterOf(script.letters, text) && pattern.MatchString(text) {
				return true
			}
		}
	}
	return false
}

func hasLetterOf(letters *unicode.RangeTable, text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return unicode.Is(letters, character) })
}

func (d *definition) merge(other definition) {
	d.classes |= other.classes
	d.concept = cmp.Or(d.concept, other.concept)
	for _, locale := range other.locales {
		if !slices.Contains(d.locales, locale) {
			d.locales = append(d.locales, locale)
		}
	}
}
