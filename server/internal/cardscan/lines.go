package cardscan

import (
	"cmp"
	"image"
	"maps"
	"slices"
	"strings"
	"unicode"
)

const (
	minLineConfidence    = 45
	soraniLetters        = "ڕڵێۆە"
	minSoraniLetterCount = 3
	turkishLetters       = "çğıöşüÇĞİÖŞÜ"
)

var scriptByLanguage = map[string]*unicode.RangeTable{
	english: unicode.Latin, turkish: unicode.Latin, arabic: unicode.Arabic, sorani: unicode.Arabic, georgian: unicode.Georgian,
}

// textLine is a line of a card with its position.
type textLine struct {
	text       string
	confidence float64
	bounds     image.Rectangle
}

// selectLines keeps the best recognition of each legible line, from top to bottom.
func selectLines(bounds []image.Rectangle, recognitions map[string][]recognition) []textLine {
	languages := listPlausibleLanguages(recognitions)
	var lines []textLine
	for index, lineBounds := range bounds {
		candidates := languages
		if recognitions[sorani] != nil && hasArabicIndicPhone(recognitions[sorani][index]) {
			// Only the Sorani model reads these digits, also on an Arabic card.
			candidates = append([]string{sorani}, languages...)
		}
		name := findBestLanguage(recognitions, candidates, index)
		best := recognitions[name][index]
		if scoreRecognition(best, name) >= minLineConfidence && countRunes(best.getText(), isAlphanumeric) > 1 {
			lines = append(lines, textLine{text: best.getText(), confidence: best.getConfidence(), bounds: lineBounds})
		}
	}
	slices.SortStableFunc(lines, func(a, b textLine) int { return cmp.Compare(a.bounds.Min.Y, b.bounds.Min.Y) })
	return lines
}

func hasArabicIndicPhone(line recognition) bool {
	text := line.getText()
	return line.getConfidence() >= certainWordConfidence && len(parsePhones(text)) > 0 && !strings.ContainsAny(text, "0123456789")
}

// listPlausibleLanguages keeps one of Arabic and Sorani: each model reads the other's text wrongly, with confidence.
func listPlausibleLanguages(recognitions map[string][]recognition) []string {
	languages := slices.Sorted(maps.Keys(recognitions))
	if recognitions[arabic] == nil {
		return languages
	}
	letterCount := 0
	for index, line := range recognitions[sorani] {
		if findBestLanguage(recognitions, languages, index) == sorani && line.getConfidence() >= minLineConfidence {
			letterCount += countRunes(line.getText(), func(letter rune) bool { return strings.ContainsRune(soraniLetters, letter) })
		}
	}
	excluded := sorani
	if letterCount >= minSoraniLetterCount {
		excluded = arabic
	}
	return slices.DeleteFunc(languages, func(name string) bool { return name == excluded })
}

func findBestLanguage(recognitions map[string][]recognition, languages []string, lineIndex int) string {
	return slices.MaxFunc(languages, func(a, b string) int {
		return cmp.Compare(scoreRecognition(recognitions[a][lineIndex], a), scoreRecognition(recognitions[b][lineIndex], b))
	})
}

// scoreRecognition adjusts Tesseract's confidence by what the model of languageName is good at.
func scoreRecognition(line recognition, languageName string) float64 {
	text, confidence := line.getText(), line.getConfidence()
	switch {
	case languageName == english && hasEmailOrPhone(text):
		// Addresses and numbers are in no dictionary, so they get a low confidence even when right.
		return confidence + 45
	case languageName == english:
		return confidence
	case languageName == turkish && strings.ContainsAny(text, turkishLetters):
		// The English model reads Turkish without its diacritics, and as confidently.
		return confidence + 4
	case languageName == turkish:
		return confidence - 4
	case detectScript(text) != scriptByLanguage[languageName]:
		return confidence - 30
	}
	return confidence
}

// detectScript returns the script of most characters of text, or Latin when it has none.
func detectScript(text string) *unicode.RangeTable {
	countIn := func(script *unicode.RangeTable) int {
		return countRunes(text, func(character rune) bool { return unicode.Is(script, character) })
	}
	return slices.MaxFunc([]*unicode.RangeTable{unicode.Latin, unicode.Arabic, unicode.Georgian}, func(a, b *unicode.RangeTable) int {
		return cmp.Compare(countIn(a), countIn(b))
	})
}

func countRunes(text string, matches func(rune) bool) int {
	count := 0
	for _, character := range text {
		if matches(character) {
			count++
		}
	}
	return count
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
