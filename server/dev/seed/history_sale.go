package seed

import (
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/model"
)

const (
	// maxSalePause is the longest time between two steps of a sale.
	maxSalePause = 20 * time.Hour
	// staleDealAge is how long after its last message the seller marks a deal Lost.
	staleDealAge = 28 * 24 * time.Hour
)

type price struct {
	api.Money
	text string
}

// productPrices has each product's price in both currencies.
var productPrices = []struct{ dollars, dinars price }{
	{newPrice("USD", 57_000, "$570"), newPrice("IQD", 750_000_000, "IQD 750,000")},
	{newPrice("USD", 135_000, "$1,350"), newPrice("IQD", 1_770_000_000, "IQD 1,770,000")},
	{newPrice("USD", 240_000, "$2,400"), newPrice("IQD", 3_150_000_000, "IQD 3,150,000")},
	{newPrice("USD", 60_000, "$600"), newPrice("IQD", 785_000_000, "IQD 785,000")},
	{newPrice("USD", 28_000, "$280"), newPrice("IQD", 365_000_000, "IQD 365,000")},
}

func newPrice(currency string, valueMinor int64, text string) price {
	return price{Money: api.Money{Currency: currency, ValueMinor: valueMinor}, text: text}
}

// playSale opens a deal and takes it through the stages, until it closes or the customer stops writing.
func (c *pastChat) playSale() {
	quoted := productPrices[c.productIndex].dollars
	if c.isChosen(0.25) {
		quoted = productPrices[c.productIndex].dinars
	}
	placeholders := strings.NewReplacer("{product}", c.script.Products[c.productIndex], "{price}", quoted.text)
	if !c.advanceTime(15 * time.Minute) {
		return
	}
	c.receiveOrder(placeholders.Replace(c.script.Sale[0][0]))
	c.openDeal(quoted.Money)
	c.replyAsSeller(c.script.Sale[0][1])
	for stageIndex := 1; stageIndex < len(c.stages); stageIndex++ {
		if !c.continueSale() {
			return
		}
		c.receiveText(c.script.Sale[stageIndex][0])
		c.moveDeal(c.stages[stageIndex])
		c.replyAsSeller(placeholders.Replace(c.script.Sale[stageIndex][1]))
	}
	if c.continueSale() {
		c.finishSale()
	}
}

// continueSale reports whether the customer writes again. If not, a deal that is old enough is lost.
func (c *pastChat) continueSale() bool {
	if c.isChosen(0.85) && c.advanceTime(maxSalePause) {
		return true
	}
	if staleAt := c.now.Add(staleDealAge); staleAt.Before(c.end) {
		c.now = staleAt
		c.closeDeal(api.DealOutcomeLost, api.StageEventKindLost)
	}
	return false
}

func (c *pastChat) finishSale() {
	closing, outcome, kind := c.script.Won, api.DealOutcomeWon, api.StageEventKindWon
	if c.isChosen(0.15 * c.delayFactor) {
		closing, outcome, kind = c.script.Lost, api.DealOutcomeLost, api.StageEventKindLost
	}
	c.receiveText(closing[0])
	c.replyAsSeller(closing[1])
	c.closeDeal(outcome, kind)
}

// receiveOrder adds the customer's order. Some customers name their company, which the AI saves.
func (c *pastChat) receiveOrder(text string) {
	if !c.isChosen(0.3) {
		c.receiveText(text)
		return
	}
	c.contact.Company, c.contact.AIFields = pickItem(c.random, c.script.Companies), []api.ContactField{api.ContactFieldCompany}
	c.contact.SearchText = c.contact.BuildSearchText()
	c.receiveText(strings.ReplaceAll(c.script.Introduction, "{company}", c.contact.Company) + text)
	c.addCRMChange(model.CRMChange{Type: api.CRMChangeTypeContactFilled, Field: new(api.ContactFieldCompany), Value: c.contact.Company})
}

func (c *pastChat) openDeal(value api.Money) {
	c.deal = &model.Deal{
		ID: model.NewID(), OrganizationID: c.company.ID, ContactID: c.contact.ID, ConversationID: &c.conversation.ID,
		Title: c.script.Products[c.productIndex], ValueMinor: value.ValueMinor, Currency: value.Currency, ValueSetByUser: true,
		StageID: c.stages[0].ID, Outcome: api.DealOutcomeOpen, SourceChannelType: &c.conversation.ChannelType, AdID: c.conversation.AdID,
		StageChangedAt: c.now, CreatedAt: c.now,
	}
	c.deals = append(c.deals, c.deal)
	c.addStageEvent(model.StageEvent{Kind: api.StageEventKindCreated, Author: api.ChangeAuthorAI})
	c.addCRMChange(model.CRMChange{Type: api.CRMChangeTypeDealOpened, Value: c.deal.Title, DealID: &c.deal.ID})
}

// moveDeal moves the deal as the AI or, from the first time that a person does, as the seller.
func (c *pastChat) moveDeal(stage model.Stage) {
	event := model.StageEvent{Kind: api.StageEventKindMoved, FromStageID: new(c.deal.StageID), Author: api.ChangeAuthorAI}
	c.deal.StageID, c.deal.StageChangedAt = stage.ID, c.now
	if c.deal.StageSetByUser || c.isChosen(0.25) {
		c.deal.StageSetByUser, event.Author, event.UserID = true, api.ChangeAuthorUser, &c.seller.ID
	} else {
		c.addCRMChange(model.CRMChange{
			Type: api.CRMChangeTypeStageMoved, Value: stage.Name, DealID: &c.deal.ID, FromStageID: event.FromStageID, ToStageID: &stage.ID,
		})
	}
	c.addStageEvent(event)
}

func (c *pastChat) closeDeal(outcome api.DealOutcome, kind api.StageEventKind) {
	c.deal.Outcome, c.deal.ClosedAt = outcome, new(c.now)
	if outcome == api.DealOutcomeWon {
		c.deal.CreditedUserID = &c.seller.ID
	}
	c.addStageEvent(model.StageEvent{Kind: kind, Author: api.ChangeAuthorUser, UserID: &c.seller.ID})
}

func (c *pastChat) addStageEvent(event model.StageEvent) {
	event.ID, event.OrganizationID, event.DealID, event.ToStageID, event.At = model.NewID(), c.company.ID, c.deal.ID, c.deal.StageID, c.now
	c.stageEvents = append(c.stageEvents, event)
	c.deal.UpdatedAt = c.now
}
