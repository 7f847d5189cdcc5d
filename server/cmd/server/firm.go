package main

import (
	"log/slog"

	"hearthwatch/server/internal/firm"
)

type firmConfig struct{}

func newFirmDependencies(firmConfig, *slog.Logger) (firm.Dependencies, error) {
	return firm.Dependencies{}, nil
}
