package cli

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"hoverspot/internal/httpapi"
	"hoverspot/internal/live"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a 10 MB upload or download on a slow mobile connection.
	transferTimeout = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

func newServeCommand(options Options) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API and run the background tasks",
		Args:  cobra.NoArgs,
		RunE: withEnvironment(func(command *cobra.Command, _ []string, environment Environment) error {
			worker, err := newWorker(environment, options)
			if err != nil {
				return err
			}
			hub := live.NewHub(environment.newPublisher(), environment.DB, environment.Now)
			router, err := httpapi.NewRouter(httpapi.Dependencies{
				Config: environment.Config,
				// Requests in progress outlive the context of the command during shutdown.
				DB:     environment.DB.WithContext(context.WithoutCancel(command.Context())),
				Redis:  environment.Redis,
				Logger: environment.Logger,
				Now:    environment.Now,

				Live:            hub,
				RateLimits:      options.RateLimits,
				ReceiptVerifier: options.ReceiptVerifier,
			})
			if err != nil {
				return err
			}
			group, ctx := errgroup.WithContext(command.Context())
			group.Go(func() error { return serveHTTP(ctx, environment, router) })
			group.Go(func() error { return hub.Run(ctx) })
			group.Go(func() error { return worker.Run(ctx) })
			return group.Wait()
		}),
	}
}

// serveHTTP serves until ctx ends, and then waits for the requests in progress.
func serveHTTP(ctx context.Context, environment Environment, router http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", environment.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
	}
	shutdownResult := make(chan error, 1)
	context.AfterFunc(ctx, func() {
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		shutdownResult <- server.Shutdown(shutdownContext)
	})
	environment.Logger.Info("listening", "address", listener.Addr().String())
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve HTTP: %w", err)
	}
	return <-shutdownResult
}
