package httpapi

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"sync"
	"sync/atomic"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/klauspost/compress/gzip"
)

const (
	minCompressedBytes = 1024
	// Compression dominates the cost of a map response, and many clients request the same one.
	maxCachedBodyCount = 8192
	maxCachedBytes     = 32 << 20
)

// compressor gzips response bodies. Its cache is keyed by content, so an entry is never stale.
type compressor struct {
	cache       *lru.Cache[[sha256.Size]byte, []byte]
	cachedBytes atomic.Int64
	writers     sync.Pool
}

func newCompressor() (*compressor, error) {
	c := &compressor{}
	var err error
	c.cache, err = lru.NewWithEvict(maxCachedBodyCount, func(_ [sha256.Size]byte, compressed []byte) {
		c.cachedBytes.Add(-int64(cap(compressed)))
	})
	return c, err
}

func (c *compressor) storeBody(digest [sha256.Size]byte, compressed []byte) {
	if exists, _ := c.cache.ContainsOrAdd(digest, compressed); !exists {
		c.cachedBytes.Add(int64(cap(compressed)))
	}
	for isRemoved := true; isRemoved && c.cachedBytes.Load() > maxCachedBytes; {
		_, _, isRemoved = c.cache.RemoveOldest()
	}
}

// encodeBody returns body with gzip, unless it is shorter than minCompressedBytes.
func (c *compressor) encodeBody(body lazyBody) (data []byte, isCompressed bool, err error) {
	if compressed, found := c.cache.Get(body.digest); found {
		return compressed, true, nil
	}
	if data = body.build(); len(data) < minCompressedBytes {
		return data, false, nil
	}
	data, err = c.compressBody(data, body.digest)
	return data, true, err
}

func (c *compressor) compressBody(body []byte, digest [sha256.Size]byte) ([]byte, error) {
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
	c.storeBody(digest, output.Bytes())
	return output.Bytes(), nil
}
