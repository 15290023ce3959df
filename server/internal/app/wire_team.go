package app

// TeamOptions replaces parts of the team wiring.
type TeamOptions struct{}

func (a *App) wireTeam() error {
	return nil
}
