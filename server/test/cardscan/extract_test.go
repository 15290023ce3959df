package cardscan_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/cardscan"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

func startServer(t *testing.T, fields api.CardFields) *testserver.Server {
	return testserver.Start(t, func(settings *testserver.Settings) {
		settings.Options.CardExtractor = fakes.CardExtractor{Fields: fields}
	})
}

// encodePNG returns a PNG of one pixel whose header claims a square of declaredSize pixels.
func encodePNG(t *testing.T, declaredSize uint32) []byte {
	const chunkOffset, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewGray(image.Rect(0, 0, 1, 1))))
	content := buffer.Bytes()
	binary.BigEndian.PutUint32(content[widthOffset:], declaredSize)
	binary.BigEndian.PutUint32(content[heightOffset:], declaredSize)
	binary.BigEndian.PutUint32(content[checksumOffset:], crc32.ChecksumIEEE(content[chunkOffset:checksumOffset]))
	return content
}

func TestExtractCard_NormalizesOnlyAPossiblePhoneNumber(t *testing.T) {
	for printed, expected := range map[string]string{"٠٧٥٠١٢٣٤٥٦٧": "+9647501234567", "+999 123 456 789": "+999 123 456 789"} {
		t.Run(expected, func(t *testing.T) {
			server := startServer(t, api.CardFields{Name: "Lana Karim", Phone: printed})

			actual := testserver.Decode[api.CardFields](server.Agent.Upload("/cards/extract", "card.png", encodePNG(t, 1)))

			require.Equal(t, api.CardFields{Name: "Lana Karim", Phone: expected}, actual)
		})
	}
}

func TestExtractCard_RefusesInvalidFiles(t *testing.T) {
	server := startServer(t, api.CardFields{})
	for _, testCase := range []struct {
		content        []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{make([]byte, cardscan.MaxImageBytes+1), http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
		{[]byte("%PDF-1.7"), http.StatusUnprocessableEntity, api.ErrorCodeFileUnsupported},
		{encodePNG(t, 60_000), http.StatusUnprocessableEntity, api.ErrorCodeImageTooLarge},
		{encodePNG(t, 100), http.StatusUnprocessableEntity, api.ErrorCodeFileMalformed},
	} {
		server.Agent.Upload("/cards/extract", "card.png", testCase.content).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
}
