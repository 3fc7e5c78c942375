package api

import (
	"context"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"hullkeep/server/internal/files"
	"hullkeep/server/internal/openapi"
)

const (
	maxFormPartCount  = 16
	maxFormFieldBytes = 256
)

// readUploadForm streams the file part into upload and parses the other parts, in any order.
func readUploadForm(ctx context.Context, form *multipart.Reader, upload *files.Upload) (files.Identity, error) {
	fields := map[string]string{}
	for len(fields) <= maxFormPartCount {
		part, err := form.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means a truncated form.
			return parseUploadFields(fields)
		}
		if err != nil {
			return files.Identity{}, newInvalidRequestError(err)
		}
		name := part.FormName()
		if _, isDuplicate := fields[name]; isDuplicate {
			return files.Identity{}, fmt.Errorf("%w: part %.40q occurs twice", errInvalidRequest, name)
		}

		var value []byte
		if name == "file" {
			err = upload.WriteContent(ctx, requestBody{stream: part})
		} else {
			value, err = io.ReadAll(io.LimitReader(requestBody{stream: part}, maxFormFieldBytes))
		}
		if err != nil {
			return files.Identity{}, err
		}
		fields[name] = string(value)
	}
	return files.Identity{}, fmt.Errorf("%w: the form has more than %d parts", errInvalidRequest, maxFormPartCount)
}

func parseUploadFields(fields map[string]string) (files.Identity, error) {
	_, hasFile := fields["file"]
	id, idErr := uuid.Parse(fields["id"])
	ownerID, ownerIDErr := uuid.Parse(fields["ownerId"])
	ownerType := openapi.FileOwnerType(fields["ownerType"])
	switch {
	case !hasFile:
		return files.Identity{}, fmt.Errorf("%w: file is required", errInvalidRequest)
	case idErr != nil || ownerIDErr != nil:
		return files.Identity{}, fmt.Errorf("%w: id and ownerId must be UUIDs", errInvalidRequest)
	case !ownerType.Valid():
		return files.Identity{}, fmt.Errorf("%w: ownerType %q is unknown", errInvalidRequest, ownerType)
	default:
		return files.Identity{ID: id, OwnerType: ownerType, OwnerID: ownerID}, nil
	}
}
