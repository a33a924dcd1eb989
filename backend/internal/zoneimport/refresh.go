package zoneimport

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/jobs"
	"hoverspot/internal/live"
)

const (
	refreshTaskType    = "zones:refresh"
	refreshAllTaskType = "zones:refresh-all"
	refreshCronSpec    = "17 3 * * *"
)

// Refresher imports the registered URLs.
type Refresher struct {
	DB         *gorm.DB
	HTTPClient *http.Client
	Publisher  *live.Publisher
	Logger     *slog.Logger
	Now        func() time.Time
}

// PublishChange tells the connected apps to fetch zones and country rules again. Call it after the commit.
func PublishChange(ctx context.Context, publisher *live.Publisher) {
	publisher.Publish(ctx, live.Event{Type: live.ZonesChanged}, live.Event{Type: live.CountryRulesChanged})
}

// RegisterTasks adds the daily refresh to worker.
func (r Refresher) RegisterTasks(worker *jobs.Worker) error {
	worker.Handle(refreshTaskType, r.RunRefreshTask)
	worker.Handle(refreshAllTaskType, func(ctx context.Context, _ string) error { return r.EnqueueRefreshes(ctx) })
	return worker.Schedule(refreshCronSpec, refreshAllTaskType)
}

// EnqueueRefreshes queues one task for each registered URL, so that each source is retried by itself.
func (r Refresher) EnqueueRefreshes(ctx context.Context) error {
	return r.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var sourceIDs []string
		if err := tx.Model(&Feed{}).Pluck("source_id", &sourceIDs).Error; err != nil {
			return fmt.Errorf("list registered URLs: %w", err)
		}
		for _, sourceID := range sourceIDs {
			if err := jobs.Enqueue(tx, refreshTaskType, sourceID); err != nil {
				return err
			}
		}
		return nil
	})
}

// RunRefreshTask is the task handler. It returns an error, which schedules a retry, unless the failure is permanent.
func (r Refresher) RunRefreshTask(ctx context.Context, sourceID string) error {
	report, err := r.Refresh(ctx, sourceID, false)
	if report != nil {
		r.logReport(ctx, *report)
	}
	if errors.Is(err, ErrRefused) {
		r.Logger.WarnContext(ctx, "refresh zone source", "source", sourceID, "error", err)
		return nil
	}
	return err
}

// logReport raises the level when the report needs an operator, since nobody reads the output of a task.
func (r Refresher) logReport(ctx context.Context, report Report) {
	level := slog.LevelInfo
	isWithheld := !report.Source.Partial && (!report.Source.PublishesRules || report.IsExpired)
	if isWithheld || report.IsOlderEdition || report.Polygons.Kept > 0 {
		level = slog.LevelWarn
	}
	r.Logger.Log(ctx, level, "refreshed zone source", "source", report.Source.ID, "report", report.FormatText(false))
}

// Refresh downloads and imports the URL of a source, and records the result in its Feed. The report is nil when the
// file has not changed. A failure keeps the stored zones.
func (r Refresher) Refresh(ctx context.Context, sourceID string, allowRemoval bool) (*Report, error) {
	db := r.DB.WithContext(ctx)
	feed, err := findFeed(db, sourceID)
	if err != nil {
		return nil, err
	}
	if feed == nil {
		return nil, newNotRegisteredError(sourceID)
	}
	var report *Report
	response, err := downloadFeed(ctx, r.HTTPClient, *feed)
	if err == nil {
		err = db.Transaction(func(tx *gorm.DB) error {
			report, err = r.importDownload(tx, *feed, response, allowRemoval)
			return err
		})
	}
	if err != nil {
		return nil, errors.Join(err, r.recordFailure(context.WithoutCancel(ctx), *feed, err))
	}
	if report != nil {
		PublishChange(ctx, r.Publisher)
	}
	return report, nil
}

func (r Refresher) importDownload(tx *gorm.DB, requested Feed, response download, allowRemoval bool) (*Report, error) {
	if err := lockSource(tx, requested.SourceID); err != nil {
		return nil, err
	}
	// An operator may have removed or replaced the registration during the download.
	feed, err := findFeed(tx, requested.SourceID)
	if err != nil {
		return nil, err
	}
	if feed == nil || feed.URL != requested.URL {
		return nil, newNotRegisteredError(requested.SourceID)
	}
	now := r.Now()
	feed.AttemptedAt, feed.SucceededAt, feed.Failure = &now, &now, ""
	var report *Report
	if !response.isNotModified {
		options := Options{SourceSettings: feed.SourceSettings, AllowRemoval: allowRemoval}
		if modifiedAt, err := http.ParseTime(response.lastModified); err == nil {
			options.FileDate = modifiedAt
		}
		imported, err := Import(tx, response.content, options, now)
		if err != nil {
			return nil, err
		}
		report, feed.ETag, feed.LastModified = &imported, response.etag, response.lastModified
	}
	if err := tx.Select("etag", "last_modified", "attempted_at", "succeeded_at", "failure").Updates(feed).Error; err != nil {
		return nil, fmt.Errorf("record refresh of source %q: %w", feed.SourceID, err)
	}
	return report, nil
}

func (r Refresher) recordFailure(ctx context.Context, feed Feed, failure error) error {
	err := r.DB.WithContext(ctx).Exec("UPDATE zone_feeds SET attempted_at = ?, failure = ? WHERE source_id = ? AND url = ?",
		r.Now(), strings.ToValidUTF8(failure.Error(), ""), feed.SourceID, feed.URL).Error
	if err != nil {
		return fmt.Errorf("record failure of source %q: %w", feed.SourceID, err)
	}
	return nil
}
