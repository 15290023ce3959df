package app

import (
	"karwan/api"
	"karwan/internal/channel/whatsappqr"
)

// WhatsAppQROptions replaces parts of the QR WhatsApp channel's wiring.
type WhatsAppQROptions struct {
	// NewWhatsAppClient replaces the client that connects to WhatsApp.
	NewWhatsAppClient whatsappqr.ClientFactory
}

func (a *App) wireWhatsAppQR() (err error) {
	newClient := a.options.NewWhatsAppClient
	if newClient == nil {
		newClient = whatsappqr.NewClient
	}
	a.WhatsAppQR, err = whatsappqr.NewConnector(a.Resources, newClient, a.Connections.CompletePairing)
	a.Registry.Connectors[api.ChannelTypeWhatsappQR] = a.WhatsAppQR
	return err
}
