package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse"

var httpClient = &http.Client{Transport: &http.Transport{}, Timeout: 4 * Timeout}

// Object is a JSON object.
type Object = map[string]any

// Endpoint is the address of a running server.
type Endpoint struct{ URL string }

// Client sends requests, with a bearer token if it has one. In a test, but not in a benchmark,
// it validates every response against the OpenAPI file.
type Client struct {
	Endpoint

	Token  string
	User   api.User
	Header http.Header

	tb testing.TB
}

// NewClient returns a client without a session.
func (e Endpoint) NewClient(tb testing.TB) *Client {
	tb.Helper()
	return &Client{Endpoint: e, Header: http.Header{}, tb: tb}
}

// SignUp returns a client of a new account.
func (e Endpoint) SignUp(tb testing.TB) *Client {
	tb.Helper()
	credentials := Object{"email": uuid.NewString() + "@storypole.test", "password": Password}
	return e.NewSessionClient(tb, e.NewClient(tb).Post("/auth/signup", credentials).RequireStatus(http.StatusCreated))
}

// NewSessionClient returns a client of the session in response.
func (e Endpoint) NewSessionClient(tb testing.TB, response Response) *Client {
	tb.Helper()
	session := Decode[api.Session](response)
	client := e.NewClient(tb)
	client.Token, client.User = session.Token, session.User
	return client
}

// LogInAgain returns a client with another session of the same account.
func (c *Client) LogInAgain() *Client {
	c.tb.Helper()
	return c.NewSessionClient(c.tb, c.RequestLogin(Password))
}

// RequestLogin posts the client's email with password.
func (c *Client) RequestLogin(password string) Response {
	c.tb.Helper()
	return c.Post("/auth/login", Object{"email": c.User.Email, "password": password})
}

// SwitchTo returns a client with the same session on another instance.
func (c *Client) SwitchTo(endpoint Endpoint) *Client {
	switched := *c
	switched.Endpoint = endpoint
	return &switched
}

// Get sends a GET.
func (c *Client) Get(path string) Response {
	c.tb.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST.
func (c *Client) Post(path string, body any) Response {
	c.tb.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT.
func (c *Client) Put(path string, body any) Response {
	c.tb.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Send fails the test if no response arrives.
func (c *Client) Send(method, path string, body any) Response {
	c.tb.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.tb, err)
	return response
}

// TrySend sends body as it is if it is an io.Reader, and otherwise as JSON. It can be called from
// any goroutine.
func (c *Client) TrySend(method, path string, body any) (Response, error) {
	reader, isReader := body.(io.Reader)
	if !isReader && body != nil {
		encoded, err := json.Marshal(body)
		if err != nil {
			return Response{}, err
		}
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(c.tb.Context(), method, c.URL+path, reader)
	if err != nil {
		return Response{}, err
	}
	request.Header = c.Header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	received, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header, tb: c.tb}
	if response.Body, err = io.ReadAll(received.Body); err != nil {
		return Response{}, err
	}
	if _, isBenchmark := c.tb.(*testing.B); isBenchmark {
		return response, nil
	}
	return response, validateResponse(request, response)
}
