package zonefile

import (
	"bytes"
	"cmp"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
	"slices"
	"strings"
)

//go:embed mappings/*.json
var builtInMappings embed.FS

// Mapping declares how the properties of a plain GeoJSON file describe a zone.
type Mapping struct {
	// Partial marks a dataset that never holds all zones of its country.
	Partial bool `json:"partial"`

	// A feature without IdentifierProperty does not match the mapping.
	IdentifierProperty string   `json:"identifierProperty"`
	NameProperties     []string `json:"nameProperties"`
	NotesProperty      string   `json:"notesProperty"`
	// The first of Floors that a feature has applies.
	Floors  []AltitudeProperty `json:"floors"`
	Ceiling *AltitudeProperty  `json:"ceiling"`

	Restriction  Restriction `json:"restriction"`
	Reason       string      `json:"reason"`
	Conditions   string      `json:"conditions"`
	Authority    string      `json:"authority"`
	AuthorityURL string      `json:"authorityUrl"`
	Overrides    []Override  `json:"overrides"`
}

// AltitudeProperty names a property that holds a number, or text such as "120m AGL".
type AltitudeProperty struct {
	Property  string `json:"property"`
	Unit      string `json:"unit"`
	Reference string `json:"reference"`
}

// Override changes the restriction or the conditions of the features whose Property contains a text, in any case.
type Override struct {
	Property    string      `json:"property"`
	Contains    string      `json:"contains"`
	Restriction Restriction `json:"restriction"`
	Conditions  string      `json:"conditions"`
}

// ListMappingNames returns the names of the built-in mappings.
func ListMappingNames() ([]string, error) {
	names, err := fs.Glob(builtInMappings, "mappings/*.json")
	for index, name := range names {
		names[index] = strings.TrimSuffix(path.Base(name), ".json")
	}
	return names, err
}

// LoadMapping returns the built-in mapping called nameOrPath, or reads a path that ends in ".json".
func LoadMapping(nameOrPath string) (*Mapping, error) {
	content, err := readMapping(nameOrPath)
	if err != nil {
		return nil, err
	}
	var mapping Mapping
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&mapping); err != nil {
		return nil, fmt.Errorf("parse mapping %q: %w", nameOrPath, describeDecodeError(err))
	}
	if err := mapping.validate(); err != nil {
		return nil, fmt.Errorf("mapping %q: %w", nameOrPath, err)
	}
	return &mapping, nil
}

func readMapping(nameOrPath string) ([]byte, error) {
	if strings.HasSuffix(nameOrPath, ".json") {
		content, err := os.ReadFile(nameOrPath)
		if err != nil {
			return nil, err
		}
		return extractJSON(content)
	}
	names, err := ListMappingNames()
	if err != nil {
		return nil, err
	}
	if !slices.Contains(names, nameOrPath) {
		return nil, fmt.Errorf("unknown mapping %q: expected %s or the path of a .json file", nameOrPath, strings.Join(names, ", "))
	}
	return builtInMappings.ReadFile("mappings/" + nameOrPath + ".json")
}

func (mapping *Mapping) validate() error {
	if mapping.IdentifierProperty == "" {
		return errors.New("identifierProperty is required")
	}
	restrictions := []Restriction{mapping.Restriction}
	for _, override := range mapping.Overrides {
		if override.Property == "" || override.Contains == "" {
			return errors.New("an override needs property and contains")
		}
		restrictions = append(restrictions, cmp.Or(override.Restriction, mapping.Restriction))
	}
	for _, restriction := range restrictions {
		if parseRestriction(text(restriction)) == RestrictionUnknown {
			return fmt.Errorf("restriction %q is not PROHIBITED, REQ_AUTHORIZATION, CONDITIONAL, USPACE or NO_RESTRICTION", restriction)
		}
	}
	return nil
}
