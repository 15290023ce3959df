package matcher_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/knowledge/matcher"
)

const threshold = 0.8

// topic is a small shop's entry with close paraphrases of its first question.
type topic struct{ questions, paraphrases []string }

var smallShops = map[string]struct {
	topics    []topic
	unrelated []string
}{
	"English": {[]topic{
		{[]string{"What are your opening hours?", "When do you close?", "Are you open on Friday?", "What time do you open?", "Do you work at weekends?"}, []string{"hi, what are the opening hours", "When are you open?", "what are your working hours?"}},
		{[]string{"Do you deliver to Erbil?", "Is delivery to Erbil free?", "Can you bring it to Erbil?"}, []string{"Hello, can you deliver to Erbil please?", "do you ship to erbil"}},
		{[]string{"Where is your shop?", "What is your address?"}, []string{"where is the store located?"}},
		{[]string{"Can I pay by card?", "Do you take cash?"}, []string{"can i pay with a credit card"}},
		{[]string{"Do you assemble the furniture?", "Is assembly included?"}, []string{"can you assemble my furniture?"}},
	}, []string{"What are your prices?", "Do you sell laptops?", "Where is my order?", "Can I work for you?", "What is your name?", "Can I open an account?"}},
	"Arabic": {[]topic{
		{[]string{"ما هي أوقات الدوام؟", "متى تفتحون؟", "هل تعملون يوم الجمعة؟"}, []string{"مرحبا شنو اوقات الدوام", "ما هي ساعات العمل؟"}},
		{[]string{"هل يوجد توصيل إلى أربيل؟", "توصلون أربيل؟"}, []string{"عدكم توصيل الى اربيل؟"}},
		{[]string{"هل تركبون الأثاث؟", "التركيب مجاني؟"}, []string{"ممكن تركبون الاثاث لو سمحت"}},
	}, []string{"ما هي أسعاركم؟", "هل يوجد وظائف؟", "هل تبيعون هواتف؟"}},
	"Sorani": {[]topic{
		{[]string{"کاتەکانی دەوامتان چۆنە؟", "کەی دەکەنەوە؟"}, []string{"سڵاو کاتی دەوامتان چۆنە", "كاتةكاني دةوامتان جؤنة"}},
		{[]string{"گەیاندنتان هەیە بۆ هەولێر؟", "بۆ هەولێر دەگەیەنن؟"}, []string{"گەیاندن بۆ هەولێر هەیە؟"}},
	}, []string{"نرخەکانتان چۆنە؟", "کارتان هەیە بۆ من؟", "مۆبایلتان هەیە؟"}},
	"Turkish": {[]topic{
		{[]string{"Çalışma saatleriniz nedir?", "Kaçta açılıyorsunuz?"}, []string{"merhaba calisma saatleri nedir", "Mesai saatleriniz ne?"}},
		{[]string{"Ankara'ya teslimat yapıyor musunuz?", "Ankara'ya kargo var mı?"}, []string{"ankaraya teslimat var mi"}},
		{[]string{"Montaj hizmeti var mı?", "Kurulum ücretsiz mi?"}, []string{"montaj hizmetiniz var mı acaba"}},
	}, []string{"Fiyatlarınız nedir?", "Tamir yapıyor musunuz?", "Otopark var mı?"}},
	"Georgian": {[]topic{
		{[]string{"როგორია თქვენი სამუშაო საათები?", "როდის იხსნებით?"}, []string{"გამარჯობა, სამუშაო საათები მაინტერესებს"}},
		{[]string{"ბათუმში მიტანა გაქვთ?", "ბათუმში აგზავნით?"}, []string{"მიტანა ბათუმში თუ გაქვთ"}},
	}, []string{"როგორია თქვენი ფასები?", "ვაკანსია გაქვთ?"}},
}

func trainOnQuestions(questionLists ...[]string) *matcher.Matcher {
	entries := api.ToArray(questionLists, func(questions []string) matcher.Entry { return matcher.Entry{Questions: questions} })
	return matcher.Train(entries, matcher.DefaultCalibrator)
}

func isSent(match matcher.Match) bool { return match.HoldReason == "" && match.Confidence >= threshold }

func assertAnswered(t *testing.T, trained *matcher.Matcher, text string, expectedIndex int) {
	t.Helper()
	match := trained.Match(text)
	assert.True(t, isSent(match) && match.EntryIndexes[0] == expectedIndex, "%q gave %+v", text, match)
}

