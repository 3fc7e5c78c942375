package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/openapi"
)

func signInTwoUsers(t *testing.T) (owner, otherUser *testserver.Client) {
	server := newParallelServer(t)
	return server.SignInNewUser(), server.SignInNewUser()
}

func TestPullExcludesRecordsOfAnotherUser(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	owner.ApplyChange(testserver.BuildBoat())
	otherBoat := otherUser.ApplyChange(testserver.BuildBoat())

	assert.Equal(t, []uuid.UUID{otherBoat.ID}, otherUser.PullLiveIDs())
}

func TestWriteToIDOfAnotherUserKeepsTheirRecord(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	boat := owner.ApplyChange(testserver.BuildBoat())
	expected := owner.PullPage(0)

	otherUser.ApplyChange(boat.WithField("name", "Petrel"))

	assert.Equal(t, expected, owner.PullPage(0))
}

func TestDeleteOfBoatIDOfAnotherUserKeepsTheirRecords(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	boat := owner.ApplyChange(testserver.BuildBoat())
	expense := owner.ApplyChange(testserver.BuildExpense(boat.ID))

	otherUser.ApplyChange(boat.ToDelete())

	assert.Equal(t, []uuid.UUID{boat.ID, expense.ID}, owner.PullLiveIDs())
}

func TestDeleteOfPhotoIDOfAnotherUserKeepsTheirFile(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	photo := testserver.BuildPhoto(uuid.New())
	filePath := owner.StoreFile(testserver.BuildPhotoUpload(photo))

	otherUser.ApplyChange(photo.ToDelete())

	owner.Get(filePath).RequireStatus(http.StatusOK)
}

func TestFileOfAnotherUserIsNotFound(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	filePath := owner.StoreFile(testserver.BuildUpload(smallPDF))

	otherUser.Get(filePath).RequireError(http.StatusNotFound, "not_found")
	otherUser.Delete(filePath).RequireError(http.StatusNotFound, "not_found")
}

func TestUploadWithIDOfAnotherUserKeepsTheirFile(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	upload := testserver.BuildUpload(smallPDF)
	filePath := owner.StoreFile(upload)

	upload.Content = testserver.BuildPDF(200)
	otherUser.StoreFile(upload)

	assert.Equal(t, smallPDF, owner.Get(filePath).Body)
}

func TestSocketExcludesEventsOfAnotherUser(t *testing.T) {
	owner, otherUser := signInTwoUsers(t)
	socket := otherUser.OpenSocket()

	owner.ApplyChange(testserver.BuildBoat())
	otherUser.Patch("/account", object{"currency": "EUR"})

	assert.Equal(t, openapi.ServerEvent{Type: "account.updated"}, socket.ReceiveEvent())
}
