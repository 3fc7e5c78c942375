// Command dev runs the server with development settings, and prints sign-in codes instead of mailing them.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"hullkeep/server/dev/mailbox"
	"hullkeep/server/dev/sandbox"
	"hullkeep/server/internal/app"
	"hullkeep/server/internal/config"
)

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use a throw-away database, Redis server and file directory")
	flag.Parse()
	// The request log would bury the sign-in codes.
	slog.SetLogLoggerLevel(slog.LevelWarn)
	// A parent that closes the output pipes must not prevent the cleanup.
	signal.Ignore(syscall.SIGPIPE)
	app.RunCommand(func(ctx context.Context) error { return runServer(ctx, *isEphemeral) })
}

func runServer(ctx context.Context, isEphemeral bool) (err error) {
	environment := readEnvironment()
	if isEphemeral {
		storage, createErr := sandbox.New(ctx)
		if createErr != nil {
			return createErr
		}
		defer func() { err = errors.Join(err, storage.Close()) }()
		maps.Copy(environment, storage.Environment())
		// Ctrl-C also stops the private Redis server, whose clients would then log errors.
		context.AfterFunc(ctx, func() { slog.SetDefault(slog.New(slog.DiscardHandler)) })
	} else if err := sandbox.EnsureDatabase(ctx, environment["DATABASE_URL"]); err != nil {
		return err
	}

	inbox, err := mailbox.Start(printLoginCode)
	if err != nil {
		return err
	}
	defer inbox.Close()
	maps.Copy(environment, inbox.Environment())

	mailboxListener, err := listenOnLoopback(environment["DEV_MAILBOX_ADDRESS"])
	if err != nil {
		return fmt.Errorf("listen on DEV_MAILBOX_ADDRESS: %w", err)
	}
	mailboxServer := &http.Server{Handler: inbox.Handler(), ReadHeaderTimeout: time.Minute}
	go mailboxServer.Serve(mailboxListener) //nolint:errcheck // Serve returns when Close closes the listener.
	defer mailboxServer.Close()

	cfg, err := config.Parse(environment)
	if err != nil {
		return err
	}
	return app.Run(ctx, cfg, func(address net.Addr) {
		// Test runners parse this line.
		line := fmt.Sprintf("ready api=http://%s mailbox=http://%s pid=%d", address, mailboxListener.Addr(), os.Getpid())
		if isEphemeral {
			line += " database=" + cfg.Database.URL
		}
		fmt.Println(line)
	})
}

// readEnvironment returns the development defaults, overridden by the process's non-empty variables.
func readEnvironment() map[string]string {
	environment := map[string]string{
		"HTTP_ADDRESS":             "127.0.0.1:8080",
		"DEV_MAILBOX_ADDRESS":      "127.0.0.1:8025",
		"DATABASE_URL":             sandbox.DefaultDatabaseURL,
		"DATABASE_MAX_CONNECTIONS": "5",
		"REDIS_URL":                "redis://127.0.0.1:6379",
		"FILE_STORE_URL":           "file://./.data/blobs",
		"JWT_SECRET":               "development-secret-for-local-use-only",
	}
	if os.Getenv("DEV_HOST") != "" {
		// All interfaces, because the preview still connects through loopback.
		environment["HTTP_ADDRESS"] = ":8080"
	}
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}
	return environment
}

func listenOnLoopback(address string) (net.Listener, error) {
	tcpAddress, err := net.ResolveTCPAddr("tcp", address)
	if err != nil {
		return nil, err
	}
	if !tcpAddress.IP.IsLoopback() {
		return nil, fmt.Errorf("%q is not a loopback address", address)
	}
	return net.ListenTCP("tcp", tcpAddress)
}

func printLoginCode(message mailbox.Message) error {
	fmt.Printf("Sign-in code for %s: %s\n", message.Email, message.Code)
	return nil
}
