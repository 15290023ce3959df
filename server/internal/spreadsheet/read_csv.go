package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"karwan/api"
)

var (
	separators = []rune{',', ';', '\t', '|'}
	// Excel for Mac ends lines with a bare carriage return, which encoding/csv does not split on.
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, aliases aliasIndex) ([]record, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	return parseRecords(text, findSeparator(text, aliases), math.MaxInt)
}

func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err == nil && utf8.Valid(decoded) && bytes.IndexByte(decoded, 0) < 0 {
		return lineEndReplacer.Replace(string(decoded)), nil
	}
	if detected := mimetype.Detect(content); !strings.HasPrefix(detected.String(), "text/") && !detected.Is("application/octet-stream") {
		return "", newFileError(api.ErrorCodeFileUnsupported, "file must be CSV or .xlsx with no password, got %s", detected)
	}
	return "", newFileError(api.ErrorCodeFileEncoding,
		`file must be encoded as UTF-8, or as UTF-16 with a byte-order mark; save it as "CSV UTF-8" or .xlsx`)
}

// findSeparator returns the separator with which the header names the most columns.
func findSeparator(text string, aliases aliasIndex) rune {
	best, bestMatchCount := separators[0], 0
	for _, separator := range separators {
		// A wrong separator can cause a syntax error. The right one's is reported by the full parse.
		records, _ := parseRecords(text, separator, maxHeaderOffset)
		if matchCount := aliases.findHeader(records).matchCount; matchCount > bestMatchCount {
			best, bestMatchCount = separator, matchCount
		}
	}
	return best
}

// parseRecords returns at most limit records. With a syntax error, it returns those before it.
func parseRecords(text string, separator rune, limit int) ([]record, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = separator, -1
	// Trimming would consume the tab of an empty cell.
	reader.TrimLeadingSpace = separator != '\t'

	var records []record
	// A line break inside a cell starts a line of the file, but no row of the spreadsheet.
	embeddedLineCount := 0
	for len(records) < limit {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return records, newFileError(api.ErrorCodeFileMalformed, "file is not valid CSV: %v", err)
		}
		line, _ := reader.FieldPos(0)
		if records, err = appendRecord(records, line-embeddedLineCount, cells); err != nil {
			return nil, err
		}
		for _, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
		}
	}
	return records, nil
}
