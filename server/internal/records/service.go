// Package records keeps the server's copy of each user's records, ordered by revision.
package records

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"hullkeep/server/internal/events"
	"hullkeep/server/internal/jobs"
	"hullkeep/server/internal/schema"
)

// The limits of the sync protocol.
const (
	MaxChangeCount     = 500
	MaxPageSize        = 1000
	MaxRecordBytes     = 32 << 10
	MaxLiveRecordCount = 250_000
	// MaxRowCount bounds live records plus tombstones, which are never pruned.
	MaxRowCount = 1_000_000
)

// The reasons for which a whole push is refused.
var (
	ErrTooManyChanges = fmt.Errorf("changes has more than %d items", MaxChangeCount)
	ErrStaleSyncEpoch = errors.New("syncEpoch is not the current epoch; pull first")
)

// Service pulls and pushes records.
type Service struct {
	db        *gorm.DB
	validator *schema.Validator
	broker    *events.Broker
	queue     *jobs.Queue
}

// NewService returns a Service that validates records with validator.
func NewService(db *gorm.DB, validator *schema.Validator, broker *events.Broker, queue *jobs.Queue) *Service {
	return &Service{db: db, validator: validator, broker: broker, queue: queue}
}

// StartSyncEpoch makes every app upload again what a restored database lacks, and returns the user count.
func StartSyncEpoch(ctx context.Context, db *gorm.DB) (int64, error) {
	result := db.WithContext(ctx).Exec("UPDATE users SET sync_epoch = gen_random_uuid()")
	if result.Error != nil {
		return 0, fmt.Errorf("start sync epoch: %w", result.Error)
	}
	return result.RowsAffected, nil
}
