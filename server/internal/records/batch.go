package records

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/openapi"
)

var errRecordLimitReached = fmt.Errorf(
	"the account holds %d records, or %d including deleted ones", MaxLiveRecordCount, MaxRowCount)

// recordHeader is a stored record without its data.
type recordHeader struct {
	ID        uuid.UUID
	Type      openapi.RecordType
	BoatID    uuid.UUID
	Revision  int64
	IsDeleted bool
}

// batch decides the outcome of each change of one push, without I/O.
type batch struct {
	state account.SyncState
	// headers holds the records and boats that the changes name, as of the last applied change.
	headers map[uuid.UUID]recordHeader

	writes         []openapi.PulledRecord
	deletedIDs     []uuid.UUID
	deletedBoatIDs []uuid.UUID
}

func (b *batch) applyChange(c change) openapi.PushResult {
	stored, isStored := b.headers[c.ID]
	switch {
	case c.validationErr != nil:
		return b.rejectChange(c, c.validationErr)
	case isStored && stored.Type != c.Type:
		return b.rejectChange(c, fmt.Errorf("id %s has type %s, not %s", c.ID, stored.Type, c.Type))
	case !isStored && b.state.LiveRecordCount+b.state.TombstoneCount >= MaxRowCount:
		return b.rejectChange(c, errRecordLimitReached)
	case c.Data == nil:
		return b.applyDelete(c)
	default:
		return b.applyWrite(c)
	}
}

func (b *batch) applyDelete(c change) openapi.PushResult {
	if !b.headers[c.ID].IsDeleted {
		b.writeTombstone(c)
	}
	return b.buildResult(c, openapi.PushResultStatusApplied)
}

func (b *batch) applyWrite(c change) openapi.PushResult {
	stored, isStored := b.headers[c.ID]
	isRecordDeleted := stored.IsDeleted || b.isBoatDeleted(stored.BoatID)
	// The client moved the record while offline, and has since pulled the tombstone of its old boat's cascade.
	isRevival := stored.IsDeleted && c.BaseRevision == stored.Revision && c.BoatID != stored.BoatID
	switch {
	// This case comes first because a stale change can name a deleted boat that the record has since left.
	case isStored && !isRecordDeleted && stored.Revision != c.BaseRevision:
		return b.buildResult(c, openapi.PushResultStatusConflict)
	// A boat's tombstone keeps its revision, because a revival needs it pulled before those of the boat's records.
	case b.isBoatDeleted(c.ID) && c.BaseRevision > 0:
		return b.buildResult(c, openapi.PushResultStatusConflict)
	case (isRecordDeleted && !isRevival) || b.isBoatDeleted(c.BoatID):
		// The new revision puts the tombstone in the client's next pull, wherever its cursor is.
		b.writeTombstone(c)
		return b.buildResult(c, openapi.PushResultStatusConflict)
	case (!isStored || isRevival) && b.state.LiveRecordCount >= MaxLiveRecordCount:
		return b.rejectChange(c, errRecordLimitReached)
	default:
		b.writeRecord(c)
		return b.buildResult(c, openapi.PushResultStatusApplied)
	}
}

func (b *batch) isBoatDeleted(boatID uuid.UUID) bool {
	boat := b.headers[boatID]
	return boat.Type == openapi.RecordTypeBoat && boat.IsDeleted
}

// writeTombstone keeps the stored boat, from which the app tells a cascade from a direct delete.
func (b *batch) writeTombstone(c change) {
	if stored, isStored := b.headers[c.ID]; isStored {
		c.BoatID = stored.BoatID
	}
	c.Data = nil
	b.writeRecord(c)
	b.deletedIDs = append(b.deletedIDs, c.ID)
	if c.Type == openapi.RecordTypeBoat {
		b.deletedBoatIDs = append(b.deletedBoatIDs, c.ID)
	}
}

func (b *batch) writeRecord(c change) {
	if previous, isStored := b.headers[c.ID]; isStored {
		b.adjustCount(previous, -1)
	}
	b.state.Revision++
	header := recordHeader{ID: c.ID, Type: c.Type, BoatID: c.BoatID, Revision: b.state.Revision, IsDeleted: c.Data == nil}
	b.adjustCount(header, +1)
	b.headers[c.ID] = header
	b.writes = append(b.writes, openapi.PulledRecord{
		ID: c.ID, Type: c.Type, BoatID: c.BoatID, Revision: header.Revision, Data: c.Data,
	})
}

// addCascadedDeletes accounts for the tombstones that the deletion of boats wrote at the next revisions.
func (b *batch) addCascadedDeletes(recordIDs []uuid.UUID) {
	b.deletedIDs = append(b.deletedIDs, recordIDs...)
	b.state.Revision += int64(len(recordIDs))
	b.state.LiveRecordCount -= len(recordIDs)
	b.state.TombstoneCount += len(recordIDs)
}

func (b *batch) adjustCount(header recordHeader, delta int) {
	if header.IsDeleted {
		b.state.TombstoneCount += delta
	} else {
		b.state.LiveRecordCount += delta
	}
}

func (b *batch) buildResult(c change, status openapi.PushResultStatus) openapi.PushResult {
	return openapi.PushResult{ID: c.ID, Status: status, Revision: b.headers[c.ID].Revision}
}

func (b *batch) rejectChange(c change, cause error) openapi.PushResult {
	result := b.buildResult(c, openapi.PushResultStatusRejected)
	result.Reason = new(getRejectionReason(cause))
	result.Message = new(cause.Error())
	return result
}

func getRejectionReason(cause error) openapi.RejectionReason {
	switch {
	case errors.Is(cause, errRecordTooLarge):
		return openapi.RejectionReasonRecordTooLarge
	case errors.Is(cause, errRecordLimitReached):
		return openapi.RejectionReasonRecordLimitReached
	default:
		return openapi.RejectionReasonInvalidRecord
	}
}
