// Package channels_test runs the real connectors through the real server against stand-in platforms.
package channels_test

import (
	"bytes"
	"log/slog"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/standin"
	"karwan/test/standin/instagram"
	"karwan/test/standin/messenger"
	"karwan/test/standin/meta"
	"karwan/test/standin/telegram"
	"karwan/test/standin/whatsappcloud"
	"karwan/test/testserver"
)

const accountName = "Zagros Furniture"

var (
	shilan = standin.Customer{Number: "9647501234567", Name: "Shilan Ahmed"}
	nino   = standin.Customer{Number: "995555123456", Name: "ნინო"}

	metaTypes = []api.ChannelType{api.ChannelTypeWhatsappCloud, api.ChannelTypeInstagram, api.ChannelTypeMessenger}
	httpTypes = append([]api.ChannelType{api.ChannelTypeTelegram}, metaTypes...)
)

// platformFactories start a stand-in and point settings at it.
var platformFactories = map[api.ChannelType]func(*testing.T, *testserver.Settings) standin.Platform{
	api.ChannelTypeTelegram: func(t *testing.T, settings *testserver.Settings) standin.Platform {
		return startTelegram(t, settings).AddAccount(accountName)
	},
	api.ChannelTypeWhatsappCloud: func(t *testing.T, settings *testserver.Settings) standin.Platform {
		return whatsappcloud.AddAccount(startGraph(t, settings), accountName)
	},
	api.ChannelTypeInstagram: func(t *testing.T, settings *testserver.Settings) standin.Platform {
		return instagram.AddAccount(startGraph(t, settings), accountName)
	},
	api.ChannelTypeMessenger: func(t *testing.T, settings *testserver.Settings) standin.Platform {
		return messenger.AddAccount(startGraph(t, settings), accountName)
	},
}

// httpPlatform is what the stand-ins of httpTypes offer beside standin.Platform.
type httpPlatform interface {
	FailNextSends(faults ...standin.Fault)
	RevokeCredentials()
	RestoreCredentials()
}

func startTelegram(t *testing.T, settings *testserver.Settings) *telegram.Server {
	server := telegram.NewServer(settings.Options.Clock)
	listener := httptest.NewServer(server)
	t.Cleanup(listener.Close)
	settings.Environment["TELEGRAM_API_URL"] = listener.URL
	delete(settings.Options.Connectors, api.ChannelTypeTelegram)
	return server
}

func startGraph(t *testing.T, settings *testserver.Settings) *meta.Server {
	listener := httptest.NewUnstartedServer(nil)
	server := meta.NewServer(settings.Options.Clock, "http://"+listener.Listener.Addr().String())
	listener.Config.Handler = server
	listener.Start()
	t.Cleanup(listener.Close)
	settings.Environment["META_GRAPH_URL"], settings.Environment["INSTAGRAM_GRAPH_URL"] = listener.URL, listener.URL
	for _, channelType := range metaTypes {
		delete(settings.Options.Connectors, channelType)
	}
	return server
}

// fixture is a server with one stand-in platform.
type fixture struct {
	*testserver.Server
	t           *testing.T
	channelType api.ChannelType
	platform    standin.Platform
	channel     api.Channel
	replyModel  *fakes.ReplyModel
	log         *logBuffer
}

func startFixture(t *testing.T, channelType api.ChannelType, configure ...func(*testserver.Settings)) *fixture {
	f := &fixture{t: t, channelType: channelType, replyModel: &fakes.ReplyModel{}, log: &logBuffer{}}
	f.Server = testserver.Start(t, slices.Insert(configure, 0, func(settings *testserver.Settings) {
		delete(settings.Options.Connectors, channelType)
		settings.Environment["ALLOWED_PRIVATE_NETWORKS"] = "127.0.0.0/8"
		settings.Options.ReplyModel = f.replyModel
		recorder := slog.NewTextHandler(f.log, &slog.HandlerOptions{Level: slog.LevelDebug})
		settings.Options.Logger = slog.New(slog.NewMultiHandler(settings.Options.Logger.Handler(), recorder))
		f.platform = platformFactories[channelType](t, settings)
	})...)
	return f
}

func startConnectedFixture(t *testing.T, channelType api.ChannelType, configure ...func(*testserver.Settings)) *fixture {
	f := startFixture(t, channelType, configure...)
	f.channel = testserver.Decode[api.Channel](f.postChannel(f.platform.GetCredentials()))
	if f.channel.Status == api.ChannelStatusDisconnected {
		f.Admin.Post(f.buildChannelPath("/pairing"), testserver.JSON{}).RequireSuccess()
	}
	require.NoError(t, f.platform.CompleteSetup(t.Context(), f.channel))
	f.channel = f.waitForChannelStatus(api.ChannelStatusConnected)
	return f
}

// runOnChannels runs test once for each of channelTypes, on a server of its own.
func runOnChannels(t *testing.T, channelTypes []api.ChannelType, test func(*testing.T, *fixture)) {
	for _, channelType := range channelTypes {
		t.Run(string(channelType), func(t *testing.T) { test(t, startConnectedFixture(t, channelType)) })
	}
}

func listTypesExcept(excluded ...api.ChannelType) []api.ChannelType {
	return slices.DeleteFunc(slices.Clone(testserver.ChannelTypes), func(channelType api.ChannelType) bool {
		return slices.Contains(excluded, channelType)
	})
}

func (f *fixture) postChannel(credentials api.ChannelCredentials) testserver.Response {
	return f.Admin.Post("/channels", api.ChannelInput{Type: f.channelType, Credentials: &credentials})
}

func (f *fixture) buildChannelPath(suffix string) string {
	return "/channels/" + f.channel.ID.String() + suffix
}

func (f *fixture) listChannels() []api.Channel {
	return testserver.Decode[api.ChannelList](f.Admin.Get("/channels")).Items
}

func (f *fixture) loadChannelRow() (row model.Channel) {
	require.NoError(f.t, f.DB.Take(&row, "id = ?", f.channel.ID).Error)
	return row
}

func (f *fixture) waitForChannelStatus(expected api.ChannelStatus) (current api.Channel) {
	f.t.Helper()
	f.WaitUntil("the channel is "+string(expected), func() bool {
		current = f.listChannels()[0]
		return current.Status == expected
	})
	return current
}

// logBuffer is an io.Writer that can be read while the server logs.
type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}
