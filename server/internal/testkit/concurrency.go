package testkit

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// SendConcurrently calls send from requestCount goroutines, and returns the statuses.
func SendConcurrently(tb testing.TB, requestCount int, send func(index int) (Response, error)) []int {
	tb.Helper()
	statuses := make([]int, requestCount)
	var group errgroup.Group
	for index := range statuses {
		group.Go(func() error {
			response, err := send(index)
			statuses[index] = response.Status
			return err
		})
	}
	require.NoError(tb, group.Wait())
	return statuses
}
