package meta

import (
	"cmp"
	"crypto/rand"
	"net/http"
	"strconv"
	"time"

	"karwan/api"
	"karwan/test/standin"
)

// ReplyWindow is how long after a customer's message the business can send free text.
const ReplyWindow = 24 * time.Hour

// Account is what the accounts of all three products share.
type Account struct {
	standin.Transcript
	standin.Faults
	webhookSender
	Server *Server
	// ID is the phone number ID, the Page ID or the Instagram user ID.
	ID     string
	Routes http.ServeMux

	token string
}

// NewAccount adds an account of product to server. It replaces an earlier one with the same name.
func NewAccount(server *Server, product, name string) *Account {
	account := &Account{
		// The accounts of one product belong to one app, so they share its secret.
		webhookSender: webhookSender{appSecret: standin.DeriveSecret(product, "app-secret")},
		Server:        server,
		ID:            standin.DeriveID(name, product),
		token:         "EAA" + standin.DeriveSecret(name, product+"-token"),
	}
	account.Handle("/", func(*http.Request) (any, *Error) {
		return nil, &Error{Code: 100, Subcode: 33, Message: "Unsupported request. The object does not exist"}
	})
	server.accountsByToken.Store(account.token, account)
	return account
}

// Handle serves pattern for the requests that carry the account's token.
func (a *Account) Handle(pattern string, handle func(*http.Request) (result any, refusal *Error)) {
	a.Routes.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		if result, refusal := handle(request); refusal != nil {
			writeError(writer, refusal)
		} else {
			standin.WriteJSON(writer, http.StatusOK, result)
		}
	})
}

// HandleConstant is Handle for a result that never changes.
func (a *Account) HandleConstant(pattern string, result standin.Object) {
	a.Handle(pattern, func(*http.Request) (any, *Error) { return result, nil })
}

// GetCredentials returns the credentials that every product needs.
func (a *Account) GetCredentials() api.ChannelCredentials {
	return api.ChannelCredentials{AccessToken: new(a.token), AppSecret: new(a.appSecret)}
}

// RenewToken returns a token that carries its time of issue, so it stays valid after a restart.
func (a *Account) RenewToken() string {
	return a.token + "." + strconv.FormatInt(a.Server.Clock.Now().Unix(), 10)
}

// StoreMessage gives message an ID and a time, and adds it to the customer's chat.
func (a *Account) StoreMessage(customer standin.Customer, idPrefix string, message standin.Message) standin.Message {
	message.ID, message.SentAt = idPrefix+rand.Text(), cmp.Or(message.SentAt, a.Server.Clock.Now())
	a.AddMessage(customer, message)
	return message
}

// IsWindowOpen reports whether the customer wrote within window.
func (a *Account) IsWindowOpen(customer standin.Customer, window time.Duration) bool {
	return a.HasWrittenSince(customer, a.Server.Clock.Now().Add(-window))
}
