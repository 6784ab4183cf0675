package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

const day = 24 * time.Hour

func TestNewAccountIsFreeWithTheTrialAvailable(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	entitlement := client.GetEntitlement()

	assert.Equal(t, api.Entitlement{
		UserID: client.User.ID, CheckedAt: entitlement.CheckedAt, Tier: "free", Plan: "none", Status: "active", IsTrialAvailable: true,
	}, entitlement)
}

func TestTrialLastsFourteenDays(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)

	entitlement := testkit.Decode[api.Entitlement](client.Post("/billing/trial", nil))

	trialEndsAt, err := time.Parse(time.RFC3339, *entitlement.TrialEndsAt)
	require.NoError(t, err)
	assert.WithinDuration(t, server.Clock.Now().Add(14*day), trialEndsAt, time.Minute)
	server.Clock.Advance(14*day - time.Hour)
	client.RequireEntitlement("trial", "none", "active")
	server.Clock.Advance(time.Hour)
	client.RequireEntitlement("free", "none", "expired")
}

func TestTrialStartsOnceUnderConcurrentRequests(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	statuses := testkit.SendConcurrently(t, 3, func(int) (testkit.Response, error) {
		return client.TrySend(http.MethodPost, "/billing/trial", nil)
	})

	assert.ElementsMatch(t, []int{200, 409, 409}, statuses)
}

func TestEndedTrialCannotStartAgain(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	client.Post("/billing/trial", nil).RequireStatus(http.StatusOK)
	server.Clock.Advance(15 * day)

	client.Post("/billing/trial", nil).RequireError(http.StatusConflict, "trial_unavailable")
}

func TestStoreWithoutCredentialsIsSwitchedOff(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	client.SubmitPurchase("play", "token").RequireError(http.StatusServiceUnavailable, "store_not_configured")
	client.Post("/billing/notifications/app-store", testkit.Object{"signedPayload": "payload"}).
		RequireError(http.StatusServiceUnavailable, "store_not_configured")
}

func TestPurchaseFromAnUnknownStoreIsInvalid(t *testing.T) {
	testkit.StartServer(t).SignUp(t).SubmitPurchase("web", "token").RequireError(http.StatusBadRequest, "invalid_request")
}
