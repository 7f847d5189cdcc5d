// Package testprocess runs the production binary against loopback providers.
package testprocess

import (
	"net/http"
	"net/http/httputil"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

const (
	waitTimeout  = 3 * time.Minute
	pollInterval = 20 * time.Millisecond
)

var listeningPattern = regexp.MustCompile(`"address":"([^"]+)","metricsAddress":"([^"]+)"`)

// Process is a running cmd/server.
type Process struct {
	URL        string
	MetricsURL string
	t          testing.TB
	command    *exec.Cmd
	logPath    string
}

// Build compiles cmd/server, and returns the binary's path. `go run` would not pass signals on.
func Build(t testing.TB) string {
	t.Helper()
	binary := filepath.Join(t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", binary, "hearthwatch/server/cmd/server").CombinedOutput()
	require.NoError(t, err, string(output))
	return binary
}

// NewCommand returns a command that runs binary with only environment.
func NewCommand(binary string, environment map[string]string) *exec.Cmd {
	command := exec.Command(binary)
	command.Env = []string{}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Start runs binary until the test ends, and waits for it to listen.
func Start(t testing.TB, binary string, environment map[string]string) *Process {
	t.Helper()
	process := &Process{t: t, command: NewCommand(binary, environment), logPath: filepath.Join(t.TempDir(), "server.log")}
	log, err := os.Create(process.logPath)
	require.NoError(t, err)
	defer log.Close()
	process.command.Stdout, process.command.Stderr = log, log
	require.NoError(t, process.command.Start())
	t.Cleanup(process.Kill)

	var addresses []string
	WaitUntil(t, "the server listens", func() bool {
		require.NotContains(t, process.GetLog(), "server failed")
		addresses = listeningPattern.FindStringSubmatch(process.GetLog())
		return addresses != nil
	})
	process.URL, process.MetricsURL = "http://"+addresses[1], "http://"+addresses[2]
	return process
}

// WaitUntil polls isDone, and fails the test after three minutes.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// Kill ends the process without warning. It does nothing if the process has ended.
func (p *Process) Kill() {
	if p.command.Process.Kill() == nil {
		_ = p.command.Wait()
	}
}

// Stop sends SIGTERM, and requires a clean exit.
func (p *Process) Stop() {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
	require.NoError(p.t, p.command.Wait(), p.GetLog())
}

// GetLog returns the process's output so far.
func (p *Process) GetLog() string {
	log, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(log)
}

// NewClient returns a client without a session.
func (p *Process) NewClient() *testserver.Client {
	target, err := url.Parse(p.URL)
	require.NoError(p.t, err)
	return testserver.NewClient(p.t, httputil.NewSingleHostReverseProxy(target))
}

// SignIn signs address in with the code that providers receive by SMTP.
func (p *Process) SignIn(providers *Providers, address string) *testserver.Client {
	p.t.Helper()
	client := p.NewClient()
	client.Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: address}).RequireSuccess()
	verification := api.CodeVerification{Email: address, Code: providers.Mailbox.GetLatestCode(address)}
	signIn := testserver.Decode[api.SignIn](client.Send(http.MethodPost, "/auth/verify", verification))
	client.Token, client.User = signIn.Token, signIn.User
	return client
}
