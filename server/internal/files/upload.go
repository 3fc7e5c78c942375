package files

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hullkeep/server/internal/account"
)

const (
	// TransferTimeout bounds one upload or download; it lets 20 MB pass at 6 KB/s.
	TransferTimeout = time.Hour

	// maxConcurrentWriteBytes bounds memory, because the S3 client buffers each file.
	maxConcurrentWriteBytes = 2 * MaxFileBytes
	blobWriteTimeout        = 2 * time.Minute
	// blobCheckTimeout is short because the check holds the user's lock, which blocks their pushes.
	blobCheckTimeout = 10 * time.Second
)

// Upload is a blob that is deleted unless Commit links it to a record.
type Upload struct {
	service  *Service
	userID   uuid.UUID
	content  Content
	deletion blobDeletion
}

// BeginUpload schedules the deletion of a new blob key, so a crash before Commit leaves no orphan.
func (s *Service) BeginUpload(ctx context.Context, userID uuid.UUID) (*Upload, error) {
	blobKey := getUserKeyPrefix(userID) + uuid.NewString()
	deletion := blobDeletion{KeyPrefix: blobKey, DueAt: time.Now().Add(2 * TransferTimeout)}
	if err := s.db.WithContext(ctx).Create(&deletion).Error; err != nil {
		return nil, fmt.Errorf("begin upload: %w", err)
	}
	return &Upload{service: s, userID: userID, content: Content{BlobKey: blobKey}, deletion: deletion}, nil
}

// WriteContent checks the type and size of source and writes it to the blob store.
// A temporary file receives it first, so a slow client holds disk space instead of memory.
func (u *Upload) WriteContent(ctx context.Context, source io.Reader) error {
	buffered := bufio.NewReader(io.LimitReader(source, MaxFileBytes+1))
	mimeType, err := detectMimeType(buffered)
	if err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp("", "hullkeep-upload-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer temporaryFile.Close()
	// An open file stays usable after it is unlinked, and does not outlive a crash.
	if err := os.Remove(temporaryFile.Name()); err != nil {
		return fmt.Errorf("unlink temporary file: %w", err)
	}
	sizeBytes, err := io.Copy(temporaryFile, buffered)
	if err != nil {
		return fmt.Errorf("receive file: %w", err)
	}
	if sizeBytes > MaxFileBytes {
		return ErrTooLarge
	}
	u.content.MimeType, u.content.SizeBytes = mimeType, sizeBytes
	return u.service.writeBlob(ctx, u.content, io.NewSectionReader(temporaryFile, 0, sizeBytes))
}

// Commit makes the written content the file of identity, unless that file is already stored.
func (u *Upload) Commit(ctx context.Context, identity Identity) error {
	row := file{UserID: u.userID, Identity: identity, Content: u.content}
	err := u.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, u.userID); err != nil {
			return err
		}
		if err := checkNotDeleted(tx, row); err != nil {
			return err
		}
		if isStored, err := u.service.isStored(ctx, tx, row); err != nil || isStored {
			return err
		}
		if err := checkQuota(tx, row); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		return tx.Delete(&u.deletion).Error
	})
	if err != nil {
		return fmt.Errorf("store file %s: %w", identity.ID, err)
	}
	return nil
}

// Close brings the deletion of the blob forward, if Commit did not cancel it.
func (u *Upload) Close(ctx context.Context) {
	result := u.service.db.WithContext(ctx).Model(&u.deletion).Update("due_at", gorm.Expr("now()"))
	if result.Error != nil {
		slog.Warn("deletion of an unused blob is deferred", "key", u.content.BlobKey, "error", result.Error)
	}
	if result.RowsAffected > 0 {
		u.service.queue.TriggerBlobDeletion()
	}
}

func (s *Service) writeBlob(ctx context.Context, content Content, source io.Reader) error {
	if err := s.writeSemaphore.Acquire(ctx, content.SizeBytes); err != nil {
		return fmt.Errorf("wait to write blob %q: %w", content.BlobKey, err)
	}
	defer s.writeSemaphore.Release(content.SizeBytes)
	ctx, cancel := context.WithTimeout(ctx, blobWriteTimeout)
	defer cancel()
	if err := uploadBlob(ctx, s.bucket, content, source); err != nil {
		return fmt.Errorf("write blob %q: %w", content.BlobKey, err)
	}
	return nil
}

// isStored also checks the blob, because a restored database can name one that is gone.
func (s *Service) isStored(ctx context.Context, tx *gorm.DB, row file) (bool, error) {
	existing, err := findFile(tx, row.UserID, row.ID)
	if errors.Is(err, ErrNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	ctx, cancel := context.WithTimeout(ctx, blobCheckTimeout)
	defer cancel()
	return s.bucket.Exists(ctx, existing.BlobKey)
}

// checkNotDeleted ignores the tombstone of an owner other than a boat, because a receipt can change its owner.
func checkNotDeleted(tx *gorm.DB, row file) error {
	var tombstoneCount int64
	err := tx.Table("records").
		Where("user_id = ? AND data IS NULL", row.UserID).
		Where("id = ? OR (id = ? AND type = 'boat')", row.ID, row.OwnerID).
		Count(&tombstoneCount).Error
	if err != nil {
		return fmt.Errorf("count tombstones: %w", err)
	}
	if tombstoneCount > 0 {
		return ErrRecordDeleted
	}
	return nil
}

func checkQuota(tx *gorm.DB, row file) error {
	var usage struct{ FileCount, TotalBytes int64 }
	err := tx.Model(&file{}).
		Select("count(*) AS file_count, coalesce(sum(size_bytes), 0) AS total_bytes").
		Where("user_id = ? AND id <> ?", row.UserID, row.ID).
		Scan(&usage).Error
	if err != nil {
		return fmt.Errorf("sum file sizes: %w", err)
	}
	if usage.FileCount >= MaxFileCount || usage.TotalBytes+row.SizeBytes > QuotaBytes {
		return ErrQuotaExceeded
	}
	return nil
}
