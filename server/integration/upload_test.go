package integration

import (
	"bytes"
	"crypto/sha256"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
)

const maxFileBytes = 20 * 1024 * 1024

var smallPDF = testserver.BuildPDF(100)

func TestFileOfExactly20MBIsStored(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expected := testserver.BuildPDF(maxFileBytes)

	actual := client.Get(client.StoreFile(testserver.BuildUpload(expected))).Body

	assert.Equal(t, sha256.Sum256(expected), sha256.Sum256(actual))
}

func TestFileAbove20MBIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	for _, sizeBytes := range []int{maxFileBytes + 1, 25 * 1024 * 1024} {
		response := client.UploadFile(testserver.BuildUpload(testserver.BuildPDF(sizeBytes)))

		response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
	}
}

func TestRefusedUploadLeavesNoBlob(t *testing.T) {
	server := newParallelServer(t)

	server.SignInNewUser().UploadFile(testserver.BuildUpload(testserver.BuildPDF(maxFileBytes + 1)))

	server.WaitForBlobDeletions()
	assert.Zero(t, server.CountBlobs())
}

func TestTypeOfFileNamedJPGComesFromContent(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	tests := []struct{ input, expected string }{
		{"%PDF-1.7\n", "application/pdf"},
		{"\xff\xd8\xff\xe0JFIF", "image/jpeg"},
		{"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "image/png"},
		{"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "image/heic"},
		{"\x00\x00\x00\x18ftypmif1\x00\x00\x00\x00mif1heic", "image/heic"},
	}
	for _, test := range tests {
		response := client.Get(client.StoreFile(testserver.BuildUpload([]byte(test.input))))

		assert.Equal(t, test.expected, response.Header.Get("Content-Type"))
	}
}

func TestUnsupportedContentIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	for _, input := range []string{"", "GIF89a", "<html><body>Not found</body></html>"} {
		response := client.UploadFile(testserver.BuildUpload([]byte(input)))

		response.RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
	}
}

func TestChunkedUploadWithFileFirstIsStored(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("file", string(smallPDF)))
	for name, value := range testserver.BuildUpload(nil).Fields {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	request := client.NewRequest(http.MethodPost, "/files", form.FormDataContentType(), &body)
	request.ContentLength = -1

	client.SendRequest(request).RequireStatus(http.StatusCreated)
}

func TestRepeatedUploadReturnsSameKey(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	upload := testserver.BuildUpload(smallPDF)
	expected := client.StoreFile(upload)

	assert.Equal(t, expected, client.StoreFile(upload))
}

func TestParallelUploadsOfOneIDStoreOneBlob(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	upload := testserver.BuildUpload(smallPDF)

	actual := countConcurrentStatuses(8, func() testserver.Response { return client.UploadFile(upload) })

	require.Equal(t, map[int]int{http.StatusCreated: 8}, actual)
	server.WaitForBlobDeletions()
	assert.Equal(t, 1, server.CountBlobs())
}

func TestRepeatedUploadRestoresMissingBlob(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	upload := testserver.BuildUpload(smallPDF)
	filePath := client.StoreFile(upload)
	require.NoError(t, os.RemoveAll(server.BlobDirectory))
	client.Get(filePath).RequireError(http.StatusNotFound, "not_found")

	client.StoreFile(upload)

	assert.Equal(t, smallPDF, client.Get(filePath).Body)
}

func TestUploadAboveQuotaIsRefused(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	client.StoreFile(testserver.BuildUpload(smallPDF))
	server.ExecuteSQL("UPDATE files SET size_bytes = ?", 10<<30-len(smallPDF))
	client.StoreFile(testserver.BuildUpload(smallPDF))

	response := client.UploadFile(testserver.BuildUpload(smallPDF))

	response.RequireError(http.StatusRequestEntityTooLarge, "quota_exceeded")
}

func TestUploadWithInvalidFieldIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	for _, name := range []string{"id", "ownerId", "ownerType"} {
		upload := testserver.BuildUpload(smallPDF)
		upload.Fields[name] = "invalid\x00\xff"

		client.UploadFile(upload).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestTruncatedFormIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	for _, lengthBytes := range []int64{10, 100, 1000, 50_000} {
		request := client.NewUploadRequest(testserver.BuildUpload(testserver.BuildPDF(100_000)))
		request.Body, request.ContentLength = io.NopCloser(io.LimitReader(request.Body, lengthBytes)), lengthBytes

		client.SendRequest(request).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestBlobOfUploadKilledBeforeCommitIsDeleted(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	process := backend.StartProcess()
	killDuringRequest(t, process, process.SignInNewUser().NewUploadRequest(testserver.BuildUpload(smallPDF)), "files")
	require.Equal(t, 1, backend.CountBlobs())

	backend.ExecuteSQL("UPDATE blob_deletions SET due_at = due_at - interval '3 hours'")
	backend.StartServer()

	backend.WaitForBlobDeletions()
	assert.Zero(t, backend.CountBlobs())
}

// This test is not parallel, because it measures the allocations of the whole process.
func TestUnauthenticatedBodyIsNotBuffered(t *testing.T) {
	client := testserver.New(t).NewClient()
	content := testserver.BuildPDF(maxFileBytes)
	requests := []*http.Request{
		client.NewUploadRequest(testserver.BuildUpload(content)),
		client.NewJSONRequest(http.MethodPost, "/records", string(content)),
		client.NewJSONRequest(http.MethodPost, "/auth/request", string(content)),
	}
	for _, request := range requests {
		var before, after runtime.MemStats
		runtime.ReadMemStats(&before)
		client.SendRequest(request)
		runtime.ReadMemStats(&after)

		assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxFileBytes/2), request.URL.Path)
	}
}
