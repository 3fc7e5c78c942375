package testserver

import (
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"hullkeep/server/internal/openapi"
)

// Socket is an open connection to /events.
type Socket struct {
	// Events is closed when the connection ends.
	Events <-chan openapi.ServerEvent

	t testing.TB
}

// OpenSocket connects to /events and returns when the server has subscribed.
func (c *Client) OpenSocket() Socket {
	c.t.Helper()
	header := http.Header{"Authorization": {"Bearer " + c.Token}}
	conn, response, err := new(websocket.Dialer).Dial("ws://"+c.address+"/events", header)
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { conn.Close() })

	// The server answers a ping only after it has subscribed.
	pongs := make(chan string, 1)
	conn.SetPongHandler(func(payload string) error {
		pongs <- payload
		return nil
	})
	require.NoError(c.t, conn.WriteMessage(websocket.PingMessage, nil))

	events := make(chan openapi.ServerEvent, 100)
	go func() {
		defer close(events)
		for {
			var event openapi.ServerEvent
			if conn.ReadJSON(&event) != nil {
				return
			}
			events <- event
		}
	}()
	receiveValue(c.t, pongs)
	return Socket{Events: events, t: c.t}
}

// ReceiveEvent returns the next event.
func (s Socket) ReceiveEvent() openapi.ServerEvent {
	s.t.Helper()
	event, isOpen := receiveValue(s.t, s.Events)
	require.True(s.t, isOpen, "the socket closed before an event arrived")
	return event
}

// RequireClosed ends the test unless the socket closes without a further event.
func (s Socket) RequireClosed() {
	s.t.Helper()
	event, isOpen := receiveValue(s.t, s.Events)
	require.False(s.t, isOpen, "unexpected event %s", event.Type)
}

func receiveValue[T any](t testing.TB, channel <-chan T) (value T, isOpen bool) {
	t.Helper()
	select {
	case value, isOpen = <-channel:
	case <-time.After(WaitTimeout):
		t.Fatalf("the socket received nothing within %s", WaitTimeout)
	}
	return value, isOpen
}
