package main

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"
)

// readConfigWith parses the required settings and overrides. It contacts nothing.
func readConfigWith(overrides map[string]string) (config, error) {
	environment := map[string]string{
		"PUBLIC_URL":   "https://hearthwatch.example",
		"DATABASE_URL": "postgres://database.example/hearthwatch",
		"SECRET_KEY":   "secret",
		"SMTP_HOST":    "smtp.example",
		"SMTP_FROM":    "hello@hearthwatch.example",
		"HIBP_KEY":     "key",
	}
	maps.Copy(environment, overrides)
	return readConfig(environment)
}

func TestPublicURLMustUseHTTPS(t *testing.T) {
	for _, publicURL := range []string{"http://hearthwatch.example", "hearthwatch.example"} {
		_, err := readConfigWith(map[string]string{"PUBLIC_URL": publicURL})

		require.ErrorContains(t, err, "PUBLIC_URL", publicURL)
	}
}

func TestTrustedProxiesCanHaveSpacesAfterCommas(t *testing.T) {
	parsed, err := readConfigWith(map[string]string{"TRUSTED_PROXIES": "192.0.2.1, 198.51.100.0/24"})

	require.NoError(t, err)
	require.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, parsed.TrustedProxies)
}

func TestIOSPushTopicDefaultsToTheBundleID(t *testing.T) {
	parsed, err := readConfigWith(nil)

	require.NoError(t, err)
	require.Equal(t, "uk.hearthwatch.app", parsed.Push.Topic)
}
