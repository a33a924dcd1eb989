package spot

import (
	"context"
	"crypto/sha256"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/geo"
	"hoverspot/internal/mapversion"
)

// MaxMapSpots caps the spots of one MapPage.
const MaxMapSpots = 2500

// EncodedSpot is a spot with its zones, as the encode function of a MapIndex returned it.
type EncodedSpot struct {
	Data   []byte
	Digest [sha256.Size]byte
}

// MapPage holds the approved spots of a viewport, with the published countries of the same database snapshot.
type MapPage struct {
	EncodedSpots          []*EncodedSpot
	Truncated             bool
	PublishedCountryCodes []string
}

// MapIndex keeps the approved spots and their zones in memory. Every call compares its revision with the latest
// one, so no instance serves data from before a committed write. It rereads only the spots that changed.
type MapIndex struct {
	db        *gorm.DB
	revisions *mapversion.Tracker
	now       func() time.Time
	encode    func(Spot) ([]byte, error)

	// updateMutex lets concurrent requests share one update. A change to content needs both mutexes, a read either.
	updateMutex  sync.Mutex
	contentMutex sync.RWMutex
	content      mapContent
}

// NewMapIndex returns an index that stores each spot, with its zones, as encode returns it.
func NewMapIndex(db *gorm.DB, revisions *mapversion.Tracker, now func() time.Time, encode func(Spot) ([]byte, error)) *MapIndex {
	return &MapIndex{db: db, revisions: revisions, now: now, encode: encode}
}

// ListInBounds returns the spots in bounds that have any of styles, or all of them when styles is empty.
func (m *MapIndex) ListInBounds(ctx context.Context, bounds geo.Bounds, styles []string) (MapPage, error) {
	var page MapPage
	var spots []*Summary
	var readAt time.Time
	selectSpots := func() {
		spots, readAt = m.content.tree.listSpots(bounds, computeStyleMask(styles), MaxMapSpots+1), m.content.readAt
		page = MapPage{Truncated: len(spots) > MaxMapSpots, PublishedCountryCodes: m.content.publishedCountryCodes}
		spots = spots[:min(len(spots), MaxMapSpots)]
	}
	isCurrent, err := m.readIfCurrent(ctx, selectSpots)
	if err != nil {
		return MapPage{}, err
	}
	if !isCurrent || len(listUnencodedSpots(spots)) > 0 {
		// The spots must be selected and encoded at the same revision.
		err = database.ReadSnapshot(ctx, m.db, func(tx *gorm.DB) error {
			if err := m.updateAndRead(tx, selectSpots); err != nil {
				return err
			}
			return m.encodeSpots(tx, listUnencodedSpots(spots), readAt)
		})
		if err != nil {
			return MapPage{}, err
		}
	}
	page.EncodedSpots = make([]*EncodedSpot, len(spots))
	for index, spot := range spots {
		page.EncodedSpots[index] = spot.encoded.Load()
	}
	return page, nil
}

// VisitNameMatches calls visit, in no fixed order, for each approved spot in whose name every word of the normalized
// searchText starts a word. visit must not modify the spot or call the index.
func (m *MapIndex) VisitNameMatches(ctx context.Context, searchText string, visit func(*Summary)) error {
	visitMatches := func() { m.content.visitNameMatches(searchText, visit) }
	if isCurrent, err := m.readIfCurrent(ctx, visitMatches); err != nil || isCurrent {
		return err
	}
	return database.ReadSnapshot(ctx, m.db, func(tx *gorm.DB) error { return m.updateAndRead(tx, visitMatches) })
}

// readIfCurrent calls read and returns true when the content has the latest committed revision.
func (m *MapIndex) readIfCurrent(ctx context.Context, read func()) (bool, error) {
	revision, err := m.revisions.GetRevision(ctx)
	if err != nil {
		return false, err
	}
	m.contentMutex.RLock()
	defer m.contentMutex.RUnlock()
	if !m.content.IsCurrent(revision, m.now()) {
		return false, nil
	}
	read()
	return true, nil
}

// updateAndRead brings the content to the revision of tx, and calls read. It must run the first query of tx: the
// snapshot is then taken under updateMutex, and cannot be older than the content.
func (m *MapIndex) updateAndRead(tx *gorm.DB, read func()) error {
	m.updateMutex.Lock()
	defer m.updateMutex.Unlock()
	now := m.now()
	version, err := mapversion.Read(tx, now)
	if err != nil {
		return err
	}
	if !m.content.IsCurrent(version.Revision, now) {
		update, err := readMapUpdate(tx, m.content.mapState, version, now)
		if err != nil {
			return err
		}
		m.contentMutex.Lock()
		m.content.applyUpdate(update)
		m.contentMutex.Unlock()
	}
	read()
	return nil
}

func listUnencodedSpots(spots []*Summary) []*Summary {
	var unencoded []*Summary
	for _, spot := range spots {
		if spot.encoded.Load() == nil {
			unencoded = append(unencoded, spot)
		}
	}
	return unencoded
}

func (m *MapIndex) encodeSpots(tx *gorm.DB, summaries []*Summary, now time.Time) error {
	if len(summaries) == 0 {
		return nil
	}
	var ids database.UUIDArray
	summaryByID := make(map[uuid.UUID]*Summary, len(summaries))
	for _, summary := range summaries {
		ids, summaryByID[summary.ID] = append(ids, summary.ID), summary
	}
	spots, err := ListApproved(tx, gorm.Expr("id = ANY(?)", ids), now)
	if err != nil {
		return err
	}
	if len(spots) != len(summaries) {
		return fmt.Errorf("the map index has %d spots that are not approved in the database", len(summaries)-len(spots))
	}
	for _, spot := range spots {
		encoded, err := m.encode(spot)
		if err != nil {
			return fmt.Errorf("encode spot %s: %w", spot.ID, err)
		}
		summaryByID[spot.ID].encoded.Store(&EncodedSpot{Data: encoded, Digest: sha256.Sum256(encoded)})
	}
	return nil
}
