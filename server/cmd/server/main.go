// Command server runs the Storypole API.
package main

import (
	"context"
	"log/slog"
	"os"
	"time"

	"storypole/server/api"
	"storypole/server/internal/app"
	"storypole/server/internal/billing"
	"storypole/server/internal/billing/appstore"
	"storypole/server/internal/billing/play"
	"storypole/server/internal/config"
	"storypole/server/internal/ratelimit"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(context.Background(), logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	if settings.OperatorName == "" || settings.OperatorEmail == "" {
		logger.Warn("OPERATOR_NAME or OPERATOR_EMAIL is not set, so the legal pages lack the operator's name or contact")
	}
	stores, err := createStores(settings, logger)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, app.Dependencies{
		Logger: logger, Now: time.Now, RateLimits: ratelimit.NewDefaultLimits(), Stores: stores,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	return server.Run(ctx, settings.Port)
}

func createStores(settings config.Config, logger *slog.Logger) (stores map[api.Store]billing.Store, err error) {
	stores = map[api.Store]billing.Store{}
	if settings.AppStore == (config.AppStore{}) {
		logger.Warn("App Store purchases are switched off, because the APP_STORE_ variables are not set")
	} else if stores[api.StoreAppStore], err = appstore.New(settings.AppStore, appstore.AppleEndpoints); err != nil {
		return nil, err
	}
	if settings.Play == (config.Play{}) {
		logger.Warn("Play purchases are switched off, because the PLAY_ variables are not set")
	} else if stores[api.StorePlay], err = play.New(settings.Play, play.GoogleEndpoints); err != nil {
		return nil, err
	}
	return stores, nil
}
