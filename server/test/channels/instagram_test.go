package channels_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
)

func TestInstagram_TokenRenewsItselfBeyondItsSixtyDays(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)

	for range 4 {
		f.Clock.Advance(25 * 24 * time.Hour)
		f.RunPeriodicJobs()
		require.Nil(t, f.replyWithText(f.receiveQuestion(), "500 USD").FailureCode)
	}

	account, err := f.App.Registry.DecryptAccount(f.loadChannelRow())
	require.NoError(t, err)
	require.NotEqual(t, f.platform.GetCredentials().AccessToken, account.Credentials.AccessToken)
}

func TestInstagram_RefusedRenewalSetsTheChannelToError(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)
	f.platform.(httpPlatform).RevokeCredentials()

	f.Clock.Advance(26 * time.Hour)
	f.RunPeriodicJobs()

	require.Equal(t, new(api.ErrorCodeCredentialsExpired), f.loadChannelRow().LastError)
}

func TestInstagram_NamesACustomerOnceTheirProfileIsAvailable(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)
	f.sendAsCustomer(standin.Customer{Number: shilan.Number}, standin.Message{Text: "hello"})
	require.Empty(t, f.Agent.ListConversations("")[0].ContactName)

	f.receiveQuestion()

	require.Equal(t, shilan.Name, f.Agent.ListConversations("")[0].ContactName)
	require.Equal(t, api.ChannelStatusConnected, f.loadChannelRow().Status)
}
