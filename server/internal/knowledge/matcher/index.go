package matcher

import "math"

// cell is a value of a sparse row or column.
type cell struct {
	index int32
	value float32
}

// termIndex is an inverted index of the TF-IDF vectors of example questions.
type termIndex struct {
	columnsByTerm map[termID]int32
	// entryFrequencies counts, for each column, the entries that use its term.
	entryFrequencies []int32
	// postings lists, for each column, the examples that have its term.
	postings     [][]cell
	entryCount   int
	exampleCount int
}

// addEntryTerms counts the distinct terms of one entry. Add every entry before the first example.
func (x *termIndex) addEntryTerms(terms vector) {
	x.entryCount++
	for _, current := range terms {
		column, isKnown := x.columnsByTerm[current.term]
		if !isKnown {
			column = int32(len(x.postings))
			x.columnsByTerm[current.term] = column
			x.entryFrequencies, x.postings = append(x.entryFrequencies, 0), append(x.postings, nil)
		}
		x.entryFrequencies[column]++
	}
}

func (x *termIndex) addExample(row []cell) {
	for _, current := range row {
		x.postings[current.index] = append(x.postings[current.index], cell{int32(x.exampleCount), current.value})
	}
	x.exampleCount++
}

// buildRow turns term counts into a unit TF-IDF vector, in place, and returns its known terms by
// column. Unknown terms count in the norm, so they lower every similarity.
func (x *termIndex) buildRow(terms vector) []cell {
	for index, current := range terms {
		frequency := 1.0
		if column, isKnown := x.columnsByTerm[current.term]; isKnown {
			frequency = float64(x.entryFrequencies[column])
		}
		terms[index].weight *= minInverseFrequency + math.Log(float64(x.entryCount+priorEntryCount)/frequency)
	}
	terms.normalize()
	row := make([]cell, 0, len(terms))
	for _, current := range terms {
		if column, isKnown := x.columnsByTerm[current.term]; isKnown {
			row = append(row, cell{column, float32(current.weight)})
		}
	}
	return row
}

// computeSimilarities returns the dot product of row with each example.
func (x *termIndex) computeSimilarities(row []cell) []float32 {
	similarities := make([]float32, x.exampleCount)
	for _, current := range row {
		addScaled(similarities, x.postings[current.index], current.value)
	}
	return similarities
}

func addScaled(dense []float32, sparse []cell, factor float32) {
	for _, current := range sparse {
		dense[current.index] += factor * current.value
	}
}

func computeDotProduct(dense []float32, sparse []cell) (product float32) {
	for _, current := range sparse {
		product += dense[current.index] * current.value
	}
	return product
}
