package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/secret"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

const address = "ann@example.com"

func TestOnlyTheExpectedOperationsArePublic(t *testing.T) {
	var paths []string
	for _, operation := range listOperations(t) {
		if operation.isPublic() {
			paths = append(paths, operation.path)
		}
	}

	require.ElementsMatch(t, []string{
		"/health", "/ready", "/auth/code", "/auth/verify", "/store-notifications/apple", "/store-notifications/google",
		"/address-owner/{token}", "/address-owner/{token}/confirm", "/address-owner/{token}/stop",
	}, paths)
}

func TestEveryOtherOperationRefusesABadToken(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	expired := s.SignIn(address)
	s.Clock.Advance(90 * clock.Day)
	revoked := s.SignIn(address)
	revoked.Send(http.MethodDelete, "/session", nil).RequireSuccess()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(s.SignIn(address).Token, &claims)
	require.NoError(t, err)
	wrongKey, err := secret.Key("another key").SignToken(claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	client := s.NewClient()
	for name, token := range map[string]string{"missing": "", "expired": expired.Token, "revoked": revoked.Token, "wrong key": wrongKey, "unsigned": unsigned} {
		client.Token = token
		for _, operation := range listOperations(t) {
			if !operation.isPublic() {
				response := client.Send(operation.method, operation.getPath(nil), operation.newValidBody(t))
				assert.Equal(t, api.ProblemCodeUnauthenticated, response.GetProblemCode(), "%s token for %s", name, operation.OperationID)
			}
		}
	}
}

func TestEveryOperationRefusesAnotherUsersIDs(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	s.Breaches.AddBreach(fake.NewBreach("Acme"), "dad@example.com")
	owner := s.SignInWithPlan(address, api.SubscriptionTierHousehold)
	profileID := owner.AddManagedProfile("Dad")
	emailID := owner.AddEmail(profileID, "dad@example.com")
	owner.CheckEmail(emailID).RequireSuccess()
	before := owner.GetOverview()
	ids := map[string]uuid.UUID{"profileId": profileID, "emailId": emailID, "alertId": before.Alerts[0].ID}
	other := s.SignInWithPlan("bob@example.com", api.SubscriptionTierHousehold)

	for _, operation := range listOperations(t) {
		if strings.Contains(operation.path, "Id}") {
			response := other.Send(operation.method, operation.getPath(ids), operation.newValidBody(t))
			assert.Equal(t, api.ProblemCodeNotFound, response.GetProblemCode(), operation.OperationID)
		}
	}
	other.Send(http.MethodPatch, "/alerts", api.AlertStateChange{AlertIds: []uuid.UUID{ids["alertId"]}, State: api.AlertStateHandled}).
		RequireProblem(api.ProblemCodeNotFound)

	require.Equal(t, before, owner.GetOverview())
	require.Empty(t, other.GetOverview().Alerts)
}

func TestDatabaseFailureIsNotReportedAsABadToken(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignIn(address)
	require.NoError(t, database.Close(s.DB))

	require.GreaterOrEqual(t, client.Send(http.MethodGet, "/overview", nil).Status, http.StatusInternalServerError)
}

func TestServerWithoutItsDatabaseIsHealthyButNotReady(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	s.NewClient().Send(http.MethodGet, "/ready", nil).RequireSuccess()

	require.NoError(t, database.Close(s.DB))

	s.NewClient().Send(http.MethodGet, "/health", nil).RequireSuccess()
	s.NewClient().Send(http.MethodGet, "/ready", nil).RequireProblem(api.ProblemCodeUnavailable)
}
