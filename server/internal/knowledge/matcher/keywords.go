package matcher

import (
	"math"
	"slices"

	"karwan/internal/language"
)

// keywordLength is where a word is cut, which removes most inflection in all five languages.
const keywordLength = 4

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
	characters := []rune(word.Stem)
	return string(characters[:min(len(characters), keywordLength)])
}

// listKeywords returns the distinct keywords of words, sorted.
func listKeywords(words []language.Word) []string {
	var keywords []string
	for _, word := range words {
		if keyword := getKeyword(word); keyword != "" {
			keywords = append(keywords, keyword)
		}
	}
	slices.Sort(keywords)
	return slices.Compact(keywords)
}

// computeKeywordShare returns the share of keywords that satisfy isCounted, rare ones weighing more.
func (m *Matcher) computeKeywordShare(keywords []string, isCounted func(keyword string) bool) float64 {
	var counted, total float64
	for _, keyword := range keywords {
		weight := math.Log(float64(len(m.entries)+priorEntryCount) / float64(max(m.keywordFrequencies[keyword], 1)))
		total += weight
		if isCounted(keyword) {
			counted += weight
		}
	}
	if total == 0 {
		return 0
	}
	return counted / total
}

// IsRestatement reports whether text says nothing beyond source: it has no other keyword or number,
// and negates the same keywords.
func IsRestatement(text, source string) bool {
	words, sourceWords := splitTopicWords(text), language.SplitWords(source)
	negated, sourceNegated := listNegatedKeywords(words), listNegatedKeywords(sourceWords)
	keywords := listKeywords(words)
	return len(keywords) > 0 && isSubset(keywords, listKeywords(sourceWords)) && isSubset(listNumbers(words), listNumbers(sourceWords)) &&
		isSubset(negated, sourceNegated) && isSubset(sourceNegated, negated)
}

func isSubset(values, superset []string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !slices.Contains(superset, value) })
}
