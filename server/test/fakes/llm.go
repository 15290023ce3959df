package fakes

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"
)

// StartLLM serves the chat-completions protocol until the test ends, and returns the value for
// LLM_URL. complete receives the user message and returns the completion; its ctx ends when the
// client gives up.
func StartLLM(t testing.TB, complete func(ctx context.Context, input string) string) string {
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		var body struct {
			Messages []struct{ Content string }
		}
		if json.NewDecoder(request.Body).Decode(&body) != nil || len(body.Messages) == 0 {
			http.Error(writer, `{"error":{"type":"invalid_request_error"}}`, http.StatusBadRequest)
			return
		}
		message := map[string]string{"role": "assistant", "content": complete(request.Context(), body.Messages[len(body.Messages)-1].Content)}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(map[string]any{
			"object":  "chat.completion",
			"choices": []any{map[string]any{"index": 0, "message": message, "finish_reason": "stop"}},
		})
	})
	server := httptest.NewServer(mux)
	t.Cleanup(func() {
		server.CloseClientConnections()
		server.Close()
	})
	return server.URL + "/v1"
}
