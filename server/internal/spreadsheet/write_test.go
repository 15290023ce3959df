package spreadsheet

import (
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"karwan/api"
	"karwan/internal/language"
)

var (
	dealsLabel = language.Translation{En: "Deals", Ar: "الصفقات", Ckb: "مامەڵەکان", Tr: "Fırsatlar", Ka: "გარიგებები"}
	nameLabel  = language.Translation{En: "Name", Ar: "الاسم", Ckb: "ناو", Tr: "Ad", Ka: "სახელი"}
)

func reopenWorkbook(t *testing.T, workbook *Workbook) *excelize.File {
	content, err := workbook.Encode()
	require.NoError(t, err)
	require.NoError(t, workbook.Close())
	file, err := excelize.OpenReader(content)
	require.NoError(t, err)
	return file
}

func TestWorkbook_KeepsFormulaAsText(t *testing.T) {
	workbook := NewWorkbook(api.LocaleEn)
	workbook.AddSheet(dealsLabel, nameLabel)
	workbook.AddRow("=1+1")

	file := reopenWorkbook(t, workbook)

	formula, err := file.GetCellFormula("Deals", "A2")
	require.NoError(t, err)
	require.Empty(t, formula)
	value, err := file.GetCellValue("Deals", "A2")
	require.NoError(t, err)
	require.Equal(t, "=1+1", value)
}

func TestWorkbook_StoresMoneyAndTimesAsNumbers(t *testing.T) {
	localNoon := time.Date(2027, 1, 31, 12, 0, 0, 0, time.FixedZone("Baghdad", 3*60*60))
	date := types.Date{Time: time.Date(2027, 1, 31, 0, 0, 0, 0, time.UTC)}
	workbook := NewWorkbook(api.LocaleEn)
	workbook.AddSheet(dealsLabel, nameLabel)
	workbook.AddRow(api.Money{Currency: "IQD", ValueMinor: 250_000_500}, nil, localNoon, date, 7)

	rows, err := reopenWorkbook(t, workbook).GetRows("Deals", excelize.Options{RawCellValue: true})

	require.NoError(t, err)
	require.Equal(t, []string{"250000.5", "", "46418.5", "46418", "7"}, rows[1])
}

func TestWorkbook_LocalizesEverySheet(t *testing.T) {
	workbook := NewWorkbook(api.LocaleAr)
	workbook.AddSheet(dealsLabel, nameLabel)
	workbook.AddSheet(nameLabel, nameLabel)

	file := reopenWorkbook(t, workbook)

	require.Equal(t, []string{"الصفقات", "الاسم"}, file.GetSheetList())
	for _, name := range file.GetSheetList() {
		rows, err := file.GetRows(name)
		require.NoError(t, err)
		require.Equal(t, [][]string{{"الاسم"}}, rows)
		view, err := file.GetSheetView(name, 0)
		require.NoError(t, err)
		require.True(t, *view.RightToLeft)
	}
}
