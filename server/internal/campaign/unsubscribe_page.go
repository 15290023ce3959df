package campaign

import (
	_ "embed"
	"html/template"
	"io"

	"karwan/internal/language"
)

//go:embed unsubscribe_page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

var (
	questionText = language.Translation{
		En:  "Stop receiving offers and news from us?",
		Ar:  "هل تريد إيقاف استلام عروضنا وأخبارنا؟",
		Ckb: "دەتەوێت چیتر ئۆفەر و هەواڵەکانمانت بۆ نەنێرین؟",
		Tr:  "Kampanya ve duyurularımızı almayı bırakmak istiyor musunuz?",
		Ka:  "აღარ გსურთ ჩვენი შეთავაზებებისა და სიახლეების მიღება?",
	}
	buttonLabel = language.Translation{
		En: "Unsubscribe", Ar: "إلغاء الاشتراك", Ckb: "هەڵوەشاندنەوەی بەشداری", Tr: "Abonelikten çık", Ka: "გამოწერის გაუქმება",
	}
	confirmationText = language.Translation{
		En:  "You are unsubscribed. We will still answer when you write to us.",
		Ar:  "تم إلغاء اشتراكك. سنظل نرد عليك عندما تراسلنا.",
		Ckb: "بەشدارییەکەت هەڵوەشێنرایەوە. هەر کاتێک نامەمان بۆ بنێریت، وەڵامت دەدەینەوە.",
		Tr:  "Abonelikten çıktınız. Bize yazdığınızda yine yanıt vereceğiz.",
		Ka:  "გამოწერა გაუქმებულია. თუ მოგვწერთ, კვლავ გიპასუხებთ.",
	}
)

// WritePage writes the question, or the confirmation after an opt-out, in the campaign's language.
func (s Subscription) WritePage(writer io.Writer) error {
	locale := detectLocale(s.CampaignText)
	return pageTemplate.Execute(writer, map[string]any{
		"Locale":           locale,
		"IsRightToLeft":    language.IsRightToLeft(locale),
		"OrganizationName": s.OrganizationName,
		"IsOptedOut":       s.IsOptedOut,
		"Question":         questionText.Localize(locale),
		"ButtonLabel":      buttonLabel.Localize(locale),
		"Confirmation":     confirmationText.Localize(locale),
	})
}
