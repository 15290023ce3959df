package crm_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/crm/extraction"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

// The texts that the fake extractor knows.
const (
	introductionText = "introduction"
	intentText       = "intent"
	amountText       = "amount"
	priceText        = "price"
	quoteText        = "quote"
)

var statedAmount = api.Money{Currency: "IQD", ValueMinor: 250_000_000}

// fixture is a server with the fake extractor and one channel.
type fixture struct {
	*testserver.Server
	source model.Channel
}

func startFixture(t *testing.T) fixture {
	server := testserver.Start(t, func(settings *testserver.Settings) {
		settings.Options.CRMExtractor = fakes.CRMExtractor{Results: map[string]extraction.Result{
			introductionText: {Fields: map[api.ContactField]string{"name": "Dara Aziz", "company": "Tigris"}},
			intentText:       {HasBuyingIntent: true, Product: "40 chairs"},
			amountText:       {Amount: &statedAmount},
			priceText:        {Signal: model.StageSignalPrice},
			quoteText:        {Signal: model.StageSignalQuote},
		}}
	})
	return fixture{Server: server, source: server.CreateChannel(api.ChannelTypeWhatsappCloud, false)}
}

// receiveTexts has one customer send each text, and waits until it is processed.
func (f fixture) receiveTexts(texts ...string) (conversation api.Conversation) {
	for _, text := range texts {
		conversation = f.ReceiveText(f.source, "dara_92", text)
		f.WaitForIdle()
	}
	return conversation
}

func (f fixture) createContact(input testserver.JSON) api.Contact {
	return testserver.Decode[api.Contact](f.Agent.Post("/contacts", input))
}

func (f fixture) getContact(contactID uuid.UUID) api.Contact {
	return testserver.Decode[api.Contact](f.Agent.Get(buildContactPath(contactID)))
}

func (f fixture) searchContacts(query string) []api.Contact {
	return testserver.Decode[api.ContactList](f.Agent.Get("/contacts?q=" + url.QueryEscape(query))).Items
}

// createDeal gives the deal a title, and a new contact unless input names one.
func (f fixture) createDeal(input testserver.JSON) api.Deal {
	if input["contactId"] == nil {
		input["contactId"] = f.createContact(testserver.JSON{"name": "Nino"}).ID
	}
	input["title"] = "Desks"
	return testserver.Decode[api.Deal](f.Manager.Post("/deals", input))
}

func (f fixture) updateDeal(dealID uuid.UUID, patch testserver.JSON) api.Deal {
	return testserver.Decode[api.Deal](f.Manager.Patch(buildDealPath(dealID), patch))
}

func (f fixture) listDeals() []api.Deal {
	return testserver.Decode[api.DealList](f.Agent.Get("/deals")).Items
}

func (f fixture) listHistory(dealID uuid.UUID) []api.StageEvent {
	return testserver.Decode[api.StageEventList](f.Agent.Get(buildDealPath(dealID) + "/history")).Items
}

func (f fixture) listStages() []api.Stage {
	return testserver.Decode[api.StageList](f.Agent.Get("/stages")).Items
}

// listChanges returns the CRM changes in the conversation's timeline, oldest first.
func (f fixture) listChanges(conversation api.Conversation) []api.CRMChange {
	var changes []api.CRMChange
	for _, item := range f.Agent.ListTimeline(conversation.ID) {
		if item.CRMChange != nil {
			changes = append(changes, *item.CRMChange)
		}
	}
	return changes
}

func (f fixture) undoChange(conversation api.Conversation, index int) testserver.Response {
	return f.Agent.Post("/crm-changes/"+f.listChanges(conversation)[index].ID.String()+"/undo", nil)
}

func (f fixture) assignConversation(conversation api.Conversation, assignee *testserver.Client) {
	f.Manager.Post("/conversations/"+conversation.ID.String()+"/assign", testserver.JSON{"assigneeId": assignee.User.ID}).RequireSuccess()
}

func buildContactPath(contactID uuid.UUID) string { return "/contacts/" + contactID.String() }

func buildDealPath(dealID uuid.UUID) string { return "/deals/" + dealID.String() }

func buildStagePath(stageID uuid.UUID) string { return "/stages/" + stageID.String() }

func listDisplayNames(contacts []api.Contact) []string {
	return api.ToArray(contacts, func(contact api.Contact) string { return contact.DisplayName })
}
