package app

// AssistantOptions replaces parts of the assistant wiring.
type AssistantOptions struct{}

func (a *App) wireAssistant() error {
	return nil
}
