package app

import (
	"karwan/api"
	"karwan/internal/channel/instagram"
	"karwan/internal/channel/messenger"
	"karwan/internal/channel/platformhttp"
	"karwan/internal/channel/telegram"
	"karwan/internal/channel/whatsappcloud"
	"karwan/internal/netguard"
)

func (a *App) wireHTTPConnectors() {
	client := platformhttp.NewClient()
	guardedClient := netguard.NewHTTPClient(netguard.NewDialer(a.config.AllowedPrivateNetworks))
	connectors := a.Registry.Connectors
	connectors[api.ChannelTypeTelegram] = telegram.NewConnector(client, a.config.TelegramAPIURL)
	connectors[api.ChannelTypeWhatsappCloud] = whatsappcloud.NewConnector(client, guardedClient, a.config.MetaGraphURL)
	connectors[api.ChannelTypeMessenger] = messenger.NewConnector(client, guardedClient, a.config.MetaGraphURL)
	connectors[api.ChannelTypeInstagram] = instagram.NewConnector(client, a.config.InstagramGraphURL)
}
