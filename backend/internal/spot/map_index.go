package spot

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/geo"
)

// MaxMapSpots caps the spots of one MapPage.
const MaxMapSpots = 2500

// MapPage holds the approved spots of a viewport, with the published countries of the same database snapshot.
type MapPage struct {
	EncodedSpots          [][]byte
	Truncated             bool
	PublishedCountryCodes []string
}

// MapIndex keeps the approved spots and their zones in memory. Every call compares its revision with the one in
// PostgreSQL, so no instance serves data from before a committed write.
type MapIndex struct {
	db     *gorm.DB
	now    func() time.Time
	encode func(Spot) ([]byte, error)

	snapshot atomic.Pointer[mapSnapshot]
	// loadMutex lets concurrent requests share one load after a change.
	loadMutex sync.Mutex
}

// NewMapIndex returns an index that stores each spot, with its zones, as encode returns it.
func NewMapIndex(db *gorm.DB, now func() time.Time, encode func(Spot) ([]byte, error)) *MapIndex {
	return &MapIndex{db: db, now: now, encode: encode}
}

// ListInBounds returns the spots in bounds that have any of styles, or all of them when styles is empty.
func (m *MapIndex) ListInBounds(ctx context.Context, bounds geo.Bounds, styles []string) (MapPage, error) {
	snapshot, err := m.getCurrentSnapshot(ctx)
	if err != nil {
		return MapPage{}, err
	}
	page, missingIndexes := snapshot.selectPage(bounds, styles)
	if len(missingIndexes) == 0 {
		return page, nil
	}
	// The missing spots must be read at the revision of the snapshot that stores them.
	err = database.ReadSnapshot(ctx, m.db, func(tx *gorm.DB) error {
		snapshot, err := m.getSnapshotOfTransaction(tx)
		if err != nil {
			return err
		}
		_, missingIndexes := snapshot.selectPage(bounds, styles)
		if err := m.encodeSpots(tx, snapshot, missingIndexes); err != nil {
			return err
		}
		page, _ = snapshot.selectPage(bounds, styles)
		return nil
	})
	return page, err
}

// ListSummaries returns every approved spot. Callers share the result and must not modify it.
func (m *MapIndex) ListSummaries(ctx context.Context) ([]Summary, error) {
	snapshot, err := m.getCurrentSnapshot(ctx)
	if err != nil {
		return nil, err
	}
	return snapshot.summaries, nil
}

func (m *MapIndex) getCurrentSnapshot(ctx context.Context) (*mapSnapshot, error) {
	revision, err := database.ReadMapRevision(m.db.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	snapshot := m.snapshot.Load()
	if snapshot.isCurrent(revision, m.now()) {
		return snapshot, nil
	}
	err = database.ReadSnapshot(ctx, m.db, func(tx *gorm.DB) (err error) {
		snapshot, err = m.getSnapshotOfTransaction(tx)
		return err
	})
	return snapshot, err
}

func (m *MapIndex) getSnapshotOfTransaction(tx *gorm.DB) (*mapSnapshot, error) {
	m.loadMutex.Lock()
	defer m.loadMutex.Unlock()
	revision, err := database.ReadMapRevision(tx)
	if err != nil {
		return nil, err
	}
	if snapshot := m.snapshot.Load(); snapshot.isCurrent(revision, m.now()) {
		return snapshot, nil
	}
	snapshot, err := loadMapSnapshot(tx, revision, m.now())
	if err != nil {
		return nil, err
	}
	m.snapshot.Store(snapshot)
	return snapshot, nil
}

func (m *MapIndex) encodeSpots(tx *gorm.DB, snapshot *mapSnapshot, indexes []int) error {
	var ids database.UUIDArray
	indexByID := make(map[uuid.UUID]int, len(indexes))
	for _, index := range indexes {
		id := snapshot.summaries[index].ID
		ids, indexByID[id] = append(ids, id), index
	}
	spots, err := ListApproved(tx, gorm.Expr("id = ANY(?)", ids), m.now())
	if err != nil {
		return err
	}
	for _, spot := range spots {
		encoded, err := m.encode(spot)
		if err != nil {
			return fmt.Errorf("encode spot %s: %w", spot.ID, err)
		}
		snapshot.encodedSpots[indexByID[spot.ID]].Store(&encoded)
	}
	return nil
}
