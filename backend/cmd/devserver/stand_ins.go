package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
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

// consoleMailSender prints each message and appends it to a log file, which the browser tests read.
type consoleMailSender struct {
	output  io.Writer
	logPath string
}

func (s consoleMailSender) Send(_ context.Context, message mail.Message) error {
	if err := os.MkdirAll(filepath.Dir(s.logPath), 0o700); err != nil {
		return fmt.Errorf("create directory of mail log: %w", err)
	}
	log, err := os.OpenFile(s.logPath, os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return fmt.Errorf("open mail log: %w", err)
	}
	_, err = fmt.Fprintf(io.MultiWriter(log, s.output), "--- Mail to %s: %s\n%s--- End of mail\n", message.To, message.Subject, message.Body)
	return errors.Join(err, log.Close())
}

// newBrowserTestLimits raises every rate limit, because the browser tests create many accounts from one address.
func newBrowserTestLimits() ratelimit.Limits {
	limits := ratelimit.NewDefaultLimits()
	for rule := range limits {
		limits[rule] = redis_rate.PerMinute(10_000)
	}
	return limits
}
