package seed

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"time"

	"karwan/api"
	"karwan/dev/simulator"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/standin"
)

// weightedChannelTypes repeats a type in proportion to its share of the chats.
var weightedChannelTypes = []api.ChannelType{
	api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappQR,
	api.ChannelTypeInstagram, api.ChannelTypeInstagram, api.ChannelTypeTelegram, api.ChannelTypeTelegram,
	api.ChannelTypeMessenger, api.ChannelTypeEmail,
}

var adChannelTypes = []api.ChannelType{api.ChannelTypeWhatsappCloud, api.ChannelTypeInstagram, api.ChannelTypeMessenger}

// pastChat is one customer's part of the history.
type pastChat struct {
	*history
	script       script
	customer     standin.Customer
	seller       model.User
	productIndex int
	// now is the time of the next row.
	now time.Time
	// delayFactor multiplies every reply time.
	delayFactor    float64
	unaskedEntries []api.KnowledgeEntry

	contact      model.Contact
	identity     model.Identity
	conversation model.Conversation
	messages     []model.Message
	deal         *model.Deal
}

func (h *history) startChat(startedAt time.Time) *pastChat {
	c := &pastChat{
		history: h, now: startedAt, script: pickItem(h.random, h.scripts), seller: pickItem(h.random, h.users),
		productIndex: h.random.IntN(len(productPrices)),
	}
	for _, index := range h.random.Perm(len(h.knowledge)) {
		if entry := h.knowledge[index]; c.script.Questions[entry.Title] != "" {
			c.unaskedEntries = append(c.unaskedEntries, entry)
		}
	}
	source := h.getChannel(pickItem(h.random, weightedChannelTypes))
	c.createContact(source.Type)
	c.createConversation(source)
	h.chats = append(h.chats, c)
	return c
}

func (c *pastChat) pickUnusedName() string {
	for {
		name := pickItem(c.random, c.script.FirstNames) + " " + pickItem(c.random, c.script.LastNames)
		if !slices.ContainsFunc(c.chats, func(other *pastChat) bool { return other.customer.Name == name }) {
			return name
		}
	}
}

func (c *pastChat) createContact(channelType api.ChannelType) {
	c.customer = standin.Customer{Name: c.pickUnusedName(), Number: fmt.Sprintf("%s%05d", c.script.NumberPrefix, len(c.chats))}
	c.contact = model.Contact{
		ID: model.NewID(), OrganizationID: c.company.ID, ProfileName: c.customer.Name, Source: api.ContactSourceChat, CreatedAt: c.now, UpdatedAt: c.now,
	}
	if channelType == api.ChannelTypeEmail {
		c.customer.Email = fmt.Sprintf("customer%d@mail.example", len(c.chats))
		c.contact.Email = c.customer.Email
	}
	if channelType == api.ChannelTypeWhatsappCloud || channelType == api.ChannelTypeWhatsappQR {
		c.contact.Phone = "+" + c.customer.Number
	}
	c.contact.SearchText = c.contact.BuildSearchText()
}

func (c *pastChat) createConversation(source model.Channel) {
	c.identity = model.Identity{
		ChannelID: source.ID, ChannelType: source.Type, ExternalID: c.customer.Number, ContactID: c.contact.ID, ProfileName: c.customer.Name,
	}
	if address, ok := channel.BuildCustomer(source.Type, c.contact); ok {
		c.identity.ExternalID, c.identity.Handle = address.ExternalIDs[0], address.Handle
	}
	c.conversation = model.Conversation{
		ID: model.NewID(), OrganizationID: c.company.ID, ChannelID: source.ID, ChannelType: source.Type, ContactID: c.contact.ID,
		ExternalThreadID: c.identity.ExternalID, RecipientID: c.identity.ExternalID,
		Language: c.script.Locale, Mode: api.ConversationModeAI, CreatedAt: c.now,
	}
	if source.Type == api.ChannelTypeEmail {
		c.conversation.ExternalThreadID, c.conversation.Subject = c.conversation.ID.String(), c.script.Products[c.productIndex]
	} else {
		c.identity.ConversationID = &c.conversation.ID
	}
	if c.productIndex < len(c.ads) && slices.Contains(adChannelTypes, source.Type) {
		c.conversation.AdID = &c.ads[c.productIndex].ID
	}
}

// copyToPlatform gives the stand-in the chat, since a platform refuses a message to an unknown customer.
func (c *pastChat) copyToPlatform(world *simulator.World) {
	chatKey := world.RegisterCustomer(c.conversation.ChannelType, c.customer)
	if chatKey.Email != "" {
		chatKey = standin.Customer{Number: chatKey.Email}
	}
	transcript := world.Platforms[c.conversation.ChannelType].(interface {
		AddMessage(standin.Customer, standin.Message)
	})
	for index, message := range c.messages {
		if message.Kind == api.MessageKindMessage {
			transcript.AddMessage(chatKey, standin.Message{
				ID: cmp.Or(api.ToValue(message.ExternalID), strconv.Itoa(index+1)), IsFromBusiness: message.Direction == api.MessageDirectionOut,
				Subject: c.conversation.Subject, Text: message.Text, SentAt: message.CreatedAt,
			})
		}
	}
}
