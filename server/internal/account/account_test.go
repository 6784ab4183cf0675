package account_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

func TestPreferencesReachAnotherDevice(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	client.Put("/account/preferences", api.Preferences{Units: "imperial", FractionDenominator: 4}).RequireStatus(http.StatusOK)

	user := client.LogInAgain().User
	assert.Equal(t, api.UnitsImperial, user.Units)
	assert.Equal(t, api.FractionDenominatorN4, user.FractionDenominator)
}

func TestPreferencesRequireBothFields(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	client.Put("/account/preferences", testkit.Object{"units": "imperial"}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestDeleteAccountRemovesEveryRowAndFile(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.LogInByMagicLink(t, email)
	job := testkit.NewJob()
	client.InsertRows(append(testkit.NewRows(10), job, job.With(testkit.Object{"notes": "conflicting"}))...)
	client.UploadClip(uuid.NewString(), testkit.NewClip(100)).RequireStatus(http.StatusNoContent)

	client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	tables, err := server.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	for _, table := range tables {
		// The counters hold only hashes, and must outlive the account to limit anything.
		if table != "goose_db_version" && table != "rate_limits" {
			assert.Zero(t, server.CountRows(t, table), table)
		}
	}
	assert.NoDirExists(t, filepath.Join(server.Settings.AudioDirectory, client.User.ID))
}

func TestDeletedAccountsEmailSignsUpAsANewUser(t *testing.T) {
	server := testkit.StartServer(t)
	deleted := server.LogInByMagicLink(t, email)
	deleted.InsertRows(testkit.NewJob())
	deleted.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	recreated := server.LogInByMagicLink(t, email)

	assert.NotEqual(t, deleted.User.ID, recreated.User.ID)
	assert.Empty(t, recreated.PullAll())
	deleted.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}
