package api

import (
	"fmt"
	"io"

	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/openapi"
	"hullkeep/server/internal/records"
)

// maxPushBodyBytes fits records.MaxChangeCount changes of records.MaxRecordBytes with their envelopes.
const maxPushBodyBytes = 16 << 20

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
	c.Type("json")
	return writeRecordPage(c, page)
}

// writeRecordPage copies each record's data, which its push validated. The JSON encoder
// would parse it again, which takes more than half of a pull's CPU time.
func writeRecordPage(writer io.Writer, page openapi.RecordPage) error {
	fmt.Fprintf(writer, `{"syncEpoch":"%s","cursorRevision":%d,"latestRevision":%d,"hasMore":%t,"records":[`,
		page.SyncEpoch, page.CursorRevision, page.LatestRevision, page.HasMore)
	separator := ""
	for _, record := range page.Records {
		data := []byte(record.Data)
		if data == nil {
			data = []byte("null")
		}
		fmt.Fprintf(writer, `%s{"type":"%s","id":"%s","boatId":"%s","revision":%d,"data":%s}`,
			separator, record.Type, record.ID, record.BoatID, record.Revision, data)
		separator = ","
	}
	_, err := io.WriteString(writer, "]}")
	return err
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
