package standin

import (
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
)

// Fault is how a platform answers a send instead of accepting it normally.
type Fault int

// The faults.
const (
	// FaultRateLimit is the platform's own throttling error.
	FaultRateLimit Fault = iota + 1
	// FaultServerError is the platform's own "try again" error, with status 500.
	FaultServerError
	// FaultBlocked says that the customer cannot be reached.
	FaultBlocked
	// FaultNoResponse delivers the message and then closes the connection without an answer.
	FaultNoResponse
)

// Faults is embedded by the accounts of HTTP stand-ins. The zero value has no fault.
type Faults struct {
	mutex     sync.Mutex
	pending   []Fault
	isRevoked atomic.Bool
}

// FailNextSends answers each of the next sends with one of faults, in order.
func (f *Faults) FailNextSends(faults ...Fault) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.pending = append(f.pending, faults...)
}

// TakeFault returns the fault for the current send, or 0.
func (f *Faults) TakeFault() (fault Fault) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if len(f.pending) > 0 {
		fault, f.pending = f.pending[0], f.pending[1:]
	}
	return fault
}

// RevokeCredentials makes the platform refuse the account's token.
func (f *Faults) RevokeCredentials() { f.isRevoked.Store(true) }

// RestoreCredentials undoes RevokeCredentials.
func (f *Faults) RestoreCredentials() { f.isRevoked.Store(false) }

// IsRevoked reports whether the platform refuses the account's token.
func (f *Faults) IsRevoked() bool { return f.isRevoked.Load() }

// Object is a JSON object.
type Object = map[string]any

// WriteJSON answers a request with body.
func WriteJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // It fails only when the client has gone.
}

// ReadUpload returns the file in a multipart request's field, without its Kind.
func ReadUpload(request *http.Request, field string) (File, error) {
	upload, header, err := request.FormFile(field)
	if err != nil {
		return File{}, err
	}
	defer upload.Close()
	content, err := io.ReadAll(upload)
	return File{Name: header.Filename, MIME: header.Header.Get("Content-Type"), Content: content}, err
}
