package app

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

// RunCommand cancels command on SIGINT or SIGTERM, and exits with a one-line message if it fails.
func RunCommand(command func(ctx context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := command(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "hullkeep:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}
