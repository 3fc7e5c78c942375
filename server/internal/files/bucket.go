package files

import (
	"context"
	"fmt"
	"net/url"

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
