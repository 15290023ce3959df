package matcher

import (
	"math"
	"slices"

	"karwan/api"
)

// Calibrator holds the coefficients of a logistic regression over Features.
type Calibrator [FeatureCount]float64

// DefaultCalibrator is the output of `go run ./bench/replies -data DIR`.
var DefaultCalibrator = Calibrator{-2.483, 3.462, 3.664, 1.283, -1.329, -0.445}

// Predict returns the probability that a match with features is right.
func (c Calibrator) Predict(features Features) float64 {
	logit := 0.0
	for index, coefficient := range c {
		logit += coefficient * features[index]
	}
	return 1 / (1 + math.Exp(-logit))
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
