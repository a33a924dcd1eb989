package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Size selects one of the files of an upload.
type Size string

// A PDF has no Thumbnail.
const (
	Full      Size = "full"
	Thumbnail Size = "thumbnail"
)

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

func (s storage) deleteFiles(key uuid.UUID) error {
	for _, size := range []Size{Full, Thumbnail} {
		if err := os.Remove(s.getPath(key, size)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete media file: %w", err)
		}
	}
	return nil
}
