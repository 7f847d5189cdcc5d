package main

import (
	"log/slog"

	"hearthwatch/server/internal/subscription"
)

type subscriptionConfig struct{}

func newSubscriptionDependencies(subscriptionConfig, *slog.Logger) (subscription.Dependencies, error) {
	return subscription.Dependencies{}, nil
}
