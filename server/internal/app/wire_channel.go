package app

import (
	"context"

	"karwan/internal/connection"
)

// ChannelOptions replaces parts of the channel wiring.
type ChannelOptions struct {
	EmailOptions
	WhatsAppQROptions
}

func (a *App) wireChannel() error {
	a.Connections = connection.NewService(a.Resources, a.Registry, a.Inbox)
	a.runners = append(a.runners, func(ctx context.Context) error { return a.Connections.RunListeners(ctx, a.config.DatabaseURL) })
	a.wireHTTPConnectors()
	a.wireEmail()
	return a.wireWhatsAppQR()
}
