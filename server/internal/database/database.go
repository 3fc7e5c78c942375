// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"hullkeep/server/internal/config"
	"hullkeep/server/migrations"
)

const connectTimeout = 10 * time.Second

// Open connects to PostgreSQL and checks that it answers.
func Open(ctx context.Context, cfg config.Database) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(cfg.URL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL URL")
	}
	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(cfg.MaxConnections)
	pool.SetMaxIdleConns(cfg.MaxConnections)
	pool.SetConnMaxIdleTime(time.Minute)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at %s:%d (DATABASE_URL): %w", connConfig.Host, connConfig.Port, err)
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		// Callers log errors. GORM's own log would contain users' data.
		Logger: logger.Discard,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) {
	if pool, err := db.DB(); err == nil {
		pool.Close()
	}
}

// Migrate applies pending migrations under an advisory lock, so instances can start concurrently.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	const retryPeriodSeconds, maxRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryPeriodSeconds, maxRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	for _, result := range results {
		slog.Info("applied migration", "file", result.Source.Path)
	}
	return nil
}

// NewArray wraps elements as one array parameter; GORM expands a bare slice into one parameter an element.
func NewArray[T any](elements []T) pgtype.Array[T] {
	return pgtype.Array[T]{Elements: elements, Dims: pgtype.FlatArray[T](elements).Dimensions(), Valid: true}
}

// NewUUIDArray is NewArray for UUIDs. pgx copies a [16]byte, but formats and parses a uuid.UUID.
func NewUUIDArray(ids []uuid.UUID) pgtype.Array[[16]byte] {
	elements := make([][16]byte, len(ids))
	for index, id := range ids {
		elements[index] = id
	}
	return NewArray(elements)
}
