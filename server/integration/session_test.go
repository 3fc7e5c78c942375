package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/openapi"
)

func refreshSession(server *testserver.Server, client *testserver.Client) *testserver.Client {
	refreshed := server.NewClient()
	refreshed.Session = testserver.DecodeBody[openapi.Session](client.Post("/auth/refresh", nil), http.StatusOK)
	return refreshed
}

func TestProtectedRoutesRequireToken(t *testing.T) {
	client := newParallelServer(t).NewClient()
	routes := []string{
		"POST /auth/refresh", "POST /auth/logout", "GET /account", "PATCH /account", "DELETE /account",
		"POST /files", "GET /files/key", "DELETE /files/key", "GET /records", "POST /records", "GET /events",
	}
	for _, route := range routes {
		method, path, _ := strings.Cut(route, " ")
		assert.Equal(t, http.StatusUnauthorized, client.SendJSON(method, path, nil).Status, route)
	}
}

func TestExpiredSessionIsRefused(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()

	server.ExecuteSQL("UPDATE sessions SET expires_at = expires_at - interval '366 days'")

	client.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshExtendsSessionByAYear(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.ExecuteSQL("UPDATE sessions SET expires_at = expires_at - interval '364 days'")

	refreshed := refreshSession(server, client)
	server.ExecuteSQL("UPDATE sessions SET expires_at = expires_at - interval '364 days'")

	refreshed.Get("/account").RequireStatus(http.StatusOK)
}

func TestRefreshKeepsPreviousTokenValid(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()

	refreshSession(server, client)

	client.Get("/account").RequireStatus(http.StatusOK)
}

func TestLogoutRevokesEveryTokenOfSession(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	refreshed := refreshSession(server, client)

	refreshed.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	client.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
	refreshed.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestLogoutKeepsOtherDevicesSignedIn(t *testing.T) {
	server := newParallelServer(t)
	phone, tablet := server.SignIn(testEmail), server.SignIn(testEmail)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/account").RequireStatus(http.StatusOK)
}

func TestUserMissingFromRestoredDatabaseIsNotReportedAsDeleted(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()

	server.ExecuteSQL("DELETE FROM users")

	client.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUserMissingAfterAuthenticationIsNotReportedAsDeleted(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()

	// A restore without a transaction loads sessions before users, and foreign keys last.
	server.ExecuteSQL("ALTER TABLE sessions DROP CONSTRAINT sessions_user_id_fkey")
	server.ExecuteSQL("DELETE FROM users")

	client.SendRequest(client.NewPushRequest(testserver.BuildBoat())).RequireError(http.StatusUnauthorized, "unauthorized")
}
