package appstore_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/billing/appstore"
	"storypole/server/internal/config"
	"storypole/server/internal/testkit"
)

const (
	bundleID   = "com.storypole.app"
	appAppleID = 1234567890
	day        = 24 * time.Hour
)

type object = testkit.Object

type certificate struct {
	parsed *x509.Certificate
	key    *ecdsa.PrivateKey
}

// chain is a leaf, an intermediate and a root.
type chain []certificate

func generateKey(tb testing.TB) *ecdsa.PrivateKey {
	tb.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(tb, err)
	return key
}

// issueCertificate returns a certificate that is valid for a year either side of now, and is
// self-signed if issuer is nil.
func issueCertificate(tb testing.TB, issuer *certificate, extensionIDs ...asn1.ObjectIdentifier) certificate {
	tb.Helper()
	key := generateKey(tb)
	template := &x509.Certificate{
		Subject: pkix.Name{CommonName: rand.Text()}, NotBefore: time.Now().Add(-365 * day), NotAfter: time.Now().Add(365 * day),
		IsCA: true, BasicConstraintsValid: true,
	}
	for _, id := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &certificate{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.parsed, key.Public(), issuer.key)
	require.NoError(tb, err)
	parsed, err := x509.ParseCertificate(der)
	require.NoError(tb, err)
	return certificate{parsed, key}
}

func generateChain(tb testing.TB) chain {
	tb.Helper()
	root := issueCertificate(tb, nil)
	intermediate := issueCertificate(tb, &root, appstore.IntermediateExtensionID)
	return chain{issueCertificate(tb, &intermediate, appstore.LeafExtensionID), intermediate, root}
}

func (c chain) signPayload(tb testing.TB, payload object) string {
	tb.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(mergeObjects(object{"signedDate": time.Now().UnixMilli()}, payload)))
	var encodedChain [][]byte
	for _, member := range c {
		encodedChain = append(encodedChain, member.parsed.Raw)
	}
	token.Header["x5c"] = encodedChain
	signed, err := token.SignedString(c[0].key)
	require.NoError(tb, err)
	return signed
}

func mergeObjects(base, changes object) object {
	merged := maps.Clone(base)
	maps.Copy(merged, changes)
	return merged
}

// mockAppStore is the App Store Server API on loopback, with a Storypole server that trusts its chain.
type mockAppStore struct {
	*testkit.Server

	tb             testing.TB
	chain          chain
	apiKey         *ecdsa.PrivateKey
	api            *httptest.Server
	responseByPath sync.Map
}

func startMockAppStore(tb testing.TB) *mockAppStore {
	tb.Helper()
	mock := &mockAppStore{tb: tb, chain: generateChain(tb), apiKey: generateKey(tb)}
	mock.api = httptest.NewServer(http.HandlerFunc(mock.serveStatus))
	tb.Cleanup(mock.api.Close)

	keyDER, err := x509.MarshalPKCS8PrivateKey(mock.apiKey)
	require.NoError(tb, err)
	store, err := appstore.New(config.AppStore{
		BundleID: bundleID, AppAppleID: appAppleID, IssuerID: "issuer", KeyID: "key",
		PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
	}, appstore.Endpoints{
		ProductionURL:      mock.api.URL + "/Production",
		SandboxURL:         mock.api.URL + "/Sandbox",
		RootCertificatePEM: pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: mock.chain[2].parsed.Raw}),
	})
	require.NoError(tb, err)
	mock.Server = testkit.StartServer(tb, testkit.WithStore("app_store", store))
	return mock
}

func (m *mockAppStore) serveStatus(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return m.apiKey.Public(), nil },
		jwt.WithIssuer("issuer"), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired())
	if err != nil || token.Header["kid"] != "key" || claims["bid"] != bundleID {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	response, isKnown := m.responseByPath.Load(request.URL.Path)
	if !isKnown {
		writer.WriteHeader(http.StatusNotFound)
		return
	}
	_ = json.NewEncoder(writer).Encode(response)
}

// newTransaction returns a monthly purchase that names userID.
func newTransaction(userID string) object {
	return object{
		"bundleId": bundleID, "productId": "storypole.pro.monthly", "environment": "Production",
		"originalTransactionId": rand.Text(), "appAccountToken": userID,
		"purchaseDate": time.Now().UnixMilli(), "expiresDate": time.Now().Add(30 * day).UnixMilli(),
	}
}

// setStatus sets what the API reports for the transaction's subscription.
func (m *mockAppStore) setStatus(status int, transaction, renewalInfo object) {
	m.tb.Helper()
	id := transaction["originalTransactionId"].(string)
	m.responseByPath.Store("/"+transaction["environment"].(string)+"/inApps/v1/subscriptions/"+id,
		object{"data": []object{{"lastTransactions": []object{{
			"originalTransactionId": id,
			"status":                status,
			"signedTransactionInfo": m.chain.signPayload(m.tb, transaction),
			"signedRenewalInfo":     m.chain.signPayload(m.tb, mergeObjects(object{"autoRenewStatus": 1}, renewalInfo)),
		}}}}})
}

func (m *mockAppStore) submitTransaction(client *testkit.Client, transaction object) testkit.Response {
	m.tb.Helper()
	return client.SubmitPurchase("app_store", m.chain.signPayload(m.tb, transaction))
}

// signUpSubscriber returns a new account with an active subscription, and its transaction.
func (m *mockAppStore) signUpSubscriber() (*testkit.Client, object) {
	m.tb.Helper()
	client := m.SignUp(m.tb)
	transaction := newTransaction(client.User.ID)
	m.setStatus(1, transaction, nil)
	m.submitTransaction(client, transaction).RequireStatus(http.StatusOK)
	return client, transaction
}

func (m *mockAppStore) buildNotification(transaction, dataChanges object) object {
	m.tb.Helper()
	return object{"data": mergeObjects(object{
		"bundleId": bundleID, "appAppleId": appAppleID, "environment": "Production",
		"signedTransactionInfo": m.chain.signPayload(m.tb, transaction),
	}, dataChanges)}
}

func (m *mockAppStore) sendNotification(signer chain, payload object) testkit.Response {
	m.tb.Helper()
	return m.NewClient(m.tb).Post("/billing/notifications/app-store", object{"signedPayload": signer.signPayload(m.tb, payload)})
}

func (m *mockAppStore) notifyAbout(transaction object) {
	m.tb.Helper()
	m.sendNotification(m.chain, m.buildNotification(transaction, nil)).RequireStatus(http.StatusNoContent)
}
