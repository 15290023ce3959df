package app

// CRMOptions replaces parts of the crm wiring.
type CRMOptions struct{}

func (a *App) wireCRM() error {
	return nil
}
