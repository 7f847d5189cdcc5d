package subscription_test

import (
	"context"
	"testing"

	"github.com/riverqueue/river/rivertype"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/store"
)

func (f fixture) payWithoutAcknowledgement(status store.Status) string {
	return f.payStore(newTransaction(f.sam, "single.month"), func(p *store.Purchase) {
		p.NeedsAcknowledgement, p.Status = true, status
	})
}

func TestPaidPurchaseIsAcknowledged(t *testing.T) {
	f := newFixture(t)
	submitToken(f.sam, f.payWithoutAcknowledgement(store.StatusActive)).RequireSuccess()

	f.DrainQueue()

	purchase, err := f.AppStore.GetPurchase(t.Context(), store.Reference{ID: subscriptionID})
	require.NoError(t, err)
	assert.False(t, purchase.NeedsAcknowledgement)
}

func TestRepeatedSubmissionQueuesOneAcknowledgement(t *testing.T) {
	f := newFixture(t)
	token := f.payWithoutAcknowledgement(store.StatusActive)

	submitToken(f.sam, token).RequireSuccess()
	submitToken(f.sam, token).RequireSuccess()

	assert.Equal(t, 1, f.CountRows("river_job"))
}

func TestPendingPurchaseIsNotAcknowledged(t *testing.T) {
	f := newFixture(t)

	submitToken(f.sam, f.payWithoutAcknowledgement(store.StatusPending))

	assert.Zero(t, f.CountRows("river_job"))
}

func TestAcknowledgementAwaitsRetryDuringStoreOutage(t *testing.T) {
	f := newFixture(t)
	submitToken(f.sam, f.payWithoutAcknowledgement(store.StatusActive)).RequireSuccess()
	f.AppStore.SetError(context.DeadlineExceeded)

	f.DrainQueue()

	retryCount, err := f.App.Queue.CountJobs(t.Context(), rivertype.JobStateRetryable)
	require.NoError(t, err)
	assert.EqualValues(t, 1, retryCount)
}
