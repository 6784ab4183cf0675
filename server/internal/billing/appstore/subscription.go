package appstore

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"storypole/server/api"
	"storypole/server/internal/billing"
	"storypole/server/internal/digest"
)

const apiTokenLifetime = 5 * time.Minute

// The statuses of the App Store Server API that leave a subscription alive. 2 is expired and 5 revoked.
const (
	statusActive       = 1
	statusBillingRetry = 3
	statusGracePeriod  = 4
)

type lastTransaction struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

type renewalInfo struct {
	signedPayload
	AutoRenewStatus        int   `json:"autoRenewStatus"`
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// FetchSubscription implements billing.Store. Apple has signed every purchase that reaches it, so
// each failure, even a 404, is one to retry.
func (s *Store) FetchSubscription(ctx context.Context, purchase billing.Purchase) (billing.Subscription, error) {
	last, err := s.fetchLastTransaction(ctx, purchase)
	if err != nil {
		return billing.Subscription{}, err
	}
	current, err := s.verifyTransaction(last.SignedTransactionInfo)
	if err != nil {
		return billing.Subscription{}, billing.NewUnavailableError(fmt.Errorf("verify signedTransactionInfo: %w", err))
	}
	var renewal renewalInfo
	if err := s.verifyJWS(last.SignedRenewalInfo, &renewal); err != nil {
		return billing.Subscription{}, billing.NewUnavailableError(fmt.Errorf("verify signedRenewalInfo: %w", err))
	}
	// If the API lags behind a payment, its plan, expiry and account are those of the previous one.
	if current.getPurchase().PurchasedAt.Before(purchase.PurchasedAt) {
		return billing.Subscription{}, billing.NewUnavailableError(errors.New("the API does not list the transaction yet"))
	}
	return buildSubscription(last.Status, current, renewal), nil
}

func (s *Store) fetchLastTransaction(ctx context.Context, purchase billing.Purchase) (lastTransaction, error) {
	request, err := s.newStatusRequest(ctx, purchase)
	if err != nil {
		return lastTransaction{}, fmt.Errorf("build App Store request: %w", err)
	}
	var response struct {
		Data []struct {
			LastTransactions []lastTransaction `json:"lastTransactions"`
		} `json:"data"`
	}
	if _, err := billing.CallStore(s.client, request, &response); err != nil {
		return lastTransaction{}, err
	}
	for _, group := range response.Data {
		for _, last := range group.LastTransactions {
			if last.OriginalTransactionID == purchase.ID {
				return last, nil
			}
		}
	}
	return lastTransaction{}, billing.NewUnavailableError(errors.New("the API does not list the subscription"))
}

func (s *Store) newStatusRequest(ctx context.Context, purchase billing.Purchase) (*http.Request, error) {
	baseURL := s.endpoints.ProductionURL
	if purchase.IsSandbox {
		baseURL = s.endpoints.SandboxURL
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet,
		baseURL+"/inApps/v1/subscriptions/"+url.PathEscape(purchase.ID), nil)
	if err != nil {
		return nil, err
	}

	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": s.credentials.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": s.credentials.BundleID,
	})
	token.Header["kid"] = s.credentials.KeyID
	signedToken, err := token.SignedString(s.privateKey)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+signedToken)
	return request, nil
}

func buildSubscription(status int, current transaction, renewal renewalInfo) billing.Subscription {
	expiresAt := time.UnixMilli(current.ExpiresDate)
	subscription := billing.Subscription{
		ProductID:    current.ProductID,
		Plan:         planByProductID[current.ProductID],
		Status:       api.EntitlementStatusExpired,
		IsFreePeriod: status == statusActive && current.OfferDiscountType == "FREE_TRIAL",
		IsSandbox:    current.Environment == sandboxEnvironment,
		PeriodEndsAt: expiresAt,
	}
	if current.AppAccountToken != "" {
		subscription.AccountHash = digest.HashText(strings.ToLower(current.AppAccountToken))
	}
	if current.RevocationDate != 0 {
		return subscription
	}

	switch status {
	case statusActive:
		subscription.Status, subscription.AccessEndsAt = api.EntitlementStatusActive, &expiresAt
		if renewal.AutoRenewStatus == 0 {
			subscription.Status = api.EntitlementStatusCanceled
		}
	case statusGracePeriod:
		subscription.Status = api.EntitlementStatusPastDue
		subscription.AccessEndsAt = new(time.UnixMilli(renewal.GracePeriodExpiresDate))
	case statusBillingRetry:
		subscription.Status = api.EntitlementStatusPastDue
	}
	return subscription
}
