package crm_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func listStageIDs(f fixture) []uuid.UUID {
	return api.ToArray(f.listStages(), func(stage api.Stage) uuid.UUID { return stage.ID })
}

func TestCreateStage_AddsALastStage(t *testing.T) {
	f := startFixture(t)
	f.Admin.Delete(buildStagePath(listStageIDs(f)[0])).RequireSuccess()

	created := testserver.Decode[api.Stage](f.Admin.Post("/stages", api.StageInput{Name: "Delivery"}))

	require.Equal(t, created, f.listStages()[3])
}

func TestCreateStage_RefusesANameInUse(t *testing.T) {
	startFixture(t).Admin.Post("/stages", api.StageInput{Name: " PROPOSAL"}).RequireError(http.StatusConflict, api.ErrorCodeDuplicate)
}

func TestRenameStage_EndsItsTranslation(t *testing.T) {
	f := startFixture(t)

	f.Admin.Patch(buildStagePath(listStageIDs(f)[0]), api.StageInput{Name: "Lead"}).RequireSuccess()

	require.Equal(t, "Lead", f.listStages()[0].Name)
	require.Nil(t, f.listStages()[0].DefaultKey)
}

func TestReorderStages_StoresTheOrder(t *testing.T) {
	f := startFixture(t)
	expected := listStageIDs(f)
	slices.Reverse(expected)

	f.Admin.Put("/stages/order", api.IDList{Ids: expected}).RequireSuccess()

	require.Equal(t, expected, listStageIDs(f))
}

func TestReorderStages_RefusesAnIncompleteList(t *testing.T) {
	f := startFixture(t)
	stageIDs := listStageIDs(f)
	stageIDs[3] = stageIDs[0]

	f.Admin.Put("/stages/order", api.IDList{Ids: stageIDs}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestDeleteStage_KeepsDealsAndHistory(t *testing.T) {
	f := startFixture(t)
	stageIDs := listStageIDs(f)
	open := f.createDeal(testserver.JSON{"stageId": stageIDs[1]})
	f.createDeal(testserver.JSON{"stageId": stageIDs[1], "outcome": "won"})

	f.Admin.Delete(buildStagePath(stageIDs[1]) + "?moveToStageId=" + stageIDs[3].String()).RequireSuccess()

	require.Equal(t, []uuid.UUID{stageIDs[3], stageIDs[3]}, api.ToArray(f.listDeals(), func(deal api.Deal) uuid.UUID { return deal.StageID }))
	stageNames := api.ToArray(f.listHistory(open.ID), func(event api.StageEvent) string { return event.ToStage.Name })
	require.Equal(t, []string{"Negotiation", "Qualified"}, stageNames)
}

func TestDeleteStage_RefusesTheOnlyStage(t *testing.T) {
	f := startFixture(t)
	stageIDs := listStageIDs(f)
	for _, stageID := range stageIDs[1:] {
		f.Admin.Delete(buildStagePath(stageID)).RequireSuccess()
	}

	f.Admin.Delete(buildStagePath(stageIDs[0])).RequireError(http.StatusConflict, api.ErrorCodeLastStage)
}
