package main

import (
	"fmt"
	"log/slog"

	"hearthwatch/server/internal/provider/appstore"
	"hearthwatch/server/internal/provider/googleplay"
	"hearthwatch/server/internal/subscription"
)

type subscriptionConfig struct {
	AppStore   appstore.Config
	GooglePlay googleplay.Config
}

func newSubscriptionDependencies(config subscriptionConfig, logger *slog.Logger) (subscription.Dependencies, error) {
	var dependencies subscription.Dependencies
	var err error

	if !config.AppStore.IsConfigured() {
		logUnconfigured(logger, "App Store")
	} else if dependencies.AppStore, err = appstore.New(config.AppStore, appstore.AppleRootSHA256); err != nil {
		return subscription.Dependencies{}, fmt.Errorf("configure the App Store: %w", err)
	}

	if !config.GooglePlay.IsConfigured() {
		logUnconfigured(logger, "Google Play")
	} else if dependencies.GooglePlay, err = googleplay.New(config.GooglePlay); err != nil {
		return subscription.Dependencies{}, fmt.Errorf("configure Google Play: %w", err)
	}
	return dependencies, nil
}
