package extraction

import "slices"

const (
	maxGapLength  = 6
	maxSlotLength = 5
)

// pattern is one line of a vocabulary file. docs/crm.md describes the syntax.
type pattern []element

type elementKind int

const (
	elementWord elementKind = iota
	elementNumber
	elementBoundary
	elementClauseStart
	elementClauseEnd
	elementGap
	elementSlot
)

type element struct {
	kind       elementKind
	isOptional bool
	words      wordSet
	slot       slot
}

// match is a pattern's occurrence in a message.
type match struct {
	// end is the index of the first token after the occurrence.
	end int
	// values holds the text of each slot by the slot's name.
	values map[string]string
}

// matcher matches one language's patterns against one message.
type matcher struct {
	*vocabulary
	tokens []token
}

// findMatch returns the leftmost occurrence of the first pattern that occurs, or nil.
func (m matcher) findMatch(patterns ...pattern) *match {
	for _, pattern := range patterns {
		if !m.hasRequiredWords(pattern) {
			continue
		}
		for start := range m.tokens {
			if found := m.matchPattern(pattern, start); found != nil {
				return found
			}
		}
	}
	return nil
}

// hasRequiredWords rules out most patterns far more cheaply than matching them would.
func (m matcher) hasRequiredWords(elements pattern) bool {
	for index := range elements {
		element := &elements[index]
		if element.kind == elementWord && !element.isOptional && !slices.ContainsFunc(m.tokens, element.words.containsToken) {
			return false
		}
	}
	return true
}

func (m matcher) hasMatch(patterns []pattern) bool {
	return m.findMatch(patterns...) != nil
}

// matchPattern matches elements at exactly the token index, with backtracking.
func (m matcher) matchPattern(elements pattern, index int) *match {
	if len(elements) == 0 {
		return &match{end: index}
	}
	found := m.matchElement(&elements[0], elements[1:], index)
	if found == nil && elements[0].isOptional {
		return m.matchPattern(elements[1:], index)
	}
	return found
}

func (m matcher) matchElement(element *element, rest pattern, index int) *match {
	current := getToken(m.tokens, index)
	isMatch, length := false, 1
	switch element.kind {
	case elementGap:
		return m.matchGap(rest, index)
	case elementSlot:
		return m.matchSlot(element.slot, rest, index)
	case elementWord:
		isMatch = element.words.containsToken(current)
	case elementNumber:
		isMatch = m.isNumber(current)
	case elementBoundary:
		isMatch = current.kind == kindBoundary
	case elementClauseStart:
		previous := getToken(m.tokens, index-1)
		isMatch, length = previous.kind == kindBoundary || m.greetings.containsToken(previous), 0
	case elementClauseEnd:
		isMatch, length = current.kind == kindBoundary, 0
	}
	if !isMatch {
		return nil
	}
	return m.matchPattern(rest, index+length)
}

func (m matcher) matchGap(rest pattern, start int) *match {
	for end := start; end <= start+maxGapLength; end++ {
		if found := m.matchPattern(rest, end); found != nil || getToken(m.tokens, end).kind == kindBoundary {
			return found
		}
	}
	return nil
}

// matchSlot prefers the longest value.
func (m matcher) matchSlot(slot slot, rest pattern, start int) *match {
	end := start
	for end < start+maxSlotLength && getToken(m.tokens, end).kind != kindBoundary {
		end++
	}
	for ; end > start; end-- {
		found := m.matchPattern(rest, end)
		if found == nil {
			continue
		}
		for _, words := range m.listStems(slot, m.tokens[start:end]) {
			if slot.validate(m.vocabulary, candidate{words: words, next: getToken(m.tokens, end), hasSuffix: len(slot.suffixes) > 0}) {
				if found.values == nil {
					found.values = map[string]string{}
				}
				found.values[slot.name] = m.formatValue(slot, words)
				return found
			}
		}
	}
	return nil
}

// listStems returns words once for each of the slot's affixes that they have, without that affix.
func (m matcher) listStems(slot slot, words []token) [][]token {
	if len(slot.prefixes)+len(slot.suffixes) == 0 {
		return [][]token{words}
	}
	var stems [][]token
	for _, prefix := range slot.prefixes {
		if stem, ok := words[0].cutPrefix(prefix); ok {
			stems = append(stems, append([]token{stem}, words[1:]...))
		}
	}
	lastIndex := len(words) - 1
	last := words[lastIndex]
	for _, suffix := range slot.suffixes {
		// A listed word can end in the same letters as a suffix.
		if stem, ok := last.cutSuffix(suffix); ok && !m.isStopWord(last) && !m.titleModifiers.containsToken(last) {
			stems = append(stems, append(slices.Clone(words[:lastIndex]), m.restoreEnding(stem)))
		}
	}
	return stems
}
