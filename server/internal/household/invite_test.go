package household_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/test/testserver"
)

func (f *fixture) getSealedKey(t *testing.T, invite api.Invite) []byte {
	t.Helper()
	var stored model.Invite
	require.NoError(t, f.DB.Take(&stored, "id = ?", invite.ID).Error)
	return stored.SealedKey
}

func TestLookupReturnsSealedKeyAndOrganiserName(t *testing.T) {
	f := newFixture(t)

	preview := testserver.Decode[api.InvitePreview](f.createPerson("alex").lookUp(f.createInvite().LookupCode))

	assert.Equal(t, sealedKey, preview.SealedKey)
	assert.Equal(t, "Sam", preview.OrganiserName)
}

func TestUnknownCodeIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.createPerson("alex").lookUp("ZZZZZZZZ").RequireProblem(api.ProblemCodeInviteNotFound)
}

func TestUsedInviteIsRefusedAndErased(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	f.createPerson("alex").accept(invite, true).RequireSuccess()

	f.createPerson("jo").accept(invite, true).RequireProblem(api.ProblemCodeInviteUsed)
	assert.Nil(t, f.getSealedKey(t, invite))
}

func TestRevokedInviteIsRefusedAndErased(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	f.organiser.Send(http.MethodDelete, "/household/invites/"+invite.ID.String(), nil).RequireSuccess()

	f.createPerson("alex").accept(invite, true).RequireProblem(api.ProblemCodeInviteRevoked)
	assert.Nil(t, f.getSealedKey(t, invite))
}

func TestInviteExpiresAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	f.Clock.Advance(7 * clock.Day)

	f.createPerson("alex").accept(invite, true).RequireProblem(api.ProblemCodeInviteExpired)
}

func TestExpiryJobErasesSealedKey(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	f.Clock.Advance(7 * clock.Day)

	f.RunJob("invite-expiry")

	assert.Nil(t, f.getSealedKey(t, invite))
}

func TestGuessingCodesIsLimited(t *testing.T) {
	f := newFixture(t)
	guesser := f.createPerson("guesser")

	counts := testserver.SendSimultaneously(25, func(index int) *testserver.Response {
		return guesser.lookUp(fmt.Sprintf("Z%07d", index))
	})

	assert.Equal(t, map[api.ProblemCode]int{api.ProblemCodeInviteNotFound: 20, api.ProblemCodeRateLimited: 5}, counts)
}

func TestOneOfTenGetsLastSeat(t *testing.T) {
	f := newFixture(t)
	for index := range 4 {
		f.organiser.AddManagedProfile(fmt.Sprint("Relative ", index))
	}
	people, invites := make([]person, 10), make([]api.Invite, 10)
	for index := range people {
		people[index], invites[index] = f.createPerson(fmt.Sprint("racer", index)), f.createInvite()
	}

	counts := testserver.SendSimultaneously(10, func(index int) *testserver.Response {
		return people[index].accept(invites[index], true)
	})

	assert.Equal(t, map[api.ProblemCode]int{"": 1, api.ProblemCodeNoSeatAvailable: 9}, counts)
}

func TestSimultaneousUsesOfOneInviteSeatOnePerson(t *testing.T) {
	f := newFixture(t)
	invite, people := f.createInvite(), make([]person, 10)
	for index := range people {
		people[index] = f.createPerson(fmt.Sprint("racer", index))
	}

	counts := testserver.SendSimultaneously(10, func(index int) *testserver.Response { return people[index].accept(invite, true) })

	assert.Equal(t, map[api.ProblemCode]int{"": 1, api.ProblemCodeInviteUsed: 9}, counts)
}

func TestRefusedAcceptanceLeavesInviteOpen(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()
	withoutProfile := person{Client: f.SignIn("new@example.com")}

	withoutProfile.accept(invite, true).RequireProblem(api.ProblemCodeOwnProfileRequired)

	assert.Equal(t, api.InviteStateOpen, f.organiser.getHousehold().Invites[0].State)
}

func TestMemberCannotInvite(t *testing.T) {
	f := newFixture(t)

	f.sendInvite(f.addMember("alex"), nil).RequireProblem(api.ProblemCodeOrganiserOnly)
}

func TestReconnectionKeepsSeat(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")
	seatsBefore := alex.GetOverview().Subscription.Seats
	invite := testserver.Decode[api.Invite](f.sendInvite(f.organiser, &alex.profileID))

	alex.accept(invite, true).RequireSuccess()

	assert.Equal(t, seatsBefore, alex.GetOverview().Subscription.Seats)
	assert.Equal(t, invite.LookupCode, f.organiser.getHousehold().Members[1].Device.LookupCode)
}

func TestReconnectionInviteWorksForNobodyElse(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")
	invite := testserver.Decode[api.Invite](f.sendInvite(f.organiser, &alex.profileID))

	f.createPerson("jo").accept(invite, true).RequireProblem(api.ProblemCodeInviteNotFound)
}

func TestAnotherOrganiserCannotRevokeInvite(t *testing.T) {
	f := newFixture(t)
	stranger := f.SignInWithPlan("stranger@example.com", api.SubscriptionTierHousehold)

	stranger.Send(http.MethodDelete, "/household/invites/"+f.createInvite().ID.String(), nil).RequireProblem(api.ProblemCodeNotFound)
}
