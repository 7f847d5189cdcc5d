package subscription_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/subscription"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

func sendSeatRequest(client *testserver.Client, method string, profileID uuid.UUID) *testserver.Response {
	return client.Send(method, "/subscription/seats/"+profileID.String(), nil)
}

func (f fixture) addManagedProfiles(count int) []uuid.UUID {
	profileIDs := make([]uuid.UUID, count)
	for index := range profileIDs {
		profileIDs[index] = f.sam.AddManagedProfile(fmt.Sprint("Relative ", index))
	}
	return profileIDs
}

// joinPlan returns a new member of sam's plan.
func (f fixture) joinPlan() *testserver.Client {
	member := f.SignIn("member@example.com")
	require.NoError(f.t, f.addMember(f.getPlan(f.sam).ID, member))
	return member
}

func (f fixture) refundPlan() {
	require.NoError(f.t, f.SendStoreEvent(f.t.Context(), f.App, f.sam.User.ID, fake.StoreEventRefund))
}

func TestPurchaseSeatsExistingManagedProfiles(t *testing.T) {
	f := newFixture(t)
	profileID := f.sam.AddManagedProfile("Nan")

	f.buyPlan("household.month")

	assert.Equal(t, subscription.Covered, f.getCoverage(profileID))
}

func TestSinglePlanSeatsOnlyOrganiser(t *testing.T) {
	f := newFixture(t)
	profileID := f.sam.AddManagedProfile("Nan")

	f.buyPlan("single.month")

	assert.EqualValues(t, api.WatchReasonNoSeat, f.getCoverage(profileID))
}

func TestNewManagedProfileTakesFreeSeat(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")

	assert.Equal(t, subscription.Covered, f.getCoverage(f.sam.AddManagedProfile("Nan")))
}

func TestManagedProfileOfMemberTakesNoSeat(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")

	assert.EqualValues(t, api.WatchReasonNoSeat, f.getCoverage(f.joinPlan().AddManagedProfile("Nan")))
}

func TestDowngradeUncoversNewestJoinerFirst(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("extended.month")
	profileIDs := f.addManagedProfiles(6)

	f.buyPlan("household.month")

	assert.Equal(t, subscription.Covered, f.getCoverage(profileIDs[4]))
	assert.EqualValues(t, api.WatchReasonOverSeatLimit, f.getCoverage(profileIDs[5]))
}

func TestReleasedSeatCoversNextPersonOverLimit(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("extended.month")
	profileIDs := f.addManagedProfiles(6)
	f.buyPlan("household.month")

	sendSeatRequest(f.sam, http.MethodDelete, profileIDs[0]).RequireSuccess()

	assert.Equal(t, subscription.Covered, f.getCoverage(profileIDs[5]))
}

func TestOrganiserKeepsCoverageAfterRejoiningOwnPlan(t *testing.T) {
	f := newFixture(t)
	profileID := f.sam.AddOwnProfile("Sam")
	f.buyPlan("household.month")
	f.joinPlan()
	f.refundPlan()
	alex := f.SignInWithPlan("alex@example.com", api.SubscriptionTierHousehold)
	require.NoError(t, f.addMember(f.getPlan(alex).ID, f.sam))

	f.buyPlan("single.month")

	assert.Equal(t, subscription.Covered, f.getCoverage(profileID))
}

func TestLapseEndsCoverageAndKeepsData(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	profileID := f.sam.AddManagedProfile("Nan")
	f.sam.AddEmail(profileID, "nan@example.com")

	f.refundPlan()

	assert.EqualValues(t, api.WatchReasonPlanExpired, f.getCoverage(profileID))
	assert.Len(t, f.sam.GetOverview().Profiles[0].Emails, 1)
}

func TestNewPurchaseAfterLapseCoversMembersAgain(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	profileID := f.joinPlan().AddOwnProfile("Alex")
	f.refundPlan()

	f.buyPlan("household.year")

	assert.Equal(t, subscription.Covered, f.getCoverage(profileID))
}

func TestReleasedSeatStaysFreeAfterStoreNotification(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	profileID := f.sam.AddManagedProfile("Nan")
	sendSeatRequest(f.sam, http.MethodDelete, profileID).RequireSuccess()

	f.sendNotification(subscriptionID).RequireSuccess()

	assert.EqualValues(t, api.WatchReasonNoSeat, f.getCoverage(profileID))
}

