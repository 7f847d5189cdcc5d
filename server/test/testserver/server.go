// Package testserver runs the whole API on fakes and a database of its own, and checks every response
// against openapi.yaml. Import it from an external test package (package x_test).
package testserver

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/fixture"
	"hearthwatch/server/test/testdb"
)

const queueTimeout = 30 * time.Second

// Server is one test's server.
type Server struct {
	*fixture.Fakes
	App *server.Server
	DB  *gorm.DB
	t   testing.TB
	log *logBuffer
}

// New returns a server. Each function in configure can replace dependencies before it is assembled.
func New(t testing.TB, configure ...func(*server.Dependencies)) *Server {
	t.Helper()
	fakes, log := fixture.NewFakes(), &logBuffer{}
	dependencies := fakes.GetDependencies(testdb.New(t), slog.New(slog.NewTextHandler(log, nil)))
	for _, apply := range configure {
		apply(&dependencies)
	}
	app, err := server.New(dependencies)
	require.NoError(t, err)
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + log.String())
		}
	})
	return &Server{Fakes: fakes, App: app, DB: app.DB, t: t, log: log}
}

// NewClient returns a client without a session.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.App.Handler)
}

// SignIn returns a client with a new session for the normalised address. It sends no mail.
func (s *Server) SignIn(address string) *Client {
	s.t.Helper()
	signIn, err := s.App.Auth.StartSession(s.DB, address)
	require.NoError(s.t, err)
	client := s.NewClient()
	client.Token, client.User = signIn.Token, signIn.User
	return client
}

// SignInWithPlan is SignIn for the organiser of a new plan that lasts a year.
func (s *Server) SignInWithPlan(address string, tier api.SubscriptionTier) *Client {
	s.t.Helper()
	client := s.SignIn(address)
	require.NoError(s.t, s.GrantPlan(s.t.Context(), s.App, client.User.ID, tier))
	return client
}

// GetLatestCode returns the six-digit code that was last mailed to address.
func (s *Server) GetLatestCode(address string) string {
	s.t.Helper()
	code := s.Mailbox.GetLatestCode(address)
	require.NotEmpty(s.t, code, "no code was sent to %s", address)
	return code
}

// RunJob runs the scheduled job called name, and requires it to succeed.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Scheduler.RunJob(s.t.Context(), name))
}

// DrainQueue works the queue until every job has had an attempt. At other times jobs only wait.
func (s *Server) DrainQueue() {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), queueTimeout)
	served := make(chan error)
	go func() { served <- s.App.Queue.Serve(ctx) }()
	waitErr := fixture.WaitForQueue(ctx, s.App)
	cancel()
	require.NoError(s.t, <-served)
	require.NoError(s.t, waitErr)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var count int64
	require.NoError(s.t, s.DB.Table(table).Count(&count).Error)
	return int(count)
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	return s.log.String()
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
