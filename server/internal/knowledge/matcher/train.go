package matcher

import (
	"slices"

	"karwan/api"
	"karwan/internal/language"
)

// Entry is the training data of one knowledge entry.
type Entry struct {
	// Questions were written by the business.
	Questions []string
	Feedback  []Feedback
}

// Feedback is a person's decision on whether an entry answers Text.
type Feedback struct {
	Text       string
	IsPositive bool
	// BaseConfidence is the Match.BaseConfidence of the entry for Text before this decision was
	// learned, or 0 when another entry matched.
	BaseConfidence float64
}

type example struct {
	index     int32
	isNegated bool
	keywords  []string
}

type trainedEntry struct {
	positives, negatives []example
	supportVectors       []cell
	// keywordCounts counts the positive examples that have each keyword.
	keywordCounts   map[string]int
	negatedKeywords []string
	// numbers holds the numbers that a question may name. It is nil unless the entry's questions agree on one.
	numbers     []string
	logitOffset float64
}

// Train builds a matcher. The same entries always give the same matcher.
func Train(entries []Entry, calibrator Calibrator) *Matcher {
	matcher := &Matcher{index: termIndex{columnsByTerm: map[termID]int32{}}, stems: stemIndex{}, calibrator: calibrator}
	for _, entry := range entries {
		var terms vector
		for _, text := range slices.Concat(entry.Questions, entry.listFeedbackTexts(true), entry.listFeedbackTexts(false)) {
			terms = append(terms, countTerms(splitTopicWords(text))...)
		}
		matcher.index.addEntryTerms(mergeTerms(terms))
	}

	var rows [][]cell
	addExample := func(words []language.Word) example {
		row := matcher.index.buildRow(countTerms(words))
		matcher.index.addExample(row)
		matcher.stems.addWords(words)
		rows = append(rows, row)
		return example{index: int32(len(rows) - 1), isNegated: hasNegation(words), keywords: matcher.stems.listKeywords(words)}
	}
	logitOffsets := fitLogitOffsets(entries)
	for index, entry := range entries {
		trained := newTrainedEntry(entry, addExample)
		trained.logitOffset = logitOffsets[index]
		matcher.entries = append(matcher.entries, trained)
	}
	for _, trained := range matcher.entries {
		trained.supportVectors = matcher.trainEntry(trained, rows)
	}
	return matcher
}

func newTrainedEntry(entry Entry, addExample func([]language.Word) example) *trainedEntry {
	positives := api.ToArray(slices.Concat(entry.Questions, entry.listFeedbackTexts(true)), splitTopicWords)
	trained := &trainedEntry{
		positives:     api.ToArray(positives, addExample),
		negatives:     api.ToArray(api.ToArray(entry.listFeedbackTexts(false), splitTopicWords), addExample),
		keywordCounts: map[string]int{},
	}
	for index, words := range positives {
		for _, keyword := range trained.positives[index].keywords {
			trained.keywordCounts[keyword]++
		}
		trained.negatedKeywords = append(trained.negatedKeywords, listNegatedKeywords(words)...)
	}
	if hasAgreedNumber(positives[:len(entry.Questions)]) {
		trained.numbers = listNumbers(slices.Concat(positives...))
	}
	return trained
}

func (e Entry) listFeedbackTexts(isPositive bool) []string {
	var texts []string
	for _, feedback := range e.Feedback {
		if feedback.IsPositive == isPositive {
			texts = append(texts, feedback.Text)
		}
	}
	return texts
}

// EstimateSizeBytes returns roughly how much memory the matcher holds.
func (m *Matcher) EstimateSizeBytes() int {
	const bytesPerTerm, bytesPerCell, bytesPerExample, bytesPerStemList = 56, 8, 300, 150
	size := len(m.index.postings)*bytesPerTerm + m.index.exampleCount*bytesPerExample + len(m.stems)*bytesPerStemList
	for _, cells := range m.index.postings {
		size += cap(cells) * bytesPerCell
	}
	for _, entry := range m.entries {
		size += cap(entry.supportVectors) * bytesPerCell
	}
	return size
}
