package matcher

import (
	"cmp"
	"math/rand/v2"
	"slices"
)

const (
	svmCost      = 2
	svmPassCount = 8
	// maxRivalScore is above 0 so that training spends no weight on examples that only share a few letters.
	maxRivalScore = 0.2
	// maxRivalExamples bounds training time. Examples further from an entry hardly move its boundary.
	maxRivalExamples = 250
)

// constraint asks for a score of at least 1 (sign 1) or at most maxRivalScore (sign -1) on an example.
type constraint struct {
	exampleIndex int32
	sign         float32
	multiplier   float32
}

// trainEntry fits one entry's linear SVM against the rest, with squared hinge loss, by dual coordinate
// descent (Hsieh et al., 2008), and returns the coefficient of each support vector. The intercept is
// fixed so that a text that shares nothing with the entry scores 0, even when there is no other entry.
func (m *Matcher) trainEntry(entry *trainedEntry, rows [][]cell) []cell {
	const diagonal = 1 / (2.0 * svmCost)
	constraints := m.listConstraints(entry, rows)
	weights := make([]float32, len(m.index.postings))
	random := rand.New(rand.NewPCG(1, 1)) // Every instance must train the same model.
	for range svmPassCount {
		for _, index := range random.Perm(len(constraints)) {
			current := &constraints[index]
			row := rows[current.exampleIndex]
			gradient := current.sign*computeDotProduct(weights, row) - max(current.sign, -maxRivalScore) + diagonal*current.multiplier
			if step := max(-gradient/(1+diagonal), -current.multiplier); step != 0 {
				current.multiplier += step
				addScaled(weights, row, step*current.sign)
			}
		}
	}
	var supportVectors []cell
	for _, current := range constraints {
		if current.multiplier > 0 {
			supportVectors = append(supportVectors, cell{current.exampleIndex, current.multiplier * current.sign})
		}
	}
	return supportVectors
}

// listConstraints returns the entry's own examples and the most similar examples of other entries.
func (m *Matcher) listConstraints(entry *trainedEntry, rows [][]cell) []constraint {
	var constraints []constraint
	centroid := make([]float32, len(m.index.postings))
	for _, positive := range entry.positives {
		constraints = append(constraints, constraint{exampleIndex: positive.index, sign: 1})
		addScaled(centroid, rows[positive.index], 1)
	}
	for _, negative := range entry.negatives {
		constraints = append(constraints, constraint{exampleIndex: negative.index, sign: -1})
	}

	similarities := m.index.computeSimilarities(listNonzeroCells(centroid))
	rivals := make([]cell, 0, len(rows))
	for _, other := range m.entries {
		for _, positive := range other.positives {
			if other != entry && similarities[positive.index] > 0 {
				rivals = append(rivals, cell{positive.index, similarities[positive.index]})
			}
		}
	}
	slices.SortFunc(rivals, func(first, second cell) int { return cmp.Compare(second.value, first.value) })
	for _, rival := range rivals[:min(len(rivals), maxRivalExamples)] {
		constraints = append(constraints, constraint{exampleIndex: rival.index, sign: -1})
	}
	return constraints
}

func listNonzeroCells(dense []float32) []cell {
	var cells []cell
	for index, value := range dense {
		if value != 0 {
			cells = append(cells, cell{int32(index), value})
		}
	}
	return cells
}
