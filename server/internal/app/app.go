// Package app assembles the server from its settings and runs it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/api"
	"hullkeep/server/internal/auth"
	"hullkeep/server/internal/config"
	"hullkeep/server/internal/database"
	"hullkeep/server/internal/events"
	"hullkeep/server/internal/files"
	"hullkeep/server/internal/jobs"
	"hullkeep/server/internal/mail"
	"hullkeep/server/internal/records"
	"hullkeep/server/internal/schema"
)

const shutdownTimeout = 20 * time.Second

// Run migrates the database, calls onListen with the bound address, and serves until ctx is cancelled.
func Run(ctx context.Context, cfg config.Config, onListen func(address net.Addr)) error {
	db, err := database.Open(ctx, cfg.Database)
	if err != nil {
		return err
	}
	defer database.Close(db)
	redisClient, err := openRedis(ctx, cfg.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	bucket, err := files.OpenBucket(ctx, cfg.FileStoreURL)
	if err != nil {
		return err
	}
	defer bucket.Close()
	sender, err := mail.NewSender(cfg.SMTP)
	if err != nil {
		return err
	}
	validator, err := schema.NewValidator()
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	broker := events.NewBroker()
	queue := jobs.NewQueue(redisClient)
	services := api.Services{
		DB:        db,
		Validator: validator,
		Broker:    broker,
		Auth:      auth.NewService(db, queue, sender, cfg.JWTSecret),
		Accounts:  account.NewService(db, broker, queue, auth.DeleteLoginHistory, files.DeleteUserBlobs),
		Records:   records.NewService(db, validator, broker, queue),
		Files:     files.NewService(db, bucket, queue),
	}
	taskHandlers := jobs.Handlers{
		SendLoginCode:    services.Auth.SendLoginCode,
		PruneExpiredRows: services.Auth.PruneExpiredRows,
		DeleteDueBlobs:   services.Files.DeleteDueBlobs,
	}

	listener, err := net.Listen("tcp", cfg.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	onListen(listener.Addr())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, api.NewServer(cfg.HTTP, services), listener) })
	group.Go(func() error { return queue.Run(ctx, taskHandlers) })
	group.Go(func() error {
		broker.RunRelay(ctx, redisClient)
		return nil
	})
	return group.Wait()
}

func serveHTTP(ctx context.Context, server *fiber.App, listener net.Listener) error {
	defer listener.Close()
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Listener(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	if err := server.ShutdownWithTimeout(shutdownTimeout); err != nil {
		slog.Warn("requests were interrupted by the shutdown", "error", err)
	}
	return nil
}
