package geocoding

import (
	"errors"
	"fmt"
	"net/netip"
	"os"
	"path/filepath"
	"sync"

	"github.com/oschwald/maxminddb-golang/v2"

	"hoverspot/internal/apperror"
)

// IPLocator finds the country of an IP address in ip-country.mmdb, which it keeps after the first successful read.
type IPLocator struct {
	filePath string
	mutex    sync.Mutex
	reader   *maxminddb.Reader
}

// NewIPLocator returns a locator for the database in dataDirectory.
func NewIPLocator(dataDirectory string) *IPLocator {
	return &IPLocator{filePath: filepath.Join(dataDirectory, "ip-country.mmdb")}
}

func (l *IPLocator) openReader() (*maxminddb.Reader, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.reader != nil {
		return l.reader, nil
	}
	// The file is read and not memory-mapped, so that an operator can overwrite it while the server runs.
	content, err := os.ReadFile(l.filePath)
	if err != nil {
		return nil, err
	}
	l.reader, err = maxminddb.OpenBytes(content)
	return l.reader, err
}

// FindCountryCode returns the country of address, or NotFound.
func (l *IPLocator) FindCountryCode(address netip.Addr) (string, error) {
	reader, err := l.openReader()
	if err != nil {
		return "", errors.Join(apperror.New(apperror.Unavailable, "the IP database cannot be read at the moment"), err)
	}
	var countryCode string
	if err := reader.Lookup(address.Unmap()).DecodePath(&countryCode, "country_code"); err != nil {
		return "", fmt.Errorf("look up client address: %w", err)
	}
	if countryCode == "" {
		return "", apperror.New(apperror.NotFound, "the country of the client address is unknown")
	}
	return countryCode, nil
}
