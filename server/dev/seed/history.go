package seed

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"math/rand/v2"
	"slices"
	"time"

	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/campaign"
	"karwan/internal/model"
)

const (
	historyDayCount = 90
	// historyEndAge keeps the history older than every step of chats.json.
	historyEndAge   = 25 * time.Hour
	insertBatchSize = 500
)

//go:embed history.json
var historyJSON []byte

// exchange is a customer's message and its answer.
type exchange [2]string

// script has the names and texts of the history in one language.
type script struct {
	Locale api.Locale
	// Weight is the language's relative share of the chats.
	Weight                           int
	NumberPrefix                     string
	FirstNames, LastNames, Companies []string
	// Products is in the order of productPrices.
	Products []string
	// Questions is keyed by the title of a knowledge entry.
	Questions                     map[string]string
	Correction, Introduction      string
	CampaignReply, CampaignAnswer string
	// Sale has one exchange for each stage of the pipeline.
	Sale      []exchange
	Won, Lost exchange
}

// history builds past chats as rows, since playing them through the API would take minutes.
type history struct {
	random *rand.Rand
	// today is midnight in the company's time zone, and no row is dated after end.
	today, end time.Time
	company    model.Organization
	users      []model.User
	channels   []model.Channel
	stages     []model.Stage
	knowledge  []api.KnowledgeEntry
	scripts    []script

	ads         []model.Ad
	chats       []*pastChat
	campaigns   []campaign.Campaign
	recipients  []campaign.Recipient
	deals       []*model.Deal
	stageEvents []model.StageEvent
	crmChanges  []model.CRMChange
	aiEvents    []model.AIEvent
}

func (s *seeder) insertHistory(ctx context.Context) error {
	db := s.server.App.Resources.DB.WithContext(ctx)
	h, err := s.loadHistoryInputs(db)
	if err != nil {
		return err
	}
	h.addAds()
	for daysAgo := historyDayCount; daysAgo > 0; daysAgo-- {
		h.addDay(daysAgo)
	}
	for _, plan := range campaignPlans {
		h.addCampaign(plan)
	}
	for _, chat := range h.chats {
		chat.copyToPlatform(s.world)
	}
	return db.Transaction(h.insertRows)
}

func (s *seeder) loadHistoryInputs(db *gorm.DB) (*history, error) {
	year, month, day := time.Now().In(s.location).Date()
	h := &history{
		random: rand.New(rand.NewPCG(1, 0)), knowledge: s.knowledge,
		today: time.Date(year, month, day, 0, 0, 0, 0, s.location), end: time.Now().Add(-max(historyEndAge, s.getNightAge())),
	}
	var scripts []script
	err := errors.Join(
		json.Unmarshal(historyJSON, &scripts),
		db.Take(&h.company).Error,
		db.Order("email").Find(&h.users).Error,
		db.Find(&h.channels).Error,
		db.Order("position").Find(&h.stages).Error,
	)
	for _, item := range scripts {
		h.scripts = append(h.scripts, slices.Repeat([]script{item}, item.Weight)...)
	}
	return h, err
}

// addAds adds an ad for each of the first two products.
func (h *history) addAds() {
	for _, ad := range []model.Ad{
		{ExternalID: sofaAdID, Headline: "Oslo sofa: winter sale", URL: "https://zagros.example/oslo"},
		{ExternalID: "120210002", Headline: "Walnut dining tables", URL: "https://zagros.example/dining"},
	} {
		ad.ID, ad.OrganizationID, ad.CreatedAt = model.NewID(), h.company.ID, h.today.AddDate(0, 0, -historyDayCount)
		h.ads = append(h.ads, ad)
	}
}

// addDay starts the chats of one day. Over time the shop gets more chats and answers sooner.
func (h *history) addDay(daysAgo int) {
	chatCount := 5 - daysAgo/35 + h.random.IntN(3)
	for index := range chatCount {
		startedAt := h.today.AddDate(0, 0, -daysAgo).Add(time.Duration(9+index)*time.Hour + h.pickDuration(0, time.Hour))
		if !h.hasTimeForExchange(startedAt) {
			return
		}
		chat := h.startChat(startedAt)
		chat.delayFactor = 1 + float64(daysAgo)/45
		chat.askQuestion(index%3 == 2)
		if h.isChosen(0.4) && chat.advanceTime(10*time.Minute) {
			chat.askQuestion(false)
		}
		if h.isChosen(0.42) {
			chat.playSale()
		}
	}
}

func (h *history) insertRows(tx *gorm.DB) error {
	for _, rows := range []any{
		h.ads,
		api.ToArray(h.chats, func(chat *pastChat) model.Contact { return chat.contact }),
		api.ToArray(h.chats, func(chat *pastChat) model.Conversation { return chat.conversation }),
		api.ToArray(h.chats, func(chat *pastChat) model.Identity { return chat.identity }),
		slices.Concat(api.ToArray(h.chats, func(chat *pastChat) []model.Message { return chat.messages })...),
		h.deals, h.stageEvents, h.crmChanges, h.aiEvents, h.campaigns, h.recipients,
	} {
		if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
			return err
		}
	}
	return nil
}

func (h *history) getChannel(channelType api.ChannelType) model.Channel {
	return h.channels[slices.IndexFunc(h.channels, func(row model.Channel) bool { return row.Type == channelType })]
}

// hasTimeForExchange reports whether even the slowest answer to a message at instant precedes h.end.
func (h *history) hasTimeForExchange(instant time.Time) bool {
	return instant.Add(time.Hour).Before(h.end)
}

func (h *history) isChosen(probability float64) bool {
	return h.random.Float64() < probability
}

func (h *history) pickDuration(minimum, maximum time.Duration) time.Duration {
	return (minimum + time.Duration(h.random.Int64N(int64(maximum-minimum)))).Truncate(time.Millisecond)
}

func pickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
