package httpapi

import (
	"context"
	"errors"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"storypole/server/internal/account"
	"storypole/server/internal/apperror"
	"storypole/server/internal/ratelimit"
)

type sessionKey struct{}

// Every route that is not listed here requires a session.
var publicRoutes = map[string]bool{
	"/auth/signup":                     true,
	"/auth/login":                      true,
	"/auth/magic":                      true,
	"/auth/magic/verify":               true,
	"/billing/notifications/app-store": true,
	"/billing/notifications/play":      true,
	"/sync/events":                     true,
	"/healthz":                         true,
	"/terms":                           true,
	"/privacy":                         true,
	"/delete-account":                  true,
}

// GetSession returns the session of a request to a route that requires one.
func GetSession(handlerContext context.Context) account.Session {
	return getGinContext(handlerContext).MustGet(sessionKey{}).(account.Session)
}

func (h *Handlers) authenticateRequest(c *gin.Context) {
	isUnknownRoute := c.FullPath() == ""
	if isUnknownRoute || publicRoutes[c.FullPath()] {
		return
	}
	session, err := h.Accounts.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.Set(sessionKey{}, session)
}

// findOptionalSession returns the zero value if the request has no valid token.
func (h *Handlers) findOptionalSession(c *gin.Context) (account.Session, error) {
	session, err := h.Accounts.Authenticate(c.Request.Context(), getBearerToken(c))
	if errors.Is(err, apperror.ErrUnauthorized) {
		return account.Session{}, nil
	}
	return session, err
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// countAuthRequest applies the limit per client address. One IPv6 client controls a whole /64.
func (h *Handlers) countAuthRequest(handlerContext context.Context) error {
	subject := getGinContext(handlerContext).ClientIP()
	if address, err := netip.ParseAddr(subject); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, 64).Masked().String()
	}
	return h.Limiter.CountRequest(getRequestContext(handlerContext), ratelimit.AuthPerAddress, subject)
}
