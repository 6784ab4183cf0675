package rowsync

import (
	"errors"
	"slices"

	"storypole/server/api"
)

const (
	maxMinutes           = 24 * 60
	maxCalculationBytes  = 1 << 20
	maxLosingValuesBytes = 3 << 20
)

// row is a synced row in its wire format, as encoding/json decodes it.
type row map[string]any

func (r row) getText(name string) string {
	text, _ := r[name].(string)
	return text
}

func (r row) isDeleted() bool { return r["deletedAt"] != nil }

// field maps one wire field to its column. A pull reads the same mapping from the sync_rows view.
type field struct {
	name      string
	column    string
	valueType valueType
}

// table describes how a synced table is validated, merged and stored.
type table struct {
	name api.SyncTable
	// content lists the fields that a conflict can hold. The fields of one group merge as one.
	content [][]field
	// metadata lists the fields that merge singly and never go to a conflict.
	metadata []field
	// jobField names the field that gives a conflict its jobId, if any does.
	jobField string
	// validateRow checks the rules that span fields, if there are any.
	validateRow func(row) error
	// fields lists every field. newTable derives it.
	fields []field
}

var (
	idField        = field{"id", "id", uuidType}
	updatedAtField = field{"updatedAt", "updated_at", timestampType}
	deletedAtField = field{"deletedAt", "deleted_at", allowNull(timestampType)}
)

var clientsTable = newTable(table{
	name: api.SyncTableClients,
	content: [][]field{
		{{"name", "name", newTextType(1, 80)}},
		{{"phone", "phone", allowNull(newTextType(0, 100))}},
		{{"email", "email", allowNull(newTextType(0, 254))}},
	},
	metadata: []field{deletedAtField},
})

var jobsTable = newTable(table{
	name: api.SyncTableJobs,
	content: [][]field{
		{{"clientId", "client_id", allowNull(uuidType)}},
		{{"name", "name", newTextType(1, 80)}},
		{{"siteAddress", "site_address", allowNull(newTextType(0, 500))}},
		{{"status", "status", newEnumType[api.JobStatus]()}},
		{{"notes", "notes", newTextType(0, 10_000)}},
	},
	metadata: []field{deletedAtField},
	jobField: "id",
})

var calculationsTable = newTable(table{
	name: api.SyncTableCalculations,
	content: [][]field{
		{{"jobId", "job_id", allowNull(uuidType)}},
		{{"kind", "kind", newTextType(1, 40)}},
		{{"title", "title", newTextType(0, 200)}},
		{
			{"inputs", "inputs", newObjectType(maxCalculationBytes, maxObjectDepth)},
			{"results", "results", newObjectType(maxCalculationBytes, maxObjectDepth)},
			{"unitsAtSave", "units_at_save", newEnumType[api.Units]()},
		},
	},
	metadata: []field{{"createdAt", "created_at", timestampType}, deletedAtField},
	jobField: "jobId",
})

var timeEntriesTable = newTable(table{
	name: api.SyncTableTimeEntries,
	content: [][]field{
		{{"jobId", "job_id", uuidType}},
		{{"task", "task", newTextType(0, 200)}},
		{
			{"date", "date", dateType},
			{"startAt", "start_at", allowNull(timestampType)},
			{"endAt", "end_at", allowNull(timestampType)},
			{"minutes", "minutes", minutesType},
			{"breakMinutes", "break_minutes", minutesType},
			{"running", "running", booleanType},
		},
	},
	metadata:    []field{deletedAtField},
	jobField:    "jobId",
	validateRow: validateTimeEntry,
})

// A conflict has no content, so it never causes another.
var conflictsTable = newTable(table{
	name: api.SyncTableConflicts,
	metadata: []field{
		{"table", "table_name", newEnumType[api.ConflictRowTable]()},
		{"rowId", "row_id", uuidType},
		{"jobId", "job_id", allowNull(uuidType)},
		{"reason", "reason", newEnumType[api.ConflictRowReason]()},
		{"losingValues", "losing_values", newObjectType(maxLosingValuesBytes, maxObjectDepth+1)},
		deletedAtField,
	},
})

var tables = []*table{clientsTable, jobsTable, calculationsTable, timeEntriesTable, conflictsTable}

func findTable(name any) *table {
	for _, candidate := range tables {
		if name == string(candidate.name) {
			return candidate
		}
	}
	return nil
}

func newTable(definition table) *table {
	definition.fields = slices.Concat([]field{idField, updatedAtField}, slices.Concat(definition.content...), definition.metadata)
	return &definition
}

func validateTimeEntry(entry row) error {
	if entry["running"] == true && (entry["startAt"] == nil || entry["endAt"] != nil) {
		return errors.New("a running entry must have a startAt and no endAt")
	}
	if entry["endAt"] != nil && entry.getText("endAt") < entry.getText("startAt") {
		return errors.New("endAt must not be before startAt")
	}
	return nil
}
