package rowsync

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// writeRows upserts the batch's changed rows with one statement per table.
func writeRows(tx *gorm.DB, userID string, changes *batch, budget *jsonBudget) error {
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
		if err := upsertRows(tx, userID, target, rows, versions, budget); err != nil {
			return fmt.Errorf("upsert %s: %w", target.name, err)
		}
	}
	return nil
}

func upsertRows(tx *gorm.DB, userID string, target *table, rows []row, versions []int64, budget *jsonBudget) (err error) {
	arguments := []any{userID, newSQLArray(versions)}
	for _, field := range target.fields {
		column := make([]any, len(rows))
		for index, content := range rows {
			if column[index], err = field.valueType.convertToSQL(content[field.name]); err != nil {
				return fmt.Errorf("convert %s: %w", field.name, err)
			}
			if encoded, isText := column[index].(string); isText && field.valueType.sqlType == "json" {
				if err := budget.addBytes(len(encoded)); err != nil {
					return err
				}
			}
		}
		arguments = append(arguments, newSQLArray(column))
	}
	return tx.Exec(buildUpsertSQL(target), arguments...).Error
}

// buildUpsertSQL takes a user id, an array of versions and one array per field. That is faster to
// send and to plan than one parameter per value.
func buildUpsertSQL(target *table) string {
	var columns, arrays, assignments []string
	for _, field := range target.fields {
		columns = append(columns, field.column)
		arrays = append(arrays, "unnest(?::"+field.valueType.sqlType+"[])")
		assignments = append(assignments, field.column+" = excluded."+field.column)
	}
	return fmt.Sprintf(`
		INSERT INTO %s (user_id, version, %s) SELECT ?, unnest(?::bigint[]), %s
		ON CONFLICT (user_id, id) DO UPDATE SET version = excluded.version, %s`,
		target.name, strings.Join(columns, ", "), strings.Join(arrays, ", "), strings.Join(assignments, ", "))
}
