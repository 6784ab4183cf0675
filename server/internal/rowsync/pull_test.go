package rowsync_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"storypole/server/internal/testkit"
)

func TestFirstPullOfANewAccountIsEmpty(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	assert.JSONEq(t, `{"rows":[],"cursor":0,"hasMore":false,"headVersion":0}`, string(client.Get("/sync/pull").Body))
}

func TestPagesFollowVersionOrderAcrossTables(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	rows := []testkit.Row{testkit.NewTimeEntry(), testkit.NewJob(), testkit.NewClientRow(), testkit.NewTimeEntry()}
	headVersion := client.InsertRows(rows...)

	first := testkit.Decode[testkit.Page](client.Get("/sync/pull?limit=2"))
	second := testkit.Decode[testkit.Page](client.Get(fmt.Sprintf("/sync/pull?limit=2&since=%d", first.Cursor)))

	assert.Equal(t, testkit.Page{Rows: rows[:2], Cursor: headVersion - 2, HasMore: true, HeadVersion: headVersion}, first)
	assert.Equal(t, testkit.Page{Rows: rows[2:], Cursor: headVersion, HasMore: false, HeadVersion: headVersion}, second)
}

func TestPullAtTheHeadKeepsItsCursor(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	headVersion := client.InsertRows(testkit.NewJob())

	assert.Equal(t, testkit.Page{Rows: []testkit.Row{}, Cursor: headVersion, HeadVersion: headVersion}, client.PullPage(headVersion))
}

func TestRowPushedLateReachesADeviceThatPulledSinceItsEdit(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	client.InsertRows(testkit.NewJob().With(object{"updatedAt": testkit.FormatMinute(300)}))
	cursor := client.PullPage(0).Cursor
	editedOffline := testkit.NewTimeEntry()

	client.InsertRows(editedOffline)

	assert.Equal(t, []testkit.Row{editedOffline}, client.PullPage(cursor).Rows)
}

func TestPageOfLargeRowsEndsAtAboutFourMebibytes(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	large := object{"text": strings.Repeat("a", 900_000)}
	for range 4 {
		client.InsertRows(testkit.NewCalculation().With(object{"inputs": large, "results": large}))
	}

	page := client.PullPage(0)

	assert.Len(t, page.Rows, 3)
	assert.True(t, page.HasMore)
}

func TestPullAcceptsOnlyHeadVersionsThatWereIssued(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	earlierHead := client.InsertRows(testkit.NewJob(), testkit.NewJob())
	latestHead := client.InsertRows(testkit.NewJob())
	pullWithHead := func(version int64) testkit.Response {
		return client.Get(fmt.Sprintf("/sync/pull?lastHeadVersion=%d", version))
	}

	pullWithHead(earlierHead).RequireStatus(http.StatusOK)
	pullWithHead(latestHead).RequireStatus(http.StatusOK)
	pullWithHead(earlierHead-1).RequireError(http.StatusConflict, "unknown_sync_version")
	pullWithHead(latestHead+1).RequireError(http.StatusConflict, "unknown_sync_version")
}

func TestPullRejectsInvalidParameters(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	for _, query := range []string{"since=-1", "since=2025-03-03", "lastHeadVersion=-1", "limit=0", "limit=5001"} {
		client.Get("/sync/pull?"+query).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestConflictPrecedesTheRowThatReplacesItsValue(t *testing.T) {
	client, job := testkit.StartServer(t).SignUp(t), testkit.NewJob()
	cursor := client.Push(job.BuildInsert(), job.BuildEdit(1, object{"notes": "Losing notes"}))

	client.Push(job.BuildEdit(2, object{"notes": "Winning notes"}))

	page := testkit.Decode[testkit.Page](client.Get(fmt.Sprintf("/sync/pull?limit=1&since=%d", cursor)))
	assert.Equal(t, object{"notes": "Losing notes"}, page.Rows[0].Fields["losingValues"])
}
