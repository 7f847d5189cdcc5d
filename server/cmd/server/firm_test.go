package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/firm"
)

func TestDefaultSettingsLeaveEveryFirmSourceUnconfigured(t *testing.T) {
	config, err := env.ParseAsWithOptions[firmConfig](env.Options{Environment: map[string]string{}})
	require.NoError(t, err)

	dependencies, err := newFirmDependencies(config, slog.New(slog.DiscardHandler))

	require.NoError(t, err)
	assert.Equal(t, firm.Dependencies{
		Register: firm.UnconfiguredRegister{}, WarningArchive: firm.UnconfiguredRegister{}, Companies: firm.UnconfiguredRegister{},
		WarningFeed: firm.UnconfiguredFeed{}, Domains: firm.UnconfiguredDomainSource{},
	}, dependencies)
}

func TestRegisterKeyWithoutEmailIsRefused(t *testing.T) {
	_, err := newFirmDependencies(firmConfig{RegisterKey: "key"}, slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "FCA_REGISTER_EMAIL")
}

func TestEachFirmSourceUsesItsConfiguredURL(t *testing.T) {
	paths := make(chan string, 1)
	provider := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { paths <- r.URL.Path }))
	defer provider.Close()
	dependencies, err := newFirmDependencies(firmConfig{
		RegisterURL: provider.URL + "/register", RegisterEmail: "ops@example.com", RegisterKey: "key",
		CompaniesHouseURL: provider.URL + "/companies", CompaniesHouseKey: "key",
		WarningFeedURL: provider.URL + "/feed", RDAPBootstrapURL: provider.URL + "/bootstrap",
	}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)

	_, _ = dependencies.Register.Lookup(t.Context(), "999001")
	assert.Equal(t, "/register/Firm/999001", <-paths)
	_, _ = dependencies.Companies.Lookup(t.Context(), "09990001")
	assert.Equal(t, "/companies/company/09990001", <-paths)
	_, _ = dependencies.WarningFeed.ListWarnings(t.Context())
	assert.Equal(t, "/feed", <-paths)
	_, _ = dependencies.Domains.Lookup(t.Context(), "acme.example")
	assert.Equal(t, "/bootstrap", <-paths)
}
