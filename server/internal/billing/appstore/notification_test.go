package appstore_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

func TestNotificationAppliesTheSubscriptionsCurrentState(t *testing.T) {
	mock := startMockAppStore(t)
	yesterday, nextWeek := time.Now().Add(-day).UnixMilli(), time.Now().Add(7*day).UnixMilli()
	lapsed := object{"expiresDate": yesterday}
	testCases := map[string]struct {
		status                      int
		transactionChanges, renewal object
		expectedTier                api.Tier
		expectedPlan                api.Plan
		expectedStatus              api.EntitlementStatus
	}{
		"upgraded":           {1, object{"productId": "storypole.pro.yearly"}, nil, "pro", "yearly", "active"},
		"introductory trial": {1, object{"offerDiscountType": "FREE_TRIAL"}, nil, "trial", "monthly", "active"},
		"renewal turned off": {1, nil, object{"autoRenewStatus": 0}, "pro", "monthly", "canceled"},
		"grace period":       {4, lapsed, object{"gracePeriodExpiresDate": nextWeek}, "pro", "monthly", "past_due"},
		"grace period over":  {4, lapsed, object{"gracePeriodExpiresDate": yesterday}, "free", "monthly", "past_due"},
		"billing retry":      {3, lapsed, nil, "free", "monthly", "past_due"},
		"expired":            {2, lapsed, nil, "free", "none", "expired"},
		"revoked":            {5, nil, nil, "free", "none", "expired"},
		"refunded":           {1, object{"revocationDate": yesterday}, nil, "free", "none", "expired"},
	}
	for name, testCase := range testCases {
		t.Log(name)
		client, transaction := mock.signUpSubscriber()
		mock.setStatus(testCase.status, mergeObjects(transaction, testCase.transactionChanges), testCase.renewal)

		mock.notifyAbout(transaction)

		client.RequireEntitlement(testCase.expectedTier, testCase.expectedPlan, testCase.expectedStatus)
	}
}

func TestLateAndDuplicateNotificationsCannotUndoARefund(t *testing.T) {
	mock := startMockAppStore(t)
	client, transaction := mock.signUpSubscriber()
	refunded := mergeObjects(transaction, object{"revocationDate": time.Now().UnixMilli()})
	mock.setStatus(5, refunded, nil)

	for _, notified := range []object{refunded, transaction, transaction} {
		mock.notifyAbout(notified)
	}

	client.RequireEntitlement("free", "none", "expired")
}

func TestRefundOfAnOlderTransactionKeepsAccess(t *testing.T) {
	mock := startMockAppStore(t)
	client, transaction := mock.signUpSubscriber()

	mock.notifyAbout(mergeObjects(transaction, object{"purchaseDate": time.Now().Add(-60 * day).UnixMilli(), "revocationDate": 1}))

	client.RequireEntitlement("pro", "monthly", "active")
}

func TestNotificationGrantsAPurchaseThatTheAppNeverSubmitted(t *testing.T) {
	mock := startMockAppStore(t)
	client := mock.SignUp(t)
	transaction := newTransaction(client.User.ID)
	mock.setStatus(1, transaction, nil)

	mock.notifyAbout(transaction)

	client.RequireEntitlement("pro", "monthly", "active")
}

func TestNotificationForAnUnknownAccountStoresNothing(t *testing.T) {
	mock := startMockAppStore(t)
	transaction := newTransaction(uuid.NewString())
	mock.setStatus(1, transaction, nil)

	mock.notifyAbout(transaction)

	assert.Zero(t, mock.CountRows(t, "subscriptions"))
}

func TestNotificationWithoutATransactionIsAccepted(t *testing.T) {
	mock := startMockAppStore(t)

	mock.sendNotification(mock.chain, object{"notificationType": "TEST", "data": object{"bundleId": bundleID}}).
		RequireStatus(http.StatusNoContent)
}

func TestForgedOrForeignNotificationIsRefused(t *testing.T) {
	mock := startMockAppStore(t)
	forger, transaction := generateChain(t), newTransaction("")

	mock.sendNotification(forger, mock.buildNotification(transaction, nil)).RequireError(http.StatusBadRequest, "notification_invalid")
	for _, dataChanges := range []object{
		{"signedTransactionInfo": forger.signPayload(t, transaction)},
		{"bundleId": "com.example.other"},
		{"appAppleId": appAppleID + 1},
	} {
		mock.sendNotification(mock.chain, mock.buildNotification(transaction, dataChanges)).
			RequireError(http.StatusBadRequest, "notification_invalid")
	}
}

func TestSweepFindsARenewalWhoseNotificationWasLost(t *testing.T) {
	mock := startMockAppStore(t)
	client, transaction := mock.signUpSubscriber()
	mock.setStatus(1, mergeObjects(transaction, object{"expiresDate": time.Now().Add(60 * day).UnixMilli()}), nil)
	mock.Clock.Advance(31 * day)

	mock.RunSweeps(t)

	client.RequireEntitlement("pro", "monthly", "active")
}

func TestSweepFindsARefundWhoseNotificationWasLost(t *testing.T) {
	mock := startMockAppStore(t)
	client, transaction := mock.signUpSubscriber()
	mock.setStatus(5, mergeObjects(transaction, object{"revocationDate": time.Now().UnixMilli()}), nil)
	mock.Clock.Advance(7 * day)

	mock.RunSweeps(t)

	client.RequireEntitlement("free", "none", "expired")
}

func TestOlderFetchDoesNotReplaceANewerOne(t *testing.T) {
	mock := startMockAppStore(t)
	client, transaction := mock.signUpSubscriber()
	mock.setStatus(2, transaction, nil)
	mock.Clock.Advance(-time.Hour)

	mock.notifyAbout(transaction)

	client.RequireEntitlement("pro", "monthly", "active")
}

func BenchmarkAppStore(b *testing.B) {
	testkit.BenchmarkAtScales(b, benchmarkRoutes)
}

func benchmarkRoutes(b *testing.B, scale int) {
	b.Helper()
	mock := startMockAppStore(b)
	client, transaction := mock.signUpSubscriber()
	mock.SeedDatabase(b, client, scale)
	token := mock.chain.signPayload(b, transaction)
	notification := object{"signedPayload": mock.chain.signPayload(b, mock.buildNotification(transaction, nil))}

	testkit.BenchmarkRequest(b, "POST /billing/purchases", func() testkit.Response { return client.SubmitPurchase("app_store", token) })
	testkit.BenchmarkRequest(b, "POST /billing/notifications/app-store", func() testkit.Response {
		return client.Post("/billing/notifications/app-store", notification)
	})
}
