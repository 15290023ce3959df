package whatsappqr_test

import (
	"database/sql"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/types/events"
	"golang.org/x/sync/errgroup"

	"karwan/api"
	"karwan/internal/channel/whatsappqr"
	"karwan/test/standin"
	"karwan/test/testdb"
	"karwan/test/testserver"
)

func TestPairing_ConnectsChannelToScannedNumber(t *testing.T) {
	f := startPaired(t)

	require.Equal(t, api.Pairing{State: api.PairingStatePaired}, f.getPairing())
	require.Equal(t, "+"+businessNumber, f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusConnected).AccountName)
}

func TestPairing_RefreshesQRCodeAndKeepsTypedCode(t *testing.T) {
	f := startUnpaired(t)
	first := f.startPairing(api.PairingInput{Phone: new("0770 000 0001")})

	require.NoError(t, f.network.EmitPairingItem(t.Context(), f.channel.ID, whatsmeow.QRChannelItem{Event: whatsmeow.QRChannelEventCode, Code: "next"}))
	f.WaitUntil("the next QR code is shown", func() bool { return api.ToValue(f.getPairing().QRCode) == "next" })

	require.Equal(t, *first.PairingCode, *f.getPairing().PairingCode)
}

func TestPairing_SwitchesFromQRCodeToTypedCode(t *testing.T) {
	f := startUnpaired(t)
	require.Nil(t, f.startPairing(api.PairingInput{}).PairingCode)

	require.NotNil(t, f.startPairing(api.PairingInput{Phone: new("٠٧٧٠٠٠٠٠٠٠١")}).PairingCode)
}

func TestPairing_RejectsInvalidPhone(t *testing.T) {
	f := startUnpaired(t)

	f.Admin.Post(f.buildPath("/pairing"), api.PairingInput{Phone: new("12")}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidPhone)
}

func TestPairing_ShowsCodesOnlyToOwnAdmin(t *testing.T) {
	f := startUnpaired(t)
	f.startPairing(api.PairingInput{})

	f.Manager.Get(f.buildPath("/pairing")).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	f.CreateTeam("other.example").Admin.Get(f.buildPath("/pairing")).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPairing_ReportsWhyItEnded(t *testing.T) {
	f := startUnpaired(t)
	for expected, item := range map[api.ErrorCode]whatsmeow.QRChannelItem{
		api.ErrorCodePairingExpired:     whatsmeow.QRChannelTimeout,
		api.ErrorCodePairingUnsupported: {Event: whatsmeow.QRChannelEventPasskeyRequest},
	} {
		f.startPairing(api.PairingInput{})

		require.NoError(t, f.network.EmitPairingItem(t.Context(), f.channel.ID, item))

		require.Equal(t, expected, api.ToValue(f.waitForPairing(api.PairingStateFailed).ErrorCode))
	}
}

func TestPairing_ExpiresWithoutScan(t *testing.T) {
	f := startUnpaired(t)
	f.startPairing(api.PairingInput{})

	f.Clock.Advance(5 * time.Minute)

	require.Equal(t, api.Pairing{State: api.PairingStateFailed, ErrorCode: new(api.ErrorCodePairingExpired)}, f.getPairing())
}

func TestPairing_KeepsNothingOfAnotherNumber(t *testing.T) {
	f := startPaired(t)
	f.Admin.Post(f.buildPath("/disconnect"), nil).RequireSuccess()
	other := f.network.GetAccount("9647700000002")
	other.SendHistory(customer, standin.Message{Text: "private", SentAt: time.Now()})

	f.pairAccount(other)

	require.Equal(t, api.ErrorCodeAccountMismatch, api.ToValue(f.waitForPairing(api.PairingStateFailed).ErrorCode))
	require.Equal(t, 1, other.CountLogouts())
	require.Zero(t, f.countRows("whatsmeow_device"))
	require.Zero(t, f.countRows("messages"))
}

func TestDisconnect_LogsOutAndDeletesSessionKeys(t *testing.T) {
	f := startPaired(t)

	f.Admin.Post(f.buildPath("/disconnect"), nil).RequireSuccess()

	require.Zero(t, f.countRows("whatsmeow_device"))
	f.WaitUntil("the device has logged out", func() bool { return f.account.CountLogouts() == 1 })
}

func TestLogoutOnPhone_SetsErrorAndDeletesSessionKeys(t *testing.T) {
	f := startPaired(t)

	f.account.RevokeCredentials()

	require.Equal(t, api.ErrorCodeLoggedOut, api.ToValue(f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusError).LastError))
	require.Zero(t, f.countRows("whatsmeow_device"))
}

func TestPairing_ContinuesConversationsAfterLogout(t *testing.T) {
	f := startPaired(t)
	expected := f.receiveText("before").ConversationID
	f.account.RevokeCredentials()
	f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusError)

	f.pairAccount(f.account)

	require.Equal(t, expected, f.receiveText("after").ConversationID)
}

func TestReconnect_NeedsNoPairingAfterTemporaryBan(t *testing.T) {
	f := startPaired(t)
	f.account.EmitEvent(&events.TemporaryBan{})
	require.Equal(t, api.ErrorCodeAccountRestricted, api.ToValue(f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusError).LastError))

	f.Admin.Post(f.buildPath("/reconnect"), api.ReconnectInput{}).RequireSuccess()

	require.Equal(t, "question", f.receiveText("question").Text)
}

func TestMigrate_CreatesDeviceStoreUnderConcurrentCalls(t *testing.T) {
	pool, err := sql.Open("pgx", testdb.CreateDatabase(t))
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.ExecContext(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return whatsappqr.MigrateStore(t.Context(), pool) })
	}

	require.NoError(t, group.Wait())
}

func (f *fixture) countChannelsAfter(duration time.Duration) int {
	f.Clock.Advance(duration)
	f.RunPeriodicJobs()
	return len(testserver.Decode[api.ChannelList](f.Admin.Get("/channels")).Items)
}

func TestPairing_DeletesAChannelThatWasNeverLinked(t *testing.T) {
	require.Zero(t, startUnpaired(t).countChannelsAfter(2*time.Hour))
}

func TestPairing_KeepsAChannelAfterARecentAttempt(t *testing.T) {
	f := startUnpaired(t)
	f.Clock.Advance(50 * time.Minute)
	f.startPairing(api.PairingInput{})

	require.Equal(t, 1, f.countChannelsAfter(50*time.Minute))
}

func TestPairing_KeepsADisconnectedChannelThatHadANumber(t *testing.T) {
	f := startPaired(t)
	f.Admin.Post(f.buildPath("/disconnect"), nil).RequireSuccess()

	require.Equal(t, 1, f.countChannelsAfter(2*time.Hour))
}
