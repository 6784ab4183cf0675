package rowsync

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

// writeRows upserts the batch's changed rows with one statement per table.
func writeRows(tx *gorm.DB, userID string, changes *batch) error {
	for _, target := range tables {
		var rows []row
		var versions []int64
		for key, version := range changes.newVersions {
			if key.table == target {
				rows, versions = append(rows, changes.rows[key]), append(versions, version)
			}
		}
		if len(rows) == 0 {
			continue
		}
		if err := upsertRows(tx, userID, target, rows, versions); err != nil {
			return fmt.Errorf("upsert %s: %w", target.name, err)
		}
	}
	return nil
}

func upsertRows(tx *gorm.DB, userID string, target *table, rows []row, versions []int64) (err error) {
	arguments := []any{userID, newSQLArray(versions)}
	for _, field := range target.fields {
		column := make([]pgtype.Text, len(rows))
		for index, content := range rows {
			if column[index], err = formatSQLText(content[field.name]); err != nil {
				return err
			}
		}
		arguments = append(arguments, newSQLArray(column))
	}
	return tx.Exec(buildUpsertSQL(target), arguments...).Error
}

// buildUpsertSQL takes a user id, an array of versions and one text array per field. That is faster
// to send and to plan than one parameter per value.
func buildUpsertSQL(target *table) string {
	var columns, casts, assignments []string
	for _, field := range target.fields {
		columns = append(columns, field.column)
		casts = append(casts, field.column+"::"+field.valueType.sqlType)
		assignments = append(assignments, field.column+" = excluded."+field.column)
	}
	return fmt.Sprintf(`
		INSERT INTO %[1]s (user_id, version, %[2]s)
		SELECT ?, version, %[3]s FROM unnest(?::bigint[]%[4]s) AS incoming (version, %[2]s)
		ON CONFLICT (user_id, id) DO UPDATE SET version = excluded.version, %[5]s`,
		target.name, strings.Join(columns, ", "), strings.Join(casts, ", "),
		strings.Repeat(", ?::text[]", len(columns)), strings.Join(assignments, ", "))
}

// formatSQLText returns a decoded JSON value as the text that PostgreSQL casts to its column's type.
func formatSQLText(value any) (pgtype.Text, error) {
	switch value := value.(type) {
	case nil:
		return pgtype.Text{}, nil
	case string:
		return pgtype.Text{String: value, Valid: true}, nil
	case float64:
		return pgtype.Text{String: strconv.Itoa(int(value)), Valid: true}, nil
	default:
		encoded, err := encodeJSON(value)
		return pgtype.Text{String: encoded, Valid: true}, err
	}
}
