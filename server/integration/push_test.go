package integration

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/openapi"
)

// formatResults returns "status revision" for each result, or "rejected reason".
func formatResults(results []openapi.PushResult) []string {
	lines := make([]string, len(results))
	for index, result := range results {
		lines[index] = fmt.Sprintf("%s %d", result.Status, result.Revision)
		if result.Reason != nil {
			lines[index] = fmt.Sprintf("%s %s", result.Status, *result.Reason)
		}
	}
	return lines
}

func TestPushReturnsResultsInRequestOrder(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := testserver.BuildBoat()
	expense := testserver.BuildExpense(boat.ID)

	actual := client.PushChanges(expense, boat)

	assert.Equal(t, []openapi.PushResult{
		{ID: expense.ID, Status: "applied", Revision: 1},
		{ID: boat.ID, Status: "applied", Revision: 2},
	}, actual)
}

func TestStaleWriteConflictsWithStoredRevision(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	client.ApplyChange(boat.WithField("name", "Petrel"))

	results := client.PushChanges(boat.WithField("name", "Fulmar"))

	assert.Equal(t, []string{"conflict 2"}, formatResults(results))
	assert.Contains(t, string(client.PullPage(0).Records[0].Data), "Petrel")
}

func TestRepeatedCreateConflicts(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := testserver.BuildBoat()
	client.ApplyChange(boat)

	assert.Equal(t, []string{"conflict 1"}, formatResults(client.PushChanges(boat)))
}

func TestWriteToUnknownIDIgnoresBaseRevision(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := testserver.BuildBoat()
	boat.BaseRevision = 42

	assert.Equal(t, []string{"applied 1"}, formatResults(client.PushChanges(boat)))
}

func TestDeleteIgnoresBaseRevision(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	client.ApplyChange(boat.WithField("name", "Petrel"))

	assert.Equal(t, []string{"applied 3"}, formatResults(client.PushChanges(boat.ToDelete())))
}

func TestRepeatedDeleteKeepsRevision(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	deletion := client.ApplyChange(testserver.BuildBoat().ToDelete())

	assert.Equal(t, []string{"applied 1"}, formatResults(client.PushChanges(deletion)))
}

func TestWriteToTombstoneRewritesItAtNewRevision(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expense := client.ApplyChange(testserver.BuildExpense(uuid.New()))
	client.ApplyChange(expense.ToDelete())

	results := client.PushChanges(expense)

	assert.Equal(t, []string{"conflict 3"}, formatResults(results))
	assert.Equal(t, "null", string(client.PullPage(2).Records[0].Data))
}

func TestWriteToDeletedBoatGetsTombstone(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat().ToDelete())

	results := client.PushChanges(testserver.BuildExpense(boat.ID))

	assert.Equal(t, []string{"conflict 2"}, formatResults(results))
	assert.Equal(t, "null", string(client.PullPage(1).Records[0].Data))
}

func TestBoatDeleteCascadesOnlyToItsRecords(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	client.PushChanges(testserver.BuildExpenses(boat.ID, 3)...)
	otherExpense := client.ApplyChange(testserver.BuildExpense(uuid.New()))

	client.ApplyChange(boat.ToDelete())

	assert.Equal(t, []uuid.UUID{otherExpense.ID}, client.PullLiveIDs())
}

func TestCascadedTombstonesHaveDistinctRevisions(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	client.PushChanges(testserver.BuildExpenses(boat.ID, 2)...)

	client.ApplyChange(boat.ToDelete())
	client.ApplyChange(testserver.BuildBoat())

	var actual []int64
	for _, record := range client.PullPage(3).Records {
		actual = append(actual, record.Revision)
	}
	assert.Equal(t, []int64{4, 5, 6, 7}, actual)
}

func TestRecordMovedBeforeBoatDeleteInOneBatchSurvives(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	expense := client.ApplyChange(testserver.BuildExpense(boat.ID))

	client.PushChanges(expense.WithBoat(uuid.New()), boat.ToDelete())

	assert.Equal(t, []uuid.UUID{expense.ID}, client.PullLiveIDs())
}

func TestRecordMovedAfterBoatDeleteInOneBatchIsDeleted(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	expense := client.ApplyChange(testserver.BuildExpense(boat.ID))

	client.PushChanges(boat.ToDelete(), expense.WithBoat(uuid.New()))

	assert.Empty(t, client.PullLiveIDs())
}

func TestStaleWriteNamingDeletedBoatKeepsMovedRecord(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())
	expense := client.ApplyChange(testserver.BuildExpense(boat.ID))
	client.PushChanges(expense.WithBoat(uuid.New()), boat.ToDelete())

	client.PushChanges(expense.WithField("amountCents", 100))

	assert.Equal(t, []uuid.UUID{expense.ID}, client.PullLiveIDs())
}

func TestPushInStaleEpochIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	client.SyncEpoch = uuid.New()

	response := client.SendRequest(client.NewPushRequest(testserver.BuildBoat()))

	response.RequireError(http.StatusConflict, "stale_sync_epoch")
}
