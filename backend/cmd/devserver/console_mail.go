package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"hoverspot/internal/mail"
)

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
