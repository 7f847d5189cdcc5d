package household_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

var sealedKey = []byte("sealed household key")

// fixture is a household plan whose organiser has created key version 1.
type fixture struct {
	*testserver.Server
	organiser   person
	inviteCount int
}

type person struct {
	*testserver.Client
	profileID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t)
	client := server.SignInWithPlan("sam@example.com", api.SubscriptionTierHousehold)
	f := &fixture{Server: server, organiser: person{client, client.AddOwnProfile("Sam")}}
	f.createKey(1).RequireSuccess()
	return f
}

func (f *fixture) createKey(keyVersion int, envelopes ...api.KeyEnvelope) *testserver.Response {
	keys := api.HouseholdKeys{KeyVersion: keyVersion, KeyCheck: []byte("check"), IsNewKey: true, Envelopes: append([]api.KeyEnvelope{}, envelopes...)}
	return f.organiser.Send(http.MethodPut, "/household/keys", keys)
}

func (f *fixture) sendInvite(sender person, reconnectProfileID *uuid.UUID) *testserver.Response {
	f.inviteCount++
	return sender.Send(http.MethodPost, "/household/invites", api.InviteInput{
		LookupCode:         fmt.Sprintf("%08d", f.inviteCount),
		SealedKey:          sealedKey,
		KeyVersion:         1,
		ReconnectProfileID: reconnectProfileID,
	})
}

func (f *fixture) createInvite() api.Invite {
	return testserver.Decode[api.Invite](f.sendInvite(f.organiser, nil))
}

func (f *fixture) createPerson(name string) person {
	client := f.SignIn(name + "@example.com")
	return person{client, client.AddOwnProfile(name)}
}

func (f *fixture) addMember(name string) person {
	member := f.createPerson(name)
	member.accept(f.createInvite(), true).RequireSuccess()
	return member
}

func (f *fixture) remove(member person) *testserver.Response {
	return f.organiser.Send(http.MethodDelete, "/household/members/"+member.profileID.String(), nil)
}

func (p person) lookUp(lookupCode string) *testserver.Response {
	return p.Send(http.MethodPost, "/invites/lookup", api.InviteLookup{LookupCode: lookupCode})
}

func (p person) accept(invite api.Invite, isAdult bool) *testserver.Response {
	acceptance := api.InviteAcceptance{LookupCode: invite.LookupCode, IsAdult: isAdult, SealedPublicKey: []byte("public key")}
	return p.Send(http.MethodPost, "/invites/accept", acceptance)
}

func (p person) getHousehold() api.Household {
	return testserver.Decode[api.Household](p.Send(http.MethodGet, "/household", nil))
}

func (p person) setSharing(enabled bool) *testserver.Response {
	return p.Send(http.MethodPut, "/household/score-sharing", api.ScoreSharing{Enabled: enabled})
}

func (p person) saveScore() *testserver.Response {
	return p.Send(http.MethodPut, "/household/score", api.SharedScoreInput{Ciphertext: []byte("encrypted score"), KeyVersion: 1})
}

func (p person) shareScore() {
	p.setSharing(true).RequireSuccess()
	p.saveScore().RequireSuccess()
}
