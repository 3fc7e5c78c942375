package integration

import (
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/app"
	"hullkeep/server/internal/config"
	"hullkeep/server/internal/openapi"
)

func TestHealthCheckSucceeds(t *testing.T) {
	newParallelServer(t).NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestHealthCheckFailsWithoutDatabase(t *testing.T) {
	server := newParallelServer(t)

	require.NoError(t, server.Close())

	server.NewClient().Get("/healthz").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestDatabaseFailureDoesNotLeakErrorText(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.ExecuteSQL("DROP TABLE records")

	response := client.SendRequest(client.NewPushRequest(testserver.BuildBoat())).RequireStatus(http.StatusInternalServerError)

	assert.JSONEq(t, `{"errorCode": "internal_error", "message": "Internal Server Error"}`, string(response.Body))
}

func TestBlobStoreFailureIsServerError(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	require.NoError(t, os.Remove(server.BlobDirectory))
	require.NoError(t, os.WriteFile(server.BlobDirectory, nil, 0o600))

	client.UploadFile(testserver.BuildUpload(smallPDF)).RequireError(http.StatusInternalServerError, "internal_error")
}

func TestRecordsSyncWhileRedisIsDown(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.Redis.Stop()

	boat := client.ApplyChange(testserver.BuildBoat())

	assert.Equal(t, []uuid.UUID{boat.ID}, client.PullLiveIDs())
}

func TestSocketOnSameInstanceWorksWhileRedisIsDown(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.Redis.Stop()
	socket := client.OpenSocket()

	client.ApplyChange(testserver.BuildBoat())

	assert.Equal(t, openapi.ServerEventTypeRecordsChanged, socket.ReceiveEvent().Type)
}

func TestCodeRequestIsUnavailableWhileRedisIsDown(t *testing.T) {
	server := newParallelServer(t)
	server.Redis.Stop()

	response := server.NewClient().Post("/auth/request", object{"email": testEmail})

	response.RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestUnavailableCodeRequestKeepsPreviousCode(t *testing.T) {
	server := newParallelServer(t)
	code := server.RequestLoginCode(testEmail)
	server.Redis.Stop()

	server.NewClient().Post("/auth/request", object{"email": testEmail})

	server.VerifyLoginCode(testEmail, code).RequireStatus(http.StatusOK)
}

func TestInstanceKilledDuringPushKeepsExactlyAcknowledgedRecords(t *testing.T) {
	server := newParallelServer(t)
	process := server.StartProcess()
	client := process.SignInNewUser()
	acknowledgedBoat := client.ApplyChange(testserver.BuildBoat())

	// A push updates users after it has written its records.
	killDuringRequest(t, process, client.NewPushRequest(testserver.BuildBoat()), "users")

	assert.Equal(t, []uuid.UUID{acknowledgedBoat.ID}, server.ResumeSession(client).PullLiveIDs())
	assert.Equal(t, 1, server.CountRows("records"))
}

func TestShutdownCompletesRunningUpload(t *testing.T) {
	server := newParallelServer(t)

	response := interruptUpload(t, server, server.SignInNewUser(), testserver.BuildUpload(testserver.BuildPDF(1<<20)), func() {
		socket := server.SignInNewUser().OpenSocket()
		go server.Stop()
		socket.RequireClosed() // The shutdown has begun.
	})

	response.RequireStatus(http.StatusCreated)
}

func TestStartupErrorNamesSettingWithoutPassword(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	missingSocket := filepath.Join(t.TempDir(), "missing")
	for name, input := range map[string]string{
		"DATABASE_URL": "postgres://hullkeep:secret-password@/hullkeep?host=" + missingSocket,
		"REDIS_URL":    "unix://hullkeep:secret-password@" + missingSocket,
	} {
		settings := maps.Clone(backend.Settings)
		settings[name] = input
		cfg, err := config.Parse(settings)
		require.NoError(t, err)

		err = app.Run(t.Context(), cfg, nil)

		require.ErrorContains(t, err, name)
		require.ErrorContains(t, err, missingSocket)
		assert.NotContains(t, err.Error(), "secret-password")
	}
}
