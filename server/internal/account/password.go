package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/database"
)

// For this long, a session created by a magic link can set a password without the current one.
const passwordResetWindow = 24 * time.Hour

var errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "the email or password is incorrect")

// getDummyHash is compared when an account has no hash, so that timing does not reveal the account.
var getDummyHash = sync.OnceValues(func() (string, error) { return hashPassword(rand.Text()) })

// SignUp creates an account with a password, and its first session.
func (s *Service) SignUp(ctx context.Context, email Email, password string, preferences Preferences) (Login, error) {
	passwordHash, err := hashPassword(password)
	if err != nil {
		return Login{}, err
	}
	var login Login
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := User{Email: email, PasswordHash: &passwordHash, Preferences: preferences}
		if err := s.insertUser(tx, &user); err != nil {
			return err
		}
		login, err = s.createSession(tx, user, false)
		return err
	})
	return login, err
}

// LogIn creates a session if password is the account's.
func (s *Service) LogIn(ctx context.Context, email Email, password string) (Login, error) {
	if err := validatePassword(password); err != nil {
		return Login{}, err
	}
	passwordHash, err := s.readPasswordHash(ctx, email)
	if err != nil {
		return Login{}, err
	}
	if !isPasswordCorrect(passwordHash, password) {
		return Login{}, errInvalidCredentials
	}

	var login Login
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Matching the hash again under a lock refuses a password that was cleared during bcrypt.
		var user User
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Take(&user, "email = ? AND password_hash = ?", email, passwordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errInvalidCredentials
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		login, err = s.createSession(tx, user, false)
		return err
	})
	return login, err
}

// SetPassword sets the password of the session's user. Replacing one revokes the other sessions.
func (s *Service) SetPassword(ctx context.Context, session Session, password string, currentPassword *string) (User, error) {
	passwordHash, err := hashPassword(password)
	if err != nil {
		return User{}, err
	}
	var user User
	err = database.RunWithUserLock(ctx, s.DB, session.UserID, func(tx *gorm.DB) error {
		// The session may have been revoked since the request was authenticated.
		if _, err := s.readSession(tx, session.ID); err != nil {
			return err
		}
		if user, err = readUser(tx, session.UserID); err != nil {
			return err
		}
		if user.PasswordHash != nil {
			if err := s.authorizePasswordChange(session, *user.PasswordHash, currentPassword); err != nil {
				return err
			}
			if err := revokeOtherSessions(tx, user.ID, session.ID); err != nil {
				return err
			}
		}
		return tx.Model(&user).Update("password_hash", &passwordHash).Error
	})
	return user, err
}

func (s *Service) authorizePasswordChange(session Session, passwordHash string, currentPassword *string) error {
	switch {
	case session.IsFromMagicLink && s.Now().Sub(session.CreatedAt) < passwordResetWindow:
		return nil
	case currentPassword == nil:
		return apperror.New(api.ErrorCodeCurrentPasswordRequired, "currentPassword is required; or sign in with a magic link")
	case !isPasswordCorrect(passwordHash, *currentPassword):
		return apperror.New(api.ErrorCodeCurrentPasswordIncorrect, "currentPassword is incorrect")
	default:
		return nil
	}
}

// readPasswordHash returns the dummy hash for an unknown email or an account without a password.
func (s *Service) readPasswordHash(ctx context.Context, email Email) (string, error) {
	var user User
	if err := s.DB.WithContext(ctx).Find(&user, "email = ?", email).Error; err != nil {
		return "", fmt.Errorf("read password hash: %w", err)
	}
	if user.PasswordHash == nil {
		return getDummyHash()
	}
	return *user.PasswordHash, nil
}

func hashPassword(password string) (string, error) {
	if err := validatePassword(password); err != nil {
		return "", err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

func isPasswordCorrect(passwordHash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
