package crm_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestAccess_EnforcesRoles(t *testing.T) {
	f := startFixture(t)
	deal := f.createDeal(testserver.JSON{})

	for _, response := range []testserver.Response{
		f.Agent.Upload("/contacts/import", "contacts.csv", []byte("name\nDara")),
		f.Agent.Post("/contacts/export", nil),
		f.Agent.Post("/deals/export", nil),
		f.Manager.Delete(buildContactPath(deal.ContactID)),
		f.Manager.Post("/stages", api.StageInput{Name: "Delivery"}),
		f.Manager.Patch(buildStagePath(deal.StageID), api.StageInput{Name: "Lead"}),
		f.Manager.Put("/stages/order", api.IDList{Ids: listStageIDs(f)}),
		f.Manager.Delete(buildStagePath(deal.StageID)),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestAccess_KeepsAnAgentFromATeammatesDeal(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(intentText)
	assignee := f.CreateUser("nino@zagros.example", api.RoleAgent)
	f.assignConversation(conversation, assignee)
	path, patch := buildDealPath(f.listDeals()[0].ID), testserver.JSON{"title": "Office chairs"}

	f.Agent.Patch(path, patch).RequireError(http.StatusForbidden, api.ErrorCodeDealAssignedToOther)
	f.undoChange(conversation, 0).RequireError(http.StatusForbidden, api.ErrorCodeDealAssignedToOther)
	assignee.Patch(path, patch).RequireSuccess()
	f.Manager.Patch(path, patch).RequireSuccess()
}

func TestAccess_TreatsAnotherOrganizationsIDsAsMissing(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(introductionText, intentText)
	deal := f.listDeals()[0]
	outsider := f.CreateTeam("other.example").Admin
	ownContactID := testserver.Decode[api.Contact](outsider.Post("/contacts", testserver.JSON{"name": "Nino"})).ID
	ownDeal := testserver.Decode[api.Deal](outsider.Post("/deals", testserver.JSON{"title": "Desks", "contactId": ownContactID}))
	contactPath := buildContactPath(deal.ContactID)

	for _, response := range []testserver.Response{
		outsider.Get(contactPath),
		outsider.Get(contactPath + "/duplicates"),
		outsider.Patch(contactPath, testserver.JSON{"name": "Nino"}),
		outsider.Post(contactPath+"/undo", testserver.JSON{"field": "name"}),
		outsider.Post(contactPath+"/merge", api.MergeInput{DuplicateID: ownContactID}),
		outsider.Post(buildContactPath(ownContactID)+"/merge", api.MergeInput{DuplicateID: deal.ContactID}),
		outsider.Delete(contactPath),
		outsider.Post("/crm-changes/"+deal.FromChatChangeID.MustGet().String()+"/undo", nil),
		outsider.Get(buildDealPath(deal.ID)),
		outsider.Get(buildDealPath(deal.ID) + "/history"),
		outsider.Patch(buildDealPath(deal.ID), testserver.JSON{"outcome": "lost"}),
		outsider.Patch(buildDealPath(ownDeal.ID), testserver.JSON{"stageId": deal.StageID}),
		outsider.Post("/deals", testserver.JSON{"title": "Desks", "contactId": deal.ContactID}),
		outsider.Post("/deals", testserver.JSON{"title": "Desks", "contactId": ownContactID, "stageId": deal.StageID}),
		outsider.Post("/deals", testserver.JSON{"title": "Desks", "contactId": ownContactID, "conversationId": conversation.ID}),
		outsider.Patch(buildStagePath(deal.StageID), api.StageInput{Name: "Lead"}),
		outsider.Put("/stages/order", api.IDList{Ids: []uuid.UUID{deal.StageID}}),
		outsider.Delete(buildStagePath(deal.StageID)),
		outsider.Delete(buildStagePath(ownDeal.StageID) + "?moveToStageId=" + deal.StageID.String()),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestAccess_ListsNothingOfAnotherOrganization(t *testing.T) {
	f := startFixture(t)
	contact := f.createContact(testserver.JSON{"phone": "07501234567"})
	f.createDeal(testserver.JSON{"contactId": contact.ID})
	outsider := f.CreateTeam("other.example").Manager

	require.Empty(t, testserver.Decode[api.ContactList](outsider.Get("/contacts?q=0750+123")).Items)
	require.Empty(t, testserver.Decode[api.DealList](outsider.Get("/deals?contactId="+contact.ID.String())).Items)
	require.Len(t, readExportedRows(t, f, outsider, "/contacts/export"), 1)
	require.Len(t, readExportedRows(t, f, outsider, "/deals/export"), 1)
	require.Equal(t, 1, importContacts(outsider, "phone\n07501234567").ImportedCount)
	require.Empty(t, listDuplicateNames(f, contact))
}
