package firm_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

var apexWarning = firm.Warning{ID: "a", Title: "Apex", Contacts: []string{"apex.example"}, PublishedAt: time.Date(2026, time.July, 20, 0, 0, 0, 0, time.UTC)}

func pollFeed(app *testserver.Server, warnings ...firm.Warning) {
	app.Firms.WarningList.SetFeed(warnings...)
	app.RunJob(firm.PollJobName)
}

func listWarnings(client *testserver.Client) api.FirmWarningList {
	return testserver.Decode[api.FirmWarningList](client.Send(http.MethodGet, "/firm-warnings", nil))
}

func TestWarningsOutlastTheFeedAndAreListedNewestFirst(t *testing.T) {
	app, client := startServer(t)
	pollFeed(app, apexWarning)
	pollFeed(app, firm.Warning{ID: "b", Title: "Undated"})

	list := listWarnings(client)

	require.Len(t, list.Warnings, 2)
	assert.Equal(t, []string{"Undated", "Apex"}, []string{list.Warnings[0].Name, list.Warnings[1].Name})
	assert.NotNil(t, list.CheckedAt)
}

func TestWarningListHasNoTimeBeforeTheFirstPoll(t *testing.T) {
	_, client := startServer(t)

	assert.Equal(t, api.FirmWarningList{Warnings: []api.FirmWarning{}}, listWarnings(client))
}

func TestRevisedWarningReplacesItsEarlierVersion(t *testing.T) {
	app, client := startServer(t)
	pollFeed(app, apexWarning)
	revision := apexWarning
	revision.Contacts = []string{"apex-two.example"}

	pollFeed(app, revision)

	assert.Len(t, listWarnings(client).Warnings, 1)
	assert.Equal(t, api.FirmVerdictRisk, checkDomain(client, "apex-two.example").Verdict)
}

func TestStoredWarningMatchesWhileTheFCAIsUnreachable(t *testing.T) {
	app, client := startServer(t)
	pollFeed(app, apexWarning)
	app.Firms.WarningList.SetFailure(context.DeadlineExceeded)
	app.Clock.Advance(2 * time.Hour)

	result := checkDomain(client, "apex.example")

	assert.Equal(t, api.FirmVerdictRisk, result.Verdict)
	assert.Equal(t, api.FirmSourceStatusFound, getStatuses(result.Sources)["warningList"])
}

func TestFeedThatCannotBeReadCountsAsCurrentForOneHour(t *testing.T) {
	feed := fake.NewFirmSources(time.Now).WarningList
	app, client := startServer(t, func(dependencies *server.Dependencies) { dependencies.Firm.WarningFeed = feed })
	app.RunJob(firm.PollJobName)
	feed.SetFailure(context.DeadlineExceeded)

	app.Clock.Advance(55 * time.Minute)
	assert.Equal(t, api.FirmVerdictOk, checkNorthgate(client, "northgate.example").Verdict)

	app.Clock.Advance(6 * time.Minute)
	assert.Equal(t, api.FirmVerdictUnknown, checkNorthgate(client, "northgate.example").Verdict)
}

func TestCheckPollsAStaleFeedFirst(t *testing.T) {
	app, client := startServer(t)
	app.RunJob(firm.PollJobName)
	app.Firms.WarningList.SetFeed(apexWarning)
	app.Clock.Advance(2 * time.Hour)

	assert.Equal(t, api.FirmVerdictRisk, checkDomain(client, "apex.example").Verdict)
}

// blockingFeed answers only once the archive has been searched, and otherwise times out.
type blockingFeed struct{ archiveSearched chan struct{} }

func (f blockingFeed) ListWarnings(ctx context.Context) ([]firm.Warning, error) {
	select {
	case <-f.archiveSearched:
		return nil, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func (f blockingFeed) SearchWarnings(context.Context, string) (firm.Page[firm.Warning], error) {
	close(f.archiveSearched)
	return firm.Page[firm.Warning]{}, nil
}

func TestArchiveIsSearchedWithoutWaitingForTheFeed(t *testing.T) {
	feed := blockingFeed{archiveSearched: make(chan struct{})}
	_, client := startServer(t, func(dependencies *server.Dependencies) {
		dependencies.Firm.WarningFeed, dependencies.Firm.WarningArchive = feed, feed
	})

	result := checkDomain(client, "apex.example")

	assert.Equal(t, api.FirmSourceStatusNoMatch, getStatuses(result.Sources)["warningList"])
}
