package simulator

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"path/filepath"
	"strings"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/clock"
	"karwan/test/standin"
	"karwan/test/standin/smtpsink"
	"karwan/test/standin/whatsappqr"
)

// AdminEmail is the first admin of the seeded company.
const AdminEmail = "sara@zagros.example"

const (
	companyAccountName = "zagros"
	companyNumber      = "9647700000001"
)

// World is everything outside the server, on loopback.
type World struct {
	// Environment and Options point the server at the stand-ins.
	Environment map[string]string
	Options     app.Options
	// Platforms has the seeded company's account on each platform.
	Platforms map[api.ChannelType]standin.Platform

	mail             *smtpsink.Server
	whatsApp         whatsappqr.Network
	accountFactories map[api.ChannelType]func(name string) standin.Platform
	closers          []func()
	state            *savedState
}

// StartWorld starts the stand-ins. They keep their state in storageDirectory between runs.
func StartWorld(clock clock.Clock, storageDirectory string) (*World, error) {
	state, err := loadState(filepath.Join(storageDirectory, "simulator.json"))
	if err != nil {
		return nil, err
	}
	world := &World{
		Environment:      map[string]string{},
		Platforms:        map[api.ChannelType]standin.Platform{},
		accountFactories: map[api.ChannelType]func(string) standin.Platform{},
		state:            state,
	}
	world.startChatPlatforms(clock)
	for channelType, createAccount := range world.accountFactories {
		world.Platforms[channelType] = createAccount(companyAccountName)
	}
	return world, errors.Join(world.startMailSink(), world.startMailbox())
}

// Close saves the chats and stops the stand-ins.
func (w *World) Close() error {
	err := w.saveState()
	for _, closeStandIn := range w.closers {
		closeStandIn()
	}
	return err
}

// CreateAccount opens another business account on a platform, until the dev server stops.
func (w *World) CreateAccount(channelType api.ChannelType, name string) (standin.Platform, error) {
	createAccount, ok := w.accountFactories[channelType]
	if !ok {
		return nil, fmt.Errorf("the simulator cannot create a %s account", channelType)
	}
	return createAccount(name), nil
}

// ConnectChannel connects the company's account of channelType as its admin would, with auto-send on.
func (w *World) ConnectChannel(ctx context.Context, server *Server, channelType api.ChannelType, label string) error {
	input := api.ChannelInput{Type: channelType, Label: &label, AutoSend: new(true), Credentials: new(w.Platforms[channelType].GetCredentials())}
	created, err := CallAPI[api.Channel](ctx, server, AdminEmail, http.MethodPost, "/channels", input)
	if err != nil {
		return err
	}
	if channelType == api.ChannelTypeWhatsappQR {
		_, err := CallAPI[api.Pairing](ctx, server, AdminEmail, http.MethodPost, "/channels/"+created.ID.String()+"/pairing", api.PairingInput{})
		if err != nil {
			return err
		}
	}
	return completeSetup(ctx, server, w.Platforms[channelType], created)
}

// ResumeChannels tells the stand-ins where the company's channels are after a restart.
func (w *World) ResumeChannels(ctx context.Context, server *Server) error {
	channels, err := CallAPI[api.ChannelList](ctx, server, AdminEmail, http.MethodGet, "/channels", nil)
	if err != nil {
		return err
	}
	isResumed := map[api.ChannelType]bool{}
	for _, channel := range channels.Items {
		if !isResumed[channel.Type] && channel.Status == api.ChannelStatusConnected {
			err = errors.Join(err, completeSetup(ctx, server, w.Platforms[channel.Type], channel))
		}
		isResumed[channel.Type] = true
	}
	return err
}

func completeSetup(ctx context.Context, server *Server, platform standin.Platform, channel api.Channel) error {
	if channel.WebhookURL != nil {
		channel.WebhookURL = new(server.LoopbackURL + strings.TrimPrefix(*channel.WebhookURL, server.App.Resources.PublicURL))
	}
	if err := platform.CompleteSetup(ctx, channel); err != nil {
		return fmt.Errorf("set up the %s stand-in: %w", channel.Type, err)
	}
	return nil
}
