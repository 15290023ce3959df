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
	featureSimilarity
	featureRivalSimilarity
	featureUnknownTerms
	featureExtraKeywords
	featureMissingKeywords
	featureKeywordSupport
	featureWordCount
	featureEntryCount
	featureExampleCount
	// FeatureCount is the number of inputs.
	FeatureCount
)

// Features describes how well the best entry fits a text.
type Features [FeatureCount]float64

func (m *Matcher) computeFeatures(question query, ranking []int) Features {
	winner, score := m.entries[ranking[0]], question.scores[ranking[0]]
	nearest, similarity := question.findNearest(winner.positives)
	rivalScore, rivalSimilarity := m.measureRivals(question, ranking[1:])
	knownWeight := 0.0
	for _, current := range question.row {
		knownWeight += float64(current.value * current.value)
	}
	supportCount := 0
	for _, keyword := range question.keywords {
		supportCount = max(supportCount, winner.keywordCounts[keyword])
	}
	exampleCount := float64(max(len(winner.positives), 1))
	return Features{
		featureIntercept:       1,
		featureScore:           score,
		featureMargin:          math.Sqrt(max(score-rivalScore, 0)),
		featureSimilarity:      similarity,
		featureRivalSimilarity: rivalSimilarity,
		featureUnknownTerms:    1 - knownWeight,
		featureExtraKeywords:   m.computeKeywordShare(question.keywords, func(keyword string) bool { return winner.keywordCounts[keyword] == 0 }),
		featureMissingKeywords: m.computeKeywordShare(nearest.keywords, func(keyword string) bool { return !slices.Contains(question.keywords, keyword) }),
		featureKeywordSupport:  float64(supportCount) / exampleCount,
		featureWordCount:       math.Log1p(float64(len(question.words))),
		featureEntryCount:      math.Log(float64(len(m.entries))),
		featureExampleCount:    math.Log(exampleCount),
	}
}

// measureRivals returns the best score and similarity among the entries that the text's numbers do not rule out.
func (m *Matcher) measureRivals(question query, entryIndexes []int) (score, similarity float64) {
	for _, index := range entryIndexes {
		if rival := m.entries[index]; !question.hasDifferentNumber(rival) {
			_, nearestSimilarity := question.findNearest(rival.positives)
			score, similarity = max(score, question.scores[index]), max(similarity, nearestSimilarity)
		}
	}
	return score, similarity
}
