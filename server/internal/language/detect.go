package language

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"karwan/api"
)

const (
	maxShortMessageWords = 3
	// maxDetectionLength bounds the work for a long e-mail.
	maxDetectionLength = 1000
)

// scripts lists the languages of each script, the more common one first.
var scripts = []struct {
	letters *unicode.RangeTable
	locales []api.Locale
	// weight is low for Latin, in which customers of every language write product names.
	weight int
}{
	{unicode.Arabic, []api.Locale{api.LocaleAr, api.LocaleCkb}, 5},
	{unicode.Georgian, []api.Locale{api.LocaleKa}, 5},
	{unicode.Latin, []api.Locale{api.LocaleEn, api.LocaleTr}, 1},
	{unicode.Letter, nil, 5},
}

// Detection is the language of a text.
type Detection struct {
	// Locale is the most likely language.
	Locale api.Locale
	// Candidates holds Locale alone when it is certain, and nothing for an unsupported script.
	Candidates []api.Locale
}

// IsCertain reports whether the text can only be in Locale.
func (d Detection) IsCertain() bool { return len(d.Candidates) == 1 }

// DetectLocale returns the most likely language of text. previous, which may be empty, is the
// conversation's language so far.
func DetectLocale(text string, previous api.Locale) api.Locale {
	return DetectLanguage(text, previous).Locale
}

// DetectLanguage decides by script, then by spelling and common words. A text that these leave
// open inherits previous, which may be empty.
func DetectLanguage(text string, previous api.Locale) Detection {
	text = TruncateText(text, maxDetectionLength)
	words := slices.DeleteFunc(SplitWords(text), func(word Word) bool { return word.HasClass(ClassNumber) })
	candidates := listScriptLocales(words)
	if len(candidates) == 0 {
		return Detection{Locale: cmp.Or(previous, api.LocaleEn)}
	}
	scores := api.ToArray(candidates, func(locale api.Locale) int { return scoreLocale(locale, text, words) })
	bestScore := slices.Max(scores)
	if len(candidates) == 1 || bestScore > slices.Min(scores) {
		return newCertainDetection(candidates[slices.Index(scores, bestScore)])
	}
	isShortLatin := len(words) <= maxShortMessageWords && candidates[0] == api.LocaleEn
	if slices.Contains(candidates, previous) || (previous != "" && isShortLatin) {
		return newCertainDetection(previous)
	}
	return Detection{Locale: candidates[0], Candidates: candidates}
}

func newCertainDetection(locale api.Locale) Detection {
	return Detection{Locale: locale, Candidates: []api.Locale{locale}}
}

// listScriptLocales returns the languages of the script that most of words are written in.
func listScriptLocales(words []Word) []api.Locale {
	if len(words) == 0 {
		return Locales
	}
	const knownWordWeight = 4
	weights := make([]int, len(scripts))
	for _, word := range words {
		for index, script := range scripts {
			if unicode.Is(script.letters, []rune(word.Text)[0]) {
				weights[index] += script.weight + knownWordWeight*min(len(word.locales), 1)
				break
			}
		}
	}
	return scripts[slices.Index(weights, slices.Max(weights))].locales
}

// scoreLocale counts the evidence for locale. Spelling is read from the original text, because
// normalization folds the letters that tell the languages apart.
func scoreLocale(locale api.Locale, text string, words []Word) int {
	score := 0
	for _, word := range words {
		if slices.Contains(word.locales, locale) {
			// Greetings are borrowed: a Sorani message often opens with an Arabic one.
			score += 1 + 2*countTrue(!word.HasClass(ClassCourtesy))
		}
	}
	if pattern := getVocabulary().patterns["spelling"][locale]; pattern != nil {
		for spelling := range strings.FieldsFuncSeq(strings.ToLower(text), func(character rune) bool { return !unicode.IsLetter(character) }) {
			score += 2 * countTrue(pattern.MatchString(spelling))
		}
	}
	return score
}

func countTrue(condition bool) int {
	if condition {
		return 1
	}
	return 0
}
