package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/database"
)

const deletionBatchSize = 100

// blobDeletion is the durable intent to delete every blob whose key starts with KeyPrefix.
type blobDeletion struct {
	ID        int64
	KeyPrefix string
	DueAt     time.Time
}

// DeleteUserBlobs is the account.DeletionHook that schedules the deletion of all blobs of user.
func DeleteUserBlobs(tx *gorm.DB, user account.User) error {
	return scheduleBlobDeletion(tx, getUserKeyPrefix(user.ID))
}

// DeleteRecordFiles removes the files of the deleted records in recordIDs, schedules the deletion
// of their blobs and returns their number. A boat's ID also matches photos that were never pushed.
func DeleteRecordFiles(tx *gorm.DB, userID uuid.UUID, recordIDs []uuid.UUID) (int64, error) {
	if len(recordIDs) == 0 {
		return 0, nil
	}
	ids := database.NewUUIDArray(recordIDs)
	result := tx.Exec(`
		WITH deleted_files AS (
			DELETE FROM files
			WHERE user_id = ? AND (id = ANY(?) OR (owner_type = 'boat' AND owner_id = ANY(?)))
			RETURNING blob_key
		)
		INSERT INTO blob_deletions (key_prefix, due_at) SELECT blob_key, now() FROM deleted_files`,
		userID, ids, ids)
	if result.Error != nil {
		return 0, fmt.Errorf("delete files of %d records: %w", len(recordIDs), result.Error)
	}
	return result.RowsAffected, nil
}

// DeleteDueBlobs completes the scheduled deletions; one that fails stays scheduled and blocks no other.
func (s *Service) DeleteDueBlobs(ctx context.Context) error {
	var deletions []blobDeletion
	var errs []error
	query := s.db.WithContext(ctx).Where("due_at <= now()")
	result := query.FindInBatches(&deletions, deletionBatchSize, func(*gorm.DB, int) error {
		for _, deletion := range deletions {
			errs = append(errs, s.completeDeletion(ctx, deletion))
		}
		return nil
	})
	return errors.Join(append(errs, result.Error)...)
}

func (s *Service) completeDeletion(ctx context.Context, deletion blobDeletion) error {
	objects := s.bucket.List(&blob.ListOptions{Prefix: deletion.KeyPrefix})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return s.db.WithContext(ctx).Delete(&deletion).Error
		}
		if err != nil {
			return fmt.Errorf("list blobs with prefix %q: %w", deletion.KeyPrefix, err)
		}
		if err := s.bucket.Delete(ctx, object.Key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete blob %q: %w", object.Key, err)
		}
	}
}

func scheduleBlobDeletion(tx *gorm.DB, keyPrefix string) error {
	if err := tx.Exec("INSERT INTO blob_deletions (key_prefix, due_at) VALUES (?, now())", keyPrefix).Error; err != nil {
		return fmt.Errorf("schedule deletion of blobs with prefix %q: %w", keyPrefix, err)
	}
	return nil
}
