package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"storypole/server/internal/apperror"
)

// RunWithUserLock runs work in a transaction that holds the user's row lock, which orders every
// write to one account, including its deletion. It returns apperror.ErrUnauthorized if the user
// no longer exists.
func RunWithUserLock(ctx context.Context, db *gorm.DB, userID string, work func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID)
		if result.Error != nil {
			return fmt.Errorf("lock user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrUnauthorized
		}
		return work(tx)
	})
}
