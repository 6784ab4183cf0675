package play_test

import (
	"crypto/rand"
	"crypto/rsa"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

func TestNotificationAppliesTheSubscriptionsCurrentState(t *testing.T) {
	mock := startMockPlay(t)
	testCases := []struct {
		state          string
		itemChanges    object
		expectedTier   api.Tier
		expectedPlan   api.Plan
		expectedStatus api.EntitlementStatus
	}{
		{"ACTIVE", object{"offerPhase": object{"freeTrial": object{}}}, "trial", "monthly", "active"},
		{"CANCELED", nil, "pro", "monthly", "canceled"},
		{"CANCELED", object{"expiryTime": time.Now().Add(-day)}, "free", "none", "expired"},
		{"IN_GRACE_PERIOD", nil, "pro", "monthly", "past_due"},
		{"ON_HOLD", nil, "free", "monthly", "past_due"},
		{"PAUSED", nil, "free", "none", "expired"},
		{"EXPIRED", nil, "free", "none", "expired"},
		{"PENDING", yearlyPlan, "pro", "monthly", "active"},
	}
	for _, testCase := range testCases {
		t.Log(testCase.state)
		client, token := mock.signUpSubscriber()
		mock.setResponse(token, newSubscription(client, testCase.state, testCase.itemChanges))

		mock.notifyAbout(token).RequireStatus(http.StatusNoContent)

		client.RequireEntitlement(testCase.expectedTier, testCase.expectedPlan, testCase.expectedStatus)
	}
}

func TestVoidedPurchaseLosesAccess(t *testing.T) {
	mock := startMockPlay(t)
	client, token := mock.signUpSubscriber()
	mock.setResponse(token, newSubscription(client, "EXPIRED", nil))

	mock.sendNotification(mock.newPushClient(mock.key, nil), buildNotification("voidedPurchaseNotification", token)).
		RequireStatus(http.StatusNoContent)

	client.RequireEntitlement("free", "none", "expired")
}

func TestDuplicateNotificationOfAPlayStoreResubscriptionGrantsAndAcknowledgesOnce(t *testing.T) {
	mock := startMockPlay(t)
	client := mock.SignUp(t)
	subscription := newSubscription(client, "ACTIVE", yearlyPlan)
	subscription["outOfAppPurchaseContext"] = object{"expiredExternalAccountIdentifiers": subscription["externalAccountIdentifiers"]}
	delete(subscription, "externalAccountIdentifiers")
	mock.setResponse("token", subscription)

	for range 2 {
		mock.notifyAbout("token").RequireStatus(http.StatusNoContent)
	}

	client.RequireEntitlement("pro", "yearly", "active")
	assert.Equal(t, []string{"token"}, mock.listAcknowledgedTokens())
}

func TestNotificationFailsWhilePlayIsDownSoThatItIsDeliveredAgain(t *testing.T) {
	mock := startMockPlay(t)
	mock.setResponse("token", http.StatusServiceUnavailable)

	mock.notifyAbout("token").RequireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestIrrelevantNotificationIsAccepted(t *testing.T) {
	mock := startMockPlay(t)
	mock.setResponse("unavailable", http.StatusServiceUnavailable)

	for _, notification := range []object{
		{"packageName": packageName, "testNotification": object{"version": "1.0"}},
		{"packageName": "com.example.other", "subscriptionNotification": object{"purchaseToken": "unavailable"}},
		buildNotification("subscriptionNotification", "unknown"),
	} {
		mock.sendNotification(mock.newPushClient(mock.key, nil), notification).RequireStatus(http.StatusNoContent)
	}
}

func TestNotificationRequiresGooglesTokenForThePushAccount(t *testing.T) {
	mock := startMockPlay(t)
	otherKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)

	for name, client := range map[string]*testkit.Client{
		"no token":         mock.NewClient(t),
		"session token":    mock.SignUp(t),
		"another key":      mock.newPushClient(otherKey, nil),
		"another issuer":   mock.newPushClient(mock.key, object{"iss": "https://issuer.test"}),
		"another audience": mock.newPushClient(mock.key, object{"aud": "other"}),
		"another account":  mock.newPushClient(mock.key, object{"email": "other@storypole.test"}),
		"unverified email": mock.newPushClient(mock.key, object{"email_verified": false}),
		"expired":          mock.newPushClient(mock.key, object{"exp": time.Now().Add(-time.Hour).Unix()}),
	} {
		t.Log(name)
		mock.sendNotification(client, buildNotification("subscriptionNotification", "token")).
			RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func BenchmarkPlay(b *testing.B) {
	testkit.BenchmarkAtScales(b, benchmarkRoutes)
}

func benchmarkRoutes(b *testing.B, scale int) {
	b.Helper()
	mock := startMockPlay(b)
	client, token := mock.signUpSubscriber()
	mock.SeedDatabase(b, client, scale)
	pushClient := mock.newPushClient(mock.key, nil)

	testkit.BenchmarkRequest(b, "POST /billing/purchases", func() testkit.Response { return client.SubmitPurchase("play", token) })
	testkit.BenchmarkRequest(b, "POST /billing/notifications/play", func() testkit.Response {
		return mock.sendNotification(pushClient, buildNotification("subscriptionNotification", token))
	})
}
