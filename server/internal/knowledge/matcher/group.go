package matcher

const minGroupSimilarity = 0.55

// GroupTexts partitions the indexes of texts into groups of similar texts. A text joins the group
// whose first text it resembles most.
func GroupTexts(texts []string) [][]int {
	index := termIndex{columnsByTerm: map[termID]int32{}}
	for _, text := range texts {
		index.addEntryTerms(countTerms(splitTopicWords(text)))
	}
	var groups [][]int
	for textIndex, text := range texts {
		row := index.buildRow(countTerms(splitTopicWords(text)))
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
