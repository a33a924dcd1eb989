package media

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/jobs"
)

// SweepTask is handled by Store.SweepFiles.
const SweepTask = "media:sweep"

// lockStorageKey makes the deletion of files wait for the transaction that writes them. A commit can take any time.
func lockStorageKey(tx *gorm.DB, storageKey uuid.UUID) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "media:"+storageKey.String()).Error; err != nil {
		return fmt.Errorf("lock storage key %s: %w", storageKey, err)
	}
	return nil
}

// DeleteUnreferencedFiles deletes the files of storageKey unless a row refers to them.
func (s *Store) DeleteUnreferencedFiles(ctx context.Context, storageKey uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockStorageKey(tx, storageKey); err != nil {
			return err
		}
		unreferencedKeys, err := listUnreferencedKeys(tx, []uuid.UUID{storageKey})
		if err != nil || len(unreferencedKeys) == 0 {
			return err
		}
		return s.storage.deleteFiles(storageKey)
	})
}

// SweepFiles queues the deletion of each file without a row. It finds those that have no task, as after a restore.
// It refuses a directory in which most files have no row, because that is the directory of another database.
func (s *Store) SweepFiles(ctx context.Context) error {
	storedKeys, err := s.storage.listKeys()
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	unreferencedKeys, err := listUnreferencedKeys(db, storedKeys)
	if err != nil {
		return err
	}
	if 2*len(unreferencedKeys) > len(storedKeys) {
		return fmt.Errorf("%d of the %d uploads in MEDIA_DIRECTORY have no row, so none is deleted: check DATABASE_URL",
			len(unreferencedKeys), len(storedKeys))
	}
	for _, storageKey := range unreferencedKeys {
		if err := jobs.EnqueueAfter(db, orphanCheckDelay, DeleteFilesTask, storageKey.String()); err != nil {
			return err
		}
	}
	return nil
}

func listUnreferencedKeys(db *gorm.DB, storageKeys []uuid.UUID) (unreferencedKeys []uuid.UUID, err error) {
	for batch := range slices.Chunk(storageKeys, database.BatchSize) {
		var keys database.UUIDArray
		err := db.Raw(`SELECT ARRAY(SELECT key FROM unnest(?::uuid[]) AS key WHERE NOT EXISTS (SELECT FROM media WHERE storage_key = key))`,
			database.UUIDArray(batch)).Row().Scan(&keys)
		if err != nil {
			return nil, fmt.Errorf("find storage keys without a row: %w", err)
		}
		unreferencedKeys = append(unreferencedKeys, keys...)
	}
	return unreferencedKeys, nil
}
