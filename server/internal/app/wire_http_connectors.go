package app

import (
	"karwan/api"
	"karwan/internal/channel/platformhttp"
	"karwan/internal/channel/telegram"
)

func (a *App) wireHTTPConnectors() {
	client := platformhttp.NewClient()
	a.Registry.Connectors[api.ChannelTypeTelegram] = telegram.NewConnector(client, a.config.TelegramAPIURL)
}
