//go:build faults

// Package faults breaks the production binary's database and providers under load. It takes minutes and starts
// PostgreSQL clusters of its own, so it runs only with: go test -tags faults -v ./test/faults
package faults

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/fixture"
	"hearthwatch/server/test/testdb"
	"hearthwatch/server/test/testprocess"
	"hearthwatch/server/test/testserver"
)

// maxStalledRequestDuration is the server's request timeout.
const maxStalledRequestDuration = 15 * time.Second

type faultFixture struct {
	*testprocess.Providers
	binary  string
	cluster *cluster
	db      *gorm.DB
}

func newFaultFixture(t *testing.T) faultFixture {
	t.Parallel()
	cluster := startCluster(t)
	return faultFixture{Providers: testprocess.StartProviders(t, cluster.url), binary: testprocess.Build(t), cluster: cluster, db: testdb.Open(t, cluster.url)}
}

func (f faultFixture) startServer(t *testing.T) *testprocess.Process {
	return testprocess.Start(t, f.binary, f.Environment)
}

func (f faultFixture) seedBreachedWatcher(t *testing.T) {
	require.NoError(t, fixture.SeedWatchers(f.db, 1, 1, time.Now()))
	f.Breaches.AddBreach(fake.NewBreach("Acme"), fixture.GetSeededAddress(1))
}

// waitForJobs waits until count queued jobs match condition.
func (f faultFixture) waitForJobs(t *testing.T, count int64, condition string) {
	testprocess.WaitUntil(t, condition, func() bool {
		var matchCount int64
		return f.db.Table("river_job").Where(condition).Count(&matchCount).Error == nil && matchCount == count
	})
}

func (f faultFixture) setDeliveriesStalled(isStalled bool) {
	f.SetStalled(testprocess.SMTP, isStalled)
	f.SetStalled(testprocess.Push, isStalled)
}

func (f faultFixture) waitForDeliveries(t *testing.T) {
	testprocess.WaitUntil(t, "the push and the mail arrive", func() bool {
		return len(f.Pushes.GetPushes()) > 0 && len(f.Mailbox.GetMessagesTo(fixture.GetSeededAddress(1))) > 0
	})
}

func TestDatabaseRestartsLoseNoAcknowledgedWrite(t *testing.T) {
	f := newFaultFixture(t)
	process := f.startServer(t)
	load := startLoad(t, process, f.Providers)

	for _, mode := range []string{"fast", "immediate", "fast", "immediate"} {
		f.cluster.restart(mode)
		load.waitForSuccesses()
	}

	for line := range strings.Lines(process.GetLog()) {
		require.NotContains(t, line, `"status":500`)
	}
	load.finish(api.ProblemCodeUnavailable)
	process.Stop()
}

func TestStalledDeliveriesArriveAfterADatabaseCrash(t *testing.T) {
	f := newFaultFixture(t)
	f.seedBreachedWatcher(t)
	f.setDeliveriesStalled(true)
	f.startServer(t)
	f.waitForJobs(t, 2, "errors IS NOT NULL")

	f.cluster.restart("immediate")
	f.setDeliveriesStalled(false)

	f.waitForDeliveries(t)
}

func TestDeliveriesOfAKilledReplicaAreRescued(t *testing.T) {
	f := newFaultFixture(t)
	f.seedBreachedWatcher(t)
	f.setDeliveriesStalled(true)
	killed := f.startServer(t)
	f.waitForJobs(t, 2, "state = 'running'")
	killed.Kill()
	killedAt := time.Now()

	f.setDeliveriesStalled(false)
	f.startServer(t)

	f.waitForDeliveries(t)
	t.Logf("rescued after %s", time.Since(killedAt).Round(time.Second))
}

