package extraction

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"karwan/internal/language"
)

type tokenKind int

const (
	// kindBoundary is a run of punctuation, emoji and line breaks, which ends a clause.
	kindBoundary tokenKind = iota
	kindWord
	kindDigits
	kindCurrencySign
	kindEmail
	kindURL
)

var (
	tokenPattern = regexp.MustCompile(strings.Join([]string{
		`https?://\S+`,
		`\w[\w.+-]*@[\w-]+(?:\.[\w-]+)+`,
		`\p{Nd}+(?:[.,٫٬،]\p{Nd}+)*`,
		`(?:\pL\.)+\pL\.?`, // An abbreviation such as A.Ş.
		`\pL[\pL\pM\x{200C}]*(?:['’&-][\pL\pM]+)*`,
		`\n|[^\s\pZ\p{Cf}"'’“”„«»*]`,
	}, "|"))
	keyReplacer = strings.NewReplacer("'", "", "’", "", ".", "", "-", "")
)

// token is a unit of a message. The zero value is the boundary before its start and after its end.
type token struct {
	kind tokenKind
	text string
	// key is the form in which text is compared with the vocabulary.
	key string
	// offset is the index of the token's first byte in the message.
	offset int
}

func splitTokens(text string) []token {
	var tokens []token
	for _, span := range tokenPattern.FindAllStringIndex(text, -1) {
		next := token{text: text[span[0]:span[1]], offset: span[0]}
		next.kind, next.key = classifyToken(next.text), buildKey(next.text)
		if next.kind != kindBoundary || getToken(tokens, len(tokens)-1).kind != kindBoundary {
			tokens = append(tokens, next)
		}
	}
	return tokens
}

func classifyToken(text string) tokenKind {
	switch first, _ := utf8.DecodeRuneInString(text); {
	case strings.Contains(text, "://"):
		return kindURL
	case strings.Index(text, "@") > 0:
		return kindEmail
	case unicode.IsDigit(first):
		return kindDigits
	case unicode.IsLetter(first), first == '&':
		return kindWord
	case unicode.Is(unicode.Sc, first):
		return kindCurrencySign
	}
	return kindBoundary
}

func buildKey(text string) string {
	return keyReplacer.Replace(language.NormalizeText(text))
}

// getToken returns a boundary for an index outside tokens.
func getToken(tokens []token, index int) token {
	if index < 0 || index >= len(tokens) {
		return token{}
	}
	return tokens[index]
}

func (t token) isCapitalized() bool {
	first, _ := utf8.DecodeRuneInString(t.text)
	return unicode.IsUpper(first)
}

// isTitleCase is false for a word in capitals, which people also use for emphasis.
func (t token) isTitleCase() bool {
	return t.isCapitalized() && strings.ContainsFunc(t.text, unicode.IsLower)
}

// cutPrefix removes a prefix of the key from a word that is longer than it.
func (t token) cutPrefix(prefix string) (stem token, ok bool) {
	key, ok := strings.CutPrefix(t.key, prefix)
	if ok && key != "" {
		for index := range t.text {
			if buildKey(t.text[index:]) == key {
				return token{kind: t.kind, text: t.text[index:], key: key}, true
			}
		}
	}
	return t, false
}

// cutSuffix is cutPrefix for the end of a word. It also removes an apostrophe before the suffix.
func (t token) cutSuffix(suffix string) (stem token, ok bool) {
	key, ok := strings.CutSuffix(t.key, suffix)
	if ok && key != "" {
		for index := range t.text {
			if index >= len(key) && buildKey(t.text[:index]) == key {
				return token{kind: t.kind, text: t.text[:index], key: key}, true
			}
		}
	}
	return t, false
}
