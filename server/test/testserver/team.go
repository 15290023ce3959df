package testserver

import (
	"crypto/rand"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/internal/organization"
	"karwan/test/process"
)

// Team is an Iraqi organization with one signed-in user of each role.
type Team struct {
	Organization          model.Organization
	Admin, Manager, Agent *Client

	server *Server
}

// CreateTeam creates another organization, whose users have addresses at domain.
func (s *Server) CreateTeam(domain string) *Team {
	s.t.Helper()
	created, admin, err := organization.CreateOrganization(s.t.Context(), s.DB, organization.NewOrganization{
		Name: "Zagros Furniture", AdminEmail: "admin@" + domain, Country: "IQ", Currency: "USD", TimeZone: "Asia/Baghdad",
	})
	require.NoError(s.t, err)
	team := &Team{Organization: created, Admin: s.SignIn(admin.Email), server: s}
	team.Manager = team.CreateUser("manager@"+domain, api.RoleManager)
	team.Agent = team.CreateUser("agent@"+domain, api.RoleAgent)
	return team
}

// CreateUser adds a user and signs them in.
func (t *Team) CreateUser(email string, role api.Role) *Client {
	t.server.t.Helper()
	user, err := organization.NewUser(t.Organization.ID, email, role)
	require.NoError(t.server.t, err)
	require.NoError(t.server.t, t.server.DB.Create(&user).Error)
	return t.server.SignIn(email)
}

// CreateChannel stores a connected channel with no credentials, for the fake connector.
func (t *Team) CreateChannel(channelType api.ChannelType, autoSend bool) model.Channel {
	t.server.t.Helper()
	row := model.Channel{
		ID:                   model.NewID(),
		OrganizationID:       t.Organization.ID,
		Type:                 channelType,
		Label:                "Showroom",
		ExternalAccountID:    rand.Text(),
		AccountName:          "@zagros_bot",
		Status:               api.ChannelStatusConnected,
		AutoSend:             autoSend,
		CredentialsUpdatedAt: t.server.Clock.Now(),
	}
	var err error
	row.EncryptedCredentials, err = t.server.App.Registry.EncryptCredentials(row.ID, api.ChannelCredentials{})
	require.NoError(t.server.t, err)
	require.NoError(t.server.t, t.server.DB.Create(&row).Error)
	return row
}

// RequestCode asks for a sign-in code and reads it from the mail.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/request-code", api.CodeRequest{Email: email}).RequireSuccess()
	messages := s.Mailer.TakeMessages(email)
	require.NotEmpty(s.t, messages)
	return process.CodePattern.FindString(messages[len(messages)-1].Text)
}

// SignIn starts a new session for email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	client := s.NewAnonymousClient()
	client.setSession(Decode[api.Session](client.Post("/auth/verify", api.CodeVerification{Email: email, Code: s.RequestCode(email)})))
	client.User = client.Session.User
	return client
}
