package breach_test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/provider/hibp"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

const address = "ann@example.com"

// checkFixture is a user without a plan whose address is in the breach Acme.
type checkFixture struct {
	*testserver.Server
	client    *testserver.Client
	profileID uuid.UUID
	emailID   uuid.UUID
}

func newCheckFixture(t *testing.T, configure ...func(*server.Dependencies)) checkFixture {
	s := testserver.New(t, configure...)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), address)
	client := s.SignIn(address)
	profileID := client.AddOwnProfile("Ann")
	return checkFixture{Server: s, client: client, profileID: profileID, emailID: client.AddEmail(profileID, address)}
}

func (f checkFixture) getEmail() api.Email {
	return f.client.GetOverview().Profiles[0].Emails[0]
}

func (f checkFixture) deleteEmail(emailID uuid.UUID) {
	f.client.Send(http.MethodDelete, "/emails/"+emailID.String(), nil).RequireSuccess()
}

func TestCheckStoresAnAlertWithItsBreach(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)

	f.client.CheckEmail(f.emailID).RequireSuccess()

	overview := f.client.GetOverview()
	require.Len(t, overview.Alerts, 1)
	require.Equal(t, api.AlertStateNew, overview.Alerts[0].State)
	require.Equal(t, "2026-10-02", overview.Breaches[0].BreachDate.String())
	require.Equal(t, []string{"Email addresses", "Passwords"}, overview.Breaches[0].DataClasses)
}

func TestCheckThatFindsNothingIsRecorded(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)

	f.client.CheckEmail(f.client.AddEmail(f.profileID, "clean@example.com")).RequireSuccess()

	email := f.client.GetOverview().Profiles[0].Emails[1]
	require.NotNil(t, email.LastCheckedAt)
	require.Zero(t, email.BreachCount)
	require.False(t, email.CanCheck)
}

func TestBreachOfTwoAddressesIsListedOnce(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	f.Breaches.AddBreach(fake.NewBreach("Acme"), "work@example.com")

	f.client.CheckEmail(f.emailID).RequireSuccess()
	f.client.CheckEmail(f.client.AddEmail(f.profileID, "work@example.com")).RequireSuccess()

	overview := f.client.GetOverview()
	require.Len(t, overview.Alerts, 2)
	require.Len(t, overview.Breaches, 1)
}

func TestSimultaneousRequestsGetOneFreeCheck(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)

	counts := testserver.SendSimultaneously(20, func(int) *testserver.Response { return f.client.CheckEmail(f.emailID) })

	require.Equal(t, map[api.ProblemCode]int{"": 1, api.ProblemCodeFreeCheckUsed: 19}, counts)
}

func TestAddingAnAddressAgainDoesNotResetItsFreeCheck(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	f.client.CheckEmail(f.emailID).RequireSuccess()
	f.deleteEmail(f.emailID)

	emailID := f.client.AddEmail(f.profileID, "ANN@example.com")

	require.True(t, f.getEmail().FreeCheckUsed)
	f.client.CheckEmail(emailID).RequireProblem(api.ProblemCodeFreeCheckUsed)
}

func TestEachUserHasTheirOwnFreeCheckOfAnAddress(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	f.client.CheckEmail(f.emailID).RequireSuccess()
	other := f.SignIn("bob@example.com")

	other.CheckEmail(other.AddEmail(other.AddOwnProfile("Bob"), address)).RequireSuccess()
}

func TestFreeChecksAreLimitedToEighteenInThirtyDays(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	for index := range 18 {
		emailID := f.client.AddEmail(f.profileID, fmt.Sprintf("ann+%d@example.com", index))
		f.client.CheckEmail(emailID).RequireSuccess()
		f.deleteEmail(emailID)
	}

	f.Clock.Advance(29 * clock.Day)
	f.client.CheckEmail(f.emailID).RequireProblem(api.ProblemCodeFreeCheckQuotaReached)
	f.Clock.Advance(clock.Day)
	f.client.CheckEmail(f.emailID).RequireSuccess()
}

func TestPlanChecksRepeatWithoutRepeatingAlertsOrUsingTheFreeCheck(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	require.NoError(t, f.GrantPlan(t.Context(), f.App, f.client.User.ID, api.SubscriptionTierSingle))
	f.client.CheckEmail(f.emailID).RequireSuccess()

	check := testserver.Decode[api.BreachCheck](f.client.CheckEmail(f.emailID))

	require.Equal(t, 1, check.BreachCount)
	require.Zero(t, check.NewAlertCount)
	require.False(t, f.getEmail().FreeCheckUsed)
}

func TestOnScreenCheckNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)

	f.client.CheckEmail(f.emailID).RequireSuccess()

	require.Zero(t, f.CountRows("notifications"))
}

func TestTimeoutConsumesNothing(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	f.Breaches.SetFailure(context.DeadlineExceeded)

	f.client.CheckEmail(f.emailID).RequireProblem(api.ProblemCodeProviderUnavailable)

	require.Nil(t, f.getEmail().LastCheckedAt)
	require.True(t, f.getEmail().CanCheck)
}

func TestFailedReplyFromTheRealClientConsumesNothing(t *testing.T) {
	t.Parallel()
	var status atomic.Int64
	provider := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(int(status.Load()))
		_, _ = writer.Write([]byte("<html>Just a moment…</html>"))
	}))
	t.Cleanup(provider.Close)
	f := newCheckFixture(t, func(dependencies *server.Dependencies) {
		dependencies.BreachSource = hibp.New(hibp.Config{URL: provider.URL})
	})

	for _, failure := range []int64{http.StatusOK, http.StatusUnauthorized, http.StatusNotFound, http.StatusTooManyRequests} {
		status.Store(failure)
		f.client.CheckEmail(f.emailID).RequireProblem(api.ProblemCodeProviderUnavailable)
	}

	require.Nil(t, f.getEmail().LastCheckedAt)
	require.True(t, f.getEmail().CanCheck)
}

func TestDeletingTheEmailDuringItsLookupConsumesNothing(t *testing.T) {
	t.Parallel()
	f := newCheckFixture(t)
	f.Breaches.SetBeforeLookup(func(context.Context, string) error {
		f.deleteEmail(f.emailID)
		return nil
	})

	f.client.CheckEmail(f.emailID).RequireProblem(api.ProblemCodeNotFound)

	require.Zero(t, f.CountRows("free_checks"))
}
