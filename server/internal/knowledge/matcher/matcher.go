// Package matcher is the built-in reply model. It picks the knowledge entry that answers a text and
// states the probability that the entry is right. docs/ai.md describes the method.
package matcher

import (
	"cmp"
	"slices"

	"karwan/api"
	"karwan/internal/language"
)

const (
	maxCandidateCount = 3
	exactSimilarity   = 0.999
	exactConfidence   = 0.99
	// ambiguousConfidence is below the lowest threshold that an organization can set.
	ambiguousConfidence = 0.45
	// Below minConfidence an entry is not worth showing as a draft.
	minConfidence = 0.2
)

// Matcher is immutable and safe for concurrent use.
type Matcher struct {
	index      termIndex
	stems      stemIndex
	entries    []*trainedEntry
	calibrator Calibrator
}

// Match is the result for one text.
type Match struct {
	// EntryIndexes lists the best entries, best first. It is empty only for a matcher with no entries.
	EntryIndexes []int
	// Confidence is the probability that the first entry is right.
	Confidence float64
	// BaseConfidence is Confidence before feedback lowered it.
	BaseConfidence float64
	// HoldReason is set when the entry must not be sent automatically, whatever the confidence.
	HoldReason api.HoldReason
	Features   Features
}

// query is a text with its similarity to each example and the score of each entry.
type query struct {
	words        []language.Word
	keywords     []string
	numbers      []string
	similarities []float32
	scores       []float64
}

// Match returns the entry that best answers text.
func (m *Matcher) Match(text string) Match {
	if len(m.entries) == 0 {
		return Match{HoldReason: api.HoldReasonNoMatch}
	}
	question := m.buildQuery(splitTopicWords(text))
	match := m.rankEntries(question)
	match.HoldReason = m.findHoldReason(question, match)
	return match
}

func (m *Matcher) buildQuery(words []language.Word) query {
	question := query{words: words, keywords: m.stems.listKeywords(words), numbers: listNumbers(words)}
	question.similarities = m.index.computeSimilarities(m.index.buildRow(countTerms(words)))
	question.scores = api.ToArray(m.entries, func(entry *trainedEntry) float64 {
		return float64(computeDotProduct(question.similarities, entry.supportVectors))
	})
	return question
}

func (m *Matcher) rankEntries(question query) Match {
	ranking := make([]int, len(m.entries))
	ranks := slices.Clone(question.scores)
	exactCount := 0
	for index, entry := range m.entries {
		ranking[index] = index
		if question.isExampleOf(entry) {
			const exactBonus = 100
			ranks[index] += exactBonus
			exactCount++
		}
	}
	slices.SortFunc(ranking, func(first, second int) int { return cmp.Or(cmp.Compare(ranks[second], ranks[first]), first-second) })

	winner, rivalScore := m.entries[ranking[0]], m.findRivalScore(question, ranking[1:])
	match := Match{
		EntryIndexes: ranking[:min(len(ranking), maxCandidateCount)],
		Features:     question.computeFeatures(winner, question.scores[ranking[0]], rivalScore),
	}
	temperature := question.computeTemperature(winner, rivalScore)
	match.BaseConfidence = min(m.calibrator.predictWithTemperature(match.Features, temperature), exactConfidence)
	if exactCount == 1 {
		match.BaseConfidence = exactConfidence
	}
	match.Confidence = shiftProbability(match.BaseConfidence, winner.logitOffset)
	if exactCount > 1 || question.isNearerToNegative(winner) || question.hasReplacedKeyword(winner) {
		match.Confidence = min(match.Confidence, ambiguousConfidence)
	}
	return match
}

// findNearest returns the most similar of examples. The similarity is 0 when there is none.
func (q query) findNearest(examples []example) (nearest example, similarity float64) {
	for _, current := range examples {
		if value := float64(q.similarities[current.index]); value > similarity {
			nearest, similarity = current, value
		}
	}
	return nearest, similarity
}

func (q query) isExampleOf(entry *trainedEntry) bool {
	_, similarity := q.findNearest(entry.positives)
	return similarity >= exactSimilarity
}

// hasReplacedKeyword reports whether the text has a new keyword in place of one that all of entry's
// examples have, as "deliver to Basra" has for "deliver to Erbil".
func (q query) hasReplacedKeyword(entry *trainedEntry) bool {
	return entry.countSharedKeywords(q.keywords) < len(q.keywords) && entry.countMissingKeywordUses(q.keywords) == len(entry.positives)
}

// isNearerToNegative reports whether the text most resembles one for which a person rejected entry.
func (q query) isNearerToNegative(entry *trainedEntry) bool {
	_, negativeSimilarity := q.findNearest(entry.negatives)
	_, positiveSimilarity := q.findNearest(entry.positives)
	return negativeSimilarity >= positiveSimilarity
}
