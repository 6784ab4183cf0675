// Package play implements billing.Store with the Google Play Developer API and Pub/Sub push.
package play

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/billing"
	"storypole/server/internal/config"
)

const publisherScope = "https://www.googleapis.com/auth/androidpublisher"

// A token is opaque, but it becomes a path segment and an index key.
var tokenPattern = regexp.MustCompile(`^[^./\x00-\x20][^/\x00-\x20]{0,999}$`)

// Endpoints says where Google's services are. The service account's key file gives the token URL.
type Endpoints struct {
	PublisherURL   string
	SigningKeysURL string
}

// GoogleEndpoints are the real ones.
var GoogleEndpoints = Endpoints{
	PublisherURL:   "https://androidpublisher.googleapis.com",
	SigningKeysURL: "https://www.googleapis.com/oauth2/v3/certs",
}

// Store is Google Play.
type Store struct {
	credentials  config.Play
	purchasesURL string
	client       *http.Client
	signingKeys  *signingKeyCache
}

// New parses the credentials' service account key.
func New(credentials config.Play, endpoints Endpoints) (*Store, error) {
	serviceAccount, err := google.JWTConfigFromJSON([]byte(credentials.ServiceAccountKey), publisherScope)
	if err != nil {
		return nil, fmt.Errorf("parse PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	plainClient := &http.Client{Timeout: billing.StoreTimeout}
	authorizedClient := serviceAccount.Client(context.WithValue(context.Background(), oauth2.HTTPClient, plainClient))
	authorizedClient.Timeout = billing.StoreTimeout
	return &Store{
		credentials:  credentials,
		purchasesURL: endpoints.PublisherURL + "/androidpublisher/v3/applications/" + credentials.PackageName + "/purchases",
		client:       authorizedClient,
		signingKeys:  &signingKeyCache{url: endpoints.SigningKeysURL, client: plainClient},
	}, nil
}

// ResolveToken implements billing.Store. Only fetching the subscription shows whether token is genuine.
func (s *Store) ResolveToken(token string) (billing.Purchase, error) {
	if !tokenPattern.MatchString(token) {
		return billing.Purchase{}, apperror.New(api.ErrorCodePurchaseInvalid, "token is not a Play purchase token")
	}
	return billing.Purchase{ID: token}, nil
}

// FetchSubscription implements billing.Store.
func (s *Store) FetchSubscription(ctx context.Context, purchase billing.Purchase) (billing.Subscription, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet,
		s.purchasesURL+"/subscriptionsv2/tokens/"+url.PathEscape(purchase.ID), nil)
	if err != nil {
		return billing.Subscription{}, fmt.Errorf("build Play request: %w", err)
	}
	var response subscriptionPurchase
	status, err := billing.CallStore(s.client, request, &response)
	switch {
	case status == http.StatusBadRequest || status == http.StatusNotFound:
		return billing.Subscription{}, apperror.New(api.ErrorCodePurchaseInvalid, "Play has no purchase of this app with this token")
	case status == http.StatusGone:
		return billing.Subscription{}, apperror.New(api.ErrorCodePurchaseExpired, "the subscription expired more than 60 days ago")
	case err != nil:
		return billing.Subscription{}, err
	default:
		return response.buildSubscription()
	}
}

// AcknowledgePurchase implements billing.Store. Google refunds a purchase that is still
// unacknowledged after three days.
func (s *Store) AcknowledgePurchase(ctx context.Context, subscription billing.Subscription) error {
	acknowledgeURL := fmt.Sprintf("%s/subscriptions/%s/tokens/%s:acknowledge",
		s.purchasesURL, subscription.ProductID, url.PathEscape(subscription.PurchaseID))
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, acknowledgeURL, strings.NewReader("{}"))
	if err != nil {
		return fmt.Errorf("build Play request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	_, err = billing.CallStore(s.client, request, nil)
	return err
}
