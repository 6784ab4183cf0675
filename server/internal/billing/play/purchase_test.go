package play_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"storypole/server/api"
)

var yearlyPlan = object{"offerDetails": object{"basePlanId": "yearly"}}

func TestPurchaseIsGrantedAndAcknowledgedOnce(t *testing.T) {
	mock := startMockPlay(t)
	client, token := mock.signUpSubscriber()

	client.SubmitPurchase("play", token).RequireStatus(http.StatusOK)

	client.RequireEntitlement("pro", "monthly", "active")
	assert.Equal(t, new(api.StorePlay), client.GetEntitlement().Store)
	assert.Equal(t, []string{token}, mock.listAcknowledgedTokens())
}

func TestSubscriberCannotStartTheTrial(t *testing.T) {
	client, _ := startMockPlay(t).signUpSubscriber()

	client.Post("/billing/trial", nil).RequireError(http.StatusConflict, "trial_unavailable")
}

func TestUnusablePurchaseIsNeitherGrantedNorAcknowledged(t *testing.T) {
	mock := startMockPlay(t)
	client := mock.SignUp(t)
	testCases := map[string]struct {
		response       any
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"forged":            {http.StatusBadRequest, 422, "purchase_invalid"},
		"another-app":       {http.StatusNotFound, 422, "purchase_invalid"},
		"another-product":   {newSubscription(client, "ACTIVE", object{"productId": "other"}), 422, "purchase_invalid"},
		"../path":           {newSubscription(client, "ACTIVE", nil), 422, "purchase_invalid"},
		"expired":           {newSubscription(client, "EXPIRED", nil), 422, "purchase_expired"},
		"long-expired":      {http.StatusGone, 422, "purchase_expired"},
		"pending":           {newSubscription(client, "PENDING", nil), 409, "purchase_pending"},
		"pending-canceled":  {newSubscription(client, "PENDING_PURCHASE_CANCELED", nil), 422, "purchase_expired"},
		"unspecified":       {newSubscription(client, "UNSPECIFIED", nil), 503, "store_unavailable"},
		"store-failure":     {http.StatusInternalServerError, 503, "store_unavailable"},
		"lacking-authority": {http.StatusForbidden, 503, "store_unavailable"},
	}
	for token, testCase := range testCases {
		t.Log(token)
		mock.setResponse(token, testCase.response)

		client.SubmitPurchase("play", token).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
	assert.Equal(t, api.TierFree, client.GetEntitlement().Tier)
	assert.Empty(t, mock.listAcknowledgedTokens())
}

func TestPurchaseOfAnotherAccountIsRefused(t *testing.T) {
	mock := startMockPlay(t)
	buyer, token := mock.signUpSubscriber()
	otherUser := mock.SignUp(t)

	otherUser.SubmitPurchase("play", token).RequireError(http.StatusConflict, "purchase_owned_by_another_account")

	otherUser.RequireEntitlement("free", "none", "active")
	buyer.RequireEntitlement("pro", "monthly", "active")
}

func TestSweepRetriesAFailedAcknowledgement(t *testing.T) {
	mock := startMockPlay(t)
	client := mock.SignUp(t)
	mock.setResponse("token", newSubscription(client, "ACTIVE", nil))
	mock.setAcknowledgementDown(true)
	client.SubmitPurchase("play", "token").RequireError(http.StatusServiceUnavailable, "store_unavailable")
	client.RequireEntitlement("pro", "monthly", "active")
	mock.setAcknowledgementDown(false)

	mock.RunSweeps(t)

	assert.Equal(t, []string{"token"}, mock.listAcknowledgedTokens())
}

func TestSweepExpiresASubscriptionThatPlayHasForgotten(t *testing.T) {
	mock := startMockPlay(t)
	client, token := mock.signUpSubscriber()
	mock.setResponse(token, newSubscription(client, "ON_HOLD", nil))
	mock.notifyAbout(token).RequireStatus(http.StatusNoContent)
	mock.setResponse(token, http.StatusGone)

	mock.RunSweeps(t)

	client.RequireEntitlement("free", "none", "expired")
}

func TestSweepKeepsAPaidPeriodThatPlayDoesNotFind(t *testing.T) {
	mock := startMockPlay(t)
	client, token := mock.signUpSubscriber()
	mock.setResponse(token, http.StatusNotFound)
	mock.Clock.Advance(7 * day)

	err := mock.App.Handlers.Billing.RefreshStaleSubscriptions(t.Context())

	assert.ErrorContains(t, err, "Play has no purchase")
	client.RequireEntitlement("pro", "monthly", "active")
}

func TestPlanChangeRevokesTheReplacedToken(t *testing.T) {
	mock := startMockPlay(t)
	client, replacedToken := mock.signUpSubscriber()
	replacement := newSubscription(client, "ACTIVE", yearlyPlan)
	replacement["linkedPurchaseToken"] = replacedToken
	mock.setResponse("replacement", replacement)

	client.SubmitPurchase("play", "replacement").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, mock.CountRows(t, "subscriptions WHERE access_ends_at IS NOT NULL"))
	client.SubmitPurchase("play", replacedToken).RequireError(http.StatusUnprocessableEntity, "purchase_expired")
	client.RequireEntitlement("pro", "yearly", "active")
}
