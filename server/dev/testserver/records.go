package testserver

import (
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hullkeep/server/internal/openapi"
)

// Change is an item of a push.
type Change struct {
	Type         string    `json:"type"`
	ID           uuid.UUID `json:"id"`
	BoatID       uuid.UUID `json:"boatId"`
	BaseRevision int64     `json:"baseRevision"`
	// Data is nil for a delete.
	Data *Object `json:"data"`
}

// BuildBoat returns the change that creates a boat.
func BuildBoat() Change {
	id := uuid.New()
	return Change{Type: "boat", ID: id, BoatID: id, Data: &Object{
		"id": id, "name": "Sea Lark", "make": nil, "model": nil, "year": nil, "hullId": nil,
		"registrationNo": nil, "lengthM": nil, "homePort": nil, "coverPhotoId": nil, "archivedAt": nil,
		"createdAt": "2027-06-14T10:00:00.000Z", "updatedAt": "2027-06-14T12:00:00+02:00",
	}}
}

// BuildExpense returns the change that creates an expense.
func BuildExpense(boatID uuid.UUID) Change {
	id := uuid.New()
	return Change{Type: "expense", ID: id, BoatID: boatID, Data: &Object{
		"id": id, "boatId": boatID, "date": "2027-06-14", "amountCents": 24000, "currency": "EUR",
		"category": "fuel", "notes": "Diesel at the fuel dock, both tanks", "sourceType": "manual", "sourceId": nil,
	}}
}

// BuildExpenses returns the changes that create count expenses.
func BuildExpenses(boatID uuid.UUID, count int) []Change {
	changes := make([]Change, count)
	for index := range changes {
		changes[index] = BuildExpense(boatID)
	}
	return changes
}

// BuildPhoto returns the change that creates a photo.
func BuildPhoto(boatID uuid.UUID) Change {
	id := uuid.New()
	return Change{Type: "photo", ID: id, BoatID: boatID, Data: &Object{
		"id": id, "boatId": boatID, "storageKey": nil, "mime": "image/jpeg", "sizeBytes": 1024,
		"takenAt": "2027-06-14T10:00:00Z",
	}}
}

// WithField returns a copy of the change with one field of its data set.
func (c Change) WithField(name string, value any) Change {
	data := maps.Clone(*c.Data)
	data[name] = value
	c.Data = &data
	return c
}

// WithBoat returns a copy of the change that moves the record to boatID.
func (c Change) WithBoat(boatID uuid.UUID) Change {
	c.BoatID = boatID
	return c.WithField("boatId", boatID)
}

// ToDelete returns the change that deletes the record.
func (c Change) ToDelete() Change {
	c.Data = nil
	return c
}

// NewPushRequest returns the request that pushes changes in the client's epoch.
func (c *Client) NewPushRequest(changes ...Change) *http.Request {
	return c.NewJSONRequest(http.MethodPost, "/records", Object{"syncEpoch": c.SyncEpoch, "changes": changes})
}

// PushChanges returns the results of a push that must be accepted.
func (c *Client) PushChanges(changes ...Change) []openapi.PushResult {
	c.t.Helper()
	return DecodeBody[openapi.PushResponse](c.SendRequest(c.NewPushRequest(changes...)), http.StatusOK).Results
}

// ApplyChange pushes a change that must be applied, and returns it based on its new revision.
func (c *Client) ApplyChange(change Change) Change {
	c.t.Helper()
	result := c.PushChanges(change)[0]
	require.Equal(c.t, openapi.PushResultStatusApplied, result.Status, EncodeJSON(c.t, result))
	change.BaseRevision = result.Revision
	return change
}

// PullPage returns the page above sinceRevision.
func (c *Client) PullPage(sinceRevision int64) openapi.RecordPage {
	c.t.Helper()
	return DecodeBody[openapi.RecordPage](c.Get(fmt.Sprintf("/records?sinceRevision=%d", sinceRevision)), http.StatusOK)
}

// PullLiveIDs returns the IDs of all records but tombstones, in revision order.
func (c *Client) PullLiveIDs() []uuid.UUID {
	c.t.Helper()
	var ids []uuid.UUID
	for page := (openapi.RecordPage{HasMore: true}); page.HasMore; {
		page = c.PullPage(page.CursorRevision)
		for _, record := range page.Records {
			if string(record.Data) != "null" {
				ids = append(ids, record.ID)
			}
		}
	}
	return ids
}
