package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/testkit"
)

type route struct {
	method, path string
	isPublic     bool
}

// listRoutes reads the contract, so that a new route is tested without being listed here.
func listRoutes(t *testing.T) []route {
	t.Helper()
	contract, err := testkit.LoadContract()
	require.NoError(t, err)
	var routes []route
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			// The contract's default requires a token, and only public operations override it.
			routes = append(routes, route{method, path, operation.Security != nil})
		}
	}
	return routes
}

func TestRouteWithoutATokenIsRefusedUnlessTheContractMakesItPublic(t *testing.T) {
	server := testkit.StartServer(t)
	for _, route := range listRoutes(t) {
		t.Run(route.method+" "+route.path, func(t *testing.T) {
			response := server.NewClient(t).Send(route.method, strings.Replace(route.path, "{id}", uuid.NewString(), 1), nil)

			if route.isPublic {
				assert.Contains(t, []int{http.StatusOK, http.StatusBadRequest}, response.Status)
			} else {
				response.RequireError(http.StatusUnauthorized, "unauthorized")
			}
		})
	}
}

// owner is an account with one of everything that a route can read or change.
type owner struct {
	*testkit.Client

	job    testkit.Row
	insert testkit.Object
	clipID string
}

func (o owner) readState() []any {
	entitlement := o.GetEntitlement()
	entitlement.CheckedAt = ""
	return []any{o.Get("/account").Body, o.LogInAgain().User, entitlement, o.PullPage(0), o.Get("/audio/" + o.clipID).Body}
}

// Each request names the owner's ids wherever the route takes any.
var sendAsAnotherUserByRoute = map[string]func(*testkit.Client, owner) testkit.Response{
	"POST /auth/logout":   func(c *testkit.Client, _ owner) testkit.Response { return c.Post("/auth/logout", nil) },
	"GET /account":        func(c *testkit.Client, o owner) testkit.Response { return c.Get("/account?id=" + o.User.ID) },
	"GET /entitlement":    func(c *testkit.Client, o owner) testkit.Response { return c.Get("/entitlement?userId=" + o.User.ID) },
	"GET /sync/pull":      func(c *testkit.Client, o owner) testkit.Response { return c.Get("/sync/pull?userId=" + o.User.ID) },
	"GET /audio":          func(c *testkit.Client, o owner) testkit.Response { return c.Get("/audio?userId=" + o.User.ID) },
	"GET /audio/{id}":     func(c *testkit.Client, o owner) testkit.Response { return c.Get("/audio/" + o.clipID) },
	"PUT /audio/{id}":     func(c *testkit.Client, o owner) testkit.Response { return c.UploadClip(o.clipID, testkit.NewClip(64)) },
	"POST /billing/trial": func(c *testkit.Client, _ owner) testkit.Response { return c.Post("/billing/trial", nil) },
	"DELETE /account": func(c *testkit.Client, o owner) testkit.Response {
		return c.Send(http.MethodDelete, "/account?id="+o.User.ID, nil)
	},
	"PUT /account/preferences": func(c *testkit.Client, o owner) testkit.Response {
		return c.Put("/account/preferences", testkit.Object{"id": o.User.ID, "units": "imperial", "fractionDenominator": 2})
	},
	"PUT /account/password": func(c *testkit.Client, o owner) testkit.Response {
		return c.Put("/account/password", testkit.Object{"id": o.User.ID, "password": "replacement", "currentPassword": testkit.Password})
	},
	"POST /sync/push": func(c *testkit.Client, o owner) testkit.Response {
		return c.Post("/sync/push", testkit.BuildPush(o.job.With(testkit.Object{"userId": o.User.ID}).BuildDelete(1)))
	},
}

func TestRouteNeitherRevealsNorChangesAnotherUsersData(t *testing.T) {
	server := testkit.StartServer(t)
	for _, route := range listRoutes(t) {
		name := route.method + " " + route.path
		// The tests of each store cover another user's purchase.
		if route.isPublic || name == "POST /billing/purchases" {
			continue
		}
		t.Run(name, func(t *testing.T) {
			require.Contains(t, sendAsAnotherUserByRoute, name)
			target := createOwner(t, server)
			stateBefore := target.readState()

			response := sendAsAnotherUserByRoute[name](server.SignUp(t), target)

			assert.True(t, response.Status < http.StatusBadRequest || response.Status == http.StatusNotFound, "status %d", response.Status)
			for _, secret := range []string{target.User.ID, target.User.Email, target.job.GetID(), target.clipID, "ftyp"} {
				assert.NotContains(t, string(response.Body), secret)
			}
			assert.Equal(t, stateBefore, target.readState())
		})
	}
}

func TestAnotherUsersMutationIDIsNotAReplay(t *testing.T) {
	server := testkit.StartServer(t)
	target, client := createOwner(t, server), server.SignUp(t)

	client.Push(target.insert)

	assert.Equal(t, []testkit.Row{target.job}, client.PullAll())
}

func TestAnotherUsersHeadVersionIsUnknown(t *testing.T) {
	server := testkit.StartServer(t)
	headVersion := createOwner(t, server).PullPage(0).HeadVersion

	response := server.SignUp(t).Post("/sync/push", api.PushRequest{LastHeadVersion: headVersion, Mutations: []api.Mutation{}})

	response.RequireError(http.StatusConflict, "unknown_sync_version")
}

func TestAnotherUsersTimerKeepsRunning(t *testing.T) {
	server := testkit.StartServer(t)
	target, client := server.SignUp(t), server.SignUp(t)
	earlier, later := testkit.NewTimer(0), testkit.NewTimer(10)
	target.InsertRows(earlier)

	client.InsertRows(later)

	assert.Equal(t, []testkit.Row{earlier}, target.PullAll())
	assert.Equal(t, []testkit.Row{later}, client.PullAll())
}

func createOwner(t *testing.T, server *testkit.Server) owner {
	t.Helper()
	job := testkit.NewJob()
	created := owner{Client: server.SignUp(t), job: job, insert: job.BuildInsert(), clipID: uuid.NewString()}
	created.Push(created.insert)
	created.UploadClip(created.clipID, testkit.NewClip(100)).RequireStatus(http.StatusNoContent)
	return created
}
