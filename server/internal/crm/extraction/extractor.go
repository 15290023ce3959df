// Package extraction finds contact details, buying intent and amounts in a customer's message.
package extraction

import (
	"context"

	"karwan/api"
	"karwan/internal/model"
)

// Input is one customer message.
type Input struct {
	Text string
	// Country is the ISO 3166 code in which a phone number with no country code is read.
	Country string
}

// Result is what a message says. Its zero value means nothing.
type Result struct {
	// Fields holds what the customer says about themselves.
	Fields          map[api.ContactField]string
	HasBuyingIntent bool
	// Product is what the customer asks to buy, when the message names it.
	Product string
	Amount  *api.Money
	Signal  model.StageSignal
}

// IsEmpty reports whether the result can cause no change.
func (r Result) IsEmpty() bool {
	return len(r.Fields) == 0 && !r.HasBuyingIntent && r.Amount == nil && r.Signal == ""
}

// Extractor reads messages. It is safe for concurrent use.
type Extractor interface {
	ExtractDetails(ctx context.Context, input Input) (Result, error)
}
