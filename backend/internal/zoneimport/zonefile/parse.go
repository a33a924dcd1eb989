package zonefile

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"time"
)

// envelope is the top-level object of every format.
type envelope struct {
	pageInfo
	Features        []json.RawMessage `json:"features"`
	Title           text              `json:"title"`
	TimeStamp       text              `json:"timeStamp"`
	Metadata        metadata          `json:"metadata"`
	DatasetMetadata metadata          `json:"datasetMetadata"`
	Properties      pageInfo          `json:"properties"`
}

type metadata struct {
	Issued    text `json:"issued"`
	ValidFrom text `json:"validFrom"`
}

// pageInfo holds the fields with which ArcGIS and WFS servers mark one page of a longer result.
type pageInfo struct {
	ExceededTransferLimit bool `json:"exceededTransferLimit"`
	NumberMatched         text `json:"numberMatched"`
	TotalFeatures         text `json:"totalFeatures"`
}

var datePattern = regexp.MustCompile(`\d{4}-\d\d-\d\d`)

// Parse reads a plain or zipped zone file. mapping is nil for ED-269 and ED-318, which are detected by
// structure. An error refuses the whole file; an unreadable feature is returned with Feature.Errors.
func Parse(content []byte, mapping *Mapping) (*Document, error) {
	root, err := decodeEnvelope(content)
	if err != nil {
		return nil, err
	}
	if err := root.checkComplete(); err != nil {
		return nil, err
	}
	document := &Document{DataDate: root.findDataDate()}
	fileVertexCount := 0
	for index, rawFeature := range root.Features {
		feature, format := parseFeature(rawFeature, mapping)
		feature.Index = index
		vertexCount := countVertices(feature)
		if vertexCount > MaxFeatureVertices {
			return nil, fmt.Errorf("%w: feature %d has %d vertices, at most %d", ErrLimitExceeded, index, vertexCount, MaxFeatureVertices)
		}
		if fileVertexCount += vertexCount; fileVertexCount > MaxFileVertices {
			return nil, fmt.Errorf("%w: the file has more than %d vertices", ErrLimitExceeded, MaxFileVertices)
		}
		document.Format = cmp.Or(document.Format, format)
		document.Features = append(document.Features, feature)
	}
	if document.Format == "" {
		return nil, newFormatError(document.Features[0], mapping)
	}
	return document, nil
}

// parseFeature returns an empty Format for a feature whose structure it does not recognize.
func parseFeature(rawFeature json.RawMessage, mapping *Mapping) (Feature, Format) {
	if mapping != nil {
		return mapping.parseFeature(rawFeature)
	}
	return parseEurocaeFeature(rawFeature)
}

func newUnreadableFeature(err error) Feature {
	return Feature{Restriction: RestrictionUnknown, Periods: []Period{{}}, Errors: []string{err.Error()}}
}

func newFormatError(firstFeature Feature, mapping *Mapping) error {
	if mapping != nil {
		return fmt.Errorf("no feature matches the field mapping (feature 0: %s)", firstFeature.Errors[0])
	}
	return fmt.Errorf("no feature is an ED-269 or ED-318 zone (feature 0: %s); plain GeoJSON needs a field mapping", firstFeature.Errors[0])
}

func decodeEnvelope(content []byte) (envelope, error) {
	var root envelope
	content, err := extractJSON(content)
	if err != nil {
		return root, err
	}
	if isArray(content) {
		err = json.Unmarshal(content, &root.Features)
	} else {
		err = json.Unmarshal(content, &root)
	}
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		line := 1 + bytes.Count(content[:syntaxError.Offset], []byte("\n"))
		return root, fmt.Errorf("the JSON is truncated or malformed at line %d, byte %d: %w", line, syntaxError.Offset, err)
	}
	if err != nil {
		return root, fmt.Errorf("the file is not a zone file: %w", describeDecodeError(err))
	}
	return root, checkUTF8(content)
}

func (root envelope) checkComplete() error {
	featureCount := len(root.Features)
	if featureCount == 0 {
		return errors.New(`the file has no zones: "features" is missing or empty`)
	}
	if root.ExceededTransferLimit || root.Properties.ExceededTransferLimit {
		return fmt.Errorf("the file is truncated: the server set exceededTransferLimit after %d features", featureCount)
	}
	// WFS writes "unknown" when it does not count the matches.
	matchCount, err := strconv.Atoi(string(cmp.Or(root.NumberMatched, root.TotalFeatures)))
	if err == nil && matchCount > featureCount {
		return fmt.Errorf("the file is truncated: it has %d of %d features", featureCount, matchCount)
	}
	return nil
}

func (root envelope) findDataDate() *time.Time {
	for _, candidate := range []text{
		root.Metadata.Issued, root.DatasetMetadata.Issued, root.Metadata.ValidFrom, root.DatasetMetadata.ValidFrom,
		root.TimeStamp, text(datePattern.FindString(string(root.Title))),
	} {
		if stamp, err := parseTimestamp(string(candidate)); err == nil {
			return &stamp.instant
		}
	}
	return nil
}
