package httpapi

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// bufferedWriter holds back the status and the body of a response.
type bufferedWriter struct {
	http.ResponseWriter
	body *bytes.Buffer
}

// bodyBuffers avoids an allocation of several megabytes for each worldwide map response.
var bodyBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

func (w *bufferedWriter) WriteHeader(int) {}

func (w *bufferedWriter) Write(data []byte) (int, error) { return w.body.Write(data) }

// newETagAndGzip compresses each GET response, tags it with a hash of its body, and answers a matching request with 304.
func newETagAndGzip(compressor *compressor, skip middleware.Skipper) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if c.Request().Method != http.MethodGet || skip(c) {
				return next(c)
			}
			response := c.Response()
			buffer := &bufferedWriter{ResponseWriter: response.Writer, body: bodyBuffers.Get().(*bytes.Buffer)}
			defer bodyBuffers.Put(buffer.body)
			buffer.body.Reset()
			response.Writer = buffer
			defer func() { response.Writer = buffer.ResponseWriter }()
			if err := next(c); err != nil {
				return err
			}
			return writeTaggedResponse(c, compressor, buffer.ResponseWriter, buffer.body.Bytes())
		}
	}
}

func writeTaggedResponse(c echo.Context, compressor *compressor, writer http.ResponseWriter, body []byte) (err error) {
	response, digest := c.Response(), sha256.Sum256(body)
	if response.Status == http.StatusOK {
		// The tag is weak because it is the same with and without gzip.
		tag := fmt.Sprintf(`"%x"`, digest[:16])
		writer.Header().Set("ETag", "W/"+tag)
		if strings.Contains(c.Request().Header.Get("If-None-Match"), tag) {
			response.Status, body = http.StatusNotModified, nil
		}
	}
	writer.Header().Add(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if len(body) >= minCompressedBytes && strings.Contains(c.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip") {
		if body, err = compressor.compressBody(body, digest); err != nil {
			return fmt.Errorf("compress response: %w", err)
		}
		writer.Header().Set(echo.HeaderContentEncoding, "gzip")
	}
	writer.WriteHeader(response.Status)
	if len(body) == 0 {
		return nil
	}
	_, err = writer.Write(body)
	return err
}
