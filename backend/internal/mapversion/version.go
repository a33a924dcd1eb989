// Package mapversion tells whether data that was derived from the public map is still current.
package mapversion

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
)

// Version identifies the public map data of one database snapshot.
type Version struct {
	// Revision changes with every commit to zones, sources, country rules, approved spots, places or country areas.
	Revision string
	// ExpiresAt is the next expiry of a zone or a source, which changes responses without a write.
	ExpiresAt *time.Time
}

// IsCurrent reports whether data of v can be served at now, given the latest revision.
func (v Version) IsCurrent(revision string, now time.Time) bool {
	return v.Revision == revision && (v.ExpiresAt == nil || !v.ExpiresAt.Before(now))
}

// Read returns the version of the snapshot of tx.
func Read(tx *gorm.DB, now time.Time) (version Version, err error) {
	err = tx.Raw("SELECT revision, (?) FROM map_revision", airspace.SelectNextExpiry(tx, now)).Row().Scan(&version.Revision, &version.ExpiresAt)
	if err != nil {
		return Version{}, fmt.Errorf("read map version: %w", err)
	}
	return version, nil
}
