package airspace

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
)

// Regime tells whether a visitor may fly in a country without a permit.
type Regime string

// The regimes.
const (
	RegimeOpen           Regime = "open"
	RegimePermit         Regime = "permit"
	RegimeVisitorsBarred Regime = "visitors_barred"
	RegimeBanned         Regime = "banned"
)

// RuleContent is the part of a country rule that the data file or a reviewer defines.
type RuleContent struct {
	Regime                        Regime
	DefaultMaxAltitudeM           *int
	Registration                  string
	RegistrationAboveG            *int
	RegistrationIncludesThreshold bool
	RegistrationIfCamera          bool
	CameraRuleMinWeightG          *int
	Summary                       string
	SummaryTranslations           map[string]string `gorm:"serializer:json"`
	Authority                     string
	AuthorityURL                  *string
	OfficialMapURL                *string
	ReviewedOn                    time.Time
}

// IsPublishable reports whether the rule may ever give the verdict Allowed.
func (r RuleContent) IsPublishable() bool {
	return r.Regime == RegimeOpen && r.DefaultMaxAltitudeM != nil
}

// CountryRule is a row of the country_rules table.
type CountryRule struct {
	CountryCode string `gorm:"primaryKey"`
	RuleContent
	// PublicationOverride is a reviewer's decision to publish or withdraw. With nil, the zone sources decide.
	PublicationOverride *bool
	// EditedAt is the time at which a reviewer last changed the content. The seed never changes such a rule.
	EditedAt  *time.Time
	Version   int
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`

	// Published and PublishedUntil are computed by ListCountryRules.
	Published      bool       `gorm:"-"`
	PublishedUntil *time.Time `gorm:"-"`
}

// ListCountryRules returns every rule with its publication state at now, ordered by country code.
func ListCountryRules(db *gorm.DB, now time.Time) ([]CountryRule, error) {
	return findRules(db, db.Model(&CountryRule{}), now)
}

// FindCountryRule returns the rule of a country with its publication state at now, or nil.
func FindCountryRule(db *gorm.DB, countryCode string, now time.Time) (*CountryRule, error) {
	rules, err := findRules(db, db.Where("country_code = ?", countryCode), now)
	if len(rules) == 0 {
		return nil, err
	}
	return &rules[0], nil
}

// RevokePublication removes a reviewer's decision to publish the rule of a country, so that its zone sources decide
// again. It increments the version, which refuses an edit that was opened while the rule was published.
func RevokePublication(db *gorm.DB, countryCode string, now time.Time) error {
	err := db.Exec(`UPDATE country_rules SET publication_override = nullif(publication_override, true), version = version + 1, updated_at = ?
		WHERE country_code = ?`, now, countryCode).Error
	if err != nil {
		return fmt.Errorf("revoke publication of %s: %w", countryCode, err)
	}
	return nil
}

// ListPublishedCountryCodes returns the countries whose rule is published at now, in order. Call it in the
// database.ReadSnapshot that reads the zones of the same response.
func ListPublishedCountryCodes(db *gorm.DB, now time.Time) ([]string, error) {
	rules, err := findRules(db, db.Select("country_code", "regime", "default_max_altitude_m", "publication_override"), now)
	if err != nil {
		return nil, err
	}
	codes := []string{}
	for _, rule := range rules {
		if rule.Published {
			codes = append(codes, rule.CountryCode)
		}
	}
	return codes, nil
}

func findRules(db, ruleQuery *gorm.DB, now time.Time) ([]CountryRule, error) {
	var rules []CountryRule
	if err := ruleQuery.Order("country_code").Find(&rules).Error; err != nil {
		return nil, fmt.Errorf("list country rules: %w", err)
	}
	sources, err := ListSources(db)
	if err != nil {
		return nil, err
	}
	for index := range rules {
		rules[index].computePublication(sources, now)
	}
	return rules, nil
}

// computePublication sets Published and PublishedUntil. An expired or incompletely read source overrides a reviewer's decision too.
func (r *CountryRule) computePublication(sources []Source, now time.Time) {
	var covered, incomplete bool
	for _, source := range sources {
		if source.Partial || !slices.Contains(source.CountryCodes, r.CountryCode) {
			continue
		}
		covered = covered || source.PublishesRules
		if source.Kind != SourceOfficial {
			continue
		}
		incomplete = incomplete || !source.PublishesRules
		if source.ExpiresAt != nil && (r.PublishedUntil == nil || source.ExpiresAt.Before(*r.PublishedUntil)) {
			r.PublishedUntil = source.ExpiresAt
		}
	}
	requested := covered
	if r.PublicationOverride != nil {
		requested = *r.PublicationOverride
	}
	expired := r.PublishedUntil != nil && r.PublishedUntil.Before(now)
	r.Published = requested && !incomplete && r.IsPublishable() && !expired
}
