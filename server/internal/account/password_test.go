package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

const newPassword = "battery staple"

func TestSignUpNormalisesTheEmailAndUsesDefaultPreferences(t *testing.T) {
	server := testkit.StartServer(t)

	response := server.NewClient(t).Post("/auth/signup", testkit.Object{"email": " Sam@Storypole.TEST\n", "password": testkit.Password})

	user := testkit.Decode[api.Session](response).User
	assert.Equal(t, api.User{
		ID: user.ID, CreatedAt: user.CreatedAt,
		Email: "sam@storypole.test", Units: "metric", FractionDenominator: 16, HasPassword: true, IsEmailVerified: false,
	}, user)
}

func TestSignUpStoresTheGivenPreferences(t *testing.T) {
	server := testkit.StartServer(t)

	client := server.NewSessionClient(t, server.NewClient(t).Post("/auth/signup", testkit.Object{
		"email": "sam@storypole.test", "password": testkit.Password, "units": "imperial", "fractionDenominator": 8,
	}))

	user := testkit.Decode[api.User](client.Get("/account"))
	assert.Equal(t, api.UnitsImperial, user.Units)
	assert.Equal(t, api.FractionDenominatorN8, user.FractionDenominator)
}

func TestSignUpRejectsInvalidInput(t *testing.T) {
	server := testkit.StartServer(t)
	testCases := map[string]struct {
		field        string
		value        any
		expectedCode api.ErrorCode
	}{
		"email without a domain":      {"email", "sam", "invalid_email"},
		"email with a display name":   {"email", "Sam <sam@storypole.test>", "invalid_email"},
		"email with a second line":    {"email", "sam@storypole.test\r\nBcc: kim@storypole.test", "invalid_email"},
		"email with NUL":              {"email", "s\x00m@storypole.test", "invalid_email"},
		"email of 255 bytes":          {"email", strings.Repeat("a", 240) + "@storypole.test", "invalid_email"},
		"password of 7 code points":   {"password", strings.Repeat("é", 7), "invalid_password"},
		"password of 73 bytes":        {"password", strings.Repeat("a", 73), "invalid_password"},
		"password that is a number":   {"password", 12345678, "invalid_request"},
		"unknown units":               {"units", "cubits", "invalid_request"},
		"unknown fractionDenominator": {"fractionDenominator", 32, "invalid_request"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			body := testkit.Object{"email": "sam@storypole.test", "password": testkit.Password}
			body[testCase.field] = testCase.value

			server.NewClient(t).Post("/auth/signup", body).RequireError(http.StatusBadRequest, testCase.expectedCode)
		})
	}
}

func TestSignUpRejectsAnEmailThatIsTaken(t *testing.T) {
	owner := testkit.StartServer(t).SignUp(t)

	response := owner.Post("/auth/signup", testkit.Object{"email": strings.ToUpper(owner.User.Email), "password": newPassword})

	response.RequireError(http.StatusConflict, "email_taken")
	assert.Equal(t, owner.User, owner.LogInAgain().User)
}

func TestLogInDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	server := testkit.StartServer(t)
	wrongPassword := server.SignUp(t).RequestLogin(newPassword)
	noPassword := server.LogInByMagicLink(t, "kim@storypole.test").RequestLogin(newPassword)
	unknownEmail := server.NewClient(t).Post("/auth/login", testkit.Object{"email": "nobody@storypole.test", "password": newPassword})

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, noPassword.Body)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestLogInRejectsAPasswordThatBcryptWouldTruncate(t *testing.T) {
	client := testkit.StartServer(t).LogInByMagicLink(t, "sam@storypole.test")
	longestPassword := strings.Repeat("a", 72)
	client.Put("/account/password", testkit.Object{"password": longestPassword}).RequireStatus(http.StatusOK)

	client.RequestLogin(longestPassword+"b").RequireError(http.StatusBadRequest, "invalid_password")
}

func TestSetPasswordGivesAMagicLinkAccountAPassword(t *testing.T) {
	client := testkit.StartServer(t).LogInByMagicLink(t, "sam@storypole.test")

	user := testkit.Decode[api.User](client.Put("/account/password", testkit.Object{"password": newPassword}))

	assert.True(t, user.HasPassword)
	client.RequestLogin(newPassword).RequireStatus(http.StatusOK)
}

func TestSetPasswordRequiresTheCurrentPassword(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	client.Put("/account/password", testkit.Object{"password": newPassword}).
		RequireError(http.StatusForbidden, "current_password_required")
	client.Put("/account/password", testkit.Object{"password": newPassword, "currentPassword": "incorrect"}).
		RequireError(http.StatusForbidden, "current_password_incorrect")
}

func TestSetPasswordReplacesThePasswordAndRevokesOtherSessions(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	otherDevice := client.LogInAgain()

	client.Put("/account/password", testkit.Object{"password": newPassword, "currentPassword": testkit.Password}).
		RequireStatus(http.StatusOK)

	client.RequestLogin(testkit.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
	client.Get("/account").RequireStatus(http.StatusOK)
	otherDevice.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestMagicLinkSessionResetsAPasswordForOneDay(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.LogInByMagicLink(t, "sam@storypole.test")
	client.Put("/account/password", testkit.Object{"password": testkit.Password}).RequireStatus(http.StatusOK)

	server.Clock.Advance(23 * time.Hour)
	client.Put("/account/password", testkit.Object{"password": newPassword}).RequireStatus(http.StatusOK)

	server.Clock.Advance(2 * time.Hour)
	client.Put("/account/password", testkit.Object{"password": testkit.Password}).
		RequireError(http.StatusForbidden, "current_password_required")
}
