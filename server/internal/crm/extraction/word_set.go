package extraction

import (
	"slices"
	"strings"
)

// wordSet matches tokens by key. The entry "lira*" matches a word's start, and "*oglu" its end.
type wordSet struct {
	keys     map[string]bool
	prefixes []string
	suffixes []string
}

func newWordSet(entries []string) wordSet {
	set := wordSet{keys: map[string]bool{}}
	for _, entry := range entries {
		key := buildKey(entry)
		if prefix, ok := strings.CutSuffix(key, "*"); ok {
			set.prefixes = append(set.prefixes, prefix)
		} else if suffix, ok := strings.CutPrefix(key, "*"); ok {
			set.suffixes = append(set.suffixes, suffix)
		} else {
			set.keys[key] = true
		}
	}
	return set
}

func (s *wordSet) containsToken(word token) bool {
	return word.kind != kindBoundary && (s.keys[word.key] ||
		slices.ContainsFunc(s.prefixes, func(prefix string) bool { return strings.HasPrefix(word.key, prefix) }) ||
		slices.ContainsFunc(s.suffixes, func(suffix string) bool { return strings.HasSuffix(word.key, suffix) }))
}
