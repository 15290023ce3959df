package campaign

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
)

func TestFillForContact_RemovesEmptyFieldWithItsSeparator(t *testing.T) {
	for text, expected := range map[string]string{
		"Hello {name}, welcome":      "Hello, welcome",
		"Welcome, {name}!":           "Welcome!",
		"{name}, new sofas are in":   "new sofas are in",
		"Dear {title} {name},\nHi":   "Dear,\nHi",
		"سڵاو {name}، بەخێربێیت":     "سڵاو، بەخێربێیت",
		"Use the code {code} today.": "Use the code {code} today.",
	} {
		require.Equal(t, expected, Content{Text: text}.fillForContact(model.Contact{}).Text)
	}
}

func TestFillForContact_KeepsFieldValuesAsText(t *testing.T) {
	contact := model.Contact{Name: "{company} $1", Company: "<b>Tigris</b>"}

	require.Equal(t, "{company} $1 of <b>Tigris</b>", Content{Text: "{name} of {company}"}.fillForContact(contact).Text)
}

func TestFillForContact_DoesNotGreetByPhoneOrHandle(t *testing.T) {
	for _, contact := range []model.Contact{{ProfileName: "+9647501234567", Phone: "+9647501234567"}, {ProfileName: "@dara_92"}} {
		require.Equal(t, "Hello!", Content{Text: "Hello {name}!"}.fillForContact(contact).Text)
	}
}

func TestFillForContact_GivesTemplateOneLineValuesThatAreNotEmpty(t *testing.T) {
	content := Content{
		Text:             "مرحبًا {name}، وصلت الكنبات الجديدة إلى المعرض",
		Template:         &api.TemplateInput{Values: []string{"{name}", "{company}", "two\nlines"}},
		ApprovedTemplate: &api.Template{Variables: []string{"1", "2", "3"}},
	}

	require.Equal(t, []string{genericName.Ar, "-", "two lines"}, content.fillForContact(model.Contact{}).Template.Values)
}

func FuzzFillForContact(f *testing.F) {
	f.Add("{name}", "")
	f.Add("{name}, {title} {company", "Dara\r\nAziz")
	f.Fuzz(func(t *testing.T, text, name string) {
		actual := Content{Subject: "{name}" + text, Text: text}.fillForContact(model.Contact{Name: name})

		require.NotEmpty(t, actual.Text)
		require.Regexp(t, `^[^\r\n]+$`, actual.Subject)
	})
}
