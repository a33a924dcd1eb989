package live

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"

	"hoverspot/internal/account"
)

const (
	pingInterval    = 25 * time.Second
	readTimeout     = 60 * time.Second
	writeTimeout    = 10 * time.Second
	maxMessageBytes = 512
	eventBufferSize = 64
)

type client struct {
	connection *websocket.Conn
	events     chan Event
	disconnect context.CancelFunc
}

// Serve sends events to connection until either side closes it.
func (h *Hub) Serve(ctx context.Context, connection *websocket.Conn) {
	ctx, disconnect := context.WithCancel(context.WithoutCancel(ctx))
	defer disconnect()
	client := &client{connection: connection, events: make(chan Event, eventBufferSize), disconnect: disconnect}
	h.registerClient(client, identity{})
	defer h.unregisterClient(client)

	writeResult := make(chan error, 1)
	go func() { writeResult <- errors.Join(client.writeEvents(ctx), connection.Close()) }()
	readErr := h.readMessages(ctx, client)
	disconnect()
	h.logger.DebugContext(ctx, "live connection closed", "cause", errors.Join(readErr, <-writeResult))
}

// readMessages accepts one token message, and handles control frames until the connection fails.
func (h *Hub) readMessages(ctx context.Context, client *client) error {
	connection := client.connection
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := connection.ReadJSON(&message); err != nil {
		return fmt.Errorf("read token message: %w", err)
	}
	session, err := account.Authenticate(ctx, h.db, message.Token, h.now())
	if err != nil {
		return fmt.Errorf("authenticate token message: %w", err)
	}
	h.registerClient(client, identity{userID: session.User.ID, isReviewer: session.User.Role == account.Reviewer})
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return err
		}
	}
}

// writeEvents is the only writer of data frames, because gorilla/websocket panics on concurrent writes.
func (c *client) writeEvents(ctx context.Context) error {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			if err := c.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
				return err
			}
		case event := <-c.events:
			if err := c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
				return err
			}
			if err := c.connection.WriteJSON(event); err != nil {
				return err
			}
		}
	}
}

// enqueueEvent disconnects a client whose buffer is full, so that it neither blocks the hub nor silently misses an event.
func (c *client) enqueueEvent(event Event) {
	select {
	case c.events <- event:
	default:
		c.disconnect()
	}
}
