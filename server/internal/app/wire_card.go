package app

// CardOptions replaces parts of the card wiring.
type CardOptions struct{}

func (a *App) wireCard() error {
	return nil
}
