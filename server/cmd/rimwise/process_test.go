package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

const runMainVariable = "RIMWISE_TEST_RUN_MAIN"

// TestMain lets startProcess run this test binary as the rimwise command.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
	}
	m.Run()
}

type process struct {
	command    *exec.Cmd
	outputPath string
	exited     chan struct{}
}

// startProcess runs rimwise with no other variables than environment. It is killed after the test.
func startProcess(t *testing.T, environment []string, args ...string) *process {
	t.Helper()
	return startExecutable(t, os.Args[0], environment, args...)
}

func startExecutable(t *testing.T, executablePath string, environment []string, args ...string) *process {
	t.Helper()
	output, err := os.Create(filepath.Join(t.TempDir(), "output"))
	assert.NoError(t, err)
	defer output.Close()
	command := exec.CommandContext(t.Context(), executablePath, args...)
	command.Env = slices.Concat(environment, []string{runMainVariable + "=1", "GORACE=halt_on_error=1 atexit_sleep_ms=0"})
	command.Stdout, command.Stderr = output, output
	assert.NoError(t, command.Start())

	started := &process{command: command, outputPath: output.Name(), exited: make(chan struct{})}
	go func() {
		defer close(started.exited)
		_ = command.Wait() // wait returns the exit code.
	}()
	t.Cleanup(func() {
		if started.wait(); t.Failed() {
			text := started.readOutput(t)
			t.Logf("end of the output of rimwise %v:\n%s", args, text[max(0, len(text)-4000):])
		}
	})
	return started
}

// wait returns the exit code, which is -1 after SIGKILL.
func (p *process) wait() int {
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

func (p *process) signal(t *testing.T, signal os.Signal) {
	t.Helper()
	if err := p.command.Process.Signal(signal); err != nil {
		t.Fatalf("send %v: %v", signal, err)
	}
}

// readOutput returns standard output and standard error so far.
func (p *process) readOutput(t *testing.T) string {
	t.Helper()
	output, err := os.ReadFile(p.outputPath)
	assert.NoError(t, err)
	return string(output)
}
