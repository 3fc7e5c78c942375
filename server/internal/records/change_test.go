package records

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/getkin/kin-openapi/openapi3"

	"hullkeep/server"
	"hullkeep/server/internal/openapi"
)

func TestEveryRecordTypeHasSchema(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	require.NoError(t, err)
	schemas := document.Components.Schemas

	for _, recordType := range schemas["RecordType"].Value.Enum {
		assert.Contains(t, schemas, schemaNameByRecordType[openapi.RecordType(recordType.(string))], recordType)
	}
}
