package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// asynqLogger implements asynq.Logger, so that every line of the log has one format.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }

// Fatal exits, as the interface requires.
func (l asynqLogger) Fatal(values ...any) {
	l.Error(values...)
	os.Exit(1)
}
