// Package files stores the content of photos and attachments in a blob store.
package files

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/jobs"
	"hullkeep/server/internal/openapi"
)

// The limits on one file and on the files of one account.
const (
	MaxFileBytes = 20 << 20
	QuotaBytes   = 10 << 30
	MaxFileCount = 250_000
)

// The reasons for which a file operation is refused.
var (
	ErrNotFound        = errors.New("no file has this storage key")
	ErrTooLarge        = fmt.Errorf("file exceeds the limit of %d bytes (20 MB)", MaxFileBytes)
	ErrQuotaExceeded   = fmt.Errorf("the account's files would exceed 10 GB or %d files", MaxFileCount)
	ErrUnsupportedType = errors.New("file content is not PDF, JPEG, PNG or HEIC")
	ErrRecordDeleted   = errors.New("the record of this file is deleted")
)

// Identity names the record that a file belongs to.
type Identity struct {
	// ID is the photo's or attachment's ID. It is also the storage key, so a file
	// that is uploaded again after a database restore keeps its key.
	ID        uuid.UUID `gorm:"primaryKey"`
	OwnerType openapi.FileOwnerType
	OwnerID   uuid.UUID
}

// Content describes a blob.
type Content struct {
	BlobKey   string
	MimeType  string
	SizeBytes int64
}

type file struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Identity
	Content
}

// Service stores, serves and deletes files.
type Service struct {
	db             *gorm.DB
	bucket         *blob.Bucket
	queue          *jobs.Queue
	writeSemaphore *semaphore.Weighted
}

// NewService returns a Service that keeps metadata in db and content in bucket.
func NewService(db *gorm.DB, bucket *blob.Bucket, queue *jobs.Queue) *Service {
	return &Service{db: db, bucket: bucket, queue: queue, writeSemaphore: semaphore.NewWeighted(maxConcurrentWriteBytes)}
}

// OpenFile returns a reader that outlives ctx and that the caller closes.
func (s *Service) OpenFile(ctx context.Context, userID, fileID uuid.UUID) (io.ReadCloser, Content, error) {
	row, err := findFile(s.db.WithContext(ctx), userID, fileID)
	if err != nil {
		return nil, Content{}, err
	}
	reader, err := s.bucket.NewReader(context.WithoutCancel(ctx), row.BlobKey, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, Content{}, ErrNotFound
	}
	if err != nil {
		return nil, Content{}, fmt.Errorf("read blob %q: %w", row.BlobKey, err)
	}
	return reader, row.Content, nil
}

// DeleteFile removes a file at once and its blob in the background.
func (s *Service) DeleteFile(ctx context.Context, userID, fileID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		row, err := findFile(tx, userID, fileID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&file{}, "user_id = ? AND id = ?", userID, fileID).Error; err != nil {
			return err
		}
		return scheduleBlobDeletion(tx, row.BlobKey)
	})
	if err != nil {
		return fmt.Errorf("delete file %s: %w", fileID, err)
	}
	s.queue.TriggerBlobDeletion()
	return nil
}

func findFile(db *gorm.DB, userID, fileID uuid.UUID) (file, error) {
	var row file
	err := db.Take(&row, "user_id = ? AND id = ?", userID, fileID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return file{}, ErrNotFound
	}
	if err != nil {
		return file{}, fmt.Errorf("read file %s: %w", fileID, err)
	}
	return row, nil
}

func getUserKeyPrefix(userID uuid.UUID) string {
	return userID.String() + "/"
}
