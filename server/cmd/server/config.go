package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/provider/gorush"
	"hearthwatch/server/internal/provider/hibp"
	"hearthwatch/server/internal/provider/smtp"
	"hearthwatch/server/internal/secret"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/internal/watch"
)

// minDatabaseConnections leaves connections for work while both Watch jobs hold or await their lock.
const minDatabaseConnections = 5

type config struct {
	Address                string   `env:"ADDRESS" envDefault:":8080"`
	MetricsAddress         string   `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	PublicURL              url.URL  `env:"PUBLIC_URL,required,notEmpty"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	DatabaseURL            string   `env:"DATABASE_URL,required,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	SecretKey              string   `env:"SECRET_KEY,required,notEmpty"`
	SMTP                   smtp.Config
	HIBP                   hibp.Config
	Push                   gorush.Config
	Subscription           subscriptionConfig
	Firm                   firmConfig
}

func readConfig(environment map[string]string) (config, error) {
	parsed, err := env.ParseAsWithOptions[config](env.Options{Environment: environment})
	for index, proxy := range parsed.TrustedProxies {
		parsed.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	switch {
	case err != nil:
		return parsed, fmt.Errorf("read configuration: %w", err)
	case parsed.PublicURL.Scheme != "https" || parsed.PublicURL.Host == "":
		return parsed, errors.New("PUBLIC_URL must be an absolute https URL, because the links in mail hold tokens")
	case parsed.DatabaseMaxConnections < minDatabaseConnections:
		return parsed, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d", minDatabaseConnections)
	case parsed.HIBP.RequestsPerMinute < 1:
		return parsed, errors.New("HIBP_REQUESTS_PER_MINUTE must be at least 1")
	}
	return parsed, nil
}

// newDependencies builds everything except the database.
func newDependencies(config config, logger *slog.Logger) (dependencies server.Dependencies, err error) {
	dependencies = server.Dependencies{
		Clock:          clock.System{},
		Logger:         logger,
		TrustedProxies: config.TrustedProxies,
		BreachSource:   hibp.New(config.HIBP),
		Watch: watch.Dependencies{
			PublicURL:               strings.TrimSuffix(config.PublicURL.String(), "/"),
			SourceRequestsPerMinute: config.HIBP.RequestsPerMinute,
		},
	}
	if config.Push.URL == "" {
		logUnconfigured(logger, "push gateway")
	} else {
		dependencies.Watch.Push = gorush.New(config.Push)
	}
	if dependencies.Secret, err = secret.NewKey(config.SecretKey); err != nil {
		return dependencies, fmt.Errorf("read SECRET_KEY: %w", err)
	}
	if dependencies.Mail, err = smtp.New(config.SMTP); err != nil {
		return dependencies, err
	}
	if dependencies.Subscription, err = newSubscriptionDependencies(config.Subscription, logger); err != nil {
		return dependencies, err
	}
	dependencies.Firm, err = newFirmDependencies(config.Firm, logger)
	return dependencies, err
}

func logUnconfigured(logger *slog.Logger, provider string) {
	logger.Warn("provider is not configured", "provider", provider)
}
