package testserver

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hullkeep/server/internal/openapi"
)

// Upload is the form of POST /files.
type Upload struct {
	Fields  map[string]string
	Content []byte
}

// BuildPDF returns sizeBytes of content that is detected as a PDF.
func BuildPDF(sizeBytes int) []byte {
	content := bytes.Repeat([]byte("0123456789\n"), sizeBytes/11+1)[:sizeBytes]
	copy(content, "%PDF-1.7\n")
	return content
}

// BuildUpload returns the upload of a new document page.
func BuildUpload(content []byte) Upload {
	return Upload{Content: content, Fields: map[string]string{
		"id": uuid.NewString(), "ownerType": "document", "ownerId": uuid.NewString(), "mime": "image/jpeg",
	}}
}

// BuildPhotoUpload returns the upload of the file of photo.
func BuildPhotoUpload(photo Change) Upload {
	return Upload{Content: []byte("\xff\xd8\xff\xe0JFIF"), Fields: map[string]string{
		"id": photo.ID.String(), "ownerType": "boat", "ownerId": photo.BoatID.String(), "mime": "image/jpeg",
	}}
}

// NewUploadRequest returns a request that sends upload.Content, named a.jpg, without copying it.
func (c *Client) NewUploadRequest(upload Upload) *http.Request {
	var encoded bytes.Buffer
	form := multipart.NewWriter(&encoded)
	for name, value := range upload.Fields {
		require.NoError(c.t, form.WriteField(name, value))
	}
	_, err := form.CreateFormFile("file", "a.jpg")
	require.NoError(c.t, err)
	contentOffset := encoded.Len()
	require.NoError(c.t, form.Close())

	body := io.MultiReader(
		bytes.NewReader(encoded.Bytes()[:contentOffset]),
		bytes.NewReader(upload.Content),
		bytes.NewReader(encoded.Bytes()[contentOffset:]),
	)
	request := c.NewRequest(http.MethodPost, "/files", form.FormDataContentType(), body)
	request.ContentLength = int64(encoded.Len() + len(upload.Content))
	return request
}

// UploadFile returns the response to upload, whatever its status.
func (c *Client) UploadFile(upload Upload) Response {
	c.t.Helper()
	return c.SendRequest(c.NewUploadRequest(upload))
}

// StoreFile sends an upload that must succeed and returns the URL path of the file.
func (c *Client) StoreFile(upload Upload) string {
	c.t.Helper()
	return "/files/" + DecodeBody[openapi.StoredFile](c.UploadFile(upload), http.StatusCreated).StorageKey
}
