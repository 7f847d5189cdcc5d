package watch_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/testserver"
)

const address = "ann@example.com"

// watcher is a user with a plan, a push token and Watch on for their sign-in address.
type watcher struct {
	*testserver.Client
	profileID uuid.UUID
	emailID   uuid.UUID
}

func newWatchFixture(t *testing.T, configure ...func(*server.Dependencies)) (*testserver.Server, watcher) {
	s := testserver.New(t, configure...)
	return s, addWatcher(s, address)
}

func addWatcher(s *testserver.Server, signInAddress string) watcher {
	client := s.SignInWithPlan(signInAddress, api.SubscriptionTierHousehold)
	client.Send(http.MethodPut, "/session/push-token", api.PushToken{Platform: api.PushPlatformAndroid, Token: signInAddress}).RequireSuccess()
	profileID := client.AddOwnProfile("Ann")
	client.SetWatchConsent(profileID, true).RequireSuccess()
	return watcher{Client: client, profileID: profileID, emailID: client.AddEmail(profileID, signInAddress)}
}

func (w watcher) addVerifiedEmail(t *testing.T, s *testserver.Server, profileID uuid.UUID, added string) {
	w.AddEmail(profileID, added)
	require.NoError(t, profile.MarkVerified(s.DB, w.User.ID, added))
}

func (w watcher) openApp() {
	w.Token = testserver.Decode[api.AppOpen](w.Send(http.MethodPost, "/session/app-open", nil)).Token
}

func runAndDeliver(s *testserver.Server, job string) {
	s.RunJob(job)
	s.DrainQueue()
}

func getSubjects(s *testserver.Server) []string {
	var subjects []string
	for _, message := range s.Mailbox.GetMessagesTo(address) {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func requireReason(t *testing.T, expected api.WatchReason, status api.WatchStatus) {
	t.Helper()
	require.NotNil(t, status.Reason, "state is %s", status.State)
	require.Equal(t, expected, *status.Reason)
}
