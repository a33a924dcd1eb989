package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// Size selects one of the files of an upload.
type Size string

// A PDF has no Thumbnail.
const (
	Full      Size = "full"
	Thumbnail Size = "thumbnail"
)

var sizes = []Size{Full, Thumbnail}

// storage keeps files under random keys, so no client value reaches a path.
type storage struct {
	directory string
}

func (s storage) getPath(key uuid.UUID, size Size) string {
	name := key.String()
	return filepath.Join(s.directory, name[:2], name+"."+string(size))
}

// writeFile returns once content is on disk, so that an acknowledged upload survives a crash.
func (s storage) writeFile(key uuid.UUID, size Size, content []byte) error {
	path := s.getPath(key, size)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return fmt.Errorf("create media directory: %w", err)
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create media file: %w", err)
	}
	_, writeErr := file.Write(content)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write media file: %w", err)
	}
	return errors.Join(syncDirectory(filepath.Dir(path)), syncDirectory(s.directory))
}

// syncDirectory makes the new entries of a directory durable, which the fsync of a file does not.
func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return fmt.Errorf("open media directory: %w", err)
	}
	if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
		return fmt.Errorf("sync media directory: %w", err)
	}
	return nil
}

// deleteFiles fails on an empty directory. Subdirectories are never removed, so that is a volume that is not mounted.
func (s storage) deleteFiles(key uuid.UUID) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return fmt.Errorf("read media directory: %w", err)
	}
	if len(entries) == 0 {
		return fmt.Errorf("media directory %s is empty: check that it is mounted", s.directory)
	}
	for _, size := range sizes {
		if err := os.Remove(s.getPath(key, size)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete media file: %w", err)
		}
	}
	return nil
}

// listKeys returns each key that has a file once. It ignores every path that getPath does not produce.
func (s storage) listKeys() ([]uuid.UUID, error) {
	names, err := fs.Glob(os.DirFS(s.directory), "??/*")
	if err != nil {
		return nil, fmt.Errorf("list media files: %w", err)
	}
	var keys []uuid.UUID
	for _, name := range names {
		keyText, size, _ := strings.Cut(filepath.Base(name), ".")
		key, err := uuid.Parse(keyText)
		if err == nil && slices.Contains(sizes, Size(size)) && s.getPath(key, Size(size)) == filepath.Join(s.directory, name) {
			keys = append(keys, key)
		}
	}
	return slices.Compact(keys), nil
}
