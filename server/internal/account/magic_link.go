package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/digest"
)

const (
	magicLinkLifetime = 15 * time.Minute
	// An expired link is kept this long, so that it is reported as expired or used, not as invalid.
	expiredMagicLinkRetention = 7 * 24 * time.Hour

	magicLinkSubject = "Sign in to Storypole"
	magicLinkBody    = `Open this link on your phone to sign in to Storypole:

%s

It works once, for the next %.0f minutes.
If you didn't ask for it, you can ignore this email.
`
)

type magicLink struct {
	TokenHash string `gorm:"primaryKey"`
	Email     Email
	ExpiresAt time.Time
	UsedAt    *time.Time
}

// SendMagicLink mails a sign-in link, whether or not email has an account.
func (s *Service) SendMagicLink(ctx context.Context, email Email) error {
	token := rand.Text()
	link := magicLink{TokenHash: digest.HashText(token), Email: email, ExpiresAt: s.Now().Add(magicLinkLifetime)}
	if err := s.DB.WithContext(ctx).Create(&link).Error; err != nil {
		return fmt.Errorf("insert magic link: %w", err)
	}

	linkURL := s.PublicURL.JoinPath("auth", "magic")
	linkURL.RawQuery = url.Values{"token": {token}}.Encode()
	body := fmt.Sprintf(magicLinkBody, linkURL, magicLinkLifetime.Minutes())
	if err := s.Mail.Send(ctx, string(email), magicLinkSubject, body); err != nil {
		return apperror.Wrap(err, api.ErrorCodeMailUnavailable, "the mail server did not accept the message")
	}
	return nil
}

// VerifyMagicLink consumes token and creates a session, and an account with preferences if the
// email has none. currentSession is the request's session, or the zero value if it has none.
func (s *Service) VerifyMagicLink(ctx context.Context, token string, preferences Preferences, currentSession Session) (Login, error) {
	var login Login
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		email, err := s.consumeMagicLink(tx, token)
		if err != nil {
			return err
		}
		user, err := s.lockOrCreateUser(tx, email, preferences)
		if err != nil {
			return err
		}
		if user.EmailVerifiedAt == nil {
			if err := s.recordFirstEmailProof(tx, &user, currentSession); err != nil {
				return err
			}
		}
		login, err = s.createSession(tx, user, true)
		return err
	})
	return login, err
}

// DeleteExpiredMagicLinks removes the links that expired more than a week ago.
func (s *Service) DeleteExpiredMagicLinks(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&magicLink{}, "expires_at <= ?", s.Now().Add(-expiredMagicLinkRetention)).Error
}

func (s *Service) consumeMagicLink(tx *gorm.DB, token string) (Email, error) {
	now := s.Now()
	link := magicLink{TokenHash: digest.HashText(token)}
	result := tx.Model(&link).Clauses(clause.Returning{}).
		Where("used_at IS NULL AND expires_at > ?", now).Update("used_at", now)
	if result.Error != nil {
		return "", fmt.Errorf("consume magic link: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return "", explainUnusableMagicLink(tx, link.TokenHash)
	}
	return link.Email, nil
}

func explainUnusableMagicLink(tx *gorm.DB, tokenHash string) error {
	var link magicLink
	err := tx.Take(&link, "token_hash = ?", tokenHash).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.New(api.ErrorCodeMagicLinkInvalid, "token does not belong to a magic link")
	case err != nil:
		return fmt.Errorf("read magic link: %w", err)
	case link.UsedAt != nil:
		return apperror.New(api.ErrorCodeMagicLinkUsed, "the magic link was already used")
	default:
		return apperror.New(api.ErrorCodeMagicLinkExpired, "the magic link has expired")
	}
}

func (s *Service) lockOrCreateUser(tx *gorm.DB, email Email, preferences Preferences) (User, error) {
	err := s.insertUser(tx, &User{Email: email, Preferences: preferences})
	if err != nil && !apperror.HasCode(err, api.ErrorCodeEmailTaken) {
		return User{}, err
	}
	var user User
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("lock user: %w", err)
	}
	return user, nil
}

// recordFirstEmailProof removes the access of anyone who signed up with an email that is not theirs.
func (s *Service) recordFirstEmailProof(tx *gorm.DB, user *User, currentSession Session) error {
	user.EmailVerifiedAt = new(s.Now())
	if currentSession.UserID != user.ID {
		user.PasswordHash = nil
	}
	if err := tx.Select("email_verified_at", "password_hash").Updates(user).Error; err != nil {
		return fmt.Errorf("mark email as verified: %w", err)
	}
	return revokeOtherSessions(tx, user.ID, currentSession.ID)
}
