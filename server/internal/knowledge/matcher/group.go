package matcher

const minGroupSimilarity = 0.55

// GroupTexts partitions the indexes of texts into groups of similar texts. A text joins the group
// whose first text it resembles most.
func GroupTexts(texts []string) [][]int {
	index := termIndex{columnsByTerm: map[termID]int32{}}
	vectors := make([]vector, len(texts))
	for textIndex, text := range texts {
		vectors[textIndex] = countTerms(splitTopicWords(text))
		index.addEntryTerms(vectors[textIndex])
	}
	var groups [][]int
	for textIndex, terms := range vectors {
		row := index.buildRow(terms)
		bestGroup, bestSimilarity := len(groups), float32(minGroupSimilarity)
		for group, similarity := range index.computeSimilarities(row) {
			if similarity > bestSimilarity {
				bestGroup, bestSimilarity = group, similarity
			}
		}
		if bestGroup == len(groups) {
			index.addExample(row)
			groups = append(groups, nil)
		}
		groups[bestGroup] = append(groups[bestGroup], textIndex)
	}
	return groups
}
