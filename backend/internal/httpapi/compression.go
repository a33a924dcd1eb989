package httpapi

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"io"
	"sync"

	"github.com/klauspost/compress/gzip"
)

const minCompressedBytes = 1024

// responseBody is a body in the form in which it is sent to a client that accepts gzip.
type responseBody struct {
	// digest differs for any two different bodies.
	digest       [sha256.Size]byte
	data         []byte
	isCompressed bool
}

func (b responseBody) measureSize() int { return cap(b.data) }

// decompress returns the body for a client that does not accept gzip.
func (b responseBody) decompress() ([]byte, error) {
	if !b.isCompressed {
		return b.data, nil
	}
	reader, err := gzip.NewReader(bytes.NewReader(b.data))
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}

var gzipWriters sync.Pool

// compressBody applies gzip to data, unless it is shorter than minCompressedBytes.
func compressBody(data []byte, digest [sha256.Size]byte) (responseBody, error) {
	if len(data) < minCompressedBytes {
		return responseBody{digest: digest, data: data}, nil
	}
	var output bytes.Buffer
	writer, isPooled := gzipWriters.Get().(*gzip.Writer)
	if !isPooled {
		var err error
		if writer, err = gzip.NewWriterLevel(&output, gzip.BestSpeed); err != nil {
			return responseBody{}, err
		}
	}
	defer gzipWriters.Put(writer)
	writer.Reset(&output)
	_, writeError := writer.Write(data)
	if err := errors.Join(writeError, writer.Close()); err != nil {
		return responseBody{}, err
	}
	return responseBody{digest: digest, data: bytes.Clone(output.Bytes()), isCompressed: true}, nil
}
