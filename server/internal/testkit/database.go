// Package testkit starts real servers on their own databases, and drives them through the API.
package testkit

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// Timeout limits every wait for an asynchronous result.
const Timeout = 30 * time.Second

// GetRedisURL returns TEST_REDIS_URL, or the local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// CreateDatabase creates an empty database that is dropped after the test, and returns its URL.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	adminURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
	admin := ConnectToDatabase(tb, adminURL)
	name := "storypole_test_" + strings.ToLower(rand.Text())
	_, err := admin.Exec(tb.Context(), "CREATE DATABASE "+name)
	require.NoError(tb, err)
	tb.Cleanup(func() {
		_, err := admin.Exec(context.Background(), "DROP DATABASE "+name+" WITH (FORCE)")
		require.NoError(tb, err)
	})

	databaseURL := ParseURL(tb, adminURL)
	databaseURL.Path = name
	return databaseURL.String()
}

// ConnectToDatabase opens a connection that is closed after the test.
func ConnectToDatabase(tb testing.TB, databaseURL string) *pgx.Conn {
	tb.Helper()
	connection, err := pgx.Connect(tb.Context(), databaseURL)
	require.NoError(tb, err, "start PostgreSQL, or set TEST_DATABASE_URL")
	tb.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

// ParseURL fails the test if text is not a URL.
func ParseURL(tb testing.TB, text string) *url.URL {
	tb.Helper()
	parsed, err := url.Parse(text)
	require.NoError(tb, err)
	return parsed
}

// WaitUntil polls isDone, and fails the test after Timeout.
func WaitUntil(tb testing.TB, description string, isDone func() bool) {
	tb.Helper()
	for deadline := time.Now().Add(Timeout); !isDone(); time.Sleep(20 * time.Millisecond) {
		require.True(tb, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
