package testserver

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"

	"github.com/stretchr/testify/require"
)

var listeningLogPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// Process is an instance of the release executable; its Stop is a SIGKILL.
type Process struct {
	*Server
	PID int
}

// BuildCommand compiles cmd/hullkeep and returns a command that runs it with the backend's settings.
func (b *Backend) BuildCommand(arguments ...string) *exec.Cmd {
	executablePath := filepath.Join(b.t.TempDir(), "hullkeep")
	output, err := exec.Command("go", "build", "-ldflags=-s", "-o", executablePath, "hullkeep/server/cmd/hullkeep").CombinedOutput()
	require.NoError(b.t, err, string(output))

	command := exec.Command(executablePath, arguments...)
	command.Env = os.Environ()
	for name, value := range b.Settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartProcess runs an instance in its own process.
func (b *Backend) StartProcess() *Process {
	logFile, err := os.Create(filepath.Join(b.t.TempDir(), "server.log"))
	require.NoError(b.t, err)
	defer logFile.Close()
	command := b.BuildCommand()
	command.Stderr = logFile
	require.NoError(b.t, command.Start())
	stop := sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	})
	b.t.Cleanup(stop)

	var match [][]byte
	b.WaitUntil(func() bool {
		log, err := os.ReadFile(logFile.Name())
		require.NoError(b.t, err)
		match = listeningLogPattern.FindSubmatch(log)
		return match != nil
	})
	return &Process{Server: &Server{Backend: b, Address: string(match[1]), Stop: stop}, PID: command.Process.Pid}
}
