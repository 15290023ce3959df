// Package auth signs users in with mailed one-time codes, and issues and checks their tokens.
package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/infra"
	"karwan/internal/language"
	"karwan/internal/mail"
	"karwan/internal/model"
	"karwan/internal/ratelimit"
)

const (
	codeTTL          = 10 * time.Minute
	maxCodeAttempts  = 5
	codeHashPurpose  = "sign-in-code"
	codeCombinations = 1_000_000
)

var (
	// An office shares one address, so the limit per client is far above the one per account.
	clientLimit = ratelimit.Limit{Name: "sign-in-client", Rate: 120, Burst: 120, Period: time.Minute}
	// With maxCodeAttempts, this bounds the guesses at one account to about 250 a day.
	accountLimit = ratelimit.Limit{Name: "sign-in-account", Rate: 2, Burst: 8, Period: time.Hour}
)

var (
	codeSubject = language.Translation{
		En:  "Your Karwan sign-in code",
		Ar:  "رمز تسجيل الدخول إلى Karwan",
		Ckb: "کۆدی چوونەژوورەوەت بۆ Karwan",
		Tr:  "Karwan giriş kodunuz",
		Ka:  "Karwan-ში შესვლის კოდი",
	}
	codeText = language.Translation{
		En:  "Your sign-in code:\n\n%s\n\nIt works once, for ten minutes. If you did not ask for it, ignore this e-mail.",
		Ar:  "رمز تسجيل الدخول:\n\n%s\n\nيصلح لمرة واحدة خلال عشر دقائق. إن لم تطلبه فتجاهل هذه الرسالة.",
		Ckb: "کۆدی چوونەژوورەوەت:\n\n%s\n\nتەنها یەک جار و بۆ ماوەی دە خولەک کار دەکات. ئەگەر تۆ داوات نەکردووە، ئەم ئیمەیڵە پشتگوێ بخە.",
		Tr:  "Giriş kodunuz:\n\n%s\n\nKod on dakika içinde bir kez kullanılabilir. Siz istemediyseniz bu e-postayı yok sayın.",
		Ka:  "თქვენი შესვლის კოდი:\n\n%s\n\nკოდი ერთჯერადია და ათი წუთი მოქმედებს. თუ არ მოგითხოვიათ, ეს წერილი უგულებელყავით.",
	}
)

// Service authenticates users.
type Service struct {
	infra.Resources
}

// NewService returns the service and registers its clean-up job.
func NewService(resources infra.Resources) *Service {
	service := &Service{Resources: resources}
	resources.Jobs.HandlePeriodic("auth:delete_expired", time.Hour, service.deleteExpiredRows)
	return service
}

// RequestCode mails a new sign-in code, which replaces the user's previous one.
func (s *Service) RequestCode(ctx context.Context, clientAddress string, input api.CodeRequest) error {
	user, err := s.findActiveUser(ctx, clientAddress, input.Email)
	if err != nil {
		return err
	}
	if user == nil {
		return apperror.NewForField("email", api.ErrorCodeAccountNotFound, "no active account has this email")
	}
	if err := s.Limiter.Check(ctx, accountLimit, user.ID.String()); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeCombinations))
	if err != nil {
		return err
	}
	code, locale := fmt.Sprintf("%06d", number), cmp.Or(api.ToValue(input.Locale), user.Locale)
	err = s.Mailer.Send(ctx, mail.Message{
		To: user.Email, Subject: codeSubject.Localize(locale), Text: fmt.Sprintf(codeText.Localize(locale), code),
	})
	if err != nil {
		s.Logger.Error("sign-in mail failed", "userId", user.ID, "error", err)
		s.resetAccountLimit(ctx, user)
		return apperror.New(api.ErrorCodeUnavailable, "the SMTP server did not accept the sign-in mail")
	}
	return s.storeCode(context.WithoutCancel(ctx), user, code)
}

// VerifyCode uses up a sign-in code and starts a session.
func (s *Service) VerifyCode(ctx context.Context, clientAddress string, input api.CodeVerification) (api.Session, error) {
	invalidCode := apperror.NewForField("code", api.ErrorCodeCodeInvalid, "code is wrong, used or expired")
	user, err := s.findActiveUser(ctx, clientAddress, input.Email)
	if user == nil {
		return api.Session{}, cmp.Or(err, invalidCode)
	}
	codeHash := s.hashCode(user, strings.ReplaceAll(language.NormalizeText(input.Code), " ", ""))

	var session *api.Session
	// A wrong guess must commit its attempt, so it is not an error inside the transaction.
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isCorrect bool
		err := tx.Raw(`
			UPDATE sign_in_codes SET attempt_count = attempt_count + 1
			WHERE user_id = ? AND attempt_count < ? AND expires_at > ? RETURNING code_hash = ?`,
			user.ID, maxCodeAttempts, s.Clock.Now(), codeHash).Scan(&isCorrect).Error
		if err != nil || !isCorrect {
			return err
		}
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE user_id = ?", user.ID).Error; err != nil {
			return err
		}
		session, err = s.startSession(tx, user)
		return err
	})
	if session == nil || err != nil {
		return api.Session{}, cmp.Or(err, invalidCode)
	}
	s.resetAccountLimit(ctx, user)
	return *session, nil
}

// resetAccountLimit keeps frequent sign-ins, and retries during a mail outage, from locking a user out.
func (s *Service) resetAccountLimit(ctx context.Context, user *model.User) {
	if err := s.Limiter.Reset(ctx, accountLimit, user.ID.String()); err != nil {
		s.Logger.Warn("resetting the sign-in limit failed", "userId", user.ID, "error", err)
	}
}

func (s *Service) findActiveUser(ctx context.Context, clientAddress, email string) (*model.User, error) {
	if err := s.Limiter.Check(ctx, clientLimit, clientAddress); err != nil {
		return nil, err
	}
	address, ok := mail.NormalizeAddress(email)
	if !ok {
		return nil, apperror.NewForField("email", api.ErrorCodeInvalidEmail, "email must be an e-mail address")
	}
	return database.FindOne[model.User](s.DB.WithContext(ctx).Where("email = ? AND active", address))
}

func (s *Service) storeCode(ctx context.Context, user *model.User, code string) error {
	return s.DB.WithContext(ctx).Exec(`
		INSERT INTO sign_in_codes (user_id, code_hash, attempt_count, expires_at) VALUES (?, ?, 0, ?)
		ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
		user.ID, s.hashCode(user, code), s.Clock.Now().Add(codeTTL)).Error
}

// hashCode is keyed, because a plain hash of six digits is reversed at once.
func (s *Service) hashCode(user *model.User, code string) string {
	return s.Keys.Sign(codeHashPurpose, user.ID.String()+":"+code)
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Exec("DELETE FROM sign_in_codes WHERE expires_at < ?", now).Error,
		db.Exec("DELETE FROM sessions WHERE expires_at < ?", now).Error,
	)
}
