package play_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/billing/play"
	"storypole/server/internal/config"
	"storypole/server/internal/digest"
	"storypole/server/internal/testkit"
)

const (
	packageName   = "com.storypole.app"
	purchasesPath = "/androidpublisher/v3/applications/" + packageName + "/purchases"
	pushAudience  = "https://api.storypole.test/billing/notifications/play"
	pushEmail     = "push@storypole.test"
	accessToken   = "access-token"
	day           = 24 * time.Hour
)

type object = testkit.Object

var generateSharedKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// mockPlay is Google's token, key and publisher endpoints on loopback, with a Storypole server that uses them.
type mockPlay struct {
	*testkit.Server

	tb  testing.TB
	key *rsa.PrivateKey

	mutex sync.Mutex
	// responseByToken holds a subscription, or an HTTP status.
	responseByToken       map[string]any
	acknowledgedTokens    []string
	isAcknowledgementDown bool
}

func startMockPlay(tb testing.TB) *mockPlay {
	tb.Helper()
	key, err := generateSharedKey()
	require.NoError(tb, err)
	mock := &mockPlay{tb: tb, key: key, responseByToken: map[string]any{}}
	google := httptest.NewServer(mock.newHandler())
	tb.Cleanup(google.Close)

	serviceAccountKey, err := json.Marshal(object{
		"type": "service_account", "client_email": "publisher@storypole.test", "token_uri": google.URL + "/token",
		"private_key": string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
	})
	require.NoError(tb, err)
	store, err := play.New(
		config.Play{PackageName: packageName, ServiceAccountKey: string(serviceAccountKey), PushAudience: pushAudience, PushEmail: pushEmail},
		play.Endpoints{PublisherURL: google.URL, SigningKeysURL: google.URL + "/certs"},
	)
	require.NoError(tb, err)
	mock.Server = testkit.StartServer(tb, testkit.WithStore("play", store))
	return mock
}

func (m *mockPlay) newHandler() http.Handler {
	mux := http.NewServeMux()
	// respond returns a JSON body, or an HTTP status.
	addRoute := func(pattern string, respond func(*http.Request) any) {
		mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
			m.mutex.Lock()
			defer m.mutex.Unlock()
			var response any = http.StatusUnauthorized
			if !strings.HasPrefix(request.URL.Path, purchasesPath) || request.Header.Get("Authorization") == "Bearer "+accessToken {
				response = respond(request)
			}
			if status, isStatus := response.(int); isStatus {
				writer.WriteHeader(status)
				return
			}
			_ = json.NewEncoder(writer).Encode(response)
		})
	}
	addRoute("POST /token", m.issueAccessToken)
	addRoute("GET /certs", func(*http.Request) any {
		return jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{KeyID: "key", Key: m.key.Public()}}}
	})
	addRoute("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", func(request *http.Request) any {
		if response, isKnown := m.responseByToken[request.PathValue("token")]; isKnown {
			return response
		}
		return http.StatusBadRequest
	})
	addRoute("POST "+purchasesPath+"/subscriptions/storypole.pro/tokens/{action}", m.acknowledgePurchase)
	return mux
}

func (m *mockPlay) issueAccessToken(request *http.Request) any {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return m.key.Public(), nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		return http.StatusBadRequest
	}
	return object{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600}
}

func (m *mockPlay) acknowledgePurchase(request *http.Request) any {
	token, isAcknowledgement := strings.CutSuffix(request.PathValue("action"), ":acknowledge")
	if !isAcknowledgement || m.isAcknowledgementDown {
		return http.StatusServiceUnavailable
	}
	m.acknowledgedTokens = append(m.acknowledgedTokens, token)
	m.responseByToken[token].(object)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	return http.StatusNoContent
}

func (m *mockPlay) setResponse(token string, response any) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.responseByToken[token] = response
}

func (m *mockPlay) setAcknowledgementDown(isDown bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.isAcknowledgementDown = isDown
}

func (m *mockPlay) listAcknowledgedTokens() []string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.acknowledgedTokens
}

// newSubscription returns an unacknowledged monthly purchase in state that names the client's user.
func newSubscription(client *testkit.Client, state string, itemChanges object) object {
	item := object{"productId": "storypole.pro", "expiryTime": time.Now().Add(30 * day), "offerDetails": object{"basePlanId": "monthly"}}
	maps.Copy(item, itemChanges)
	return object{
		"subscriptionState": "SUBSCRIPTION_STATE_" + state, "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
		"lineItems":                  []object{item},
		"externalAccountIdentifiers": object{"obfuscatedExternalAccountId": digest.HashText(client.User.ID)},
	}
}

// signUpSubscriber returns a new account with an active subscription, and its purchase token.
func (m *mockPlay) signUpSubscriber() (*testkit.Client, string) {
	m.tb.Helper()
	client, token := m.SignUp(m.tb), "token.AO-"+rand.Text()
	m.setResponse(token, newSubscription(client, "ACTIVE", nil))
	client.SubmitPurchase("play", token).RequireStatus(http.StatusOK)
	return client, token
}

// newPushClient returns a client with Pub/Sub's OIDC token, changed by claimChanges.
func (m *mockPlay) newPushClient(key *rsa.PrivateKey, claimChanges object) *testkit.Client {
	m.tb.Helper()
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": pushAudience, "exp": time.Now().Add(time.Hour).Unix(),
		"email": pushEmail, "email_verified": true,
	}
	maps.Copy(claims, claimChanges)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "key"
	client := m.NewClient(m.tb)
	var err error
	client.Token, err = token.SignedString(key)
	require.NoError(m.tb, err)
	return client
}

func (m *mockPlay) sendNotification(pushClient *testkit.Client, notification object) testkit.Response {
	m.tb.Helper()
	data, err := json.Marshal(notification)
	require.NoError(m.tb, err)
	return pushClient.Post("/billing/notifications/play", object{"message": object{"data": data, "messageId": "1"}})
}

func buildNotification(kind, token string) object {
	return object{"packageName": packageName, kind: object{"purchaseToken": token}}
}

func (m *mockPlay) notifyAbout(token string) testkit.Response {
	m.tb.Helper()
	return m.sendNotification(m.newPushClient(m.key, nil), buildNotification("subscriptionNotification", token))
}
