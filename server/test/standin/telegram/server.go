// Package telegram is a stand-in for the Telegram Bot API.
package telegram

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"karwan/internal/clock"
	"karwan/test/standin"
)

// Server is the http.Handler that TELEGRAM_API_URL points to.
type Server struct {
	http.ServeMux
	clock           clock.Clock
	accountsByToken sync.Map
}

// apiError is a refusal in the Bot API's form.
type apiError struct {
	OK          bool           `json:"ok"`
	Code        int            `json:"error_code"`
	Description string         `json:"description"`
	Parameters  standin.Object `json:"parameters,omitempty"`
}

// NewServer returns a server with no bots.
func NewServer(clock clock.Clock) *Server {
	server := &Server{clock: clock}
	server.HandleFunc("POST /{bot}/{method}", server.serveMethod)
	server.HandleFunc("GET /file/{bot}/files/{fileID}", server.serveFile)
	return server
}

// AddAccount returns the bot called name, creating it when it is new.
func (s *Server) AddAccount(name string) *Account {
	created := newAccount(s.clock, name)
	account, _ := s.accountsByToken.LoadOrStore(*created.GetCredentials().BotToken, created)
	return account.(*Account)
}

// authenticate answers the request itself and returns nil when the token is refused.
func (s *Server) authenticate(writer http.ResponseWriter, request *http.Request) *Account {
	account, ok := s.accountsByToken.Load(strings.TrimPrefix(request.PathValue("bot"), "bot"))
	if !ok || account.(*Account).IsRevoked() {
		standin.WriteJSON(writer, http.StatusUnauthorized, apiError{Code: http.StatusUnauthorized, Description: "Unauthorized"})
		return nil
	}
	return account.(*Account)
}

func (s *Server) serveMethod(writer http.ResponseWriter, request *http.Request) {
	account := s.authenticate(writer, request)
	if account == nil {
		return
	}
	if request.Header.Get("Content-Type") == "application/json" {
		request.Form = readJSONAsForm(request)
	}
	if result, refusal := account.callMethod(request); refusal != nil {
		standin.WriteJSON(writer, refusal.Code, refusal)
	} else {
		standin.WriteJSON(writer, http.StatusOK, standin.Object{"ok": true, "result": result})
	}
}

func (s *Server) serveFile(writer http.ResponseWriter, request *http.Request) {
	account := s.authenticate(writer, request)
	if account == nil {
		return
	}
	if content, ok := account.filesByID.Load(request.PathValue("fileID")); ok {
		_, _ = writer.Write(content.([]byte))
	} else {
		http.NotFound(writer, request)
	}
}

// readJSONAsForm converts a JSON body as the Bot API does: every parameter becomes a string.
func readJSONAsForm(request *http.Request) url.Values {
	var parameters map[string]json.RawMessage
	_ = json.NewDecoder(request.Body).Decode(&parameters) // A malformed body has no parameters.
	form := url.Values{}
	for name, value := range parameters {
		var text string
		if json.Unmarshal(value, &text) != nil {
			text = string(value)
		}
		form.Set(name, text)
	}
	return form
}

func newBadRequest(description string) *apiError {
	return &apiError{Code: http.StatusBadRequest, Description: "Bad Request: " + description}
}
