package httpapi

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"

	"github.com/cespare/xxhash/v2"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// bufferedWriter holds back the status and the body of a response.
type bufferedWriter struct {
	http.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) WriteHeader(int) {}

func (w *bufferedWriter) Write(data []byte) (int, error) { return w.body.Write(data) }

// newETag tags each successful GET response with a hash of its body, and answers a matching request with 304.
func newETag(skip middleware.Skipper) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if c.Request().Method != http.MethodGet || skip(c) {
				return next(c)
			}
			response := c.Response()
			buffer := &bufferedWriter{ResponseWriter: response.Writer}
			response.Writer = buffer
			defer func() { response.Writer = buffer.ResponseWriter }()
			if err := next(c); err != nil {
				return err
			}
			return writeTaggedResponse(c, buffer.ResponseWriter, buffer.body.Bytes())
		}
	}
}

func writeTaggedResponse(c echo.Context, writer http.ResponseWriter, body []byte) error {
	response := c.Response()
	// A client may store a response but must revalidate it, because stale zones can give a wrong verdict.
	writer.Header().Set(echo.HeaderCacheControl, "private, no-cache")
	if response.Status == http.StatusOK {
		// The tag is weak because it is the same with and without gzip.
		tag := fmt.Sprintf(`"%016x"`, xxhash.Sum64(body))
		writer.Header().Set("ETag", "W/"+tag)
		if strings.Contains(c.Request().Header.Get("If-None-Match"), tag) {
			response.Status, body = http.StatusNotModified, nil
		}
	}
	writer.WriteHeader(response.Status)
	if len(body) == 0 {
		return nil
	}
	_, err := writer.Write(body)
	return err
}
