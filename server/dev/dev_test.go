package main

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/app"
	"storypole/server/internal/config"
	"storypole/server/internal/testkit"
)

func startDevServer(t *testing.T) *testkit.Server {
	t.Helper()
	server := testkit.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) { addStandIns(dependencies) })
	addRoutes(server.App)
	return server
}

func TestMissingDatabaseIsCreated(t *testing.T) {
	existingURL := testkit.CreateDatabase(t)
	missingURL := testkit.ParseURL(t, existingURL)
	missingURL.Path += "_dev"

	for range 2 {
		require.NoError(t, createDatabaseIfMissing(t.Context(), missingURL.String()))
	}

	_, err := testkit.ConnectToDatabase(t, existingURL).Exec(t.Context(), "DROP DATABASE "+missingURL.Path[1:]+" WITH (FORCE)")
	assert.NoError(t, err)
}

func TestBrowserPreviewMaySendABearerToken(t *testing.T) {
	client := startDevServer(t).NewClient(t)
	client.Header.Set("Origin", "http://localhost:8081")

	preflight := client.Send(http.MethodOptions, "/sync/push", nil).RequireStatus(http.StatusNoContent)

	assert.Contains(t, preflight.Header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestFakeStoreAcceptsOnlyItsOwnTokens(t *testing.T) {
	client := startDevServer(t).SignUp(t)

	client.SubmitPurchase("app_store", "fake:weekly:1").RequireError(http.StatusUnprocessableEntity, "purchase_invalid")
	client.SubmitPurchase("app_store", "fake:yearly:1").RequireStatus(http.StatusOK)

	client.RequireEntitlement("pro", "yearly", "active")
}

func TestEntitlementRouteSetsEachState(t *testing.T) {
	client := startDevServer(t).SignUp(t)

	for _, state := range []api.Entitlement{
		{Tier: "trial", Plan: "none", Status: "active"},
		{Tier: "pro", Plan: "yearly", Status: "active"},
		{Tier: "pro", Plan: "monthly", Status: "canceled"},
		{Tier: "pro", Plan: "monthly", Status: "past_due"},
		{Tier: "free", Plan: "monthly", Status: "past_due"},
		{Tier: "free", Plan: "none", Status: "expired"},
		{Tier: "free", Plan: "none", Status: "active", IsTrialAvailable: true},
	} {
		client.Put("/dev/entitlement", state).RequireStatus(http.StatusOK)

		client.RequireEntitlement(state.Tier, state.Plan, state.Status)
	}
}

func TestRestoreReturnsOneAccountToItsBackup(t *testing.T) {
	server := startDevServer(t)
	client, otherUser := server.SignUp(t), server.SignUp(t)
	client.InsertRows(testkit.NewRows(10)...)
	backedUpPage, laterClipID := client.PullPage(0), uuid.NewString()
	client.Post("/dev/backup", nil).RequireStatus(http.StatusNoContent)
	laterHead := client.InsertRows(testkit.NewJob())
	client.UploadClip(laterClipID, testkit.NewClip(100)).RequireStatus(http.StatusNoContent)
	otherUser.InsertRows(testkit.NewJob())

	client.Post("/dev/restore", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, backedUpPage, client.PullPage(0))
	client.Get(fmt.Sprintf("/sync/pull?lastHeadVersion=%d", laterHead)).RequireError(http.StatusConflict, "unknown_sync_version")
	client.Get("/audio/"+laterClipID).RequireError(http.StatusNotFound, "not_found")
	assert.Len(t, otherUser.PullAll(), 1)
}
