package watch_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/dev/pushrecorder"
	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/internal/watch"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/fixture"
	"hearthwatch/server/test/testserver"
)

// advanceToNoon moves the clock away from the daily job's hour, at which every address becomes due.
func advanceToNoon(s *testserver.Server) {
	now := s.Clock.Now()
	s.Clock.Advance(now.Truncate(clock.Day).Add(36 * time.Hour).Sub(now))
}

func TestDailyJobAlertsWithTheGenericTextOnly(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)

	runAndDeliver(s, watch.DailyJob)

	const expectedText = "New security alert — open the app"
	require.Equal(t, "Acme", ann.GetOverview().Alerts[0].BreachName)
	require.Equal(t, []pushrecorder.Push{{Platform: api.PushPlatformAndroid, Token: address, Text: expectedText}}, s.Pushes.GetPushes())
	require.Equal(t, []string{expectedText}, getSubjects(s))
	require.NotContains(t, s.Mailbox.GetMessages()[0].Body, "Acme")
}

func TestRerunCreatesNothingNew(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)

	s.RunJob(watch.DailyJob)
	s.RunJob(watch.DailyJob)

	require.Equal(t, 2, s.Breaches.GetLookupCount(address))
	require.Equal(t, 1, s.CountRows("alerts"))
	require.Equal(t, 1, s.CountRows("notifications"))
}

func TestOneSweepSendsAUserOnePush(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	ann.addVerifiedEmail(t, s, ann.profileID, "work@example.com")
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address, "work@example.com")
	s.Breaches.AddBreach(fake.NewBreach("Bolt"), address)

	runAndDeliver(s, watch.SweepJob)

	require.Len(t, ann.GetOverview().Alerts, 3)
	require.Len(t, s.Pushes.GetPushes(), 1)
}

func TestAlertStoredAfterTheUserOpensTheAppMidSweepIsPushed(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	ann.addVerifiedEmail(t, s, ann.profileID, "work@example.com")
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address, "work@example.com")
	s.Breaches.SetBeforeLookup(func(_ context.Context, lookedUp string) error {
		if lookedUp != address {
			assert.Eventually(t, func() bool { return s.CountRows("notifications") == 1 }, 5*time.Second, 10*time.Millisecond)
			ann.openApp()
		}
		return nil
	})

	runAndDeliver(s, watch.SweepJob)

	require.Len(t, s.Pushes.GetPushes(), 2)
}

func TestAddressThatTwoUsersWatchIsLookedUpOnce(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	bob := addWatcher(s, "bob@example.com")
	bob.addVerifiedEmail(t, s, bob.profileID, address)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)

	s.RunJob(watch.DailyJob)

	require.Equal(t, 1, s.Breaches.GetLookupCount(address))
	require.Equal(t, 2, s.CountRows("alerts"))
}

func TestAnotherUsersUnverifiedCopyOfAWatchedAddressGetsNoAlert(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	bob := addWatcher(s, "bob@example.com")
	bob.AddEmail(bob.profileID, address)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)

	s.RunJob(watch.DailyJob)

	require.Empty(t, bob.GetOverview().Alerts)
}

func TestSweepLooksUpAgainOnlyAfterASearchableChange(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		change              func(changed *model.Breach)
		expectedLookupCount int
	}{
		"no change":        {func(*model.Breach) {}, 1},
		"corrected title":  {func(changed *model.Breach) { changed.Title = "Acme Ltd" }, 1},
		"sensitive breach": {func(changed *model.Breach) { changed.Name, changed.IsSearchable = "Private", false }, 1},
		"modified breach":  {func(changed *model.Breach) { changed.ModifiedDate = changed.ModifiedDate.Add(time.Hour) }, 2},
		"late listing": {func(changed *model.Breach) {
			changed.Name, changed.AddedDate = "Old", changed.AddedDate.AddDate(-5, 0, 0)
		}, 2},
	} {
		t.Run(name, func(t *testing.T) {
			s, _ := newWatchFixture(t)
			advanceToNoon(s)
			acme := fake.NewBreach("Acme")
			s.Breaches.AddBreach(acme)
			s.RunJob(watch.SweepJob)

			test.change(&acme)
			s.Breaches.AddBreach(acme)
			s.RunJob(watch.SweepJob)

			require.Equal(t, test.expectedLookupCount, s.Breaches.GetLookupCount(address))
		})
	}
}

func TestRenamedBreachShowsItsNewTitleWithoutANewAlert(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	acme := fake.NewBreach("Acme")
	s.Breaches.AddBreach(acme, address)
	s.RunJob(watch.SweepJob)
	require.Equal(t, "Acme", ann.GetOverview().Breaches[0].Title)

	acme.Title = "Acme Ltd"
	s.Breaches.AddBreach(acme)
	s.RunJob(watch.DailyJob)
	s.Clock.Advance(5 * time.Minute)

	require.Equal(t, "Acme Ltd", ann.GetOverview().Breaches[0].Title)
	require.Equal(t, 1, s.CountRows("notifications"))
}

func TestSweepMakesUpForAMissedDailyJob(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	s.RunJob(watch.DailyJob)
	s.Clock.Advance(clock.Day)

	s.RunJob(watch.SweepJob)

	require.Equal(t, 2, s.Breaches.GetLookupCount(address))
}

func TestOutageDelaysAnAlertAndIsNotACheck(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)
	s.Breaches.SetFailure(context.DeadlineExceeded)

	require.Error(t, s.App.Scheduler.RunJob(t.Context(), watch.DailyJob))
	require.Nil(t, ann.GetOverview().Watch.LastCheckedAt)

	s.Breaches.SetFailure(nil)
	s.RunJob(watch.SweepJob)
	require.Len(t, ann.GetOverview().Alerts, 1)
}

func TestOneFailingAddressDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	bob := addWatcher(s, "bob@example.com")
	s.Breaches.SetBeforeLookup(func(_ context.Context, lookedUp string) error {
		if lookedUp == address {
			return errors.New("HTTP status 400")
		}
		return nil
	})

	s.RunJob(watch.DailyJob)

	require.NotNil(t, bob.GetOverview().Watch.LastCheckedAt)
}

func TestAddressesThatAlwaysFailDoNotBlockLaterSweeps(t *testing.T) {
	t.Parallel()
	const failingAddressCount = 120
	s, ann := newWatchFixture(t)
	s.RunJob(watch.DailyJob)
	require.NoError(t, fixture.SeedWatchers(s.DB, 1, failingAddressCount, s.Clock.Now()))
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)
	s.Breaches.SetBeforeLookup(func(_ context.Context, lookedUp string) error {
		if lookedUp != address {
			return errors.New("HTTP status 400")
		}
		return nil
	})

	for range 4 {
		t.Log(s.App.Scheduler.RunJob(t.Context(), watch.SweepJob))
	}

	require.Len(t, ann.GetOverview().Alerts, 1)
}

func TestRateLimitedLookupIsRetriedAfterTheGivenDelay(t *testing.T) {
	t.Parallel()
	const retryAfter = 200 * time.Millisecond
	s, _ := newWatchFixture(t)
	var attemptTimes []time.Time
	s.Breaches.SetBeforeLookup(func(context.Context, string) error {
		if attemptTimes = append(attemptTimes, s.Clock.Now()); len(attemptTimes) == 1 {
			return &breach.RateLimitError{RetryAfter: retryAfter}
		}
		return nil
	})

	s.RunJob(watch.DailyJob)

	require.Len(t, attemptTimes, 2)
	require.GreaterOrEqual(t, attemptTimes[1].Sub(attemptTimes[0]), retryAfter)
}

func TestSweepLeavesAFifthOfTheRateLimit(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t, func(dependencies *server.Dependencies) { dependencies.Watch.SourceRequestsPerMinute = 600 })
	for index := range 4 {
		addWatcher(s, fmt.Sprintf("user%d@example.com", index))
	}
	start := time.Now()

	s.RunJob(watch.DailyJob)

	require.GreaterOrEqual(t, time.Since(start), 4*time.Minute/480)
}

func TestChangeDuringALookupStopsItsAlertAndNotification(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(s *testserver.Server, ann watcher){
		"consent withdrawn": func(_ *testserver.Server, ann watcher) { ann.SetWatchConsent(ann.profileID, false) },
		"email deleted": func(_ *testserver.Server, ann watcher) {
			ann.Send(http.MethodDelete, "/emails/"+ann.emailID.String(), nil)
		},
		"user deleted": func(s *testserver.Server, _ watcher) { s.DB.Exec("DELETE FROM users") },
	} {
		t.Run(name, func(t *testing.T) {
			s, ann := newWatchFixture(t)
			s.Breaches.AddBreach(fake.NewBreach("Acme"), address)
			s.Breaches.SetBeforeLookup(func(context.Context, string) error {
				change(s, ann)
				return nil
			})

			s.RunJob(watch.DailyJob)

			require.Equal(t, 1, s.Breaches.GetLookupCount(address))
			require.Zero(t, s.CountRows("alerts"))
			require.Zero(t, s.CountRows("river_job"))
		})
	}
}

func TestDeletedAlertStaysDeleted(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)
	s.RunJob(watch.DailyJob)
	ann.Send(http.MethodDelete, "/alerts/"+ann.GetOverview().Alerts[0].ID.String(), nil).RequireSuccess()

	s.RunJob(watch.DailyJob)

	require.Empty(t, ann.GetOverview().Alerts)
	require.Equal(t, 1, s.CountRows("notifications"))
}

func TestSimultaneousSweepsLookAnAddressUpOnce(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	advanceToNoon(s)

	var sweeps sync.WaitGroup
	for range 2 {
		sweeps.Go(func() { assert.NoError(t, s.App.Scheduler.RunJob(t.Context(), watch.SweepJob)) })
	}
	sweeps.Wait()

	require.Equal(t, 1, s.Breaches.GetLookupCount(address))
}

func TestAddressIsNotLookedUpIfConsentEndsWhileItWaitsItsTurn(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t, func(dependencies *server.Dependencies) { dependencies.Watch.SourceRequestsPerMinute = 40 })
	bob := addWatcher(s, "bob@example.com")
	bob.CheckEmail(bob.emailID).RequireSuccess()
	s.Breaches.SetBeforeLookup(func(context.Context, string) error {
		bob.SetWatchConsent(bob.profileID, false)
		return nil
	})

	s.RunJob(watch.DailyJob)

	require.Equal(t, 1, s.Breaches.GetLookupCount("bob@example.com"))
}

func TestSweepGivesUpDuringAnOutage(t *testing.T) {
	t.Parallel()
	const addressCount = 300
	s := testserver.New(t)
	require.NoError(t, fixture.SeedWatchers(s.DB, 1, addressCount, s.Clock.Now()))
	var lookupCount atomic.Int64
	s.Breaches.SetBeforeLookup(func(context.Context, string) error {
		lookupCount.Add(1)
		return context.DeadlineExceeded
	})

	require.Error(t, s.App.Scheduler.RunJob(t.Context(), watch.DailyJob))

	require.Less(t, int(lookupCount.Load()), addressCount/2)
}
