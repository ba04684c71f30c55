// Package testserver runs MySQL, Redis, Mailpit and SeaweedFS on loopback for integration tests.
// Their binaries (mysqld, redis-server, mailpit, weed) must be on PATH.
package testserver

import (
	"context"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"
	"time"
)

const (
	loopbackHost = "127.0.0.1"
	waitTimeout  = 90 * time.Second
	pollInterval = 50 * time.Millisecond
)

// Process is a server that a test started. It is killed when the test ends.
type Process struct {
	// Address is the host and port that clients connect to.
	Address string

	t          testing.TB
	arguments  []string
	checkReady func(ctx context.Context) error
	logPath    string
	command    *exec.Cmd
	exited     chan struct{}
}

func startProcess(t testing.TB, port string, arguments []string, checkReady func(context.Context) error) *Process {
	t.Helper()
	process := &Process{
		Address:    formatAddress(port),
		t:          t,
		arguments:  arguments,
		checkReady: checkReady,
		logPath:    filepath.Join(t.TempDir(), "server.log"),
	}
	t.Cleanup(process.Kill)
	process.Start()
	return process
}

// Start runs the server again after Stop or Kill, with the same port and data, and waits until it is ready.
func (p *Process) Start() {
	p.t.Helper()
	logFile, err := os.Create(p.logPath)
	if err != nil {
		p.t.Fatalf("create server log: %v", err)
	}
	defer logFile.Close()
	command := exec.Command(p.arguments[0], p.arguments[1:]...)
	command.Dir = filepath.Dir(p.logPath)
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		p.t.Fatalf("start %s: %v", p.arguments[0], err)
	}
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // An exit status is expected after a signal.
		close(exited)
	}()
	if err := pollUntilSuccess(p.checkReady, exited); err != nil {
		output, _ := os.ReadFile(p.logPath)
		p.t.Fatalf("%s did not become ready: %v\n%s", p.arguments[0], err, output)
	}
}

// Stop sends SIGTERM and waits for the server to exit.
func (p *Process) Stop() { p.terminate(syscall.SIGTERM) }

// Kill sends SIGKILL and waits for the server to exit.
func (p *Process) Kill() { p.terminate(syscall.SIGKILL) }

func (p *Process) terminate(signal os.Signal) {
	if p.command == nil {
		return
	}
	_ = p.command.Process.Signal(signal) // An error means that the process has already exited.
	<-p.exited
}

// WaitUntil calls check until it returns nil, and fails the test with its last error on timeout.
func WaitUntil(t testing.TB, check func(ctx context.Context) error) {
	t.Helper()
	if err := pollUntilSuccess(check, nil); err != nil {
		t.Fatalf("condition not met within %s: %v", waitTimeout, err)
	}
}

func pollUntilSuccess(check func(context.Context) error, abort <-chan struct{}) error {
	ctx, cancel := context.WithTimeout(context.Background(), waitTimeout)
	defer cancel()
	for {
		err := check(ctx)
		if err == nil {
			return nil
		}
		select {
		case <-time.After(pollInterval):
		case <-ctx.Done():
			return err
		case <-abort:
			return err
		}
	}
}

// findFreePorts returns count distinct loopback ports that are unused at the time of the call.
func findFreePorts(t testing.TB, count int) []string {
	t.Helper()
	ports := make([]string, count)
	for index := range ports {
		listener, err := net.Listen("tcp", formatAddress("0"))
		if err != nil {
			t.Fatalf("find a free port: %v", err)
		}
		defer listener.Close()
		_, ports[index], _ = net.SplitHostPort(listener.Addr().String())
	}
	return ports
}

func formatAddress(port string) string {
	return net.JoinHostPort(loopbackHost, port)
}

// createDataDirectory is used instead of t.TempDir, whose path can exceed the length limit of a Unix socket.
func createDataDirectory(t testing.TB) string {
	t.Helper()
	directory, err := os.MkdirTemp("", "rimwise-test-")
	if err != nil {
		t.Fatalf("create data directory: %v", err)
	}
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	return directory
}
