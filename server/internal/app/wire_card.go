package app

import (
	"cmp"

	"karwan/internal/cardscan"
)

// CardOptions replaces parts of the card wiring.
type CardOptions struct {
	CardExtractor cardscan.Extractor
}

func (a *App) wireCard() error {
	a.Cards = cardscan.NewService(a.Resources, cmp.Or[cardscan.Extractor](a.options.CardExtractor, cardscan.TesseractExtractor{}))
	return nil
}
