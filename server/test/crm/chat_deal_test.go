package crm_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/model"
	"karwan/test/testserver"
)

func TestChat_OpensADealWithTheConversationsChannelAndAd(t *testing.T) {
	f := startFixture(t)
	message := f.NewInboundText("dara_92", "hello")
	message.Ad = &channel.AdReferral{ExternalID: "ad-1", Headline: "Winter sale"}
	f.Receive(f.source, message)

	conversation := f.receiveTexts(intentText)

	deal := f.listDeals()[0]
	require.Equal(t, "40 chairs", deal.Title)
	require.Equal(t, api.ChannelTypeWhatsappCloud, deal.SourceChannelType.MustGet())
	require.Equal(t, "Winter sale", deal.Ad.Headline)
	require.Equal(t, f.listChanges(conversation)[0].ID, deal.FromChatChangeID.MustGet())
}

func TestChat_OpensNoDealWithoutBuyingIntent(t *testing.T) {
	f := startFixture(t)

	f.receiveTexts(priceText, amountText)

	require.Empty(t, f.listDeals())
}

func TestChat_ConcurrentFirstMessagesOpenOneDeal(t *testing.T) {
	f := startFixture(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.ReceiveText(f.source, "9647501234567", intentText) })
	}
	group.Wait()
	f.WaitForIdle()

	require.Len(t, f.searchContacts(""), 1)
	require.Len(t, f.listDeals(), 1)
}

func TestChat_OpensANewDealForARepeatBuyer(t *testing.T) {
	f := startFixture(t)
	f.receiveTexts(intentText)
	f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"outcome": "won"})

	f.receiveTexts(intentText)

	require.Equal(t, []api.DealOutcome{"open", "won"}, api.ToArray(f.listDeals(), func(deal api.Deal) api.DealOutcome { return deal.Outcome }))
}

func TestChat_ChangesNothingForMessagesObservedAgain(t *testing.T) {
	f := startFixture(t)
	received := f.receiveTexts(introductionText, intentText, intentText, amountText)
	f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"outcome": "won"})
	expected := f.listChanges(received)
	var conversation model.Conversation
	var messages []model.Message
	require.NoError(t, f.DB.Take(&conversation).Error)
	require.NoError(t, f.DB.Where("direction = 'in'").Find(&messages).Error)

	require.NoError(t, f.App.CRM.ObserveMessages(t.Context(), api.ToArray(messages, func(message model.Message) inbox.CustomerMessage {
		return inbox.CustomerMessage{Message: message, Conversation: conversation}
	})))

	require.Equal(t, expected, f.listChanges(received))
}

func TestChat_ValuesAnOpenDealUntilUndone(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(intentText, amountText)
	deal := f.listDeals()[0]
	require.Equal(t, statedAmount, api.Money{Currency: deal.Currency, ValueMinor: deal.ValueMinor})

	f.undoChange(conversation, 1).RequireSuccess()
	f.receiveTexts(amountText)

	require.Zero(t, f.listDeals()[0].ValueMinor)
}

func TestChat_KeepsAValueThatAPersonSet(t *testing.T) {
	f := startFixture(t)
	f.receiveTexts(intentText)
	f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"valueMinor": 900})

	f.receiveTexts(amountText)

	require.EqualValues(t, 900, f.listDeals()[0].ValueMinor)
}

func TestChat_MovesADealForwardOnly(t *testing.T) {
	f := startFixture(t)

	f.receiveTexts(intentText, quoteText, priceText)

	deal := f.listDeals()[0]
	require.Equal(t, f.listStages()[2].ID, deal.StageID)
	require.Equal(t, api.ChangeAuthorAI, f.listHistory(deal.ID)[0].By)
}

func TestChat_MovesADealToARenamedStage(t *testing.T) {
	f := startFixture(t)
	stageID := f.listStages()[2].ID
	f.Admin.Patch(buildStagePath(stageID), testserver.JSON{"name": "Offer sent"}).RequireSuccess()

	f.receiveTexts(intentText, quoteText)

	require.Equal(t, stageID, f.listDeals()[0].StageID)
}

func TestChat_NeverRepeatsAnUndoneMove(t *testing.T) {
	f := startFixture(t)
	f.undoChange(f.receiveTexts(intentText, quoteText), 1).RequireSuccess()

	f.receiveTexts(quoteText)

	require.Equal(t, f.listStages()[0].ID, f.listDeals()[0].StageID)
}

func TestChat_SuggestsAStageOnceAfterAPersonSetOne(t *testing.T) {
	f := startFixture(t)
	stages := f.listStages()
	f.receiveTexts(intentText)
	f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"stageId": stages[1].ID})

	f.receiveTexts(quoteText)

	deal := f.listDeals()[0]
	require.Equal(t, stages[1].ID, deal.StageID)
	require.Equal(t, stages[2].ID, deal.SuggestedStageID.MustGet())
	f.updateDeal(deal.ID, testserver.JSON{"dismissSuggestion": true})
	f.receiveTexts(quoteText)
	require.True(t, f.listDeals()[0].SuggestedStageID.IsNull())
}

func TestChat_NeverReopensAnUndoneDeal(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(intentText, quoteText)
	f.undoChange(conversation, 0).RequireSuccess()

	f.receiveTexts(intentText)

	require.Empty(t, f.listDeals())
	require.True(t, f.listChanges(conversation)[1].Undone)
}

func TestUndo_KeepsADealThatAPersonChanged(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(intentText)
	f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"title": "Office chairs"})

	f.undoChange(conversation, 0).RequireError(http.StatusConflict, api.ErrorCodeChangeNotUndoable)

	require.Len(t, f.listDeals(), 1)
}
