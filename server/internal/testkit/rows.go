package testkit

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"storypole/server/internal/wire"
)

// Row is a synced row with its table. Numbers in Fields are float64, as they are after a pull.
type Row struct {
	Table  string `json:"table"`
	Fields Object `json:"row"`
}

// FormatMinute returns the timestamp that is minute minutes after a fixed time in the past.
func FormatMinute(minute int) string {
	return wire.FormatTimestamp(time.Date(2025, time.March, 3, 7, minute, 0, 0, time.UTC))
}

func newRow(table string, fields Object) Row {
	base := Row{Table: table, Fields: Object{"id": uuid.NewString(), "updatedAt": FormatMinute(0), "deletedAt": nil}}
	return base.With(fields)
}

// NewClientRow returns a valid row of clients.
func NewClientRow() Row {
	return newRow("clients", Object{"name": "Sample Client", "phone": "555 0100", "email": nil})
}

// NewJob returns a valid row of jobs.
func NewJob() Row {
	return newRow("jobs", Object{
		"clientId": nil, "name": "Sample deck", "siteAddress": "1 Sample Street", "status": "active", "notes": "Gate code 1234",
	})
}

// NewCalculation returns a valid row of calculations.
func NewCalculation() Row {
	return newRow("calculations", Object{
		"jobId": uuid.NewString(), "kind": "stairs", "title": "Back stairs", "unitsAtSave": "metric", "createdAt": FormatMinute(0),
		"inputs":  Object{"schemaVersion": 1.0, "totalRiseMm": 2700.0, "maxRiserMm": 190.0},
		"results": Object{"riserCount": 15.0, "riserHeightMm": 180.0},
	})
}

// NewRunningCalculation returns a calculation whose one segment references a clip.
func NewRunningCalculation(clipID string) Row {
	segments := []any{Object{"lengthMm": 1200.0, "audioId": clipID}}
	return NewCalculation().With(Object{"kind": "running", "inputs": Object{"segments": segments}})
}

// NewTimeEntry returns a valid, stopped row of time_entries.
func NewTimeEntry() Row {
	return newRow("time_entries", Object{
		"jobId": uuid.NewString(), "date": "2025-03-03", "startAt": FormatMinute(0), "endAt": FormatMinute(90),
		"minutes": 90.0, "breakMinutes": 0.0, "task": "Framing", "running": false,
	})
}

// NewTimer returns a time entry that has been running since startMinute.
func NewTimer(startMinute int) Row {
	return NewTimeEntry().With(Object{"startAt": FormatMinute(startMinute), "endAt": nil, "minutes": 0.0, "running": true})
}

// NewRows returns rowCount rows in the proportions of a real account, half of them time entries.
func NewRows(rowCount int) []Row {
	constructors := []func() Row{
		NewClientRow, NewJob, NewCalculation, NewCalculation, NewCalculation,
		NewTimeEntry, NewTimeEntry, NewTimeEntry, NewTimeEntry, NewTimeEntry,
	}
	rows := make([]Row, rowCount)
	for index := range rows {
		rows[index] = constructors[index%len(constructors)]()
	}
	return rows
}

// GetID returns the row's id.
func (r Row) GetID() string { return r.Fields["id"].(string) }

// With returns a copy of the row with changes.
func (r Row) With(changes Object) Row {
	fields := maps.Clone(r.Fields)
	maps.Copy(fields, changes)
	return Row{Table: r.Table, Fields: fields}
}

// BuildInsert returns a mutation without base values.
func (r Row) BuildInsert() Object {
	return Object{
		"mutationId": uuid.NewString(), "table": r.Table, "rowId": r.GetID(), "op": "upsert", "payload": r.Fields, "baseValues": nil,
	}
}

// BuildEdit returns the mutation of a device that saw the row and made changes at minute.
func (r Row) BuildEdit(minute int, changes Object) Object {
	baseValues := Object{}
	for name := range changes {
		baseValues[name] = r.Fields[name]
	}
	mutation := r.With(changes).With(Object{"updatedAt": FormatMinute(minute)}).BuildInsert()
	mutation["baseValues"] = baseValues
	return mutation
}

// BuildDelete returns the mutation of a device that saw the row and deleted it at minute.
func (r Row) BuildDelete(minute int) Object {
	mutation := r.BuildEdit(minute, Object{"deletedAt": FormatMinute(minute)})
	mutation["op"] = "delete"
	return mutation
}

// BuildInserts returns an insert of each row.
func BuildInserts(rows []Row) []Object {
	mutations := make([]Object, len(rows))
	for index, row := range rows {
		mutations[index] = row.BuildInsert()
	}
	return mutations
}

// BuildPush returns the body of a push from a device that has no head version.
func BuildPush(mutations ...Object) Object {
	return Object{"lastHeadVersion": 0, "mutations": mutations}
}
