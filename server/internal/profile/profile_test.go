package profile_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

const signInAddress = "ann@example.com"

var managedInput = api.ProfileInput{DisplayName: "Dad", IsAdult: true, Managed: true}

func saveProfile(client *testserver.Client, profileID uuid.UUID, input api.ProfileInput) *testserver.Response {
	return client.Send(http.MethodPut, "/profiles/"+profileID.String(), input)
}

func addEmail(client *testserver.Client, profileID uuid.UUID, address string) *testserver.Response {
	return client.Send(http.MethodPost, "/profiles/"+profileID.String()+"/emails", api.EmailInput{Address: address})
}

func addManagedProfilesSimultaneously(client *testserver.Client) map[api.ProblemCode]int {
	return testserver.SendSimultaneously(20, func(int) *testserver.Response { return saveProfile(client, uuid.New(), managedInput) })
}

func TestSavingAProfileAgainUpdatesIt(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)
	profileID := client.AddManagedProfile("Dad")

	saveProfile(client, profileID, api.ProfileInput{DisplayName: " Zoë \n Lee ", IsAdult: false, Managed: true}).RequireSuccess()

	profiles := client.GetOverview().Profiles
	require.Len(t, profiles, 1)
	require.Equal(t, "Zoë Lee", profiles[0].DisplayName)
	require.False(t, profiles[0].IsAdult)
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)

	refusal := saveProfile(client, uuid.New(), api.ProfileInput{DisplayName: "  "}).RequireProblem(api.ProblemCodeInvalidRequest)

	require.Equal(t, "displayName", *refusal.Field)
}

func TestUserHasOneOwnProfile(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)
	client.AddOwnProfile("Ann")

	saveProfile(client, uuid.New(), api.ProfileInput{DisplayName: "Ann"}).RequireProblem(api.ProblemCodeOwnProfileExists)
}

func TestOwnProfileCannotBecomeManaged(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)

	saveProfile(client, client.AddOwnProfile("Ann"), managedInput).RequireProblem(api.ProblemCodeInvalidRequest)
}

func TestSimultaneousRequestsCannotPassSixFreeProfiles(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)
	client.AddOwnProfile("Ann")

	counts := addManagedProfilesSimultaneously(client)

	require.Equal(t, map[api.ProblemCode]int{"": 5, api.ProblemCodeProfileLimitReached: 15}, counts)
}

func TestPlanLimitIsItsSeatCount(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignInWithPlan(signInAddress, api.SubscriptionTierExtended)
	client.AddOwnProfile("Ann")

	addManagedProfilesSimultaneously(client)

	overview := client.GetOverview()
	require.Equal(t, 10, overview.ProfileLimit)
	require.Len(t, overview.Profiles, 10)
}

func TestAllSixFreeProfilesCanBeManaged(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)

	require.Equal(t, 6, addManagedProfilesSimultaneously(client)[""])
}

func TestOrganiserCanRegisterTheirOwnProfileAtTheLimit(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignInWithPlan(signInAddress, api.SubscriptionTierHousehold)
	addManagedProfilesSimultaneously(client)

	ownID := client.AddOwnProfile("Ann")

	profiles := client.GetOverview().Profiles
	require.Len(t, profiles, 6)
	require.Equal(t, ownID, profiles[0].ID)
}

func TestDeletingAProfileDeletesItsEmails(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignIn(signInAddress)
	profileID := client.AddManagedProfile("Dad")
	client.AddEmail(profileID, "dad@example.com")

	client.Send(http.MethodDelete, "/profiles/"+profileID.String(), nil).RequireSuccess()

	require.Zero(t, s.CountRows("watched_emails"))
}

func TestOwnProfileCannotBeDeletedWhileOnAPlan(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignInWithPlan(signInAddress, api.SubscriptionTierSingle)

	client.Send(http.MethodDelete, "/profiles/"+client.AddOwnProfile("Ann").String(), nil).RequireProblem(api.ProblemCodeOwnProfileHasSeat)
}

func TestSimultaneousRequestsCannotPassThreeEmails(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)
	profileID := client.AddOwnProfile("Ann")

	counts := testserver.SendSimultaneously(20, func(index int) *testserver.Response {
		return addEmail(client, profileID, fmt.Sprintf("ann+%d@example.com", index))
	})

	require.Equal(t, map[api.ProblemCode]int{"": 3, api.ProblemCodeEmailLimitReached: 17}, counts)
}

func TestNormalisedDuplicateIsRefusedOnAnyProfile(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)
	client.AddEmail(client.AddOwnProfile("Ann"), "home@example.com")

	addEmail(client, client.AddManagedProfile("Dad"), " HOME@example.com").RequireProblem(api.ProblemCodeDuplicateEmail)
}

func TestOnlyTheSignInAddressStartsVerified(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(signInAddress)
	profileID := client.AddOwnProfile("Ann")

	require.True(t, testserver.Decode[api.AddedEmail](addEmail(client, profileID, "Ann@example.com")).Verified)
	require.False(t, testserver.Decode[api.AddedEmail](addEmail(client, profileID, "ann+shop@example.com")).Verified)
}
