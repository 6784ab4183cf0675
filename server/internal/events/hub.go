package events

import (
	"context"
	"log/slog"
	"sync"
)

// Authenticator returns the id of the user whose live session token names.
type Authenticator func(ctx context.Context, token string) (userID string, err error)

// Hub holds this instance's sockets, and passes PostgreSQL notifications on to them.
type Hub struct {
	databaseURL  string
	authenticate Authenticator
	logger       *slog.Logger

	// stopped is closed when Run returns.
	stopped     chan struct{}
	openSockets sync.WaitGroup

	mutex             sync.Mutex
	subscribersByUser map[string]map[*subscriber]struct{}
}

// subscriber receives one socket's signals. Each channel buffers one, so that signals coalesce and
// a slow socket never blocks the others.
type subscriber struct {
	rowsChanged     chan struct{}
	sessionsRevoked chan struct{}
}

// NewHub returns a Hub that delivers notifications while Run is running.
func NewHub(databaseURL string, authenticate Authenticator, logger *slog.Logger) *Hub {
	return &Hub{
		databaseURL:       databaseURL,
		authenticate:      authenticate,
		logger:            logger,
		stopped:           make(chan struct{}),
		subscribersByUser: map[string]map[*subscriber]struct{}{},
	}
}

// WaitForSockets returns when every socket has closed. Call it after the HTTP server has shut down.
func (h *Hub) WaitForSockets() {
	h.openSockets.Wait()
}

// addSubscriber starts with a rowsChanged signal, for the pushes made before the socket opened.
func (h *Hub) addSubscriber(userID string) *subscriber {
	added := &subscriber{rowsChanged: make(chan struct{}, 1), sessionsRevoked: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByUser[userID] == nil {
		h.subscribersByUser[userID] = map[*subscriber]struct{}{}
	}
	h.subscribersByUser[userID][added] = struct{}{}
	sendSignal(added.rowsChanged)
	return added
}

func (h *Hub) removeSubscriber(userID string, removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribersByUser[userID], removed)
	if len(h.subscribersByUser[userID]) == 0 {
		delete(h.subscribersByUser, userID)
	}
}

func (h *Hub) dispatchNotification(channel, userID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.subscribersByUser[userID] {
		if channel == rowsChangedChannel {
			sendSignal(recipient.rowsChanged)
		} else {
			sendSignal(recipient.sessionsRevoked)
		}
	}
}

// signalAllSubscribers sends both signals, to replace any notifications that were missed.
func (h *Hub) signalAllSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByUser {
		for recipient := range subscribers {
			sendSignal(recipient.sessionsRevoked)
			sendSignal(recipient.rowsChanged)
		}
	}
}

func sendSignal(signals chan struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
