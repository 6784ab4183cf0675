// Package httpapi translates between HTTP and the domain packages.
package httpapi

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"storypole/server/api"
	"storypole/server/internal/account"
	"storypole/server/internal/apperror"
	"storypole/server/internal/audio"
	"storypole/server/internal/billing"
	"storypole/server/internal/events"
	"storypole/server/internal/pages"
	"storypole/server/internal/ratelimit"
	"storypole/server/internal/rowsync"
)

// Handlers implements the generated api.StrictServerInterface.
type Handlers struct {
	Pool     *sql.DB
	Accounts *account.Service
	Audio    *audio.Store
	Billing  *billing.Service
	Events   *events.Hub
	Limiter  *ratelimit.Limiter
	Sync     *rowsync.Service
	Operator pages.Operator
}

// NewRouter registers every route. middleware runs before authentication.
func NewRouter(handlers *Handlers, trustedProxies []string, logger *slog.Logger, middleware ...gin.HandlerFunc) (*gin.Engine, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(logger), gin.CustomRecoveryWithWriter(nil, abortAfterPanic), setSecurityHeaders)
	router.Use(middleware...)
	router.Use(limitRequest, handlers.authenticateRequest)
	router.Use(gzip.Gzip(gzip.BestSpeed, gzip.WithCustomShouldCompressFn(shouldCompress)))
	router.NoRoute(func(c *gin.Context) {
		AbortWithError(c, apperror.New(api.ErrorCodeNotFound, "no route matches the method and path"))
	})

	server := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  AbortWithRequestError,
		HandlerErrorFunc:         AbortWithError,
		ResponseErrorHandlerFunc: AbortWithError,
	})
	api.RegisterHandlersWithOptions(router, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { AbortWithRequestError(c, err) },
	})
	return router, nil
}

// getGinContext returns the concrete type of the context that the generated code gives a handler.
func getGinContext(handlerContext context.Context) *gin.Context {
	return handlerContext.(*gin.Context)
}

// getRequestContext returns the context for domain calls. A gin.Context does not carry the
// request's deadline, and is reused once the handler returns.
func getRequestContext(handlerContext context.Context) context.Context {
	return getGinContext(handlerContext).Request.Context()
}
