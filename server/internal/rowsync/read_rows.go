package rowsync

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// LIMIT keeps one index lookup per id. With id = ANY, the planner can scan all of the user's rows.
const readRowsSQL = `
	SELECT stored.* FROM unnest(?::text[]) AS requested (id), LATERAL (
		SELECT %s FROM %s WHERE user_id = ? AND id = requested.id::uuid LIMIT 1
	) AS stored`

// readAffectedRows returns the rows that mutations name, and the timers that they could stop.
func readAffectedRows(tx *gorm.DB, userID string, mutations []mutation, budget *jsonBudget) (map[rowKey]row, error) {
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

	rowsByKey := make(map[rowKey]row, len(mutations))
	for source, ids := range idsByTable {
		rows, err := readRows(tx, userID, source, ids, budget)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", source.name, err)
		}
		for _, stored := range rows {
			rowsByKey[rowKey{source, stored.getText("id")}] = stored
		}
	}
	return rowsByKey, nil
}

func readRows(tx *gorm.DB, userID string, source *table, ids []string, budget *jsonBudget) ([]row, error) {
	columns := make([]string, len(source.fields))
	values, destinations := make([]any, len(columns)), make([]any, len(columns))
	for index, field := range source.fields {
		columns[index], destinations[index] = field.column, &values[index]
	}
	query := fmt.Sprintf(readRowsSQL, strings.Join(columns, ", "), source.name)
	result, err := tx.Raw(query, newSQLArray(ids), userID).Rows()
	if err != nil {
		return nil, err
	}
	defer result.Close()

	var rows []row
	for result.Next() {
		if err := result.Scan(destinations...); err != nil {
			return nil, err
		}
		stored := make(row, len(columns))
		for index, field := range source.fields {
			if encoded, isJSON := values[index].([]byte); isJSON {
				if err := budget.addBytes(len(encoded)); err != nil {
					return nil, err
				}
			}
			if stored[field.name], err = field.valueType.convertFromSQL(values[index]); err != nil {
				return nil, err
			}
		}
		rows = append(rows, stored)
	}
	return rows, result.Err()
}
