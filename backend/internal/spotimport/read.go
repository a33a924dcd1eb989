// Package spotimport adds spots from CSV and GeoJSON files.
package spotimport

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"unicode/utf8"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxFileBytes limits the size of a file.
const MaxFileBytes = 100 << 20

// Record is one row or feature of a file.
type Record struct {
	// Line is the line of the file on which the record starts.
	Line int

	values map[field]string
	// err is set when the record could not be split into values.
	err error
}

// ReadRecords reads a CSV or GeoJSON file in the named character encoding. A byte order mark overrides the encoding.
func ReadRecords(file io.Reader, encodingName string) ([]Record, error) {
	encoding, err := htmlindex.Get(encodingName)
	if err != nil {
		return nil, fmt.Errorf("unknown encoding %q: use a name such as utf-8 or windows-1252", encodingName)
	}
	encoded, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return nil, err
	}
	if len(encoded) > MaxFileBytes {
		return nil, fmt.Errorf("the file is larger than %d MiB: split it", MaxFileBytes>>20)
	}
	if bytes.HasPrefix(encoded, []byte("PK\x03\x04")) {
		return nil, errors.New("the file is a workbook or a ZIP archive: save it as CSV or GeoJSON")
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), encoded)
	if err != nil {
		return nil, fmt.Errorf("decode the file as %s: %w", encodingName, err)
	}
	text = bytes.ReplaceAll(bytes.ReplaceAll(text, []byte("\r\n"), []byte("\n")), []byte("\r"), []byte("\n"))
	if offset := bytes.IndexAny(text, string(utf8.RuneError)+"\x00"); offset >= 0 {
		return nil, fmt.Errorf("line %d is not %s text: save the file as UTF-8, or pass --encoding, such as windows-1252 or utf-16le",
			countLines(text[:offset])+1, encodingName)
	}
	if bytes.HasPrefix(bytes.TrimSpace(text), []byte("{")) {
		return readGeoJSON(text)
	}
	return readCSV(text)
}

func countLines(text []byte) int {
	return bytes.Count(text, []byte("\n"))
}
