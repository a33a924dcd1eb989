package spot

import (
	"strings"
	"time"

	"github.com/google/uuid"
)

// maxPrefixLength is the number of characters of each word that the name index holds.
const maxPrefixLength = 3

// mapVersion identifies the data of a mapContent.
type mapVersion struct {
	revision string
	readAt   time.Time
	// expiresAt is the next expiry of a zone or a source, which changes responses without a write.
	expiresAt             *time.Time
	publishedCountryCodes []string
}

func (v mapVersion) isCurrent(revision string, now time.Time) bool {
	return v.revision == revision && (v.expiresAt == nil || !v.expiresAt.Before(now))
}

// mapContent holds the approved spots of one version, by id, by position and by the prefixes of their words.
type mapContent struct {
	mapVersion
	tree          *treeNode
	spotsByID     map[uuid.UUID]*Summary
	spotsByPrefix map[string]map[*Summary]struct{}
}

func (c *mapContent) applyUpdate(update mapUpdate) {
	if update.isComplete {
		*c = mapContent{spotsByID: map[uuid.UUID]*Summary{}, spotsByPrefix: map[string]map[*Summary]struct{}{}}
	}
	c.mapVersion = update.mapVersion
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
		if c.spotsByPrefix[prefix] == nil {
			c.spotsByPrefix[prefix] = map[*Summary]struct{}{}
		}
		c.spotsByPrefix[prefix][spot] = struct{}{}
	}
}

func (c *mapContent) removeSpot(spot *Summary) {
	delete(c.spotsByID, spot.ID)
	c.tree = c.tree.removeSpot(spot)
	for _, prefix := range listWordPrefixes(spot.SearchName) {
		delete(c.spotsByPrefix[prefix], spot)
	}
}

// visitNameMatches calls visit for each spot in whose name every word of searchText starts a word.
func (c *mapContent) visitNameMatches(searchText string, visit func(*Summary)) {
	var candidates map[*Summary]struct{}
	for index, prefix := range listWordPrefixes(searchText) {
		if spots := c.spotsByPrefix[prefix]; index == 0 || len(spots) < len(candidates) {
			candidates = spots
		}
	}
	words := strings.Fields(searchText)
	for spot := range candidates {
		if hasWordPrefixes(spot.SearchName, words) {
			visit(spot)
		}
	}
}

func listWordPrefixes(searchName string) []string {
	var prefixes []string
	for word := range strings.FieldsSeq(searchName) {
		characters := []rune(word)
		for length := range min(len(characters), maxPrefixLength) {
			prefixes = append(prefixes, string(characters[:length+1]))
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
