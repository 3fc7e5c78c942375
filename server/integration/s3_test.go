package integration

import (
	"crypto/sha256"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
)

func startS3Process(t *testing.T) (*testserver.Process, *s3mem.Backend) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	store := backend.StartS3Simulator()
	return backend.StartProcess(), store
}

func TestS3StoresLargestFile(t *testing.T) {
	process, _ := startS3Process(t)
	client := process.SignInNewUser()
	expected := testserver.BuildPDF(maxFileBytes)

	actual := client.Get(client.StoreFile(testserver.BuildUpload(expected))).Body

	assert.Equal(t, sha256.Sum256(expected), sha256.Sum256(actual))
}

func TestAccountDeletionRemovesS3Objects(t *testing.T) {
	process, store := startS3Process(t)
	client, _ := createPopulatedAccount(process.Server)

	deleteAccount(client)

	process.WaitForBlobDeletions()
	objects, err := store.ListBucket(testserver.S3BucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	assert.Empty(t, objects.Contents)
}
