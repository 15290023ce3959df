package knowledge

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
	"karwan/internal/spreadsheet"
)

func parseText(t *testing.T, lines ...string) []Entry {
	parsed, err := parseEntries([]byte(strings.Join(lines, "\n")))
	require.NoError(t, err)
	return api.ToArray(parsed, func(entry *parsedEntry) Entry { return entry.Entry })
}

func TestParseEntries_MergesRowsWithOneTitle(t *testing.T) {
	actual := parseText(t, "Title,Question,Answer (English),answer_tr", "Hours,When?,9 to 5,", "hours,Kaçta?,,9-17")

	expected := Entry{Title: "Hours", Questions: []string{"When?", "Kaçta?"}, Answers: api.LocalizedText{"en": "9 to 5", "tr": "9-17"}}
	require.Equal(t, []Entry{expected}, actual)
}

func TestParseEntries_KeepsDifferentAnswersOfOneTopicApart(t *testing.T) {
	require.Len(t, parseText(t, "Topic,Question,Answer", "Delivery,How much?,It is free", "Delivery,How long?,It takes two days"), 2)
}

func TestParseEntries_TakesEachLineOfCellAsQuestion(t *testing.T) {
	actual := parseText(t, "Questions,Answer", "\"Where are you?\nAddress?\",On the ring road")

	require.Equal(t, []string{"Where are you?", "Address?"}, actual[0].Questions)
	require.Equal(t, "Where are you?", actual[0].Title)
}

func TestParseEntries_DetectsLanguageOfUnlabelledAnswer(t *testing.T) {
	actual := parseText(t, "پرسیار,وەڵام", "گەیاندنتان هەیە؟,بەڵێ هەمانە", "Kargo ne kadar?,150")

	require.Equal(t, api.LocalizedText{"ckb": "بەڵێ هەمانە"}, actual[0].Answers)
	require.Equal(t, api.LocalizedText{"tr": "150"}, actual[1].Answers)
}

func TestParseEntries_ReadsExcelFile(t *testing.T) {
	workbook := spreadsheet.NewWorkbook(api.LocaleEn)
	defer workbook.Close()
	workbook.AddSheet(starterTopics[0].title)
	workbook.AddRow("Question", "Answer")
	workbook.AddRow("When do you open?", "At nine.")
	content, err := workbook.Encode()
	require.NoError(t, err)

	require.Equal(t, api.LocalizedText{"en": "At nine."}, parseText(t, content.String())[0].Answers)
}

func TestParseEntries_RejectsFileWithoutAnswers(t *testing.T) {
	_, err := parseEntries([]byte("Name,Title\nDara,Manager"))

	require.True(t, apperror.HasCode(err, api.ErrorCodeFileMissingColumns))
}

func FuzzImport_AcceptsOnlyAnswerableEntries(f *testing.F) {
	f.Add("Title,Question,Answer\nHours,When?,9 to 5\nHours,,\n,,x")
	f.Add("soru;tr;ka\n\"a\nb\";\u200f;კი")
	f.Fuzz(func(t *testing.T, content string) {
		parsed, _ := parseEntries([]byte(content))
		accepted, _ := selectNewEntries(parsed, nil, uuid.Nil, time.Time{})

		for _, entry := range accepted {
			answer, _ := entry.ChooseAnswer(language.Detection{})
			require.NotEmpty(t, answer)
			require.NotEmpty(t, entry.Questions)
		}
	})
}
