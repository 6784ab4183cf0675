package events

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const reconnectDelay = time.Second

// Run listens for notifications until ctx ends, and reconnects whenever the connection fails. When
// it returns, the sockets close.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	for {
		err := h.receiveNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("notification listener disconnected; reconnecting", "error", err)
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
			return
		}
	}
}

func (h *Hub) receiveNotifications(ctx context.Context) error {
	connection, err := pgx.Connect(ctx, h.databaseURL)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, "LISTEN "+rowsChangedChannel+"; LISTEN "+sessionsRevokedChannel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	// PostgreSQL does not keep the notifications that were sent while nobody was listening.
	h.signalAllSubscribers()

	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		h.dispatchNotification(notification.Channel, notification.Payload)
	}
}
