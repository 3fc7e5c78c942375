package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"path/filepath"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme.
)

// OpenBucket opens the file:// or s3:// store at storeURL.
func OpenBucket(ctx context.Context, storeURL string) (*blob.Bucket, error) {
	parsedURL, err := url.Parse(storeURL)
	if err != nil {
		return nil, fmt.Errorf("parse FILE_STORE_URL: %w", err)
	}
	var opener blob.BucketURLOpener = blob.DefaultURLMux()
	if parsedURL.Scheme == fileblob.Scheme {
		opener = &fileblob.URLOpener{Options: fileblob.Options{
			CreateDir:   true,
			DirFileMode: 0o700,
			// A rename from the system's temporary directory fails across file systems.
			NoTempDir: true,
			Metadata:  fileblob.MetadataDontWrite,
		}}
	}
	bucket, err := opener.OpenBucketURL(ctx, parsedURL)
	if err != nil {
		return nil, fmt.Errorf("open FILE_STORE_URL: %w", err)
	}
	return bucket, nil
}

// uploadBlob returns once the blob would survive a power failure, because the app
// does not upload an acknowledged file again. fileblob never calls fsync.
func uploadBlob(ctx context.Context, bucket *blob.Bucket, content Content, source io.Reader) error {
	var localFile *os.File
	err := bucket.Upload(ctx, content.BlobKey, source, &blob.WriterOptions{
		ContentType: content.MimeType,
		BeforeWrite: func(as func(any) bool) error {
			as(&localFile) // S3 leaves localFile nil.
			return nil
		},
	})
	if err != nil || localFile == nil {
		return err
	}
	// With NoTempDir, localFile was created in the blob's directory and has been renamed.
	directory := filepath.Dir(localFile.Name())
	return errors.Join(syncPath(filepath.Join(directory, filepath.Base(content.BlobKey))), syncPath(directory))
}

func syncPath(path string) error {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	defer file.Close()
	return file.Sync()
}
