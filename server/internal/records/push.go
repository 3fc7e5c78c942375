package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/files"
	"hullkeep/server/internal/openapi"
)

// PushChanges applies the changes of request in order, in one transaction, and returns one result for each.
func (s *Service) PushChanges(ctx context.Context, userID uuid.UUID, request openapi.PushRequest) ([]openapi.PushResult, error) {
	changes := parseChanges(s.validator, request.Changes)
	results := make([]openapi.PushResult, len(changes))
	var b batch
	var deletedFileCount int64

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes revisions commit in order, so a pull cannot skip one.
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if user.Sync.Epoch != request.SyncEpoch {
			return ErrStaleSyncEpoch
		}
		headers, err := findHeaders(tx, userID, changes)
		if err != nil {
			return err
		}
		b = batch{state: user.Sync, headers: headers}
		for index, c := range changes {
			results[index] = b.applyChange(c)
		}
		if err := saveBatch(tx, userID, &b); err != nil {
			return err
		}
		deletedFileCount, err = files.DeleteRecordFiles(tx, userID, b.deletedIDs)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("push %d changes: %w", len(changes), err)
	}

	if len(b.writes) > 0 {
		s.broker.Publish(userID, openapi.ServerEvent{Type: openapi.ServerEventTypeRecordsChanged, Revision: new(b.state.Revision)})
	}
	if deletedFileCount > 0 {
		s.queue.TriggerBlobDeletion()
	}
	return results, nil
}

func saveBatch(tx *gorm.DB, userID uuid.UUID, b *batch) error {
	if len(b.writes) == 0 {
		return nil
	}
	if err := upsertRecords(tx, userID, b.writes); err != nil {
		return err
	}
	if len(b.deletedBoatIDs) > 0 {
		recordIDs, err := deleteBoatRecords(tx, userID, b.deletedBoatIDs, b.state.Revision)
		if err != nil {
			return err
		}
		b.addCascadedDeletes(recordIDs)
	}
	return updateSyncState(tx, userID, b.state)
}
