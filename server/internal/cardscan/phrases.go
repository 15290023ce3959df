package cardscan

import (
	"regexp"
	"strings"
	"unicode"
)

const maxPhraseWords = 9

var (
	// separatorPattern matches a bar, or a dot or dash between spaces, in any of the forms that OCR gives it.
	separatorPattern = regexp.MustCompile(`\|| (?:[^\pL\pN&/ ]+|[Ilا٠]) `)
	connectorPattern = regexp.MustCompile(`[,،] | at | / `)
)

// phraseKind is what the vocabulary says of a phrase.
type phraseKind int

const (
	kindUnknown phraseKind = iota
	kindTitle
	kindCompany
	kindContactDetail
)

// phrase is a part of a line that may be a name, a title or a company.
type phrase struct {
	textLine
	kind phraseKind
	// relativeSize is the font size as a fraction of the card's largest.
	relativeSize float64
}

func listPhrases(lines []textLine) []phrase {
	var phrases []phrase
	largestSize := 1.0
	for _, line := range lines {
		for _, text := range splitLine(line.text) {
			item := phrase{textLine: line, kind: classifyText(text), relativeSize: estimateFontSize(line)}
			item.text = trimSymbols(text)
			if item.kind != kindContactDetail && countRunes(text, unicode.IsLetter) > 1 && len(strings.Fields(text)) <= maxPhraseWords {
				phrases = append(phrases, item)
				largestSize = max(largestSize, item.relativeSize)
			}
		}
	}
	for index := range phrases {
		phrases[index].relativeSize /= largestSize
	}
	return phrases
}

func splitLine(text string) []string {
	var parts []string
	for _, part := range separatorPattern.Split(text, -1) {
		parts = append(parts, splitAtConnector(part)...)
	}
	return parts
}

// splitAtConnector splits "Name, Title" and "Title at Company", and keeps "Director, Sales" whole.
func splitAtConnector(text string) []string {
	if halves := connectorPattern.Split(text, 2); len(halves) == 2 {
		first, second := classifyText(halves[0]), classifyText(halves[1])
		if first == kindUnknown && second == kindTitle && hasNameShape(halves[0]) || first == kindTitle && second == kindCompany {
			return halves
		}
	}
	return []string{text}
}

func classifyText(text string) phraseKind {
	digitCount := countRunes(text, unicode.IsDigit)
	isAddress := addressWords.matchesText(text)
	switch {
	case strings.Contains(text, "@") || parseWebsite(text) != "" || digitCount > 4 || isAddress && digitCount > 0:
		return kindContactDetail
	case legalFormWords.matchesText(text) && !startsWithTitle(text):
		return kindCompany
	case titleWords.matchesText(text):
		return kindTitle
	case industryWords.matchesText(text):
		return kindCompany
	case isAddress:
		return kindContactDetail
	}
	return kindUnknown
}

func startsWithTitle(text string) bool {
	words := splitWords(text)
	return len(words) > 0 && titleWords.matchesWord(words[0])
}

// hasNameShape reports whether text is two to five words of letters, as a full name is.
func hasNameShape(text string) bool {
	wordCount := len(strings.Fields(text))
	return wordCount >= 2 && wordCount <= 5 && !strings.ContainsFunc(text, unicode.IsDigit) && !strings.ContainsAny(text, "&!?:")
}

// isSentenceCase reports whether a Latin text has several words in lower case, as a slogan does.
func isSentenceCase(text string) bool {
	words := strings.Fields(text)
	lowerCaseCount := 0
	for _, item := range words {
		if first := []rune(item)[0]; unicode.Is(unicode.Latin, first) && unicode.IsLower(first) {
			lowerCaseCount++
		}
	}
	return lowerCaseCount*2 > len(words)
}

// estimateFontSize corrects a line's height for how much of the font's height its letters use.
func estimateFontSize(line textLine) float64 {
	height := float64(line.bounds.Dy())
	switch script := detectScript(line.text); {
	case script == unicode.Arabic:
		return height / 1.1
	case script == unicode.Latin && !strings.ContainsAny(line.text, "gjpqyçşğÇŞ|"):
		return height / 0.78
	}
	return height
}

// trimSymbols removes what OCR makes of a bullet or an icon beside the text.
func trimSymbols(text string) string {
	text = strings.TrimLeftFunc(strings.TrimSuffix(text, " ."), func(character rune) bool { return !isAlphanumeric(character) })
	return strings.TrimRightFunc(text, func(character rune) bool {
		return !isAlphanumeric(character) && !strings.ContainsRune(`.)"“”`, character)
	})
}
