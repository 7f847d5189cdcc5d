package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/test/testserver"
)

func recordAppOpen(client *testserver.Client) api.AppOpen {
	return testserver.Decode[api.AppOpen](client.Send(http.MethodPost, "/session/app-open", nil))
}

func setPushToken(client *testserver.Client) {
	client.Send(http.MethodPut, "/session/push-token", api.PushToken{Platform: api.PushPlatformIos, Token: "phone"}).RequireSuccess()
}

func findPushSessions(t *testing.T, s *testserver.Server) []model.Session {
	var sessions []model.Session
	require.NoError(t, s.DB.Find(&sessions, "push_token IS NOT NULL").Error)
	return sessions
}

func TestOpeningTheAppRenewsTheSession(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignIn(address)
	s.Clock.Advance(89 * clock.Day)

	client.Token = recordAppOpen(client).Token
	s.Clock.Advance(89 * clock.Day)
	s.RunJob("auth-cleanup")

	client.Send(http.MethodGet, "/overview", nil).RequireSuccess()
}

func TestOtherRequestsDoNotCountAsOpeningTheApp(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignIn(address)
	s.Clock.Advance(45 * clock.Day)

	client.GetOverview()

	require.True(t, recordAppOpen(client).WasInactive)
}

func TestSigningOutOtherSessionsKeepsOnlyThisUsersCurrentOne(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	current, oldPhone, otherUser := s.SignIn(address), s.SignIn(address), s.SignIn("bob@example.com")

	current.Send(http.MethodDelete, "/other-sessions", nil).RequireSuccess()

	oldPhone.Send(http.MethodGet, "/overview", nil).RequireProblem(api.ProblemCodeUnauthenticated)
	current.Send(http.MethodGet, "/overview", nil).RequireSuccess()
	otherUser.Send(http.MethodGet, "/overview", nil).RequireSuccess()
}

func TestPushTokenMovesToThePhonesLatestSession(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	setPushToken(s.SignIn(address))
	nextUser := s.SignIn("bob@example.com")

	setPushToken(nextUser)

	sessions := findPushSessions(t, s)
	require.Len(t, sessions, 1)
	require.Equal(t, nextUser.User.ID, sessions[0].UserID)
}

func TestPushTokenCanBeRemoved(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignIn(address)
	setPushToken(client)

	client.Send(http.MethodDelete, "/session/push-token", nil).RequireSuccess()

	require.Empty(t, findPushSessions(t, s))
}

func TestCleanupDeletesExpiredRows(t *testing.T) {
	t.Parallel()
	s, _, _ := newCodeFixture(t)
	s.SignIn(address)
	s.Clock.Advance(90 * clock.Day)

	s.RunJob("auth-cleanup")

	for _, table := range []string{"sessions", "one_time_codes", "rate_limits"} {
		require.Zero(t, s.CountRows(table), table)
	}
}
