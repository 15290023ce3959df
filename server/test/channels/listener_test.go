package channels_test

import (
	"context"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/config"
	"karwan/test/standin"
	"karwan/test/standin/telegram"
)

const selectLockSessions = "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'karwan-listeners'"

func startPolledBot(t *testing.T) (*fixture, *telegram.Account) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	bot := f.platform.(*telegram.Account)
	f.WaitUntil("the bot is polled", bot.IsPolled)
	return f, bot
}

// startSecondInstance runs another server on the same database, and waits until it has asked for the channel's lock.
func (f *fixture) startSecondInstance() {
	settings, err := config.Load(maps.Clone(f.Settings.Environment))
	require.NoError(f.t, err)
	instance, err := app.New(context.Background(), settings, f.Settings.Options)
	require.NoError(f.t, err)
	var group errgroup.Group
	group.Go(func() error { return instance.Run(f.t.Context()) })
	f.t.Cleanup(func() {
		require.NoError(f.t, group.Wait())
		require.NoError(f.t, instance.Close())
	})
	f.WaitUntil("both instances have asked for locks", func() bool {
		var sessionCount int
		require.NoError(f.t, f.DB.Raw("SELECT count(*) "+selectLockSessions+" AND query LIKE '%pg_try_advisory_lock%'").Scan(&sessionCount).Error)
		return sessionCount == 2
	})
}

func TestListener_RunsOnOneOfTwoInstances(t *testing.T) {
	f, bot := startPolledBot(t)

	f.startSecondInstance()
	f.receiveQuestion()
	f.receiveQuestion()

	require.Zero(t, bot.CountConflicts())
}

func TestListener_IsTakenOverWhenItsInstanceStops(t *testing.T) {
	f, bot := startPolledBot(t)
	f.startSecondInstance()

	f.Restart(func() {
		f.sendAsCustomer(shilan, standin.Message{Text: "anyone there?"})
		f.WaitUntil("the second instance confirms the update", func() bool { return bot.CountPendingUpdates() == 0 })
	})

	require.Equal(t, []string{"anyone there?"}, listTexts(f.listAllMessages()))
}

func TestListener_StopsAndResumesWhenItsLockSessionIsLost(t *testing.T) {
	f, bot := startPolledBot(t)

	require.NoError(t, f.DB.Exec("SELECT pg_terminate_backend(pid) "+selectLockSessions).Error)
	f.WaitUntil("the listeners stop", func() bool { return strings.Contains(f.log.String(), "stopped all listeners") })
	f.receiveQuestion()

	require.Zero(t, bot.CountConflicts())
}

func TestListener_StopsAfterADisconnect(t *testing.T) {
	f, bot := startPolledBot(t)

	f.Admin.Post(f.buildChannelPath("/disconnect"), nil).RequireSuccess()

	f.WaitUntil("the poll ends", func() bool { return !bot.IsPolled() })
}

func TestListener_ConfirmsAnUpdateOnlyOnceItIsStored(t *testing.T) {
	f, bot := startPolledBot(t)

	f.runWhileInsertsFail(func() {
		f.sendAsCustomer(shilan, standin.Message{Text: "hello"})
		f.WaitUntil("the listener fails", func() bool { return strings.Contains(f.log.String(), "listener failed") })
		require.Equal(t, 1, bot.CountPendingUpdates())
	})

	require.Equal(t, []string{"hello"}, listTexts(f.waitForMessages(1)))
}

func TestListener_SetsTheChannelToErrorWhenTheTokenIsRevoked(t *testing.T) {
	f, bot := startPolledBot(t)

	bot.RevokeCredentials()

	require.Equal(t, api.ErrorCodeCredentialsInvalid, f.waitForChannelStatus(api.ChannelStatusError).LastError.MustGet())
}
