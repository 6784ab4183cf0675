package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"storypole/server/internal/apperror"
)

// The timeout releases the lock of an instance whose host stopped without closing its connections.
// Otherwise the account could not sync until TCP keepalive ended them, by default after two hours.
const lockUserSQL = `SELECT set_config('idle_in_transaction_session_timeout', '1min', true) FROM users WHERE id = ? FOR UPDATE`

// RunWithUserLock runs work in a transaction that holds the user's row lock, which orders every
// write to one account, including its deletion. It returns apperror.ErrUnauthorized if the user
// no longer exists.
func RunWithUserLock(ctx context.Context, db *gorm.DB, userID string, work func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec(lockUserSQL, userID)
		if result.Error != nil {
			return fmt.Errorf("lock user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrUnauthorized
		}
		return work(tx)
	})
}
