package campaigns_test

import (
	"fmt"
	"maps"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

const maxQueuedMessages = 5

var templateInput = api.TemplateInput{Name: fakes.Template.Name, Language: fakes.Template.Language, Values: []string{"{name}"}}

// fixture is a server with one channel.
type fixture struct {
	*testserver.Server
	t      *testing.T
	source model.Channel
}

func startFixture(t *testing.T, channelType api.ChannelType, configure ...func(*testserver.Settings)) fixture {
	server := testserver.Start(t, configure...)
	return fixture{Server: server, t: t, source: server.CreateChannel(channelType, false)}
}

// buildInput returns a campaign for every contact, with the fields of overrides.
func (f fixture) buildInput(overrides testserver.JSON) testserver.JSON {
	input := testserver.JSON{"name": "Newroz sale", "channelId": f.source.ID, "audience": api.Audience{}, "subject": "Sale", "text": "Hello {name}"}
	maps.Copy(input, overrides)
	return input
}

func (f fixture) previewCampaign(overrides testserver.JSON) api.CampaignPreview {
	input := f.buildInput(overrides)
	delete(input, "name")
	return testserver.Decode[api.CampaignPreview](f.Manager.Post("/campaigns/preview", input))
}

func (f fixture) postCampaign(overrides testserver.JSON) testserver.Response {
	return f.Manager.Post("/campaigns", f.buildInput(overrides))
}

func (f fixture) createCampaign(overrides testserver.JSON) api.Campaign {
	return testserver.Decode[api.Campaign](f.postCampaign(overrides))
}

func (f fixture) runCampaign(overrides testserver.JSON) api.Campaign {
	return f.waitForCompletion(f.createCampaign(overrides))
}

func (f fixture) getCampaign(campaign api.Campaign) api.Campaign {
	return testserver.Decode[api.Campaign](f.Manager.Get(buildCampaignPath(campaign)))
}

func (f fixture) waitForCompletion(campaign api.Campaign) api.Campaign {
	f.WaitUntil("the campaign is completed", func() bool { return f.countRows("campaigns", "id = ? AND state = 'completed'", campaign.ID) > 0 })
	return f.getCampaign(campaign)
}

func (f fixture) countRows(table, condition string, arguments ...any) int {
	var rowCount int64
	require.NoError(f.t, f.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// receiveText waits until the observers have seen the text.
func (f fixture) receiveText(customerID, text string) api.Conversation {
	conversation := f.ReceiveText(f.source, customerID, text)
	f.WaitForIdle()
	return conversation
}

// createCustomers has customerCount customers write, and returns the campaign's text for each.
func (f fixture) createCustomers(customerCount int) (expectedTexts []string) {
	for index := range customerCount {
		conversation := f.ReceiveText(f.source, fmt.Sprint("Customer ", index), "hi")
		expectedTexts = append(expectedTexts, "Hello "+conversation.ContactName)
	}
	f.WaitForIdle()
	return expectedTexts
}

// startBlockedCampaign returns a campaign with a full queue, whose sends wait until release is called.
func (f fixture) startBlockedCampaign() (campaign api.Campaign, release func()) {
	released := make(chan struct{})
	release = sync.OnceFunc(func() { close(released) })
	f.t.Cleanup(release)
	f.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		if message.Origin == api.MessageOriginCampaign {
			<-released
		}
		return nil
	})
	campaign = f.createCampaign(nil)
	f.WaitUntil("the queue is full", func() bool { return f.countRows("messages", "send_started_at IS NOT NULL") >= maxQueuedMessages })
	return campaign, release
}

func (f fixture) createContact(input testserver.JSON) uuid.UUID {
	return testserver.Decode[api.Contact](f.Manager.Post("/contacts", input)).ID
}

func (f fixture) isOptedOut(contactID uuid.UUID) bool {
	return testserver.Decode[api.Contact](f.Manager.Get(buildContactPath(contactID))).OptedOut
}

func (f fixture) optOutContact(contactID uuid.UUID) {
	f.Manager.Patch(buildContactPath(contactID), testserver.JSON{"optedOut": true}).RequireSuccess()
}

func (f fixture) mergeContacts(contactID, duplicateID uuid.UUID) {
	f.Manager.Post(buildContactPath(contactID)+"/merge", testserver.JSON{"duplicateId": duplicateID}).RequireSuccess()
}

func (f fixture) createDeal(contactID uuid.UUID, input testserver.JSON) {
	input["contactId"], input["title"] = contactID, "Desks"
	f.Manager.Post("/deals", input).RequireSuccess()
}

func (f fixture) winDeal(contactID uuid.UUID, valueMinor int, currency string) {
	f.createDeal(contactID, testserver.JSON{"outcome": "won", "valueMinor": valueMinor, "currency": currency})
}

func listStages(client *testserver.Client) []api.Stage {
	return testserver.Decode[api.StageList](client.Get("/stages")).Items
}

func buildCampaignPath(campaign api.Campaign) string { return "/campaigns/" + campaign.ID.String() }

func buildContactPath(contactID uuid.UUID) string { return "/contacts/" + contactID.String() }
