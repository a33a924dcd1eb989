// Package search ranks spots, places and countries by name, size and distance.
package search

import (
	"bytes"
	"cmp"
	"context"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/geo"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/searchtext"
	"hoverspot/internal/spot"
)

const (
	maxResults = 10
	// minAlternateNameBytes is 4 Latin, 2 Cyrillic or 2 Chinese characters.
	minAlternateNameBytes = 4
)

// A score is in powers of ten of population: one point more equals a place ten times as large.
const (
	spotScore      = 4.5
	countryScore   = 6.5
	exactNameBonus = 1.5
	// leadingNameBonus applies when the displayed name starts with the query, and not only a later word or an alternate name.
	leadingNameBonus = 1.2
	// A result loses distancePenalty points for each tenfold distance beyond nearbyDistanceM.
	distancePenalty = 1.1
	nearbyDistanceM = 20_000
)

// ResultType names the table that a result comes from.
type ResultType string

// The result types.
const (
	TypeSpot    ResultType = "spot"
	TypePlace   ResultType = "place"
	TypeCountry ResultType = "country"
)

// Result is one match.
type Result struct {
	Type        ResultType
	ID          string
	Name        string
	Region      *string
	CountryCode *string
	Point       orb.Point
	// Bounds is set for a country.
	Bounds *geo.Bounds

	score float64
}

type query struct {
	text   string
	origin *orb.Point
}

// FindResults returns the best matches for text. Case and accents are ignored. With an origin, nearer results rank higher.
func FindResults(ctx context.Context, db *gorm.DB, spotIndex *spot.MapIndex, text string, origin *orb.Point) ([]Result, error) {
	q := query{text: searchtext.Normalize(text), origin: origin}
	if q.text == "" {
		return nil, nil
	}
	results, err := q.findSpots(ctx, spotIndex)
	if err != nil {
		return nil, err
	}
	places, err := geocoding.ListPlacesByPrefix(db.WithContext(ctx), q.text, origin)
	if err != nil {
		return nil, err
	}
	countries, err := geocoding.ListCountriesByPrefix(db.WithContext(ctx), q.text)
	if err != nil {
		return nil, err
	}
	for _, place := range places {
		results = insertRanked(results, q.ratePlace(place))
	}
	for _, country := range countries {
		results = insertRanked(results, q.rateCountry(country))
	}
	return results, nil
}

// insertRanked keeps results ordered by descending score and at most maxResults long.
func insertRanked(results []Result, result Result) []Result {
	index, _ := slices.BinarySearchFunc(results, result, func(a, b Result) int {
		return cmp.Or(cmp.Compare(b.score, a.score), strings.Compare(a.ID, b.ID))
	})
	results = slices.Insert(results, index, result)
	return results[:min(len(results), maxResults)]
}

// findSpots returns the best spots in whose name each word of the query starts a word.
func (q query) findSpots(ctx context.Context, spotIndex *spot.MapIndex) ([]Result, error) {
	var results []Result
	var lastID uuid.UUID
	err := spotIndex.VisitNameMatches(ctx, q.text, func(match *spot.Summary) {
		score := spotScore + q.computeBonus(match.SearchName, match.SearchName == q.text, match.Point)
		// This is the order of insertRanked, without the allocation of a Result for each of thousands of matches.
		if len(results) == maxResults && cmp.Or(cmp.Compare(results[maxResults-1].score, score), bytes.Compare(match.ID[:], lastID[:])) > 0 {
			return
		}
		results = insertRanked(results, Result{
			Type: TypeSpot, ID: match.ID.String(), Name: match.Name, CountryCode: match.CountryCode, Point: match.Point, score: score,
		})
		lastID = uuid.MustParse(results[len(results)-1].ID)
	})
	return results, err
}

func (q query) ratePlace(place geocoding.PlaceMatch) Result {
	// GeoNames gives many villages a population of 0.
	score := math.Log10(float64(place.Population) + 200)
	searchName := searchtext.Normalize(place.Name)
	if !strings.HasPrefix(searchName, q.text) {
		score += q.rateAlternateName()
	}
	return Result{
		Type: TypePlace, ID: strconv.Itoa(place.ID), Name: place.Name, Region: place.Region, CountryCode: &place.CountryCode, Point: place.Point(),
		score: score + q.computeBonus(searchName, place.Exact, place.Point()),
	}
}

// rateAlternateName trusts a match on an alternate name only for a longer query, because a large city has hundreds
// of transliterations, and one of them starts with almost any two letters.
func (q query) rateAlternateName() float64 {
	if len(q.text) < minAlternateNameBytes {
		return -leadingNameBonus
	}
	return leadingNameBonus / 2
}

func (q query) rateCountry(country geocoding.Country) Result {
	return Result{
		Type: TypeCountry, ID: country.Code, Name: country.Name, CountryCode: &country.Code, Point: country.Center(), Bounds: &country.Bounds,
		score: countryScore + q.computeBonus(searchtext.Normalize(country.Name), slices.Contains(country.SearchNames, q.text), country.Center()),
	}
}

func (q query) computeBonus(searchName string, exact bool, point orb.Point) float64 {
	var bonus float64
	if exact {
		bonus += exactNameBonus
	}
	if strings.HasPrefix(searchName, q.text) {
		bonus += leadingNameBonus
	}
	if q.origin != nil {
		bonus -= distancePenalty * math.Log10(1+geo.MeasureDistanceM(*q.origin, point)/nearbyDistanceM)
	}
	return bonus
}
