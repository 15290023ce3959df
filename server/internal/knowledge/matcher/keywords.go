package matcher

import (
	"math"
	"slices"

	"karwan/internal/language"
)

const (
	// keywordLength is where a word is cut, which removes most inflection in all five languages.
	keywordLength = 4
	// Two forms of one word have a common prefix of at least this share of the shorter form.
	minCommonPrefixShare = 0.75
)

// stemIndex lists the distinct stems of the examples by their truncated stem.
type stemIndex map[string][]string

func (x stemIndex) addWords(words []language.Word) {
	for _, word := range words {
		if key := truncateStem(word); !slices.Contains(x[key], word.Stem) {
			x[key] = append(x[key], word.Stem)
		}
	}
}

// resolveKeyword is getKeyword, except that a word that only starts like the indexed ones keeps its
// whole stem, so that "transport" is not taken for "translation".
func (x stemIndex) resolveKeyword(word language.Word) string {
	keyword := getKeyword(word)
	if keyword == truncateStem(word) && !slices.ContainsFunc(x[keyword], func(stem string) bool { return isInflection(stem, word.Stem) }) {
		return word.Stem
	}
	return keyword
}

func isInflection(firstStem, secondStem string) bool {
	first, second := []rune(firstStem), []rune(secondStem)
	prefixLength := int(math.Ceil(minCommonPrefixShare * float64(min(len(first), len(second)))))
	return slices.Equal(first[:prefixLength], second[:prefixLength])
}

// getKeyword returns what a word shares with its inflections and synonyms, or "" for a word with no topic.
func getKeyword(word language.Word) string {
	switch {
	case word.Concept != "" && word.Concept != language.ConceptTime:
		return "#" + word.Concept
	case !word.IsContent():
		return ""
	case word.HasClass(language.ClassNumber):
		return "0"
	}
	return truncateStem(word)
}

func hasKeyword(word language.Word) bool { return getKeyword(word) != "" }

func truncateStem(word language.Word) string {
	characters := []rune(word.Stem)
	return string(characters[:min(len(characters), keywordLength)])
}

// listKeywords returns the distinct keywords of words, sorted.
func (x stemIndex) listKeywords(words []language.Word) []string {
	var keywords []string
	for _, word := range words {
		if keyword := x.resolveKeyword(word); keyword != "" {
			keywords = append(keywords, keyword)
		}
	}
	slices.Sort(keywords)
	return slices.Compact(keywords)
}

func isSubset(values, superset []string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !slices.Contains(superset, value) })
}
