// Package server assembles the server from its dependencies, for production, development and tests alike.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"hearthwatch/server/internal/account"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/core"
	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/household"
	"hearthwatch/server/internal/jobs"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/metrics"
	"hearthwatch/server/internal/overview"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/ratelimit"
	"hearthwatch/server/internal/secret"
	"hearthwatch/server/internal/subscription"
	"hearthwatch/server/internal/watch"
)

const (
	requestTimeout  = 15 * time.Second
	shutdownTimeout = 20 * time.Second
)

// Dependencies are everything that differs between production, development and tests.
type Dependencies struct {
	// DB is open and migrated. The caller closes it.
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Secret secret.Key
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	Mail           mail.Sender
	BreachSource   breach.BreachSource
	Watch          watch.Dependencies
	Subscription   subscription.Dependencies
	Firm           firm.Dependencies
}

// Server is the assembled API with its background jobs. Nothing runs until a Serve function is called.
type Server struct {
	*core.Core
	Handler      http.Handler
	Auth         *auth.Service
	Subscription *subscription.Service
}

// New assembles a server.
func New(dependencies Dependencies) (*Server, error) {
	shared, err := newCore(dependencies)
	if err != nil {
		return nil, err
	}
	authService := auth.New(shared)
	breachService := breach.New(shared, dependencies.BreachSource)
	subscriptionService := subscription.New(shared, dependencies.Subscription)

	handler, err := newRouter(shared, dependencies.TrustedProxies, operations{
		healthOperations:       healthOperations{core: shared},
		authOperations:         authService,
		subscriptionOperations: subscriptionService,
		profileOperations:      profile.New(shared),
		breachOperations:       breachService,
		watchOperations:        watch.New(shared, breachService, dependencies.Watch),
		overviewOperations:     overview.New(shared),
		firmOperations:         firm.New(shared, dependencies.Firm),
		householdOperations:    household.New(shared),
		accountOperations:      account.New(shared, authService),
	})
	if err != nil {
		return nil, err
	}
	return &Server{Core: shared, Handler: handler, Auth: authService, Subscription: subscriptionService}, nil
}

func newCore(dependencies Dependencies) (*core.Core, error) {
	db := dependencies.DB.Session(&gorm.Session{NowFunc: dependencies.Clock.Now})
	registry := metrics.New()
	queue, err := jobs.NewQueue(db, dependencies.Logger, registry)
	if err != nil {
		return nil, err
	}
	return &core.Core{
		DB:        db,
		Clock:     dependencies.Clock,
		Logger:    dependencies.Logger,
		Secret:    dependencies.Secret,
		Mail:      dependencies.Mail,
		Limiter:   ratelimit.New(db, dependencies.Clock, dependencies.Secret),
		Metrics:   registry,
		Queue:     queue,
		Scheduler: jobs.NewScheduler(db, dependencies.Clock, dependencies.Logger, registry),
	}, nil
}

// ServeHTTP serves handler on listener until ctx is done, and then waits for the requests in progress.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      2 * requestTimeout,
		IdleTimeout:       2 * time.Minute,
	}
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve %s: %w", listener.Addr(), err)
		}
		return nil
	})
	group.Go(func() error {
		<-groupCtx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
