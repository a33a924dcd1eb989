// Package ratelimit limits the rate of expensive and guessable operations across server instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"hoverspot/internal/apperror"
)

const redisTimeout = 300 * time.Millisecond

// Rule names a limited operation and the subject that it is counted for.
type Rule string

// The rules.
const (
	SignUpsPerAddress        Rule = "sign_up"
	AuthRequestsPerAddress   Rule = "auth"
	PasswordAttemptsPerEmail Rule = "password"
	ResetMailsPerEmail       Rule = "reset_mail"
	UploadsPerUser           Rule = "upload"
)

// Limits holds the limit of every rule.
type Limits map[Rule]redis_rate.Limit

// NewDefaultLimits returns the production limits. Those per address allow for the many users behind one carrier address.
func NewDefaultLimits() Limits {
	return Limits{
		SignUpsPerAddress:        redis_rate.PerHour(60),
		AuthRequestsPerAddress:   redis_rate.PerMinute(60),
		PasswordAttemptsPerEmail: {Rate: 10, Burst: 10, Period: 15 * time.Minute},
		ResetMailsPerEmail:       redis_rate.PerHour(5),
		UploadsPerUser:           redis_rate.PerHour(200),
	}
}

// ExceededError wraps an apperror.RateLimited error.
type ExceededError struct {
	RetryAfter time.Duration
}

// newExceededError rounds delay up to whole seconds, the unit of the Retry-After header.
func newExceededError(delay time.Duration) error {
	return &ExceededError{RetryAfter: delay.Truncate(time.Second) + time.Second}
}

func (e *ExceededError) Error() string { return e.Unwrap().Error() }

func (e *ExceededError) Unwrap() error {
	return apperror.New(apperror.RateLimited, "too many requests: retry in %s", e.RetryAfter)
}

// Limiter counts requests in Redis. While Redis is unreachable each instance counts them in its own memory, so that
// an outage neither locks users out nor permits unlimited password guesses.
type Limiter struct {
	limiter   *redis_rate.Limiter
	local     localCounter
	namespace string
	limits    Limits
	logger    *slog.Logger
}

// NewLimiter returns a limiter whose keys contain namespace.
func NewLimiter(redisClient *redis.Client, namespace string, limits Limits, logger *slog.Logger) (*Limiter, error) {
	local, err := newLocalCounter()
	if err != nil {
		return nil, err
	}
	return &Limiter{limiter: redis_rate.NewLimiter(redisClient), local: local, namespace: namespace, limits: limits, logger: logger}, nil
}

// Consume counts one request of subject, and returns an *ExceededError when it is over the limit of rule.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key := l.buildKey(rule, subject)
	result, err := l.limiter.Allow(ctx, key, l.limits[rule])
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit counted in this instance only", "rule", rule, "error", err)
		return l.local.consumeToken(key, l.limits[rule])
	}
	if result.Allowed == 0 {
		return newExceededError(result.RetryAfter)
	}
	return nil
}

// Reset clears the count of subject.
func (l *Limiter) Reset(ctx context.Context, rule Rule, subject string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key := l.buildKey(rule, subject)
	l.local.deleteBucket(key)
	if err := l.limiter.Reset(ctx, key); err != nil {
		l.logger.WarnContext(ctx, "rate limit not reset in Redis", "rule", rule, "error", err)
	}
}

// buildKey hashes subject, which can be an email, so that Redis holds no readable personal data.
func (l *Limiter) buildKey(rule Rule, subject string) string {
	return fmt.Sprintf("%s:%s:%.16x", l.namespace, rule, sha256.Sum256([]byte(subject)))
}

// GetAddressSubject returns the subject of a client address. One IPv6 client controls a whole /64 network.
func GetAddressSubject(address string) string {
	parsed, err := netip.ParseAddr(address)
	if err != nil || parsed.Unmap().Is4() {
		return address
	}
	return netip.PrefixFrom(parsed, 64).Masked().String()
}
