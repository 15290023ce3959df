package spreadsheet

import (
	"archive/zip"
	"bytes"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"karwan/api"
)

const (
	zipSignature = "PK\x03\x04"
	// maxCellCount bounds the work for a small file whose cells lie far apart: the gaps count too.
	maxCellCount = 10_000_000
)

// workbookReader reads the visible sheets of one .xlsx file.
type workbookReader struct {
	file      *excelize.File
	cellCount int
}

func readWorkbook(content []byte) ([][]record, error) {
	if err := checkArchive(content); err != nil {
		return nil, err
	}
	// A formatted value would show a long number as 9.6475E+12.
	file, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{RawCellValue: true})
	if err != nil {
		return nil, newWorkbookError()
	}
	defer file.Close()

	reader := workbookReader{file: file}
	var sheets [][]record
	for _, name := range file.GetSheetList() {
		records, err := reader.readSheet(name)
		if err != nil {
			return nil, err
		}
		sheets = append(sheets, records)
	}
	return sheets, nil
}

// checkArchive can rely on the declared sizes, because archive/zip refuses to read beyond them.
func checkArchive(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newWorkbookError()
	}
	remainingBytes := uint64(MaxUnzippedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return newFileError(api.ErrorCodePayloadTooLarge, "file must unzip to at most %d bytes", MaxUnzippedBytes)
		}
		remainingBytes -= entry.UncompressedSize64
	}
	if !slices.ContainsFunc(archive.File, func(entry *zip.File) bool { return strings.HasPrefix(entry.Name, "xl") }) {
		return newFileError(api.ErrorCodeFileUnsupported, "file must be CSV or .xlsx, got another kind of ZIP archive")
	}
	return nil
}

func (r *workbookReader) readSheet(name string) ([]record, error) {
	isVisible, err := r.file.GetSheetVisible(name)
	if err != nil {
		return nil, newWorkbookError()
	}
	if !isVisible {
		return nil, nil
	}
	rows, err := r.file.Rows(name)
	if err != nil {
		return nil, newWorkbookError()
	}
	defer rows.Close()
	return r.readRecords(rows)
}

func (r *workbookReader) readRecords(rows *excelize.Rows) ([]record, error) {
	var records []record
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns()
		if err != nil {
			return nil, newWorkbookError()
		}
		if r.cellCount += max(len(cells), 1); r.cellCount > maxCellCount {
			return nil, newFileError(api.ErrorCodePayloadTooLarge, "file must span at most %d cells", maxCellCount)
		}
		if records, err = appendRecord(records, number, cells); err != nil {
			return nil, err
		}
	}
	if rows.Error() != nil {
		return nil, newWorkbookError()
	}
	return records, nil
}

func newWorkbookError() error {
	return newFileError(api.ErrorCodeFileMalformed, "file is not a readable .xlsx workbook")
}
