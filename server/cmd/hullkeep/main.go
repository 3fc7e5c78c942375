// Command hullkeep runs the Hullkeep server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"

	"hullkeep/server/internal/app"
	"hullkeep/server/internal/config"
	"hullkeep/server/internal/database"
	"hullkeep/server/internal/records"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	app.RunCommand(func(ctx context.Context) error {
		switch strings.Join(os.Args[1:], " ") {
		case "", "serve":
			return runServer(ctx)
		case "start-sync-epoch":
			return startSyncEpoch(ctx)
		default:
			return errors.New("usage: hullkeep [serve | start-sync-epoch]")
		}
	})
}

func runServer(ctx context.Context) error {
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	return app.Run(ctx, cfg, func(address net.Addr) {
		slog.Info("listening", "address", address.String())
	})
}

func startSyncEpoch(ctx context.Context) error {
	cfg, err := env.ParseAs[config.Database]()
	if err != nil {
		return fmt.Errorf("read settings: %w", err)
	}
	db, err := database.Open(ctx, cfg)
	if err != nil {
		return err
	}
	defer database.Close(db)
	userCount, err := records.StartSyncEpoch(ctx, db)
	if err != nil {
		return err
	}
	slog.Info("started a new sync epoch", "userCount", userCount)
	return nil
}
