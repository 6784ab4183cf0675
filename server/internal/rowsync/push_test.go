package rowsync_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
	"storypole/server/internal/wire"
)

type object = testkit.Object

func TestRowsOfEveryTableRoundTripUnchanged(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	rows := []testkit.Row{
		testkit.NewClientRow().With(object{"name": strings.Repeat("🪚", 80), "phone": "", "email": "a'); DROP TABLE jobs; --"}),
		testkit.NewJob().With(object{"notes": "36 1/2″ <b>\"\\?@name\n\t", "deletedAt": "9999-12-31T23:59:59.999Z"}),
		testkit.NewCalculation().With(object{
			"kind": "kind of a newer app", "jobId": nil, "createdAt": "0001-01-01T00:00:00.001Z",
			"inputs": object{"nested": []any{nil, true, object{}, 0.1 + 0.2, 1e300, 5e-324, `\u0000`}},
		}),
		testkit.NewTimeEntry().With(object{"startAt": nil, "endAt": nil, "minutes": 1440.0}),
		testkit.NewTimer(5),
	}

	client.InsertRows(rows...)

	assert.Equal(t, rows, client.PullAll())
}

func TestUploadingEveryRowAgainCausesNoConflict(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	rows := append(testkit.NewRows(10), testkit.NewTimer(5), testkit.NewJob().With(object{"deletedAt": "0001-01-01T00:00:00.001Z"}))
	client.InsertRows(rows...)

	client.InsertRows(rows...)

	assert.Equal(t, rows, client.PullAll())
}

func TestCutListOfTwoThousandPiecesCanBeEdited(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	pieces := make([]any, 2000)
	for index := range pieces {
		pieces[index] = object{"name": strings.Repeat("n", 80), "xMm": float64(index) / 7, "yMm": 1.0 / 3, "widthMm": 596.9, "heightMm": 762.0}
	}
	cutList := testkit.NewCalculation().With(object{"inputs": object{"parts": pieces}, "results": object{"pieces": pieces}})
	client.InsertRows(cutList)
	changes := object{"inputs": object{"parts": pieces[1:]}, "results": object{"pieces": pieces[1:]}}

	client.Push(cutList.BuildEdit(0, changes))

	assert.Equal(t, []testkit.Row{cutList.With(changes)}, client.PullAll())
}

func TestNULAndLoneSurrogatesAreReplaced(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	calculation := testkit.NewCalculation().With(object{
		"title": json.RawMessage(`"a\u0000b\ud83e"`), "inputs": json.RawMessage(`{"k\u0000":["\u0000\udc00"]}`),
	})

	client.InsertRows(calculation)

	stored := client.PullFields(calculation)
	assert.Equal(t, "a\uFFFDb\uFFFD", stored["title"])
	assert.Equal(t, object{"k\uFFFD": []any{"\uFFFD\uFFFD"}}, stored["inputs"])
}

func TestUnknownAndMissingNullableFieldsAreTolerated(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	job := testkit.NewJob()
	sent := job.With(object{"userId": "someone else", "version": 1})
	delete(sent.Fields, "clientId")

	client.InsertRows(sent)

	assert.Equal(t, []testkit.Row{job}, client.PullAll())
}

func TestUpdatedAtIsClampedToTheServersTime(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	job := testkit.NewJob().With(object{"updatedAt": "2999-01-01T00:00:00.000Z"})

	client.InsertRows(job)

	updatedAt, err := time.Parse(wire.TimestampLayout, client.PullFields(job)["updatedAt"].(string))
	require.NoError(t, err)
	assert.WithinDuration(t, server.Clock.Now(), updatedAt, time.Minute)
}

func TestReplayChangesNoContentButGivesANewVersion(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	job := testkit.NewJob()
	insert := job.BuildInsert()
	headVersion := client.Push(insert, job.BuildEdit(0, object{"notes": "edited"}))

	client.Push(insert)

	assert.Equal(t, []testkit.Row{job.With(object{"notes": "edited"})}, client.PullPage(headVersion).Rows)
}

func TestReplayWithinOneBatchChangesNoContent(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	job := testkit.NewJob()
	insert := job.BuildInsert()

	client.Push(insert, job.BuildEdit(0, object{"notes": "edited"}), insert)

	assert.Equal(t, []testkit.Row{job.With(object{"notes": "edited"})}, client.PullAll())
}

func TestVersionsIncreaseWhenTheServersClockGoesBack(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	headVersion := client.InsertRows(testkit.NewJob())
	server.Clock.Advance(-time.Hour)

	assert.Equal(t, headVersion+1, client.InsertRows(testkit.NewJob()))
}

func TestConcurrentEditsOfOneFieldAreAllKept(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	job := testkit.NewJob()
	client.InsertRows(job)
	notes := []string{"first", "second", "third", "fourth"}

	testkit.SendConcurrently(t, len(notes), func(index int) (testkit.Response, error) {
		return client.TrySend(http.MethodPost, "/sync/push", testkit.BuildPush(job.BuildEdit(index, object{"notes": notes[index]})))
	})

	assert.Equal(t, "fourth", client.PullFields(job)["notes"])
	assert.ElementsMatch(t, []object{{"notes": "first"}, {"notes": "second"}, {"notes": "third"}}, client.PullLosingValues())
}

func TestEmptyPushReturnsTheHeadVersion(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	headVersion := client.InsertRows(testkit.NewJob())

	response := client.Post("/sync/push", object{"lastHeadVersion": headVersion, "mutations": []any{}})

	assert.Equal(t, api.PushResponse{HeadVersion: headVersion, Results: []api.MutationResult{}}, testkit.Decode[api.PushResponse](response))
}

func TestPushRefusesMoreThanFiveHundredMutations(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	response := client.Post("/sync/push", testkit.BuildPush(testkit.BuildInserts(testkit.NewRows(501))...))

	response.RequireError(http.StatusRequestEntityTooLarge, "too_many_mutations")
}

func TestPushWithAnUnknownHeadVersionAppliesNothing(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	response := client.Post("/sync/push", object{"lastHeadVersion": 1, "mutations": []any{testkit.NewJob().BuildInsert()}})

	response.RequireError(http.StatusConflict, "unknown_sync_version")
	assert.Empty(t, client.PullAll())
}

func TestFirstAndLastDatesOfTheContractRoundTrip(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	const first, last = "0001-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z"
	entries := []testkit.Row{
		testkit.NewTimeEntry().With(object{"date": "0001-01-01", "startAt": first, "endAt": first}),
		testkit.NewTimeEntry().With(object{"date": "9999-12-31", "startAt": last, "endAt": last}),
	}

	client.InsertRows(entries...)

	assert.Equal(t, entries, client.PullAll())
}
