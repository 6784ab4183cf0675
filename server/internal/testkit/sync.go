package testkit

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/rowsync"
)

// Page is a decoded pull response.
type Page struct {
	Rows        []Row `json:"rows"`
	Cursor      int64 `json:"cursor"`
	HasMore     bool  `json:"hasMore"`
	HeadVersion int64 `json:"headVersion"`
}

// Push fails the test unless every mutation is accepted. It returns the head version.
func (c *Client) Push(mutations ...Object) int64 {
	c.tb.Helper()
	response := Decode[api.PushResponse](c.Post("/sync/push", BuildPush(mutations...)))
	require.Len(c.tb, response.Results, len(mutations))
	for _, result := range response.Results {
		if result.Status != http.StatusOK {
			c.tb.Fatalf("mutation was rejected with %s: %s", *result.Code, *result.Message)
		}
	}
	return response.HeadVersion
}

// InsertRows pushes any number of new rows, and returns the head version.
func (c *Client) InsertRows(rows ...Row) (headVersion int64) {
	c.tb.Helper()
	for mutations := range slices.Chunk(BuildInserts(rows), rowsync.MaxMutationCount) {
		headVersion = c.Push(mutations...)
	}
	return headVersion
}

// PullPage returns the page after since.
func (c *Client) PullPage(since int64) Page {
	c.tb.Helper()
	return Decode[Page](c.Get(fmt.Sprintf("/sync/pull?since=%d", since)))
}

// PullAll returns what a fresh install would receive.
func (c *Client) PullAll() []Row {
	c.tb.Helper()
	var rows []Row
	for page := (Page{HasMore: true}); page.HasMore; {
		page = c.PullPage(page.Cursor)
		rows = append(rows, page.Rows...)
	}
	return rows
}

// PullFields returns the server's fields of row.
func (c *Client) PullFields(row Row) Object {
	c.tb.Helper()
	rows := c.PullAll()
	index := slices.IndexFunc(rows, func(pulled Row) bool { return pulled.GetID() == row.GetID() })
	require.NotEqual(c.tb, -1, index, "the server has no row %s", row.GetID())
	return rows[index].Fields
}

// PullConflicts returns the account's conflicts.
func (c *Client) PullConflicts() []Row {
	c.tb.Helper()
	return slices.DeleteFunc(c.PullAll(), func(row Row) bool { return row.Table != "conflicts" })
}

// PullLosingValues returns the losingValues of each conflict.
func (c *Client) PullLosingValues() []Object {
	c.tb.Helper()
	var losingValues []Object
	for _, conflict := range c.PullConflicts() {
		losingValues = append(losingValues, conflict.Fields["losingValues"].(Object))
	}
	return losingValues
}
