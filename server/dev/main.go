// Command dev runs the server with the stand-ins and routes that README.md describes.
package main

import (
	"context"
	"log/slog"
	"math"
	"os"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"storypole/server/api"
	"storypole/server/internal/app"
	"storypole/server/internal/billing"
	"storypole/server/internal/config"
	"storypole/server/internal/ratelimit"
)

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stdout, nil))
	if err := runServer(context.Background(), logger); err != nil {
		logger.Error("dev server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	dependencies := app.Dependencies{Logger: logger, Now: time.Now}
	addStandIns(&dependencies)
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer server.Close()
	addRoutes(server)
	return server.Run(ctx, settings.Port)
}

func addStandIns(dependencies *app.Dependencies) {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")

	dependencies.Middleware = []gin.HandlerFunc{cors.New(corsConfig)}
	dependencies.RateLimits = ratelimit.NewUniformLimits(math.MaxInt32)
	dependencies.Stores = map[api.Store]billing.Store{api.StoreAppStore: fakeStore{}, api.StorePlay: fakeStore{}}
}

func addRoutes(server *app.App) {
	backups := &backupRoutes{db: server.DB}
	server.Router.PUT("/dev/entitlement", newEntitlementRoute(server.Handlers.Billing))
	server.Router.POST("/dev/backup", backups.backUpAccount)
	server.Router.POST("/dev/restore", backups.restoreAccount)
}
