// Package meta is a stand-in for Meta's Graph API and webhooks. Packages whatsappcloud, messenger and
// instagram add their accounts to its Server.
package meta

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"time"

	"karwan/internal/clock"
	"karwan/test/standin"
)

// RenewedTokenTTL is how long a token from Account.RenewToken is valid.
const RenewedTokenTTL = 60 * 24 * time.Hour

// Server is the http.Handler that META_GRAPH_URL and INSTAGRAM_GRAPH_URL point to.
type Server struct {
	http.ServeMux
	Clock   clock.Clock
	BaseURL string

	accountsByToken sync.Map
	publicFilesByID sync.Map
}

// Error is a refusal in the Graph API's form.
type Error struct {
	// Status is 400 when zero.
	Status  int    `json:"-"`
	Code    int    `json:"code"`
	Subcode int    `json:"error_subcode,omitempty"`
	Message string `json:"message"`
}

// NewServer returns a server with no accounts, which will be reachable at baseURL.
func NewServer(clock clock.Clock, baseURL string) *Server {
	server := &Server{Clock: clock, BaseURL: baseURL}
	server.HandleFunc("GET /cdn/{fileID}", func(writer http.ResponseWriter, request *http.Request) {
		ServeFile(writer, request, &server.publicFilesByID)
	})
	server.HandleFunc("/", server.serveAccount)
	return server
}

// PublishFile returns a URL that serves file without a token.
func (s *Server) PublishFile(file standin.File) string {
	fileID := rand.Text()
	s.publicFilesByID.Store(fileID, file)
	return s.BaseURL + "/cdn/" + fileID
}

func (s *Server) serveAccount(writer http.ResponseWriter, request *http.Request) {
	token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
	originalToken, _, _ := strings.Cut(token, ".")
	stored, _ := s.accountsByToken.Load(originalToken)
	account, isKnown := stored.(*Account)
	age, _ := s.GetRenewedTokenAge(token)
	switch proof := request.URL.Query().Get("appsecret_proof"); {
	case !isKnown || account.IsRevoked() || age > RenewedTokenTTL:
		// Meta repeats a bad token in its message too.
		writeError(writer, &Error{Status: http.StatusUnauthorized, Code: 190, Message: "Malformed access token " + token})
	case proof != "" && proof != ComputeHMAC(account.appSecret, []byte(token)):
		writeError(writer, NewParameterError("Invalid appsecret_proof provided in the API argument"))
	default:
		account.Routes.ServeHTTP(writer, request)
	}
}

// GetRenewedTokenAge returns the time since Account.RenewToken made token. An original token never expires.
func (s *Server) GetRenewedTokenAge(token string) (age time.Duration, isRenewed bool) {
	_, suffix, _ := strings.Cut(token, ".")
	seconds, err := strconv.ParseInt(suffix, 10, 64)
	if err != nil {
		return 0, false
	}
	return s.Clock.Now().Sub(time.Unix(seconds, 0)), true
}

// ServeFile answers with the standin.File that the path value fileID names in filesByID.
func ServeFile(writer http.ResponseWriter, request *http.Request, filesByID *sync.Map) {
	stored, ok := filesByID.Load(request.PathValue("fileID"))
	if !ok {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Content-Type", stored.(standin.File).MIME)
	_, _ = writer.Write(stored.(standin.File).Content)
}

// DecodeBody reads a request's JSON body.
func DecodeBody(request *http.Request, body any) *Error {
	if err := json.NewDecoder(request.Body).Decode(body); err != nil {
		return NewParameterError("The body is not valid JSON")
	}
	return nil
}

// NewParameterError returns error 100.
func NewParameterError(message string) *Error {
	return &Error{Code: 100, Message: message}
}

func writeError(writer http.ResponseWriter, refusal *Error) {
	standin.WriteJSON(writer, max(refusal.Status, http.StatusBadRequest), standin.Object{"error": refusal})
}
