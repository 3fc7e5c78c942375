// Package sandbox provides throw-away storage for tests, benchmarks and the ephemeral development server.
package sandbox

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"
)

// Sandbox is an empty database, a private Redis server and a directory for blobs.
type Sandbox struct {
	DatabaseURL   string
	BlobDirectory string
	Redis         *RedisServer

	rootDirectory string
}

// New creates a Sandbox whose database is on the PostgreSQL server of DATABASE_URL.
func New(ctx context.Context) (*Sandbox, error) {
	databaseURL, err := parseDatabaseURL(cmp.Or(os.Getenv("DATABASE_URL"), DefaultDatabaseURL))
	if err != nil {
		return nil, err
	}
	databaseURL.Path = "/hullkeep_test_" + strings.ToLower(rand.Text())
	rootDirectory, err := os.MkdirTemp("", "hullkeep-")
	if err != nil {
		return nil, fmt.Errorf("create sandbox directory: %w", err)
	}
	sandbox := &Sandbox{
		DatabaseURL:   databaseURL.String(),
		BlobDirectory: filepath.Join(rootDirectory, "blobs"),
		Redis:         &RedisServer{socketPath: filepath.Join(rootDirectory, "redis.sock")},
		rootDirectory: rootDirectory,
	}
	if err := EnsureDatabase(ctx, sandbox.DatabaseURL); err != nil {
		return nil, errors.Join(err, os.RemoveAll(rootDirectory))
	}
	if err := sandbox.Redis.Start(ctx); err != nil {
		return nil, errors.Join(err, sandbox.Close())
	}
	return sandbox, nil
}

// Environment returns the settings that point a server at the sandbox.
func (s *Sandbox) Environment() map[string]string {
	return map[string]string{
		"DATABASE_URL":   s.DatabaseURL,
		"REDIS_URL":      s.Redis.URL(),
		"FILE_STORE_URL": (&url.URL{Scheme: "file", Path: filepath.ToSlash(s.BlobDirectory)}).String(),
		// A test suite signs all its users in from one address.
		"LOGIN_REQUEST_LIMIT_PER_IP": "100000",
	}
}

// Close removes everything that New created.
func (s *Sandbox) Close() error {
	s.Redis.Stop()
	return errors.Join(
		os.RemoveAll(s.rootDirectory),
		executeDatabaseCommand(context.Background(), s.DatabaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)"),
	)
}
