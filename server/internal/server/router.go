package server

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/core"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/ratelimit"
)

const (
	maxBodyBytes = 256 << 10
	// statusClientClosedRequest is nginx's status for a client that left. It keeps those out of the 5xx count.
	statusClientClosedRequest = 499
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

func newRouter(core *core.Core, trustedProxies []string, operations operations) (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	// Gin would also believe X-Real-IP, which most proxies pass on from the client unchanged.
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %v: %w", trustedProxies, err)
	}
	engine.Use(
		observeRequest(core, routes),
		prepareRequest,
		// Recovery runs inside prepareRequest, whose cancelled context would make a panic look like a client that left.
		gin.CustomRecoveryWithWriter(nil, recoverPanic),
		authenticate(operations.authOperations, routes),
		validateRequest(routes),
	)

	// The generated defaults would send the text of internal errors to the client.
	rejectRequest := func(c *gin.Context, _ error) { writeProblem(c, problem.ErrInvalidRequest) }
	handler := api.NewStrictHandlerWithOptions(operations, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  rejectRequest,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	api.RegisterHandlersWithOptions(engine, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { rejectRequest(c, err) },
	})
	return engine, nil
}

// observeRequest logs and measures a request by its operation, never by its URL, which can hold a token.
func observeRequest(core *core.Core, routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		start := time.Now()
		c.Next()

		operation, status, duration := "unknown", c.Writer.Status(), time.Since(start)
		if route, isKnown := routes.find(c); isKnown {
			operation = route.Operation.OperationID
		}
		core.Metrics.ObserveRequest(operation, status, duration)
		level := slog.LevelInfo
		attributes := []any{"operation", operation, "status", status, "duration", duration}
		if status >= http.StatusInternalServerError {
			level, attributes = slog.LevelError, append(attributes, "error", strings.Join(c.Errors.Errors(), "; "))
		}
		core.Logger.Log(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanic(c *gin.Context, recovered any) {
	writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// prepareRequest applies the limits and headers that every request gets.
func prepareRequest(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")

	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ratelimit.WithClientIP(ctx, c.ClientIP()))
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}

// authenticate requires a session for every operation that openapi.yaml does not declare public.
func authenticate(service *auth.Service, routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		route, isKnown := routes.find(c)
		if !isKnown {
			writeProblem(c, problem.ErrNotFound)
			return
		}
		if security := route.Operation.Security; security != nil && len(*security) == 0 {
			return
		}
		token, _ := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		ctx, err := service.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeProblem(c, err)
			return
		}
		c.Request = c.Request.WithContext(ctx)
	}
}

// copyContext gives a handler a context that goroutines can keep. Gin reuses the original for the next request.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// writeProblem ends the request with the problem for err. The text of err is only logged.
func writeProblem(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	c.Errors = append(c.Errors, &gin.Error{Err: err})
	body := toProblem(err).ToAPI()
	if body.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(body.Status, body)
}

func toProblem(err error) *problem.Error {
	if known, isProblem := errors.AsType[*problem.Error](err); isProblem {
		return known
	}
	switch {
	// A foreign key fails when another request has just deleted the record that this one refers to.
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return problem.ErrNotFound
	// A transaction reports ErrTxDone when the request's deadline has rolled it back.
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, sql.ErrTxDone), database.IsUnavailable(err):
		return problem.ErrUnavailable
	default:
		return problem.ErrInternal
	}
}
