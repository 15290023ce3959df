package spreadsheet

import (
	"bytes"
	"cmp"
	"math"
	"strings"
	"time"

	"github.com/bojanz/currency"
	"github.com/oapi-codegen/runtime/types"
	"github.com/xuri/excelize/v2"

	"karwan/api"
	"karwan/internal/language"
)

const (
	columnWidth = 22
	// A cell in the text format stays text even after a person edits it.
	textFormat = "@"
	dateFormat = "yyyy-mm-dd"
	timeFormat = "yyyy-mm-dd hh:mm"
)

// Workbook writes an .xlsx file, one sheet after another. Encode returns the first error of any call.
type Workbook struct {
	file             *excelize.File
	locale           api.Locale
	sheet            *excelize.StreamWriter
	rowCount         int
	styleIDsByFormat map[string]int
	err              error
}

// NewWorkbook returns a workbook whose names, headers and direction follow locale. The caller closes it.
func NewWorkbook(locale api.Locale) *Workbook {
	return &Workbook{file: excelize.NewFile(), locale: locale, styleIDsByFormat: map[string]int{}}
}

// AddSheet starts a sheet with a frozen header row. Excel allows 31 characters in name.
func (w *Workbook) AddSheet(name language.Translation, headers ...language.Translation) {
	if w.err == nil {
		w.err = w.startSheet(name.Localize(w.locale))
	}
	if w.err == nil {
		w.err = w.writeHeader(headers)
	}
}

// AddRow appends a row to the current sheet. A string becomes text and never a formula; a time.Time
// shows in its own location; a types.Date becomes a date; an api.Money becomes a number in major
// units; a language.Translation is localized; numbers and booleans keep their type; nil leaves the
// cell empty.
func (w *Workbook) AddRow(values ...any) {
	cells := api.ToArray(values, w.buildCell)
	if w.err == nil {
		w.err = w.writeRow(cells)
	}
}

// Encode returns the finished file.
func (w *Workbook) Encode() (*bytes.Buffer, error) {
	if w.err != nil {
		return nil, w.err
	}
	if err := w.sheet.Flush(); err != nil {
		return nil, err
	}
	return w.file.WriteToBuffer()
}

// Close removes the workbook's temporary files.
func (w *Workbook) Close() error {
	return w.file.Close()
}

func (w *Workbook) startSheet(name string) (err error) {
	if err := w.createSheet(name); err != nil {
		return err
	}
	if err := w.file.SetSheetView(name, 0, &excelize.ViewOptions{RightToLeft: new(language.IsRightToLeft(w.locale))}); err != nil {
		return err
	}
	w.rowCount = 0
	w.sheet, err = w.file.NewStreamWriter(name)
	return err
}

func (w *Workbook) createSheet(name string) error {
	if w.sheet == nil {
		return w.file.SetSheetName(w.file.GetSheetName(0), name)
	}
	if err := w.sheet.Flush(); err != nil {
		return err
	}
	_, err := w.file.NewSheet(name)
	return err
}

func (w *Workbook) writeHeader(headers []language.Translation) error {
	styleID, err := w.file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	if err := w.sheet.SetColWidth(1, max(len(headers), 1), columnWidth); err != nil {
		return err
	}
	if err := w.sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return w.writeRow(api.ToArray(headers, func(header language.Translation) any {
		return excelize.Cell{StyleID: styleID, Value: header.Localize(w.locale)}
	}))
}

func (w *Workbook) writeRow(cells []any) error {
	w.rowCount++
	firstCell, err := excelize.CoordinatesToCellName(1, w.rowCount)
	if err != nil {
		return err
	}
	return w.sheet.SetRow(firstCell, cells)
}

func (w *Workbook) buildCell(value any) any {
	switch value := value.(type) {
	case string:
		return w.formatCell(value, textFormat)
	case language.Translation:
		return w.formatCell(value.Localize(w.locale), textFormat)
	case time.Time:
		return w.formatCell(value, timeFormat)
	case types.Date:
		return w.formatCell(value.Time, dateFormat)
	case api.Money:
		exponent, _ := currency.GetDigits(value.Currency)
		format := strings.TrimSuffix("#,##0."+strings.Repeat("0", int(exponent)), ".")
		return w.formatCell(float64(value.ValueMinor)/math.Pow10(int(exponent)), format)
	}
	return value
}

func (w *Workbook) formatCell(value any, format string) excelize.Cell {
	if _, ok := w.styleIDsByFormat[format]; !ok {
		styleID, err := w.file.NewStyle(&excelize.Style{CustomNumFmt: &format})
		w.styleIDsByFormat[format], w.err = styleID, cmp.Or(w.err, err)
	}
	return excelize.Cell{StyleID: w.styleIDsByFormat[format], Value: value}
}
