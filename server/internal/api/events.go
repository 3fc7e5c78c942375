package api

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/auth"
	"hullkeep/server/internal/openapi"
)

const (
	socketTimeout         = 10 * time.Second
	maxSocketMessageBytes = 512
)

func (h *handler) StreamEvents(c *fiber.Ctx) error {
	// Fiber reuses c once the connection is upgraded.
	userID, token, shutdown := getSession(c).UserID, getBearerToken(c), c.Context().Done()
	return websocket.New(func(conn *websocket.Conn) {
		defer conn.Close()
		events, unsubscribe := h.Broker.Subscribe(userID)
		defer unsubscribe()
		socket := eventSocket{conn: conn, auth: h.Auth, token: token, pingInterval: h.socketPingInterval}
		socket.serveEvents(events, shutdown)
	})(c)
}

type eventSocket struct {
	conn         *websocket.Conn
	auth         *auth.Service
	token        string
	pingInterval time.Duration
}

// serveEvents waits for its reader, because the library pools conn when the handler returns.
func (s eventSocket) serveEvents(events <-chan openapi.ServerEvent, shutdown <-chan struct{}) {
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		s.readUntilClosed()
	}()
	s.writeEvents(events, readerDone, shutdown)

	// The peer may be gone already, so the close frame is best effort.
	closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	_ = s.conn.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(time.Second))
	s.conn.Close()
	<-readerDone
}

// readUntilClosed discards messages, and returns when the peer closes or stops answering pings.
func (s eventSocket) readUntilClosed() {
	extendDeadline := func(string) error {
		return s.conn.SetReadDeadline(time.Now().Add(2*s.pingInterval + socketTimeout))
	}
	s.conn.SetReadLimit(maxSocketMessageBytes)
	s.conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.conn.ReadMessage()
	}
}

func (s eventSocket) writeEvents(events <-chan openapi.ServerEvent, readerDone, shutdown <-chan struct{}) {
	ticker := time.NewTicker(s.pingInterval)
	defer ticker.Stop()
	for {
		select {
		case <-readerDone:
			return
		case <-shutdown:
			return
		case event := <-events:
			if s.writeEvent(event) != nil || event.Type == openapi.ServerEventTypeAccountDeleted {
				return
			}
		case <-ticker.C:
			if s.isTokenRefused() || s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketTimeout)) != nil {
				return
			}
		}
	}
}

func (s eventSocket) writeEvent(event openapi.ServerEvent) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(event)
}

// isTokenRefused is false during a database outage, which would otherwise make every app reconnect.
func (s eventSocket) isTokenRefused() bool {
	ctx, cancel := context.WithTimeout(context.Background(), socketTimeout)
	defer cancel()
	_, err := s.auth.Authenticate(ctx, s.token)
	return errors.Is(err, auth.ErrInvalidToken) || errors.Is(err, account.ErrDeleted)
}
