package testenv

import (
	"crypto/rand"
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/live"
)

const (
	markerPrefix = "marker-"
	// connectAttemptTimeout bounds an attempt that precedes the Redis subscription of the server.
	connectAttemptTimeout = time.Second
)

// LiveSocket is a client of /live.
type LiveSocket struct {
	env    *Env
	events chan live.Event
}

// ConnectLive connects to the server of instance, sends token unless it is empty, and returns once events arrive.
func (e *Env) ConnectLive(instance Client, token string) LiveSocket {
	e.t.Helper()
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline); {
		if socket, isReady := e.attemptLiveConnection(instance, token); isReady {
			return socket
		}
	}
	require.FailNow(e.t, "the live socket received no event")
	return LiveSocket{}
}

func (e *Env) attemptLiveConnection(instance Client, token string) (LiveSocket, bool) {
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(instance.URL, "http")+"/live", nil)
	require.NoError(e.t, err)
	require.NoError(e.t, response.Body.Close())
	e.t.Cleanup(func() { require.NoError(e.t, connection.Close()) })
	socket := LiveSocket{env: e, events: make(chan live.Event, 100)}
	pongs := make(chan string, 1)
	connection.SetPongHandler(func(data string) error { pongs <- data; return nil })
	go socket.readEvents(connection)

	// The server handles frames in order, so the pong follows the authentication.
	if token != "" && connection.WriteJSON(map[string]string{"token": token}) != nil {
		return socket, false
	}
	if connection.WriteMessage(websocket.PingMessage, nil) != nil {
		return socket, false
	}
	select {
	case <-pongs:
		_, isReady := socket.receiveUntilMarker(connectAttemptTimeout)
		return socket, isReady
	case <-time.After(connectAttemptTimeout):
		return socket, false
	}
}

func (s LiveSocket) readEvents(connection *websocket.Conn) {
	defer close(s.events)
	for {
		var event live.Event
		if connection.ReadJSON(&event) != nil {
			return
		}
		s.events <- event
	}
}

// ReceiveEvents returns the events of every request that has completed since the connection or the previous call.
func (s LiveSocket) ReceiveEvents() []live.Event {
	s.env.t.Helper()
	events, isComplete := s.receiveUntilMarker(waitTimeout)
	require.True(s.env.t, isComplete, "the live socket was closed or timed out")
	return events
}

// receiveUntilMarker publishes a marker and reads up to it. Events keep their order, so none can arrive later.
func (s LiveSocket) receiveUntilMarker(timeout time.Duration) (events []live.Event, isComplete bool) {
	marker := live.EventType(markerPrefix + rand.Text())
	live.NewPublisher(s.env.Redis, s.env.Config.RedisPrefix, s.env.Logger).Publish(s.env.t.Context(), live.Event{Type: marker})
	for expiry := time.After(timeout); ; {
		select {
		case event, isOpen := <-s.events:
			if !isOpen || event.Type == marker {
				return events, isOpen
			}
			if !strings.HasPrefix(string(event.Type), markerPrefix) {
				events = append(events, event)
			}
		case <-expiry:
			return events, false
		}
	}
}
