package rowsync

import (
	"fmt"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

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

// logMutations records the mutations as applied, and returns the set of those that were not yet.
func logMutations(tx *gorm.DB, userID string, mutations []mutation) (map[string]bool, error) {
	mutationIDs := make([]string, len(mutations))
	for index, change := range mutations {
		mutationIDs[index] = change.id
	}
	var newIDs []string
	err := tx.Raw(`
		INSERT INTO applied_mutations (user_id, mutation_id) SELECT ?, unnest(?::text[])::uuid
		ON CONFLICT DO NOTHING RETURNING mutation_id`, userID, newSQLArray(mutationIDs)).Find(&newIDs).Error
	if err != nil {
		return nil, fmt.Errorf("log mutations: %w", err)
	}
	isUnapplied := make(map[string]bool, len(newIDs))
	for _, id := range newIDs {
		isUnapplied[id] = true
	}
	return isUnapplied, nil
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

// newSQLArray makes one parameter of elements. GORM would expand a slice to one parameter each.
func newSQLArray[T any](elements []T) pgtype.Array[T] {
	length := int32(len(elements)) //nolint:gosec // A push has at most 500 mutations.
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{{Length: length, LowerBound: 1}}, Valid: true}
}
