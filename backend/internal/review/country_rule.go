package review

import (
	"cmp"
	"fmt"
	"reflect"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/textfield"
)

const registrationByWeight = "by_weight"

// RuleEdit replaces one version of a country rule.
type RuleEdit struct {
	CountryCode                   string
	Version                       int
	Published                     bool
	DefaultMaxAltitudeM           *int
	Registration                  string
	RegistrationAboveG            *int
	RegistrationIncludesThreshold bool
	RegistrationIfCamera          bool
	Summary                       string
	Authority                     string
	OfficialMapURL                *string
}

// PutCountryRule applies edit and returns the rule with its publication state.
func PutCountryRule(db *gorm.DB, edit RuleEdit, now time.Time) (rule airspace.CountryRule, err error) {
	if err := edit.normalize(); err != nil {
		return rule, err
	}
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Exec("SELECT FROM country_rules WHERE country_code = ? FOR UPDATE", edit.CountryCode).Error; err != nil {
			return fmt.Errorf("lock rule of %s: %w", edit.CountryCode, err)
		}
		if rule, err = getCountryRule(tx, edit.CountryCode, now); err != nil {
			return err
		}
		if err := checkVersion("rule", rule.Version, edit.Version); err != nil {
			return err
		}
		edit.applyTo(&rule, now)
		if isWithdrawn := rule.PublicationOverride != nil && !*rule.PublicationOverride; isWithdrawn && edit.Published {
			rule.PublicationOverride = nil
		}
		if rule, err = saveCountryRule(tx, rule, now); err != nil || rule.Published == edit.Published {
			return err
		}
		// The override is stored only when it differs, so that a mere edit leaves the publication to the zone sources.
		rule.PublicationOverride = &edit.Published
		if rule, err = saveCountryRule(tx, rule, now); err != nil || rule.Published == edit.Published {
			return err
		}
		return newNotPublishableError(rule, now)
	})
	return rule, err
}

func (e *RuleEdit) normalize() error {
	if e.Registration == registrationByWeight && e.RegistrationAboveG == nil {
		return apperror.NewInvalidField("registrationAboveG", "is required when registration is %s", registrationByWeight)
	}
	return cmp.Or(textfield.TrimRequired("summary", &e.Summary, 1), textfield.TrimRequired("authority", &e.Authority, 1))
}

func (e RuleEdit) applyTo(rule *airspace.CountryRule, now time.Time) {
	content := rule.RuleContent
	content.DefaultMaxAltitudeM, content.Authority, content.OfficialMapURL = e.DefaultMaxAltitudeM, e.Authority, e.OfficialMapURL
	content.Registration, content.RegistrationAboveG = e.Registration, e.RegistrationAboveG
	content.RegistrationIncludesThreshold, content.RegistrationIfCamera = e.RegistrationIncludesThreshold, e.RegistrationIfCamera
	if content.Summary != e.Summary {
		// The translations would state the previous rules.
		content.Summary, content.SummaryTranslations = e.Summary, map[string]string{}
	}
	if !reflect.DeepEqual(content, rule.RuleContent) {
		content.ReviewedOn = now.UTC()
		rule.RuleContent, rule.EditedAt = content, &now
	}
	rule.Version++
	rule.UpdatedAt = now
}

func newNotPublishableError(rule airspace.CountryRule, now time.Time) error {
	cause := "one of its official sources is incomplete"
	if !rule.IsPublishable() {
		cause = "it needs the regime open and a default altitude"
	} else if rule.PublishedUntil != nil && rule.PublishedUntil.Before(now) {
		cause = "most of its official zones have expired"
	}
	return apperror.New(apperror.RuleNotPublishable, "the rule of %s cannot be published: %s", rule.CountryCode, cause)
}

// saveCountryRule returns the rule with the publication state that results.
func saveCountryRule(tx *gorm.DB, rule airspace.CountryRule, now time.Time) (airspace.CountryRule, error) {
	if err := tx.Select("*").Updates(&rule).Error; err != nil {
		return rule, fmt.Errorf("update rule of %s: %w", rule.CountryCode, err)
	}
	return getCountryRule(tx, rule.CountryCode, now)
}

func getCountryRule(tx *gorm.DB, countryCode string, now time.Time) (airspace.CountryRule, error) {
	rule, err := airspace.FindCountryRule(tx, countryCode, now)
	if err != nil {
		return airspace.CountryRule{}, err
	}
	if rule == nil {
		return airspace.CountryRule{}, apperror.New(apperror.NotFound, "country %s has no rule", countryCode)
	}
	return *rule, nil
}
