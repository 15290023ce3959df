package matcher

import (
	"slices"
	"strings"

	"karwan/api"
	"karwan/internal/language"
)

const (
	// A text with no negation needs an example with none that is at least this share as similar as the nearest.
	minSamePolarityRatio = 0.6
	// A part of a text that matches another entry with secondQuestionConfidence is a question of its own.
	secondQuestionConfidence = 0.6
	// maxPartCount bounds the work for a long text, which one answer is unlikely to cover.
	maxPartCount = 12
)

var separatorReplacer = strings.NewReplacer(",", ".", "٫", ".", "٬", ".")

func (m *Matcher) findHoldReason(question query, match Match) api.HoldReason {
	winner := m.entries[match.EntryIndexes[0]]
	switch {
	case question.isExampleOf(winner):
		return ""
	case match.BaseConfidence < minConfidence:
		return api.HoldReasonNoMatch
	case m.hasSecondQuestion(question, match.EntryIndexes[0]):
		return api.HoldReasonSeveralQuestions
	case question.hasUnmatchedNegation(winner):
		return api.HoldReasonNegation
	case question.hasDifferentNumber(winner):
		return api.HoldReasonDifferentNumber
	}
	return ""
}

func hasNegation(words []language.Word) bool {
	return slices.ContainsFunc(words, language.Word.IsNegation)
}

func (q query) hasUnmatchedNegation(entry *trainedEntry) bool {
	isNegated := hasNegation(q.words)
	samePolarity := slices.DeleteFunc(slices.Clone(entry.positives), func(positive example) bool { return positive.isNegated != isNegated })
	_, samePolaritySimilarity := q.findNearest(samePolarity)
	if _, similarity := q.findNearest(entry.positives); samePolaritySimilarity < minSamePolarityRatio*similarity {
		return true
	}
	// "Do not cancel it" is not matched by "I do not like it, cancel it".
	return slices.ContainsFunc(listNegatedKeywords(q.words), func(keyword string) bool {
		return entry.keywordCounts[keyword] > 0 && !slices.Contains(entry.negatedKeywords, keyword)
	})
}

// listNegatedKeywords returns, for each negation, the next keyword of its clause, or else the
// previous one, since Turkish and Sorani put the verb last. It is "" for a clause with no keyword.
func listNegatedKeywords(words []language.Word) []string {
	var negated []string
	lastKeyword, isPending := "", false
	for index, word := range words {
		isPending = isPending || word.IsNegation()
		keyword, isClauseEnd := getKeyword(word), word.Punctuation != 0 || index == len(words)-1
		if keyword != "" {
			lastKeyword = keyword
		}
		if isPending && (keyword != "" || isClauseEnd) {
			negated, isPending = append(negated, lastKeyword), false
		}
		if isClauseEnd {
			lastKeyword = ""
		}
	}
	return negated
}

func listNumbers(words []language.Word) []string {
	var numbers []string
	for _, word := range words {
		if word.HasClass(language.ClassNumber) {
			numbers = append(numbers, separatorReplacer.Replace(word.Text))
		}
	}
	return numbers
}

// hasAgreedNumber reports whether some number is in every question that has numbers.
func hasAgreedNumber(questions [][]language.Word) bool {
	numberLists := slices.DeleteFunc(api.ToArray(questions, listNumbers), func(numbers []string) bool { return numbers == nil })
	return len(numberLists) > 0 && slices.ContainsFunc(numberLists[0], func(number string) bool {
		return !slices.ContainsFunc(numberLists, func(numbers []string) bool { return !slices.Contains(numbers, number) })
	})
}

func (q query) hasDifferentNumber(entry *trainedEntry) bool {
	return entry.numbers != nil && !isSubset(q.numbers, entry.numbers)
}

// hasSecondQuestion reports whether a part of the text asks for something that the entry does not
// cover: another entry answers it, or it is a question with none of the entry's keywords.
func (m *Matcher) hasSecondQuestion(question query, entryIndex int) bool {
	parts := splitParts(question.words)
	if len(parts) < 2 || len(parts) > maxPartCount {
		return len(parts) > maxPartCount
	}
	return slices.ContainsFunc(parts, func(words []language.Word) bool {
		newShare := m.entries[entryIndex].computeNewKeywordShare(m.stems.listKeywords(words))
		if newShare == 0 {
			return false
		}
		if newShare > 0.5 && isQuestion(words) {
			return true
		}
		match := m.rankEntries(m.buildQuery(words))
		return match.EntryIndexes[0] != entryIndex && match.BaseConfidence >= secondQuestionConfidence
	})
}

// splitParts cuts words at punctuation and before conjunctions, and drops the parts with no keyword.
func splitParts(words []language.Word) [][]language.Word {
	var parts [][]language.Word
	start := 0
	for index, word := range words {
		if end := index + 1; end == len(words) || word.Punctuation != 0 || words[end].HasClass(language.ClassConjunction) {
			if slices.ContainsFunc(words[start:end], hasKeyword) {
				parts = append(parts, words[start:end])
			}
			start = end
		}
	}
	return parts
}

func isQuestion(words []language.Word) bool {
	return slices.ContainsFunc(words, func(word language.Word) bool {
		return word.Punctuation == '?' || word.HasClass(language.ClassQuestion)
	})
}
