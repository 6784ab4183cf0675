// Package appstore implements billing.Store with the App Store Server API and Notifications V2.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/billing"
	"storypole/server/internal/config"
)

const (
	productionEnvironment = "Production"
	sandboxEnvironment    = "Sandbox"
)

var planByProductID = map[string]api.Plan{
	"storypole.pro.monthly": api.PlanMonthly,
	"storypole.pro.yearly":  api.PlanYearly,
}

// Endpoints says where the API is, and which root its signatures chain to.
type Endpoints struct {
	ProductionURL      string
	SandboxURL         string
	RootCertificatePEM []byte
}

// AppleEndpoints are the real ones.
var AppleEndpoints = Endpoints{
	ProductionURL:      "https://api.storekit.apple.com",
	SandboxURL:         "https://api.storekit-sandbox.apple.com",
	RootCertificatePEM: appleRootCertificate,
}

// Store is the App Store.
type Store struct {
	credentials config.AppStore
	endpoints   Endpoints
	privateKey  *ecdsa.PrivateKey
	roots       *x509.CertPool
	client      *http.Client
}

type transaction struct {
	signedPayload
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	AppAccountToken       string `json:"appAccountToken"`
	Environment           string `json:"environment"`
	OfferDiscountType     string `json:"offerDiscountType"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type notificationPayload struct {
	signedPayload
	Data *struct {
		BundleID              string `json:"bundleId"`
		AppAppleID            int64  `json:"appAppleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

// New parses the credentials' private key.
func New(credentials config.AppStore, endpoints Endpoints) (*Store, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(credentials.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM(endpoints.RootCertificatePEM) {
		return nil, errors.New("RootCertificatePEM holds no certificate")
	}
	client := &http.Client{Timeout: billing.StoreTimeout}
	return &Store{credentials: credentials, endpoints: endpoints, privateKey: privateKey, roots: roots, client: client}, nil
}

// ResolveToken implements billing.Store. token is a signed transaction.
func (s *Store) ResolveToken(token string) (billing.Purchase, error) {
	verified, err := s.verifyTransaction(token)
	if err != nil {
		return billing.Purchase{}, apperror.New(api.ErrorCodePurchaseInvalid, "the signed transaction is invalid: %v", err)
	}
	return verified.getPurchase(), nil
}

// ResolveNotification implements billing.Store. The payload is the notification's signedPayload.
func (s *Store) ResolveNotification(_ context.Context, notification billing.Notification) (billing.Purchase, error) {
	purchase, err := s.verifyNotification(string(notification.Payload))
	if err != nil {
		return billing.Purchase{}, apperror.New(api.ErrorCodeNotificationInvalid, "signedPayload is invalid: %v", err)
	}
	return purchase, nil
}

// AcknowledgePurchase implements billing.Store. It does nothing: the app finishes the transaction.
func (s *Store) AcknowledgePurchase(context.Context, billing.Subscription) error { return nil }

func (s *Store) verifyNotification(signed string) (billing.Purchase, error) {
	var payload notificationPayload
	if err := s.verifyJWS(signed, &payload); err != nil {
		return billing.Purchase{}, err
	}
	data := payload.Data
	if data == nil || data.SignedTransactionInfo == "" {
		return billing.Purchase{}, nil
	}
	// Sandbox notifications need not carry an appAppleId.
	isForeignAppID := data.Environment == productionEnvironment && data.AppAppleID != s.credentials.AppAppleID
	if data.BundleID != s.credentials.BundleID || isForeignAppID {
		return billing.Purchase{}, fmt.Errorf("bundleId %q with appAppleId %d is another app", data.BundleID, data.AppAppleID)
	}
	verified, err := s.verifyTransaction(data.SignedTransactionInfo)
	if err != nil {
		return billing.Purchase{}, err
	}
	return verified.getPurchase(), nil
}

func (s *Store) verifyTransaction(signed string) (transaction, error) {
	var payload transaction
	if err := s.verifyJWS(signed, &payload); err != nil {
		return transaction{}, err
	}
	switch {
	case payload.BundleID != s.credentials.BundleID:
		return transaction{}, fmt.Errorf("bundleId %q is another app", payload.BundleID)
	case planByProductID[payload.ProductID] == "":
		return transaction{}, fmt.Errorf("productId %q is not a Storypole plan", payload.ProductID)
	// App Review buys in the sandbox against the production server.
	case payload.Environment != productionEnvironment && payload.Environment != sandboxEnvironment:
		return transaction{}, fmt.Errorf("environment %q is neither Production nor Sandbox", payload.Environment)
	default:
		return payload, nil
	}
}

func (t transaction) getPurchase() billing.Purchase {
	return billing.Purchase{
		ID:          t.OriginalTransactionID,
		IsSandbox:   t.Environment == sandboxEnvironment,
		PurchasedAt: time.UnixMilli(t.PurchaseDate),
	}
}
