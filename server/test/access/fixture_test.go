package access_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

// tableByName says what an ID refers to, by the first segment of its path or by its field name.
// An ID that is missing here fails the tests, so that a new route cannot be forgotten.
var tableByName = map[string]string{
	"users": "users", "assigneeId": "users",
	"channels": "channels", "channelId": "channels",
	"conversations": "conversations", "conversationId": "conversations",
	"messages": "messages", "replyToId": "messages",
	"contacts": "contacts", "contactId": "contacts", "duplicateId": "contacts",
	"stages": "stages", "stageId": "stages", "stageIds": "stages", "moveToStageId": "stages",
	"knowledge": "knowledge_entries", "entryId": "knowledge_entries",
	"drafts": "drafts", "deals": "deals", "ads": "ads", "campaigns": "campaigns", "fileIds": "files",
	"saved-replies": "saved_replies", "learned-examples": "learned_examples", "crm-changes": "crm_changes",
}

// tenant is an organization with a row in every table of tableByName.
type tenant struct {
	*testserver.Team
	idByTable map[string]string
}

func createTenant(t *testing.T, server *testserver.Server, domain string) tenant {
	team := server.CreateTeam(domain)
	admin, source := team.Admin, team.CreateChannel(api.ChannelTypeTelegram, true)
	entry := testserver.Decode[api.KnowledgeEntry](admin.Post("/knowledge", api.KnowledgeEntryInput{
		Title: "Delivery", Questions: []string{"Do you deliver?"}, Answers: api.LocalizedText{"en": "Yes."},
	}))
	conversation := server.ReceiveText(source, "42", "My name is Dara Aziz. I want to buy a sofa.")
	fromAd := server.NewInboundText("43", "price?")
	fromAd.Ad = &channel.AdReferral{ExternalID: "7", Headline: "Oslo sofa"}
	server.Ingest(source, fromAd)
	server.WaitForIdle()

	draftID := admin.GetConversation(conversation.ID).PendingDraftID.MustGet()
	admin.Post("/drafts/"+draftID.String()+"/choose-answer", api.AnswerChoice{EntryID: entry.ID}).RequireSuccess()
	file := testserver.Decode[api.Attachment](admin.Upload("/files", "prices.txt", []byte("prices")))
	admin.Post("/saved-replies", api.SavedReplyInput{Title: "Prices", FileIds: &[]uuid.UUID{*file.FileID}}).RequireSuccess()
	admin.Post("/campaigns", api.CampaignInput{
		Name: "Sale", ChannelID: source.ID, Text: new("Sale"), ScheduledAt: new(server.Clock.Now().Add(time.Hour)),
	}).RequireSuccess()

	created := tenant{Team: team, idByTable: map[string]string{}}
	for _, table := range tableByName {
		var ids []string
		require.NoError(t, server.DB.Table(table).Where("organization_id = ?", team.Organization.ID).Order("id").Pluck("id", &ids).Error)
		require.NotEmpty(t, ids, "the fixture has no row in %s", table)
		created.idByTable[table] = ids[0]
	}
	return created
}

func (o tenant) getID(t *testing.T, name string) string {
	require.Contains(t, tableByName, name, "add the ID to tableByName")
	return o.idByTable[tableByName[name]]
}
