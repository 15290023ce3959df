package crm_test

import (
	"io/fs"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func listTablesContaining(t *testing.T, f fixture, pattern string) []string {
	tables, err := f.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matchingTables []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, f.DB.Table(table+" AS record").Where("record::text ~* ?", pattern).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestEraseContact_LeavesNoTraceInAnyTable(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(introductionText, intentText, "do you deliver to Halabja")
	pattern := "dara|tigris|chairs|halabja|" + conversation.ContactID.String()
	require.Subset(t, listTablesContaining(t, f, pattern), []string{"contacts", "messages", "deals", "crm_changes"})

	f.Admin.Delete(buildContactPath(conversation.ContactID)).RequireSuccess()

	require.Empty(t, listTablesContaining(t, f, pattern))
}

func TestEraseContact_DeletesItsFiles(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts("hello")
	fileID := *testserver.Decode[api.Attachment](f.Agent.Upload("/files", "contract.txt", []byte("terms"))).FileID
	input := testserver.JSON{"clientId": uuid.New(), "fileIds": []uuid.UUID{fileID}}
	f.Agent.Post("/conversations/"+conversation.ID.String()+"/messages", input).RequireSuccess()
	f.WaitForIdle()

	f.Admin.Delete(buildContactPath(conversation.ContactID)).RequireSuccess()
	f.RunPeriodicJobs()

	_, err := f.App.Media.ReadFile(f.Organization.ID, fileID)
	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestEraseContact_PublishesEveryRemoval(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(intentText)
	dealID := f.listDeals()[0].ID
	socket := f.Agent.OpenSocket()

	f.Admin.Delete(buildContactPath(conversation.ContactID)).RequireSuccess()

	require.True(t, socket.WaitForEvent(api.RealtimeEventTypeConversationUpdated).Conversation.Deleted)
	require.Equal(t, &dealID, socket.WaitForEvent(api.RealtimeEventTypeDealRemoved).RemovedID)
	require.Equal(t, &conversation.ContactID, socket.WaitForEvent(api.RealtimeEventTypeContactRemoved).RemovedID)
}
