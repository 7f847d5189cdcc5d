package household_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hearthwatch/server/internal/api"
)

func TestSharingIsOffAfterJoining(t *testing.T) {
	f := newFixture(t)

	f.addMember("alex").saveScore().RequireProblem(api.ProblemCodeScoreSharingOff)
}

func TestAdultSeesSharedScore(t *testing.T) {
	f := newFixture(t)

	f.addMember("alex").shareScore()

	assert.EqualValues(t, "encrypted score", f.organiser.getHousehold().Members[1].Score.Ciphertext)
}

func TestTurningSharingOffDeletesScore(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")
	alex.shareScore()

	alex.setSharing(false).RequireSuccess()

	assert.Zero(t, f.CountRows("shared_scores"))
}

func TestChildCannotShare(t *testing.T) {
	f := newFixture(t)
	child := f.createPerson("kit")
	child.accept(f.createInvite(), false).RequireSuccess()

	child.setSharing(true).RequireProblem(api.ProblemCodeAdultsOnly)
}

func TestChildSeesNoScore(t *testing.T) {
	f := newFixture(t)
	f.organiser.shareScore()
	child := f.createPerson("kit")

	child.accept(f.createInvite(), false).RequireSuccess()

	assert.Nil(t, child.getHousehold().Members[0].Score)
}

func TestNoReplyHoldsAnotherMembersEmailsOrAlerts(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")
	alexEmailID := alex.AddEmail(alex.profileID, "alex.private@example.com")
	alex.CheckEmail(alexEmailID).RequireSuccess()

	for _, viewer := range []person{f.organiser, f.addMember("jo")} {
		for _, path := range []string{"/overview", "/household", "/account/export"} {
			response := viewer.Send(http.MethodGet, path, nil)
			response.RequireSuccess()
			assert.NotRegexp(t, `alex(\.private)?@|`+alexEmailID.String(), response.Body, path)
		}
	}
}

func TestRemovedMemberIsRefusedAtOnce(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")

	f.remove(alex).RequireSuccess()

	alex.Send(http.MethodGet, "/household", nil).RequireProblem(api.ProblemCodePlanRequired)
}

func TestMemberCannotRemoveAnother(t *testing.T) {
	f := newFixture(t)
	path := "/household/members/" + f.addMember("jo").profileID.String()

	f.addMember("alex").Send(http.MethodDelete, path, nil).RequireProblem(api.ProblemCodeOrganiserOnly)
}

func TestOrganiserCannotLeave(t *testing.T) {
	f := newFixture(t)

	f.organiser.Send(http.MethodDelete, "/household/membership", nil).RequireProblem(api.ProblemCodeOrganiserCannotLeave)
}

func TestEveryDepartureDeletesScoreAndRequiresRotation(t *testing.T) {
	departures := map[string]func(*fixture, person){
		"removal": func(f *fixture, member person) { f.remove(member).RequireSuccess() },
		"leaving": func(_ *fixture, member person) {
			member.Send(http.MethodDelete, "/household/membership", nil).RequireSuccess()
		},
		"account deletion": func(_ *fixture, member person) { member.Send(http.MethodDelete, "/account", nil).RequireSuccess() },
	}
	for name, depart := range departures {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			alex := f.addMember("alex")
			alex.shareScore()

			depart(f, alex)

			assert.Zero(t, f.CountRows("shared_scores"))
			assert.True(t, f.organiser.getHousehold().IsRotationDue)
		})
	}
}

func TestSharingIsOffAfterRejoining(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")
	alex.shareScore()
	f.remove(alex).RequireSuccess()

	alex.accept(f.createInvite(), true).RequireSuccess()

	assert.False(t, alex.GetOverview().Profiles[0].ShareScore)
}

func TestRotationDeliversEnvelopeAndClearsFlag(t *testing.T) {
	f := newFixture(t)
	alex := f.addMember("alex")
	f.remove(f.addMember("jo")).RequireSuccess()

	f.createKey(2, api.KeyEnvelope{ProfileID: alex.profileID, Ciphertext: []byte("envelope")}).RequireSuccess()

	household := alex.getHousehold()
	assert.EqualValues(t, "envelope", *household.KeyEnvelope)
	assert.False(t, household.IsRotationDue)
}

func TestRotationRevokesOpenInvites(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite()

	f.createKey(2).RequireSuccess()

	f.createPerson("alex").accept(invite, true).RequireProblem(api.ProblemCodeInviteRevoked)
}

func TestScoreUnderPreviousKeyIsRefused(t *testing.T) {
	f := newFixture(t)
	f.organiser.setSharing(true).RequireSuccess()

	f.createKey(2).RequireSuccess()

	f.organiser.saveScore().RequireProblem(api.ProblemCodeKeyVersionStale)
}

func TestKeyVersionIsCreatedOnce(t *testing.T) {
	f := newFixture(t)

	f.createKey(1).RequireProblem(api.ProblemCodeKeyVersionStale)
}

func TestRotationDeletesScoresThatPreviousKeyOpens(t *testing.T) {
	f := newFixture(t)
	f.organiser.shareScore()

	f.createKey(2).RequireSuccess()

	assert.Zero(t, f.CountRows("shared_scores"))
}
