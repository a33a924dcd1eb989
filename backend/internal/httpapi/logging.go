package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// newRequestLogger logs the route pattern and never the URL, whose query holds coordinates and search text.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogError:     true,
		LogLatency:   true,
		LogMethod:    true,
		LogRequestID: true,
		LogRoutePath: true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			ctx, status := c.Request().Context(), c.Response().Status
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("requestId", values.RequestID),
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", status),
				slog.Duration("latency", values.Latency),
			}
			// The text of a client error can repeat the rejected value.
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(ctx, level, "request", attributes...)
			return nil
		},
	})
}

func attachStack(_ echo.Context, err error, stack []byte) error {
	return fmt.Errorf("panic: %w\n%s", err, stack)
}
