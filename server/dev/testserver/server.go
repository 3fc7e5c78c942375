// Package testserver runs the whole server on throw-away storage, for integration tests and benchmarks.
package testserver

import (
	"context"
	"maps"
	"net"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hullkeep/server/dev/mailbox"
	"hullkeep/server/dev/sandbox"
	"hullkeep/server/internal/app"
	"hullkeep/server/internal/config"
	"hullkeep/server/internal/database"
)

// WaitTimeout bounds every wait for an asynchronous effect.
const WaitTimeout = 30 * time.Second

// backendSemaphore keeps parallel tests within PostgreSQL's default of 100 connections.
var backendSemaphore = make(chan struct{}, 4)

// Backend is the storage and the SMTP sink that server instances share.
type Backend struct {
	*sandbox.Sandbox
	DB      *gorm.DB
	Mailbox *mailbox.Mailbox
	// MailErrors holds the SMTP errors that refuse the next messages.
	MailErrors chan error
	// Settings holds the environment variables of instances that start later.
	Settings map[string]string

	t testing.TB
}

// Server is one running instance.
type Server struct {
	*Backend
	Address string
	// Stop ends the instance and waits for it. It can be called repeatedly.
	Stop func()
}

// New starts one instance on a new Backend.
func New(t testing.TB) *Server {
	return NewBackend(t).StartServer()
}

// NewBackend creates a Backend that is removed when the test ends.
func NewBackend(t testing.TB) *Backend {
	backendSemaphore <- struct{}{}
	t.Cleanup(func() { <-backendSemaphore })

	storage, err := sandbox.New(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, storage.Close()) })
	backend := &Backend{Sandbox: storage, MailErrors: make(chan error, 1), Settings: storage.Environment(), t: t}

	backend.DB, err = database.Open(t.Context(), config.Database{URL: storage.DatabaseURL, MaxConnections: 2})
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(backend.DB) })

	backend.Mailbox, err = mailbox.Start(backend.takeMailError)
	require.NoError(t, err)
	t.Cleanup(backend.Mailbox.Close)

	maps.Copy(backend.Settings, backend.Mailbox.Environment())
	backend.Settings["HTTP_ADDRESS"] = "127.0.0.1:0"
	backend.Settings["JWT_SECRET"] = "test-secret-of-at-least-32-bytes"
	backend.Settings["DATABASE_MAX_CONNECTIONS"] = "4"
	return backend
}

// StartServer runs an instance in this process; its Stop is a graceful shutdown.
func (b *Backend) StartServer() *Server {
	cfg, err := config.Parse(b.Settings)
	require.NoError(b.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	addresses := make(chan net.Addr, 1)
	runErr := make(chan error, 1)
	go func() {
		defer close(addresses)
		runErr <- app.Run(ctx, cfg, func(address net.Addr) { addresses <- address })
	}()
	stop := sync.OnceFunc(func() {
		cancel()
		assert.NoError(b.t, <-runErr)
	})
	b.t.Cleanup(stop)

	address, isListening := <-addresses
	require.True(b.t, isListening, "the server exited before it listened")
	return &Server{Backend: b, Address: address.String(), Stop: stop}
}

// ExecuteSQL runs a statement that must succeed.
func (b *Backend) ExecuteSQL(statement string, arguments ...any) {
	b.t.Helper()
	require.NoError(b.t, b.DB.Exec(statement, arguments...).Error)
}

// CountRows returns the number of rows in table.
func (b *Backend) CountRows(table string) int {
	b.t.Helper()
	var rowCount int64
	require.NoError(b.t, b.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// CountBlobs returns the number of files in the blob store.
func (b *Backend) CountBlobs() int {
	b.t.Helper()
	paths, err := filepath.Glob(filepath.Join(b.BlobDirectory, "*", "*"))
	require.NoError(b.t, err)
	return len(paths)
}

// WaitForBlobDeletions returns when no blob deletion is scheduled.
func (b *Backend) WaitForBlobDeletions() {
	b.t.Helper()
	b.WaitUntil(func() bool { return b.CountRows("blob_deletions") == 0 })
}

// WaitForMessage returns the latest message to email, once there is one.
func (b *Backend) WaitForMessage(email string) (message mailbox.Message) {
	b.t.Helper()
	b.WaitUntil(func() (isFound bool) {
		message, isFound = b.Mailbox.FindLatestMessage(email)
		return isFound
	})
	return message
}

// WaitUntil polls condition on the calling goroutine, so condition may fail the test.
func (b *Backend) WaitUntil(condition func() bool) {
	b.t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(10 * time.Millisecond) {
		require.True(b.t, time.Now().Before(deadline), "condition is still false after %s", WaitTimeout)
	}
}

func (b *Backend) takeMailError(mailbox.Message) error {
	select {
	case err := <-b.MailErrors:
		return err
	default:
		return nil
	}
}
