package extraction

import (
	"regexp"
	"slices"

	"karwan/internal/mail"
	"karwan/internal/phone"
)

// cueWindowLength is how many tokens before a phone number or an address are searched for a cue.
const cueWindowLength = 5

var phonePattern = regexp.MustCompile(`\+?\p{Nd}(?:[\pZ()-]{0,2}\p{Nd}){8,16}`)

func (m message) findPhone(country string) string {
	for _, span := range phonePattern.FindAllStringIndex(m.text, -1) {
		start, end := m.findTokenIndex(span[0]), m.findTokenIndex(span[1])
		// Digits inside a link or an address have no token of their own.
		if start == end || m.tokens[end-1].kind != kindDigits || m.isCurrency(start-1) || m.isCurrency(end) {
			continue
		}
		number, ok := phone.NormalizeNumber(m.text[span[0]:span[1]], country)
		if ok && phone.IsAssignableNumber(number) && m.isOwnAddress(start) {
			return number
		}
	}
	return ""
}

func (m message) findEmail() string {
	for index, candidate := range m.tokens {
		if candidate.kind != kindEmail {
			continue
		}
		if address, ok := mail.NormalizeAddress(candidate.text); ok && m.isOwnAddress(index) {
			return address
		}
	}
	return ""
}

// isOwnAddress reports whether the phone number or address at the token index is the customer's:
// either they say so just before it, or the message mentions nobody and nothing else that has one.
func (m message) isOwnAddress(index int) bool {
	hasCue := slices.ContainsFunc(m.matchers, func(languageMatcher matcher) bool {
		languageMatcher.tokens = m.tokens[max(index-cueWindowLength, 0):index]
		return languageMatcher.hasMatch(languageMatcher.addressCues)
	})
	return hasCue || !m.hasAddressBlocker()
}

// findTokenIndex returns the index of the first token that starts at or after the byte offset.
func (m message) findTokenIndex(offset int) int {
	index, _ := slices.BinarySearchFunc(m.tokens, offset, func(candidate token, offset int) int { return candidate.offset - offset })
	return index
}

func (m message) isCurrency(index int) bool {
	return m.matchers[0].findCurrencyCodes(getToken(m.tokens, index)) != nil
}
