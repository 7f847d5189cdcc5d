package account_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

const (
	address    = "sam@example.com"
	newAddress = "sam.new@example.com"
)

// addWatchedUser returns the organiser of a plan with a push token and Watch on for address.
func addWatchedUser(s *testserver.Server) *testserver.Client {
	client := s.SignInWithPlan(address, api.SubscriptionTierHousehold)
	client.Send(http.MethodPut, "/session/push-token", api.PushToken{Platform: api.PushPlatformIos, Token: "token"}).RequireSuccess()
	profileID := client.AddOwnProfile("Sam")
	client.SetWatchConsent(profileID, true).RequireSuccess()
	s.Breaches.AddBreach(fake.NewBreach("Shop"), address)
	client.AddEmail(profileID, address)
	return client
}

func changeAddress(s *testserver.Server, client *testserver.Client) *testserver.Response {
	client.Send(http.MethodPost, "/account/email/code", api.CodeRequest{Email: " Sam.New@example.com"}).RequireSuccess()
	return client.Send(http.MethodPost, "/account/email/verify", api.CodeVerification{Email: newAddress, Code: s.GetLatestCode(newAddress)})
}

func TestRegionIsStored(t *testing.T) {
	client := testserver.New(t).SignIn(address)

	client.Send(http.MethodPatch, "/account", api.AccountUpdate{Region: api.RegionScotland}).RequireSuccess()

	assert.Equal(t, api.RegionScotland, *client.GetOverview().User.Region)
}

func TestNewAddressSignsInToSameAccount(t *testing.T) {
	s := testserver.New(t)
	client := s.SignIn(address)

	changeAddress(s, client).RequireSuccess()

	assert.Equal(t, client.User.ID, s.SignIn(newAddress).User.ID)
}

func TestAddressChangeNotifiesPreviousAddress(t *testing.T) {
	s := testserver.New(t)

	changeAddress(s, s.SignIn(address)).RequireSuccess()

	assert.Contains(t, s.Mailbox.GetMessagesTo(address)[0].Body, newAddress)
}

func TestAddressOfAnotherAccountIsRefused(t *testing.T) {
	s := testserver.New(t)
	s.SignIn(newAddress)

	changeAddress(s, s.SignIn(address)).RequireProblem(api.ProblemCodeEmailInUse)
}

func TestSignInCodeCannotChangeAddress(t *testing.T) {
	s := testserver.New(t)
	s.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: newAddress}).RequireSuccess()

	response := s.SignIn(address).Send(http.MethodPost, "/account/email/verify", api.CodeVerification{Email: newAddress, Code: s.GetLatestCode(newAddress)})

	response.RequireProblem(api.ProblemCodeCodeExpired)
}

func TestExportHoldsHiddenRecords(t *testing.T) {
	s := testserver.New(t)
	s.Breaches.AddBreach(fake.NewBreach("Shop"), address)
	client := s.SignIn(address)
	client.CheckEmail(client.AddEmail(client.AddOwnProfile("Sam"), address)).RequireSuccess()
	client.Send(http.MethodDelete, "/alerts/"+client.GetOverview().Alerts[0].ID.String(), nil).RequireSuccess()

	export := testserver.Decode[api.AccountExport](client.Send(http.MethodGet, "/account/export", nil))

	assert.Len(t, export.DeletedAlerts, 1)
	assert.Len(t, export.FreeCheckDates, 1)
	assert.Len(t, export.Sessions, 1)
}

func TestDeletionLeavesNoneOfTheUsersRows(t *testing.T) {
	s := testserver.New(t)
	client := addWatchedUser(s)
	client.AddManagedProfile("Nan")
	client.Send(http.MethodPut, "/household/keys", api.HouseholdKeys{KeyVersion: 1, KeyCheck: []byte("check"), IsNewKey: true, Envelopes: []api.KeyEnvelope{}}).RequireSuccess()
	client.Send(http.MethodPost, "/household/invites", api.InviteInput{LookupCode: "00000001", SealedKey: []byte("key"), KeyVersion: 1}).RequireSuccess()
	s.RunJob("watch-daily")

	client.Send(http.MethodDelete, "/account", nil).RequireSuccess()

	var tables []string
	require.NoError(t, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^(river|goose)'").Scan(&tables).Error)
	var tablesWithRows []string
	for _, table := range tables {
		if s.CountRows(table) > 0 {
			tablesWithRows = append(tablesWithRows, table)
		}
	}
	// These hold the catalogue, job times, expiring HMACs and the store's purchase; none refers to a user.
	assert.ElementsMatch(t, []string{"breaches", "job_runs", "rate_limits", "store_purchases"}, tablesWithRows)
	assert.Zero(t, s.CountRows("(SELECT FROM store_purchases WHERE user_id IS NOT NULL) AS owned"))
}

func TestWatchRunSendsNothingToAccountDeletedDuringLookup(t *testing.T) {
	s := testserver.New(t)
	client := addWatchedUser(s)
	s.Breaches.SetBeforeLookup(func(context.Context, string) error {
		if client.Send(http.MethodDelete, "/account", nil).Status != http.StatusNoContent {
			return errors.New("account deletion failed")
		}
		return nil
	})

	s.RunJob("watch-daily")
	s.DrainQueue()

	require.Equal(t, 1, s.Breaches.GetLookupCount(address))
	assert.Empty(t, s.Mailbox.GetMessagesTo(address))
	assert.Empty(t, s.Pushes.GetPushes())
}

func TestQueuedAlertIsNotSentToDeletedAccount(t *testing.T) {
	s := testserver.New(t)
	client := addWatchedUser(s)
	s.RunJob("watch-daily")
	require.Equal(t, 1, s.CountRows("notifications"))

	client.Send(http.MethodDelete, "/account", nil).RequireSuccess()
	s.DrainQueue()

	assert.Empty(t, s.Mailbox.GetMessagesTo(address))
	assert.Empty(t, s.Pushes.GetPushes())
}
