package matcher

import (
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

func isSubset(values, superset []string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !slices.Contains(superset, value) })
}
