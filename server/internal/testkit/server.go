package testkit

import (
	"context"
	"crypto/rand"
	"log/slog"
	"math"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/app"
	"storypole/server/internal/config"
	"storypole/server/internal/ratelimit"
)

// Server is one instance on a loopback port.
type Server struct {
	Endpoint

	App      *app.App
	Clock    *Clock
	Mailbox  *Mailbox
	Settings config.Config
	// Stop shuts the instance down gracefully. It also runs after the test.
	Stop func()

	dependencies app.Dependencies
}

// Option changes a server before it starts.
type Option func(*config.Config, *app.Dependencies)

// Clock follows the real time, plus an offset.
type Clock struct{ offset atomic.Int64 }

// Now returns the shifted time.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance adds duration to the offset.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

// StartServer starts a server on a new database, with no stores and no effective rate limits.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	server := &Server{Clock: &Clock{}, Mailbox: StartMailbox(tb)}
	server.Settings = config.Config{
		DatabaseURL:    CreateDatabase(tb),
		RedisURL:       GetRedisURL(),
		JWTSecret:      rand.Text() + rand.Text(),
		PublicURL:      *ParseURL(tb, "https://api.storypole.test"),
		SMTPURL:        server.Mailbox.URL,
		MailFrom:       "no-reply@storypole.test",
		AudioDirectory: tb.TempDir(),
	}
	server.dependencies = app.Dependencies{
		Logger:     slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:        server.Clock.Now,
		RateLimits: ratelimit.NewUniformLimits(math.MaxInt32),
	}
	return server.StartInstance(tb, options...)
}

// StartInstance starts another instance with the same database, settings, clock and mailbox.
func (s *Server) StartInstance(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	instance := *s
	for _, applyOption := range options {
		applyOption(&instance.Settings, &instance.dependencies)
	}
	var err error
	instance.App, err = app.New(tb.Context(), instance.Settings, instance.dependencies)
	require.NoError(tb, err)

	listener := Listen(tb)
	instance.URL = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- instance.App.Serve(ctx, listener) }()
	instance.Stop = sync.OnceFunc(func() {
		// Shutdown waits 5 s for a connection that was opened but never used.
		httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-result)
		assert.NoError(tb, instance.App.Close())
	})
	tb.Cleanup(instance.Stop)
	return &instance
}

// RunSweeps runs every sweep once, without Redis.
func (s *Server) RunSweeps(tb testing.TB) {
	tb.Helper()
	for _, sweep := range s.App.ListSweeps() {
		require.NoError(tb, sweep.Run(tb.Context()), sweep.Name)
	}
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(tb testing.TB, table string) int {
	tb.Helper()
	var rowCount int64
	require.NoError(tb, s.App.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// Listen opens a free loopback port.
func Listen(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}
