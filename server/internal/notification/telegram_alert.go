package notification

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/applink"
	"karwan/internal/channel"
	"karwan/internal/language"
	"karwan/internal/model"
)

const telegramSendTimeout = 10 * time.Second

// The arguments are a count and a link. An alert passes through Telegram, so it names no customer.
var alertText = language.Translation{
	En:  "New notifications on Karwan: %s\n%s",
	Ar:  "إشعارات Karwan الجديدة: %s\n%s",
	Ckb: "ئاگادارکردنەوەی نوێ لە Karwan هەیە: %s\n%s",
	Tr:  "Karwan'da yeni bildirim: %s\n%s",
	Ka:  "ახალი შეტყობინებები Karwan-ში: %s\n%s",
}

func (s *Service) sendTelegramAlerts(ctx context.Context) error {
	return s.forwardNotifications(ctx, forwardingRoute{
		userCondition: hasTelegramRoute,
		// A manager reads a conversation before assigning it, and the assignee's phone must still ring.
		notificationCondition: "notifications.kind IN ('assignment', 'test') OR " + isUnresolved,
		delay:                 5 * time.Second,
		minInterval:           time.Minute,
		send:                  s.sendTelegramAlert,
	})
}

func (s *Service) sendTelegramAlert(ctx context.Context, user model.User, missed []notification) error {
	count := strconv.Itoa(len(missed))
	if len(missed) == maxForwardedCount {
		count += "+"
	}
	url := applink.BuildURL(s.PublicURL, findCommonConversationID(missed), user.Locale)
	err := s.sendBotMessage(ctx, user.OrganizationID, *user.TelegramChannelID, *user.TelegramChatID,
		fmt.Sprintf(alertText.Localize(user.Locale), count, url))
	if err != nil && channel.ClassifyError(err).Code == api.ErrorCodeRecipientUnreachable {
		// The user blocked the bot. Once they are unlinked, the digest covers the same notifications.
		return errors.Join(err, s.unlinkTelegram(ctx, user.OrganizationID, user.ID))
	}
	return err
}

// sendBotMessage goes straight to the connector, so that it creates no conversation.
func (s *Service) sendBotMessage(ctx context.Context, organizationID, channelID uuid.UUID, chatID, text string) error {
	ctx, cancel := context.WithTimeout(ctx, telegramSendTimeout)
	defer cancel()
	account, connector, err := s.channels.OpenChannel(ctx, organizationID, channelID)
	if err != nil {
		return err
	}
	_, err = connector.SendMessage(ctx, account, channel.OutboundMessage{Key: model.NewID().String(), RecipientID: chatID, Text: text})
	return err
}

// findCommonConversationID returns nil unless all notifications are about one conversation.
func findCommonConversationID(notifications []notification) *uuid.UUID {
	conversationID := notifications[0].ConversationID
	for _, other := range notifications {
		if api.ToValue(other.ConversationID) != api.ToValue(conversationID) {
			return nil
		}
	}
	return conversationID
}
