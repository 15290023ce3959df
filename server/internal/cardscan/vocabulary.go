package cardscan

import (
	"slices"
	"strings"
	"unicode"

	"karwan/internal/language"
)

// In each vocabulary, a term that ends in * matches every word that starts with it.
var (
	titleWords = newVocabulary(
		`accountant administrator adviser advisor agent analyst architect assistant associate attorney auditor broker
		buyer ceo cfo chairman chairwoman chef chief cmo consultant coo coordinator counsel cto dentist designer developer
		director editor engineer executive expert founder head inspector lawyer lead leader lecturer manager officer owner
		partner pharmacist photographer physician planner president principal producer professor representative researcher
		scientist secretary specialist supervisor surgeon teacher technician translator vp`,
		`analist* asistan* avukat başkan* danışman danışmanı direktör* eczacı geliştirici* hekim* koordinatör* kurucu*
		mimar mimarı muhasebeci müdür müdürü mühendis mühendisi müşavir müşaviri ortak sahibi sekreter* sorumlu* şef şefi
		tasarımcı* teknisyen* temsilci temsilcisi uzman uzmanı yetkili* yönetici* yönetmen*`,
		`ადვოკატი აგენტი ანალიტიკოსი არქიტექტორი ასისტენტი ბუღალტერი დამფუძნებელი დეველოპერი დიზაინერი დირექტორ* ექიმი
		თავმჯდომარე ინჟინერი იურისტი კონსულტანტი კოორდინატორი მენეჯერ* მმართველი მფლობელი ოფიცერი პარტნიორი პრეზიდენტი
		სპეციალისტი უფროსი წარმომადგენელი ხელმძღვანელი`,
		`أخصائي* استشاري أستاذ* خبير* رئيس رئيسة سكرتير* شريك صيدلاني* طبيب* محاسب محامي* محلل* مدير مديرة مساعد*
		مستشار* مسؤول مسؤولة مشرف* مصمم* مطور معاون ممثل مندوب* منسق* مهندس* مؤسس نائب وكيل`,
		`ئەندازیار* بەرپرس* بەڕێوەبەر بەڕێوەبەری پارێزەر* پزیشک پسپۆڕ* خاوەن* دامەزرێنەر* دیزاینەر* ڕاوێژکار* ژمێریار*
		سەرپەرشتیار* سەرۆک* فرۆشیار* نوێنەر* یاریدەدەر*`,
	)
	// legalFormWords mark a company whatever else the text holds.
	legalFormWords = newVocabulary(
		`co company corp corporation gmbh inc incorporated jsc limited llc llp ltd plc`,
		`aş şirketi şti`,
		`კომპანია სს შპს`,
		`شركة مؤسسة مجموعة`,
		`کۆمپانیا* گرووپ* گروپ*`,
	)
	// industryWords mark a company unless the text is a title, as "Logistics Manager" is.
	industryWords = newVocabulary(
		`agency architects associates bakery bank cafe center centre clinic construction consulting contracting electronics
		energy engineering enterprises factory foods foundation furniture group holding holdings hospital hotel industries
		institute insurance international labs logistics media motors partners pharmacy restaurant services shop software
		solutions store studio systems technologies technology telecom trading transport travel university`,
		`ajans* bankası danışmanlık gıda grubu grup hastanesi inşaat lojistik makina makine mimarlık mobilya mühendislik
		otel otomotiv sanayi tekstil ticaret turizm üniversitesi yazılım`,
		`ბანკი კლინიკა მაღაზია სააგენტო სასტუმრო სტუდია უნივერსიტეტი ცენტრი ჯგუფი ჰოლდინგი`,
		`بنك تجارة جامعة صيدلية عيادة فندق متجر مجمع مركز مستشفى مصرف مصنع مطعم معرض معمل مقاولات مكتب وكالة`,
		`بازرگانی بانکی پێشانگا* چێشتخانە* دەرمانخانە* زانکۆی سەنتەر* کارگەی نووسینگە* نەخۆشخانە* هۆتێل*`,
	)
	addressWords = newVocabulary(
		`address avenue baghdad basra batumi boulevard building duhok erbil floor iraq road street suite sulaymaniyah tbilisi turkey`,
		`adres ankara bulvarı cad caddesi istanbul izmir mah mahallesi sok sokak türkiye`,
		`ბათუმი გამზირი თბილისი მისამართი საქართველო ქუჩა`,
		`أربيل بصرة بغداد بناية شارع طابق عراق عنوان قرب مجاور مقابل`,
		`بەرامبەر دهۆک شەقام* گەڕەک* ناونیشان نزیک هەولێر`,
	)
	mobileLabels      = newVocabulary(`c cell m mob mobile whatsapp`, `cep gsm mobil`, `მობ*`, `جوال محمول موبايل نقال واتساب`)
	otherNumberLabels = newVocabulary(`f fax iban tax vat`, `faks mersis vergi`, `ფაქსი`, `فاكس`)
	socialLabels      = newVocabulary(`facebook follow ig insta* snapchat telegram tiktok twitter`)
	// genericLocalParts say nothing about a person.
	genericLocalParts = newVocabulary(`admin contact export hello info mail marketing office orders sales support`)
	// genericDomainLabels say nothing about a company.
	genericDomainLabels = newVocabulary(`com gmail hotmail http https icloud mail net org outlook proton* www yahoo yandex`)
)

// vocabulary is a list of normalized terms.
type vocabulary []string

// newVocabulary takes lists of terms that are separated by white space.
func newVocabulary(termLists ...string) vocabulary {
	return strings.Fields(language.NormalizeText(strings.Join(termLists, " ")))
}

func (v vocabulary) matchesText(text string) bool {
	// Without its periods, an abbreviation such as "A.Ş." is one word.
	return slices.ContainsFunc(slices.Concat(splitWords(text), splitWords(strings.ReplaceAll(text, ".", ""))), v.matchesWord)
}

func (v vocabulary) matchesWord(normalizedWord string) bool {
	// Arabic joins its article to the word.
	stem := strings.TrimPrefix(strings.TrimPrefix(normalizedWord, "ال"), "لل")
	return slices.ContainsFunc(v, func(term string) bool {
		prefix, isPrefix := strings.CutSuffix(term, "*")
		return stem == term || isPrefix && strings.HasPrefix(stem, prefix)
	})
}

// splitWords returns the normalized runs of letters in text.
func splitWords(text string) []string {
	return strings.FieldsFunc(language.NormalizeText(text), func(character rune) bool { return !unicode.IsLetter(character) })
}
