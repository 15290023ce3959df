package assistant

import (
	"regexp"
	"slices"

	"karwan/internal/language"
)

// literalPattern matches what a reply must copy exactly: links, addresses, and currency and percent signs.
var literalPattern = regexp.MustCompile(`[^\s(]*[\pL\d]\.\pL{2}(?:\S*[\pL\d])?|\S*@\w+|[\p{Sc}%٪]`)

// isGrounded reports whether text restates whole sentences of answer and adds only courtesy. Part of
// a sentence is not enough: "delivery is free" is part of "delivery is free from $100".
func isGrounded(text, answer string) bool {
	if text == answer {
		return true
	}
	words := language.SplitWords(text)
	content := listStems(words, language.Word.IsContent)
	restated := listRestatedWords(language.SplitWords(answer), content)
	isNumber := func(word language.Word) bool { return word.HasClass(language.ClassNumber) }
	return len(content) > 0 && containsAll(listStems(restated, language.Word.IsContent), content) &&
		slices.Equal(listStems(restated, isNumber), listStems(words, isNumber)) &&
		len(listStems(restated, language.Word.IsNegation)) == len(listStems(words, language.Word.IsNegation)) &&
		containsAll(literalPattern.FindAllString(answer, -1), literalPattern.FindAllString(text, -1))
}

// listRestatedWords returns the words of each sentence of answer whose content words are all in content.
func listRestatedWords(answer []language.Word, content []string) []language.Word {
	var restated, sentence []language.Word
	for _, word := range answer {
		sentence = append(sentence, word)
		if word.Punctuation != '.' && word.Punctuation != '?' {
			continue
		}
		if containsAll(content, listStems(sentence, language.Word.IsContent)) {
			restated = append(restated, sentence...)
		}
		sentence = nil
	}
	return restated
}

func listStems(words []language.Word, isIncluded func(language.Word) bool) []string {
	var stems []string
	for _, word := range words {
		if isIncluded(word) {
			stems = append(stems, word.Stem)
		}
	}
	return stems
}

func containsAll(values, required []string) bool {
	for _, value := range required {
		if !slices.Contains(values, value) {
			return false
		}
	}
	return true
}
