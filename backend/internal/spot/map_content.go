package spot

import (
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"hoverspot/internal/mapversion"
)

// maxPrefixLength is the number of characters of each word that the name index holds.
const maxPrefixLength = 3

// mapState describes the database snapshot that a mapContent holds.
type mapState struct {
	mapversion.Version
	readAt                time.Time
	publishedCountryCodes []string
}

// prefixBucket holds the spots with one word prefix. Removed spots stay until they are half of it.
type prefixBucket struct {
	spots        []*Summary
	removedCount int
}

// mapContent holds the approved spots of one version, by id, by position and by the prefixes of their words.
type mapContent struct {
	mapState
	tree          *treeNode
	spotsByID     map[uuid.UUID]*Summary
	spotsByPrefix map[string]*prefixBucket
}

func (c *mapContent) applyUpdate(update mapUpdate) {
	if update.isComplete {
		*c = mapContent{spotsByID: map[uuid.UUID]*Summary{}, spotsByPrefix: map[string]*prefixBucket{}}
	}
	c.mapState = update.mapState
	for _, id := range update.changedIDs {
		if spot, exists := c.spotsByID[id]; exists {
			c.removeSpot(spot)
		}
	}
	for _, spot := range update.spots {
		c.insertSpot(spot)
	}
}

func (c *mapContent) insertSpot(spot *Summary) {
	c.spotsByID[spot.ID] = spot
	c.tree = c.tree.insertSpot(spot)
	for _, prefix := range listWordPrefixes(spot.SearchName) {
		bucket := c.spotsByPrefix[prefix]
		if bucket == nil {
			bucket = &prefixBucket{}
			c.spotsByPrefix[prefix] = bucket
		}
		bucket.spots = append(bucket.spots, spot)
	}
}

func (c *mapContent) removeSpot(spot *Summary) {
	delete(c.spotsByID, spot.ID)
	c.tree = c.tree.removeSpot(spot)
	spot.isRemoved = true
	for _, prefix := range listWordPrefixes(spot.SearchName) {
		bucket := c.spotsByPrefix[prefix]
		if bucket.removedCount++; 2*bucket.removedCount >= len(bucket.spots) {
			*bucket = prefixBucket{spots: slices.DeleteFunc(bucket.spots, func(stored *Summary) bool { return stored.isRemoved })}
		}
	}
}

// visitNameMatches calls visit for each spot in whose name every word of searchText starts a word.
func (c *mapContent) visitNameMatches(searchText string, visit func(*Summary)) {
	var candidates []*Summary
	for index, prefix := range listWordPrefixes(searchText) {
		bucket := c.spotsByPrefix[prefix]
		if bucket == nil {
			return
		}
		if index == 0 || len(bucket.spots) < len(candidates) {
			candidates = bucket.spots
		}
	}
	words := strings.Fields(searchText)
	for _, spot := range candidates {
		if !spot.isRemoved && hasWordPrefixes(spot.SearchName, words) {
			visit(spot)
		}
	}
}

// listWordPrefixes returns each prefix once.
func listWordPrefixes(searchName string) []string {
	prefixes := make([]string, 0, maxPrefixLength*(1+strings.Count(searchName, " ")))
	for word := range strings.FieldsSeq(searchName) {
		for length, end := 0, 0; length < maxPrefixLength && end < len(word); length++ {
			_, size := utf8.DecodeRuneInString(word[end:])
			if end += size; !slices.Contains(prefixes, word[:end]) {
				prefixes = append(prefixes, word[:end])
			}
		}
	}
	return prefixes
}

func hasWordPrefixes(name string, prefixes []string) bool {
	for _, prefix := range prefixes {
		if !hasWordPrefix(name, prefix) {
			return false
		}
	}
	return true
}

func hasWordPrefix(name, prefix string) bool {
	for hasWord := true; hasWord; _, name, hasWord = strings.Cut(name, " ") {
		if strings.HasPrefix(name, prefix) {
			return true
		}
	}
	return false
}
