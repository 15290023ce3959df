package cardscan

import (
	"math"
	"slices"
	"strings"

	"karwan/api"
)

const (
	// minUnsupportedConfidence is the confidence that a phrase needs when no vocabulary or address supports it.
	minUnsupportedConfidence = 60
	minMatchLength           = 3
)

// assignFields decides which text is which field, by pattern, vocabulary, size, proximity and
// agreement with the e-mail address. The order of lines only breaks ties.
func assignFields(lines []textLine) api.CardFields {
	email := findFirstValue(lines, parseEmail)
	localPart, domain, _ := strings.Cut(email, "@")
	domainLabels := slices.DeleteFunc(splitWords(domain+" "+findFirstValue(lines, parseWebsite)), genericDomainLabels.matchesWord)

	phrases := listPhrases(lines)
	name, phrases := takeBestPhrase(phrases, func(item phrase) float64 { return scoreName(item, phrases, localPart, domainLabels) })
	company, phrases := takeBestPhrase(phrases, func(item phrase) float64 { return scoreCompany(item, name, domainLabels) })
	title, _ := takeBestPhrase(phrases, func(item phrase) float64 { return scoreTitle(item, name) })

	texts := make([]string, len(lines))
	for index, line := range lines {
		texts[index] = line.text
	}
	return api.CardFields{
		Name: name.text, Company: company.text, Title: title.text, Phone: findPhone(lines), Email: email, Raw: strings.Join(texts, "\n"),
	}
}

// takeBestPhrase returns the phrase with the highest positive score, or a zero phrase, and the others.
func takeBestPhrase(phrases []phrase, scorePhrase func(phrase) float64) (best phrase, others []phrase) {
	bestScore := 0.0
	for _, item := range phrases {
		if score := scorePhrase(item); score > bestScore {
			best, bestScore = item, score
		}
	}
	return best, slices.DeleteFunc(slices.Clone(phrases), func(item phrase) bool { return item == best })
}

func scoreName(item phrase, phrases []phrase, localPart string, domainLabels []string) float64 {
	matchesLocalPart := matchesAnyLabel(item.text, slices.DeleteFunc(splitWords(localPart), genericLocalParts.matchesWord))
	isPlausible := matchesLocalPart || hasNameShape(item.text) && isHeading(item)
	if item.kind != kindUnknown || !isPlausible {
		return 0
	}
	titleProximity := 0.0
	for _, other := range phrases {
		if other.kind == kindTitle {
			titleProximity = max(titleProximity, measureProximity(item, other))
		}
	}
	return item.relativeSize + 0.8*titleProximity + weighEvidence(0.5, hasNameShape(item.text)) + weighEvidence(0.8, matchesLocalPart) -
		weighEvidence(1.5, !matchesLocalPart && titleProximity < 0.5 && matchesAnyLabel(item.text, domainLabels))
}

func scoreCompany(item, name phrase, domainLabels []string) float64 {
	matchesDomain := matchesAnyLabel(item.text, domainLabels)
	isWordmark := name.text != "" && item.relativeSize >= 0.85*name.relativeSize && isHeading(item) && hasSameScript(item, name)
	if item.kind == kindTitle || item.kind != kindCompany && !matchesDomain && !isWordmark {
		return 0
	}
	return item.relativeSize + weighEvidence(0.8, item.kind == kindCompany && !isSentenceCase(item.text)) +
		weighEvidence(0.4, legalFormWords.matchesText(item.text)) + weighEvidence(0.8, matchesDomain) + weighEvidence(1, hasSameScript(item, name))
}

func scoreTitle(item, name phrase) float64 {
	proximity := measureProximity(item, name)
	isBelowName := proximity >= 0.5 && item.bounds.Min.Y > name.bounds.Min.Y && item.relativeSize < name.relativeSize
	isUnlistedTitle := item.kind == kindUnknown && isBelowName && hasSameScript(item, name) && item.confidence >= minUnsupportedConfidence
	if item.kind != kindTitle && !isUnlistedTitle {
		return 0
	}
	return proximity + weighEvidence(1, item.kind == kindTitle) + weighEvidence(0.5, hasSameScript(item, name))
}

func weighEvidence(weight float64, isPresent bool) float64 {
	if isPresent {
		return weight
	}
	return 0
}

// isHeading excludes slogans, and what OCR makes of a logo.
func isHeading(item phrase) bool {
	hasLongWord := slices.ContainsFunc(splitWords(item.text), func(text string) bool { return len([]rune(text)) >= minMatchLength })
	return hasLongWord && item.confidence >= minUnsupportedConfidence && !isSentenceCase(item.text)
}

func hasSameScript(a, b phrase) bool {
	return detectScript(a.text) == detectScript(b.text)
}

// measureProximity is 1 for phrases that touch, and 0.5 for phrases one line height apart.
func measureProximity(a, b phrase) float64 {
	if a.bounds.Empty() || b.bounds.Empty() {
		return 0
	}
	gap := measureGap(a.bounds, b.bounds)
	distance := math.Hypot(float64(max(gap.X, 0)), float64(max(gap.Y, 0)))
	return 1 / (1 + distance/float64(max(a.bounds.Dy(), b.bounds.Dy())))
}

// matchesAnyLabel reports whether a word of text starts or ends one of the labels of an address, as
// "Hartwell" ends "ohartwell", or is abbreviated by one, as by "hart".
func matchesAnyLabel(text string, labels []string) bool {
	return slices.ContainsFunc(splitWords(text), func(item string) bool {
		return len(item) >= minMatchLength && slices.ContainsFunc(labels, func(label string) bool {
			return strings.HasPrefix(label, item) || strings.HasSuffix(label, item) || len(label) > minMatchLength && strings.HasPrefix(item, label)
		})
	})
}
