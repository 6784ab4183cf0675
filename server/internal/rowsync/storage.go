package rowsync

import (
	"errors"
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

// LIMIT keeps one index lookup per id. With id = ANY, the planner can scan all of the user's rows.
const readRowsSQL = `
	SELECT payload FROM unnest(?::text[]) AS requested (id), LATERAL (
		SELECT payload FROM sync_rows WHERE user_id = ? AND table_name = ? AND id = requested.id::uuid LIMIT 1
	) AS stored`

// readAffectedRows returns the rows that mutations name, and the timers that they could stop.
func readAffectedRows(tx *gorm.DB, userID string, mutations []mutation) (map[rowKey]row, error) {
	idsByTable := map[*table][]string{}
	for _, change := range mutations {
		idsByTable[change.table] = append(idsByTable[change.table], change.payload.getText("id"))
	}
	if idsByTable[timeEntriesTable] != nil {
		var timerIDs []string
		err := tx.Table("time_entries").Where("user_id = ? AND running AND deleted_at IS NULL", userID).
			Pluck("id", &timerIDs).Error
		if err != nil {
			return nil, fmt.Errorf("read running timers: %w", err)
		}
		idsByTable[timeEntriesTable] = append(idsByTable[timeEntriesTable], timerIDs...)
	}

	rows := make(map[rowKey]row, len(mutations))
	for source, ids := range idsByTable {
		var payloads []string
		if err := tx.Raw(readRowsSQL, newSQLArray(ids), userID, source.name).Find(&payloads).Error; err != nil {
			return nil, fmt.Errorf("read %s: %w", source.name, err)
		}
		storedRows, failures := mapInParallel(payloads, func(payload string) (row, error) { return decodeObject([]byte(payload)) })
		if err := errors.Join(failures...); err != nil {
			return nil, fmt.Errorf("decode %s: %w", source.name, err)
		}
		for _, stored := range storedRows {
			rows[rowKey{source, stored.getText("id")}] = stored
		}
	}
	return rows, nil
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
