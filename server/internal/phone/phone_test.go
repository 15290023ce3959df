package phone

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNormalizeNumber_ReadsEveryWayOfTyping(t *testing.T) {
	for _, testCase := range []struct{ country, text, expected string }{
		{"IQ", "0750 123 4567", "+9647501234567"},
		{"IQ", "٠٧٥٠١٢٣٤٥٦٧", "+9647501234567"},
		{"IQ", "9647501234567", "+9647501234567"},
		{"IQ", "7501234567", "+9647501234567"},
		{"IQ", "00964 (0750) 123-4567", "+9647501234567"},
		{"IQ", "\u202a+90 532 123 45 67\u202c", "+905321234567"},
		{"IQ", "905321234567", "+905321234567"},
		{"TR", "0532 123 45 67", "+905321234567"},
		{"TR", "9647501234567", "+9647501234567"},
		{"GE", "555 12 34 56", "+995555123456"},
	} {
		actual, ok := NormalizeNumber(testCase.text, testCase.country)
		require.True(t, ok, testCase.text)
		require.Equal(t, testCase.expected, actual)
	}
}

func TestNormalizeNumber_RefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "123", "call me", "0750 123 4567 890", "9.6475E+12"} {
		_, ok := NormalizeNumber(text, "IQ")
		require.False(t, ok, text)
	}
}
