package main

import (
	"context"
	"io"
	"maps"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/watch"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/fixture"
	"hearthwatch/server/test/testdb"
	"hearthwatch/server/test/testprocess"
	"hearthwatch/server/test/testserver"
)

// TestBinary groups the tests that share one build.
func TestBinary(t *testing.T) {
	binary := testprocess.Build(t)
	for name, test := range map[string]func(*testing.T, string){
		"refuses to start without a required setting":      testRequiredSettings,
		"signs in and checks an address on a new database": testSignInAndCheck,
		"alerts a watcher by push and mail":                testWatch,
		"serves metrics on their own port only":            testMetrics,
		"loses no alert when a replica is killed":          testKilledReplica,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, binary)
		})
	}
}

func testRequiredSettings(t *testing.T, binary string) {
	providers := testprocess.StartProviders(t, testdb.NewURL(t))

	for _, name := range []string{"DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM", "HIBP_KEY"} {
		environment := maps.Clone(providers.Environment)
		delete(environment, name)

		output, err := testprocess.NewCommand(binary, environment).CombinedOutput()

		require.Error(t, err)
		require.Contains(t, string(output), name)
	}
}

func testSignInAndCheck(t *testing.T, binary string) {
	const address = "ann+shop@example.com"
	providers := testprocess.StartProviders(t, testdb.NewURL(t))
	providers.Breaches.AddBreach(fake.NewBreach("Acme"), address)
	process := testprocess.Start(t, binary, providers.Environment)

	client := process.SignIn(providers, address)
	check := testserver.Decode[api.BreachCheck](client.CheckEmail(client.AddEmail(client.AddOwnProfile("Ann"), address)))

	require.Equal(t, 1, check.BreachCount)
	require.Equal(t, "Acme", client.GetOverview().Breaches[0].Title)
	process.Stop()
	require.NotContains(t, process.GetLog(), "example.com")
}

// seedBreachedWatchers returns a database of userCount watchers, and providers that list them all in one breach.
func seedBreachedWatchers(t *testing.T, userCount int) (*gorm.DB, *testprocess.Providers) {
	databaseURL := testdb.NewURL(t)
	db := testdb.Open(t, databaseURL)
	require.NoError(t, fixture.SeedWatchers(db, 1, userCount, time.Now()))
	providers := testprocess.StartProviders(t, databaseURL)
	for number := 1; number <= userCount; number++ {
		providers.Breaches.AddBreach(fake.NewBreach("Acme"), fixture.GetSeededAddress(number))
	}
	return db, providers
}

func countRows(t *testing.T, query *gorm.DB) int {
	var count int64
	require.NoError(t, query.Count(&count).Error)
	return int(count)
}

func testWatch(t *testing.T, binary string) {
	_, providers := seedBreachedWatchers(t, 1)

	process := testprocess.Start(t, binary, providers.Environment)

	testprocess.WaitUntil(t, "the push and the mail arrive", func() bool {
		return len(providers.Pushes.GetPushes()) == 1 && len(providers.Mailbox.GetMessages()) == 1
	})
	require.Equal(t, watch.PushText, providers.Pushes.GetPushes()[0].Text)
	require.Equal(t, "Acme", process.SignIn(providers, fixture.GetSeededAddress(1)).GetOverview().Alerts[0].BreachName)
}

func testMetrics(t *testing.T, binary string) {
	process := testprocess.Start(t, binary, testprocess.StartProviders(t, testdb.NewURL(t)).Environment)

	response, err := http.Get(process.MetricsURL + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	require.Contains(t, string(metrics), "hearthwatch_queue_depth 0")
	process.NewClient().Send(http.MethodGet, "/metrics", nil).RequireProblem(api.ProblemCodeNotFound)
}

// testKilledReplica leaves out the rescue of a delivery that dies with its process, which takes over a minute.
// The fault run covers that.
func testKilledReplica(t *testing.T, binary string) {
	const userCount, lookupsBeforeKill = 200, 60
	db, providers := seedBreachedWatchers(t, userCount)
	var lookupCount atomic.Int64
	killed := make(chan struct{})
	providers.Breaches.SetBeforeLookup(func(ctx context.Context, _ string) error {
		if lookupCount.Add(1) > lookupsBeforeKill {
			select {
			case <-killed:
			case <-ctx.Done():
			}
		}
		return nil
	})
	first := testprocess.Start(t, binary, providers.Environment)
	testprocess.WaitUntil(t, "the first replica is sweeping", func() bool { return lookupCount.Load() > 0 })
	testprocess.Start(t, binary, providers.Environment)
	testprocess.WaitUntil(t, "lookups are in progress", func() bool { return lookupCount.Load() > lookupsBeforeKill })

	first.Kill()
	close(killed)

	testprocess.WaitUntil(t, "every address is checked", func() bool {
		return countRows(t, db.Table("watched_emails").Where("last_checked_at IS NULL")) == 0
	})
	require.Equal(t, userCount, countRows(t, db.Table("alerts")))
	require.Equal(t, userCount, countRows(t, db.Table("notifications")))
	require.Equal(t, 2*userCount, countRows(t, db.Table("river_job").Where("kind IN ('watch_mail', 'watch_push')")))
}
