package rowsync_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

type rejectionCase struct {
	mutation        any
	expectedStatus  int
	expectedCode    api.ErrorCode
	expectedMessage string
}

func newEnvelopeCase(member string, value any, expectedMessage string) rejectionCase {
	mutation := testkit.NewJob().BuildInsert()
	mutation[member] = value
	return rejectionCase{mutation, http.StatusBadRequest, "invalid_mutation", expectedMessage}
}

func newRowCase(row testkit.Row, field string, value any) rejectionCase {
	return rejectionCase{row.With(object{field: value}).BuildInsert(), http.StatusUnprocessableEntity, "invalid_row", field}
}

func listRejectionCases() map[string]rejectionCase {
	job, calculation, entry := testkit.NewJob(), testkit.NewCalculation(), testkit.NewTimeEntry()
	otherRowID := job.BuildInsert()
	otherRowID["rowId"] = uuid.NewString()
	oversized := calculation.With(object{"results": object{"text": strings.Repeat("a", 1<<20)}})
	tooDeep := json.RawMessage(strings.Repeat(`{"a":`, 65) + "1" + strings.Repeat("}", 65))

	return map[string]rejectionCase{
		"null":                     {nil, 400, "invalid_mutation", "object"},
		"array":                    {[]any{}, 400, "invalid_mutation", "object"},
		"numeric mutationId":       newEnvelopeCase("mutationId", 7, "mutationId"),
		"upper-case rowId":         newEnvelopeCase("rowId", "ABCDEF00-0000-4000-8000-000000000000", "rowId"),
		"unknown op":               newEnvelopeCase("op", "merge", "op"),
		"delete without deletedAt": newEnvelopeCase("op", "delete", "deletedAt"),
		"text payload":             newEnvelopeCase("payload", "text", "payload"),
		"array of baseValues":      newEnvelopeCase("baseValues", []any{}, "baseValues"),
		"number beyond a double":   newEnvelopeCase("baseValues", json.RawMessage(`{"a":1e999}`), "double"),
		"unknown table":            {testkit.Row{Table: "users", Fields: job.Fields}.BuildInsert(), 400, "unknown_table", "table"},
		"id that is not rowId":     {otherRowID, 422, "invalid_row", "rowId"},
		"oversized results":        {oversized.BuildInsert(), 413, "row_too_large", "results"},
		"empty name":               newRowCase(job, "name", ""),
		"name of 81 characters":    newRowCase(job, "name", strings.Repeat("a", 81)),
		"null notes":               newRowCase(job, "notes", nil),
		"unknown status":           newRowCase(job, "status", "paused"),
		"malformed clientId":       newRowCase(job, "clientId", "42"),
		"timestamp without ms":     newRowCase(job, "updatedAt", "2025-03-03T07:00:00Z"),
		"timestamp with a comma":   newRowCase(job, "updatedAt", "2025-03-03T07:00:00,000Z"),
		"timestamp in year 0":      newRowCase(job, "deletedAt", "0000-01-01T00:00:00.000Z"),
		"array of inputs":          newRowCase(calculation, "inputs", []any{}),
		"inputs nested 65 deep":    newRowCase(calculation, "inputs", tooDeep),
		"30 February":              newRowCase(entry, "date", "2025-02-30"),
		"fractional minutes":       newRowCase(entry, "minutes", 1.5),
		"more than 24 hours":       newRowCase(entry, "minutes", 1441),
		"negative break":           newRowCase(entry, "breakMinutes", -1),
		"end before start":         newRowCase(entry, "endAt", testkit.FormatMinute(-1)),
		"running with an end":      newRowCase(entry, "running", true),
	}
}

func TestBadMutationGetsItsOwnResultAndTheOthersApply(t *testing.T) {
	server := testkit.StartServer(t)
	account := server.SignUp(t)
	for name, testCase := range listRejectionCases() {
		t.Run(name, func(t *testing.T) {
			client := server.NewClient(t)
			client.Token = account.Token
			cursor := client.PullPage(0).HeadVersion
			before, after := testkit.NewJob(), testkit.NewJob()
			body := object{"lastHeadVersion": 0, "mutations": []any{before.BuildInsert(), testCase.mutation, after.BuildInsert()}}

			result := testkit.Decode[api.PushResponse](client.Post("/sync/push", body)).Results[1]

			require.Equal(t, testCase.expectedStatus, result.Status)
			assert.Equal(t, testCase.expectedCode, *result.Code)
			assert.Contains(t, *result.Message, testCase.expectedMessage)
			assert.Equal(t, []testkit.Row{before, after}, client.PullPage(cursor).Rows)
		})
	}
}

func TestRejectedMutationCanBeRetriedWithTheSameID(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	job := testkit.NewJob()
	mutation := job.With(object{"name": ""}).BuildInsert()
	rejection := testkit.Decode[api.PushResponse](client.Post("/sync/push", testkit.BuildPush(mutation))).Results[0]
	require.Equal(t, mutation["mutationId"], rejection.MutationID)

	mutation["payload"] = job.Fields
	client.Push(mutation)

	assert.Equal(t, []testkit.Row{job}, client.PullAll())
}

// FuzzPush sends arbitrary bytes as a push's mutations. The push must not fail on the server, and
// what it stores must match the contract when it is pulled.
func FuzzPush(f *testing.F) {
	job, calculation, timer := testkit.NewJob(), testkit.NewCalculation(), testkit.NewTimer(0)
	conflict := testkit.Row{Table: "conflicts", Fields: job.With(object{
		"table": "jobs", "rowId": job.GetID(), "reason": "deleted", "losingValues": object{"notes": "\x00"},
	}).Fields}
	seeds := [][]any{
		{testkit.NewClientRow().BuildInsert()},
		{conflict.BuildInsert(), conflict.BuildDelete(1)},
		{job.BuildInsert(), job.BuildEdit(2, object{"notes": "a"}), job.BuildDelete(1)},
		{calculation.BuildInsert(), calculation.BuildEdit(1, object{"inputs": object{"a": []any{1e21, "\x00"}}})},
		{timer.BuildInsert(), testkit.NewTimer(30).BuildInsert(), timer.BuildEdit(1, object{"breakMinutes": 5})},
	}
	for _, seed := range seeds {
		encoded, err := json.Marshal(seed)
		require.NoError(f, err)
		f.Add(encoded)
	}
	server := testkit.StartServer(f)
	token := server.SignUp(f).Token
	var cursor int64

	f.Fuzz(func(t *testing.T, mutations []byte) {
		client := server.NewClient(t)
		client.Token = token
		// Otherwise nearly every input would be a replay of its seed, and would not be merged.
		require.NoError(t, server.App.DB.Exec("DELETE FROM applied_mutations").Error)

		response := client.Post("/sync/push", bytes.NewReader(fmt.Appendf(nil, `{"lastHeadVersion":0,"mutations":%s}`, mutations)))

		require.Less(t, response.Status, http.StatusInternalServerError, "body: %s", response.Body)
		cursor = client.PullPage(cursor).Cursor
	})
}
