package zonefile

import (
	"errors"
	"fmt"
)

// The limits of one file. The largest national ED-269 file is 18 MB, and the longest ring has 15,000 positions.
const (
	// MaxFileBytes also applies to the decompressed content of a ZIP archive.
	MaxFileBytes = 512 << 20
	// MaxNestingDepth counts JSON arrays and objects.
	MaxNestingDepth = 32
	// MaxFeatureValueCount counts JSON values, and bounds the memory that decoding one feature takes.
	MaxFeatureValueCount = 2_000_000
	// MaxFeatureVertices and MaxFileVertices count a volume once for each period, as it is stored.
	MaxFeatureVertices = 500_000
	MaxFileVertices    = 20_000_000
	MaxFeatureCount    = 1_000_000
)

// CircleVertexCount is the number of vertices of a stored circle. The error is under 8 m at a radius of 25 km.
const CircleVertexCount = 128

// ErrLimitExceeded is wrapped by every error for a file that is over a limit.
var ErrLimitExceeded = errors.New("limit exceeded")

// ErrFileTooLarge is the error for more than MaxFileBytes.
var ErrFileTooLarge = fmt.Errorf("%w: the file is larger than %d MiB", ErrLimitExceeded, MaxFileBytes>>20)

// checkStructureLimits scans content before it is decoded, because encoding/json has no configurable limits.
func checkStructureLimits(content []byte) error {
	listDepth := 2
	if isArray(content) {
		listDepth = 1
	}
	depth, outerValueCount, innerValueCount, isInString := 0, 0, 0, false
	for index := 0; index < len(content); index++ {
		switch character := content[index]; {
		case isInString && character == '\\':
			index++
		case character == '"':
			isInString = !isInString
		case isInString:
		case character == '[' || character == '{':
			if depth++; depth > MaxNestingDepth {
				return fmt.Errorf("%w: JSON is nested deeper than %d levels at byte %d", ErrLimitExceeded, MaxNestingDepth, index)
			}
		case character == ']' || character == '}':
			depth--
		case character == ',' && depth <= listDepth:
			innerValueCount = 0
			if outerValueCount++; outerValueCount >= MaxFeatureCount {
				return fmt.Errorf("%w: the file has more than %d features", ErrLimitExceeded, MaxFeatureCount)
			}
		case character == ',':
			if innerValueCount++; innerValueCount >= MaxFeatureValueCount {
				return fmt.Errorf("%w: the feature at byte %d has more than %d values", ErrLimitExceeded, index, MaxFeatureValueCount)
			}
		}
	}
	return nil
}

func countVertices(feature Feature) int {
	vertexCount := 0
	for _, volume := range feature.Volumes {
		if volume.Circle != nil {
			vertexCount += CircleVertexCount
		}
		for _, polygon := range volume.Polygons {
			for _, ring := range polygon {
				vertexCount += len(ring)
			}
		}
	}
	return vertexCount * len(feature.Periods)
}
