package geocoding

import (
	"fmt"
	"net/netip"
	"os"
	"path/filepath"
	"sync"

	"github.com/oschwald/maxminddb-golang/v2"

	"hoverspot/internal/apperror"
)

// IPLocator finds the country of an IP address in ip-country.mmdb, which it reads on first use.
type IPLocator struct {
	openReader func() (*maxminddb.Reader, error)
}

// NewIPLocator returns a locator for the database in dataDirectory.
func NewIPLocator(dataDirectory string) *IPLocator {
	return &IPLocator{openReader: sync.OnceValues(func() (*maxminddb.Reader, error) {
		// The file is read and not memory-mapped, so that an operator can overwrite it while the server runs.
		content, err := os.ReadFile(filepath.Join(dataDirectory, "ip-country.mmdb"))
		if err != nil {
			return nil, err
		}
		return maxminddb.OpenBytes(content)
	})}
}

// FindCountryCode returns the country of address, or NotFound.
func (l *IPLocator) FindCountryCode(address netip.Addr) (string, error) {
	reader, err := l.openReader()
	if err != nil {
		return "", fmt.Errorf("open IP database: %w", err)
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
