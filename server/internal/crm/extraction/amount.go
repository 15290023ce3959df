package extraction

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/bojanz/currency"

	"karwan/api"
	"karwan/internal/language"
)

const (
	// maxValueMinor is the contract's limit for a deal's value.
	maxValueMinor = 1e15
	// maxNumberLength is the most tokens in a number such as "two hundred fifty thousand".
	maxNumberLength = 8
)

var (
	// A separator before exactly three digits groups thousands: 1.500 and 1,500 are both 1500.
	digitsPattern     = regexp.MustCompile(`^([1-9]\d{0,2}(?:[., ]\d{3})+|[1-9]\d*|0)(?:[.,](\d{1,2}))?$`)
	separatorReplacer = strings.NewReplacer("٫", ".", "٬", ",", "،", ",")
	groupingRemover   = strings.NewReplacer(".", "", ",", "", " ", "")
)

// findAmount returns the amount of a message that states exactly one, with its currency.
func (m matcher) findAmount(country string) *api.Money {
	var found *api.Money
	for index, word := range m.tokens {
		value := m.readAdjacentNumber(index)
		if value == 0 {
			continue
		}
		amount := buildMoney(value, m.findCurrencyCodes(word), country)
		if amount == nil {
			continue
		}
		if found != nil && *found != *amount {
			return nil
		}
		found = amount
	}
	return found
}

// readAdjacentNumber returns the number that the token at index would be the currency of, or 0.
// A currency's name usually follows its number, and a sign precedes the number that it touches.
func (m matcher) readAdjacentNumber(index int) float64 {
	start, end := index, index+1
	for index-start < maxNumberLength && m.isNumberPart(getToken(m.tokens, start-1)) {
		start--
	}
	for end-index <= maxNumberLength && m.isNumberPart(getToken(m.tokens, end)) {
		end++
	}
	current := m.tokens[index]
	touchesNext := end > index+1 && m.tokens[index+1].offset == current.offset+len(current.text)
	if start == index || touchesNext {
		return m.parseNumber(m.tokens[index+1 : end])
	}
	// The unknown word before "thousand" may be a number.
	if m.numbers[m.tokens[start].key] >= 100 && m.isContentWord(getToken(m.tokens, start-1)) {
		return 0
	}
	return m.parseNumber(m.tokens[start:index])
}

// isNumberPart also accepts the conjunction inside a number, which has the value 0.
func (v *vocabulary) isNumberPart(word token) bool {
	_, isListed := v.numbers[word.key]
	return isListed || word.kind == kindDigits
}

// parseNumber reads digits and number words, as in "2 bin 500". It returns 0 when they form no number.
func (v *vocabulary) parseNumber(parts []token) float64 {
	var total, current, lastMultiplier float64
	for _, part := range joinDigitGroups(parts) {
		switch value := v.numbers[part.key]; {
		case part.kind == kindDigits:
			if value = parseDigits(part.text); value == 0 || current != 0 {
				return 0
			}
			current = value
		case value >= 1000:
			total, current, lastMultiplier = total+cmp.Or(current, 1)*value, 0, value
		case value == 100:
			current = cmp.Or(current, 1) * value
		case value < 1 && current == 0 && lastMultiplier > 0: // "A million and a half".
			total += value * lastMultiplier
		default:
			current += value
		}
	}
	return total + current
}

// joinDigitGroups makes one token of "4 200".
func joinDigitGroups(parts []token) []token {
	var joined []token
	for _, part := range parts {
		if part.kind == kindDigits && getToken(joined, len(joined)-1).kind == kindDigits {
			joined[len(joined)-1].text += " " + part.text
		} else {
			joined = append(joined, part)
		}
	}
	return joined
}

func parseDigits(text string) float64 {
	parts := digitsPattern.FindStringSubmatch(separatorReplacer.Replace(language.NormalizeDigits(text)))
	if parts == nil {
		return 0
	}
	value, err := strconv.ParseFloat(groupingRemover.Replace(parts[1])+"."+parts[2], 64)
	if err != nil {
		return 0
	}
	return value
}

func (v *vocabulary) findCurrencyCodes(word token) []string {
	for _, name := range v.currencies {
		if name.words.containsToken(word) {
			return name.codes
		}
	}
	return nil
}

// buildMoney uses country's own currency when codes has it, and otherwise the first code.
func buildMoney(value float64, codes []string, country string) *api.Money {
	if len(codes) == 0 {
		return nil
	}
	localCode, _ := currency.ForCountryCode(country)
	code := codes[max(slices.Index(codes, localCode), 0)]
	exponent, _ := currency.GetDigits(code)
	valueMinor := math.Round(value * math.Pow10(int(exponent)))
	if valueMinor < 1 || valueMinor > maxValueMinor {
		return nil
	}
	return &api.Money{Currency: code, ValueMinor: int64(valueMinor)}
}