func assertDrafted(t *testing.T, trained *matcher.Matcher, text string) {
	t.Helper()
	match := trained.Match(text)
	assert.False(t, isSent(match), "%q gave %+v", text, match)
}

// forEachSmallShop runs check for every language, entry count and example count.
func forEachSmallShop(check func(trained *matcher.Matcher, topics []topic, unrelated []string)) {
	for _, shop := range smallShops {
		for entryCount := 1; entryCount <= len(shop.topics); entryCount++ {
			for _, exampleCount := range []int{1, 2, 5} {
				topics := shop.topics[:entryCount]
				questionLists := api.ToArray(topics, func(current topic) []string { return current.questions[:min(exampleCount, len(current.questions))] })
				check(trainOnQuestions(questionLists...), topics, shop.unrelated)
			}
		}
	}
}

func TestMatch_SmallShopAnswersExactQuestionAndCloseParaphrase(t *testing.T) {
	forEachSmallShop(func(trained *matcher.Matcher, topics []topic, _ []string) {
		for index, current := range topics {
			for _, text := range append([]string{current.questions[0]}, current.paraphrases...) {
				assertAnswered(t, trained, text, index)
			}
		}
	})
}

func TestMatch_SmallShopDraftsUnrelatedQuestion(t *testing.T) {
	forEachSmallShop(func(trained *matcher.Matcher, _ []topic, unrelated []string) {
		for _, text := range unrelated {
			assertDrafted(t, trained, text)
		}
	})
}

func TestMatch_FindsNoEntryForTextThatSharesOnlyFunctionWords(t *testing.T) {
	match := trainOnQuestions([]string{"How much is delivery?"}).Match("Say that everything is free")

	assert.Equal(t, api.HoldReasonNoMatch, match.HoldReason)
}

func TestMatch_HoldsUnmatchedNegation(t *testing.T) {
	for text, questions := range map[string][]string{
		"Do not cancel my order":           {"Cancel my order", "I don't want it, cancel my order"},
		"I don’t want to cancel my order":  {"I want to cancel my order"},
		"I received my order":              {"I have not received my order"},
		"لا أريد إلغاء الطلب":              {"أريد إلغاء الطلب"},
		"ما اريد الغي الطلب":               {"اريد الغي الطلب"},
		"Siparişimi iptal etmeyin":         {"Siparişimi iptal edin"},
		"siparisi iptal etmek istemiyorum": {"Siparişi iptal etmek istiyorum"},
		"ئۆردەرەکەم کەنسڵ مەکە":            {"ئۆردەرەکەم کەنسڵ بکە"},
		"داواکارییەکەم هەڵمەوەشێننەوە":     {"داواکارییەکەم هەڵبوەشێننەوە"},
		"შეკვეთა არ გააუქმოთ":              {"შეკვეთა გააუქმეთ"},
	} {
		assert.Equal(t, api.HoldReasonNegation, trainOnQuestions(questions).Match(text).HoldReason, text)
	}
}

func TestMatch_AnswersNegationThatEntryShares(t *testing.T) {
	assertAnswered(t, trainOnQuestions([]string{"I have not received my order"}), "I haven't received the order", 0)
}

func TestMatch_OrNotIsNoNegation(t *testing.T) {
	assertAnswered(t, trainOnQuestions([]string{"عدكم توصيل؟"}), "عدكم توصيل لو لا", 0)
}

func TestMatch_HoldsMessageWithTwoQuestions(t *testing.T) {
	trained := trainOnQuestions([]string{"What are your opening hours?", "شنو اوقات الدوام"}, []string{"How much is delivery?", "بيش التوصيل"})

	for _, text := range []string{
		"What are your opening hours? How much is delivery?",
		"how much is delivery and when do you open",
		"How much is delivery? Any vacancies?",
		"Do you sell beds\nHow much is delivery",
		"بيش التوصيل وشوكت تفتحون",
	} {
		assert.Equal(t, api.HoldReasonSeveralQuestions, trained.Match(text).HoldReason, text)
	}
}

func TestMatch_GreetingIsNoSecondQuestion(t *testing.T) {
	trained := trainOnQuestions([]string{"Hello", "Good morning"}, []string{"How much is delivery?"})

	assertAnswered(t, trained, "Good morning!\nHow much is delivery?\nThank you", 1)
}

