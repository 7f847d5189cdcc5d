package watch_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/internal/watch"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

// newDeliveryFixture returns a server whose queue holds the deliveries for one alert.
func newDeliveryFixture(t *testing.T, configure ...func(*server.Dependencies)) (*testserver.Server, watcher) {
	s, ann := newWatchFixture(t, configure...)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)
	s.RunJob(watch.DailyJob)
	return s, ann
}

func readMetrics(s *testserver.Server) string {
	recorder := httptest.NewRecorder()
	s.App.Metrics.Handler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestFailedPushIsRetriedWithoutRepeatingTheMail(t *testing.T) {
	t.Parallel()
	s, _ := newDeliveryFixture(t)
	s.Pushes.SetFailure(context.DeadlineExceeded)
	ctx, stop := context.WithCancel(t.Context())
	served := make(chan error)
	go func() { served <- s.App.Queue.Serve(ctx) }()
	require.Eventually(t, func() bool {
		return strings.Contains(readMetrics(s), `hearthwatch_provider_errors_total{provider="push"}`)
	}, 30*time.Second, 50*time.Millisecond)

	s.Pushes.SetFailure(nil)

	require.Eventually(t, func() bool { return len(s.Pushes.GetPushes()) == 1 }, 30*time.Second, 50*time.Millisecond)
	stop()
	require.NoError(t, <-served)
	require.Len(t, s.Mailbox.GetMessages(), 1)
}

func TestDeadPushTokenIsRemoved(t *testing.T) {
	t.Parallel()
	s, _ := newDeliveryFixture(t)
	s.Pushes.SetFailure(watch.ErrPushTokenGone)

	s.DrainQueue()

	require.Zero(t, s.CountRows("sessions WHERE push_token IS NOT NULL"))
}

func TestSigningOutStopsAQueuedPush(t *testing.T) {
	t.Parallel()
	s, ann := newDeliveryFixture(t)
	ann.Send(http.MethodDelete, "/session", nil).RequireSuccess()

	s.DrainQueue()

	require.Empty(t, s.Pushes.GetPushes())
}

func TestDeletingTheUserStopsQueuedDeliveries(t *testing.T) {
	t.Parallel()
	s, _ := newDeliveryFixture(t)
	require.NoError(t, s.DB.Exec("DELETE FROM users").Error)

	s.DrainQueue()

	require.Empty(t, s.Pushes.GetPushes())
	require.Empty(t, s.Mailbox.GetMessages())
}

func TestEachPhoneOfAUserGetsThePush(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	s.SignIn(address).Send(http.MethodPut, "/session/push-token", api.PushToken{Platform: api.PushPlatformIos, Token: "tablet"}).RequireSuccess()
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)

	runAndDeliver(s, watch.DailyJob)

	require.Len(t, s.Pushes.GetPushes(), 2)
}

func TestAlertGoesByMailWithoutAPushGateway(t *testing.T) {
	t.Parallel()
	s, _ := newDeliveryFixture(t, func(dependencies *server.Dependencies) { dependencies.Watch.Push = nil })

	s.DrainQueue()

	require.Equal(t, []string{watch.PushText}, getSubjects(s))
}

func TestMetricsShowQueueDepthAndAges(t *testing.T) {
	t.Parallel()
	s, _ := newDeliveryFixture(t)
	s.Clock.Advance(5000 * time.Second)

	metrics := readMetrics(s)

	require.Contains(t, metrics, "hearthwatch_queue_depth 2\n")
	require.Regexp(t, `hearthwatch_job_age_seconds\{name="watch-daily"\} 50\d\d`, metrics)
	require.Regexp(t, `hearthwatch_watch_oldest_check_age_seconds 50\d\d`, metrics)
}

func TestOldestCheckAgeCountsAnAddressThatWasNeverChecked(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)

	s.Clock.Advance(5000 * time.Second)

	require.Regexp(t, `hearthwatch_watch_oldest_check_age_seconds 50\d\d`, readMetrics(s))
}
