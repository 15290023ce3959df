// Package instagram is a stand-in for a professional account on the Instagram API with Instagram Login.
package instagram

import (
	"context"
	"net/http"
	"slices"
	"time"

	"karwan/test/standin"
	"karwan/test/standin/meta"
)

const minRenewalAge = 24 * time.Hour

var rules = meta.MessagingRules{
	Object:              "instagram",
	WindowClosedSubcode: 2534022,
	IsTextAllowed:       func(text string) bool { return len(text) <= 1000 },
	IsAllowedAsDocument: func(mime string) bool { return mime == "application/pdf" },
}

// Account is a professional account. It implements standin.Platform.
type Account struct {
	*meta.MessagingAccount
}

// AddAccount adds the account called name to server.
func AddAccount(server *meta.Server, name string) *Account {
	account := &Account{meta.NewMessagingAccount(server, name, rules)}
	account.HandleConstant("GET /me", standin.Object{
		"id": standin.DeriveID(name, "app-scoped"), "user_id": account.ID, "username": standin.DeriveUsername(name),
	})
	account.Handle("GET /refresh_access_token", account.refreshToken)
	account.Handle("GET /{customerID}", account.getProfile)
	return account
}

// DeleteMessage implements standin.Platform.
func (a *Account) DeleteMessage(ctx context.Context, customer standin.Customer, messageID string) error {
	if _, err := a.RecordDeletion(customer, messageID); err != nil {
		return err
	}
	return a.PostEvent(ctx, customer, "message", standin.Object{"mid": messageID, "is_deleted": true})
}

// MarkRead implements standin.Platform.
func (a *Account) MarkRead(ctx context.Context, customer standin.Customer) error {
	for _, message := range slices.Backward(a.ListMessages(customer)) {
		if message.IsFromBusiness {
			return a.PostEvent(ctx, customer, "read", standin.Object{"mid": message.ID})
		}
	}
	return nil
}

func (a *Account) refreshToken(request *http.Request) (any, *meta.Error) {
	age, isRenewed := a.Server.GetRenewedTokenAge(request.FormValue("access_token"))
	if request.FormValue("grant_type") != "ig_refresh_token" || (isRenewed && age < minRenewalAge) {
		return nil, meta.NewParameterError("The token cannot be refreshed")
	}
	return standin.Object{"access_token": a.RenewToken(), "token_type": "bearer", "expires_in": meta.RenewedTokenTTL.Seconds()}, nil
}

func (a *Account) getProfile(request *http.Request) (any, *meta.Error) {
	customer, _ := a.FindCustomer(request.PathValue("customerID"))
	if customer.Name == "" {
		return nil, &meta.Error{Code: 230, Message: "User consent is required to access user profile"}
	}
	return standin.Object{"id": customer.Number, "name": customer.Name, "username": standin.DeriveUsername(customer.Name)}, nil
}
