package knowledge

import (
	"cmp"
	"slices"
	"strings"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const starterQuestionSeparator = " | "

type starterTopic struct {
	key              string
	title, questions language.Translation
}

var starterTopics = []starterTopic{
	{
		key:   "hours",
		title: language.Translation{En: "Opening hours", Ar: "أوقات الدوام", Ckb: "کاتەکانی دەوام", Tr: "Çalışma saatleri", Ka: "სამუშაო საათები"},
		questions: language.Translation{
			En:  "What are your opening hours? | When do you open? | What time do you close? | Are you open today? | Are you open on Friday?",
			Ar:  "ما هي أوقات الدوام؟ | متى تفتحون؟ | شوكت تسدون؟ | هل المحل مفتوح اليوم؟ | عدكم دوام يوم الجمعة؟",
			Ckb: "کاتەکانی دەوامتان چۆنە؟ | کەی دەکەنەوە؟ | سەعات چەند دادەخەن؟ | ئەمڕۆ کراوەن؟ | ڕۆژی هەینی دەوامتان هەیە؟",
			Tr:  "Çalışma saatleriniz nedir? | Kaçta açılıyorsunuz? | Kaçta kapanıyorsunuz? | Bugün açık mısınız? | Pazar günü açık mısınız?",
			Ka:  "როგორია თქვენი სამუშაო საათები? | როდის იხსნებით? | რომელ საათზე იკეტებით? | დღეს ღია ხართ? | კვირას მუშაობთ?",
		},
	},
	{
		key:   "location",
		title: language.Translation{En: "Location", Ar: "العنوان", Ckb: "ناونیشان", Tr: "Konum", Ka: "მისამართი"},
		questions: language.Translation{
			En:  "Where are you located? | What is your address? | Where is your shop? | Can you send me the location?",
			Ar:  "أين موقعكم؟ | ما هو عنوانكم؟ | وين المحل؟ | ممكن تدزلي الموقع؟",
			Ckb: "شوێنەکەتان لە کوێیە؟ | ناونیشانتان چییە؟ | دوکانەکەتان لە کوێیە؟ | لۆکەیشنم بۆ دەنێرن؟",
			Tr:  "Neredesiniz? | Adresiniz nedir? | Mağazanız nerede? | Konum atar mısınız?",
			Ka:  "სად მდებარეობთ? | რა არის თქვენი მისამართი? | სად არის მაღაზია? | ლოკაციას გამომიგზავნით?",
		},
	},
	{
		key:   "delivery",
		title: language.Translation{En: "Delivery", Ar: "التوصيل", Ckb: "گەیاندن", Tr: "Teslimat", Ka: "მიტანა"},
		questions: language.Translation{
			En:  "Do you deliver? | How much is delivery? | How long does delivery take? | Do you ship to other cities?",
			Ar:  "هل يوجد توصيل؟ | كم سعر التوصيل؟ | كم يوم يستغرق التوصيل؟ | عدكم توصيل للمحافظات؟",
			Ckb: "گەیاندنتان هەیە؟ | نرخی گەیاندن چەندە؟ | گەیاندن چەند ڕۆژ دەخایەنێت؟ | بۆ شارەکانی تر دەگەیەنن؟",
			Tr:  "Teslimat yapıyor musunuz? | Kargo ücreti ne kadar? | Teslimat kaç gün sürer? | Şehir dışına kargo var mı?",
			Ka:  "მიტანის სერვისი გაქვთ? | რა ღირს მიტანა? | რამდენ დღეში ხდება მიწოდება? | რეგიონებში მიტანა გაქვთ?",
		},
	},
	{
		key:   "payment",
		title: language.Translation{En: "Payment", Ar: "الدفع", Ckb: "پارەدان", Tr: "Ödeme", Ka: "გადახდა"},
		questions: language.Translation{
			En:  "How can I pay? | What payment methods do you accept? | Do you accept cards? | Can I pay cash on delivery?",
			Ar:  "كيف أدفع؟ | ما هي طرق الدفع؟ | هل تقبلون البطاقات؟ | اكدر ادفع كاش عند الاستلام؟",
			Ckb: "چۆن پارە بدەم؟ | شێوازەکانی پارەدان چین؟ | کارت وەردەگرن؟ | دەتوانم لە کاتی وەرگرتن بە کاش پارە بدەم؟",
			Tr:  "Nasıl ödeme yapabilirim? | Ödeme seçenekleriniz nelerdir? | Kredi kartı geçiyor mu? | Kapıda nakit ödeme var mı?",
			Ka:  "როგორ გადავიხადო? | გადახდის რა მეთოდები გაქვთ? | ბარათით გადახდა შეიძლება? | ნაღდი ფულით გადახდა შეიძლება?",
		},
	},
	{
		key:   "returns",
		title: language.Translation{En: "Returns", Ar: "الإرجاع والاستبدال", Ckb: "گەڕاندنەوە", Tr: "İade ve değişim", Ka: "დაბრუნება"},
		questions: language.Translation{
			En:  "What is your return policy? | Can I return an item? | Can I exchange it? | How do I get a refund?",
			Ar:  "ما هي سياسة الإرجاع؟ | هل يمكنني إرجاع المنتج؟ | عدكم تبديل؟ | كيف أسترد المبلغ؟",
			Ckb: "مەرجەکانی گەڕاندنەوە چین؟ | دەتوانم کاڵاکە بگەڕێنمەوە؟ | گۆڕینەوەتان هەیە؟ | چۆن پارەکەم وەربگرمەوە؟",
			Tr:  "İade koşullarınız nelerdir? | Ürünü iade edebilir miyim? | Değişim yapıyor musunuz? | Para iadesi nasıl yapılıyor?",
			Ka:  "როგორია დაბრუნების პირობები? | ნივთის დაბრუნება შეიძლება? | გადაცვლა შეიძლება? | თანხას როგორ დავიბრუნებ?",
		},
	},
	{
		key:   "greetings",
		title: language.Translation{En: "Greetings", Ar: "التحية", Ckb: "سڵاوکردن", Tr: "Selamlaşma", Ka: "მისალმება"},
		questions: language.Translation{
			En:  "Hello | Hi | Good morning | Good evening",
			Ar:  "مرحبا | السلام عليكم | صباح الخير | مساء الخير",
			Ckb: "سڵاو | سڵاو، چۆنن؟ | بەیانیتان باش | ئێوارەتان باش",
			Tr:  "Merhaba | Selam | Günaydın | İyi günler",
			Ka:  "გამარჯობა | სალამი | დილა მშვიდობისა | საღამო მშვიდობისა",
		},
	},
}

// ListStarterTopics returns the topics that most shops need. Titles are in locale, or else in the
// actor's language, and that language's questions come first.
func ListStarterTopics(actor model.Actor, locale *api.Locale) api.StarterTopicList {
	first := *cmp.Or(locale, &actor.Locale)
	others := slices.DeleteFunc(slices.Clone(language.Locales), func(other api.Locale) bool { return other == first })
	items := api.ToArray(starterTopics, func(topic starterTopic) api.StarterTopic {
		item := api.StarterTopic{Key: topic.key, Title: topic.title.Localize(first)}
		for _, locale := range append([]api.Locale{first}, others...) {
			item.Questions = append(item.Questions, strings.Split(topic.questions.Localize(locale), starterQuestionSeparator)...)
		}
		return item
	})
	return api.StarterTopicList{Items: items, NextCursor: database.NewEndCursor()}
}
