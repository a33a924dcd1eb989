package zonefile

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// ReadFile returns the bytes of the file at filePath, and refuses an oversized file without reading it.
func ReadFile(filePath string) (content []byte, err error) {
	file, err := os.Open(filePath)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	return ReadAll(file, info.Size())
}

// ReadAll reads at most MaxFileBytes from reader. declaredSize is negative when the size is unknown.
func ReadAll(reader io.Reader, declaredSize int64) ([]byte, error) {
	if declaredSize > MaxFileBytes {
		return nil, ErrFileTooLarge
	}
	content, err := io.ReadAll(io.LimitReader(reader, MaxFileBytes+1))
	if err != nil {
		return nil, err
	}
	if len(content) > MaxFileBytes {
		return nil, ErrFileTooLarge
	}
	return content, nil
}

// extractJSON returns the UTF-8 JSON text of a plain or zipped file.
func extractJSON(content []byte) ([]byte, error) {
	var err error
	if bytes.HasPrefix(content, []byte("PK")) {
		if content, err = extractZIPEntry(content); err != nil {
			return nil, fmt.Errorf("read ZIP archive: %w", err)
		}
	}
	if content, _, err = transform.Bytes(unicode.BOMOverride(transform.Nop), content); err != nil {
		return nil, fmt.Errorf("decode text: %w", err)
	}
	switch trimmed := bytes.TrimSpace(content); {
	case len(trimmed) == 0:
		return nil, errors.New("the file is empty")
	case trimmed[0] == '<':
		return nil, errors.New("the file is an HTML page or an XML document, expected JSON")
	case trimmed[0] != '{' && trimmed[0] != '[':
		return nil, fmt.Errorf("the file starts with %.20q, expected a JSON object, a JSON array or a ZIP archive", trimmed)
	}
	return content, checkStructureLimits(content)
}

func isArray(content []byte) bool {
	return bytes.HasPrefix(bytes.TrimSpace(content), []byte("["))
}

func checkUTF8(content []byte) error {
	if !utf8.Valid(content) {
		return errors.New("the file is not valid UTF-8: save it as UTF-8")
	}
	return nil
}

func extractZIPEntry(content []byte) (entryContent []byte, err error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, fmt.Errorf("the archive is damaged or truncated: %w", err)
	}
	entries := slices.DeleteFunc(archive.File, func(entry *zip.File) bool { return !isZoneFileName(entry.Name) })
	if len(entries) != 1 {
		return nil, fmt.Errorf("found %d .json or .geojson entries, expected 1", len(entries))
	}
	if entries[0].UncompressedSize64 > MaxFileBytes {
		return nil, ErrFileTooLarge
	}
	reader, err := entries[0].Open()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, reader.Close()) }()
	return ReadAll(reader, -1)
}

// isZoneFileName excludes the "._name" metadata entries that macOS adds to an archive.
func isZoneFileName(name string) bool {
	extension := strings.ToLower(path.Ext(name))
	return (extension == ".json" || extension == ".geojson") && !strings.HasPrefix(path.Base(name), "._")
}
