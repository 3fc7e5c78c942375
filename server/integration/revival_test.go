package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
)

// createCascadedTombstone returns an uploaded photo, based on the tombstone that its boat's deletion wrote.
func createCascadedTombstone(client *testserver.Client) testserver.Change {
	boat := client.ApplyChange(testserver.BuildBoat())
	photo := client.ApplyChange(testserver.BuildPhoto(boat.ID))
	client.StoreFile(testserver.BuildPhotoUpload(photo))
	client.ApplyChange(boat.ToDelete())
	photo.BaseRevision = client.PullPage(0).LatestRevision
	return photo
}

func TestMoveBasedOnTombstoneRevivesRecord(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	photo := createCascadedTombstone(client)

	client.ApplyChange(photo.WithBoat(uuid.New()))

	assert.Equal(t, []uuid.UUID{photo.ID}, client.PullLiveIDs())
}

func TestEditBasedOnTombstoneDoesNotReviveRecord(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expense := testserver.BuildExpense(uuid.New())
	expense.BaseRevision = client.ApplyChange(expense.ToDelete()).BaseRevision

	assert.Equal(t, []string{"conflict 2"}, formatResults(client.PushChanges(expense)))
}

func TestMoveToDeletedBoatDoesNotReviveRecord(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	photo := createCascadedTombstone(client)
	deletedBoat := client.ApplyChange(testserver.BuildBoat().ToDelete())

	client.PushChanges(photo.WithBoat(deletedBoat.ID))

	assert.Empty(t, client.PullLiveIDs())
}

func TestRewrittenTombstoneKeepsItsBoat(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	photo := createCascadedTombstone(client)
	staleMove := photo.WithBoat(uuid.New())
	staleMove.BaseRevision = 0

	client.PushChanges(staleMove)

	assert.Equal(t, photo.BoatID, client.PullPage(photo.BaseRevision).Records[0].BoatID)
}

func TestFullAccountRejectsRevival(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	photo := createCascadedTombstone(client)
	server.ExecuteSQL("UPDATE users SET live_record_count = 250000")

	results := client.PushChanges(photo.WithBoat(uuid.New()))

	assert.Equal(t, []string{"rejected record_limit_reached"}, formatResults(results))
}

func TestLateBlobDeletionKeepsFileOfRevivedRecord(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.Redis.Stop() // The deletion of the first blob stays scheduled.
	photo := client.ApplyChange(createCascadedTombstone(client).WithBoat(uuid.New()))
	upload := testserver.BuildPhotoUpload(photo)
	filePath := client.StoreFile(upload)

	require.NoError(t, server.Redis.Start(t.Context()))
	server.StartServer()

	server.WaitForBlobDeletions()
	assert.Equal(t, upload.Content, client.Get(filePath).Body)
}

func TestStaleBoatEditKeepsBoatTombstoneBeforeItsCascade(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	client.ApplyChange(testserver.BuildExpense(boat.ID))
	client.ApplyChange(boat.ToDelete())

	client.PushChanges(boat)

	assert.Equal(t, boat.ID, client.PullPage(0).Records[0].ID)
}
