package integration

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/openapi"
)

func TestPullOfNewAccountIsEmpty(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	expected := object{
		"records": []any{}, "cursorRevision": 0, "hasMore": false,
		"syncEpoch": client.SyncEpoch, "latestRevision": 0,
	}

	assert.JSONEq(t, testserver.EncodeJSON(t, expected), string(client.Get("/records").Body))
}

func TestPullReturnsDataWithUnknownFields(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat().WithField("berth", object{"label": `Ø 100% ⛵ \u0000 "B"`}))

	actual := client.PullPage(0).Records[0].Data

	assert.JSONEq(t, testserver.EncodeJSON(t, boat.Data), string(actual))
}

func TestPullOrdersRecordsByLastChange(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	first, second := client.ApplyChange(testserver.BuildBoat()), client.ApplyChange(testserver.BuildBoat())

	client.ApplyChange(first.WithField("name", "Petrel"))

	assert.Equal(t, []uuid.UUID{second.ID, first.ID}, client.PullLiveIDs())
}

func TestPullIncludesTombstones(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	boat := client.ApplyChange(testserver.BuildBoat())

	client.ApplyChange(boat.ToDelete())

	expected := []openapi.PulledRecord{{Type: "boat", ID: boat.ID, BoatID: boat.ID, Revision: 2, Data: []byte("null")}}
	assert.Equal(t, expected, client.PullPage(1).Records)
}

func TestPullStopsAtLimit(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	client.PushChanges(testserver.BuildExpenses(uuid.New(), 5)...)

	page := testserver.DecodeBody[openapi.RecordPage](client.Get("/records?sinceRevision=1&limit=2"), http.StatusOK)

	assert.Len(t, page.Records, 2)
	assert.EqualValues(t, 3, page.CursorRevision)
	assert.EqualValues(t, 5, page.LatestRevision)
	assert.True(t, page.HasMore)
}

func TestPullSplitsLargeRecordsAcrossPages(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	changes := testserver.BuildExpenses(uuid.New(), 50)
	for index := range changes {
		changes[index] = changes[index].WithField("padding", strings.Repeat("x", 30_000))
	}
	client.PushChanges(changes...)

	assert.True(t, client.PullPage(0).HasMore)
	assert.Len(t, client.PullLiveIDs(), 50)
}

func TestPullAboveLatestRevisionIsEmpty(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	client.ApplyChange(testserver.BuildBoat())

	page := client.PullPage(99)

	assert.Empty(t, page.Records)
	assert.False(t, page.HasMore)
}

func TestPullSkipsNoRecordOfParallelPushes(t *testing.T) {
	const writerCount, pushCount = 3, 20
	client := newParallelServer(t).SignInNewUser()
	var writers sync.WaitGroup
	defer writers.Wait()
	for range writerCount {
		writers.Go(func() {
			for range pushCount {
				client.ApplyChange(testserver.BuildBoat())
			}
		})
	}

	var page openapi.RecordPage
	var pulledCount int
	for page.CursorRevision < writerCount*pushCount && !t.Failed() {
		page = client.PullPage(page.CursorRevision)
		pulledCount += len(page.Records)
	}

	assert.Equal(t, writerCount*pushCount, pulledCount)
}

func TestStartSyncEpochCommandChangesEpoch(t *testing.T) {
	server := newParallelServer(t)
	client := server.SignInNewUser()
	server.Settings = map[string]string{"DATABASE_URL": server.DatabaseURL}

	output, err := server.BuildCommand("start-sync-epoch").CombinedOutput()

	require.NoError(t, err, string(output))
	assert.NotEqual(t, client.SyncEpoch, client.PullPage(0).SyncEpoch)
}
