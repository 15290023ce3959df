package simulator

import (
	"fmt"
	"net/http/httptest"

	"karwan/api"
	"karwan/internal/clock"
	"karwan/test/process"
	"karwan/test/standin"
	"karwan/test/standin/email"
	"karwan/test/standin/instagram"
	"karwan/test/standin/messenger"
	"karwan/test/standin/meta"
	"karwan/test/standin/smtpsink"
	"karwan/test/standin/telegram"
	"karwan/test/standin/whatsappcloud"
)

func (w *World) startChatPlatforms(clock clock.Clock) {
	bots := telegram.NewServer(clock)
	botServer := httptest.NewServer(bots)
	w.closers = append(w.closers, botServer.Close)
	w.Environment["TELEGRAM_API_URL"] = botServer.URL
	w.accountFactories[api.ChannelTypeTelegram] = func(name string) standin.Platform { return bots.AddAccount(name) }

	graphServer := httptest.NewUnstartedServer(nil)
	graph := meta.NewServer(clock, "http://"+graphServer.Listener.Addr().String())
	graphServer.Config.Handler = graph
	graphServer.Start()
	w.closers = append(w.closers, graphServer.Close)
	w.Environment["META_GRAPH_URL"], w.Environment["INSTAGRAM_GRAPH_URL"] = graphServer.URL, graphServer.URL
	w.accountFactories[api.ChannelTypeWhatsappCloud] = func(name string) standin.Platform { return whatsappcloud.AddAccount(graph, name) }
	w.accountFactories[api.ChannelTypeMessenger] = func(name string) standin.Platform { return messenger.AddAccount(graph, name) }
	w.accountFactories[api.ChannelTypeInstagram] = func(name string) standin.Platform { return instagram.AddAccount(graph, name) }

	w.Options.NewWhatsAppClient = w.whatsApp.NewClient
	w.Platforms[api.ChannelTypeWhatsappQR] = w.whatsApp.GetAccount(companyNumber)
}

func (w *World) startMailbox() error {
	mailbox, err := email.Start(w.state.Mailbox)
	if err != nil {
		return fmt.Errorf("start the stand-in mailbox: %w", err)
	}
	w.closers = append(w.closers, mailbox.Close)
	w.state.Mailbox = mailbox.GetOptions()
	w.Options.MailRootCAs = mailbox.RootCAs
	w.Platforms[api.ChannelTypeEmail] = mailbox
	return nil
}

func (w *World) startMailSink() (err error) {
	if w.mail, err = smtpsink.Start(printSignInCode); err != nil {
		return err
	}
	w.closers = append(w.closers, w.mail.Close)
	w.Environment["SMTP_URL"] = w.mail.URL
	return nil
}

func printSignInCode(message smtpsink.Message) {
	if code := process.CodePattern.FindString(message.Text); code != "" {
		fmt.Printf("Sign-in code for %s: %s\n", message.To, code)
	}
}
