package rowsync_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/testkit"
)

// pushSeparately inserts row for a new account, and then sends each mutation in a push of its own.
func pushSeparately(t *testing.T, row testkit.Row, mutations ...object) *testkit.Client {
	t.Helper()
	client := testkit.StartServer(t).SignUp(t)
	client.InsertRows(row)
	for _, mutation := range mutations {
		client.Push(mutation)
	}
	return client
}

func TestEditsOfDifferentFieldsBothApply(t *testing.T) {
	job := testkit.NewJob()

	client := pushSeparately(t, job, job.BuildEdit(2, object{"status": "done"}), job.BuildEdit(1, object{"notes": "offline"}))

	expected := job.With(object{"status": "done", "notes": "offline", "updatedAt": testkit.FormatMinute(2)})
	assert.Equal(t, []testkit.Row{expected}, client.PullAll())
}

func TestEditsOfOneFieldKeepTheLoser(t *testing.T) {
	testCases := map[string]struct {
		incomingMinute                int
		expectedWinner, expectedLoser string
	}{
		"later incoming wins":    {6, "incoming", "stored"},
		"earlier incoming loses": {4, "stored", "incoming"},
		"tie goes to incoming":   {5, "incoming", "stored"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			job := testkit.NewJob()

			client := pushSeparately(t, job,
				job.BuildEdit(5, object{"notes": "stored"}), job.BuildEdit(testCase.incomingMinute, object{"notes": "incoming"}))

			assert.Equal(t, testCase.expectedWinner, client.PullFields(job)["notes"])
			assert.Equal(t, []object{{"notes": testCase.expectedLoser}}, client.PullLosingValues())
		})
	}
}

func TestSameEditOnTwoDevicesIsNoConflict(t *testing.T) {
	job := testkit.NewJob()

	client := pushSeparately(t, job, job.BuildEdit(1, object{"status": "done"}), job.BuildEdit(2, object{"status": "done"}))

	assert.Empty(t, client.PullConflicts())
}

func TestLosingMutationStillGivesItsRowANewVersion(t *testing.T) {
	job := testkit.NewJob()
	client := pushSeparately(t, job, job.BuildEdit(5, object{"notes": "winner"}))
	cursor := client.PullPage(0).Cursor

	client.Push(job.BuildEdit(1, object{"notes": "loser"}))

	assert.Contains(t, client.PullPage(cursor).Rows, job.With(object{"notes": "winner", "updatedAt": testkit.FormatMinute(5)}))
}

func TestConflictNamesItsRowAndJob(t *testing.T) {
	entry := testkit.NewTimeEntry()

	client := pushSeparately(t, entry, entry.BuildEdit(1, object{"task": "Decking"}), entry.BuildEdit(2, object{"task": "Rails"}))

	conflicts := client.PullConflicts()
	require.Len(t, conflicts, 1)
	assert.Subset(t, conflicts[0].Fields, object{
		"table": "time_entries", "rowId": entry.GetID(), "jobId": entry.Fields["jobId"], "reason": "overwritten", "deletedAt": nil,
	})
}

func TestTimesOfAnEntryMergeAsOneField(t *testing.T) {
	entry := testkit.NewTimeEntry()
	laterEnd := object{"endAt": testkit.FormatMinute(120), "minutes": 120.0}
	addedBreak := object{"breakMinutes": 30.0, "minutes": 60.0}

	client := pushSeparately(t, entry, entry.BuildEdit(1, laterEnd), entry.BuildEdit(2, addedBreak))

	assert.Subset(t, client.PullFields(entry), object{"endAt": testkit.FormatMinute(90), "breakMinutes": 30.0, "minutes": 60.0})
	assert.Equal(t, []object{{
		"date": "2025-03-03", "startAt": testkit.FormatMinute(0), "endAt": testkit.FormatMinute(120),
		"minutes": 120.0, "breakMinutes": 0.0, "running": false,
	}}, client.PullLosingValues())
}

func TestInputsResultsAndUnitsMergeAsOneField(t *testing.T) {
	calculation := testkit.NewCalculation()
	newInputs := object{"inputs": object{"totalRiseMm": 900.0}, "results": object{"riserCount": 5.0}}

	client := pushSeparately(t, calculation,
		calculation.BuildEdit(2, newInputs), calculation.BuildEdit(1, object{"unitsAtSave": "imperial"}))

	assert.Equal(t, "metric", client.PullFields(calculation)["unitsAtSave"])
	assert.Equal(t, []object{{
		"inputs": calculation.Fields["inputs"], "results": calculation.Fields["results"], "unitsAtSave": "imperial",
	}}, client.PullLosingValues())
}

func TestJSONIsComparedStructurally(t *testing.T) {
	calculation := testkit.NewCalculation().With(object{"inputs": json.RawMessage(`{"a":100,"b":"é"}`)})
	reordered := calculation.With(object{"inputs": json.RawMessage(`{"b":"\u00e9","a":1.0e2}`)})

	client := pushSeparately(t, calculation, reordered.BuildEdit(1, object{"inputs": object{"a": 1.0}}))

	assert.Empty(t, client.PullConflicts())
}

func TestStaleRowWithoutBaseValuesLosesFieldByField(t *testing.T) {
	job := testkit.NewJob()

	client := pushSeparately(t, job, job.BuildEdit(1, object{"status": "done"}), job.BuildInsert())

	assert.Equal(t, "done", client.PullFields(job)["status"])
	assert.Equal(t, []object{{"status": "active"}}, client.PullLosingValues())
}

func TestDeleteOfAFullySeenRowIsNoConflict(t *testing.T) {
	job := testkit.NewJob()

	client := pushSeparately(t, job, job.BuildDelete(1), job.BuildDelete(2))

	assert.NotNil(t, client.PullFields(job)["deletedAt"])
	assert.Empty(t, client.PullConflicts())
}

func TestDeleteKeepsContentThatTheDeletingDeviceNeverSaw(t *testing.T) {
	job := testkit.NewJob()
	edit, deletion := job.BuildEdit(1, object{"notes": "unseen"}), job.BuildDelete(2)
	for name, mutations := range map[string][]object{"edit first": {edit, deletion}, "delete first": {deletion, edit}} {
		t.Run(name, func(t *testing.T) {
			client := pushSeparately(t, job, mutations...)

			assert.NotNil(t, client.PullFields(job)["deletedAt"])
			conflicts := client.PullConflicts()
			require.Len(t, conflicts, 1)
			assert.Subset(t, conflicts[0].Fields, object{"reason": "deleted", "losingValues": object{"notes": "unseen"}})
		})
	}
}

func TestSavingOntoADeletedRowRestoresIt(t *testing.T) {
	job := testkit.NewJob()
	deleted := job.With(object{"deletedAt": testkit.FormatMinute(1)})

	client := pushSeparately(t, job, job.BuildDelete(1), deleted.BuildEdit(2, object{"deletedAt": nil, "notes": "back"}))

	assert.Equal(t, []testkit.Row{job.With(object{"notes": "back", "updatedAt": testkit.FormatMinute(2)})}, client.PullAll())
}

func TestDismissOnTwoDevicesDeletesTheConflictWithoutCausingAnother(t *testing.T) {
	job := testkit.NewJob()
	client := pushSeparately(t, job, job.BuildEdit(1, object{"notes": "a"}), job.BuildEdit(2, object{"notes": "b"}))
	conflict := client.PullConflicts()[0]

	client.Push(conflict.BuildDelete(3), conflict.BuildDelete(4))

	assert.Equal(t, []testkit.Row{conflict.With(object{"deletedAt": testkit.FormatMinute(3)})}, client.PullConflicts())
}
