package auth_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

const email = "agent@zagros.example"

func requestCode(server *testserver.Server, address string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/request-code", api.CodeRequest{Email: address})
}

func verifyCode(server *testserver.Server, code string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/verify", api.CodeVerification{Email: email, Code: code})
}

func TestRequestCode_RejectsAnUnknownAddress(t *testing.T) {
	requestCode(testserver.Start(t), "dara@zagros.example").RequireError(http.StatusNotFound, api.ErrorCodeAccountNotFound)
}

func TestRequestCode_IgnoresCaseSpacesAndDirectionMarks(t *testing.T) {
	server := testserver.Start(t)

	requestCode(server, "\u200f  Agent@Zagros.Example ").RequireSuccess()

	require.Len(t, server.Mailer.TakeMessages(email), 1)
}

func TestRequestCode_WritesInTheUsersLanguage(t *testing.T) {
	server := testserver.Start(t)
	require.NoError(t, server.DB.Exec("UPDATE users SET locale = 'tr'").Error)

	requestCode(server, email).RequireSuccess()

	require.Equal(t, "Karwan giriş kodunuz", server.Mailer.TakeMessages(email)[0].Subject)
}

func TestRequestCode_IsLimitedPerAccount(t *testing.T) {
	server := testserver.Start(t)
	for range 8 {
		requestCode(server, email).RequireSuccess()
	}

	requestCode(server, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	requestCode(server, server.Admin.User.Email).RequireSuccess()
}

func TestRequestCode_ReportsAMailFailure(t *testing.T) {
	server := testserver.Start(t)
	server.Mailer.SetError(errors.New("connection refused"))

	requestCode(server, email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestVerifyCode_WorksOnce(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)

	verifyCode(server, code).RequireSuccess()

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
}

func TestVerifyCode_AcceptsArabicIndicDigits(t *testing.T) {
	server := testserver.Start(t)
	code := strings.Map(func(digit rune) rune { return '٠' + digit - '0' }, server.RequestCode(email))

	verifyCode(server, code).RequireSuccess()
}

func TestVerifyCode_ExpiresAfterTenMinutes(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
}

func TestVerifyCode_IsLockedAfterFiveWrongGuesses(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)

	for range 5 {
		verifyCode(server, "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
	}

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
}
