package notification

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	linkTTL              = 10 * time.Minute
	linkTokenHashPurpose = "telegram-link"
	// startParameterPrefix tells a user's link from a customer's /start, also once its token is deleted.
	startParameterPrefix = "karwan-alerts-"
)

var errLinkExpired = errors.New("the Telegram link is used or expired")

var (
	linkedText = language.Translation{
		En:  "Karwan alerts are on. This chat rings when a notification does not reach the app.",
		Ar:  "تم تفعيل تنبيهات Karwan. سننبّهك هنا عندما لا يصل إشعار إلى التطبيق.",
		Ckb: "ئاگادارییەکانی Karwan چالاک کران. هەر کاتێک ئاگادارکردنەوەیەک نەگاتە ئەپەکە، لێرە پێت دەڵێین.",
		Tr:  "Karwan uyarıları açıldı. Uygulamaya ulaşmayan bildirimleri buradan haber vereceğiz.",
		Ka:  "Karwan-ის გაფრთხილებები ჩართულია. თუ შეტყობინება აპამდე ვერ მივა, აქ გაცნობებთ.",
	}
	linkExpiredText = language.Translation{
		En:  "This link has expired. Get a new one in Karwan's Settings.",
		Ar:  "انتهت صلاحية هذا الرابط. اطلب رابطًا جديدًا من إعدادات Karwan.",
		Ckb: "ئەم بەستەرە بەسەرچووە. لە ڕێکخستنەکانی Karwan دانەیەکی نوێ وەربگرە.",
		Tr:  "Bu bağlantının süresi doldu. Karwan'ın Ayarlar bölümünden yenisini alın.",
		Ka:  "ბმულს ვადა გაუვიდა. ახალი აიღეთ Karwan-ის პარამეტრებში.",
	}
)

type telegramLink struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	TokenHash string
	ChannelID uuid.UUID
	ExpiresAt time.Time
}

// CreateTelegramLink returns a one-time link to the organization's oldest connected bot. It replaces actor's previous link.
func (s *Service) CreateTelegramLink(ctx context.Context, actor model.Actor) (api.TelegramLink, error) {
	db := s.DB.WithContext(ctx)
	bot, err := database.FindOne[model.Channel](
		db.Where("organization_id = ? AND type = 'telegram' AND status = 'connected'", actor.OrganizationID).Order("created_at, id"))
	if bot == nil {
		return api.TelegramLink{}, cmp.Or(err, apperror.New(api.ErrorCodeTelegramChannelMissing, "the organization has no connected Telegram channel"))
	}
	token := rand.Text()
	link := telegramLink{
		UserID: actor.UserID, TokenHash: s.Keys.Sign(linkTokenHashPurpose, token), ChannelID: bot.ID, ExpiresAt: s.Clock.Now().Add(linkTTL),
	}
	return api.TelegramLink{
		URL:       "https://t.me/" + url.PathEscape(strings.TrimPrefix(bot.AccountName, "@")) + "?start=" + startParameterPrefix + token,
		ExpiresAt: link.ExpiresAt,
	}, db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&link).Error
}

// DeleteTelegramLink stops actor's Telegram alerts.
func (s *Service) DeleteTelegramLink(ctx context.Context, actor model.Actor) error {
	return s.unlinkTelegram(ctx, actor.OrganizationID, actor.UserID)
}

// InterceptStartLink is the inbox.Interceptor for the message that a link makes Telegram send.
// A redelivered, used or expired one stays out of the inbox too.
func (s *Service) InterceptStartLink(ctx context.Context, source model.Channel, message channel.InboundMessage) (bool, error) {
	token, isStartLink := strings.CutPrefix(message.Text, "/start "+startParameterPrefix)
	if !isStartLink || source.Type != api.ChannelTypeTelegram {
		return false, nil
	}
	link, err := database.FindOne[telegramLink](
		s.DB.WithContext(ctx).Where("token_hash = ? AND channel_id = ?", s.Keys.Sign(linkTokenHashPurpose, token), source.ID))
	if link == nil {
		return true, err
	}
	chatID := message.Customer.ExternalIDs[0]
	reply, err := s.redeemLink(ctx, source.OrganizationID, *link, chatID)
	if err != nil {
		return true, err
	}
	// An error would make Telegram deliver the message again and hold back the customers' messages.
	if err := s.sendBotMessage(ctx, source.OrganizationID, source.ID, chatID, reply); err != nil {
		s.Logger.Warn("the reply to a Telegram link failed", "userId", link.UserID, "error", err)
	}
	return true, nil
}

// redeemLink binds chatID to the link's user unless the link has expired, and returns the bot's reply.
func (s *Service) redeemLink(ctx context.Context, organizationID uuid.UUID, link telegramLink, chatID string) (string, error) {
	var locale api.Locale
	now := s.Clock.Now()
	_, err := s.users.ChangeUser(ctx, organizationID, link.UserID, func(tx *gorm.DB, user *model.User) error {
		locale = user.Locale
		deletion := tx.Exec("DELETE FROM telegram_links WHERE token_hash = ? AND expires_at > ?", link.TokenHash, now)
		if deletion.RowsAffected == 0 {
			return cmp.Or(deletion.Error, errLinkExpired)
		}
		user.TelegramChannelID, user.TelegramChatID = &link.ChannelID, &chatID
		// The first alert must not wait for the interval that follows a digest.
		return tx.Exec("UPDATE forwarding_cursors SET next_attempt_at = ? WHERE user_id = ?", now, user.ID).Error
	})
	if errors.Is(err, errLinkExpired) {
		return linkExpiredText.Localize(locale), nil
	}
	return linkedText.Localize(locale), err
}

func (s *Service) unlinkTelegram(ctx context.Context, organizationID, userID uuid.UUID) error {
	_, err := s.users.ChangeUser(ctx, organizationID, userID, func(tx *gorm.DB, user *model.User) error {
		user.TelegramChannelID, user.TelegramChatID = nil, nil
		return tx.Delete(&telegramLink{UserID: userID}).Error
	})
	return err
}
