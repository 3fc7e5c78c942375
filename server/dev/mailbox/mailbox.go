// Package mailbox is a loopback SMTP server that keeps sign-in messages instead of delivering them.
package mailbox

import (
	"fmt"
	"net"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
	"github.com/go-json-experiment/json"
)

// Message is a received sign-in message.
type Message struct {
	Email   string `json:"email"`
	Code    string `json:"code"`
	Subject string `json:"-"`
	Source  []byte `json:"-"`
}

// Mailbox receives messages on an ephemeral loopback port.
type Mailbox struct {
	server    *smtp.Server
	listener  net.Listener
	onMessage func(Message) error

	mutex    sync.Mutex
	messages []Message
}

// Start returns a running Mailbox; an error from onMessage refuses that message.
func Start(onMessage func(Message) error) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	mailbox := &Mailbox{listener: listener, onMessage: onMessage}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	mailbox.server.EnableSMTPUTF8 = true
	go mailbox.server.Serve(listener) //nolint:errcheck // Serve returns when Close closes the listener.
	return mailbox, nil
}

// Close stops the SMTP server.
func (m *Mailbox) Close() {
	m.server.Close()
	m.listener.Close()
}

// Environment returns the settings that point a server at the mailbox.
func (m *Mailbox) Environment() map[string]string {
	return map[string]string{
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(m.listener.Addr().(*net.TCPAddr).Port),
		"SMTP_TLS":      "none",
		"SMTP_USERNAME": "",
		"MAIL_FROM":     "Hullkeep <no-reply@hullkeep.example>",
	}
}

// FindLatestMessage returns the last message to email, or to any address if email is empty.
func (m *Mailbox) FindLatestMessage(email string) (Message, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for _, message := range slices.Backward(m.messages) {
		if email == "" || strings.EqualFold(message.Email, strings.TrimSpace(email)) {
			return message, true
		}
	}
	return Message{}, false
}

// Handler serves GET /login-code?email=.
func (m *Mailbox) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /login-code", func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		message, ok := m.FindLatestMessage(r.URL.Query().Get("email"))
		if !ok {
			http.NotFound(w, r)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.MarshalWrite(w, message)
	})
	return mux
}

func (m *Mailbox) addMessage(message Message) error {
	if err := m.onMessage(message); err != nil {
		return err
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}
