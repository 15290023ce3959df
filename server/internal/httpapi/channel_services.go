package httpapi

import (
	"karwan/internal/channel/whatsappqr"
	"karwan/internal/connection"
)

// ChannelServices are the services behind the channel handlers.
type ChannelServices struct {
	Connections *connection.Service
	WhatsAppQR  *whatsappqr.Connector
}
