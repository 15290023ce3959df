package fakes

import (
	"context"

	"karwan/internal/crm/extraction"
)

// CRMExtractor returns a fixed result for each message text, and nothing for any other text.
type CRMExtractor struct {
	Results map[string]extraction.Result
}

// ExtractDetails implements extraction.Extractor.
func (e CRMExtractor) ExtractDetails(_ context.Context, input extraction.Input) (extraction.Result, error) {
	return e.Results[input.Text], nil
}
