package notification

import (
	"cmp"
	"slices"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/language"
)

const defaultTitle = "Karwan"

var bodiesByKind = map[api.NotificationKind]language.Translation{
	api.NotificationKindMessage: {
		En: "New message", Ar: "رسالة جديدة", Ckb: "نامەی نوێ", Tr: "Yeni mesaj", Ka: "ახალი შეტყობინება",
	},
	api.NotificationKindDraft: {
		En: "Awaiting approval", Ar: "بانتظار الموافقة", Ckb: "چاوەڕێی پەسەندکردنە", Tr: "Onay bekliyor", Ka: "ელოდება დადასტურებას",
	},
	api.NotificationKindAssignment: {
		En: "Assigned to you", Ar: "أُسندت إليك", Ckb: "بە تۆ سپێردرا", Tr: "Size atandı", Ka: "თქვენ მოგენიჭათ",
	},
	api.NotificationKindReminder: {
		En:  "Reminder: follow up on this chat",
		Ar:  "تذكير: تابع هذه المحادثة",
		Ckb: "بیرخستنەوە: بەدواداچوون بۆ ئەم گفتوگۆیە بکە",
		Tr:  "Hatırlatma: bu sohbete dönün",
		Ka:  "შეხსენება: დაუბრუნდით ამ მიმოწერას",
	},
	api.NotificationKindEscalation: {
		En:  "Still waiting for a reply",
		Ar:  "ما زال العميل ينتظر الرد",
		Ckb: "هێشتا چاوەڕێی وەڵامە",
		Tr:  "Hâlâ yanıt bekliyor",
		Ka:  "ჯერ კიდევ ელოდება პასუხს",
	},
	api.NotificationKindChannelError: {
		En:  "This channel stopped working. Reconnect it in Settings.",
		Ar:  "توقفت هذه القناة عن العمل. أعد ربطها من الإعدادات.",
		Ckb: "ئەم کەناڵە لە کار کەوت. لە ڕێکخستنەکانەوە دووبارە بیبەستەوە.",
		Tr:  "Bu kanal çalışmıyor. Ayarlar'dan yeniden bağlayın.",
		Ka:  "ეს არხი აღარ მუშაობს. ხელახლა დააკავშირეთ პარამეტრებიდან.",
	},
	api.NotificationKindTest: {
		En:  "Notifications work on this phone.",
		Ar:  "الإشعارات تعمل على هذا الهاتف.",
		Ckb: "ئاگادارکردنەوەکان لەسەر ئەم مۆبایلە کار دەکەن.",
		Tr:  "Bildirimler bu telefonda çalışıyor.",
		Ka:  "შეტყობინებები ამ ტელეფონზე მუშაობს.",
	},
}

var outageBody = language.Translation{
	En:  "This channel cannot be reached. Karwan keeps trying.",
	Ar:  "تعذّر الوصول إلى هذه القناة. يواصل Karwan المحاولة.",
	Ckb: "ئەم کەناڵە بەردەست نییە. Karwan بەردەوام هەوڵ دەداتەوە.",
	Tr:  "Bu kanala ulaşılamıyor. Karwan denemeye devam ediyor.",
	Ka:  "ეს არხი მიუწვდომელია. Karwan ცდას განაგრძობს.",
}

// contentLabels describe a message that has no text.
var contentLabels = map[api.ContentType]language.Translation{
	api.ContentTypeImage:    {En: "Photo", Ar: "صورة", Ckb: "وێنە", Tr: "Fotoğraf", Ka: "ფოტო"},
	api.ContentTypeVideo:    {En: "Video", Ar: "فيديو", Ckb: "ڤیدیۆ", Tr: "Video", Ka: "ვიდეო"},
	api.ContentTypeVoice:    {En: "Voice message", Ar: "رسالة صوتية", Ckb: "نامەی دەنگی", Tr: "Sesli mesaj", Ka: "ხმოვანი შეტყობინება"},
	api.ContentTypeDocument: {En: "Document", Ar: "مستند", Ckb: "بەڵگەنامە", Tr: "Belge", Ka: "დოკუმენტი"},
	api.ContentTypeLocation: {En: "Location", Ar: "موقع", Ckb: "شوێن", Tr: "Konum", Ka: "მდებარეობა"},
}

func (n notification) toAPI(locale api.Locale) api.Notification {
	return api.Notification{
		ID:             n.ID,
		Kind:           n.Kind,
		ConversationID: api.ToNullable(n.ConversationID),
		Title:          n.getTitle(),
		Body:           n.buildBody(locale),
		CreatedAt:      n.CreatedAt,
	}
}

func (n notification) getTitle() string {
	return cmp.Or(n.Content.ContactName, n.Content.ChannelLabel, defaultTitle)
}

func (n notification) buildBody(locale api.Locale) string {
	switch {
	case n.Kind == api.NotificationKindMessage:
		return n.Content.buildPreview(locale)
	case n.Kind == api.NotificationKindDraft:
		return bodiesByKind[n.Kind].Localize(locale) + ": " + n.Content.buildPreview(locale)
	case slices.Contains(channel.OutageCodes, n.Content.ChannelError):
		return outageBody.Localize(locale)
	default:
		return bodiesByKind[n.Kind].Localize(locale)
	}
}

func (c content) buildPreview(locale api.Locale) string {
	return cmp.Or(
		inbox.BuildSnippet(c.Text),
		contentLabels[c.ContentType].Localize(locale),
		bodiesByKind[api.NotificationKindMessage].Localize(locale),
	)
}
