package testutil

import (
	"net"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/testutil/loopback"
)

// Process is a program that listens on a fixed loopback address, and that a test can kill and start again.
type Process struct {
	Address string

	createCommand func() *exec.Cmd
	command       *exec.Cmd
}

// ReserveAddress returns a loopback address on which nothing listens, and which no other test gets.
func ReserveAddress(t testing.TB) string {
	t.Helper()
	address, err := loopback.ReserveAddress()
	require.NoError(t, err)
	return address.String()
}

// StartProcess starts the program that createCommand describes. It is killed when the test ends.
func StartProcess(t testing.TB, address string, createCommand func() *exec.Cmd) *Process {
	t.Helper()
	process := &Process{Address: address, createCommand: createCommand}
	t.Cleanup(func() { process.Stop(t, os.Kill) })
	process.Start(t)
	return process
}

// Start runs the program, and returns when it accepts connections.
func (p *Process) Start(t testing.TB) {
	t.Helper()
	command := p.createCommand()
	command.Stdout, command.Stderr, command.WaitDelay = t.Output(), t.Output(), Timeout
	require.NoError(t, command.Start())
	p.command = command
	WaitUntil(t, command.Path+" listens", func() bool {
		connection, err := net.Dial("tcp", p.Address)
		return err == nil && connection.Close() == nil
	})
}

// Stop sends signal to the program, if it runs, and returns its exit code, which is -1 after a kill.
func (p *Process) Stop(t testing.TB, signal os.Signal) (exitCode int) {
	t.Helper()
	if p.command == nil {
		return -1
	}
	command := p.command
	p.command = nil
	require.NoError(t, command.Process.Signal(signal))
	if err := command.Wait(); command.ProcessState == nil {
		require.NoError(t, err)
	}
	return command.ProcessState.ExitCode()
}

// NATS is a nats-server of the test's own.
type NATS struct {
	*Process
	URL string
}

// StartNATS starts nats-server, which must be installed. Tests that use it carry a build tag.
func StartNATS(t testing.TB) NATS {
	t.Helper()
	program, err := exec.LookPath("nats-server")
	if err != nil {
		// Debian installs it outside the PATH of users other than root.
		program = "/usr/sbin/nats-server"
	}
	address := ReserveAddress(t)
	host, port, err := net.SplitHostPort(address)
	require.NoError(t, err)
	process := StartProcess(t, address, func() *exec.Cmd { return exec.Command(program, "--addr", host, "--port", port, "--log", os.DevNull) })
	return NATS{Process: process, URL: "nats://" + address}
}

// Configure is the Option that connects a server, and its peers, to n.
func (n NATS) Configure(setup *Setup) {
	setup.Config.NATSURL = n.URL
}
