package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/openapi"
)

// PullPage returns at most limit records and tombstones above sinceRevision, in revision order.
func (s *Service) PullPage(ctx context.Context, userID uuid.UUID, sinceRevision int64, limit int) (openapi.RecordPage, error) {
	db := s.db.WithContext(ctx)
	user, err := account.FindUser(db, userID)
	if err != nil {
		return openapi.RecordPage{}, err
	}
	page := openapi.RecordPage{
		CursorRevision: sinceRevision,
		LatestRevision: user.Sync.Revision,
		SyncEpoch:      user.Sync.Epoch,
	}
	if sinceRevision >= page.LatestRevision {
		return page, nil
	}

	page.Records, err = listRecords(db, userID, sinceRevision, page.LatestRevision, limit)
	if err != nil {
		return openapi.RecordPage{}, fmt.Errorf("list records above revision %d: %w", sinceRevision, err)
	}
	if len(page.Records) > 0 {
		page.CursorRevision = page.Records[len(page.Records)-1].Revision
		page.HasMore = page.CursorRevision < page.LatestRevision
	}
	return page, nil
}
