package testserver

import (
	"maps"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

// S3BucketName is the bucket that StartS3Simulator creates.
const S3BucketName = "hullkeep"

// StartS3Simulator makes later instances store blobs in an in-memory S3 server on loopback.
// Start them with StartProcess, because the AWS SDK reads the process's environment.
func (b *Backend) StartS3Simulator() *s3mem.Backend {
	store := s3mem.New()
	require.NoError(b.t, store.CreateBucket(S3BucketName))
	simulator := httptest.NewServer(gofakes3.New(store).Server())
	b.t.Cleanup(simulator.Close)
	maps.Copy(b.Settings, map[string]string{
		"FILE_STORE_URL":            "s3://" + S3BucketName + "?region=us-east-1&use_path_style=true&endpoint=" + simulator.URL,
		"AWS_ACCESS_KEY_ID":         "test",
		"AWS_SECRET_ACCESS_KEY":     "test",
		"AWS_EC2_METADATA_DISABLED": "true",
	})
	return store
}
