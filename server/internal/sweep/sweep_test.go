package sweep_test

import (
	"context"
	"crypto/rand"
	"log/slog"
	"sync/atomic"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/sweep"
	"storypole/server/internal/testkit"
)

// startRunner runs one sweep every second, and returns the number of its runs so far.
func startRunner(t *testing.T, redisURL string, result error) *atomic.Int32 {
	t.Helper()
	var runCount atomic.Int32
	countRun := func(context.Context) error {
		runCount.Add(1)
		return result
	}
	queue := "storypole_test:" + rand.Text()
	sweeps := []sweep.Sweep{{Name: "count_run", Schedule: "@every 1s", Run: countRun}}
	runner, err := sweep.NewRunner(redisURL, queue, sweeps, slog.New(slog.DiscardHandler))
	require.NoError(t, err)

	stopped := make(chan error)
	go func() { stopped <- runner.Run(t.Context()) }()
	t.Cleanup(func() {
		assert.NoError(t, <-stopped)
		deleteQueue(t, queue)
	})
	return &runCount
}

func deleteQueue(t *testing.T, queue string) {
	t.Helper()
	connection, err := asynq.ParseRedisURI(testkit.GetRedisURL())
	require.NoError(t, err)
	inspector := asynq.NewInspector(connection)
	defer inspector.Close()
	assert.NoError(t, inspector.DeleteQueue(queue, true))
}

func TestFailedSweepRunsAgainOnSchedule(t *testing.T) {
	runCount := startRunner(t, testkit.GetRedisURL(), assert.AnError)

	testkit.WaitUntil(t, "the sweep has run twice", func() bool { return runCount.Load() >= 2 })
}

func TestSweepsResumeAfterARedisOutage(t *testing.T) {
	redis := testkit.StartProxy(t, testkit.GetRedisURL())
	redis.Stop()
	runCount := startRunner(t, redis.URL, nil)
	testkit.WaitUntil(t, "the runner has failed to reach Redis", func() bool { return redis.CountRefusedConnections() > 0 })

	redis.Resume()

	testkit.WaitUntil(t, "the sweep has run", func() bool { return runCount.Load() >= 1 })
}
