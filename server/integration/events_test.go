package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/events"
	"hullkeep/server/internal/openapi"
)

func waitForRelays(t *testing.T, server *testserver.Server, expectedCount int64) {
	redisClient := connectRedis(t, server)
	server.WaitUntil(func() bool {
		return redisClient.PubSubNumSub(t.Context(), events.RedisChannel).Val()[events.RedisChannel] == expectedCount
	})
}

func TestPushReachesSocketOnAnotherInstance(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	socket := server.StartServer().ResumeSession(client).OpenSocket()
	waitForRelays(t, server, 2)

	client.PushChanges(testserver.BuildExpenses(uuid.New(), 3)...)

	assert.Equal(t, openapi.ServerEvent{Type: "records.changed", Revision: new(int64(3))}, socket.ReceiveEvent())
}

func TestEventsCrossInstancesAfterRedisRestarts(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	socket := server.StartServer().ResumeSession(client).OpenSocket()
	server.Redis.Stop()
	require.NoError(t, server.Redis.Start(t.Context()))
	waitForRelays(t, server, 2)

	client.ApplyChange(testserver.BuildBoat())

	assert.Equal(t, openapi.ServerEventTypeRecordsChanged, socket.ReceiveEvent().Type)
}

func TestAccountUpdateSendsEvent(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	socket := client.OpenSocket()

	client.Patch("/account", object{"currency": "EUR"})

	assert.Equal(t, openapi.ServerEvent{Type: "account.updated"}, socket.ReceiveEvent())
}

func TestAccountDeletionSendsFinalEvent(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	socket := client.OpenSocket()

	deleteAccount(client)

	assert.Equal(t, openapi.ServerEvent{Type: "account.deleted"}, socket.ReceiveEvent())
	socket.RequireClosed()
}

func TestSocketOfRevokedSessionCloses(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	backend.Settings["SOCKET_PING_INTERVAL"] = "20ms"
	client := backend.StartServer().SignInNewUser()
	socket := client.OpenSocket()

	client.Post("/auth/logout", nil)

	socket.RequireClosed()
}

func TestShutdownClosesSockets(t *testing.T) {
	server := newParallelServer(t)
	socket := server.SignInNewUser().OpenSocket()

	server.Stop()

	socket.RequireClosed()
}
