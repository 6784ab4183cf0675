package httpapi_test

import (
	"bytes"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/app"
	"storypole/server/internal/apperror"
	"storypole/server/internal/config"
	"storypole/server/internal/testkit"
)

func TestOversizedBodyIsRefused(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	for path, limit := range map[string]int{"/auth/login": 256 << 10, "/sync/push": 8 << 20} {
		body := `"` + strings.Repeat("a", limit) + `"`
		withLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

		client.Post(path, withLength).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
		client.Post(path, chunked).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	}
}

func TestOversizedAudioBodyIsRefusedAsAudio(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	client.UploadClip(uuid.NewString(), testkit.NewClip(11<<20)).RequireError(http.StatusRequestEntityTooLarge, "audio_too_large")
}

func TestMalformedBodyIsInvalid(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	for _, body := range []string{"", "{", "[]", "null", `{"lastHeadVersion":"1","mutations":[]}`} {
		client.Post("/sync/push", strings.NewReader(body)).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	testkit.StartServer(t).NewClient(t).Get("/missing").RequireError(http.StatusNotFound, "not_found")
}

func TestPanicIsAnInternalErrorThatHidesItsCause(t *testing.T) {
	server := testkit.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic("secret cause") }}
	})

	response := server.NewClient(t).Get("/healthz")

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "secret cause")
}

func TestPullIsCompressed(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	client.InsertRows(testkit.NewRows(100)...)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, client.URL+"/sync/pull", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.Token)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.True(t, response.Uncompressed)
}

func logTo(logs *bytes.Buffer) testkit.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logs, nil))
	}
}

func TestLogOfARefusedMailHoldsNoEmail(t *testing.T) {
	var logs bytes.Buffer
	server := testkit.StartServer(t, logTo(&logs))
	response := server.NewClient(t).Post("/auth/magic", testkit.Object{"email": testkit.RejectedEmail})
	response.RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	server.Stop()

	assert.Contains(t, logs.String(), "unknown user")
	assert.NotContains(t, logs.String(), testkit.RejectedEmail)
}

func TestLogsHoldNoTokensOrUserContent(t *testing.T) {
	var logs bytes.Buffer
	server := testkit.StartServer(t, logTo(&logs))
	client, job := server.SignUp(t), testkit.NewJob()
	magicToken := server.RequestMagicToken(t, client.User.Email)
	client.Get("/auth/magic?token=" + magicToken)
	require.NoError(t, server.App.DB.Exec("ALTER TABLE jobs ADD CHECK (false)").Error)
	client.Post("/sync/push", testkit.BuildPush(job.BuildInsert())).RequireError(http.StatusInternalServerError, "internal_error")

	server.Stop()

	assert.Contains(t, logs.String(), "upsert jobs")
	for _, secret := range []any{magicToken, client.Token, client.User.Email, job.Fields["notes"]} {
		assert.NotContains(t, logs.String(), secret)
	}
}

func TestEveryErrorCodeHasTheStatusThatTheContractGives(t *testing.T) {
	contract, err := testkit.LoadContract()
	require.NoError(t, err)
	schema := contract.Components.Schemas["ErrorCode"].Value

	for _, code := range schema.Enum {
		status := apperror.New(api.ErrorCode(code.(string)), "").Status()
		assert.Regexp(t, fmt.Sprintf("\\| %d \\|.*`%s`", status, code), schema.Description)
	}
}
