package watch_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/watch"
	"hearthwatch/server/test/fixture"
	"hearthwatch/server/test/testserver"
)

const ownerAddress = "o'neill&co@example.com"

// ownerFixture is a watcher who has asked the owner of ownerAddress to confirm it.
type ownerFixture struct {
	*testserver.Server
	ann     watcher
	emailID uuid.UUID
	path    string
}

func newOwnerFixture(t *testing.T) ownerFixture {
	s, ann := newWatchFixture(t)
	f := ownerFixture{Server: s, ann: ann, emailID: ann.AddEmail(ann.profileID, ownerAddress)}
	sendVerification(ann.Client, f.emailID).RequireSuccess()
	f.path = regexp.MustCompile(`/address-owner/\S+`).FindString(s.Mailbox.GetMessagesTo(ownerAddress)[0].Body)
	return f
}

func sendVerification(client *testserver.Client, emailID uuid.UUID) *testserver.Response {
	return client.Send(http.MethodPost, "/emails/"+emailID.String()+"/verification", nil)
}

func (f ownerFixture) openPage() *testserver.Response {
	return f.NewClient().Send(http.MethodGet, f.path, nil)
}

// pressButton submits a form, and follows its redirect as a browser does.
func (f ownerFixture) pressButton(action string) *testserver.Response {
	response := f.NewClient().Send(http.MethodPost, f.path+"/"+action, nil)
	if response.Status == http.StatusSeeOther {
		return f.openPage()
	}
	return response
}

func (f ownerFixture) isWatched() bool {
	lookupCount := f.Breaches.GetLookupCount(ownerAddress)
	f.RunJob(watch.DailyJob)
	return f.Breaches.GetLookupCount(ownerAddress) > lookupCount
}

func TestVerificationMailNamesWhoAsked(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)

	require.Contains(t, f.Mailbox.GetMessagesTo(ownerAddress)[0].Body, address+" has asked")
}

func TestOpeningThePageDoesNotConfirm(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)

	require.Contains(t, f.openPage().Body, "Yes, watch this address")
	require.False(t, f.isWatched())
}

func TestPageEscapesTheAddress(t *testing.T) {
	t.Parallel()

	require.Contains(t, newOwnerFixture(t).openPage().Body, "o&#39;neill&amp;co@example.com")
}

func TestConfirmingStartsWatch(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)

	require.Contains(t, f.pressButton("confirm").Body, "You have agreed to Watch")
	require.True(t, f.isWatched())
}

func TestFormsRedirectToThePage(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)

	for _, action := range []string{"confirm", "stop"} {
		response := f.NewClient().Send(http.MethodPost, f.path+"/"+action, nil)

		require.Equal(t, http.StatusSeeOther, response.Status)
		require.Equal(t, fixture.PublicURL+f.path, response.Header.Get("Location"))
	}
}

func TestLinkCannotConfirmAfterSevenDays(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)
	f.Clock.Advance(7 * clock.Day)

	require.Contains(t, f.pressButton("confirm").Body, "more than 7 days old")
	require.False(t, f.isWatched())
}

func TestLinkStopsWatchAfterSevenDays(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)
	f.pressButton("confirm").RequireSuccess()
	f.Clock.Advance(30 * clock.Day)

	require.Contains(t, f.pressButton("stop").Body, "This address is not being watched")
	require.False(t, f.isWatched())
	require.NotNil(t, f.ann.GetOverview().Profiles[0].Emails[1].StoppedAt)
}

func TestLinkDoesNotConfirmAnAddressThatWasDeletedAndAddedAgain(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)
	f.ann.Send(http.MethodDelete, "/emails/"+f.emailID.String(), nil).RequireSuccess()
	f.ann.AddEmail(f.ann.profileID, ownerAddress)

	require.Equal(t, http.StatusNotFound, f.pressButton("confirm").Status)
	require.False(t, f.isWatched())
}

func TestAlteredLinkIsRefused(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)
	f.path = f.path[:len(f.path)-4]

	for _, response := range []*testserver.Response{f.openPage(), f.pressButton("confirm"), f.pressButton("stop")} {
		require.Equal(t, http.StatusNotFound, response.Status)
	}
}

func TestLinkIsNotASessionToken(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)
	client := f.NewClient()
	client.Token = f.path[len("/address-owner/"):]

	client.Send(http.MethodGet, "/overview", nil).RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestAnAddressGetsThreeVerificationMailsADay(t *testing.T) {
	t.Parallel()
	f := newOwnerFixture(t)
	sendVerification(f.ann.Client, f.emailID).RequireSuccess()
	sendVerification(f.ann.Client, f.emailID).RequireSuccess()

	sendVerification(f.ann.Client, f.emailID).RequireProblem(api.ProblemCodeRateLimited)
}

func TestVerificationMailNeedsAPlan(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).SignIn(address)

	sendVerification(client, client.AddEmail(client.AddOwnProfile("Ann"), ownerAddress)).RequireProblem(api.ProblemCodePlanRequired)
}
