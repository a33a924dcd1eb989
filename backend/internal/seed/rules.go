package seed

import (
	"fmt"
	"time"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/database"
	"hoverspot/internal/geocoding"
)

type ruleRecord struct {
	CountryCode string
	airspace.RuleContent
	ReviewedOn string
}

var ruleContentColumns = []string{
	"regime", "default_max_altitude_m", "registration", "registration_above_g", "registration_includes_threshold",
	"registration_if_camera", "camera_rule_min_weight_g", "summary", "summary_translations", "authority", "authority_url",
	"official_map_url", "reviewed_on",
}

var territoryZoneByRegime = map[airspace.Regime]airspace.ZoneContent{
	airspace.RegimeBanned: {
		Type: airspace.Prohibited, MaxAltitudeM: new(0), Notes: "Recreational drone flights are banned throughout the country.",
	},
	airspace.RegimePermit: {
		Type: airspace.Restricted, Notes: "You need a permit or an approval before you fly anywhere in the country.",
	},
	airspace.RegimeVisitorsBarred: {
		Type: airspace.Restricted, Notes: "Visitors may not fly drones in the country. Residents need an approval or a registration.",
	},
}

func (l loader) readCountryRules() ([]airspace.CountryRule, error) {
	records, err := readJSON[ruleRecord](l.files, rulesFile)
	if err != nil {
		return nil, err
	}
	rules := make([]airspace.CountryRule, len(records))
	for index, record := range records {
		rule := airspace.CountryRule{CountryCode: record.CountryCode, RuleContent: record.RuleContent, Version: 1, UpdatedAt: l.now}
		if rule.ReviewedOn, err = time.Parse(time.DateOnly, record.ReviewedOn); err != nil {
			return nil, fmt.Errorf("reviewedOn of rule %q: %w", record.CountryCode, err)
		}
		if rule.SummaryTranslations == nil {
			rule.SummaryTranslations = map[string]string{}
		}
		rules[index] = rule
	}
	return rules, nil
}

func (l loader) loadCountryRules() (string, error) {
	rules, err := l.readCountryRules()
	if err != nil {
		return "", err
	}
	upsert := database.BuildVersionedUpsert("country_rules", "country_code", ruleContentColumns)
	upsert.Where.Exprs = append(upsert.Where.Exprs, gorm.Expr("country_rules.edited_at IS NULL"))
	written := l.tx.Clauses(upsert).Create(rules)
	if written.Error != nil {
		return "", written.Error
	}
	// A reviewer cannot edit the regime, so a new ban also reaches an edited rule.
	if err := l.tx.Clauses(database.BuildVersionedUpsert("country_rules", "country_code", []string{"regime"})).Create(rules).Error; err != nil {
		return "", err
	}
	countryCodes := make([]string, len(rules))
	for index, rule := range rules {
		countryCodes[index] = rule.CountryCode
	}
	removed := l.tx.Where("edited_at IS NULL AND country_code NOT IN ?", countryCodes).Delete(&airspace.CountryRule{})
	return fmt.Sprintf("%d added or changed, %d removed", written.RowsAffected, removed.RowsAffected), removed.Error
}

// loadTerritoryZones covers each country that bans drones or requires a permit.
func (l loader) loadTerritoryZones() (string, error) {
	rules, err := l.readCountryRules()
	if err != nil {
		return "", err
	}
	source := airspace.Source{
		ID: "territories", Name: "Countries that ban drones or require a permit",
		Attribution: "Hoverspot, model-written. Boundaries from country-coder (ISC).",
	}
	var drafts []airspace.ZoneDraft
	for _, rule := range rules {
		if rule.ReviewedOn.After(source.DataDate) {
			source.DataDate = rule.ReviewedOn
		}
		content, needsZone := territoryZoneByRegime[rule.Regime]
		if !needsZone {
			continue
		}
		country, err := geocoding.GetCountry(l.tx, rule.CountryCode)
		if err != nil {
			return "", err
		}
		polygons, err := l.listTerritoryPolygons(rule.CountryCode)
		if err != nil {
			return "", err
		}
		content.Name, content.Category = country.Name, airspace.CategoryCountry
		content.Authority, content.AuthorityURL = rule.Authority, rule.AuthorityURL
		drafts = append(drafts, buildDrafts(rule.CountryCode, content, polygons)...)
	}
	return l.replaceEstimatedZones(source, drafts)
}

// listTerritoryPolygons merges the adjacent areas of a country, so that the map draws no internal borders.
func (l loader) listTerritoryPolygons(countryCode string) ([]orb.Polygon, error) {
	var areas []geocoding.CountryArea
	err := l.tx.Raw(`
		SELECT geom AS geometry FROM ST_Dump((SELECT ST_Union(geometry) FROM country_areas WHERE country_code = ?))
		ORDER BY ST_Area(geom) DESC`, countryCode).Scan(&areas).Error
	polygons := make([]orb.Polygon, len(areas))
	for index, area := range areas {
		polygons[index] = orb.Polygon(area.Geometry)
	}
	return polygons, err
}
