package integration

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/openapi"
)

func TestInvalidChangeDoesNotBlockItsBatch(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expense := testserver.BuildExpense(uuid.New())
	encodeWithField := func(name, encodedValue string) string {
		return strings.Replace(testserver.EncodeJSON(t, expense.WithField(name, "PLACEHOLDER")), `"PLACEHOLDER"`, encodedValue, 1)
	}
	encodeWithReplacement := func(oldText, newText string) string {
		return strings.Replace(testserver.EncodeJSON(t, expense), oldText, newText, 1)
	}
	tests := []struct{ name, input string }{
		{"amount of zero", encodeWithField("amountCents", `0`)},
		{"fractional amount", encodeWithField("amountCents", `1.5`)},
		{"impossible date", encodeWithField("date", `"2027-02-30"`)},
		{"unknown category", encodeWithField("category", `"bait"`)},
		{"malformed reference", encodeWithField("sourceId", `"service-1"`)},
		{"different data.id", encodeWithField("id", `"`+uuid.NewString()+`"`)},
		{"different data.boatId", encodeWithField("boatId", `"`+uuid.NewString()+`"`)},
		{"NUL in a value", encodeWithField("notes", `"a\u0000b"`)},
		{"NUL in a name", encodeWithField("extra", `[{"\u0000":1}]`)},
		{"lone surrogate", encodeWithField("notes", `"\ud83d"`)},
		{"invalid UTF-8", encodeWithField("notes", "\"\xff\"")},
		{"number out of range", encodeWithField("extra", `1e400`)},
		{"duplicate name", encodeWithField("extra", `{"a":1,"a":2}`)},
		{"deep nesting", encodeWithField("extra", strings.Repeat("[", 5000)+strings.Repeat("]", 5000))},
		{"unknown type", encodeWithReplacement(`"type":"expense"`, `"type":"sail"`)},
		{"malformed id", encodeWithReplacement(expense.ID.String(), "expense-1")},
		{"negative baseRevision", encodeWithReplacement(`"baseRevision":0`, `"baseRevision":-1`)},
		{"baseRevision out of range", encodeWithReplacement(`"baseRevision":0`, `"baseRevision":1e30`)},
		{"absent data", encodeWithReplacement(`"data":`, `"other":`)},
		{"data that is no object", encodeWithReplacement(`"data":`, `"data":7,"other":`)},
		{"boat with another boatId", testserver.EncodeJSON(t, testserver.BuildBoat().WithBoat(uuid.New()))},
		{"null change", `null`},
	}
	for index, test := range tests {
		body := fmt.Sprintf(`{"syncEpoch":%q,"changes":[%s,%s]}`, client.SyncEpoch, test.input, testserver.EncodeJSON(t, testserver.BuildBoat()))

		results := testserver.DecodeBody[openapi.PushResponse](client.Post("/records", body), http.StatusOK).Results

		expected := []string{"rejected invalid_record", fmt.Sprintf("applied %d", index+1)}
		assert.Equal(t, expected, formatResults(results), test.name)
	}
}

func TestRejectionNamesInvalidField(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	results := client.PushChanges(testserver.BuildBoat().WithField("name", ""))

	assert.Equal(t, new("Boat/name: minimum string length is 1"), results[0].Message)
}

func TestDuplicateIDInOneBatchIsRejected(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := testserver.BuildBoat()

	assert.Equal(t, []string{"applied 1", "rejected invalid_record"}, formatResults(client.PushChanges(boat, boat)))
}

func TestIDCannotChangeType(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expense := client.ApplyChange(testserver.BuildExpense(uuid.New()))
	photo := testserver.BuildPhoto(expense.BoatID).WithField("id", expense.ID)
	photo.ID, photo.BaseRevision = expense.ID, expense.BaseRevision

	assert.Equal(t, []string{"rejected invalid_record"}, formatResults(client.PushChanges(photo)))
}

func TestRecordSizeLimitIs32KB(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	buildBoatOfSize := func(sizeBytes int) testserver.Change {
		boat := testserver.BuildBoat().WithField("padding", "")
		return boat.WithField("padding", strings.Repeat("x", sizeBytes-len(testserver.EncodeJSON(t, boat.Data))))
	}

	results := client.PushChanges(buildBoatOfSize(32768), buildBoatOfSize(32769))

	assert.Equal(t, []string{"applied 1", "rejected record_too_large"}, formatResults(results))
}

func TestPushOf500ChangesIsApplied(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	client.PushChanges(testserver.BuildExpenses(uuid.New(), 500)...)

	assert.Len(t, client.PullLiveIDs(), 500)
}

func TestPushOf501ChangesIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	response := client.SendRequest(client.NewPushRequest(testserver.BuildExpenses(uuid.New(), 501)...))

	response.RequireError(http.StatusBadRequest, "too_many_changes")
}

// createFullAccount returns a client whose returned boat is its 250,000th live record.
func createFullAccount(t *testing.T) (*testserver.Client, testserver.Change) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	boat := testserver.BuildBoat()
	server.ExecuteSQL("UPDATE users SET live_record_count = 249998")
	client.ApplyChange(testserver.BuildExpense(boat.ID))
	return client, client.ApplyChange(boat)
}

func TestFullAccountRejectsNewRecord(t *testing.T) {
	client, _ := createFullAccount(t)

	assert.Equal(t, []string{"rejected record_limit_reached"}, formatResults(client.PushChanges(testserver.BuildBoat())))
}

func TestFullAccountAcceptsEdit(t *testing.T) {
	client, boat := createFullAccount(t)

	assert.Equal(t, []string{"applied 3"}, formatResults(client.PushChanges(boat.WithField("name", "Petrel"))))
}

func TestDeletedRecordsDoNotCountTowardRecordLimit(t *testing.T) {
	client, boat := createFullAccount(t)
	client.ApplyChange(boat.ToDelete())

	results := client.PushChanges(testserver.BuildExpenses(uuid.New(), 3)...)

	assert.Equal(t, []string{"applied 5", "applied 6", "rejected record_limit_reached"}, formatResults(results))
}

func TestTombstonesOfUnknownIDsAreBounded(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.ExecuteSQL("UPDATE users SET tombstone_count = 999999")

	results := client.PushChanges(testserver.BuildBoat().ToDelete(), testserver.BuildBoat().ToDelete())

	assert.Equal(t, []string{"applied 1", "rejected record_limit_reached"}, formatResults(results))
}
