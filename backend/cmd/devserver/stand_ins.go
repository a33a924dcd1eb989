package main

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"

	"hoverspot/internal/apperror"
	"hoverspot/internal/mail"
	"hoverspot/internal/ratelimit"
)

const (
	fakeReceipt       = "dev-receipt-plus"
	fakeReceiptPeriod = 30 * 24 * time.Hour
)

// fakeReceiptVerifier accepts the receipt of the fake billing in dev/.
type fakeReceiptVerifier struct{}

func (fakeReceiptVerifier) Verify(_ context.Context, _ uuid.UUID, receipt string) (time.Time, error) {
	if receipt != fakeReceipt {
		return time.Time{}, apperror.New(apperror.ReceiptRefused, "the development server accepts only the receipt %q", fakeReceipt)
	}
	return time.Now().Add(fakeReceiptPeriod), nil
}

// consoleMailSender prints each message and sends nothing.
type consoleMailSender struct {
	output io.Writer
}

func (s consoleMailSender) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Fprintf(s.output, "--- Mail to %s: %s\n%s--- End of mail\n", message.To, message.Subject, message.Body)
	return err
}

// newBrowserTestLimits raises every rate limit, because the browser tests create many accounts from one address.
func newBrowserTestLimits() ratelimit.Limits {
	limits := ratelimit.NewDefaultLimits()
	for rule := range limits {
		limits[rule] = redis_rate.PerMinute(10_000)
	}
	return limits
}
