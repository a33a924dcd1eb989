package airspace

import (
	"bytes"
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RekeyRevisedDrafts returns drafts with a new key for each one that the source changed after a reviewer edited or
// deleted its zone. ReplaceSourceZones then stores it beside the zone of the reviewer, and does not discard it: that
// zone could expire, or cover less, while the restriction applies. Call both in one transaction.
func RekeyRevisedDrafts(tx *gorm.DB, sourceID string, drafts []ZoneDraft) ([]ZoneDraft, error) {
	stored, err := lockSourceZones(tx, sourceID)
	if err != nil {
		return nil, err
	}
	reviewedHashes := map[uuid.UUID][]byte{}
	for _, zone := range stored {
		if zone.ReviewedAt != nil {
			reviewedHashes[zone.ID] = zone.ContentHash
		}
	}
	drafts = slices.Clone(drafts)
	for index, draft := range drafts {
		reviewedHash, isReviewed := reviewedHashes[ComputeZoneID(sourceID, draft.Key)]
		if !isReviewed {
			continue
		}
		hash, err := hashDraft(draft)
		if err != nil {
			return nil, fmt.Errorf("hash zone %q: %w", draft.Key, err)
		}
		if !bytes.Equal(hash, reviewedHash) {
			drafts[index].Key, drafts[index].GroupKey = fmt.Sprintf("%s@%x", draft.Key, hash), cmp.Or(draft.GroupKey, draft.Key)
		}
	}
	return drafts, nil
}

// lockSourceZones returns the columns that identify the content of each zone, and blocks reviewers until tx ends.
func lockSourceZones(tx *gorm.DB, sourceID string) ([]Zone, error) {
	var stored []Zone
	err := tx.Select("id", "content_hash", "version", "reviewed_at").Where("source_id = ?", sourceID).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("lock zones of source %q: %w", sourceID, err)
	}
	return stored, nil
}
