package ratelimit_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/app"
	"storypole/server/internal/config"
	"storypole/server/internal/ratelimit"
	"storypole/server/internal/testkit"
)

func withOneRequestPer(rule ratelimit.Rule) testkit.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.RateLimits[rule] = 1 }
}

func requestMagicLinkFrom(t *testing.T, server *testkit.Server, forwardedFor string) int {
	t.Helper()
	client := server.NewClient(t)
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/magic", testkit.Object{"email": "sam@storypole.test"}).Status
}

func TestEachRuleLimitsItsRouteForOneSubject(t *testing.T) {
	sendByRule := map[ratelimit.Rule]func(*testkit.Client) testkit.Response{
		ratelimit.LoginPerEmail: func(client *testkit.Client) testkit.Response { return client.RequestLogin("incorrect") },
		ratelimit.MagicLinkPerEmail: func(client *testkit.Client) testkit.Response {
			return client.Post("/auth/magic", testkit.Object{"email": client.User.Email})
		},
		ratelimit.PasswordPerUser: func(client *testkit.Client) testkit.Response {
			return client.Put("/account/password", testkit.Object{"password": testkit.Password})
		},
		ratelimit.PurchasePerUser: func(client *testkit.Client) testkit.Response { return client.SubmitPurchase("play", "") },
	}
	for rule, send := range sendByRule {
		t.Run(string(rule), func(t *testing.T) {
			server := testkit.StartServer(t, withOneRequestPer(rule))
			client := server.SignUp(t)

			assert.NotEqual(t, http.StatusTooManyRequests, send(client).Status)
			send(client).RequireError(http.StatusTooManyRequests, "rate_limited")
			assert.NotEqual(t, http.StatusTooManyRequests, send(server.SignUp(t)).Status)
		})
	}
}

func TestLimitIsSharedByInstances(t *testing.T) {
	server := testkit.StartServer(t, withOneRequestPer(ratelimit.AuthPerAddress))
	client := server.SignUp(t).SwitchTo(server.StartInstance(t).Endpoint)

	client.RequestLogin(testkit.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	client.VerifyMagicToken("token").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLimitEndsAfterRetryAfter(t *testing.T) {
	server := testkit.StartServer(t, withOneRequestPer(ratelimit.AuthPerAddress))
	client := server.SignUp(t)
	retrySeconds, err := strconv.Atoi(client.RequestLogin(testkit.Password).Header.Get("Retry-After"))
	require.NoError(t, err)

	server.Clock.Advance(time.Duration(retrySeconds) * time.Second)

	client.RequestLogin(testkit.Password).RequireStatus(http.StatusOK)
}

func TestSweepDeletesOnlyPastWindows(t *testing.T) {
	server := testkit.StartServer(t)
	server.SignUp(t)

	server.RunSweeps(t)
	assert.Equal(t, 1, server.CountRows(t, "rate_limits"))

	server.Clock.Advance(time.Hour)
	server.RunSweeps(t)
	assert.Zero(t, server.CountRows(t, "rate_limits"))
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	server := testkit.StartServer(t, withOneRequestPer(ratelimit.AuthPerAddress))

	assert.Equal(t, http.StatusNoContent, requestMagicLinkFrom(t, server, "192.0.2.1"))
	assert.Equal(t, http.StatusTooManyRequests, requestMagicLinkFrom(t, server, "192.0.2.2"))
}

func TestTrustedProxyGivesEachIPv4AddressAndIPv6NetworkItsOwnLimit(t *testing.T) {
	server := testkit.StartServer(t, withOneRequestPer(ratelimit.AuthPerAddress), func(settings *config.Config, _ *app.Dependencies) {
		settings.TrustedProxies = []string{"127.0.0.1"}
	})

	for _, address := range []string{"192.0.2.1", "192.0.2.2", "2001:db8:0:1::1", "2001:db8:0:2::1"} {
		assert.Equal(t, http.StatusNoContent, requestMagicLinkFrom(t, server, address), address)
	}
	assert.Equal(t, http.StatusTooManyRequests, requestMagicLinkFrom(t, server, "2001:db8:0:2::2"))
}
