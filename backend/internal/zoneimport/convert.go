package zoneimport

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
	"hoverspot/internal/zoneimport/zonefile"
)

var (
	errSpansGlobe = errors.New("a polygon spans the globe")
	errNoArea     = errors.New("a polygon encloses no area")

	// keyEscaper reserves "#" for the digest of a group key.
	keyEscaper = strings.NewReplacer("%", "%25", "#", "%23")
)

// conversion turns the features of a file into zone drafts: one for each volume, polygon and period.
type conversion struct {
	classifier
	now time.Time

	drafts   []airspace.ZoneDraft
	repaired []Finding
	skipped  []Finding
	// unreadCount counts the restricting features of which a part is missing from drafts.
	unreadCount int
}

func (c *conversion) convertFeatures(db *gorm.DB, features []zonefile.Feature) error {
	groupKeys, err := buildGroupKeys(features)
	if err != nil {
		return err
	}
	shapesByFeature := make([][]*shape, len(features))
	for index := range features {
		shapesByFeature[index] = c.listShapes(&features[index])
	}
	if err := repairShapes(db, slices.Concat(shapesByFeature...)); err != nil {
		return err
	}
	for index, feature := range features {
		c.convertFeature(feature, groupKeys[index], shapesByFeature[index])
	}
	return nil
}

// buildGroupKeys returns a unique key for each feature that does not depend on the order of the file. It is the
// identifier, followed by a digest of the name and the volumes where the identifier is missing or shared.
func buildGroupKeys(features []zonefile.Feature) ([]string, error) {
	identifierCounts := map[string]int{}
	for _, feature := range features {
		identifierCounts[feature.Identifier]++
	}
	keys, keyCounts := make([]string, len(features)), map[string]int{}
	for index, feature := range features {
		key := keyEscaper.Replace(feature.Identifier)
		if key == "" || identifierCounts[feature.Identifier] > 1 {
			volumes, err := json.Marshal(feature.Volumes)
			if err != nil {
				return nil, fmt.Errorf("hash feature %d: %w", feature.Index, err)
			}
			digest := sha256.Sum256(append(volumes, feature.Name...))
			key = fmt.Sprintf("%s#%x", key, digest[:6])
		}
		if keyCounts[key]++; keyCounts[key] > 1 {
			key = fmt.Sprintf("%s-%d", key, keyCounts[key])
		}
		keys[index] = key
	}
	return keys, nil
}

// listShapes appends an error to feature for each polygon that it cannot use.
func (c *conversion) listShapes(feature *zonefile.Feature) []*shape {
	var shapes []*shape
	for volumeIndex, volume := range feature.Volumes {
		polygons := volume.Polygons
		if volume.Circle != nil {
			polygons = geo.BuildCircle(volume.Circle.Center, volume.Circle.RadiusM, zonefile.CircleVertexCount)
		}
		for polygonIndex, polygon := range polygons {
			// Estonia prohibits "foreign territory" with a polygon that has the country as its hole.
			if spansGlobe(polygon) && len(polygon) > 1 {
				c.skipped = append(c.skipped, newFinding(*feature, "covers the rest of the world"))
				continue
			}
			if spansGlobe(polygon) {
				feature.AddError(errSpansGlobe)
				continue
			}
			if err := unwrapLongitudes(polygon); err != nil {
				feature.AddError(err)
				continue
			}
			shapes = append(shapes, &shape{key: fmt.Sprintf("%d.%d", volumeIndex, polygonIndex), floor: volume.Floor, polygon: polygon})
		}
	}
	return shapes
}

func (c *conversion) convertFeature(feature zonefile.Feature, groupKey string, shapes []*shape) {
	content := c.describeFeature(feature)
	isRestricting := content.Type != airspace.Advisory
	if isRestricting && feature.Restriction == zonefile.RestrictionNone {
		feature.AddRepair("NO_RESTRICTION read as " + string(content.Type) + ", because the zone needs a permission or is a danger area")
	}
	for _, part := range shapes {
		if len(part.pieces) == 0 {
			feature.AddError(errNoArea)
		} else if part.defect != "" {
			feature.AddRepair("invalid polygon repaired: " + strings.ToLower(part.defect))
		}
		c.appendDrafts(groupKey, part, c.applyFloor(content, part.floor), feature.Periods)
	}
	if len(feature.Repairs) > 0 {
		c.repaired = append(c.repaired, newFinding(feature, feature.Repairs...))
	}
	if len(feature.Errors) > 0 {
		c.skipped = append(c.skipped, newFinding(feature, feature.Errors...))
		if isRestricting && !hasExpired(feature, c.now) {
			c.unreadCount++
		}
	}
}

func (c *conversion) appendDrafts(groupKey string, part *shape, content airspace.ZoneContent, periods []zonefile.Period) {
	for pieceIndex, piece := range part.pieces {
		for periodIndex, period := range periods {
			content.Geometry, content.ValidFrom, content.ValidTo, content.Schedule = piece, period.From, period.To, period.Schedule
			c.drafts = append(c.drafts, airspace.ZoneDraft{
				Key:         fmt.Sprintf("%s/%s.%d.%d", groupKey, part.key, pieceIndex, periodIndex),
				GroupKey:    groupKey,
				ZoneContent: content,
			})
		}
	}
}

func hasExpired(feature zonefile.Feature, now time.Time) bool {
	return !slices.ContainsFunc(feature.Periods, func(period zonefile.Period) bool { return period.To == nil || !period.To.Before(now) })
}
