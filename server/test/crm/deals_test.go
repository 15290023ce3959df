package crm_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestCreateDeal_DefaultsToTheFirstStageAndTheOrganizationsCurrency(t *testing.T) {
	f := startFixture(t)

	deal := f.createDeal(testserver.JSON{})

	require.Equal(t, f.listStages()[0].ID, deal.StageID)
	require.Equal(t, "USD", deal.Currency)
}

func TestCreateDeal_PrefersTheConversationsChannelToTheRequests(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts("hello")

	linked := f.createDeal(testserver.JSON{"contactId": conversation.ContactID, "conversationId": conversation.ID, "sourceChannelType": "email"})
	unlinked := f.createDeal(testserver.JSON{"sourceChannelType": "email"})

	require.Equal(t, api.ChannelTypeWhatsappCloud, linked.SourceChannelType.MustGet())
	require.Equal(t, api.ChannelTypeEmail, unlinked.SourceChannelType.MustGet())
}

func TestCreateDeal_RefusesAnotherContactsConversation(t *testing.T) {
	f := startFixture(t)
	input := testserver.JSON{"title": "Desks", "contactId": f.createContact(testserver.JSON{"name": "Nino"}).ID, "conversationId": f.receiveTexts("hello").ID}

	f.Agent.Post("/deals", input).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUpdateDeal_RefusesAnUnknownCurrency(t *testing.T) {
	f := startFixture(t)
	deal := f.createDeal(testserver.JSON{})

	f.Agent.Patch(buildDealPath(deal.ID), testserver.JSON{"currency": "ZZZ"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUpdateDeal_RecordsHistory(t *testing.T) {
	f := startFixture(t)
	deal := f.createDeal(testserver.JSON{})

	f.updateDeal(deal.ID, testserver.JSON{"stageId": f.listStages()[1].ID, "outcome": "won"})
	reopened := f.updateDeal(deal.ID, testserver.JSON{"outcome": "open"})

	kinds := api.ToArray(f.listHistory(deal.ID), func(event api.StageEvent) api.StageEventKind { return event.Kind })
	require.Equal(t, []api.StageEventKind{"reopened", "won", "moved", "created"}, kinds)
	require.True(t, reopened.ClosedAt.IsNull() && reopened.CreditedUserID.IsNull())
}

func TestUpdateDeal_CreditsAWinToTheAssigneeOrElseTheUser(t *testing.T) {
	f := startFixture(t)
	f.assignConversation(f.receiveTexts(intentText), f.Agent)

	assigned := f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"outcome": "won"})
	unassigned := f.createDeal(testserver.JSON{"outcome": "won"})

	require.Equal(t, f.Agent.User.ID, assigned.CreditedUserID.MustGet())
	require.Equal(t, f.Manager.User.ID, unassigned.CreditedUserID.MustGet())
}

func TestUpdateDeal_RefusesASecondOpenDealInAConversation(t *testing.T) {
	f := startFixture(t)
	f.receiveTexts(intentText)
	lost := f.updateDeal(f.listDeals()[0].ID, testserver.JSON{"outcome": "lost"})
	f.receiveTexts(intentText)

	f.Agent.Patch(buildDealPath(lost.ID), testserver.JSON{"outcome": "open"}).RequireError(http.StatusConflict, api.ErrorCodeDealAlreadyOpen)
}

func TestListDeals_PagesAColumnWithTheLastMovedDealFirst(t *testing.T) {
	f := startFixture(t)
	stageID := f.listStages()[1].ID
	moved := f.createDeal(testserver.JSON{})
	created := f.createDeal(testserver.JSON{"stageId": stageID})
	f.createDeal(testserver.JSON{"stageId": stageID, "outcome": "lost"})
	f.createDeal(testserver.JSON{})
	moved = f.updateDeal(moved.ID, testserver.JSON{"stageId": stageID})

	path := "/deals?outcome=open&limit=1&stageId=" + stageID.String()
	first := testserver.Decode[api.DealList](f.Agent.Get(path))
	second := testserver.Decode[api.DealList](f.Agent.Get(path + "&cursor=" + first.NextCursor.MustGet()))

	require.Equal(t, []api.Deal{moved, created}, append(first.Items, second.Items...))
	require.True(t, second.NextCursor.IsNull())
}

func TestGetPipeline_TotalsOpenDealsPerCurrency(t *testing.T) {
	f := startFixture(t)
	for _, input := range []testserver.JSON{
		{"valueMinor": 500}, {"valueMinor": 200}, {"valueMinor": 9000, "currency": "IQD"}, {"valueMinor": 1, "outcome": "won"},
	} {
		f.createDeal(input)
	}

	columns := testserver.Decode[api.PipelineColumnList](f.Agent.Get("/pipeline")).Items

	require.Equal(t, []int{3, 0, 0, 0}, api.ToArray(columns, func(column api.PipelineColumn) int { return column.DealCount }))
	require.Equal(t, []api.Money{{Currency: "IQD", ValueMinor: 9000}, {Currency: "USD", ValueMinor: 700}}, columns[0].Totals)
}
