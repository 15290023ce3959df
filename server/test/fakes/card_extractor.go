package fakes

import (
	"context"
	"image"

	"karwan/api"
)

// CardExtractor reads the same fields from every photo.
type CardExtractor struct {
	Fields api.CardFields
}

// ExtractFields implements cardscan.Extractor.
func (e CardExtractor) ExtractFields(context.Context, image.Image) (api.CardFields, error) {
	return e.Fields, nil
}
