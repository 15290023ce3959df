package spreadsheet

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"karwan/api"
	"karwan/internal/apperror"
)

var testColumns = []Column{
	{Key: "name", Aliases: []string{"name", "الاسم", "isim"}},
	{Key: "phone", Aliases: []string{"phone", "ტელეფონი"}},
}

func newTestRow(number int, name string, phones ...string) Row {
	return Row{Number: number, Values: map[string][]string{"name": {name}, "phone": phones}}
}

func encodeWorkbook(t testing.TB, sheets ...[][]any) []byte {
	file := excelize.NewFile()
	for sheetIndex, rows := range sheets {
		name := fmt.Sprint("Sheet", sheetIndex+1)
		_, err := file.NewSheet(name)
		require.NoError(t, err)
		for rowIndex, row := range rows {
			require.NoError(t, file.SetSheetRow(name, fmt.Sprint("A", rowIndex+1), &row))
		}
	}
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func encodeArchive(t *testing.T, entryBytes int) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create("content.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, entryBytes))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestReadRows_ReadsCSVAsPeopleSaveIt(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\tnote\tphone\r\nهێڤی\t\t0750\r\n")
	require.NoError(t, err)
	for name, testCase := range map[string]struct {
		text      string
		rowNumber int
	}{
		"commas":                  {"name,phone\nهێڤی,0750", 2},
		"semicolons":              {"\"name\";\"phone\"\r\n\"هێڤی\";\"0750\"\r\n", 2},
		"byte-order mark":         {"\uFEFF\"name\",phone\nهێڤی,0750\n", 2},
		"marked UTF-16":           {utf16Text, 2},
		"carriage returns":        {"name,phone\rهێڤی,0750\r", 2},
		"title and empty rows":    {"Name, 2027\n\nname;phone\n;\nهێڤی;0750\n;\n", 5},
		"translated headers":      {"İSİM,ტელეფონი:\nهێڤی,0750", 2},
		"padding":                 {" phone , \"الإسم\"\n\u200e0750 , هێڤی", 2},
		"header that is repeated": {"name,phone\nname,phone\nهێڤی,0750", 3},
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := ReadRows([]byte(testCase.text), testColumns)
			require.NoError(t, err)
			require.Equal(t, []Row{newTestRow(testCase.rowNumber, "هێڤی", "0750")}, rows)
		})
	}
}

func TestReadRows_CountsMultilineCellAsOneRow(t *testing.T) {
	rows, err := ReadRows([]byte("name,phone\n\"Dara\nAli\",1\nNino,2"), testColumns)

	require.NoError(t, err)
	require.Equal(t, []Row{newTestRow(2, "Dara\nAli", "1"), newTestRow(3, "Nino", "2")}, rows)
}

func TestReadRows_KeepsEveryCellOfNumberedColumns(t *testing.T) {
	rows, err := ReadRows([]byte("name,Phone 1,Phone 2,Phone 3\nDara,,1,2"), testColumns)

	require.NoError(t, err)
	require.Equal(t, []Row{newTestRow(2, "Dara", "1", "2")}, rows)
}

func TestReadRows_ReadsEverySheetOfTheTable(t *testing.T) {
	content := encodeWorkbook(t,
		[][]any{{"Name"}, {"Fill in one customer a row"}},
		[][]any{{"Customers"}, {}, {"Name", "Phone"}, {"Dara", 9647501234567}},
		[][]any{{"Phone", "Name"}, {"0750", "Nino"}})

	rows, err := ReadRows(content, testColumns)

	require.NoError(t, err)
	require.Equal(t, []Row{newTestRow(4, "Dara", "9647501234567"), newTestRow(2, "Nino", "0750")}, rows)
}

func TestReadRows_NamesTheCauseOfARefusal(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected api.ErrorCode
	}{
		"Windows-1256":       {"name\n\xe3\xd1\xcd\xc8\xc7", api.ErrorCodeFileEncoding},
		"unmarked UTF-16":    {"n\x00a\x00m\x00e\x00", api.ErrorCodeFileEncoding},
		"unclosed quote":     {"name\n\"Dara\nNino", api.ErrorCodeFileMalformed},
		"no header":          {"Dara,0750", api.ErrorCodeFileMissingColumns},
		"empty file":         {"", api.ErrorCodeFileMissingColumns},
		"image":              {"\x89PNG\r\n\x1a\n\x00\x00", api.ErrorCodeFileUnsupported},
		"other archive":      {encodeArchive(t, 1), api.ErrorCodeFileUnsupported},
		"truncated workbook": {string(encodeWorkbook(t)[:100]), api.ErrorCodeFileMalformed},
		"oversized archive":  {encodeArchive(t, MaxUnzippedBytes+1), api.ErrorCodePayloadTooLarge},
		"too many rows":      {"name\n" + strings.Repeat("Dara\n", MaxRowCount+1), api.ErrorCodeTooManyRows},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := ReadRows([]byte(testCase.content), testColumns)
			require.True(t, apperror.HasCode(err, testCase.expected), "got %v", err)
		})
	}
}

func TestRestoreDigits_UndoesNumberFormatting(t *testing.T) {
	for cell, expected := range map[string]string{
		"0750 123 4567":      "0750 123 4567",
		"'07501234567":       "07501234567",
		`="07501234567"`:     "07501234567",
		"7501234567.0":       "7501234567",
		"9,647501234567E+12": "9647501234567",
		"9.6475012345E12":    "9647501234500",
	} {
		actual, ok := RestoreDigits(cell)
		require.True(t, ok, cell)
		require.Equal(t, expected, actual)
	}
}

func TestRestoreDigits_RefusesRoundedNumber(t *testing.T) {
	_, ok := RestoreDigits("9.6475E+12")

	require.False(t, ok)
}

func FuzzReadRows(f *testing.F) {
	f.Add([]byte("\uFEFFtitle\n\nname;phone\r\n\"Dara\nAli\";9.6475E+12"))
	f.Add([]byte("\xff\xfen\x00a\x00m\x00e\x00\n\x00a\x00"))
	f.Add(encodeWorkbook(f, [][]any{{"name"}, {"Dara"}}))
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, err := ReadRows(content, testColumns)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
		}
		for _, row := range rows {
			require.Greater(t, row.Number, 1)
			require.NotContains(t, row.GetValue("name"), "\x00")
		}
	})
}
