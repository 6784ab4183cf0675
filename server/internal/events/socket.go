package events

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

// CloseUnauthorized is the close code for a missing, refused or revoked token.
const CloseUnauthorized = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
	maxMessageBytes       = 4096
	bufferBytes           = 512
)

// Accept upgrades the request and serves the socket in the background. If the handshake fails, it
// writes no response and returns the error.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request) error {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  bufferBytes,
		WriteBufferSize: bufferBytes,
		// The token is in the first message, not a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) {},
	}
	// Counted before the upgrade, after which http.Server.Shutdown no longer waits for the request.
	h.openSockets.Add(1)
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.openSockets.Done()
		return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}
	go func() {
		defer h.openSockets.Done()
		defer connection.Close()
		closeMessage := websocket.FormatCloseMessage(h.serveSocket(connection), "")
		// The write fails if the peer has already disconnected.
		_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
	}()
	return nil
}

// serveSocket is the connection's only writer. It returns the close code.
func (h *Hub) serveSocket(connection *websocket.Conn) int {
	connection.SetReadLimit(maxMessageBytes)
	token, err := readToken(connection)
	// A token that a weak signal delayed was not refused, and must not send the app to Sign-in.
	if networkError, ok := errors.AsType[net.Error](err); ok && networkError.Timeout() {
		return websocket.CloseTryAgainLater
	}
	if err != nil {
		return CloseUnauthorized
	}
	userID, err := h.checkToken(token)
	if err != nil {
		return getCloseCode(err)
	}
	signals := h.addSubscriber(userID)
	defer h.removeSubscriber(userID, signals)
	// A revocation between the first check and the subscription sent no signal.
	if _, err := h.checkToken(token); err != nil {
		return getCloseCode(err)
	}

	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(connection)
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	for err == nil {
		select {
		case <-signals.rowsChanged:
			err = writePullEvent(connection)
		case <-signals.sessionsRevoked:
			_, err = h.checkToken(token)
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-h.stopped:
			return websocket.CloseGoingAway
		}
	}
	return getCloseCode(err)
}

func (h *Hub) checkToken(token string) (userID string, err error) {
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	return h.authenticate(ctx, token)
}

func getCloseCode(err error) int {
	if errors.Is(err, apperror.ErrUnauthorized) {
		return CloseUnauthorized
	}
	return websocket.CloseTryAgainLater
}

func readToken(connection *websocket.Conn) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message api.SocketAuthentication
	err := connection.ReadJSON(&message)
	return message.Token, err
}

func writePullEvent(connection *websocket.Conn) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(api.SyncEvent{Type: api.SyncEventTypePull})
}

// readUntilDisconnected discards messages; reading is what processes pongs and close frames.
func readUntilDisconnected(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}
