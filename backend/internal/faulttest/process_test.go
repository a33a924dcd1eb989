//go:build faults

package faulttest_test

import (
	"net"
	"os"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// process is a child process that a test stops and starts again on the same port.
type process struct {
	newCommand func() *exec.Cmd
	// probe returns nil once the process serves requests.
	probe func() error
	// killSignal ends the process and its children without a clean shutdown.
	killSignal syscall.Signal

	running *exec.Cmd
}

// start does nothing when the process is running.
func (p *process) start(t *testing.T) {
	t.Helper()
	if p.running != nil {
		return
	}
	command := p.newCommand()
	require.NoError(t, command.Start())
	p.running = command
	waitUntilSuccess(t, p.probe)
}

// stop sends signal and returns the exit state.
func (p *process) stop(t *testing.T, signal syscall.Signal) *os.ProcessState {
	t.Helper()
	require.NoError(t, p.running.Process.Signal(signal))
	state, err := p.running.Process.Wait()
	require.NoError(t, err)
	p.running = nil
	return state
}

// kill does nothing when the process is not running.
func (p *process) kill(t *testing.T) {
	t.Helper()
	if p.running != nil {
		p.stop(t, p.killSignal)
	}
}

func waitUntilSuccess(t *testing.T, attempt func() error) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); ; time.Sleep(pollInterval) {
		err := attempt()
		if err == nil {
			return
		}
		require.True(t, time.Now().Before(deadline), "no success within %s: %s", waitTimeout, err)
	}
}

func findFreePort(t *testing.T) string {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return port
}
