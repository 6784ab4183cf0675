package rowsync_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"storypole/server/internal/testkit"
)

// insertLargeCalculation stores a row with 2 MB of JSON, and returns a small earlier state of it.
func insertLargeCalculation(client *testkit.Client) testkit.Row {
	small, large := testkit.NewCalculation(), object{"text": strings.Repeat("a", 1_000_000)}
	client.InsertRows(small.With(object{"inputs": large, "results": large}))
	return small
}

func TestSmallPushThatReadsTooMuchStoredJSONSucceedsWhenHalved(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	var renames []object
	for range 17 {
		renames = append(renames, insertLargeCalculation(client).BuildEdit(1, object{"title": "Renamed"}))
	}

	client.Post("/sync/push", testkit.BuildPush(renames...)).RequireError(http.StatusRequestEntityTooLarge, "too_many_mutations")

	client.Push(renames[:8]...)
}

func TestSmallPushThatWritesTooManyLargeConflictsAppliesNothing(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	live := insertLargeCalculation(client)
	deleted := live.With(object{"deletedAt": testkit.FormatMinute(1)})
	var mutations []object
	for range 17 {
		mutations = append(mutations, live.BuildDelete(1), deleted.BuildEdit(1, object{"deletedAt": nil}))
	}

	client.Post("/sync/push", testkit.BuildPush(mutations...)).RequireError(http.StatusRequestEntityTooLarge, "too_many_mutations")

	assert.Empty(t, client.PullConflicts())
}
