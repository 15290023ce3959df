package followup

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/inbox"
	"karwan/internal/language"
	"karwan/internal/model"
)

// activeChatPeriod is how long after a teammate's message the customer is taken to be in a live chat.
const activeChatPeriod = 30 * time.Minute

// fallbackLocales is the order in which away messages stand in for a language that has none.
var fallbackLocales = []api.Locale{api.LocaleEn, api.LocaleAr, api.LocaleCkb, api.LocaleTr, api.LocaleKa}

// relatedLocales pairs the languages whose readers are likelier to know each other's than English.
var relatedLocales = map[api.Locale]api.Locale{api.LocaleAr: api.LocaleCkb, api.LocaleCkb: api.LocaleAr}

// closedPeriod is the current time outside an organization's working hours.
type closedPeriod struct {
	startedAt    time.Time
	awayMessages api.LocalizedText
}

// SendAwayMessages is the inbox.Observer for the customers whom the AI is not going to answer.
// SendAwayMessageForDraft covers the others.
func (s *Service) SendAwayMessages(ctx context.Context, messages []inbox.CustomerMessage) error {
	db, organizationID := s.DB.WithContext(ctx), messages[0].Message.OrganizationID
	period, err := findClosedPeriod(db, organizationID, s.Clock.Now())
	if period == nil {
		return err
	}
	conversationIDs := api.ToArray(messages, func(received inbox.CustomerMessage) uuid.UUID { return received.Conversation.ID })
	var eligibleIDs []uuid.UUID
	err = period.selectEligible(db, conversationIDs...).Where("NOT (mode = 'ai' AND auto_send)").Scan(&eligibleIDs).Error
	for _, received := range messages {
		if received.Message.Details.IsAutomated || !slices.Contains(eligibleIDs, received.Conversation.ID) {
			continue
		}
		_, changeErr := s.inbox.ChangeConversation(ctx, organizationID, received.Conversation.ID, func(change *inbox.Change) error {
			return period.queueAwayMessage(change, language.DetectLocale(received.Message.Text, change.Conversation.Language))
		})
		err = errors.Join(err, apperror.IgnoreNotFound(changeErr))
	}
	return err
}

// SendAwayMessageForDraft is the draft hook for a customer whose answer waits for approval.
func SendAwayMessageForDraft(change *inbox.Change, draft model.Draft) error {
	period, err := findClosedPeriod(change.Tx, change.Conversation.OrganizationID, change.Now)
	if period == nil {
		return err
	}
	// After a short first message the conversation has no language yet, and the draft holds the best guess.
	return period.queueAwayMessage(change, cmp.Or(change.Conversation.Language, language.DetectLocale(draft.Text, "")))
}

// findClosedPeriod returns nil when the organization is open or has no away message.
func findClosedPeriod(db *gorm.DB, organizationID uuid.UUID, now time.Time) (*closedPeriod, error) {
	var organization model.Organization
	if err := db.Take(&organization, "id = ?", organizationID).Error; err != nil || len(organization.AwayMessages) == 0 {
		return nil, err
	}
	hours, err := newSchedule(organization)
	if err != nil || hours.isOpenAt(now) {
		return nil, err
	}
	return &closedPeriod{startedAt: hours.findLastClosingTime(now), awayMessages: organization.AwayMessages}, nil
}

func (p closedPeriod) queueAwayMessage(change *inbox.Change, locale api.Locale) error {
	conversation := change.Conversation
	isActiveChat := change.Now.Sub(api.ToValue(conversation.LastUserMessageAt)) < activeChatPeriod
	if conversation.WaitingSince == nil || isActiveChat || !change.IsReplyWindowOpen(api.MessageAuthorAI) {
		return nil
	}
	change.LockContactReplies()
	var eligibleIDs []uuid.UUID
	if err := p.selectEligible(change.Tx, conversation.ID).Scan(&eligibleIDs).Error; err != nil || len(eligibleIDs) == 0 {
		return err
	}
	_, err := change.QueueMessage(inbox.Outbound{Author: api.MessageAuthorAI, Origin: api.MessageOriginAway, Text: p.selectText(locale)})
	return err
}

// selectEligible selects those of conversationIDs whose channel is connected and whose contact has
// had no away message on it in this period. It looks at all of the contact's threads, or a mail
// responder that starts a new thread with each reply would be answered without end.
func (p closedPeriod) selectEligible(db *gorm.DB, conversationIDs ...uuid.UUID) *gorm.DB {
	return db.Table("conversations").Select("conversations.id").
		Joins("JOIN channels ON channels.id = conversations.channel_id AND channels.status = 'connected'").
		Where(`conversations.id IN ? AND NOT EXISTS (
			SELECT FROM conversations AS threads JOIN messages ON messages.conversation_id = threads.id
			WHERE threads.contact_id = conversations.contact_id AND threads.channel_id = conversations.channel_id
				AND messages.created_at >= ? AND messages.origin = 'away'
		)`, conversationIDs, p.startedAt)
}

func (p closedPeriod) selectText(locale api.Locale) string {
	candidates := append([]api.Locale{locale, relatedLocales[locale]}, fallbackLocales...)
	return cmp.Or(api.ToArray(candidates, func(candidate api.Locale) string { return p.awayMessages[string(candidate)] })...)
}