func TestStalledProvidersFailClearlyAndRecover(t *testing.T) {
	f := newFaultFixture(t)
	f.addFirmRegisters()
	f.addGooglePlay(t)
	process := f.startServer(t)
	client := process.SignIn(f.Providers, "ann@example.com")
	emailID := client.AddEmail(client.AddOwnProfile("Ann"), "ann@example.com")
	load := startLoad(t, process, f.Providers)

	getSearchStatus := func(source api.FirmSourceName, query string) func() string {
		return func() string {
			sources := testserver.Decode[api.FirmSearchResult](client.Send(http.MethodPost, "/firms/search", api.FirmSearchRequest{Query: query})).Sources
			return string(sources[slices.IndexFunc(sources, func(result api.FirmSourceResult) bool { return result.Source == source })].Status)
		}
	}
	getCode := func(path string, body any) func() string {
		return func() string { return string(client.Send(http.MethodPost, path, body).GetProblemCode()) }
	}
	for _, test := range []struct {
		provider           string
		send               func() string
		stalled, recovered string
	}{
		{testprocess.SMTP, getCode("/auth/code", api.CodeRequest{Email: "bob@example.com"}), "mailUnavailable", ""},
		{testprocess.HIBP, getCode("/emails/"+emailID.String()+"/checks", nil), "providerUnavailable", ""},
		{"fca", getSearchStatus(api.FirmSourceNameFcaRegister, "Acme"), "timeout", "noMatch"},
		{"companies", getSearchStatus(api.FirmSourceNameCompaniesHouse, "Bolt"), "timeout", "noMatch"},
		{"google", getCode("/subscription/purchases", api.Purchase{Store: api.StoreGooglePlay, PurchaseToken: "unknown"}), "providerUnavailable", "purchaseInvalid"},
	} {
		f.SetStalled(test.provider, true)
		start := time.Now()
		require.Equal(t, test.stalled, test.send(), test.provider)
		require.Less(t, time.Since(start), maxStalledRequestDuration, test.provider)
		t.Logf("%s: %s after %s", test.provider, test.stalled, time.Since(start).Round(100*time.Millisecond))

		f.SetStalled(test.provider, false)
		// A client can merge a new request with one that is still stalled, so the first attempt may fail too.
		require.Eventually(t, func() bool { return test.send() == test.recovered }, 10*time.Second, time.Second, test.provider)
	}
	load.finish()
}

func replyWith(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_, _ = io.WriteString(writer, body)
	}
}

// addFirmRegisters adds an FCA register and a Companies House that know no firm.
func (f faultFixture) addFirmRegisters() {
	f.Environment["FCA_REGISTER_URL"] = f.Mount("fca", replyWith(`{"Status":"FSR-API-04-01-11","ResultInfo":null,"Data":null}`))
	f.Environment["FCA_REGISTER_EMAIL"], f.Environment["FCA_REGISTER_KEY"] = "operator@example.com", "key"
	f.Environment["COMPANIES_HOUSE_URL"] = f.Mount("companies", replyWith(`{"total_results":0,"items":[]}`))
	f.Environment["COMPANIES_HOUSE_KEY"] = "key"
}

// addGooglePlay adds a Google Play that knows no purchase.
func (f faultFixture) addGooglePlay(t *testing.T) {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	account, err := json.Marshal(map[string]string{
		"client_email": "server@example.com",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    f.Mount("oauth", replyWith(`{"access_token":"token","token_type":"Bearer","expires_in":3600}`)) + "/token",
	})
	require.NoError(t, err)
	accountPath := filepath.Join(t.TempDir(), "account.json")
	require.NoError(t, os.WriteFile(accountPath, account, 0o600))

	f.Environment["GOOGLE_PLAY_URL"] = f.Mount("google", http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadRequest)
		_, _ = io.WriteString(writer, `{"error":{"code":400,"message":"Invalid Value"}}`)
	}))
	f.Environment["GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"] = accountPath
	f.Environment["GOOGLE_PLAY_PACKAGE_NAME"], f.Environment["GOOGLE_PLAY_NOTIFICATION_SECRET"] = "uk.example.app", "secret"
}
