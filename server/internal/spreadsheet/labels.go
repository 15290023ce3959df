package spreadsheet

import (
	"cmp"

	"karwan/api"
	"karwan/internal/language"
)

// The labels that several exports share.
var (
	ChannelLabel  = language.Translation{En: "Channel", Ar: "القناة", Ckb: "کەناڵ", Tr: "Kanal", Ka: "არხი"}
	CurrencyLabel = language.Translation{En: "Currency", Ar: "العملة", Ckb: "دراو", Tr: "Para birimi", Ka: "ვალუტა"}
	StageLabel    = language.Translation{En: "Stage", Ar: "المرحلة", Ckb: "قۆناغ", Tr: "Aşama", Ka: "ეტაპი"}
	WonLabel      = language.Translation{En: "Won", Ar: "رابحة", Ckb: "براوە", Tr: "Kazanıldı", Ka: "მოგებული"}
	AdLabel       = language.Translation{En: "Ad", Ar: "الإعلان", Ckb: "ڕیکلام", Tr: "Reklam", Ka: "რეკლამა"}
)

var defaultStageLabels = map[string]language.Translation{
	"new":         {En: "New", Ar: "جديدة", Ckb: "نوێ", Tr: "Yeni", Ka: "ახალი"},
	"qualified":   {En: "Qualified", Ar: "مؤهلة", Ckb: "شیاو", Tr: "Nitelikli", Ka: "შერჩეული"},
	"proposal":    {En: "Proposal", Ar: "عرض سعر", Ckb: "پێشنیار", Tr: "Teklif", Ka: "შეთავაზება"},
	"negotiation": {En: "Negotiation", Ar: "تفاوض", Ckb: "دانوستان", Tr: "Pazarlık", Ka: "მოლაპარაკება"},
}

var channelNames = map[api.ChannelType]string{
	api.ChannelTypeWhatsappCloud: "WhatsApp",
	api.ChannelTypeWhatsappQR:    "WhatsApp (QR)",
	api.ChannelTypeInstagram:     "Instagram",
	api.ChannelTypeMessenger:     "Messenger",
	api.ChannelTypeTelegram:      "Telegram",
	api.ChannelTypeEmail:         "E-mail",
}

// GetChannelName returns the platform's name, or an empty string for an empty channelType.
func GetChannelName(channelType api.ChannelType) string {
	return channelNames[channelType]
}

// GetStageName translates the name of a default stage that was not renamed.
func (w *Workbook) GetStageName(stage api.Stage) string {
	return cmp.Or(defaultStageLabels[api.ToValue(stage.DefaultKey)].Localize(w.locale), stage.Name)
}
