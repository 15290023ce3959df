package notification

import (
	"context"
	"strings"
	"time"

	"karwan/internal/applink"
	"karwan/internal/inbox"
	"karwan/internal/language"
	"karwan/internal/mail"
	"karwan/internal/model"
)

const maxDigestEntryCount = 20

var (
	digestSubject = language.Translation{
		En:  "What you missed on Karwan",
		Ar:  "ما فاتك على Karwan",
		Ckb: "ئەوەی لە Karwan نەتبینیوە",
		Tr:  "Karwan'da kaçırdıklarınız",
		Ka:  "რა გამოგრჩათ Karwan-ში",
	}
	digestFooter = language.Translation{
		En:  "These notifications did not reach your phone. To stop such mail, turn off notifications in the app's Settings. Your inbox:",
		Ar:  "لم تصل هذه الإشعارات إلى هاتفك. لإيقاف هذه الرسائل أوقف الإشعارات من إعدادات التطبيق. صندوق رسائلك:",
		Ckb: "ئەم ئاگادارکردنەوانە نەگەیشتنە مۆبایلەکەت. بۆ ڕاگرتنی ئەم ئیمەیڵانە، ئاگادارکردنەوەکان لە ڕێکخستنەکانی ئەپەکە بکوژێنەوە. سندووقی نامەکانت:",
		Tr:  "Bu bildirimler telefonunuza ulaşmadı. Bu e-postaları durdurmak için uygulamanın Ayarlar bölümünden bildirimleri kapatın. Gelen kutunuz:",
		Ka:  "ეს შეტყობინებები თქვენს ტელეფონზე ვერ მივიდა. ამ წერილების შესაწყვეტად გამორთეთ შეტყობინებები აპის პარამეტრებში. თქვენი შემოსულები:",
	}
)

func (s *Service) sendDigests(ctx context.Context) error {
	return s.forwardNotifications(ctx, forwardingRoute{
		userCondition:         "NOT " + hasTelegramRoute,
		notificationCondition: isUnresolved,
		delay:                 5 * time.Minute,
		minInterval:           30 * time.Minute,
		send:                  s.sendDigest,
	})
}

// sendDigest mails one entry per conversation. It quotes no message, since a mail cannot be erased with its contact.
func (s *Service) sendDigest(ctx context.Context, user model.User, missed []notification) error {
	var paragraphs []string
	listedURLs := map[string]bool{}
	for _, entry := range missed {
		url := applink.BuildURL(s.PublicURL, entry.ConversationID, user.Locale)
		if !listedURLs[url] && len(paragraphs) < maxDigestEntryCount {
			listedURLs[url] = true
			paragraphs = append(paragraphs, inbox.BuildSnippet(entry.getTitle())+"\n"+bodiesByKind[entry.Kind].Localize(user.Locale)+"\n"+url)
		}
	}
	paragraphs = append(paragraphs, digestFooter.Localize(user.Locale)+"\n"+applink.BuildURL(s.PublicURL, nil, user.Locale))
	return s.Mailer.Send(ctx, mail.Message{To: user.Email, Subject: digestSubject.Localize(user.Locale), Text: strings.Join(paragraphs, "\n\n")})
}
