package meta

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"net/http"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

const signatureHeader = "X-Hub-Signature-256"

// DecodeWebhook verifies the signature of body and decodes it into payload.
func DecodeWebhook(account channel.Account, header http.Header, body []byte, payload any) error {
	expected := "sha256=" + hex.EncodeToString(computeHMAC(account, body))
	if !hmac.Equal([]byte(header.Get(signatureHeader)), []byte(expected)) {
		return apperror.New(api.ErrorCodeUnauthorized, "%s does not match the body and the channel's app secret", signatureHeader)
	}
	if err := platformhttp.DecodeJSON(body, payload); err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "the body must be JSON")
	}
	return nil
}

func computeHMAC(account channel.Account, content []byte) []byte {
	mac := hmac.New(sha256.New, []byte(api.ToValue(account.Credentials.AppSecret)))
	mac.Write(content)
	return mac.Sum(nil)
}
