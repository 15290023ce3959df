// Package simulator plays the outside world for the dev server: the platforms, their customers and the mail server.
package simulator

import (
	"context"
	"crypto/rand"
	"sync"

	"karwan/api"
	"karwan/internal/app"
	"karwan/internal/auth"
	"karwan/test/fakes"
	"karwan/test/process"
)

// Server is the running Karwan server.
type Server struct {
	App *app.App
	// LoopbackURL reaches it from this machine, whatever PUBLIC_URL is.
	LoopbackURL string

	// signInMutex orders sign-ins, since a user has one code at a time.
	signInMutex sync.Mutex
}

// SignIn starts a session for email without sending mail.
func (s *Server) SignIn(ctx context.Context, email string) (api.Session, error) {
	s.signInMutex.Lock()
	defer s.signInMutex.Unlock()
	mailer, service, clientAddress := &fakes.Mailer{}, auth.Service{Resources: s.App.Resources}, rand.Text()
	service.Mailer = mailer
	if err := service.RequestCode(ctx, clientAddress, api.CodeRequest{Email: email}); err != nil {
		return api.Session{}, err
	}
	var code string
	for _, message := range mailer.TakeMessages(email) {
		code = process.CodePattern.FindString(message.Text)
	}
	return service.VerifyCode(ctx, clientAddress, api.CodeVerification{Email: email, Code: code})
}

// CallAPI sends body to the API as the user with email, and returns the decoded response.
func CallAPI[Result any](ctx context.Context, server *Server, email, method, path string, body any) (result Result, err error) {
	session, err := server.SignIn(ctx, email)
	if err != nil {
		return result, err
	}
	err = process.Client{BaseURL: server.LoopbackURL, AccessToken: session.AccessToken}.Call(ctx, method, path, body, &result)
	return result, err
}
