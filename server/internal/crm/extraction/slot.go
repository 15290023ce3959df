package extraction

import (
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/cases"

	"karwan/api"
)

const (
	productSlotName = "product"
	maxNameLength   = 4
)

// slot is a pattern element that captures a value. Its name is productSlotName or an api.ContactField.
type slot struct {
	name               string
	validate           func(*vocabulary, candidate) bool
	prefixes, suffixes []string
}

// candidate is a possible value of a slot.
type candidate struct {
	words []token
	next  token
	// hasSuffix is true when a grammatical suffix, already removed, marked the value's end.
	hasSuffix bool
}

// slotValidators holds the slots by their spelling in a pattern. The weaker a pattern's other
// words are as evidence, the stricter the qualifier that it needs.
var slotValidators = map[string]func(*vocabulary, candidate) bool{
	"name":                (*vocabulary).isName,
	"name:capitalized":    (*vocabulary).isCapitalizedName,
	"name:full":           (*vocabulary).isFullName,
	"name:known":          (*vocabulary).isKnownName,
	"company":             (*vocabulary).isCompany,
	"company:capitalized": (*vocabulary).isCapitalizedCompany,
	"company:known":       (*vocabulary).isKnownCompany,
	"title":               (*vocabulary).isTitle,
	"product":             (*vocabulary).isProduct,
	"product:counted":     (*vocabulary).isCountedProduct,
}

func (c candidate) getLastWord() token {
	return c.words[len(c.words)-1]
}

func (v *vocabulary) isName(c candidate) bool {
	if len(c.words) > maxNameLength || v.nameParticles.containsToken(c.getLastWord()) || !matchesAll(c.words, v.isNameWord) {
		return false
	}
	// Where no capitals show the end of a name, an unknown word belongs to it only when something else does.
	hasClearEnd := c.next.kind == kindBoundary || v.connectors.containsToken(c.next) || (c.hasSuffix && v.isListedName(c.words[0]))
	return matchesAll(c.words[1:], func(word token) bool {
		return word.isTitleCase() || v.isListedName(word) || (hasClearEnd && word == c.getLastWord())
	})
}

func (v *vocabulary) isKnownName(c candidate) bool {
	return v.isName(c) && (v.givenNames.containsToken(c.words[0]) || (v.nameParticles.containsToken(c.words[0]) && v.isListedName(c.words[1])))
}

func (v *vocabulary) isFullName(c candidate) bool {
	hasSurname := len(c.words) > 1 && (matchesAll(c.words, token.isTitleCase) || v.surnames.containsToken(c.getLastWord()))
	return v.isKnownName(c) || (hasSurname && v.isName(c))
}

func (v *vocabulary) isCapitalizedName(c candidate) bool {
	return v.isKnownName(c) || (matchesAll(c.words, token.isTitleCase) && v.isName(c))
}

func (v *vocabulary) isNameWord(word token) bool {
	return v.isContentWord(word) && !v.titles.containsToken(word) && !v.companyMarkers.containsToken(word)
}

func (v *vocabulary) isListedName(word token) bool {
	return v.givenNames.containsToken(word) || v.surnames.containsToken(word) || v.nameParticles.containsToken(word)
}

func (v *vocabulary) isCompany(c candidate) bool {
	last := c.getLastWord()
	isCapitalized := c.words[0].isCapitalized()
	if isCapitalized && !last.isCapitalized() && !v.companyMarkers.containsToken(last) {
		return false
	}
	hasClearEnd := c.hasSuffix || !v.isContentWord(c.next) || v.isTitleWord(c.next) ||
		v.companyMarkers.containsToken(last) || (isCapitalized && !c.next.isCapitalized())
	return hasClearEnd && matchesAll(c.words, v.isCompanyWord) && !matchesAll(c.words, v.companyMarkers.containsToken)
}

// isCompanyWord keeps a company from taking in the words of an adjacent title.
func (v *vocabulary) isCompanyWord(word token) bool {
	isTitleModifier := v.titleModifiers.containsToken(word) && !word.isCapitalized() && !v.companyMarkers.containsToken(word)
	return v.isContentWord(word) && !v.titles.containsToken(word) && !isTitleModifier
}

func (v *vocabulary) isKnownCompany(c candidate) bool {
	return (v.companyMarkers.containsToken(c.words[0]) || v.companyMarkers.containsToken(c.getLastWord())) && v.isCompany(c)
}

func (v *vocabulary) isCapitalizedCompany(c candidate) bool {
	isLocation := v.locations.containsToken(c.getLastWord())
	return v.isKnownCompany(c) || (c.words[0].isCapitalized() && !isLocation && !matchesAll(c.words, v.isTitleWord) && v.isCompany(c))
}

func (v *vocabulary) isTitle(c candidate) bool {
	isInnerWord := func(word token) bool { return v.isTitleWord(word) || v.titleLinks.containsToken(word) }
	return v.isTitleWord(c.words[0]) && v.isTitleWord(c.getLastWord()) && matchesAll(c.words, isInnerWord) &&
		slices.ContainsFunc(c.words, v.titles.containsToken)
}

func (v *vocabulary) isTitleWord(word token) bool {
	return v.titles.containsToken(word) || v.titleModifiers.containsToken(word)
}

func (v *vocabulary) isProduct(c candidate) bool {
	return matchesAll(c.words, v.isProductWord) || v.isCountedProduct(c)
}

func (v *vocabulary) isCountedProduct(c candidate) bool {
	return len(c.words) > 1 && v.isNumber(c.words[0]) && matchesAll(c.words[1:], v.isProductWord)
}

func (v *vocabulary) isProductWord(word token) bool {
	return v.isContentWord(word) && v.findCurrencyCodes(word) == nil
}

func (v *vocabulary) isContentWord(word token) bool {
	return word.kind == kindWord && !v.isStopWord(word) && !v.isNumber(word)
}

func (v *vocabulary) isStopWord(word token) bool {
	return v.stopWords.containsToken(word) || slices.Contains(v.exactStopWords, word.text)
}

func (v *vocabulary) isNumber(word token) bool {
	return word.kind == kindDigits || v.numbers[word.key] > 0
}

// restoreEnding gives a stem the ending of the word's base form, which a suffix had replaced.
func (v *vocabulary) restoreEnding(stem token) token {
	if last, _ := utf8.DecodeLastRuneInString(stem.key); strings.ContainsRune(v.stemEnding.After, last) {
		stem.text, stem.key = stem.text+v.stemEnding.Append, stem.key+v.stemEnding.Append
	}
	return stem
}

// formatValue joins words, and capitalizes a name or company that was typed in lower case.
func (v *vocabulary) formatValue(slot slot, words []token) string {
	value := strings.Join(api.ToArray(words, func(word token) string { return word.text }), " ")
	field := api.ContactField(slot.name)
	if (field == api.ContactFieldName || field == api.ContactFieldCompany) && value == strings.ToLower(value) {
		return cases.Title(v.tag).String(value)
	}
	return value
}

func matchesAll(words []token, predicate func(token) bool) bool {
	return !slices.ContainsFunc(words, func(word token) bool { return !predicate(word) })
}
