package crm_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func listDuplicateNames(f fixture, contact api.Contact) []string {
	return listDisplayNames(testserver.Decode[api.ContactList](f.Agent.Get(buildContactPath(contact.ID) + "/duplicates")).Items)
}

func TestListDuplicates_SuggestsSameAddressThenSameFullName(t *testing.T) {
	f := startFixture(t)
	contact := f.createContact(testserver.JSON{"name": "İbrahim Işık", "email": "isik@tigris.example"})
	f.createContact(testserver.JSON{"name": "ibrahim isik"})
	f.createContact(testserver.JSON{"company": "Tigris", "email": "ISIK@tigris.example"})
	f.createContact(testserver.JSON{"name": "İbrahim Işıklı", "email": "a.isik@tigris.example"})

	require.Equal(t, []string{"Tigris", "ibrahim isik"}, listDuplicateNames(f, contact))
}

func TestMergeContacts_KeepsEveryValue(t *testing.T) {
	f := startFixture(t)
	contact := f.createContact(testserver.JSON{"name": "Dara", "phone": "07501234567"})
	duplicate := f.createContact(testserver.JSON{"name": "Dara", "phone": "07709876543", "company": "Tigris"})
	f.Agent.Patch(buildContactPath(duplicate.ID), testserver.JSON{"optedOut": true}).RequireSuccess()

	merged := testserver.Decode[api.Contact](f.Agent.Post(buildContactPath(contact.ID)+"/merge", api.MergeInput{DuplicateID: duplicate.ID}))

	require.Equal(t, []string{"+9647501234567", "Tigris"}, []string{merged.Phone, merged.Company})
	require.Equal(t, []api.ContactValue{{Field: "phone", Value: "+9647709876543"}}, merged.OtherValues)
	require.True(t, merged.OptedOut)
	require.Equal(t, []api.Contact{merged}, f.searchContacts("0770 987 6543"))
}

func TestMergeContacts_MovesConversationsIdentitiesAndDeals(t *testing.T) {
	f := startFixture(t)
	contact := f.createContact(testserver.JSON{"name": "Dara"})
	duplicateID := f.receiveTexts(intentText).ContactID

	merged := testserver.Decode[api.Contact](f.Agent.Post(buildContactPath(contact.ID)+"/merge", api.MergeInput{DuplicateID: duplicateID}))

	require.Equal(t, map[string]string{"whatsapp_cloud": "dara_92"}, merged.Handles)
	require.Equal(t, contact.ID, f.receiveTexts("hello").ContactID)
	require.Equal(t, contact.ID, f.listDeals()[0].ContactID)
	f.Agent.Get(buildContactPath(duplicateID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMergeContacts_KeepsAFieldFromChatUndoable(t *testing.T) {
	f := startFixture(t)
	contact := f.createContact(testserver.JSON{"name": "Dara"})
	conversation := f.receiveTexts(introductionText)
	f.Agent.Post(buildContactPath(contact.ID)+"/merge", api.MergeInput{DuplicateID: conversation.ContactID}).RequireSuccess()

	f.undoChange(conversation, 1).RequireSuccess()

	require.Empty(t, f.getContact(contact.ID).Company)
}

func TestMergeContacts_RefusesTheContactItself(t *testing.T) {
	f := startFixture(t)
	contact := f.createContact(testserver.JSON{"name": "Dara"})

	f.Agent.Post(buildContactPath(contact.ID)+"/merge", api.MergeInput{DuplicateID: contact.ID}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
