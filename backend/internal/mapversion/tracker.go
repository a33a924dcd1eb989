package mapversion

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"gorm.io/gorm"
)

// leaseDuration must be shorter than the wait of the trigger wait_for_leases.
const leaseDuration = 10 * time.Millisecond

type lease struct {
	revision  string
	expiresAt time.Time
}

// Tracker returns the latest committed revision, without a query for each request.
//
// A writer updates the revision row, waits longer than leaseDuration in a trigger, and only then commits. A revision
// that no writer has updated when it is read therefore stays the latest for leaseDuration, on every instance.
type Tracker struct {
	db    *gorm.DB
	lease atomic.Pointer[lease]
}

// NewTracker returns a tracker of the revision in db.
func NewTracker(db *gorm.DB) *Tracker {
	return &Tracker{db: db}
}

// GetRevision returns a revision that includes every write that committed before the call.
func (t *Tracker) GetRevision(ctx context.Context) (string, error) {
	start := time.Now()
	if held := t.lease.Load(); held != nil && start.Before(held.expiresAt) {
		return held.revision, nil
	}
	var revision string
	var hasNoWriter bool
	// PostgreSQL sets xmax of a row when a transaction updates it, before that transaction commits.
	if err := t.db.WithContext(ctx).Raw("SELECT revision, xmax = 0 FROM map_revision").Row().Scan(&revision, &hasNoWriter); err != nil {
		return "", fmt.Errorf("read map revision: %w", err)
	}
	if hasNoWriter {
		t.lease.Store(&lease{revision: revision, expiresAt: start.Add(leaseDuration)})
	}
	return revision, nil
}
