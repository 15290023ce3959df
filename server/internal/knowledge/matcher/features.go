package matcher

import (
	"math"
	"slices"
)

// The inputs of the calibrator.
const (
	featureIntercept = iota
	featureScore
	featureMargin
	featureSharedKeywords
	featureExampleCount
	// FeatureCount is the number of inputs.
	FeatureCount
)

// Features describes how well the best entry fits a text.
type Features [FeatureCount]float64

func (q query) computeFeatures(winner *trainedEntry, score, rivalScore float64) Features {
	return Features{
		featureIntercept:      1,
		featureScore:          score,
		featureMargin:         math.Sqrt(max(score-rivalScore, 0)),
		featureSharedKeywords: math.Log1p(float64(winner.countSharedKeywords(q.keywords))),
		featureExampleCount:   math.Log(float64(len(winner.positives))),
	}
}

// findRivalScore returns the highest score among rivalIndexes, without the entries for another number.
func (m *Matcher) findRivalScore(question query, rivalIndexes []int) float64 {
	rivalScore := 0.0
	for _, index := range rivalIndexes {
		if !question.hasDifferentNumber(m.entries[index]) {
			rivalScore = max(rivalScore, question.scores[index])
		}
	}
	return rivalScore
}

func (e *trainedEntry) countSharedKeywords(keywords []string) int {
	count := 0
	for _, keyword := range keywords {
		count += min(e.keywordCounts[keyword], 1)
	}
	return count
}

func (e *trainedEntry) computeNewKeywordShare(keywords []string) float64 {
	return float64(len(keywords)-e.countSharedKeywords(keywords)) / float64(max(len(keywords), 1))
}

// countMissingKeywordUses returns how many examples have the entry's most common keyword that is not among keywords.
func (e *trainedEntry) countMissingKeywordUses(keywords []string) int {
	useCount := 0
	for keyword, count := range e.keywordCounts {
		if count > useCount && !slices.Contains(keywords, keyword) {
			useCount = count
		}
	}
	return useCount
}
