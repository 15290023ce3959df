package crm

import (
	"karwan/api"
	"karwan/internal/spreadsheet"
)

// The keys of the columns that hold part of a name. Every other key is an api.ContactField.
const (
	firstNameKey  = "first name"
	middleNameKey = "middle name"
	lastNameKey   = "last name"
)

// importColumns includes the headers of Karwan's own export, Google Contacts and Outlook.
var importColumns = []spreadsheet.Column{
	{Key: string(api.ContactFieldName), Aliases: []string{
		"name", "full name", "contact name", "contact person", "customer", "customer name", "client", "client name", "display name", "name surname",
		"الاسم", "اسم", "الاسم الكامل", "الاسم الثلاثي", "اسم العميل", "اسم الزبون", "العميل", "الزبون",
		"ناو", "ناوی تەواو", "ناوی سیانی", "ناوی کڕیار", "کڕیار",
		"ad", "adı", "isim", "ad soyad", "adı soyadı", "ad ve soyad", "isim soyisim", "müşteri", "müşteri adı", "yetkili", "ilgili kişi",
		"სახელი", "სახელი და გვარი", "სახელი, გვარი", "სრული სახელი", "კლიენტი", "მომხმარებელი", "საკონტაქტო პირი",
	}},
	{Key: firstNameKey, Aliases: []string{"first name", "given name", "الاسم الأول", "ناوی یەکەم"}},
	{Key: middleNameKey, Aliases: []string{"middle name", "additional name", "اسم الأب", "ناوی باوک", "ikinci ad"}},
	{Key: lastNameKey, Aliases: []string{
		"last name", "family name", "surname", "اسم العائلة", "الاسم الأخير", "اللقب", "ناوی خێزان", "پاشناو", "نازناو",
		"soyad", "soyadı", "soyisim", "გვარი",
	}},
	{Key: string(api.ContactFieldCompany), Aliases: []string{
		"company", "company name", "organization", "organisation", "organization name", "business", "business name",
		"الشركة", "شركة", "اسم الشركة", "المؤسسة", "جهة العمل",
		"کۆمپانیا", "ناوی کۆمپانیا", "دامەزراوە", "شوێنی کار",
		"şirket", "şirket adı", "firma", "firma adı", "firma unvanı", "kurum",
		"კომპანია", "კომპანიის სახელი", "კომპანიის დასახელება", "ორგანიზაცია",
	}},
	{Key: string(api.ContactFieldTitle), Aliases: []string{
		"title", "job title", "position", "role", "organization title",
		"المسمى الوظيفي", "العنوان الوظيفي", "الوظيفة", "المنصب",
		"ناونیشانی کار", "پلەی کار", "پیشە", "پۆست", "پلە",
		"unvan", "unvanı", "görev", "görevi", "pozisyon",
		"თანამდებობა", "პოზიცია",
	}},
	{Key: string(api.ContactFieldPhone), Aliases: []string{
		"phone", "phone number", "phone no", "telephone", "tel", "tel no", "mobile", "mobile number", "mobile no", "mobile phone", "cell", "cell phone",
		"contact number", "whatsapp", "whatsapp number", "phone value", "primary phone", "business phone", "work phone", "home phone",
		"الهاتف", "هاتف", "رقم الهاتف", "الموبايل", "موبايل", "رقم الموبايل", "الجوال", "جوال", "رقم الجوال", "التلفون", "رقم التلفون", "واتساب",
		"تەلەفۆن", "ژمارەی تەلەفۆن", "ژمارە تەلەفۆن", "مۆبایل", "ژمارەی مۆبایل", "ژمارە مۆبایل",
		"telefon", "telefon no", "telefon numarası", "cep", "cep tel", "cep telefonu", "iş telefonu", "gsm", "gsm no",
		"ტელეფონი", "ტელ", "ტელეფონის ნომერი", "მობილური", "მობილურის ნომერი",
	}},
	{Key: string(api.ContactFieldEmail), Aliases: []string{
		"email", "email address", "mail", "email value", "work email",
		"البريد الإلكتروني", "بريد إلكتروني", "البريد", "الإيميل", "إيميل",
		"ئیمەیڵ", "ئیمێڵ", "پۆستی ئەلیکترۆنی",
		"e-posta", "e-posta adresi", "mail adresi", "email adresi",
		"ელფოსტა", "ელექტრონული ფოსტა", "იმეილი", "მეილი",
	}},
}
