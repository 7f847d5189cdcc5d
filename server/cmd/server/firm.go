package main

import (
	"errors"
	"log/slog"
	"time"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/companieshouse"
	"hearthwatch/server/internal/provider/fcaregister"
	"hearthwatch/server/internal/provider/fcawarnings"
	"hearthwatch/server/internal/provider/rdap"
)

// firmConfig has no default URL for a source without a key, so that no source is contacted unless it is configured.
type firmConfig struct {
	RegisterURL       string `env:"FCA_REGISTER_URL" envDefault:"https://register.fca.org.uk/services/V0.1"`
	RegisterEmail     string `env:"FCA_REGISTER_EMAIL"`
	RegisterKey       string `env:"FCA_REGISTER_KEY"`
	WarningFeedURL    string `env:"FCA_WARNING_FEED_URL"`
	CompaniesHouseURL string `env:"COMPANIES_HOUSE_URL" envDefault:"https://api.company-information.service.gov.uk"`
	CompaniesHouseKey string `env:"COMPANIES_HOUSE_KEY"`
	RDAPBootstrapURL  string `env:"RDAP_BOOTSTRAP_URL"`
}

func newFirmDependencies(config firmConfig, logger *slog.Logger) (firm.Dependencies, error) {
	if (config.RegisterEmail == "") != (config.RegisterKey == "") {
		return firm.Dependencies{}, errors.New("FCA_REGISTER_EMAIL and FCA_REGISTER_KEY must be set together")
	}
	dependencies := firm.Dependencies{
		Register:       firm.UnconfiguredRegister{},
		WarningArchive: firm.UnconfiguredRegister{},
		Companies:      firm.UnconfiguredRegister{},
		WarningFeed:    firm.UnconfiguredFeed{},
		Domains:        firm.UnconfiguredDomainSource{},
	}

	if config.RegisterKey == "" {
		logUnconfigured(logger, "FCA register")
	} else {
		register := fcaregister.New(fcaregister.Config{BaseURL: config.RegisterURL, Email: config.RegisterEmail, Key: config.RegisterKey}, time.Now)
		dependencies.Register, dependencies.WarningArchive = register, register
	}
	if config.CompaniesHouseKey == "" {
		logUnconfigured(logger, "Companies House")
	} else {
		dependencies.Companies = companieshouse.New(companieshouse.Config{BaseURL: config.CompaniesHouseURL, Key: config.CompaniesHouseKey}, time.Now)
	}
	if config.WarningFeedURL == "" {
		logUnconfigured(logger, "FCA warning feed")
	} else {
		dependencies.WarningFeed = fcawarnings.New(config.WarningFeedURL, time.Now)
	}
	if config.RDAPBootstrapURL == "" {
		logUnconfigured(logger, "RDAP")
	} else {
		dependencies.Domains = rdap.New(config.RDAPBootstrapURL, rdap.NewPublicTransport(), time.Now)
	}
	return dependencies, nil
}
