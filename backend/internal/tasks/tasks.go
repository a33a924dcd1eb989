// Package tasks connects the background tasks of the feature packages to a jobs.Worker.
package tasks

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/account"
	"hoverspot/internal/jobs"
	"hoverspot/internal/mail"
	"hoverspot/internal/media"
	"hoverspot/internal/review"
)

const (
	// CleanupTask deletes expired data.
	CleanupTask     = "cleanup"
	cleanupSchedule = "17 * * * *"
	sweepSchedule   = "47 4 * * *"
)

// Dependencies are the resources that the tasks use.
type Dependencies struct {
	DB             *gorm.DB
	MailSender     mail.Sender
	MediaDirectory string
	Now            func() time.Time
}

// Register adds the handlers and the schedules to worker.
func Register(worker *jobs.Worker, d Dependencies) error {
	worker.Handle(account.ResetMailTask, withUUIDArgument(func(ctx context.Context, userID uuid.UUID) error {
		return account.SendResetCode(ctx, d.DB, d.MailSender, userID, d.Now())
	}))
	worker.Handle(review.DecisionMailTask, func(ctx context.Context, argument string) error {
		return review.SendDecisionMail(ctx, d.DB, d.MailSender, argument)
	})
	mediaStore := media.NewStore(d.DB, d.MediaDirectory)
	worker.HandleUntilSuccess(media.DeleteFilesTask, withUUIDArgument(mediaStore.DeleteUnreferencedFiles))
	worker.Handle(media.SweepTask, func(ctx context.Context, _ string) error { return mediaStore.SweepFiles(ctx) })
	worker.Handle(CleanupTask, func(ctx context.Context, _ string) error {
		db := d.DB.WithContext(ctx)
		return errors.Join(account.DeleteExpiredCredentials(db, d.Now()), media.DeleteUnattached(db, d.Now()))
	})
	return errors.Join(worker.Schedule(cleanupSchedule, CleanupTask), worker.Schedule(sweepSchedule, media.SweepTask))
}

func withUUIDArgument(handle func(context.Context, uuid.UUID) error) jobs.Handler {
	return func(ctx context.Context, argument string) error {
		id, err := uuid.Parse(argument)
		if err != nil {
			return fmt.Errorf("parse task argument: %w", err)
		}
		return handle(ctx, id)
	}
}
