package breach_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

func newAlertFixture(t *testing.T) (f checkFixture, alertID uuid.UUID) {
	f = newCheckFixture(t)
	f.client.CheckEmail(f.emailID).RequireSuccess()
	return f, f.client.GetOverview().Alerts[0].ID
}

func (f checkFixture) setAlertState(state api.AlertState, alertIDs ...uuid.UUID) *testserver.Response {
	return f.client.Send(http.MethodPatch, "/alerts", api.AlertStateChange{AlertIds: alertIDs, State: state})
}

func TestHandlingAnAlertCanBeUndone(t *testing.T) {
	t.Parallel()
	f, alertID := newAlertFixture(t)

	for _, state := range []api.AlertState{api.AlertStateHandled, api.AlertStateSeen} {
		f.setAlertState(state, alertID).RequireSuccess()

		require.Equal(t, state, f.client.GetOverview().Alerts[0].State)
	}
}

func TestRepeatedAlertIDIsAccepted(t *testing.T) {
	t.Parallel()
	f, alertID := newAlertFixture(t)

	f.setAlertState(api.AlertStateSeen, alertID, alertID).RequireSuccess()
}

func TestUnknownAlertIDChangesNoAlert(t *testing.T) {
	t.Parallel()
	f, alertID := newAlertFixture(t)

	f.setAlertState(api.AlertStateHandled, alertID, uuid.New()).RequireProblem(api.ProblemCodeNotFound)

	require.Equal(t, api.AlertStateNew, f.client.GetOverview().Alerts[0].State)
}

func TestDeletedAlertIsHiddenButStillCounted(t *testing.T) {
	t.Parallel()
	f, alertID := newAlertFixture(t)

	f.client.Send(http.MethodDelete, "/alerts/"+alertID.String(), nil).RequireSuccess()

	overview := f.client.GetOverview()
	require.Empty(t, overview.Alerts)
	require.Empty(t, overview.Breaches)
	require.Equal(t, 1, f.getEmail().BreachCount)
}
