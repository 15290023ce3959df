package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/model"
)

const (
	accessTokenTTL        = 15 * time.Minute
	accessTokenKeyPurpose = "access-token"
)

type accessClaims struct {
	jwt.RegisteredClaims
	OrganizationID uuid.UUID `json:"orgId"`
	SessionID      uuid.UUID `json:"sid"`
	Role           api.Role  `json:"role"`
}

// Authenticate returns the actor of accessToken. The role comes from the database, not from the
// token, so a sign-out, a deactivation or a changed role takes effect at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (model.Actor, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.Keys.DeriveKey(accessTokenKeyPurpose), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return model.Actor{}, apperror.New(api.ErrorCodeUnauthorized, "the access token is missing, invalid or expired")
	}
	var actor model.Actor
	result := s.DB.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, user_id, organization_id, role, locale
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND active`, claims.SessionID).Scan(&actor)
	if result.Error != nil {
		return model.Actor{}, result.Error
	}
	if result.RowsAffected == 0 {
		return model.Actor{}, apperror.New(api.ErrorCodeUnauthorized, "the session has ended")
	}
	actor.TokenExpiresAt = claims.ExpiresAt.Time
	return actor, nil
}

func (s *Service) signAccessToken(user *model.User, sessionID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   user.ID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenTTL)),
		},
		OrganizationID: user.OrganizationID,
		SessionID:      sessionID,
		Role:           user.Role,
	}).SignedString(s.Keys.DeriveKey(accessTokenKeyPurpose))
}
