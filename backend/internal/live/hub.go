package live

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

// identity selects the private events of a client. The zero value is a guest.
type identity struct {
	userID     uuid.UUID
	isReviewer bool
}

// Hub forwards published events to the WebSocket clients of this server instance.
type Hub struct {
	*Publisher
	db  *gorm.DB
	now func() time.Time

	mutex   sync.Mutex
	clients map[*client]identity
}

// NewHub returns a hub on the channel of publisher.
func NewHub(publisher *Publisher, db *gorm.DB, now func() time.Time) *Hub {
	return &Hub{Publisher: publisher, db: db, now: now, clients: map[*client]identity{}}
}

// Run forwards events until ctx is cancelled, and then disconnects the clients.
func (h *Hub) Run(ctx context.Context) error {
	subscription := h.redis.Subscribe(ctx, h.channel)
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			h.disconnectClients()
			return subscription.Close()
		case received := <-messages:
			if message, isMessage := received.(*redis.Message); isMessage {
				h.broadcastPayload(message.Payload)
			} else {
				// The subscription is new, so the connected clients have missed events. They fetch again on reconnection.
				h.disconnectClients()
			}
		}
	}
}

func (h *Hub) broadcastPayload(payload string) {
	var events []Event
	if err := json.Unmarshal([]byte(payload), &events); err != nil {
		h.logger.Error("decode live events", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client, recipient := range h.clients {
		for _, event := range events {
			if recipient.mayReceive(event) {
				client.enqueueEvent(Event{Type: event.Type, Bounds: event.Bounds})
			}
		}
	}
}

func (i identity) mayReceive(event Event) bool {
	switch event.Type {
	case SubmissionsChanged:
		return i.userID != uuid.Nil && i.userID == event.OwnerID
	case ReviewChanged:
		return i.isReviewer
	default:
		return true
	}
}

func (h *Hub) registerClient(client *client, recipient identity) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clients[client] = recipient
}

func (h *Hub) unregisterClient(client *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clients, client)
}

func (h *Hub) disconnectClients() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client := range h.clients {
		client.disconnect()
	}
}
