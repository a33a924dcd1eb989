package httpapi

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"errors"
	"sync"

	lru "github.com/hashicorp/golang-lru/v2"
)

const (
	minCompressedBytes = 1024
	// Compression dominates the cost of a large map response, and many clients request the same one.
	minCachedBytes  = 128 << 10
	cachedBodyCount = 32
)

// compressor gzips response bodies. Its cache is keyed by content, so an entry is never stale.
type compressor struct {
	cache   *lru.Cache[[sha256.Size]byte, []byte]
	writers sync.Pool
}

func newCompressor() (*compressor, error) {
	cache, err := lru.New[[sha256.Size]byte, []byte](cachedBodyCount)
	return &compressor{cache: cache}, err
}

func (c *compressor) compressBody(body []byte, digest [sha256.Size]byte) ([]byte, error) {
	if compressed, found := c.cache.Get(digest); found {
		return compressed, nil
	}
	var output bytes.Buffer
	writer, isPooled := c.writers.Get().(*gzip.Writer)
	if !isPooled {
		var err error
		if writer, err = gzip.NewWriterLevel(&output, gzip.BestSpeed); err != nil {
			return nil, err
		}
	}
	defer c.writers.Put(writer)
	writer.Reset(&output)
	_, writeError := writer.Write(body)
	if err := errors.Join(writeError, writer.Close()); err != nil {
		return nil, err
	}
	if len(body) >= minCachedBytes {
		c.cache.Add(digest, output.Bytes())
	}
	return output.Bytes(), nil
}