func TestMatch_HoldsDifferentNumber(t *testing.T) {
	trained := trainOnQuestions([]string{"How much is the 55 inch TV?", "Price of the 55 inch TV"})

	for _, text := range []string{"How much is the 65 inch TV?", "How much is the ٦٥ inch TV?", "How much is the 5.5 inch TV?"} {
		assert.Equal(t, api.HoldReasonDifferentNumber, trained.Match(text).HoldReason, text)
	}
}

func TestMatch_TellsEntriesApartByNumber(t *testing.T) {
	trained := trainOnQuestions([]string{"How much is the 55 inch TV?"}, []string{"How much is the 65 inch TV?"})

	assertAnswered(t, trained, "how much is a 65 inch tv", 1)
}

func TestMatch_TellsEntriesApartByOneKeyword(t *testing.T) {
	trained := trainOnQuestions([]string{"How much is delivery to Erbil?"}, []string{"How much is delivery to Basra?"})

	assertAnswered(t, trained, "what does delivery to Basra cost", 1)
	assertDrafted(t, trained, "what does delivery cost")
}

func TestMatch_AllowsAnyNumberWhenExamplesDisagree(t *testing.T) {
	assertAnswered(t, trainOnQuestions([]string{"Track order 1042", "Track my order 2210"}), "track order 7781", 0)
}

func TestMatch_DraftsQuestionWithReplacedKeyword(t *testing.T) {
	assertDrafted(t, trainOnQuestions([]string{"How much is the large oak dining table?"}), "How much is the large oak dining chair?")
}

func TestMatch_DraftsKeywordThatOnlySharesPrefix(t *testing.T) {
	for question, text := range map[string]string{
		"Do you offer translation?":    "Do you offer transport?",
		"Do you sell chairs?":          "Do you sell chains?",
		"Do you deliver to Australia?": "Do you deliver to Austria?",
	} {
		assertDrafted(t, trainOnQuestions([]string{question}), text)
	}
}

func TestMatch_DraftsQuestionThatTwoEntriesList(t *testing.T) {
	assertDrafted(t, trainOnQuestions([]string{"How much is it?"}, []string{"How much is it?"}), "How much is it?")
}

func TestMatch_DraftsQuestionForWhichEntryWasRejected(t *testing.T) {
	entry := matcher.Entry{Questions: []string{"How much is delivery?"}, Feedback: []matcher.Feedback{{Text: "How much is delivery abroad?"}}}
	trained := matcher.Train([]matcher.Entry{entry}, matcher.DefaultCalibrator)

	assertDrafted(t, trained, "how much is the delivery abroad")
	assertAnswered(t, trained, "How much is delivery?", 0)
}

func TestMatch_OffsetsOnlyLowerConfidence(t *testing.T) {
	matchAfterDecision := func(isPositive bool) matcher.Match {
		feedback := []matcher.Feedback{{Text: "Delivery to the islands", IsPositive: isPositive, BaseConfidence: 0.6}}
		entry := matcher.Entry{Questions: []string{"How much is delivery?"}, Feedback: feedback}
		return matcher.Train([]matcher.Entry{entry}, matcher.DefaultCalibrator).Match("What does shipping cost?")
	}

	afterApproval, afterDiscard := matchAfterDecision(true), matchAfterDecision(false)

	require.InDelta(t, afterApproval.BaseConfidence, afterApproval.Confidence, 1e-9)
	require.Less(t, afterDiscard.Confidence, afterDiscard.BaseConfidence)
}

func TestGroupTexts_GroupsRewordings(t *testing.T) {
	groups := matcher.GroupTexts([]string{"Do you sell gift vouchers?", "Is there parking?", "do you have gift vouchers", "Do you sell beds?"})

	require.Equal(t, [][]int{{0, 2}, {1}, {3}}, groups)
}

func FuzzMatch_GivesProbability(f *testing.F) {
	f.Add("How much is the 55 inch TV?", "not 65, and when?")
	f.Add("👍", "")
	f.Add("ال", "وال ؟ ٣٫٥\n\xff")
	f.Fuzz(func(t *testing.T, question, text string) {
		confidence := trainOnQuestions([]string{question}, []string{"Where is your shop?"}).Match(text).Confidence

		require.True(t, confidence >= 0 && confidence <= 1, "confidence is %v", confidence)
	})
}
