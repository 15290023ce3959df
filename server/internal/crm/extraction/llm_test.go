package extraction_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/crm/extraction"
	"karwan/internal/llm"
	"karwan/internal/model"
	"karwan/test/fakes"
)

const orderText = "My name is Dara. Put 3 lamps aside for Zagros, 1.500 TL is fine"

func createLLM(t *testing.T, completion string) *extraction.LLM {
	url := fakes.StartLLM(t, func(context.Context, string) string { return completion })
	client, err := llm.NewClient(url, "test-model", llm.DefaultTimeout)
	require.NoError(t, err)
	return extraction.NewLLM(client, createBuiltin(t), slog.New(slog.DiscardHandler))
}

func TestLLM_AcceptsValuesThatOccurInTheMessage(t *testing.T) {
	extractor := createLLM(t, `{"company":"Zagros","hasBuyingIntent":true,"product":"3 lamps","amount":"1.500 TL","signal":"quote"}`)

	require.Equal(t, extraction.Result{
		Fields: fields{"company": "Zagros"}, HasBuyingIntent: true, Product: "3 lamps",
		Amount: &api.Money{Currency: "TRY", ValueMinor: 150_000}, Signal: model.StageSignalQuote,
	}, extractText(t, extractor, orderText))
}

func TestLLM_DropsInventedValues(t *testing.T) {
	extractor := createLLM(t, `{"name":"Dara Aziz","phone":"0750 123 4567","product":"sofa","amount":"500 TL","signal":"won"}`)

	require.Equal(t, extraction.Result{Fields: fields{}}, extractText(t, extractor, orderText))
}

func TestLLM_FallsBackToTheBuiltinExtractor(t *testing.T) {
	require.Equal(t, fields{"name": "Dara"}, extractText(t, createLLM(t, "not JSON"), orderText).Fields)
}
