package rowsync

import (
	"fmt"

	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

const logMutationsSQL = `
	WITH pushed AS (SELECT unnest(?::text[])::uuid AS mutation_id), inserted AS (
		INSERT INTO applied_mutations (user_id, mutation_id) SELECT ?, mutation_id FROM pushed
		ON CONFLICT DO NOTHING RETURNING mutation_id
	)
	SELECT mutation_id FROM pushed EXCEPT SELECT mutation_id FROM inserted`

// readHeadVersion returns the user's head version, after checking that lastHeadVersion was once one.
func readHeadVersion(tx *gorm.DB, userID string, lastHeadVersion int64) (int64, error) {
	if lastHeadVersion < 0 {
		return 0, apperror.New(api.ErrorCodeInvalidRequest, "lastHeadVersion must not be negative")
	}
	var head struct {
		HeadVersion int64
		IsLogged    bool
	}
	result := tx.Raw(`
		SELECT head_version, EXISTS (SELECT FROM head_versions WHERE user_id = users.id AND version = ?) AS is_logged
		FROM users WHERE id = ?`, lastHeadVersion, userID).Find(&head)
	switch {
	case result.Error != nil:
		return 0, fmt.Errorf("read head version: %w", result.Error)
	case result.RowsAffected == 0:
		return 0, apperror.ErrUnauthorized
	case lastHeadVersion != 0 && !head.IsLogged:
		return 0, apperror.New(api.ErrorCodeUnknownSyncVersion,
			"lastHeadVersion %d is unknown, so the server was restored from a backup", lastHeadVersion)
	default:
		return head.HeadVersion, nil
	}
}

// logMutations records the mutations as applied, and returns the set of those that already were.
func logMutations(tx *gorm.DB, userID string, mutations []mutation) (map[string]bool, error) {
	mutationIDs := make([]string, len(mutations))
	for index, change := range mutations {
		mutationIDs[index] = change.id
	}
	var replayedIDs []string
	if err := tx.Raw(logMutationsSQL, newSQLArray(mutationIDs), userID).Find(&replayedIDs).Error; err != nil {
		return nil, fmt.Errorf("log mutations: %w", err)
	}
	isApplied := make(map[string]bool, len(mutations))
	for _, id := range replayedIDs {
		isApplied[id] = true
	}
	return isApplied, nil
}

func writeHeadVersion(tx *gorm.DB, userID string, headVersion int64) error {
	err := tx.Exec(`
		WITH logged AS (INSERT INTO head_versions (user_id, version) VALUES (?, ?) RETURNING *)
		UPDATE users SET head_version = logged.version FROM logged WHERE id = logged.user_id`, userID, headVersion).Error
	if err != nil {
		return fmt.Errorf("write head version: %w", err)
	}
	return nil
}
