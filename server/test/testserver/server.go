// Package testserver runs the real router and jobs on httptest, against real PostgreSQL and Redis.
package testserver

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/channel"
	"karwan/internal/config"
	"karwan/test/fakes"
	"karwan/test/standin/whatsappqr"
	"karwan/test/testdb"
)

// ChannelTypes lists every channel type.
var ChannelTypes = []api.ChannelType{
	api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappQR, api.ChannelTypeInstagram,
	api.ChannelTypeMessenger, api.ChannelTypeTelegram, api.ChannelTypeEmail,
}

// Settings is what a test can change before its server starts.
type Settings struct {
	// Options has a fake clock and mailer, no burst delay, and a fake for every connector.
	// Delete a type from Options.Connectors to use its real connector.
	Options     app.Options
	Environment map[string]string
}

// Server is a running server with one organization.
type Server struct {
	*Team
	URL       string
	App       *app.App
	DB        *gorm.DB
	Settings  Settings
	Clock     *fakes.Clock
	Mailer    *fakes.Mailer
	Connector *fakes.Connector

	t       testing.TB
	router  atomic.Value
	stopApp func()
}

// Start runs a server until the test ends.
func Start(t testing.TB, configure ...func(*Settings)) *Server {
	t.Helper()
	server := &Server{t: t, Clock: &fakes.Clock{}, Mailer: &fakes.Mailer{}, Connector: &fakes.Connector{}}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.router.Load().(http.Handler).ServeHTTP(writer, request)
	}))
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	server.Settings = server.createDefaultSettings()
	server.Settings.Options.NewWhatsAppClient = (&whatsappqr.Network{}).NewClient
	for _, apply := range configure {
		apply(&server.Settings)
	}
	server.startApp()
	t.Cleanup(func() { server.stopApp() })
	server.Team = server.CreateTeam("zagros.example")
	return server
}

// Restart stops the instance, runs whileStopped, and starts a new instance on the same database and address.
func (s *Server) Restart(whileStopped ...func()) {
	s.stopApp()
	for _, action := range whileStopped {
		action()
	}
	s.startApp()
}

// StartOtherInstance runs a second instance, with no address, on the same PostgreSQL and Redis.
func (s *Server) StartOtherInstance() *app.App {
	instance, stop := s.startInstance()
	s.t.Cleanup(stop)
	return instance
}

// RunPeriodicJobs runs every periodic job once, as a test does after it advances the clock.
func (s *Server) RunPeriodicJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.Resources.Jobs.RunPeriodic(s.t.Context()))
}

func (s *Server) createDefaultSettings() Settings {
	connectors := map[api.ChannelType]channel.Connector{}
	for _, channelType := range ChannelTypes {
		connectors[channelType] = s.Connector
	}
	// A real connector with no stand-in must never reach its real platform.
	noPlatformURL := s.URL + "/no-platform"
	return Settings{
		Options: app.Options{
			Clock:      s.Clock,
			Mailer:     s.Mailer,
			Logger:     slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
			Connectors: connectors,
			BurstDelay: new(time.Duration(0)),
		},
		Environment: map[string]string{
			"DATABASE_URL":        testdb.CreateDatabase(s.t),
			"DATABASE_POOL_SIZE":  "6",
			"REDIS_URL":           testdb.GetRedisURL(),
			"PUBLIC_URL":          s.URL,
			"SECRET_KEY":          strings.Repeat("ab", 32),
			"SMTP_URL":            "smtp://mail.invalid",
			"MAIL_FROM":           "karwan@karwan.example",
			"STORAGE_DIR":         s.t.TempDir(),
			"TELEGRAM_API_URL":    noPlatformURL,
			"META_GRAPH_URL":      noPlatformURL,
			"INSTAGRAM_GRAPH_URL": noPlatformURL,
		},
	}
}

func (s *Server) startApp() {
	s.App, s.stopApp = s.startInstance()
	s.DB = s.App.Resources.DB
	s.router.Store(s.App.Router)
}

func (s *Server) startInstance() (_ *app.App, stop func()) {
	settings, err := config.Load(maps.Clone(s.Settings.Environment))
	require.NoError(s.t, err)
	instance, err := app.New(context.Background(), settings, s.Settings.Options)
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- instance.Run(ctx) }()
	return instance, func() {
		cancel()
		require.NoError(s.t, <-result)
		require.NoError(s.t, instance.Close())
	}
}
