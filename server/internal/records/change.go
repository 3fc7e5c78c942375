package records

import (
	"errors"
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"hullkeep/server/internal/openapi"
	"hullkeep/server/internal/schema"
)

var errRecordTooLarge = fmt.Errorf("data exceeds the limit of %d bytes", MaxRecordBytes)

var schemaNameByRecordType = map[openapi.RecordType]string{
	openapi.RecordTypeAttachment:         "Attachment",
	openapi.RecordTypeBoat:               "Boat",
	openapi.RecordTypeDocument:           "Document",
	openapi.RecordTypeEngine:             "Engine",
	openapi.RecordTypeEngineHoursReading: "EngineHoursReading",
	openapi.RecordTypeExpense:            "Expense",
	openapi.RecordTypePhoto:              "Photo",
	openapi.RecordTypeReminder:           "Reminder",
	openapi.RecordTypeService:            "ServiceRecord",
	openapi.RecordTypeTrip:               "Trip",
}

// envelopeOptions defers the strict checks to each record's data, where a failure rejects only that change.
var envelopeOptions = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

// change is a decoded item of a push. Data is nil for a delete.
type change struct {
	openapi.PushedChange
	validationErr error
}

// ParsePushRequest splits body into its changes without decoding them.
func ParsePushRequest(body []byte) (openapi.PushRequest, error) {
	var request openapi.PushRequest
	err := json.Unmarshal(body, &request, envelopeOptions, json.WithUnmarshalers(json.UnmarshalFromFunc(splitChanges)))
	if err != nil {
		return request, err
	}
	if request.SyncEpoch == uuid.Nil || request.Changes == nil {
		return request, errors.New("syncEpoch and changes are required")
	}
	return request, nil
}

// splitChanges stops at the limit, where the default decoder would allocate millions of tiny items first.
func splitChanges(decoder *jsontext.Decoder, changes *[]jsontext.Value) error {
	if token, err := decoder.ReadToken(); err != nil || token.Kind() != '[' {
		return errors.New("changes must be an array")
	}
	*changes = []jsontext.Value{}
	for decoder.PeekKind() != ']' {
		if len(*changes) == MaxChangeCount {
			return ErrTooManyChanges
		}
		value, err := decoder.ReadValue()
		if err != nil {
			return err
		}
		*changes = append(*changes, value.Clone())
	}
	_, err := decoder.ReadToken()
	return err
}

func parseChanges(validator *schema.Validator, encodedChanges []jsontext.Value) []change {
	changes := make([]change, len(encodedChanges))
	seenIDs := make(map[uuid.UUID]bool, len(encodedChanges))
	for index, encoded := range encodedChanges {
		parsed, err := parseChange(validator, encoded)
		if err == nil && seenIDs[parsed.ID] {
			err = fmt.Errorf("id %s occurs earlier in this batch", parsed.ID)
		}
		seenIDs[parsed.ID] = true
		changes[index] = change{PushedChange: parsed, validationErr: err}
	}
	return changes
}

func parseChange(validator *schema.Validator, encoded jsontext.Value) (openapi.PushedChange, error) {
	var parsed openapi.PushedChange
	if err := json.Unmarshal(encoded, &parsed, envelopeOptions); err != nil {
		return openapi.PushedChange{ID: extractID(encoded)}, err
	}
	if err := validateEnvelope(parsed); err != nil {
		return parsed, err
	}
	if parsed.Data.Kind() == jsontext.KindNull {
		parsed.Data = nil
		return parsed, nil
	}
	return parsed, validateData(validator, parsed)
}

// extractID returns the id of a malformed change for its result, or uuid.Nil if id is malformed too.
func extractID(encoded jsontext.Value) uuid.UUID {
	var partial struct {
		ID uuid.UUID `json:"id"`
	}
	if err := json.Unmarshal(encoded, &partial, envelopeOptions); err != nil {
		return uuid.Nil
	}
	return partial.ID
}

func validateEnvelope(parsed openapi.PushedChange) error {
	switch {
	case !parsed.Type.Valid():
		return fmt.Errorf("type %.40q is unknown", parsed.Type)
	case parsed.ID == uuid.Nil || parsed.BoatID == uuid.Nil || parsed.Data == nil:
		return errors.New("id, boatId and data are required")
	case parsed.BaseRevision < 0:
		return fmt.Errorf("baseRevision %d is negative", parsed.BaseRevision)
	case parsed.Type == openapi.RecordTypeBoat && parsed.BoatID != parsed.ID:
		return errors.New("boatId of a boat must equal its id")
	default:
		return nil
	}
}

func validateData(validator *schema.Validator, parsed openapi.PushedChange) error {
	if len(parsed.Data) > MaxRecordBytes {
		return errRecordTooLarge
	}
	fields, err := validator.ParseObject(schemaNameByRecordType[parsed.Type], parsed.Data)
	if err != nil {
		return err
	}
	if fields["id"] != parsed.ID.String() {
		return fmt.Errorf("data.id must be %s", parsed.ID)
	}
	if parsed.Type != openapi.RecordTypeBoat && fields["boatId"] != parsed.BoatID.String() {
		return fmt.Errorf("data.boatId must be %s", parsed.BoatID)
	}
	return nil
}
