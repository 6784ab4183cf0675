// Package account implements users, passwords, magic links and sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/audio"
	"storypole/server/internal/database"
	"storypole/server/internal/events"
	"storypole/server/internal/mail"
)

// Service holds the dependencies of the account operations.
type Service struct {
	DB        *gorm.DB
	Mail      *mail.Sender
	Audio     *audio.Store
	JWTSecret []byte
	PublicURL url.URL
	Now       func() time.Time
}

// User is a row of users.
type User struct {
	ID              string
	Email           Email
	PasswordHash    *string
	EmailVerifiedAt *time.Time
	Preferences     Preferences `gorm:"embedded"`
	CreatedAt       time.Time
}

// GetUser reads the user of a session.
func (s *Service) GetUser(ctx context.Context, userID string) (User, error) {
	return readUser(s.DB.WithContext(ctx), userID)
}

// UpdatePreferences stores preferences and returns the updated user.
func (s *Service) UpdatePreferences(ctx context.Context, userID string, preferences Preferences) (User, error) {
	err := s.DB.WithContext(ctx).Model(&User{ID: userID}).Updates(User{Preferences: preferences}).Error
	if err != nil {
		return User{}, fmt.Errorf("update preferences: %w", err)
	}
	return s.GetUser(ctx, userID)
}

// DeleteUser removes the user with every row and clip, and closes the user's sockets.
func (s *Service) DeleteUser(ctx context.Context, userID string) error {
	return database.RunWithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		var user User
		if err := tx.Clauses(clause.Returning{}).Delete(&user, "id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		if err := tx.Delete(&magicLink{}, "email = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete magic links: %w", err)
		}
		if err := events.PublishSessionsRevoked(tx, userID); err != nil {
			return err
		}
		// Before the commit, so that a crash leaves an account to delete again, not ownerless files.
		return s.Audio.DeleteUserFiles(userID)
	})
}

func readUser(db *gorm.DB, userID string) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.ErrUnauthorized
	}
	if err != nil {
		return User{}, fmt.Errorf("read user: %w", err)
	}
	return user, nil
}

// insertUser assigns the user's ID and CreatedAt, and returns an email_taken error for a duplicate.
func (s *Service) insertUser(tx *gorm.DB, user *User) error {
	user.ID = uuid.NewString()
	user.CreatedAt = s.Now()
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(user)
	if result.Error != nil {
		return fmt.Errorf("insert user: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeEmailTaken, "an account with this email already exists")
	}
	return nil
}
