package cardscan

import (
	"image"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSelectLines(t *testing.T) {
	cases := map[string]struct {
		wordByLanguage   map[string]word
		expectedLanguage string
	}{
		"Arabic when Sorani letters are absent": {map[string]word{arabic: {"العاني", 90}, sorani: {"العانی", 95}}, arabic},
		"Sorani when its letters are present":   {map[string]word{arabic: {"بهريوهبهر", 90}, sorani: {"بەڕێوەبەر", 95}}, sorani},
		"Sorani for Arabic-Indic digits":        {map[string]word{arabic: {"لاع", 26}, sorani: {"٠٧٥٠١٢٣٤٥٦٧", 84}}, sorani},
		"Turkish when it reads diacritics":      {map[string]word{english: {"Uzmani", 96}, turkish: {"Uzmanı", 94}}, turkish},
		"English for an e-mail address":         {map[string]word{english: {"ali@dijla.example", 50}, turkish: {"ali©dijla.example", 85}}, english},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			recognitions := map[string][]recognition{}
			for languageName, item := range testCase.wordByLanguage {
				recognitions[languageName] = []recognition{{item}}
			}

			lines := selectLines([]image.Rectangle{image.Rect(0, 0, 200, 30)}, recognitions)

			require.Equal(t, testCase.wordByLanguage[testCase.expectedLanguage].text, lines[0].text)
		})
	}
}

const sampleTSV = "level\tpage_num\tblock_num\tpar_num\tline_num\tword_num\tleft\ttop\twidth\theight\tconf\ttext\n" +
	"1\t1\t0\t0\t0\t0\t0\t0\t90\t72\t-1\t\n" +
	"5\t2\t1\t1\t1\t1\t14\t14\t90\t40\t96.5\t\u200eLana\n"

func TestParseRecognitions_GroupsWordsByPage(t *testing.T) {
	require.Equal(t, []recognition{nil, {{text: "Lana", confidence: 96.5}}}, parseRecognitions(sampleTSV, 2))
}

func FuzzParseRecognitions_ReturnsOneRecognitionPerPage(f *testing.F) {
	f.Add(sampleTSV)
	f.Fuzz(func(t *testing.T, tsv string) {
		require.Len(t, parseRecognitions(tsv, 1), 1)
	})
}
