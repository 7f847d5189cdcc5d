//go:build faults

package faults

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// cluster is a throwaway PostgreSQL server, which a test is free to crash.
type cluster struct {
	url          string
	t            *testing.T
	binDirectory string
	directory    string
	credential   *syscall.Credential
}

func startCluster(t *testing.T) *cluster {
	binDirectory, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err, "pg_config must be on PATH")
	// The parents of t.TempDir are closed to the postgres user.
	directory, err := os.MkdirTemp("", "hearthwatch-faults-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	port := findFreePort(t)
	c := &cluster{
		url:          fmt.Sprintf("postgres://hearthwatch@127.0.0.1:%d/postgres", port),
		t:            t,
		binDirectory: strings.TrimSpace(string(binDirectory)),
		directory:    directory,
	}
	// PostgreSQL refuses to run as root.
	if os.Geteuid() == 0 {
		c.credential = findCredential(t, "postgres")
		require.NoError(t, os.Chown(directory, int(c.credential.Uid), int(c.credential.Gid)))
	}

	c.run("initdb", "--username=hearthwatch", "--auth=trust", "--encoding=UTF8", "--no-sync",
		"--pgdata="+c.getDataDirectory())
	c.control("start", fmt.Sprintf("--options=-p %d -c listen_addresses=127.0.0.1 -c unix_socket_directories=%s", port, directory))
	t.Cleanup(func() { c.control("stop", "--mode=immediate") })
	return c
}

// restart restarts the server. The mode "immediate" is a crash, and "fast" an orderly shutdown.
func (c *cluster) restart(mode string) {
	c.control("restart", "--mode="+mode)
}

func (c *cluster) control(action string, options ...string) {
	c.run("pg_ctl", append([]string{action, "--wait", "--pgdata=" + c.getDataDirectory(), "--log=" + filepath.Join(c.directory, "log")}, options...)...)
}

func (c *cluster) getDataDirectory() string {
	return filepath.Join(c.directory, "data")
}

func (c *cluster) run(program string, arguments ...string) {
	command := exec.Command(filepath.Join(c.binDirectory, program), arguments...)
	command.Dir = c.directory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.credential}
	output, err := command.CombinedOutput()
	require.NoError(c.t, err, string(output))
}

func findFreePort(t *testing.T) int {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr).Port
}

func findCredential(t *testing.T, username string) *syscall.Credential {
	account, err := user.Lookup(username)
	require.NoError(t, err)
	userID, err := strconv.ParseUint(account.Uid, 10, 32)
	require.NoError(t, err)
	groupID, err := strconv.ParseUint(account.Gid, 10, 32)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}
