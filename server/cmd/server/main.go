// Command server runs the Hearthwatch API and its background jobs. See docs/production.md.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/server"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := run(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	config, err := readConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := newDependencies(config, logger)
	if err != nil {
		return err
	}
	dependencies.DB, err = database.Open(ctx, config.DatabaseURL, config.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(dependencies.DB)) }()
	app, err := server.New(dependencies)
	if err != nil {
		return err
	}

	apiListener, err := net.Listen("tcp", config.Address)
	if err != nil {
		return fmt.Errorf("listen on ADDRESS: %w", err)
	}
	metricsListener, err := net.Listen("tcp", config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", apiListener.Addr().String(), "metricsAddress", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ServeHTTP(ctx, apiListener, app.Handler) })
	group.Go(func() error { return server.ServeHTTP(ctx, metricsListener, app.Metrics.Handler()) })
	group.Go(func() error { return app.Queue.Serve(ctx) })
	group.Go(func() error { return app.Scheduler.Serve(ctx) })
	return group.Wait()
}
