package app

// ChannelOptions replaces parts of the channel wiring.
type ChannelOptions struct{}

func (a *App) wireChannel() error {
	return nil
}
