package channels_test

import (
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/email"
	"karwan/test/standin/whatsappqr"
	"karwan/test/testserver"
)

const outageThreshold = 15 * time.Minute

// waitForListenerFailure returns once an attempt has failed after the start of trigger.
func (f *fixture) waitForListenerFailure(trigger func()) {
	f.t.Helper()
	countFailures := func() int { return strings.Count(f.log.String(), "listener failed") }
	previousCount := countFailures()
	trigger()
	f.WaitUntil("the listener fails", func() bool { return countFailures() > previousCount })
}

// failIMAPLogins restarts the server, so that its listener has to log in.
func (f *fixture) failIMAPLogins() {
	unavailable := &imap.Error{Type: imap.StatusResponseTypeNo, Code: imap.ResponseCodeUnavailable, Text: "maintenance"}
	f.platform.(*email.Platform).SetFaults(email.Faults{LoginError: unavailable})
	f.waitForListenerFailure(func() { f.Restart() })
}

func (f *fixture) advanceToOutage() api.Channel {
	f.Clock.Advance(outageThreshold)
	return f.waitForChannelStatus(api.ChannelStatusError)
}

func startEmailOutage(t *testing.T) (*fixture, *email.Platform) {
	f := startConnectedFixture(t, api.ChannelTypeEmail)
	f.failIMAPLogins()
	f.advanceToOutage()
	return f, f.platform.(*email.Platform)
}

func TestOutage_ShowsItsReasonAndNotifiesTheAdminOnce(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeEmail)
	f.waitForListenerFailure(f.platform.(*email.Platform).Close)

	failed := f.advanceToOutage()
	f.WaitUntil("the admin is notified", func() bool { return countNotifications(f.Admin, api.NotificationKindChannelError) > 0 })
	f.waitForListenerFailure(func() { f.Clock.Advance(outageThreshold) })

	require.Equal(t, api.ErrorCodeHostUnreachable, failed.LastError.MustGet())
	require.Equal(t, 1, countNotifications(f.Admin, api.NotificationKindChannelError))
}

func TestOutage_DoesNotAskTheAdminToReconnect(t *testing.T) {
	f, _ := startEmailOutage(t)

	f.WaitUntil("the admin is notified", func() bool { return countNotifications(f.Admin, api.NotificationKindChannelError) > 0 })

	notifications := testserver.Decode[api.NotificationList](f.Admin.Get("/notifications"))
	require.Equal(t, "This channel cannot be reached. Karwan keeps trying.", notifications.Items[0].Body)
}

func TestOutage_IsNotReportedBeforeTheThreshold(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeEmail)
	f.failIMAPLogins()

	f.waitForListenerFailure(func() { f.Clock.Advance(10 * time.Minute) })

	require.Equal(t, api.ChannelStatusConnected, f.loadChannelRow().Status)
}

func TestOutage_EndsWhenTheHostAnswersEvenAfterARestart(t *testing.T) {
	f, provider := startEmailOutage(t)

	f.Restart(func() { provider.SetFaults(email.Faults{}) })

	require.True(t, f.waitForChannelStatus(api.ChannelStatusConnected).LastError.IsNull())
}

func TestOutage_IsReplacedByACredentialError(t *testing.T) {
	f, provider := startEmailOutage(t)

	provider.RevokeCredentials()

	f.WaitUntil("the error names the credentials", func() bool {
		return api.ToValue(f.loadChannelRow().LastError) == api.ErrorCodeCredentialsInvalid
	})
}

func TestOutage_OfTelegramEndsOnceAnUpdateIsStored(t *testing.T) {
	f, _ := startPolledBot(t)

	f.runWhileInsertsFail(func() {
		f.waitForListenerFailure(func() { f.sendAsCustomer(shilan, standin.Message{Text: "hello"}) })
		f.advanceToOutage()
	})

	f.waitForChannelStatus(api.ChannelStatusConnected)
	require.Equal(t, []string{"hello"}, listTexts(f.listAllMessages()))
}

func TestOutage_IsNotReportedForFailuresWithASuccessBetweenThem(t *testing.T) {
	f, bot := startPolledBot(t)

	for range 2 {
		f.runWhileInsertsFail(func() {
			f.waitForListenerFailure(func() { f.sendAsCustomer(shilan, standin.Message{Text: "hello"}) })
		})
		f.WaitUntil("the update is confirmed", func() bool { return bot.CountPendingUpdates() == 0 })
		f.Clock.Advance(outageThreshold)
	}

	require.Zero(t, countNotifications(f.Admin, api.NotificationKindChannelError))
}

func TestOutage_OfWhatsAppQREndsWithoutPairingAgain(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappQR)
	account := f.platform.(*whatsappqr.Account)
	account.SetUnreachable(true)
	f.WaitUntil("the channel has an outage", func() bool {
		f.Clock.Advance(time.Minute)
		return api.ToValue(f.loadChannelRow().LastError) == api.ErrorCodePlatformUnavailable
	})

	account.SetUnreachable(false)

	require.True(t, f.waitForChannelStatus(api.ChannelStatusConnected).LastError.IsNull())
}
