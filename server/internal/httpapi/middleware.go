package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/audio"
)

// MaxRequestTimeout is the longest time that any route may take.
const MaxRequestTimeout = 5 * time.Minute

const multipartOverheadBytes = 64 << 10

type requestLimits struct {
	maxBodyBytes int64
	timeout      time.Duration
	tooLarge     error
}

var (
	defaultLimits = newRequestLimits(256<<10, 30*time.Second)
	limitsByRoute = map[string]requestLimits{
		"/sync/push": newRequestLimits(8<<20, 2*time.Minute),
		"/audio/:id": {audio.MaxClipBytes + multipartOverheadBytes, MaxRequestTimeout, audio.ErrClipTooLarge},
	}
)

func newRequestLimits(maxBodyBytes int64, timeout time.Duration) requestLimits {
	tooLarge := apperror.New(api.ErrorCodeBodyTooLarge, "the body is larger than %d bytes", maxBodyBytes)
	return requestLimits{maxBodyBytes, timeout, tooLarge}
}

func getRequestLimits(c *gin.Context) requestLimits {
	if limits, ok := limitsByRoute[c.FullPath()]; ok {
		return limits
	}
	return defaultLimits
}

func limitRequest(c *gin.Context) {
	limits := getRequestLimits(c)
	if c.Request.ContentLength > limits.maxBodyBytes {
		AbortWithError(c, limits.tooLarge)
		return
	}
	deadline := time.Now().Add(limits.timeout)
	if err := http.NewResponseController(c.Writer).SetReadDeadline(deadline); err != nil {
		AbortWithError(c, err)
		return
	}
	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limits.maxBodyBytes)
	c.Next()
}

// logRequests logs the route's pattern, not the URL, whose query can hold a magic link's token.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		attributes := []any{
			"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
			"duration_ms", time.Since(startedAt).Milliseconds(),
		}
		if c.Writer.Status() >= http.StatusInternalServerError {
			logger.Error("request failed", append(attributes, "error", c.Errors.String())...)
			return
		}
		logger.Info("request", attributes...)
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
}

// shouldCompress selects the only responses that are both large and compressible.
func shouldCompress(c *gin.Context) bool {
	return c.FullPath() == "/sync/pull" && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}
