// Package messenger is a stand-in for a Facebook Page on the Messenger Platform.
package messenger

import (
	"context"
	"net/http"
	"strings"
	"unicode/utf8"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/meta"
)

var rules = meta.MessagingRules{
	Object:              "page",
	WindowClosedSubcode: 2018278,
	HasDeliveryReceipts: true,
	IsTextAllowed:       func(text string) bool { return utf8.RuneCountInString(text) <= 2000 },
	IsAllowedAsDocument: func(string) bool { return true },
}

// Account is a Page. It implements standin.Platform.
type Account struct {
	*meta.MessagingAccount
}

// AddAccount adds the Page called name to server.
func AddAccount(server *meta.Server, name string) *Account {
	account := &Account{meta.NewMessagingAccount(server, name, rules)}
	account.HandleConstant("GET /me", standin.Object{"id": account.ID, "name": name})
	account.Handle("GET /{customerID}", account.getProfile)
	return account
}

// GetCredentials implements standin.Platform.
func (a *Account) GetCredentials() api.ChannelCredentials {
	credentials := a.Account.GetCredentials()
	credentials.PageID = new(a.ID)
	return credentials
}

// DeleteMessage implements standin.Platform. Messenger does not tell a Page about deletions.
func (a *Account) DeleteMessage(context.Context, standin.Customer, string) error {
	return standin.ErrUnsupported
}

// MarkRead implements standin.Platform.
func (a *Account) MarkRead(ctx context.Context, customer standin.Customer) error {
	return a.PostEvent(ctx, customer, "read", standin.Object{"watermark": a.Server.Clock.Now().UnixMilli()})
}

func (a *Account) getProfile(request *http.Request) (any, *meta.Error) {
	customer, _ := a.FindCustomer(request.PathValue("customerID"))
	if customer.Name == "" {
		return nil, &meta.Error{Code: 100, Subcode: 2018218, Message: "No profile available for this user"}
	}
	firstName, lastName, _ := strings.Cut(customer.Name, " ")
	return standin.Object{"id": customer.Number, "first_name": firstName, "last_name": lastName}, nil
}
