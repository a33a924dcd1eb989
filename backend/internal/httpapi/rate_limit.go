package httpapi

import (
	"context"
	"errors"
	"strconv"

	"github.com/labstack/echo/v4"

	"hoverspot/internal/account"
	"hoverspot/internal/ratelimit"
)

// setRetryAfter adds the Retry-After header to a response that a rate limit refused.
func setRetryAfter(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		err := next(c)
		if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
			c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(exceeded.RetryAfter.Seconds())))
		}
		return err
	}
}

func (h *handler) limitClientAddress(ctx context.Context, rule ratelimit.Rule) error {
	return h.limiter.Consume(ctx, rule, ratelimit.GetAddressSubject(getClientIP(ctx)))
}

// limitPasswordAttempt calls attempt within the limits of the client address and of email. A success clears the count of email.
func (h *handler) limitPasswordAttempt(ctx context.Context, email string, attempt func() error) error {
	email = account.NormalizeEmail(email)
	if err := h.limitClientAddress(ctx, ratelimit.AuthRequestsPerAddress); err != nil {
		return err
	}
	if err := h.limiter.Consume(ctx, ratelimit.PasswordAttemptsPerEmail, email); err != nil {
		return err
	}
	if err := attempt(); err != nil {
		return err
	}
	h.limiter.Reset(ctx, ratelimit.PasswordAttemptsPerEmail, email)
	return nil
}
