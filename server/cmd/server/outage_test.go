package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/testkit"
)

func TestKillInMidPushLosesNothing(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startProcess(t)
	client, rows := server.SignUp(t), testkit.NewRows(200)
	client.InsertRows(rows[:100]...)
	outbox := testkit.BuildInserts(rows[100:])
	push := deployment.startPausedPush(t, client, outbox)

	require.NoError(t, server.command.Process.Kill())

	require.Zero(t, <-push.status)
	push.resume()
	client = client.SwitchTo(deployment.startProcess(t).Endpoint)
	assert.Equal(t, rows[:100], client.PullAll())
	client.Push(outbox...)
	assert.Equal(t, rows, client.PullAll())
}

func TestSIGTERMLetsAPushFinish(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startProcess(t)
	client := server.SignUp(t)
	socket := client.OpenSocket()
	push := deployment.startPausedPush(t, client, testkit.BuildInserts(testkit.NewRows(10)))

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	socket.RequireClose(websocket.CloseGoingAway)
	push.resume()
	assert.Equal(t, http.StatusOK, <-push.status)
	assert.NoError(t, server.command.Wait())
}

func TestPostgreSQLOutageInMidPushLosesNothing(t *testing.T) {
	deployment := newDeployment(t)
	postgres := testkit.StartProxy(t, deployment.databaseURL)
	server := deployment.startProcess(t, "DATABASE_URL="+postgres.URL)
	client, rows := server.SignUp(t), testkit.NewRows(200)
	client.InsertRows(rows[:100]...)
	outbox := testkit.BuildInserts(rows[100:])
	push := deployment.startPausedPush(t, client, outbox)

	postgres.Stop()

	assert.Equal(t, http.StatusServiceUnavailable, <-push.status)
	push.resume()
	postgres.Resume()
	server.waitUntilHealthy(t)
	client.Push(outbox...)
	assert.Equal(t, rows, client.PullAll())
}

func TestPostgreSQLOutageDoesNotSignAnyoneOut(t *testing.T) {
	deployment := newDeployment(t)
	postgres := testkit.StartProxy(t, deployment.databaseURL)
	client := deployment.startProcess(t, "DATABASE_URL="+postgres.URL).SignUp(t)

	postgres.Stop()

	client.Get("/sync/pull").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	client.Get("/healthz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	client.DialSocket().RequireClose(websocket.CloseTryAgainLater)
}

func TestRedisOutageLeavesSignInAndSyncWorking(t *testing.T) {
	redis := testkit.StartProxy(t, testkit.GetRedisURL())
	server := newDeployment(t).startProcess(t, "REDIS_URL="+redis.URL)
	redis.Stop()
	testkit.WaitUntil(t, "the server has failed to reach Redis", func() bool { return redis.CountRefusedConnections() > 0 })

	client, rows := server.SignUp(t), testkit.NewRows(10)
	otherDevice := client.LogInAgain()
	socket := otherDevice.OpenSocket()
	client.InsertRows(rows...)

	socket.RequirePullEvent()
	assert.Equal(t, rows, otherDevice.PullAll())
}
