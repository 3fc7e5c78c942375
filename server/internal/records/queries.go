package records

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/database"
	"hullkeep/server/internal/openapi"
)

// maxPageDataBytes ends a page early, so that one of large records still passes a weak connection.
const maxPageDataBytes = 1 << 20

func listRecords(db *gorm.DB, userID uuid.UUID, sinceRevision, maxRevision int64, limit int) ([]openapi.PulledRecord, error) {
	rows, err := db.Table("records").
		Select("id, type, boat_id, revision, data").
		Where("user_id = ? AND revision > ? AND revision <= ?", userID, sinceRevision, maxRevision).
		Where("revision > 0"). // The predicate of the index.
		Order("revision").
		Limit(limit).
		Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	records := make([]openapi.PulledRecord, 0, min(int64(limit), maxRevision-sinceRevision))
	for dataBytes := 0; dataBytes < maxPageDataBytes && rows.Next(); {
		var record openapi.PulledRecord
		if err := rows.Scan(&record.ID, (*string)(&record.Type), &record.BoatID, &record.Revision, (*[]byte)(&record.Data)); err != nil {
			return nil, err
		}
		records = append(records, record)
		dataBytes += len(record.Data)
	}
	return records, rows.Err()
}

// findHeaders returns the stored records and boats that changes name, by ID.
func findHeaders(tx *gorm.DB, userID uuid.UUID, changes []change) (map[uuid.UUID]recordHeader, error) {
	ids := make(map[uuid.UUID]bool, len(changes))
	for _, c := range changes {
		ids[c.ID], ids[c.BoatID] = true, true
	}
	var headers []recordHeader
	// The lateral LIMIT forces one primary key lookup an ID. With stale statistics,
	// id = ANY(...) scans all of the user's records.
	err := tx.Raw(`
		SELECT header.* FROM unnest(?::uuid[]) AS requested (id), LATERAL (
			SELECT id, type, boat_id, revision, data IS NULL AS is_deleted
			FROM records WHERE user_id = ? AND id = requested.id LIMIT 1
		) AS header`,
		database.NewUUIDArray(slices.Collect(maps.Keys(ids))), userID).Scan(&headers).Error
	if err != nil {
		return nil, fmt.Errorf("read record headers: %w", err)
	}
	headersByID := make(map[uuid.UUID]recordHeader, len(ids))
	for _, header := range headers {
		headersByID[header.ID] = header
	}
	return headersByID, nil
}

// upsertRecords passes one array a column, so one prepared statement serves every batch size.
func upsertRecords(tx *gorm.DB, userID uuid.UUID, records []openapi.PulledRecord) error {
	var ids, boatIDs []uuid.UUID
	var types []string
	var revisions []int64
	var data [][]byte
	for _, record := range records {
		ids = append(ids, record.ID)
		boatIDs = append(boatIDs, record.BoatID)
		types = append(types, string(record.Type))
		revisions = append(revisions, record.Revision)
		data = append(data, record.Data)
	}
	err := tx.Exec(`
		INSERT INTO records (user_id, id, boat_id, type, revision, data)
		SELECT ?, * FROM unnest(?::uuid[], ?::uuid[], ?::text[], ?::bigint[], ?::json[])
		ON CONFLICT (user_id, id) DO UPDATE
		SET boat_id = excluded.boat_id, revision = excluded.revision, data = excluded.data`,
		userID, database.NewUUIDArray(ids), database.NewUUIDArray(boatIDs), database.NewArray(types),
		database.NewArray(revisions), database.NewArray(data)).Error
	if err != nil {
		return fmt.Errorf("write %d records: %w", len(records), err)
	}
	return nil
}

// deleteBoatRecords turns the live records of boatIDs into tombstones at the revisions after lastRevision.
func deleteBoatRecords(tx *gorm.DB, userID uuid.UUID, boatIDs []uuid.UUID, lastRevision int64) ([]uuid.UUID, error) {
	var recordIDs []uuid.UUID
	// An upsert looks each row up by primary key. UPDATE ... FROM would need a self-join,
	// which PostgreSQL plans as a quadratic loop while its statistics are stale.
	err := tx.Raw(`
		INSERT INTO records (user_id, id, boat_id, type, revision)
		SELECT user_id, id, boat_id, type, ? + row_number() OVER ()
		FROM records
		WHERE user_id = ? AND boat_id = ANY(?) AND data IS NOT NULL
		ON CONFLICT (user_id, id) DO UPDATE SET revision = excluded.revision, data = NULL
		RETURNING id`,
		lastRevision, userID, database.NewUUIDArray(boatIDs)).Scan(&recordIDs).Error
	if err != nil {
		return nil, fmt.Errorf("delete records of %d boats: %w", len(boatIDs), err)
	}
	return recordIDs, nil
}

func updateSyncState(tx *gorm.DB, userID uuid.UUID, state account.SyncState) error {
	err := tx.Model(&account.User{}).Where("id = ?", userID).Updates(map[string]any{
		"revision":          state.Revision,
		"live_record_count": state.LiveRecordCount,
		"tombstone_count":   state.TombstoneCount,
	}).Error
	if err != nil {
		return fmt.Errorf("update sync state: %w", err)
	}
	return nil
}
