package overview_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

func TestHouseholdKeyAppearsOnceTheOrganiserCreatesIt(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignInWithPlan("ann@example.com", api.SubscriptionTierHousehold)
	require.Nil(t, client.GetOverview().HouseholdKey)

	keys := api.HouseholdKeys{KeyVersion: 1, IsNewKey: true, KeyCheck: make([]byte, 16), Envelopes: []api.KeyEnvelope{}}
	client.Send(http.MethodPut, "/household/keys", keys).RequireSuccess()

	require.Equal(t, &api.HouseholdKeyStatus{KeyVersion: 1}, client.GetOverview().HouseholdKey)
}
