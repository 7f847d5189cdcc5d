package server_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

var malformedBodies = []string{"", "null", "[]", "1", `"text"`, "{", "{}", "\xff\xfe", strings.Repeat("[", 100_000)}

// hostileValues replace one property at a time. A few are valid for some properties, and reach the handler.
var hostileValues = []any{
	nil, true, -1, 0.5, 1e30, "", " ", "a\x00b", "'; DROP TABLE users; --", "💥", "@name ?", uuid.Nil.String(),
	"0000-01-01T00:00:00+23:59", strings.Repeat("a", 2048), strings.Repeat("a", 150_000), []any{}, []any{nil}, []any{"x"}, map[string]any{},
}

func TestEveryOperationRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(address)

	for _, operation := range listOperations(t) {
		if operation.getBodySchema() == nil {
			continue
		}
		for _, body := range malformedBodies {
			response := client.Send(operation.method, operation.getPath(nil), body)
			assert.Equal(t, api.ProblemCodeInvalidRequest, response.GetProblemCode(), "%s with %.20q", operation.OperationID, body)
		}
	}
}

func TestNoPropertyValueCausesAServerError(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.SignInWithPlan(address, api.SubscriptionTierHousehold)
	client.AddOwnProfile("Ann")
	ids := map[string]uuid.UUID{"profileId": client.AddManagedProfile("Dad")}

	for _, operation := range listOperations(t) {
		valid, _ := operation.newValidBody(t).(map[string]any)
		for property := range valid {
			require.NoError(t, s.DB.Exec("DELETE FROM rate_limits").Error)
			for _, value := range hostileValues {
				body := maps.Clone(valid)
				body[property] = value
				response := client.Send(operation.method, operation.getPath(ids), body)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s = %.20v", operation.OperationID, property, value)
			}
		}
	}
	client.GetOverview()
}

func TestNoPathParameterCausesAServerError(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignInWithPlan(address, api.SubscriptionTierHousehold)

	for _, operation := range listOperations(t) {
		if !pathParameterPattern.MatchString(operation.path) {
			continue
		}
		for _, value := range []string{"1", "%00", "%ff", uuid.Nil.String(), strings.Repeat("a", 5000)} {
			response := client.Send(operation.method, pathParameterPattern.ReplaceAllString(operation.path, value), operation.newValidBody(t))
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, response.Status, "%s with %.20s", operation.OperationID, value)
		}
	}
}

func TestSchemaProblemNamesTheFieldButNotItsValue(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewClient().Send(http.MethodPost, "/auth/verify", api.CodeVerification{Email: address, Code: "private"})

	require.Equal(t, "code", *response.RequireProblem(api.ProblemCodeInvalidRequest).Field)
	require.NotContains(t, response.Body, "private")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(address)

	for _, path := range []string{"/auth/code", "/firms/search"} {
		client.Send(http.MethodPost, path, strings.Repeat(" ", 300<<10)).RequireProblem(api.ProblemCodeBodyTooLarge)
	}
}

func TestUnknownPathIsAProblem(t *testing.T) {
	t.Parallel()

	testserver.New(t).NewClient().Send(http.MethodGet, "/unknown", nil).RequireProblem(api.ProblemCodeNotFound)
}
