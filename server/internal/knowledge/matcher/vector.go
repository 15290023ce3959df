package matcher

import (
	"cmp"
	"math"
	"slices"

	"karwan/internal/language"
)

const (
	minGramLength = 2
	maxGramLength = 4
	// characterShare is the part of a vector's squared norm that character n-grams get; words get the rest.
	characterShare = 0.65
	// A few entries cannot show which words are common, so the vocabulary's classes set a word's weight.
	functionWordWeight = 0.5
	questionWordWeight = 0.65
	// A word with synonyms counts less for its spelling than for its concept.
	synonymSpellingWeight = 0.5
	// conceptGramWeight makes a concept weigh as much as the n-grams of a word of average length.
	conceptGramWeight = 4
	// A long word has many n-grams, so each weighs less. The length includes the two padding spaces.
	typicalPaddedLength = 7
	wordLengthExponent  = 0.3
	// minInverseFrequency keeps a term that many entries use, such as a verb, from being ignored.
	minInverseFrequency = 3
	// priorEntryCount smooths inverse document frequencies, which are noise with few entries.
	priorEntryCount = 10
)

// termID is the hash of a character n-gram or a word n-gram. Its lowest bit is set for the latter.
type termID uint64

const (
	characterTerm termID = 0
	wordTerm      termID = 1
)

type component struct {
	term   termID
	weight float64
}

// vector is a sparse vector, sorted by term.
type vector []component

// hashTerm is FNV-1a over runes, which needs no allocation for an n-gram.
func hashTerm(kind termID, characters []rune) termID {
	hash := termID(14695981039346656037)
	for _, character := range characters {
		hash = (hash ^ termID(character)) * 1099511628211
	}
	return hash<<1 | kind
}

// splitTopicWords returns the words of text without greetings and thanks, unless it says nothing else.
func splitTopicWords(text string) []language.Word {
	words := language.SplitWords(text)
	hasTopic := slices.ContainsFunc(words, func(word language.Word) bool {
		return word.IsContent() || (word.Concept != "" && !word.HasClass(language.ClassCourtesy))
	})
	if !hasTopic {
		return words
	}
	var kept []language.Word
	for _, word := range words {
		if !word.HasClass(language.ClassCourtesy) {
			kept = append(kept, word)
		} else if last := len(kept) - 1; last >= 0 && kept[last].Punctuation != '?' {
			kept[last].Punctuation = cmp.Or(word.Punctuation, kept[last].Punctuation)
		}
	}
	return kept
}

func getWordWeight(word language.Word) float64 {
	switch {
	case word.HasClass(language.ClassFunction | language.ClassConjunction | language.ClassReference):
		return functionWordWeight
	case word.HasClass(language.ClassQuestion):
		return questionWordWeight
	}
	return 1
}

// countTerms returns the sublinear, weighted frequency of each term of words.
func countTerms(words []language.Word) vector {
	var terms vector
	previousKey, previousWeight := "", 0.0
	for _, word := range words {
		weight, key, spelling := getWordWeight(word), word.Stem, word.Stem
		spellingWeight := weight
		if word.HasClass(language.ClassNumber) {
			spelling = "0"
		} else if word.Concept != "" {
			key, spellingWeight = "#"+word.Concept, weight*synonymSpellingWeight
		}
		terms = appendGrams(terms, spelling, spellingWeight)
		if key == previousKey {
			continue
		}
		if word.Concept != "" {
			weight = max(weight, questionWordWeight)
			terms = append(terms, component{hashTerm(characterTerm, []rune(key)), weight * conceptGramWeight})
		}
		terms = append(terms, component{hashTerm(wordTerm, []rune(key)), weight})
		if previousKey != "" {
			terms = append(terms, component{hashTerm(wordTerm, []rune(previousKey+" "+key)), min(weight, previousWeight)})
		}
		previousKey, previousWeight = key, weight
	}
	return mergeTerms(terms)
}

func appendGrams(terms vector, spelling string, weight float64) vector {
	characters := []rune(" " + spelling + " ")
	weight *= math.Pow(typicalPaddedLength/float64(len(characters)), wordLengthExponent)
	for length := minGramLength; length <= maxGramLength; length++ {
		for start := 0; start+length <= len(characters); start++ {
			terms = append(terms, component{hashTerm(characterTerm, characters[start:start+length]), weight})
		}
	}
	return terms
}

// mergeTerms sorts terms and gives a repeated one the root of the sum of its squared weights.
func mergeTerms(terms vector) vector {
	slices.SortFunc(terms, func(first, second component) int { return cmp.Compare(first.term, second.term) })
	merged := terms[:0]
	for _, current := range terms {
		if last := len(merged) - 1; last >= 0 && merged[last].term == current.term {
			merged[last].weight = math.Hypot(merged[last].weight, current.weight)
		} else {
			merged = append(merged, current)
		}
	}
	return merged
}

// normalize scales v to unit length, divided between characters and words by characterShare.
func (v vector) normalize() {
	var squaredNorms [2]float64
	for _, current := range v {
		squaredNorms[current.term&wordTerm] += current.weight * current.weight
	}
	shares := [2]float64{characterTerm: characterShare, wordTerm: 1 - characterShare}
	for index, current := range v {
		kind := current.term & wordTerm
		v[index].weight *= math.Sqrt(shares[kind] / squaredNorms[kind])
	}
}
