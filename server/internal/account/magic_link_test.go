package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

const email = "sam@storypole.test"

func TestMagicLinkMailLinksToThePublicURL(t *testing.T) {
	server := testkit.StartServer(t)

	token := server.RequestMagicToken(t, email)

	assert.Contains(t, server.Mailbox.ReadMessage(t, email), "https://api.storypole.test/auth/magic?token="+token)
}

func TestMagicLinkCreatesAVerifiedAccountWithoutAPassword(t *testing.T) {
	server := testkit.StartServer(t)
	body := testkit.Object{"token": server.RequestMagicToken(t, email), "units": "imperial"}

	user := testkit.Decode[api.Session](server.NewClient(t).Post("/auth/magic/verify", body)).User

	assert.Equal(t, api.User{
		ID: user.ID, CreatedAt: user.CreatedAt,
		Email: email, Units: "imperial", FractionDenominator: 16, HasPassword: false, IsEmailVerified: true,
	}, user)
}

func TestMagicLinkPageOpensTheAppAndConsumesNothing(t *testing.T) {
	server := testkit.StartServer(t)
	client, token := server.NewClient(t), server.RequestMagicToken(t, email)

	page := client.Get("/auth/magic?token=" + token).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="storypole://magic?token=`+token+`"`)
	client.VerifyMagicToken(token).RequireStatus(http.StatusOK)
}

func TestMagicLinkWorksOnceUnderConcurrentRequests(t *testing.T) {
	server := testkit.StartServer(t)
	client, token := server.NewClient(t), server.RequestMagicToken(t, email)

	statuses := testkit.SendConcurrently(t, 4, func(int) (testkit.Response, error) {
		return client.TrySend(http.MethodPost, "/auth/magic/verify", testkit.Object{"token": token})
	})

	assert.ElementsMatch(t, []int{200, 410, 410, 410}, statuses)
	client.VerifyMagicToken(token).RequireError(http.StatusGone, "magic_link_used")
}

func TestMagicLinkExpiresAfterFifteenMinutes(t *testing.T) {
	server := testkit.StartServer(t)
	first, second := server.RequestMagicToken(t, email), server.RequestMagicToken(t, email)

	server.Clock.Advance(14 * time.Minute)
	server.NewClient(t).VerifyMagicToken(first).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Minute)
	server.NewClient(t).VerifyMagicToken(second).RequireError(http.StatusGone, "magic_link_expired")
}

func TestSweepKeepsAnExpiredMagicLinkForAWeek(t *testing.T) {
	server := testkit.StartServer(t)
	client, token := server.NewClient(t), server.RequestMagicToken(t, email)

	server.Clock.Advance(6 * day)
	server.RunSweeps(t)
	client.VerifyMagicToken(token).RequireError(http.StatusGone, "magic_link_expired")

	server.Clock.Advance(2 * day)
	server.RunSweeps(t)
	client.VerifyMagicToken(token).RequireError(http.StatusBadRequest, "magic_link_invalid")
}

func TestMagicLinkTokenIsNotStored(t *testing.T) {
	server := testkit.StartServer(t)
	token := server.RequestMagicToken(t, email)

	var storedRow string
	require.NoError(t, server.App.DB.Raw("SELECT magic_links::text FROM magic_links").Find(&storedRow).Error)

	assert.Contains(t, storedRow, email)
	assert.NotContains(t, storedRow, token)
}

func TestMagicLinkReportsAnUnreachableMailServer(t *testing.T) {
	server := testkit.StartServer(t)
	server.Mailbox.Stop()

	server.NewClient(t).Post("/auth/magic", testkit.Object{"email": email}).
		RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}

func TestFirstEmailProofLocksOutWhoeverSignedUp(t *testing.T) {
	server := testkit.StartServer(t)
	unproven := server.SignUp(t)

	owner := server.LogInByMagicLink(t, unproven.User.Email)

	assert.Equal(t, unproven.User.ID, owner.User.ID)
	unproven.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
	unproven.RequestLogin(testkit.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestFirstEmailProofFromTheAccountsSessionKeepsItAndThePassword(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	otherDevice := client.LogInAgain()

	client.VerifyMagicToken(server.RequestMagicToken(t, client.User.Email)).RequireStatus(http.StatusOK)

	user := testkit.Decode[api.User](client.Get("/account"))
	assert.True(t, user.HasPassword)
	assert.True(t, user.IsEmailVerified)
	otherDevice.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestFirstEmailProofIgnoresTheSessionOfAnotherAccount(t *testing.T) {
	server := testkit.StartServer(t)
	target, otherUser := server.SignUp(t), server.SignUp(t)

	session := testkit.Decode[api.Session](otherUser.VerifyMagicToken(server.RequestMagicToken(t, target.User.Email)))

	assert.Equal(t, target.User.ID, session.User.ID)
	assert.False(t, session.User.HasPassword)
	assert.Equal(t, otherUser.User, testkit.Decode[api.User](otherUser.Get("/account")))
}

func TestLaterEmailProofKeepsSessionsAndThePassword(t *testing.T) {
	server := testkit.StartServer(t)
	firstDevice := server.LogInByMagicLink(t, email)
	firstDevice.Put("/account/password", testkit.Object{"password": testkit.Password}).RequireStatus(http.StatusOK)

	secondDevice := server.LogInByMagicLink(t, email)

	assert.True(t, secondDevice.User.HasPassword)
	firstDevice.Get("/account").RequireStatus(http.StatusOK)
}
