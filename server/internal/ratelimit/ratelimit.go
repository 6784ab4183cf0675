// Package ratelimit counts requests in fixed windows. The counters are in PostgreSQL, so they are
// shared by every instance and do not depend on Redis.
package ratelimit

import (
	"context"
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/digest"
)

// Rule names what is counted, and per what.
type Rule string

// The rules that the HTTP handlers apply.
const (
	AuthPerAddress    Rule = "auth_per_address"
	LoginPerEmail     Rule = "login_per_email"
	MagicLinkPerEmail Rule = "magic_link_per_email"
	PasswordPerUser   Rule = "password_per_user"
	PurchasePerUser   Rule = "purchase_per_user"
)

// Limits gives the number of requests that each rule allows in one window.
type Limits map[Rule]int

const window = 15 * time.Minute

// NewDefaultLimits returns the production limits.
func NewDefaultLimits() Limits {
	return Limits{
		// Mobile carriers put many phones behind one address.
		AuthPerAddress:    100,
		LoginPerEmail:     10,
		MagicLinkPerEmail: 5,
		PasswordPerUser:   10,
		PurchasePerUser:   60,
	}
}

// NewUniformLimits returns Limits that allow requestCount requests under every rule.
func NewUniformLimits(requestCount int) Limits {
	limits := NewDefaultLimits()
	for rule := range limits {
		limits[rule] = requestCount
	}
	return limits
}

// Limiter enforces Limits.
type Limiter struct {
	DB     *gorm.DB
	Limits Limits
	Now    func() time.Time
}

const countRequestSQL = `
	INSERT INTO rate_limits AS stored (key_hash, request_count, window_ends_at)
	VALUES (@key, 1, @window_ends_at)
	ON CONFLICT (key_hash) DO UPDATE SET
		request_count = CASE WHEN stored.window_ends_at > @now THEN stored.request_count + 1 ELSE 1 END,
		window_ends_at = CASE WHEN stored.window_ends_at > @now THEN stored.window_ends_at ELSE @window_ends_at END
	RETURNING request_count, window_ends_at`

// CountRequest counts one request of subject, and returns a rate_limited error past the limit.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.Now()
	var counter struct {
		RequestCount int
		WindowEndsAt time.Time
	}
	err := l.DB.WithContext(ctx).Raw(countRequestSQL, map[string]any{
		"key":            digest.HashText(string(rule) + ":" + subject),
		"now":            now,
		"window_ends_at": now.Add(window),
	}).Find(&counter).Error
	if err != nil {
		return fmt.Errorf("count request for %s: %w", rule, err)
	}
	if counter.RequestCount <= l.Limits[rule] {
		return nil
	}
	retrySeconds := int(math.Ceil(counter.WindowEndsAt.Sub(now).Seconds()))
	limitError := apperror.New(api.ErrorCodeRateLimited, "too many requests; retry in %d s", retrySeconds)
	limitError.RetryAfter = time.Duration(retrySeconds) * time.Second
	return limitError
}

// DeleteExpiredCounters removes the counters of past windows.
func (l *Limiter) DeleteExpiredCounters(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE window_ends_at <= ?", l.Now()).Error
}
