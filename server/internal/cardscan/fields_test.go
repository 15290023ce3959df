package cardscan

import (
	"image"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
)

// stackLines lays texts out from top to bottom. A text that starts with "# " is twice as high.
func stackLines(texts ...string) []textLine {
	var lines []textLine
	top := 0
	for _, text := range texts {
		height := 30
		if heading, isHeading := strings.CutPrefix(text, "# "); isHeading {
			text, height = heading, 60
		}
		lines = append(lines, textLine{text: text, confidence: 90, bounds: image.Rect(0, top, 600, top+height)})
		top += height + 20
	}
	return lines
}

func TestAssignFields(t *testing.T) {
	cases := map[string]struct {
		lines    []string
		expected api.CardFields
	}{
		"a large company is not the name": {
			[]string{"# Citadel Hotel", "", "", "Buyer", "Daniel Morris"},
			api.CardFields{Name: "Daniel Morris", Company: "Citadel Hotel", Title: "Buyer"},
		},
		"the address tells the name from a company with no keyword": {
			[]string{"# Morgan Reed", "Hannah Whitlock", "hwhitlock@morganreed.example"},
			api.CardFields{Name: "Hannah Whitlock", Company: "Morgan Reed", Email: "hwhitlock@morganreed.example"},
		},
		"a title and a company share a line": {
			[]string{"# Lana Karim", "Sales director · Zagros Trading"},
			api.CardFields{Name: "Lana Karim", Company: "Zagros Trading", Title: "Sales director"},
		},
		"a comma separates a name from its title": {
			[]string{"Lana Karim, CEO"}, api.CardFields{Name: "Lana Karim", Title: "CEO"},
		},
		"a comma inside a title stays": {
			[]string{"Director, Sales"}, api.CardFields{Title: "Director, Sales"},
		},
		"an industry in a title is no company": {
			[]string{"Logistics Manager"}, api.CardFields{Title: "Logistics Manager"},
		},
		"an unlisted title is found below the name": {
			[]string{"# Tom Baker", "Master Carpenter"}, api.CardFields{Name: "Tom Baker", Title: "Master Carpenter"},
		},
		"a bilingual card follows the script of its larger name": {
			[]string{"Samer Karim", "Sales Manager", "Nakheel Ltd", "# سامر كريم", "المدير العام", "شركة النخيل"},
			api.CardFields{Name: "سامر كريم", Company: "شركة النخيل", Title: "المدير العام"},
		},
		"Turkish capitals match the vocabulary": {
			[]string{"YILDIZ A.Ş.", "SATIŞ MÜDÜRÜ"}, api.CardFields{Company: "YILDIZ A.Ş.", Title: "SATIŞ MÜDÜRÜ"},
		},
		"a slogan and a street fill nothing": {[]string{"# We make it last", "Gulan Street, Erbil"}, api.CardFields{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			testCase.expected.Raw = strings.ReplaceAll(strings.Join(testCase.lines, "\n"), "# ", "")

			require.Equal(t, testCase.expected, assignFields(stackLines(testCase.lines...)))
		})
	}
}

func TestFindPhone(t *testing.T) {
	for text, expected := range map[string]string{
		"Fax: +90 212 555 01 00 Tel: +90 212 555 01 01": "+90 212 555 01 01",
		"T 066 255 0101 M 0750 123 4567":                "0750 123 4567",
		"0750 123 4567 - 0770 123 4567":                 "0750 123 4567",
		"(+995) 555 12 34 56":                           "(+995) 555 12 34 56",
		"موبايل: ٠٧٥٠١٢٣٤٥٦٧":                           "07501234567",
		"Vergi No: 1234567890":                          "",
		"Since 1998, P.O. Box 44001":                    "",
	} {
		require.Equal(t, expected, findPhone(stackLines(text)), text)
	}
}

func TestParseEmail(t *testing.T) {
	for text, expected := range map[string]string{
		"E. Lana.Karim@Zagros.example": "lana.karim@zagros.example",
		"k_ yousef @ example, com":     "k_yousef@example.com",
		"info @zagros.example":         "info@zagros.example",
		"@zagros":                      "",
		"Instagram @zagros.home":       "",
	} {
		require.Equal(t, expected, parseEmail(text), text)
	}
}

func FuzzAssignFields_TakesNamesFromTheCardText(f *testing.F) {
	f.Add("# Lana Karim\nCEO at Zagros Ltd | +964 770 000 0118\nlana@zagros.example")
	f.Add("# هێمن ا بەڕێوەبەر\n, / \n@")
	f.Fuzz(func(t *testing.T, text string) {
		fields := assignFields(stackLines(strings.Split(text, "\n")...))

		for _, value := range []string{fields.Name, fields.Company, fields.Title} {
			require.Contains(t, fields.Raw, value)
		}
	})
}
