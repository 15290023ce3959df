package seed

import (
	"slices"
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/campaign"
	"karwan/internal/model"
)

type campaignPlan struct {
	name        string
	channelType api.ChannelType
	daysAgo     int
	content     campaign.Content
}

var campaignPlans = []campaignPlan{
	{name: "Free assembly month", channelType: api.ChannelTypeTelegram, daysAgo: 21, content: campaign.Content{
		Text: "سڵاو {name}! ئەم مانگە بەستنی کەلوپەل بێبەرامبەرە. التركيب مجاني طوال هذا الشهر.",
	}},
	{name: "New catalogue", channelType: api.ChannelTypeEmail, daysAgo: 9, content: campaign.Content{
		Subject: "Our new catalogue", Text: "Hello {name}, our new catalogue is out, and assembly is free this month: https://zagros.example/catalogue",
	}},
}

// addCampaign sends plan to every chat of its channel that was inactive by then.
func (h *history) addCampaign(plan campaignPlan) {
	sentAt := h.today.AddDate(0, 0, -plan.daysAgo).Add(11 * time.Hour)
	managerIndex := slices.IndexFunc(h.users, func(user model.User) bool { return user.Role == api.RoleManager })
	row := campaign.Campaign{
		ID: model.NewID(), OrganizationID: h.company.ID, UserID: h.users[managerIndex].ID, Name: plan.name, Content: plan.content,
		ChannelID: h.getChannel(plan.channelType).ID, ChannelType: plan.channelType,
		State: api.CampaignStateCompleted, ScheduledAt: sentAt, CreatedAt: sentAt,
	}
	h.campaigns = append(h.campaigns, row)
	for _, chat := range h.chats {
		if chat.conversation.ChannelID == row.ChannelID && chat.now.Before(sentAt) {
			h.recipients = append(h.recipients, chat.deliverCampaign(row))
		}
	}
}

func (c *pastChat) deliverCampaign(row campaign.Campaign) campaign.Recipient {
	c.now = row.ScheduledAt
	messageID := c.sendMessage(model.Message{
		Author: api.MessageAuthorUser, Origin: api.MessageOriginCampaign, UserID: &row.UserID,
		Text: strings.ReplaceAll(row.Content.Text, "{name}", c.customer.Name),
	})
	recipient := campaign.Recipient{
		CampaignID: row.ID, ContactID: &c.contact.ID, ConversationID: &c.conversation.ID, MessageID: &messageID,
		Status: campaign.RecipientSent, QueuedAt: &row.ScheduledAt,
	}
	if c.deal == nil && c.isChosen(0.35) && c.advanceTime(8*time.Hour) {
		recipient.RepliedAt, c.conversation.SourceCampaignID = new(c.now), &row.ID
		c.receiveText(c.script.CampaignReply)
		c.replyAsSeller(c.script.CampaignAnswer)
		c.playSale()
	}
	return recipient
}