func TestReleasingSeatReportsNoLossOfWatch(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	profileID := f.sam.AddManagedProfile("Nan")
	f.sam.SetWatchConsent(profileID, true).RequireSuccess()

	sendSeatRequest(f.sam, http.MethodDelete, profileID).RequireSuccess()

	assert.Nil(t, f.sam.GetOverview().WatchLoss)
}

func TestAssignSeatIsIdempotent(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	profileID := f.sam.AddManagedProfile("Nan")
	sendSeatRequest(f.sam, http.MethodDelete, profileID).RequireSuccess()

	counts := testserver.SendSimultaneously(3, func(int) *testserver.Response {
		return sendSeatRequest(f.sam, http.MethodPut, profileID)
	})

	assert.Equal(t, map[api.ProblemCode]int{"": 3}, counts)
	assert.Len(t, f.getPlan(f.sam).Seats, 2)
}

func TestAssignSeatNeedsFreeSeat(t *testing.T) {
	f := newFixture(t)
	profileID := f.sam.AddManagedProfile("Nan")
	f.buyPlan("single.month")

	sendSeatRequest(f.sam, http.MethodPut, profileID).RequireProblem(api.ProblemCodeNoSeatAvailable)
}

func TestAssignSeatNeedsPlan(t *testing.T) {
	f := newFixture(t)

	sendSeatRequest(f.sam, http.MethodPut, f.sam.AddManagedProfile("Nan")).RequireProblem(api.ProblemCodePlanRequired)
}

func TestMemberCannotAssignSeat(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	member := f.joinPlan()

	sendSeatRequest(member, http.MethodPut, member.AddManagedProfile("Nan")).RequireProblem(api.ProblemCodeOrganiserOnly)
}

func TestSeatOfAnotherUsersProfileIsNotFound(t *testing.T) {
	f := newFixture(t)
	profileID := f.SignInWithPlan("alex@example.com", api.SubscriptionTierHousehold).AddManagedProfile("Nan")
	f.buyPlan("household.month")

	sendSeatRequest(f.sam, http.MethodPut, profileID).RequireProblem(api.ProblemCodeNotFound)
	sendSeatRequest(f.sam, http.MethodDelete, profileID).RequireProblem(api.ProblemCodeNotFound)
}

func TestSimultaneousJoinersCannotExceedSeatCount(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	planID := f.getPlan(f.sam).ID
	var joins sync.WaitGroup

	for index := range 12 {
		joiner := f.SignIn(fmt.Sprintf("joiner%d@example.com", index))
		joins.Go(func() {
			if err := f.addMember(planID, joiner); err != nil {
				assert.ErrorIs(t, err, subscription.ErrNoSeatAvailable)
			}
		})
	}
	joins.Wait()

	assert.Len(t, f.getPlan(f.sam).Seats, 6)
}

func TestAddMemberKeepsExistingSeatOnFullPlan(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	member := f.joinPlan()
	f.addManagedProfiles(4)
	expected := f.getPlan(f.sam)

	require.NoError(t, f.addMember(expected.ID, member))

	assert.Equal(t, expected, f.getPlan(f.sam))
}

func TestAddMemberRefusesUserOnAnotherActivePlan(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")

	err := f.addMember(f.getPlan(f.sam).ID, f.SignInWithPlan("alex@example.com", api.SubscriptionTierSingle))

	require.ErrorIs(t, err, subscription.ErrAlreadyOnPlan)
}

func TestAddMemberRefusesExpiredPlan(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	f.refundPlan()

	err := f.addMember(f.getPlan(f.sam).ID, f.SignIn("alex@example.com"))

	require.ErrorIs(t, err, subscription.ErrPlanRequired)
}

func TestMemberWhoBuysPlanLeavesHousehold(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	member := f.joinPlan()
	transaction := newTransaction(member, "single.month")
	transaction.SubscriptionID = "subscription-2"

	submitToken(member, transaction.EncodeToken()).RequireSuccess()

	assert.Equal(t, api.SeatRoleOrganiser, f.getPlan(member).Role)
	assert.Len(t, f.getPlan(f.sam).Seats, 1)
}

func TestMemberSeesNoBillingDetails(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")

	assert.Nil(t, f.getPlan(f.joinPlan()).Billing)
}
