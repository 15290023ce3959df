// Package spreadsheet reads CSV and Excel files as people save them, and writes Excel files.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
)

// Limits of an imported file.
const (
	MaxRowCount      = 20_000
	MaxUnzippedBytes = 50 << 20
)

const (
	// maxHeaderOffset is how many non-empty rows are searched for the header.
	maxHeaderOffset = 20
	// Cells beyond maxColumnCount are ignored.
	maxColumnCount = 200
)

// Column is a field of an imported table.
type Column struct {
	Key string
	// Aliases are the headers that name the column. Only their letters count, in any case and
	// spelling variant, so "email" also matches "E-mail 2".
	Aliases []string
}

// Row is a non-empty row below the header.
type Row struct {
	// Number is the row number that a spreadsheet program shows.
	Number int
	// Values holds the trimmed, non-empty cells by Column.Key. Several headers can name one column.
	Values map[string][]string
}

// GetValue returns the column's first value, or "" when it has none.
func (r Row) GetValue(key string) string {
	if values := r.Values[key]; len(values) > 0 {
		return values[0]
	}
	return ""
}

// record is a non-empty row of a file, with trimmed cells.
type record struct {
	number int
	cells  []string
}

// header is the record that names the most columns.
type header struct {
	recordIndex int
	// keys holds the Column.Key of each cell, or "" for an unknown header.
	keys       []string
	matchCount int
}

// aliasIndex maps a normalized alias to its Column.Key.
type aliasIndex map[string]string

// ReadRows returns the data rows of a CSV or .xlsx file. Every error is an apperror for the field "file".
func ReadRows(content []byte, columns []Column) ([]Row, error) {
	aliases := buildAliasIndex(columns)
	sheets, err := readSheets(content, aliases)
	if err != nil {
		return nil, err
	}
	headers := api.ToArray(sheets, aliases.findHeader)
	bestMatchCount := 0
	for _, header := range headers {
		bestMatchCount = max(bestMatchCount, header.matchCount)
	}
	if bestMatchCount == 0 {
		keys := api.ToArray(columns, func(column Column) string { return column.Key })
		return nil, newFileError(api.ErrorCodeFileMissingColumns,
			"one of the first %d rows must be a header that names at least one of: %s", maxHeaderOffset, strings.Join(keys, ", "))
	}
	var rows []Row
	for index, header := range headers {
		// A sheet that names fewer columns holds notes or a summary, not more of the table.
		if header.matchCount == bestMatchCount {
			rows = append(rows, header.buildRows(sheets[index])...)
		}
	}
	if len(rows) > MaxRowCount {
		return nil, newRowLimitError()
	}
	return rows, nil
}

func readSheets(content []byte, aliases aliasIndex) ([][]record, error) {
	if bytes.HasPrefix(content, []byte(zipSignature)) {
		return readWorkbook(content)
	}
	records, err := readCSV(content, aliases)
	return [][]record{records}, err
}

func buildAliasIndex(columns []Column) aliasIndex {
	aliases := aliasIndex{}
	for _, column := range columns {
		for _, alias := range column.Aliases {
			aliases[normalizeHeader(alias)] = column.Key
		}
	}
	return aliases
}

func normalizeHeader(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) {
			return character
		}
		return -1
	}, language.NormalizeText(text))
}

func (a aliasIndex) findHeader(records []record) header {
	var best header
	for index, record := range records[:min(len(records), maxHeaderOffset)] {
		candidate := header{recordIndex: index}
		for _, cell := range record.cells {
			key := a[normalizeHeader(cell)]
			if key != "" && !slices.Contains(candidate.keys, key) {
				candidate.matchCount++
			}
			candidate.keys = append(candidate.keys, key)
		}
		if candidate.matchCount > best.matchCount {
			best = candidate
		}
	}
	return best
}

func (h header) buildRows(records []record) []Row {
	var rows []Row
	for _, record := range records[h.recordIndex+1:] {
		// Lists that were pasted together repeat their header.
		if slices.Equal(record.cells, records[h.recordIndex].cells) {
			continue
		}
		row := Row{Number: record.number, Values: map[string][]string{}}
		for index, cell := range record.cells[:min(len(record.cells), len(h.keys))] {
			if key := h.keys[index]; key != "" && cell != "" {
				row.Values[key] = append(row.Values[key], cell)
			}
		}
		rows = append(rows, row)
	}
	return rows
}

// appendRecord adds a row unless it is empty, and fails as soon as the row limit is certainly exceeded.
func appendRecord(records []record, number int, cells []string) ([]record, error) {
	cells = api.ToArray(cells[:min(len(cells), maxColumnCount)], func(cell string) string {
		return language.TrimText(language.SanitizeText(cell))
	})
	if !slices.ContainsFunc(cells, func(cell string) bool { return cell != "" }) {
		return records, nil
	}
	if len(records) >= MaxRowCount+maxHeaderOffset {
		return nil, newRowLimitError()
	}
	return append(records, record{number: number, cells: cells}), nil
}

func newRowLimitError() error {
	return newFileError(api.ErrorCodeTooManyRows, "file must have at most %d rows", MaxRowCount)
}

func newFileError(code api.ErrorCode, format string, arguments ...any) error {
	return apperror.NewForField("file", code, format, arguments...)
}
