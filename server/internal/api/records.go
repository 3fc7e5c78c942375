package api

import (
	"fmt"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/openapi"
	"hullkeep/server/internal/records"
)

// maxPushBodyBytes fits records.MaxChangeCount changes of records.MaxRecordBytes with their envelopes.
const maxPushBodyBytes = 16 << 20

// envelopeBytes fits the JSON of a page without its records, or of a record without its data.
const envelopeBytes = 170

func (h *handler) PullRecords(c *fiber.Ctx, params openapi.PullRecordsParams) error {
	sinceRevision, limit := int64(0), records.MaxPageSize
	if params.SinceRevision != nil {
		sinceRevision = *params.SinceRevision
	}
	if params.Limit != nil {
		limit = *params.Limit
	}
	if sinceRevision < 0 || limit < 1 || limit > records.MaxPageSize {
		return fmt.Errorf("%w: sinceRevision must be 0 or more, and limit from 1 to %d", errInvalidRequest, records.MaxPageSize)
	}
	page, err := h.Records.PullPage(c.UserContext(), getSession(c).UserID, sinceRevision, limit)
	if err != nil {
		return err
	}
	return c.Type("json").Send(encodeRecordPage(page))
}

// encodeRecordPage copies each record's data, which its push validated. The JSON encoder
// would parse it again, which takes more than half of a pull's CPU time.
func encodeRecordPage(page openapi.RecordPage) []byte {
	capacity := envelopeBytes
	for _, record := range page.Records {
		capacity += envelopeBytes + len(record.Data)
	}
	body := fmt.Appendf(make([]byte, 0, capacity),
		`{"syncEpoch":"%s","cursorRevision":%d,"latestRevision":%d,"hasMore":%t,"records":[`,
		page.SyncEpoch, page.CursorRevision, page.LatestRevision, page.HasMore)
	for index, record := range page.Records {
		if index > 0 {
			body = append(body, ',')
		}
		body = appendRecord(body, record)
	}
	return append(body, "]}"...)
}

func appendRecord(body []byte, record openapi.PulledRecord) []byte {
	body = append(body, `{"type":"`+string(record.Type)+
		`","id":"`+record.ID.String()+
		`","boatId":"`+record.BoatID.String()+
		`","revision":`+strconv.FormatInt(record.Revision, 10)+
		`,"data":`...)
	if record.Data == nil {
		return append(body, "null}"...)
	}
	return append(append(body, record.Data...), '}')
}

func (h *handler) PushRecords(c *fiber.Ctx) error {
	body, err := readJSONBody(c, maxPushBodyBytes)
	if err != nil {
		return err
	}
	request, err := records.ParsePushRequest(body)
	if err != nil {
		return newInvalidRequestError(err)
	}
	results, err := h.Records.PushChanges(c.UserContext(), getSession(c).UserID, request)
	if err != nil {
		return err
	}
	return c.JSON(openapi.PushResponse{Results: results})
}
