package email

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestTrimQuotes_RemovesEarlierMail(t *testing.T) {
	for name, quote := range map[string]string{
		"English":          "On Mon, 4 Jan 2027 at 10:00, Zagros wrote:\n> earlier\n>\n> text",
		"wrapped":          "On Mon, 4 Jan 2027 at 10:00, Zagros <\nsales@zagros.example> wrote:\n\n> earlier",
		"signature below":  "On Mon, 4 Jan 2027 at 10:00, Zagros wrote:\n> earlier\n\n-- \nDilan",
		"Arabic":           "\u202bفي الاثنين، ٤ يناير ٢٠٢٧، كتب \u202aZagros\u202c\u200f:\u202c\n\n> earlier",
		"Sorani":           "لە ٤ی کانوونی دووەمی ٢٠٢٧، Zagros نووسیویەتی:\n> earlier",
		"Turkish":          "Zagros <sales@zagros.example>, 4 Oca 2027 Pzt, 10:00 tarihinde şunu\nyazdı:\n\n> earlier",
		"Georgian":         "ორშ, 4 იან. 2027, 10:00-ზე Zagros-მა დაწერა:\n> earlier",
		"Outlook":          "________________\nFrom: Zagros\nSent: Monday\nTo: Dilan\nSubject: Sofa\n\nearlier",
		"Outlook Arabic":   "من: Zagros\nتم الإرسال: الاثنين\nإلى: Dilan\nالموضوع: Sofa\n\nearlier",
		"Outlook Turkish":  "*Kimden:* Zagros\n*Gönderildi:* Pazartesi\n*Kime:* Dilan\n*Konu:* Sofa\n\nearlier",
		"original message": "-----Original Message-----\nearlier",
	} {
		require.Equal(t, "Two, please.", trimQuotes("Two, please.\n\n"+quote), name)
	}
}

func TestTrimQuotes_RemovesQuoteBelowSignature(t *testing.T) {
	const reply = "Two, please.\n\n-- \nDilan"

	require.Equal(t, reply, trimQuotes(reply+"\n\nOn 4 Jan 2027, Zagros wrote:\n> earlier"))
}

func TestTrimQuotes_KeepsSendersOwnText(t *testing.T) {
	for _, text := range []string{
		"> Which colour?\nBlue\n> How many?\nTwo",
		"On 4 Jan 2027, Zagros wrote:\n> nothing but a quote",
		"Please deliver.\nFrom: Erbil\nTo: Duhok\nDate: Monday",
		"Thanks\n\n-- \nDilan",
	} {
		require.Equal(t, text, trimQuotes(text))
	}
}
