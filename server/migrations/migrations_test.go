package migrations_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"storypole/server/api"
	"storypole/server/internal/app"
	"storypole/server/internal/config"
	"storypole/server/internal/database"
	"storypole/server/internal/testkit"
)

// testdata/version_1.sql is a pg_dump of schema version 1, taken at this time. It is never
// regenerated: every later migration must keep these tests passing on it.
var fixtureTime = time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)

func readFixture(t *testing.T, name string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return string(content)
}

// openFixtureAccount loads the dump, migrates it by starting a server, and signs in to its account.
func openFixtureAccount(t *testing.T) *testkit.Client {
	t.Helper()
	server := testkit.StartServer(t, func(settings *config.Config, dependencies *app.Dependencies) {
		_, err := testkit.ConnectToDatabase(t, settings.DatabaseURL).Exec(t.Context(), readFixture(t, "version_1.sql"))
		require.NoError(t, err)
		dependencies.Now = func() time.Time { return fixtureTime }
	})
	return server.LogInByMagicLink(t, "fixture@storypole.test")
}

func TestVersion1RowsPullUnchanged(t *testing.T) {
	client := openFixtureAccount(t)

	assert.JSONEq(t, readFixture(t, "version_1_pull.json"), string(client.Get("/sync/pull").Body))
}

func TestVersion1AccountKeepsItsPreferencesAndSubscription(t *testing.T) {
	client := openFixtureAccount(t)

	assert.Equal(t, api.UnitsImperial, client.User.Units)
	client.RequireEntitlement("pro", "yearly", "active")
}

func TestVersion1DeviceContinuesToSync(t *testing.T) {
	client := openFixtureAccount(t)
	headVersion, job := client.PullPage(0).HeadVersion, testkit.NewJob()

	client.InsertRows(job)

	response := client.Get(fmt.Sprintf("/sync/pull?since=%d&lastHeadVersion=%[1]d", headVersion)).RequireStatus(http.StatusOK)
	assert.Equal(t, []testkit.Row{job}, testkit.Decode[testkit.Page](response).Rows)
}

func TestInstancesCanMigrateAtTheSameTime(t *testing.T) {
	databaseURL := testkit.CreateDatabase(t)
	var group errgroup.Group

	for range 3 {
		group.Go(func() error {
			_, pool, err := database.Open(t.Context(), databaseURL, slog.New(slog.DiscardHandler))
			if err != nil {
				return err
			}
			return pool.Close()
		})
	}

	assert.NoError(t, group.Wait())
}
