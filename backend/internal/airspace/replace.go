package airspace

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/database"
)

// ZoneDraft is one polygon as a source supplies it.
type ZoneDraft struct {
	// Key is unique in the source and the same in each edition. The zone id is derived from it.
	Key string
	// GroupKey is shared by the parts of one published zone. It defaults to Key.
	GroupKey string
	ZoneContent
}

// ZoneChanges counts the effects of ReplaceSourceZones.
type ZoneChanges struct {
	Added, Changed, Removed, Unchanged int
	// Kept counts the zones that the source changed or dropped, but that stay as a reviewer edited or deleted them.
	Kept int
}

// ComputeZoneID returns the stable id of the zone with key in the source.
func ComputeZoneID(sourceID, key string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("hoverspot:zone/"+sourceID+"/"+key))
}

// ReplaceSourceZones stores source and makes drafts its zones, in one transaction. It writes only the zones that
// differ, and never changes a zone that a reviewer edited or deleted.
func ReplaceSourceZones(db *gorm.DB, source Source, drafts []ZoneDraft, now time.Time) (ZoneChanges, error) {
	zones, err := buildZones(source.ID, drafts, now)
	if err != nil {
		return ZoneChanges{}, err
	}
	source.ExpiresAt = computeSourceExpiry(drafts)
	var difference zoneDifference
	err = db.Transaction(func(tx *gorm.DB) error {
		// The row lock of the upsert serializes concurrent replacements of one source.
		if err := UpsertSource(tx, source); err != nil {
			return err
		}
		stored, err := lockSourceZones(tx, source.ID)
		if err != nil {
			return err
		}
		difference = compareZones(stored, zones)
		return difference.apply(tx)
	})
	if err != nil {
		return ZoneChanges{}, fmt.Errorf("replace zones of source %q: %w", source.ID, err)
	}
	return difference.counts, nil
}

func buildZones(sourceID string, drafts []ZoneDraft, now time.Time) ([]Zone, error) {
	zones := make([]Zone, len(drafts))
	keys := make(map[string]bool, len(drafts))
	for index, draft := range drafts {
		if keys[draft.Key] {
			return nil, fmt.Errorf("source %q has two zones with key %q", sourceID, draft.Key)
		}
		keys[draft.Key] = true
		hash, err := hashDraft(draft)
		if err != nil {
			return nil, fmt.Errorf("hash zone %q: %w", draft.Key, err)
		}
		zones[index] = Zone{
			ID:          ComputeZoneID(sourceID, draft.Key),
			SourceID:    sourceID,
			GroupID:     sourceID + ":" + cmp.Or(draft.GroupKey, draft.Key),
			ZoneContent: draft.ZoneContent,
			ContentHash: hash,
			Version:     1,
			UpdatedAt:   now,
		}
	}
	return zones, nil
}

func hashDraft(draft ZoneDraft) ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(draft); err != nil {
		return nil, err
	}
	if err := wkb.NewEncoder(hash).Encode(orb.Polygon(draft.Geometry)); err != nil {
		return nil, err
	}
	return hash.Sum(nil), nil
}

// computeSourceExpiry returns the time after which more than half of the published zones have expired, or nil.
// A published zone lasts until the last period of its last part ends.
func computeSourceExpiry(drafts []ZoneDraft) *time.Time {
	endByGroup := map[string]*time.Time{}
	for _, draft := range drafts {
		group := cmp.Or(draft.GroupKey, draft.Key)
		end, seen := endByGroup[group]
		if !seen || draft.ValidTo == nil || (end != nil && draft.ValidTo.After(*end)) {
			endByGroup[group] = draft.ValidTo
		}
	}
	var ends []time.Time
	for _, end := range endByGroup {
		if end != nil {
			ends = append(ends, *end)
		}
	}
	median := len(endByGroup) / 2
	if median >= len(ends) {
		return nil
	}
	slices.SortFunc(ends, time.Time.Compare)
	return &ends[median]
}

type zoneDifference struct {
	counts     ZoneChanges
	upserts    []Zone
	removedIDs database.UUIDArray
}

func compareZones(stored, supplied []Zone) zoneDifference {
	remaining := make(map[uuid.UUID]*Zone, len(stored))
	for index := range stored {
		remaining[stored[index].ID] = &stored[index]
	}
	var difference zoneDifference
	for _, zone := range supplied {
		previous, exists := remaining[zone.ID]
		delete(remaining, zone.ID)
		switch {
		case !exists:
			difference.counts.Added++
			difference.upserts = append(difference.upserts, zone)
		case bytes.Equal(previous.ContentHash, zone.ContentHash):
			difference.counts.Unchanged++
		case previous.ReviewedAt != nil:
			difference.counts.Kept++
		default:
			difference.counts.Changed++
			zone.Version = previous.Version + 1
			difference.upserts = append(difference.upserts, zone)
		}
	}
	for id, zone := range remaining {
		if zone.ReviewedAt != nil {
			difference.counts.Kept++
			continue
		}
		difference.counts.Removed++
		difference.removedIDs = append(difference.removedIDs, id)
	}
	return difference
}

func (d zoneDifference) apply(tx *gorm.DB) error {
	if err := tx.Where("id = ANY(?)", d.removedIDs).Delete(&Zone{}).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(d.upserts, database.BatchSize).Error
}
