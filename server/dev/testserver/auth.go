package testserver

import (
	"bytes"
	"net/http"

	"github.com/google/uuid"

	"hullkeep/server/internal/openapi"
)

// RequestLoginCode asks for a code and returns it when its message has arrived.
func (s *Server) RequestLoginCode(email string) (code string) {
	s.t.Helper()
	previous, _ := s.Mailbox.FindLatestMessage(email)
	s.NewClient().Post("/auth/request", Object{"email": email}).RequireStatus(http.StatusAccepted)
	s.WaitUntil(func() bool {
		latest, _ := s.Mailbox.FindLatestMessage(email)
		code = latest.Code
		return !bytes.Equal(latest.Source, previous.Source)
	})
	return code
}

// VerifyLoginCode submits code for email.
func (s *Server) VerifyLoginCode(email, code string) Response {
	return s.NewClient().Post("/auth/verify", Object{"email": email, "code": code})
}

// SignIn returns a client with a new session of email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	client := s.NewClient()
	client.completeSignIn(email, s.RequestLoginCode(email))
	return client
}

// SignInNewUser returns the client of a new account.
func (s *Server) SignInNewUser() *Client {
	s.t.Helper()
	return s.SignIn(GenerateEmail())
}

// SignInNewUsers requests all codes before it waits for any message.
func (s *Server) SignInNewUsers(userCount int) []*Client {
	s.t.Helper()
	clients, emails := make([]*Client, userCount), make([]string, userCount)
	for index := range clients {
		clients[index], emails[index] = s.NewClient(), GenerateEmail()
		clients[index].Post("/auth/request", Object{"email": emails[index]}).RequireStatus(http.StatusAccepted)
	}
	for index, email := range emails {
		clients[index].completeSignIn(email, s.WaitForMessage(email).Code)
	}
	return clients
}

func (c *Client) completeSignIn(email, code string) {
	c.t.Helper()
	c.Session = DecodeBody[openapi.Session](c.Post("/auth/verify", Object{"email": email, "code": code}), http.StatusOK)
	c.SyncEpoch = c.PullPage(0).SyncEpoch
}

// GenerateEmail returns a unique address.
func GenerateEmail() string {
	return uuid.NewString() + "@example.com"
}
