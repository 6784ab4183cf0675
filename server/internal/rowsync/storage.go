package rowsync

import (
	"encoding/json"
	"fmt"
	"strings"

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

// readAppliedMutations returns the set of those mutations that an earlier push applied.
func readAppliedMutations(tx *gorm.DB, userID string, mutations []mutation) (map[string]bool, error) {
	mutationIDs := make([]string, len(mutations))
	for index, change := range mutations {
		mutationIDs[index] = change.id
	}
	var appliedIDs []string
	err := tx.Table("applied_mutations").
		Where("user_id = ? AND mutation_id = ANY(?)", userID, formatUUIDArray(mutationIDs)).
		Pluck("mutation_id", &appliedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("read applied mutations: %w", err)
	}
	isApplied := make(map[string]bool, len(mutations))
	for _, id := range appliedIDs {
		isApplied[id] = true
	}
	return isApplied, nil
}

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
		err := tx.Table("sync_rows").
			Where("user_id = ? AND table_name = ? AND id = ANY(?)", userID, source.name, formatUUIDArray(ids)).
			Pluck("payload", &payloads).Error
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", source.name, err)
		}
		for _, payload := range payloads {
			var stored map[string]any
			if err := json.Unmarshal([]byte(payload), &stored); err != nil {
				return nil, fmt.Errorf("decode a row of %s: %w", source.name, err)
			}
			rows[rowKey{source, row(stored).getText("id")}] = stored
		}
	}
	return rows, nil
}

// writeRows upserts the batch's changed rows with one statement per table.
func writeRows(tx *gorm.DB, userID string, changes *batch) error {
	for _, target := range tables {
		fields := target.listFields()
		var records []row
		for key, version := range changes.newVersions {
			if key.table == target {
				record := pickGroup(changes.rows[key], fields)
				record["version"] = version
				records = append(records, record)
			}
		}
		if len(records) == 0 {
			continue
		}
		encoded, err := encodeJSON(records)
		if err != nil {
			return fmt.Errorf("encode %s: %w", target.name, err)
		}
		if err := tx.Exec(buildUpsertSQL(target), userID, encoded).Error; err != nil {
			return fmt.Errorf("upsert %s: %w", target.name, err)
		}
	}
	return nil
}

// buildUpsertSQL takes a user id and a JSON array of records, so that the statement is the same for
// any number of rows and is prepared once.
func buildUpsertSQL(target *table) string {
	var columns, definitions, assignments []string
	for _, field := range append(target.listFields(), field{"version", "version", valueType{sqlType: "bigint"}}) {
		columns = append(columns, field.column)
		definitions = append(definitions, fmt.Sprintf("%q %s", field.name, field.valueType.sqlType))
		assignments = append(assignments, field.column+" = excluded."+field.column)
	}
	return fmt.Sprintf(`
		INSERT INTO %s (user_id, %s)
		SELECT CAST(? AS uuid), * FROM json_to_recordset(?) AS incoming (%s)
		ON CONFLICT (user_id, id) DO UPDATE SET %s`,
		target.name, strings.Join(columns, ", "), strings.Join(definitions, ", "), strings.Join(assignments, ", "))
}

const logBatchSQL = `
	WITH logged_mutations AS (
		INSERT INTO applied_mutations (user_id, mutation_id)
		SELECT @user_id, unnest(CAST(@mutation_ids AS uuid[]))
	), logged_head AS (
		INSERT INTO head_versions (user_id, version) VALUES (@user_id, @head_version)
	)
	UPDATE users SET head_version = @head_version WHERE id = @user_id`

// logBatch records the applied mutations and the new head version.
func logBatch(tx *gorm.DB, userID string, changes *batch) error {
	err := tx.Exec(logBatchSQL, map[string]any{
		"user_id":      userID,
		"mutation_ids": formatUUIDArray(changes.newMutationIDs),
		"head_version": changes.headVersion,
	}).Error
	if err != nil {
		return fmt.Errorf("log mutations: %w", err)
	}
	return nil
}

// formatUUIDArray returns an array literal, because GORM expands a slice to one parameter per element.
func formatUUIDArray(ids []string) string {
	return "{" + strings.Join(ids, ",") + "}"
}
