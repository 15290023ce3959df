package cardscan

import (
	"image"
	"image/color"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/apperror"
)

func TestExtractFields_ReadsPhotographedCards(t *testing.T) {
	for path, expected := range map[string]api.CardFields{
		"conditions/en_rotated.jpg": {
			Name: "Priya Lindqvist", Company: "Harbor Foods Group", Title: "Chief Financial Officer", Email: "sales21@northgate.example.com",
		},
		"conditions/tr_table.jpg": {
			Name: "Ayşegül Kılıçer", Company: "Işıltı Gıda Sanayi", Title: "Pazarlama Uzmanı", Email: "o.hart@yildizli.example.com",
		},
		"conditions/ar_skewed.jpg": {
			Name: "سامر عبد الكريم", Company: "شركة النخيل للتجارة", Title: "مدير المبيعات", Email: "o.hart@alnakheel.example.com",
		},
		"layouts/ka_wordmark.jpg": {
			Name: "დავით მაისურაძე", Company: "სს კავკასიის ენერგია", Title: "მთავარი ინჟინერი", Email: "davit@kavenergy.example",
		},
	} {
		t.Run(path, func(t *testing.T) {
			photo, err := imaging.Open(filepath.Join("../../bench/cards/testdata", path))
			require.NoError(t, err)

			actual, err := TesseractExtractor{}.ExtractFields(t.Context(), photo)

			require.NoError(t, err)
			require.Equal(t, expected, api.CardFields{Name: actual.Name, Company: actual.Company, Title: actual.Title, Email: actual.Email})
		})
	}
}

func TestExtractFields_FindsNothingInBlankImages(t *testing.T) {
	for _, size := range []image.Point{{800, 200}, {1, 9000}, {9000, 1}} {
		actual, err := TesseractExtractor{}.ExtractFields(t.Context(), imaging.New(size.X, size.Y, color.White))

		require.NoError(t, err)
		require.Zero(t, actual)
	}
}

func TestExtractFields_ReportsMissingInstallation(t *testing.T) {
	for _, variable := range []string{"PATH", "TESSDATA_PREFIX"} {
		t.Run(variable, func(t *testing.T) {
			t.Setenv(variable, t.TempDir())

			_, err := TesseractExtractor{}.ExtractFields(t.Context(), imaging.New(10, 10, color.White))

			require.True(t, apperror.HasCode(err, api.ErrorCodeOCRUnavailable), "got %v", err)
		})
	}
}
