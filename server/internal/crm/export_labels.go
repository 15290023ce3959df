package crm

import (
	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/spreadsheet"
)

var (
	contactsLabel    = language.Translation{En: "Contacts", Ar: "جهات الاتصال", Ckb: "پەیوەندییەکان", Tr: "Kişiler", Ka: "კონტაქტები"}
	contactLabel     = language.Translation{En: "Contact", Ar: "جهة الاتصال", Ckb: "پەیوەندی", Tr: "Kişi", Ka: "კონტაქტი"}
	nameLabel        = language.Translation{En: "Name", Ar: "الاسم", Ckb: "ناو", Tr: "Ad soyad", Ka: "სახელი"}
	companyLabel     = language.Translation{En: "Company", Ar: "الشركة", Ckb: "کۆمپانیا", Tr: "Şirket", Ka: "კომპანია"}
	jobTitleLabel    = language.Translation{En: "Job title", Ar: "المسمى الوظيفي", Ckb: "ناونیشانی کار", Tr: "Unvan", Ka: "თანამდებობა"}
	phoneLabel       = language.Translation{En: "Phone", Ar: "الهاتف", Ckb: "تەلەفۆن", Tr: "Telefon", Ka: "ტელეფონი"}
	emailLabel       = language.Translation{En: "E-mail", Ar: "البريد الإلكتروني", Ckb: "ئیمەیڵ", Tr: "E-posta", Ka: "ელფოსტა"}
	otherValuesLabel = language.Translation{En: "Other details", Ar: "بيانات أخرى", Ckb: "زانیاریی تر", Tr: "Diğer bilgiler", Ka: "სხვა მონაცემები"}
	sourceLabel      = language.Translation{En: "Source", Ar: "المصدر", Ckb: "سەرچاوە", Tr: "Kaynak", Ka: "წყარო"}
	optedOutLabel    = language.Translation{En: "Unsubscribed", Ar: "ألغى الاشتراك", Ckb: "بەشداریی هەڵوەشاندووەتەوە", Tr: "Abonelikten çıktı", Ka: "გამოწერა გაუქმებულია"}
	createdLabel     = language.Translation{En: "Created", Ar: "تاريخ الإنشاء", Ckb: "بەرواری دروستکردن", Tr: "Oluşturulma tarihi", Ka: "შექმნის თარიღი"}
	dealsLabel       = language.Translation{En: "Deals", Ar: "الصفقات", Ckb: "مامەڵەکان", Tr: "Fırsatlar", Ka: "გარიგებები"}
	dealLabel        = language.Translation{En: "Deal", Ar: "الصفقة", Ckb: "مامەڵە", Tr: "Fırsat", Ka: "გარიგება"}
	valueLabel       = language.Translation{En: "Value", Ar: "القيمة", Ckb: "بەها", Tr: "Tutar", Ka: "ღირებულება"}
	outcomeLabel     = language.Translation{En: "Status", Ar: "الحالة", Ckb: "دۆخ", Tr: "Durum", Ka: "სტატუსი"}
	closedLabel      = language.Translation{En: "Closed", Ar: "تاريخ الإغلاق", Ckb: "بەرواری داخستن", Tr: "Kapanış tarihi", Ka: "დახურვის თარიღი"}
)

var sourceLabels = map[api.ContactSource]language.Translation{
	api.ContactSourceChat:   {En: "Chat", Ar: "محادثة", Ckb: "گفتوگۆ", Tr: "Sohbet", Ka: "ჩატი"},
	api.ContactSourceCard:   {En: "Business card", Ar: "بطاقة عمل", Ckb: "کارتی بازرگانی", Tr: "Kartvizit", Ka: "სავიზიტო ბარათი"},
	api.ContactSourceManual: {En: "Added manually", Ar: "إضافة يدوية", Ckb: "بە دەست زیادکراوە", Tr: "Elle eklendi", Ka: "ხელით დამატებული"},
}

var outcomeLabels = map[api.DealOutcome]language.Translation{
	api.DealOutcomeOpen: {En: "Open", Ar: "مفتوحة", Ckb: "کراوە", Tr: "Açık", Ka: "ღია"},
	api.DealOutcomeWon:  spreadsheet.WonLabel,
	api.DealOutcomeLost: {En: "Lost", Ar: "خاسرة", Ckb: "دۆڕاو", Tr: "Kaybedildi", Ka: "წაგებული"},
}
