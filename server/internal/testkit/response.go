package testkit

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"storypole/server/api"
)

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// RequireStatus fails the test unless the response has status.
func (r Response) RequireStatus(status int) Response {
	r.tb.Helper()
	if r.Status != status {
		r.tb.Fatalf("status is %d, expected %d; body: %s", r.Status, status, r.Body)
	}
	return r
}

// RequireError fails the test unless the response is an error with status and code.
func (r Response) RequireError(status int, code api.ErrorCode) {
	r.tb.Helper()
	var body api.Error
	require.NoError(r.tb, json.Unmarshal(r.RequireStatus(status).Body, &body))
	require.Equal(r.tb, code, body.Code, body.Message)
}

// Decode returns the body of a successful response.
func Decode[T any](response Response) T {
	response.tb.Helper()
	require.Less(response.tb, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body T
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}
