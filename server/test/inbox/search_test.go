package inbox_test

import (
	"net/url"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
)

func (c testChat) search(text string) []string {
	return listContactNames(listAllPages(c.Agent, "limit=2&q="+url.QueryEscape(text)))
}

var queriesByStoredText = map[string]string{
	"İbrahim": "ibrahim", "IŞIK": "ışık", "أَحمد": "احمد", "کریم": "كريم", "ნინო": "ᲜᲘᲜᲝ",
}

func TestSearch_MatchesEquivalentLettersInNames(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	for name, query := range queriesByStoredText {
		chat.ReceiveText(chat.channel, name, "Hi")

		require.Equal(t, []string{name}, chat.search(query))
	}
}

func TestSearch_MatchesEquivalentLettersInMessages(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	for text, query := range queriesByStoredText {
		chat.ReceiveText(chat.channel, customerID, text)

		require.Equal(t, []string{customerID}, chat.search(query), text)
	}
}

func TestSearch_FindsAnArabicWordBehindItsPrefix(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.ReceiveText(chat.channel, customerID, "وبالتوصيل؟")

	require.Equal(t, []string{customerID}, chat.search("توصيل"))
}

func TestSearch_TreatsWildcardsAsText(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.ReceiveText(chat.channel, "Lana", "15% off")
	chat.ReceiveText(chat.channel, "Nino", "150 off")

	require.Equal(t, []string{"Lana"}, chat.search("15%"))
}

func TestSearch_ListsEachConversationOnceWithNameMatchesFirst(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	for index, name := range []string{"Oslo A", "Oslo B", "Oslo C", "Lana", "Nino", "Lana", "Lana", "Omar", "Lana", "Lana"} {
		chat.ReceiveText(chat.channel, name, "the oslo sofa "+strconv.Itoa(index))
	}

	require.Equal(t, []string{"Oslo C", "Oslo B", "Oslo A", "Lana", "Omar", "Nino"}, chat.search("oslo"))
}

func TestSearch_SkipsDeletedConversations(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Agent.Delete(chat.path).RequireSuccess()

	require.Empty(t, chat.search("morning"))
}

func TestSearch_StaysInsideTheOrganization(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	require.Empty(t, chat.CreateTeam("other.example").Admin.ListConversations("q=morning"))
}

func TestSearchIndex_IsMergedInTheBackground(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.RunPeriodicJobs()

	var pendingPageCount int
	require.NoError(t, chat.DB.Raw("SELECT gin_clean_pending_list('messages_search')").Scan(&pendingPageCount).Error)
	require.Zero(t, pendingPageCount)
}
