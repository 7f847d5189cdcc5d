package watch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/watch"
	"hearthwatch/server/test/testserver"
)

// setPlan changes one column of the only subscription.
func setPlan(t *testing.T, s *testserver.Server, column string, value any) {
	require.NoError(t, s.DB.Table("subscriptions").Where("true").Update(column, value).Error)
}

func TestWatchRunsUntilFortyFiveDaysAfterTheLastOpen(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	s.Clock.Advance(45*clock.Day - time.Minute)

	s.RunJob(watch.DailyJob)

	require.Equal(t, 1, s.Breaches.GetLookupCount(address))
	require.Equal(t, api.WatchStateActive, ann.GetOverview().Watch.State)
}

func TestWatchPausesAtFortyFiveDaysForManagedProfilesToo(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	dadID := ann.AddManagedProfile("Dad")
	ann.SetWatchConsent(dadID, true).RequireSuccess()
	ann.addVerifiedEmail(t, s, dadID, "dad@example.com")
	s.Clock.Advance(45 * clock.Day)

	s.RunJob(watch.DailyJob)

	require.Zero(t, s.Breaches.GetLookupCount(address)+s.Breaches.GetLookupCount("dad@example.com"))
	require.Equal(t, api.WatchStatePaused, ann.GetOverview().Watch.State)
}

func TestOpeningTheAppResumesWatch(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	s.Clock.Advance(45 * clock.Day)

	ann.openApp()
	s.RunJob(watch.SweepJob)

	require.Equal(t, api.WatchStateActive, ann.GetOverview().Watch.State)
	require.Equal(t, 1, s.Breaches.GetLookupCount(address))
}

func TestRemindersGoOutOnDays38And44Only(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	s.Clock.Advance(36 * clock.Day)

	var reminderDays []int
	for day := 37; day <= 47; day++ {
		s.Clock.Advance(clock.Day)
		mailCount := len(getSubjects(s))
		runAndDeliver(s, watch.DailyJob)
		if len(getSubjects(s)) > mailCount {
			reminderDays = append(reminderDays, day)
		}
	}

	require.Equal(t, []int{38, 44}, reminderDays)
	require.Len(t, s.Pushes.GetPushes(), 2)
}

func TestReminderIsSentLateWhenItsDayWasMissed(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	s.Clock.Advance(40 * clock.Day)

	runAndDeliver(s, watch.DailyJob)

	require.Len(t, getSubjects(s), 1)
	require.Contains(t, s.Mailbox.GetMessages()[0].Body, "for 40 days. Watch will pause in less than 5 days.")
}

func TestReminderDoesNotExplainAwayABreachAlert(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	s.Clock.Advance(38 * clock.Day)

	runAndDeliver(s, watch.DailyJob)

	require.Contains(t, s.Mailbox.GetMessages()[0].Body, "A new breach shows the same words")
}

func TestRemindersStartAgainAfterTheAppIsOpened(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)

	for range 2 {
		s.Clock.Advance(38 * clock.Day)
		runAndDeliver(s, watch.DailyJob)
		ann.openApp()
	}

	require.Len(t, getSubjects(s), 2)
}

func TestUserWithoutWatchGetsNoReminder(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	ann.SetWatchConsent(ann.profileID, false).RequireSuccess()
	s.Clock.Advance(44 * clock.Day)

	s.RunJob(watch.DailyJob)

	require.Zero(t, s.CountRows("notifications"))
}

func TestLapseStopsWatchAndSendsOneMail(t *testing.T) {
	t.Parallel()
	s, _ := newWatchFixture(t)
	setPlan(t, s, "access_ends_at", s.Clock.Now())

	s.RunJob(watch.DailyJob)
	runAndDeliver(s, watch.DailyJob)

	require.Zero(t, s.Breaches.GetLookupCount(address))
	require.Equal(t, []string{"Watch has stopped"}, getSubjects(s))
	require.Empty(t, s.Pushes.GetPushes())
}

func TestDowngradeNoticeNamesTheNewestJoiner(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	dadID, mumID := ann.AddManagedProfile("Dad"), ann.AddManagedProfile("Mum")
	ann.SetWatchConsent(dadID, true).RequireSuccess()
	ann.SetWatchConsent(mumID, true).RequireSuccess()

	setPlan(t, s, "seat_count", 2)
	runAndDeliver(s, watch.SweepJob)

	require.Equal(t, &api.WatchLoss{Reason: api.WatchReasonOverSeatLimit, ProfileIds: []uuid.UUID{mumID}}, ann.GetOverview().WatchLoss)
	require.Contains(t, s.Mailbox.GetMessages()[0].Body, "stopped for Mum, because the plan now covers fewer people")
}

func TestDismissedLossNoticeReturnsWithTheNextLoss(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	setPlan(t, s, "access_ends_at", s.Clock.Now())
	ann.Send(http.MethodDelete, "/watch/loss-notice", nil).RequireSuccess()
	require.Nil(t, ann.GetOverview().WatchLoss)

	setPlan(t, s, "access_ends_at", s.Clock.Now().Add(clock.Day))
	s.RunJob(watch.SweepJob)
	s.Clock.Advance(clock.Day)

	require.Equal(t, api.WatchReasonPlanExpired, ann.GetOverview().WatchLoss.Reason)
}
