// Package applink builds web links that open the app. Mail and chat clients do not link a custom
// scheme, so a link leads to a page of this server, which passes on to the app.
package applink

import (
	_ "embed"
	"html/template"
	"io"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/language"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

var (
	buttonLabel = language.Translation{
		En: "Open the app", Ar: "افتح التطبيق", Ckb: "ئەپەکە بکەرەوە", Tr: "Uygulamayı aç", Ka: "აპის გახსნა",
	}
	hintText = language.Translation{
		En:  "This link works on a phone that has the Karwan app.",
		Ar:  "يعمل هذا الرابط على هاتف مثبّت عليه تطبيق Karwan.",
		Ckb: "ئەم بەستەرە لەو مۆبایلە کار دەکات کە ئەپی Karwanی لەسەرە.",
		Tr:  "Bu bağlantı, Karwan uygulaması yüklü bir telefonda çalışır.",
		Ka:  "ეს ბმული მუშაობს ტელეფონზე, რომელზეც Karwan-ის აპია დაყენებული.",
	}
)

// BuildURL returns the link to a conversation, or to the inbox when conversationID is nil.
func BuildURL(publicURL string, conversationID *uuid.UUID, locale api.Locale) string {
	return publicURL + "/open/" + buildPath(conversationID) + "?locale=" + string(locale)
}

// WritePage writes the page behind BuildURL. An unknown locale gives English.
func WritePage(writer io.Writer, conversationID *uuid.UUID, locale api.Locale) error {
	if !locale.Valid() {
		locale = api.LocaleEn
	}
	return pageTemplate.Execute(writer, map[string]any{
		"Locale":        locale,
		"IsRightToLeft": language.IsRightToLeft(locale),
		"AppURL":        template.URL("karwan://" + buildPath(conversationID)),
		"ButtonLabel":   buttonLabel.Localize(locale),
		"Hint":          hintText.Localize(locale),
	})
}

func buildPath(conversationID *uuid.UUID) string {
	if conversationID == nil {
		return "inbox"
	}
	return "conversations/" + conversationID.String()
}
