package email

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"karwan/api"
)

// maxAttributionLineCount allows for mail clients that wrap "On <date>, <name> wrote:".
const maxAttributionLineCount = 3

// Each pattern lists English, Arabic, Sorani, Turkish and Georgian.
var (
	attributionStartPattern = regexp.MustCompile(`^(On|في|لە) |\p{Nd}{4}`)
	attributionEndPattern   = regexp.MustCompile(`(wrote|كتب|نووسی|نوسی|yazdı|დაწერა|@\S+>).*:$`)
	separatorPattern        = regexp.MustCompile(`(?i)^-{2,} ?(Original Message|الرسالة الأصلية|پەیامی ڕەسەن|(Orijinal|Özgün) (Mesaj|İleti|ileti)|(ორიგინალი|თავდაპირველი) შეტყობინება) ?-{2,}$`)
	fromFieldPattern        = regexp.MustCompile(`^\*?(From|من|لە|لەلایەن|Kimden|Gönderen|გამგზავნი|ვისგან) ?:`)
	dateFieldPattern        = regexp.MustCompile(`^\*?(Sent|Date|تم الإرسال|تاريخ الإرسال|التاريخ|نێردراوە?|بەروار|Gönderildi|Gönderilen|Tarih|გაგზავნილია?|თარიღი) ?:`)
	subjectFieldPattern     = regexp.MustCompile(`^\*?(Subject|الموضوع|بابەت|Konu|თემა) ?:`)
)

// trimQuotes removes the earlier mail that follows a reply. Quotes between the reply's own lines
// stay, and so does a text that is nothing but a quote.
func trimQuotes(text string) string {
	lines := strings.Split(text, "\n")
	normalized := api.ToArray(lines, normalizeLine)
	normalized = normalized[:findQuotedHeader(normalized)]
	end := min(findTrailingQuote(normalized), findQuoteAboveSignature(normalized))
	if end == len(lines) {
		return text
	}
	// Outlook draws a rule of underscores above the quoted header.
	if reply := strings.TrimRight(strings.Join(lines[:end], "\n"), "_ \t\n"); reply != "" {
		return reply
	}
	return text
}

// normalizeLine removes the direction marks that clients put around right-to-left attributions.
func normalizeLine(line string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, line))
}

// findQuotedHeader returns the index at which a quote in Outlook's style starts, or len(lines).
func findQuotedHeader(lines []string) int {
	const maxHeaderLineCount = 6
	for index, line := range lines {
		header := lines[index:min(index+maxHeaderLineCount, len(lines))]
		if separatorPattern.MatchString(line) || fromFieldPattern.MatchString(line) &&
			slices.ContainsFunc(header, dateFieldPattern.MatchString) && slices.ContainsFunc(header, subjectFieldPattern.MatchString) {
			return index
		}
	}
	return len(lines)
}

// findQuoteAboveSignature is findTrailingQuote for Gmail and Thunderbird, which can put the signature below the quote.
func findQuoteAboveSignature(lines []string) int {
	if signatureIndex := slices.Index(lines, "--"); signatureIndex >= 0 {
		if start := findTrailingQuote(lines[:signatureIndex]); start < signatureIndex {
			return start
		}
	}
	return len(lines)
}

// findTrailingQuote returns the index at which a final block of "> " lines, with its attribution, starts, or len(lines).
func findTrailingQuote(lines []string) int {
	start, hasQuote := len(lines), false
	for start > 0 && (lines[start-1] == "" || strings.HasPrefix(lines[start-1], ">")) {
		start--
		hasQuote = hasQuote || lines[start] != ""
	}
	if !hasQuote {
		return len(lines)
	}
	return findAttribution(lines[:start])
}

// findAttribution returns the index at which the attribution that ends lines starts, or len(lines).
func findAttribution(lines []string) int {
	last := len(lines) - 1
	if last < 0 || !attributionEndPattern.MatchString(lines[last]) {
		return len(lines)
	}
	for index := last; index >= 0 && index > last-maxAttributionLineCount && lines[index] != ""; index-- {
		if attributionStartPattern.MatchString(lines[index]) {
			return index
		}
	}
	return last
}
