package events_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"storypole/server/internal/app"
	"storypole/server/internal/config"
	"storypole/server/internal/events"
	"storypole/server/internal/testkit"
)

func TestPushReachesASocketOnAnotherInstance(t *testing.T) {
	first := testkit.StartServer(t)
	second := first.StartInstance(t)
	first.WaitForListeners(t, 2)
	client := first.SignUp(t)
	socket := client.SwitchTo(second.Endpoint).OpenSocket()

	client.InsertRows(testkit.NewJob())

	socket.RequirePullEvent()
}

func TestSocketCatchesUpOnAPushThatItsInstanceMissedDuringAnOutage(t *testing.T) {
	healthy := testkit.StartServer(t)
	postgres := testkit.StartProxy(t, healthy.Settings.DatabaseURL)
	interrupted := healthy.StartInstance(t, func(settings *config.Config, _ *app.Dependencies) { settings.DatabaseURL = postgres.URL })
	healthy.WaitForListeners(t, 2)
	client := healthy.SignUp(t)
	socket := client.SwitchTo(interrupted.Endpoint).OpenSocket()

	postgres.Stop()
	client.InsertRows(testkit.NewJob())
	postgres.Resume()

	socket.RequirePullEvent()
	client.InsertRows(testkit.NewJob())
	socket.RequirePullEvent()
}

func TestSocketReceivesNoEventsOfAnotherAccount(t *testing.T) {
	server := testkit.StartServer(t)
	server.WaitForListeners(t, 1)
	writer := server.SignUp(t)
	writerSocket, otherSocket := writer.OpenSocket(), server.SignUp(t).OpenSocket()

	writer.InsertRows(testkit.NewJob())
	writerSocket.RequirePullEvent()
	server.Stop()

	assert.Zero(t, otherSocket.RequireClose(websocket.CloseGoingAway))
}

func TestSocketWithoutAValidTokenIsClosed(t *testing.T) {
	client := testkit.StartServer(t).NewClient(t)

	for _, client.Token = range []string{"", "not a token"} {
		assert.Zero(t, client.DialSocket().RequireClose(events.CloseUnauthorized))
	}
}

func TestSocketWhoseFirstMessageTimesOutIsToldToRetry(t *testing.T) {
	socket := testkit.StartServer(t).NewClient(t).DialSocketWithoutToken()

	assert.Zero(t, socket.RequireClose(websocket.CloseTryAgainLater))
}

func TestLogOutClosesOnlyItsSessionsSocket(t *testing.T) {
	server := testkit.StartServer(t)
	server.WaitForListeners(t, 1)
	client := server.SignUp(t)
	otherDevice := client.LogInAgain()
	socket, otherSocket := client.OpenSocket(), otherDevice.OpenSocket()

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClose(events.CloseUnauthorized)
	otherDevice.InsertRows(testkit.NewJob())
	otherSocket.RequirePullEvent()
}

func TestAccountDeletionClosesSocketsOnAnotherInstance(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	socket := client.LogInAgain().SwitchTo(server.StartInstance(t).Endpoint).OpenSocket()

	client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClose(events.CloseUnauthorized)
}

func TestRequestWithoutAnUpgradeIsInvalid(t *testing.T) {
	client := testkit.StartServer(t).NewClient(t)

	client.Get("/sync/events").RequireError(http.StatusBadRequest, "invalid_request")
}
