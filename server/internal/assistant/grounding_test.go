package assistant

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const storedAnswer = "Delivery is free from $100. We do not deliver on Friday. We are open 9 to 18. See shop.example/delivery"

func TestIsGrounded_AcceptsRestatedSentences(t *testing.T) {
	for _, text := range []string{storedAnswer, "Hello! Our delivery is free from $100.", "We are open from 9 to 18. Please see shop.example/delivery."} {
		assert.True(t, isGrounded(text, storedAnswer), text)
	}
}

func TestIsGrounded_RejectsChangedMeaning(t *testing.T) {
	for name, text := range map[string]string{
		"other number":      "Delivery is free from $50.",
		"other currency":    "Delivery is free from €100.",
		"swapped numbers":   "We are open 18 to 9.",
		"dropped condition": "Delivery is free.",
		"dropped negation":  "We deliver on Friday.",
		"added negation":    "Delivery is not free from $100.",
		"added claim":       "Delivery is free from $100, with a gift.",
		"other link":        "See delivery.example/shop",
		"no content":        "Yes, you can!",
	} {
		assert.False(t, isGrounded(text, storedAnswer), name)
	}
}
