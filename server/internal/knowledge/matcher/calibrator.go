package matcher

import (
	"math"
	"slices"

	"karwan/api"
)

// The temperature is a safety margin that trades coverage for precision. docs/ai.md gives its cost.
const (
	baseTemperature = 1.15
	// newKeywordTemperature applies to keywords that the entry has never seen, most when the text
	// shares only one: "open an account" is not about opening hours.
	newKeywordTemperature = 1.1
	// rivalTemperature applies when a second entry also fits, as "track my order" and "cancel my order"
	// both fit a question about an order that neither answers.
	rivalTemperature = 6.5
)

// Calibrator holds the coefficients of a logistic regression over Features.
type Calibrator [FeatureCount]float64

// DefaultCalibrator is the output of `go run ./bench/replies -data DIR`.
var DefaultCalibrator = Calibrator{-3.313, 4.663, 4.033, 0.956, -0.533}

// Predict returns the probability that a match with features is right.
func (c Calibrator) Predict(features Features) float64 {
	return c.predictWithTemperature(features, 1)
}

// predictWithTemperature divides a positive logit by temperature. A probability below one half is
// never sent, so it needs no safety margin and stays calibrated.
func (c Calibrator) predictWithTemperature(features Features, temperature float64) float64 {
	logit := 0.0
	for index, coefficient := range c {
		logit += coefficient * features[index]
	}
	return 1 / (1 + math.Exp(-min(logit, logit/temperature)))
}

func (q query) computeTemperature(winner *trainedEntry, rivalScore float64) float64 {
	newKeywordRatio := winner.computeNewKeywordShare(q.keywords) / float64(max(winner.countSharedKeywords(q.keywords), 1))
	return baseTemperature + newKeywordTemperature*newKeywordRatio + rivalTemperature*max(rivalScore-maxRivalScore, 0)
}

func shiftProbability(probability, logitOffset float64) float64 {
	scaled := probability * math.Exp(logitOffset)
	return scaled / (scaled + (1 - probability))
}

// fitLogitOffsets returns, for each entry, the organization's offset plus the entry's own. The sum
// is never positive: people approve drafts more readily than they would let them be sent unread.
func fitLogitOffsets(entries []Entry) []float64 {
	allFeedback := slices.Concat(api.ToArray(entries, func(entry Entry) []Feedback { return entry.Feedback })...)
	organizationOffset := fitLogitOffset(allFeedback, 0)
	return api.ToArray(entries, func(entry Entry) float64 {
		return min(organizationOffset+fitLogitOffset(entry.Feedback, organizationOffset), 0)
	})
}

// fitLogitOffset returns the most probable offset beyond baseOffset under a standard normal prior.
// The gradient of the log posterior falls monotonically, so bisection finds its root.
func fitLogitOffset(decisions []Feedback, baseOffset float64) float64 {
	const maxOffset, tolerance = 8.0, 1e-3
	low, high := -maxOffset, maxOffset
	for high-low > tolerance {
		offset := (low + high) / 2
		gradient := -offset
		for _, decision := range decisions {
			if decision.BaseConfidence == 0 {
				continue
			}
			gradient -= shiftProbability(decision.BaseConfidence, baseOffset+offset)
			if decision.IsPositive {
				gradient++
			}
		}
		if gradient >= 0 {
			low = offset
		} else {
			high = offset
		}
	}
	return low
}
