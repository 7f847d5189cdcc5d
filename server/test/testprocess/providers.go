package testprocess

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/dev/pushrecorder"
	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/fixture"
)

// The names of the providers that SetStalled knows, apart from those added with Mount.
const (
	SMTP = "smtp"
	HIBP = "hibp"
	Push = "push"
)

const stallPollInterval = 20 * time.Millisecond

// Providers are loopback servers for everything that the production binary calls.
type Providers struct {
	Mailbox  *fake.Mailbox
	Breaches *fake.BreachSource
	Pushes   *pushrecorder.Recorder
	// Environment configures a process. It sets every provider URL that has a default, so nothing leaves loopback.
	Environment map[string]string

	t       testing.TB
	url     string
	mux     *http.ServeMux
	stalled sync.Map
}

// StartProviders starts the servers, and returns the environment of a process that uses them and databaseURL.
func StartProviders(t testing.TB, databaseURL string) *Providers {
	p := &Providers{Mailbox: &fake.Mailbox{}, Breaches: fake.NewBreachSource(), Pushes: &pushrecorder.Recorder{}, t: t, mux: http.NewServeMux()}
	// Have I Been Pwned's catalogue is never empty.
	p.Breaches.AddBreach(fake.NewBreach("Unrelated"))
	httpServer := httptest.NewServer(p.mux)
	t.Cleanup(httpServer.Close)
	p.url = httpServer.URL
	relay, err := fake.StartSMTPServer(stallingSender{p})
	require.NoError(t, err)
	t.Cleanup(relay.Close)

	p.Environment = map[string]string{
		"ADDRESS":                  "127.0.0.1:0",
		"METRICS_ADDRESS":          "127.0.0.1:0",
		"PUBLIC_URL":               fixture.PublicURL,
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "8",
		"SECRET_KEY":               fixture.SecretKey,
		"SMTP_HOST":                relay.Config.Host,
		"SMTP_PORT":                strconv.Itoa(relay.Config.Port),
		"SMTP_FROM":                relay.Config.From,
		"HIBP_URL":                 p.Mount(HIBP, fake.NewHIBPHandler(p.Breaches)),
		"HIBP_KEY":                 "00000000000000000000000000000000",
		"HIBP_REQUESTS_PER_MINUTE": "12000",
		"PUSH_GATEWAY_URL":         p.Mount(Push, http.HandlerFunc(p.recordPush)),
	}
	for _, name := range []string{
		"FCA_REGISTER_URL", "FCA_WARNING_FEED_URL", "COMPANIES_HOUSE_URL", "RDAP_BOOTSTRAP_URL",
		"GOOGLE_PLAY_URL", "APP_STORE_PRODUCTION_URL", "APP_STORE_SANDBOX_URL",
	} {
		p.Environment[name] = p.url + "/absent"
	}
	return p
}

// Mount serves handler as the provider called name, and returns its base URL.
func (p *Providers) Mount(name string, handler http.Handler) string {
	p.mux.Handle("/"+name+"/", http.StripPrefix("/"+name, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if p.waitWhileStalled(name) {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	})))
	return p.url + "/" + name
}

// SetStalled makes a provider accept requests and not answer them, or recover. A stalled request has no effect.
func (p *Providers) SetStalled(name string, isStalled bool) {
	p.stalled.Store(name, isStalled)
}

func (p *Providers) waitWhileStalled(name string) (wasStalled bool) {
	for {
		if isStalled, _ := p.stalled.Load(name); isStalled != true {
			return wasStalled
		}
		wasStalled = true
		if (clock.System{}).Sleep(p.t.Context(), stallPollInterval) != nil {
			return true
		}
	}
}

// recordPush answers as Gorush does.
func (p *Providers) recordPush(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Notifications [1]struct {
			Tokens  [1]string
			Message string
		}
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	push := body.Notifications[0]
	_ = p.Pushes.Send(request.Context(), api.PushToken{Token: push.Tokens[0]}, push.Message)
	_, _ = io.WriteString(writer, `{"success":"ok","counts":1,"logs":[]}`)
}

type stallingSender struct {
	providers *Providers
}

func (s stallingSender) Send(ctx context.Context, message mail.Message) error {
	if s.providers.waitWhileStalled(SMTP) {
		return context.DeadlineExceeded
	}
	return s.providers.Mailbox.Send(ctx, message)
}
