// Package events tells a user's WebSockets when to pull. Notifications travel through PostgreSQL
// LISTEN/NOTIFY, so they reach every instance, and only if their transaction commits.
package events

import (
	"fmt"

	"gorm.io/gorm"
)

// The payload on both channels is a user id.
const (
	rowsChangedChannel     = "rows_changed"
	sessionsRevokedChannel = "sessions_revoked"
)

// PublishRowsChanged tells the user's sockets to pull once tx commits.
func PublishRowsChanged(tx *gorm.DB, userID string) error {
	return publishNotification(tx, rowsChangedChannel, userID)
}

// PublishSessionsRevoked makes the user's sockets check their tokens again once tx commits.
func PublishSessionsRevoked(tx *gorm.DB, userID string) error {
	return publishNotification(tx, sessionsRevokedChannel, userID)
}

func publishNotification(tx *gorm.DB, channel, userID string) error {
	if err := tx.Exec("SELECT pg_notify(?, ?)", channel, userID).Error; err != nil {
		return fmt.Errorf("notify %s: %w", channel, err)
	}
	return nil
}
