// Package app assembles the server from its packages, and runs it.
package app

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/account"
	"storypole/server/internal/audio"
	"storypole/server/internal/billing"
	"storypole/server/internal/config"
	"storypole/server/internal/database"
	"storypole/server/internal/events"
	"storypole/server/internal/httpapi"
	"storypole/server/internal/mail"
	"storypole/server/internal/pages"
	"storypole/server/internal/ratelimit"
	"storypole/server/internal/rowsync"
	"storypole/server/internal/sweep"
)

// Dependencies are the parts that an entry point chooses.
type Dependencies struct {
	Logger     *slog.Logger
	Now        func() time.Time
	RateLimits ratelimit.Limits
	Stores     map[api.Store]billing.Store
	// Middleware runs before authentication.
	Middleware []gin.HandlerFunc
}

// App is an assembled server. A route added to Router before Serve requires a session.
type App struct {
	DB       *gorm.DB
	Handlers *httpapi.Handlers
	Router   *gin.Engine

	sweeps *sweep.Runner
	logger *slog.Logger
}

// New connects to PostgreSQL, migrates it, and builds the router. The caller calls Close.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	db, pool, err := database.Open(ctx, settings.DatabaseURL, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	app, err := assembleApp(db, pool, settings, dependencies)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return app, nil
}

// Close closes the database connections.
func (a *App) Close() error {
	return a.Handlers.Pool.Close()
}

// ListSweeps returns the periodic jobs.
func (a *App) ListSweeps() []sweep.Sweep {
	return []sweep.Sweep{
		{Name: "delete_expired_magic_links", Schedule: "@hourly", Run: a.Handlers.Accounts.DeleteExpiredMagicLinks},
		{Name: "delete_expired_sessions", Schedule: "@hourly", Run: a.Handlers.Accounts.DeleteExpiredSessions},
		{Name: "delete_expired_rate_limits", Schedule: "@hourly", Run: a.Handlers.Limiter.DeleteExpiredCounters},
		{Name: "refresh_stale_subscriptions", Schedule: "@hourly", Run: a.Handlers.Billing.RefreshStaleSubscriptions},
		{Name: "delete_orphan_clips", Schedule: "@daily", Run: a.Handlers.Audio.DeleteOrphanClips},
		{Name: "delete_abandoned_uploads", Schedule: "@daily", Run: a.Handlers.Audio.DeleteAbandonedUploads},
	}
}

func assembleApp(db *gorm.DB, pool *sql.DB, settings config.Config, dependencies Dependencies) (*App, error) {
	handlers, err := newHandlers(db, pool, settings, dependencies)
	if err != nil {
		return nil, err
	}
	router, err := httpapi.NewRouter(handlers, settings.TrustedProxies, dependencies.Logger, dependencies.Middleware...)
	if err != nil {
		return nil, err
	}
	app := &App{DB: db, Handlers: handlers, Router: router, logger: dependencies.Logger}
	// Named after the database, so that two deployments on one Redis do not take each other's sweeps.
	queue := "sweeps:" + db.Migrator().CurrentDatabase()
	if app.sweeps, err = sweep.NewRunner(settings.RedisURL, queue, app.ListSweeps(), dependencies.Logger); err != nil {
		return nil, err
	}
	return app, nil
}

func newHandlers(db *gorm.DB, pool *sql.DB, settings config.Config, dependencies Dependencies) (*httpapi.Handlers, error) {
	now := dependencies.Now
	mailSender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	audioStore, err := audio.NewStore(db, settings.AudioDirectory, now)
	if err != nil {
		return nil, err
	}
	accounts := &account.Service{
		DB: db, Mail: mailSender, Audio: audioStore, JWTSecret: []byte(settings.JWTSecret), PublicURL: settings.PublicURL, Now: now,
	}
	authenticate := func(ctx context.Context, token string) (string, error) {
		session, err := accounts.Authenticate(ctx, token)
		return session.UserID, err
	}
	return &httpapi.Handlers{
		Pool:     pool,
		Accounts: accounts,
		Audio:    audioStore,
		Billing:  &billing.Service{DB: db, Stores: dependencies.Stores, Now: now},
		Events:   events.NewHub(settings.DatabaseURL, authenticate, dependencies.Logger),
		Limiter:  &ratelimit.Limiter{DB: db, Limits: dependencies.RateLimits, Now: now},
		Sync:     &rowsync.Service{DB: db, Now: now},
		Operator: pages.Operator{
			Name:  cmp.Or(settings.OperatorName, "the operator of "+settings.PublicURL.Hostname()),
			Email: settings.OperatorEmail,
		},
	}, nil
}
