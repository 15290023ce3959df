package llm_test

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/internal/llm"
	"karwan/test/fakes"
)

func TestCompleteJSON_AcceptsEachFormOfURL(t *testing.T) {
	baseURL := fakes.StartLLM(t, func(_ context.Context, input string) string { return input })

	for _, url := range []string{baseURL, baseURL + "/", strings.TrimSuffix(baseURL, "/v1"), baseURL + "/chat/completions"} {
		client, err := llm.NewClient(url, "model", llm.DefaultTimeout)
		require.NoError(t, err)
		var output map[string]string

		require.NoError(t, client.CompleteJSON(t.Context(), "Repeat the input.", map[string]string{"text": "سڵاو"}, &output))
		require.Equal(t, "سڵاو", output["text"])
	}
}

func TestNewClient_RejectsURLWithoutScheme(t *testing.T) {
	_, err := llm.NewClient("llm.invalid:8080", "model", llm.DefaultTimeout)

	require.ErrorContains(t, err, "LLM_URL")
}
