package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/testkit"
)

const day = 24 * time.Hour

func TestLogOutRevokesOnlyItsOwnSession(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	otherDevice := client.LogInAgain()

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	client.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
	otherDevice.Get("/account").RequireStatus(http.StatusOK)
}

func TestSessionInUseKeepsItsToken(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)

	for range 3 {
		server.Clock.Advance(170 * day)
		client.Get("/account").RequireStatus(http.StatusOK)
	}
}

func TestIdleSessionExpires(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)

	server.Clock.Advance(181 * day)

	client.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSweepDeletesOnlyExpiredSessions(t *testing.T) {
	server := testkit.StartServer(t)
	server.SignUp(t)
	server.Clock.Advance(181 * day)
	recent := server.SignUp(t)

	server.RunSweeps(t)

	assert.Equal(t, 1, server.CountRows(t, "sessions"))
	recent.Get("/account").RequireStatus(http.StatusOK)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	server := testkit.StartServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignUp(t).Token, &claims)
	require.NoError(t, err)
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"no signature":      {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
		"another secret":    {jwt.SigningMethodHS256, []byte("another secret")},
		"another algorithm": {jwt.SigningMethodHS512, []byte(server.Settings.JWTSecret)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			client := server.NewClient(t)
			client.Token, err = jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			client.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
		})
	}
}
