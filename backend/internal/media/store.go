package media

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
	"hoverspot/internal/jobs"
	"hoverspot/internal/spot"
)

const (
	// QuotaBytes is the total size of the files of one user.
	QuotaBytes = 1 << 30

	maxConcurrentDecodes = 4
	writeTimeout         = 30 * time.Second
	// orphanCheckDelay exceeds writeTimeout, so an upload holds the lock of its storage key or has ended by then.
	orphanCheckDelay = 10 * time.Minute
)

// Store reads and writes the files in the media directory, which all server instances share.
type Store struct {
	db          *gorm.DB
	storage     storage
	decodeSlots *semaphore.Weighted
}

// NewStore returns a store on directory, which is created by the first upload.
func NewStore(db *gorm.DB, directory string) *Store {
	return &Store{db: db, storage: storage{directory: directory}, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// Upload is a file as a client sends it.
type Upload struct {
	ID, OwnerID uuid.UUID
	Purpose     Purpose
	Data        []byte
}

// Save stores upload. A repeated upload with the same ID returns the stored row and changes nothing.
func (s *Store) Save(ctx context.Context, upload Upload, now time.Time) (Media, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return Media{}, err
	}
	prepared, err := prepareContent(upload.Data, upload.Purpose)
	s.decodeSlots.Release(1)
	if err != nil {
		return Media{}, err
	}
	created := Media{
		ID: upload.ID, OwnerID: &upload.OwnerID, Purpose: upload.Purpose, StorageKey: uuid.New(), ContentType: prepared.contentType,
		Width: prepared.width, Height: prepared.height, SizeBytes: len(prepared.bytesBySize[Full]), CreatedAt: now,
	}
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	db := s.db.WithContext(ctx)
	// This task precedes the files, so that no failure or crash before the commit can orphan them.
	if err := jobs.EnqueueAfter(db, orphanCheckDelay, DeleteFilesTask, created.StorageKey.String()); err != nil {
		return Media{}, err
	}
	var stored Media
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if stored, err = insertRow(tx, created); err != nil || stored.StorageKey != created.StorageKey {
			return err
		}
		if err := lockStorageKey(tx, created.StorageKey); err != nil {
			return err
		}
		return s.writeFiles(created.StorageKey, prepared)
	})
	return stored, err
}

// insertRow returns created, or the row that an earlier upload with its ID stored.
func insertRow(tx *gorm.DB, created Media) (Media, error) {
	ownerID := *created.OwnerID
	if _, err := account.LockUser(tx, ownerID); err != nil {
		return Media{}, err
	}
	inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
	if inserted.Error != nil {
		return Media{}, fmt.Errorf("create media %s: %w", created.ID, inserted.Error)
	}
	if inserted.RowsAffected == 1 {
		return created, checkQuota(tx, ownerID)
	}
	stored, err := findMedia(tx, created.ID)
	if err != nil {
		return Media{}, err
	}
	if stored == nil || !stored.isOwnedBy(ownerID) || stored.Purpose != created.Purpose {
		return Media{}, apperror.New(apperror.MediaInUse, "id %s belongs to another file", created.ID)
	}
	return *stored, nil
}

func checkQuota(tx *gorm.DB, ownerID uuid.UUID) error {
	var totalBytes int64
	if err := tx.Raw("SELECT sum(size_bytes) FROM media WHERE owner_id = ?", ownerID).Scan(&totalBytes).Error; err != nil {
		return fmt.Errorf("sum media sizes: %w", err)
	}
	if totalBytes > QuotaBytes {
		return apperror.New(apperror.QuotaExceeded, "the files of one account are limited to %d MB", QuotaBytes>>20)
	}
	return nil
}

func (s *Store) writeFiles(storageKey uuid.UUID, prepared content) error {
	for size, data := range prepared.bytesBySize {
		if err := s.storage.writeFile(storageKey, size, data); err != nil {
			return errors.Join(apperror.New(apperror.Unavailable, "the file cannot be stored at the moment"), err)
		}
	}
	return nil
}

// Download is an open file, which the caller closes.
type Download struct {
	File        *os.File
	ContentType string
	IsPublic    bool
}

// Open returns a file that viewer may see. A guest is nil. Everyone sees the photos of approved spots, reviewers
// those of pending spots, and owners all their files.
func (s *Store) Open(ctx context.Context, id uuid.UUID, size Size, viewer *account.User) (Download, error) {
	var row struct {
		Media
		SpotStatus spot.Status
	}
	query := s.db.WithContext(ctx).Raw(`
		SELECT media.*, spots.status AS spot_status FROM media LEFT JOIN spots ON spots.id = record_id AND purpose = ?
		WHERE media.id = ?`, SpotPhoto, id).Scan(&row)
	if query.Error != nil {
		return Download{}, fmt.Errorf("find media %s: %w", id, query.Error)
	}
	isPublic := row.SpotStatus == spot.Approved
	isOwner := viewer != nil && row.isOwnedBy(viewer.ID)
	isUnderReview := viewer != nil && viewer.Role == account.Reviewer && row.SpotStatus == spot.Pending
	if !isPublic && !isOwner && !isUnderReview {
		return Download{}, newNotFoundError(id)
	}
	if size == Thumbnail && !row.HasThumbnail() {
		return Download{}, newNotFoundError(id)
	}
	file, err := os.Open(s.storage.getPath(row.StorageKey, size))
	if err != nil {
		// A row without its file is a fault of the storage, such as a missing mount, and not a deletion.
		return Download{}, errors.Join(apperror.New(apperror.Unavailable, "the file cannot be read at the moment"), err)
	}
	return Download{File: file, ContentType: row.ContentType, IsPublic: isPublic}, nil
}
