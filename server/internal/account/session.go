package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"storypole/server/internal/apperror"
	"storypole/server/internal/events"
)

const (
	sessionIdleLifetime = 180 * 24 * time.Hour
	// A session is renewed at most this often, so that most requests write nothing.
	sessionRenewalInterval = 24 * time.Hour
)

// Session is a row of sessions. Its token is a JWT that names the row and carries no expiry.
type Session struct {
	ID              string
	UserID          string
	IsFromMagicLink bool
	CreatedAt       time.Time
	ExpiresAt       time.Time
}

// Login is a new session's token with its user.
type Login struct {
	Token string
	User  User
}

// Authenticate returns the live session that token names, and extends its expiry.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return Session{}, apperror.ErrUnauthorized
	}

	db := s.DB.WithContext(ctx)
	session, err := s.readSession(db, claims.ID)
	if err != nil {
		return Session{}, err
	}
	renewedExpiry := s.Now().Add(sessionIdleLifetime)
	if renewedExpiry.Sub(session.ExpiresAt) >= sessionRenewalInterval {
		if err := db.Model(&session).Update("expires_at", renewedExpiry).Error; err != nil {
			return Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return session, nil
}

// LogOut revokes session and closes its sockets.
func (s *Service) LogOut(ctx context.Context, session Session) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&session).Error; err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return events.PublishSessionsRevoked(tx, session.UserID)
	})
}

// DeleteExpiredSessions removes the sessions that can no longer authenticate.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&Session{}, "expires_at <= ?", s.Now()).Error
}

func (s *Service) readSession(db *gorm.DB, sessionID string) (Session, error) {
	var session Session
	err := db.Take(&session, "id = ? AND expires_at > ?", sessionID, s.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, apperror.ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

func (s *Service) createSession(tx *gorm.DB, user User, isFromMagicLink bool) (Login, error) {
	now := s.Now()
	session := Session{
		ID:              uuid.NewString(),
		UserID:          user.ID,
		IsFromMagicLink: isFromMagicLink,
		CreatedAt:       now,
		ExpiresAt:       now.Add(sessionIdleLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return Login{}, fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID, Subject: user.ID, IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	if err != nil {
		return Login{}, fmt.Errorf("sign session token: %w", err)
	}
	return Login{Token: token, User: user}, nil
}

// revokeOtherSessions deletes the user's sessions except keptSessionID, which may be empty.
func revokeOtherSessions(tx *gorm.DB, userID, keptSessionID string) error {
	if err := tx.Delete(&Session{}, "user_id = ? AND id::text <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	return events.PublishSessionsRevoked(tx, userID)
}
