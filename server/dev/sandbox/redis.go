package sandbox

import (
	"context"
	"fmt"
	"net"
	"os/exec"
	"path/filepath"
	"time"
)

const redisStartTimeout = 30 * time.Second

// RedisServer is a private redis-server process on a Unix socket, without persistence.
type RedisServer struct {
	socketPath string
	command    *exec.Cmd
}

// URL returns the value for REDIS_URL.
func (r *RedisServer) URL() string {
	return "unix://" + r.socketPath
}

// Start runs redis-server from PATH and waits until it accepts connections.
func (r *RedisServer) Start(ctx context.Context) error {
	command := exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "")
	command.Dir = filepath.Dir(r.socketPath)
	if err := command.Start(); err != nil {
		return fmt.Errorf("start redis-server: %w", err)
	}
	r.command = command

	ctx, cancel := context.WithTimeout(ctx, redisStartTimeout)
	defer cancel()
	for {
		conn, err := net.Dial("unix", r.socketPath)
		if err == nil {
			return conn.Close()
		}
		if ctx.Err() != nil {
			return fmt.Errorf("wait for redis-server: %w", err)
		}
		time.Sleep(5 * time.Millisecond)
	}
}

// Stop kills the process, if it runs, and so discards its data.
func (r *RedisServer) Stop() {
	if r.command != nil {
		_ = r.command.Process.Kill()
		_ = r.command.Wait()
		r.command = nil
	}
}
