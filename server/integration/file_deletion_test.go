package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
)

func TestDeletedFileIsNotServed(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	filePath := client.StoreFile(testserver.BuildUpload(smallPDF))

	client.Delete(filePath).RequireStatus(http.StatusNoContent)

	client.Get(filePath).RequireError(http.StatusNotFound, "not_found")
}

func TestFileDeletionRemovesOnlyItsBlob(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	keptFilePath := client.StoreFile(testserver.BuildUpload(smallPDF))

	client.Delete(client.StoreFile(testserver.BuildUpload(smallPDF)))

	server.WaitForBlobDeletions()
	assert.Equal(t, 1, server.CountBlobs())
	assert.Equal(t, smallPDF, client.Get(keptFilePath).Body)
}

func TestDeletingUnknownKeyIsNotFound(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	for _, key := range []string{uuid.NewString(), "unknown", "%00"} {
		client.Delete("/files/"+key).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestTombstoneDeletesBlob(t *testing.T) {
	t.Parallel()
	boat := testserver.BuildBoat()
	photo := testserver.BuildPhoto(boat.ID)
	tests := []struct {
		name          string
		storedRecords []testserver.Change
		input         testserver.Change
	}{
		{"of the photo", []testserver.Change{photo}, photo.ToDelete()},
		{"of a photo that was never pushed", nil, photo.ToDelete()},
		{"of the boat", []testserver.Change{photo}, boat.ToDelete()},
		{"of the boat of a photo that was never pushed", nil, boat.ToDelete()},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			server := newParallelServer(t)
			client := server.SignInNewUser()
			client.PushChanges(test.storedRecords...)
			client.StoreFile(testserver.BuildPhotoUpload(photo))

			client.ApplyChange(test.input)

			server.WaitForBlobDeletions()
			assert.Zero(t, server.CountBlobs())
		})
	}
}

func TestReceiptOutlivesItsFirstOwner(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expense := client.ApplyChange(testserver.BuildExpense(uuid.New()))
	upload := testserver.BuildUpload(smallPDF)
	upload.Fields["ownerType"], upload.Fields["ownerId"] = "expense", expense.ID.String()
	filePath := client.StoreFile(upload)

	client.ApplyChange(expense.ToDelete())

	assert.Equal(t, smallPDF, client.Get(filePath).Body)
}

func TestUploadForDeletedRecordIsGone(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	photo := client.ApplyChange(testserver.BuildPhoto(uuid.New()).ToDelete())

	client.UploadFile(testserver.BuildPhotoUpload(photo)).RequireError(http.StatusGone, "record_deleted")
}

func TestUploadForDeletedBoatIsGone(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat().ToDelete())

	client.UploadFile(testserver.BuildPhotoUpload(testserver.BuildPhoto(boat.ID))).RequireError(http.StatusGone, "record_deleted")
}

func TestRecordDeletedDuringUploadLeavesNoBlob(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	photo := client.ApplyChange(testserver.BuildPhoto(uuid.New()))
	upload := testserver.BuildPhotoUpload(photo)
	upload.Content = testserver.BuildPDF(1 << 20)

	response := interruptUpload(t, server, client, upload, func() { client.ApplyChange(photo.ToDelete()) })

	response.RequireError(http.StatusGone, "record_deleted")
	server.WaitForBlobDeletions()
	assert.Zero(t, server.CountBlobs())
}
