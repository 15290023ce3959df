package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"
)

var (
	// People write '0750 or ="0750" to keep Excel from dropping the zero.
	textGuardPattern    = regexp.MustCompile(`^(?:'(.*)|="(.*)")$`)
	zeroFractionPattern = regexp.MustCompile(`^(\d+)[.,]00?$`)
	scientificPattern   = regexp.MustCompile(`^(\d)[.,](\d+)[Ee](\+?)(\d{1,2})$`)
)

// RestoreDigits undoes what a spreadsheet program did to an identifier, such as a phone number,
// that it took for a number. ok is false when digits were lost, as in 9.6475E+12.
func RestoreDigits(cell string) (restored string, ok bool) {
	cell = textGuardPattern.ReplaceAllString(cell, "$1$2")
	match := scientificPattern.FindStringSubmatch(cell)
	if match == nil {
		return zeroFractionPattern.ReplaceAllString(cell, "$1"), true
	}
	integer, fraction, exponentSign := match[1], match[2], match[3]
	exponent, err := strconv.Atoi(match[4])
	missingDigitCount := exponent - len(fraction)
	// Excel's rounded display has a plus sign. The form without one is a stored value, which omits only zeros.
	if err != nil || missingDigitCount < 0 || (missingDigitCount > 0 && exponentSign != "") {
		return "", false
	}
	return integer + fraction + strings.Repeat("0", missingDigitCount), true
}
