package watch_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

func TestStatusNamesEachNextStepInTurn(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignIn(address)
	requireReason(t, api.WatchReasonNoPlan, client.GetOverview().Watch)

	require.NoError(t, s.GrantPlan(t.Context(), s.App, client.User.ID, api.SubscriptionTierSingle))
	requireReason(t, api.WatchReasonNoConsent, client.GetOverview().Watch)

	profileID := client.AddOwnProfile("Ann")
	client.SetWatchConsent(profileID, true).RequireSuccess()
	requireReason(t, api.WatchReasonNoEmail, client.GetOverview().Watch)

	client.AddEmail(profileID, "work@example.com")
	requireReason(t, api.WatchReasonNoVerifiedEmail, client.GetOverview().Watch)

	client.AddEmail(profileID, address)
	require.Equal(t, api.WatchStatus{State: api.WatchStateActive, WatchedEmailCount: 1}, client.GetOverview().Watch)
}

func TestUserIsActiveWhileAnyProfileIs(t *testing.T) {
	t.Parallel()
	_, ann := newWatchFixture(t)
	ann.AddManagedProfile("Dad")

	overview := ann.GetOverview()

	require.Equal(t, api.WatchStateActive, overview.Watch.State)
	requireReason(t, api.WatchReasonNoConsent, overview.Profiles[1].Watch)
}

func TestConsentNeedsAPlan(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(address)

	client.SetWatchConsent(client.AddOwnProfile("Ann"), true).RequireProblem(api.ProblemCodePlanRequired)
}

func TestConsentNeedsASeat(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	dadID := s.SignIn(address).AddManagedProfile("Dad")
	client := s.SignInWithPlan(address, api.SubscriptionTierSingle)

	client.SetWatchConsent(dadID, true).RequireProblem(api.ProblemCodeSeatRequired)
}

func TestConsentCanBeWithdrawnAfterThePlanEnds(t *testing.T) {
	t.Parallel()
	s, ann := newWatchFixture(t)
	setPlan(t, s, "access_ends_at", s.Clock.Now())

	ann.SetWatchConsent(ann.profileID, false).RequireSuccess()

	require.False(t, ann.GetOverview().Profiles[0].WatchConsent)
}
