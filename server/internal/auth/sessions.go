package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

const (
	// sessionTTL runs from the last refresh.
	sessionTTL              = 90 * 24 * time.Hour
	refreshTokenHashPurpose = "refresh-token"
)

type sessionRow struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// RefreshSession rotates the tokens. refreshToken stays valid until one of its successors is used,
// so a response that is lost on a bad network signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.Session, error) {
	tokenHash := s.hashRefreshToken(refreshToken)
	invalidToken := apperror.New(api.ErrorCodeUnauthorized, "refreshToken is unknown, replaced or expired, or its user is deactivated")
	var session *api.Session
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		now := s.Clock.Now()
		var row sessionRow
		err := tx.Raw(`
			UPDATE sessions SET expires_at = ?
			WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?) AND expires_at > ?
			RETURNING id, user_id`, now.Add(sessionTTL), tokenHash, now).Scan(&row).Error
		if err != nil {
			return err
		}
		user, err := database.FindOne[model.User](tx.Where("id = ? AND active", row.UserID))
		if user == nil {
			return cmp.Or(err, invalidToken)
		}
		err = tx.Exec("DELETE FROM refresh_tokens WHERE session_id = ? AND ? NOT IN (token_hash, parent_hash)", row.ID, tokenHash).Error
		if err != nil {
			return err
		}
		session, err = s.issueTokens(tx, user, row.ID, tokenHash)
		return err
	})
	return api.ToValue(session), err
}

// EndSession revokes the session of refreshToken and closes its sockets. An unknown token is no error.
func (s *Service) EndSession(ctx context.Context, refreshToken string) error {
	var ended struct{ ID, OrganizationID uuid.UUID }
	result := s.DB.WithContext(ctx).Raw(`
		DELETE FROM sessions USING users
		WHERE sessions.id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?) AND users.id = sessions.user_id
		RETURNING sessions.id, users.organization_id`, s.hashRefreshToken(refreshToken)).Scan(&ended)
	if result.RowsAffected > 0 {
		s.Events.DisconnectSession(ctx, ended.OrganizationID, ended.ID)
	}
	return result.Error
}

func (s *Service) startSession(tx *gorm.DB, user *model.User) (*api.Session, error) {
	now, sessionID := s.Clock.Now(), model.NewID()
	if user.FirstSignedInAt == nil {
		if err := tx.Model(user).Update("first_signed_in_at", now).Error; err != nil {
			return nil, err
		}
	}
	err := tx.Exec("INSERT INTO sessions (id, user_id, expires_at) VALUES (?, ?, ?)", sessionID, user.ID, now.Add(sessionTTL)).Error
	if err != nil {
		return nil, err
	}
	return s.issueTokens(tx, user, sessionID, "")
}

func (s *Service) issueTokens(tx *gorm.DB, user *model.User, sessionID uuid.UUID, parentHash string) (*api.Session, error) {
	accessToken, err := s.signAccessToken(user, sessionID)
	if err != nil {
		return nil, err
	}
	session := &api.Session{AccessToken: accessToken, RefreshToken: rand.Text() + rand.Text(), User: user.ToAPI()}
	return session, tx.Exec("INSERT INTO refresh_tokens (token_hash, session_id, parent_hash) VALUES (?, ?, ?)",
		s.hashRefreshToken(session.RefreshToken), sessionID, parentHash).Error
}

func (s *Service) hashRefreshToken(refreshToken string) string {
	return s.Keys.Sign(refreshTokenHashPurpose, refreshToken)
}
