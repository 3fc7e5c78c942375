// Package integration tests the server through HTTP, on real PostgreSQL, Redis and SMTP.
package integration

import (
	"io"
	"log/slog"
	"net/http"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
)

const testEmail = "skipper@example.com"

type object = testserver.Object

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelError)
	m.Run()
}

// newParallelServer marks the test as parallel and starts its own server.
func newParallelServer(t *testing.T) *testserver.Server {
	t.Parallel()
	return testserver.New(t)
}

// countConcurrentStatuses sends requestCount requests at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, sendRequest func() testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

// interruptUpload sends half of upload, runs interruption while the server waits, and sends the rest.
func interruptUpload(t *testing.T, server *testserver.Server, client *testserver.Client, upload testserver.Upload, interruption func()) testserver.Response {
	request := client.NewUploadRequest(upload)
	body := request.Body
	reader, writer := io.Pipe()
	request.Body = reader
	responses := make(chan testserver.Response)
	go func() {
		// A transport failure leaves Status at 0.
		response, _ := client.TryRequest(request)
		responses <- response
	}()

	_, err := io.CopyN(writer, body, request.ContentLength/2)
	require.NoError(t, err)
	server.WaitUntil(func() bool { return server.CountRows("blob_deletions") == 1 })
	interruption()
	_, err = io.Copy(writer, body)
	writer.CloseWithError(err)
	return <-responses
}

// killDuringRequest kills process while request is inside its transaction, blocked on a write to table.
func killDuringRequest(t *testing.T, process *testserver.Process, request *http.Request, table string) {
	tx := process.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)
	requestErr := make(chan error, 1)
	go func() {
		_, err := process.NewClient().TryRequest(request)
		requestErr <- err
	}()
	process.WaitUntil(func() bool {
		var waiterCount int64
		query := process.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'")
		require.NoError(t, query.Count(&waiterCount).Error)
		return waiterCount > 0
	})
	process.Stop()
	require.Error(t, <-requestErr)
}

func connectRedis(t *testing.T, server *testserver.Server) *redis.Client {
	options, err := redis.ParseURL(server.Redis.URL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { client.Close() })
	return client
}
