package testkit

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"storypole/server/api"
)

// Socket is a connection to /sync/events.
type Socket struct {
	connection *websocket.Conn
	tb         testing.TB
}

// DialSocketWithoutToken connects and sends nothing.
func (c *Client) DialSocketWithoutToken() *Socket {
	c.tb.Helper()
	socketURL := strings.Replace(c.URL, "http", "ws", 1) + "/sync/events"
	connection, response, err := new(websocket.Dialer).DialContext(c.tb.Context(), socketURL, nil)
	require.NoError(c.tb, err)
	require.NoError(c.tb, response.Body.Close())
	c.tb.Cleanup(func() { _ = connection.Close() })
	return &Socket{connection: connection, tb: c.tb}
}

// DialSocket connects and sends the client's token.
func (c *Client) DialSocket() *Socket {
	c.tb.Helper()
	socket := c.DialSocketWithoutToken()
	require.NoError(c.tb, socket.connection.WriteJSON(api.SocketAuthentication{Token: c.Token}))
	return socket
}

// OpenSocket connects, and consumes the event that confirms the token.
func (c *Client) OpenSocket() *Socket {
	c.tb.Helper()
	socket := c.DialSocket()
	socket.RequirePullEvent()
	return socket
}

// Close drops the connection.
func (s *Socket) Close() {
	s.tb.Helper()
	require.NoError(s.tb, s.connection.Close())
}

// RequirePullEvent waits for the next event.
func (s *Socket) RequirePullEvent() {
	s.tb.Helper()
	event, err := s.readEvent()
	require.NoError(s.tb, err)
	require.Equal(s.tb, api.SyncEventTypePull, event.Type)
}

// RequireClose waits for a close frame with code, and returns the number of events before it.
func (s *Socket) RequireClose(code int) (eventCount int) {
	s.tb.Helper()
	for ; ; eventCount++ {
		if _, err := s.readEvent(); err != nil {
			require.True(s.tb, websocket.IsCloseError(err, code), "expected close code %d, got: %v", code, err)
			return eventCount
		}
	}
}

func (s *Socket) readEvent() (event api.SyncEvent, err error) {
	require.NoError(s.tb, s.connection.SetReadDeadline(time.Now().Add(Timeout)))
	err = s.connection.ReadJSON(&event)
	return event, err
}

// WaitForListeners returns when instanceCount instances listen for notifications. A socket that
// opens earlier receives one extra event.
func (s *Server) WaitForListeners(tb testing.TB, instanceCount int) {
	tb.Helper()
	WaitUntil(tb, "the instances listen for notifications", func() bool {
		return CountBackends(tb, s.App.DB, "state = 'idle' AND query LIKE 'LISTEN%'") == instanceCount
	})
}

// CountBackends counts the connections to the database that match a condition on pg_stat_activity.
func CountBackends(tb testing.TB, db *gorm.DB, condition string) int {
	tb.Helper()
	var backendCount int64
	require.NoError(tb, db.Table("pg_stat_activity").Where("datname = current_database()").Where(condition).Count(&backendCount).Error)
	return int(backendCount)
}
