package extraction_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/crm/extraction"
	"karwan/internal/language"
	"karwan/internal/model"
)

type fields = map[api.ContactField]string

var sampleTexts = []string{
	"Hello, this is Omar Haddad from Tigris Trading. We need 40 chairs for $2k",
	"do you deliver on fridays and how long does it take",
	"اني علي من شركة النور، رقمي ٠٧٥٠١٢٣٤٥٦٧ وميزانيتي 250 ألف دينار",
	"سڵاو، ئەم قەنەفەیە بە چەندە؟",
	"Mavi Otel'de çalışıyorum, ayse@example.com",
	"გამარჯობა, ხვალ რომელ საათზე იღებთ?",
}

func createBuiltin(t testing.TB) *extraction.Builtin {
	builtin, err := extraction.NewBuiltin()
	require.NoError(t, err)
	return builtin
}

func extractText(t testing.TB, extractor extraction.Extractor, text string) extraction.Result {
	result, err := extractor.ExtractDetails(t.Context(), extraction.Input{Text: text, Country: "IQ"})
	require.NoError(t, err)
	return result
}

func TestBuiltin_ReadsWhatCustomersSayAboutThemselves(t *testing.T) {
	for text, expected := range map[string]fields{
		"hi im john from acme ltd":                         {"name": "John", "company": "Acme Ltd"},
		"I'm Dara, procurement manager at Zagros Hotels":   {"name": "Dara", "title": "procurement manager", "company": "Zagros Hotels"},
		"I'm Sarah from Erbil":                             {"name": "Sarah"},
		"مرحبا انا سارة من شركة النور":                     {"name": "سارة", "company": "شركة النور"},
		"من ئارامم لە کۆمپانیای زاگرۆس":                    {"name": "ئارام", "company": "کۆمپانیای زاگرۆس"},
		"ben ibrahim kaya, Anadolu Tekstil'den yazıyorum":  {"name": "İbrahim Kaya", "company": "Anadolu Tekstil"},
		"ნინო ვარ, ვმუშაობ შპს ნათელში":                    {"name": "ნინო", "company": "შპს ნათელი"},
		"رقمي ٠٧٥٠١٢٣٤٥٦٧":                                 {"phone": "+9647501234567"},
		"your number is busy, mail me at Sam@Example.com.": {"email": "sam@example.com"},
	} {
		require.Equal(t, expected, extractText(t, createBuiltin(t), text).Fields, text)
	}
}

func TestBuiltin_FindsNothingInLookalikes(t *testing.T) {
	for _, text := range []string{
		"I am interested", "I'm in Erbil", "my brother John told me about you", "انا على الطريق", "adım adım anlatır mısınız",
		"where is my order 7701234567", "https://shop.example/item/07501234567", "I don't want to buy a sofa",
		"I want a refund of $200", "I need 5 minutes", "",
	} {
		require.True(t, extractText(t, createBuiltin(t), text).IsEmpty(), text)
	}
}

func TestBuiltin_ReadsAmountsInMinorUnits(t *testing.T) {
	for text, expected := range map[string]*api.Money{
		"ميزانيتي 250 ألف دينار":     {Currency: "IQD", ValueMinor: 250_000_000},
		"ميزانيتي مليون ونص دينار":   {Currency: "IQD", ValueMinor: 1_500_000_000},
		"bütçem 1.500 TL":            {Currency: "TRY", ValueMinor: 150_000},
		"bütçem 2 bin 500 lira":      {Currency: "TRY", ValueMinor: 250_000},
		"ბიუჯეტი 4 200 ლარი":         {Currency: "GEL", ValueMinor: 420_000},
		"მინდა ვიყიდო ორი 500 ლარად": {Currency: "GEL", ValueMinor: 50_000},
		"budget $2k":                   {Currency: "USD", ValueMinor: 200_000},
		"budget 1,299.99 usd":          {Currency: "USD", ValueMinor: 129_999},
		"budget $200 or $300":          nil,
		"budget 250k":                  nil,
		"budget $99999999999999999999": nil,
	} {
		require.Equal(t, expected, extractText(t, createBuiltin(t), text).Amount, text)
	}
}

func TestBuiltin_NamesTheProductOfABuyingIntent(t *testing.T) {
	for text, expected := range map[string]string{
		"We need 40 office chairs":    "40 office chairs",
		"اريد اشتري غرفة نوم":         "غرفة نوم",
		"2 tane masa almak istiyorum": "2 tane masa",
	} {
		result := extractText(t, createBuiltin(t), text)
		require.True(t, result.HasBuyingIntent, text)
		require.Equal(t, expected, result.Product)
	}
}

func TestBuiltin_SeesNoBuyingIntentInABarePriceQuestion(t *testing.T) {
	result := extractText(t, createBuiltin(t), "price?")

	require.Equal(t, model.StageSignalPrice, result.Signal)
	require.False(t, result.HasBuyingIntent)
}

func TestBuiltin_PrefersTheSignalOfTheLatestStage(t *testing.T) {
	require.Equal(t, model.StageSignalNegotiation, extractText(t, createBuiltin(t), "what's your best price").Signal)
}

func FuzzBuiltin(f *testing.F) {
	for _, text := range sampleTexts {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		result := extractText(t, createBuiltin(t), language.SanitizeText(text))
		for field, value := range result.Fields {
			require.True(t, field.Valid() && value != "" && utf8.ValidString(value), "%s is %q", field, value)
		}
		if result.Amount != nil {
			require.Positive(t, result.Amount.ValueMinor)
		}
	})
}

func BenchmarkBuiltin(b *testing.B) {
	builtin := createBuiltin(b)
	for index := 0; b.Loop(); index++ {
		extractText(b, builtin, sampleTexts[index%len(sampleTexts)])
	}
}
