package main

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/testkit"
)

func TestBinaryRunsOutsideTheCheckout(t *testing.T) {
	client := newDeployment(t).startProcess(t).SignUp(t)
	rows := testkit.NewRows(10)

	client.InsertRows(rows...)

	assert.Equal(t, rows, client.PullAll())
	client.Get("/privacy").RequireStatus(http.StatusOK)
}

func TestBinaryHasNoDevRoutesFakeStoreOrCORS(t *testing.T) {
	client := newDeployment(t).startProcess(t).SignUp(t)
	client.Header.Set("Origin", "http://localhost:8081")

	client.Put("/dev/entitlement", testkit.Object{"tier": "pro"}).RequireError(http.StatusNotFound, "not_found")
	client.SubmitPurchase("play", "fake:yearly:1").RequireError(http.StatusServiceUnavailable, "store_not_configured")
	assert.Empty(t, client.Get("/account").Header.Get("Access-Control-Allow-Origin"))
}

func TestBinaryImportsNoDevOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	packages := strings.Fields(string(output))
	assert.Contains(t, packages, "storypole/server/internal/app")
	assert.NotContains(t, packages, "storypole/server/internal/testkit")
	assert.NotContains(t, string(output), "storypole/server/dev")
}

func TestBinaryRefusesToStartWithAWeakSecret(t *testing.T) {
	output, err := newDeployment(t).newCommand(t, "JWT_SECRET=secret").Output()

	require.Error(t, err)
	assert.Contains(t, string(output), "JWT_SECRET must be")
}

func TestBinaryLimitsLoginAttemptsWhileRedisIsDown(t *testing.T) {
	redis := testkit.StartProxy(t, testkit.GetRedisURL())
	redis.Stop()
	client := newDeployment(t).startProcess(t, "REDIS_URL="+redis.URL).SignUp(t)

	for range 10 {
		client.RequestLogin("incorrect").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}

	client.RequestLogin("incorrect").RequireError(http.StatusTooManyRequests, "rate_limited")
}
