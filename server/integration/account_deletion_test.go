package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
)

// createPopulatedAccount returns the client of an account with one boat and one file, and that file's URL path.
func createPopulatedAccount(server *testserver.Server) (*testserver.Client, string) {
	client := server.SignInNewUser()
	client.ApplyChange(testserver.BuildBoat())
	return client, client.StoreFile(testserver.BuildUpload(smallPDF))
}

func deleteAccount(client *testserver.Client) {
	client.Delete("/account").RequireStatus(http.StatusNoContent)
}

func TestAccountDeletionRemovesEveryRow(t *testing.T) {
	server := newParallelServer(t)
	client, _ := createPopulatedAccount(server)
	server.VerifyLoginCode(client.User.Email, "000000")

	deleteAccount(client)

	for _, table := range []string{"users", "sessions", "login_codes", "login_failures", "records", "files"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestAccountDeletionRemovesEveryBlob(t *testing.T) {
	server := newParallelServer(t)
	client, _ := createPopulatedAccount(server)

	deleteAccount(client)

	server.WaitForBlobDeletions()
	assert.Zero(t, server.CountBlobs())
}

func TestAccountDeletionKeepsOtherAccounts(t *testing.T) {
	server := newParallelServer(t)
	client, _ := createPopulatedAccount(server)
	otherClient, otherFilePath := createPopulatedAccount(server)

	deleteAccount(client)

	server.WaitForBlobDeletions()
	assert.Len(t, otherClient.PullLiveIDs(), 1)
	assert.Equal(t, smallPDF, otherClient.Get(otherFilePath).Body)
}

func TestOtherDeviceOfDeletedAccountGetsAccountDeleted(t *testing.T) {
	server := newParallelServer(t)
	phone, tablet := server.SignIn(testEmail), server.SignIn(testEmail)

	deleteAccount(phone)

	tablet.Get("/records").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestAddressOfDeletedAccountGetsNewUser(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignIn(testEmail)

	deleteAccount(client)

	assert.NotEqual(t, client.User.ID, server.SignIn(testEmail).User.ID)
}

func TestAccountDeletionKilledBeforeCommitChangesNothing(t *testing.T) {
	server := newParallelServer(t)
	client, filePath := createPopulatedAccount(server)
	process := server.StartProcess()
	request := process.ResumeSession(client).NewJSONRequest(http.MethodDelete, "/account", nil)

	killDuringRequest(t, process, request, "deleted_users")

	assert.Zero(t, server.CountRows("blob_deletions"))
	assert.Len(t, client.PullLiveIDs(), 1)
	assert.Equal(t, smallPDF, client.Get(filePath).Body)
}

func TestAccountDeletionKilledAfterCommitCompletesOnRestart(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	process := backend.StartProcess()
	client, _ := createPopulatedAccount(process.Server)
	backend.Redis.Stop() // No task can run, so the blob outlives the process.
	deleteAccount(client)
	process.Stop()
	require.Equal(t, 1, backend.CountBlobs())

	require.NoError(t, backend.Redis.Start(t.Context()))
	backend.StartServer()

	backend.WaitForBlobDeletions()
	assert.Zero(t, backend.CountBlobs())
}

func TestAccountDeletedDuringUploadLeavesNoBlob(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()

	response := interruptUpload(t, server, client, testserver.BuildUpload(testserver.BuildPDF(1<<20)), func() { deleteAccount(client) })

	response.RequireError(http.StatusUnauthorized, "account_deleted")
	server.WaitForBlobDeletions()
	assert.Zero(t, server.CountBlobs())
}
