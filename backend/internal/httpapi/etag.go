package httpapi

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// lazyBody is a response body that is built only when neither the client nor the gzip cache holds it.
type lazyBody struct {
	// digest differs for any two different bodies.
	digest [sha256.Size]byte
	build  func() []byte
}

// bufferedWriter holds back the status and the body of a response.
type bufferedWriter struct {
	http.ResponseWriter
	written bytes.Buffer
	lazy    *lazyBody
}

func (w *bufferedWriter) WriteHeader(int) {}

func (w *bufferedWriter) Write(data []byte) (int, error) { return w.written.Write(data) }

func (w *bufferedWriter) getBody() lazyBody {
	if w.lazy != nil {
		return *w.lazy
	}
	return lazyBody{digest: sha256.Sum256(w.written.Bytes()), build: w.written.Bytes}
}

// setLazyBody answers a GET request with status 200 and body.
func setLazyBody(writer http.ResponseWriter, body lazyBody) error {
	if response, isEcho := writer.(*echo.Response); isEcho {
		if buffer, isBuffered := response.Writer.(*bufferedWriter); isBuffered {
			response.WriteHeader(http.StatusOK)
			buffer.lazy = &body
			return nil
		}
	}
	return errors.New("a lazy body requires the ETag middleware")
}

// newETagAndGzip compresses each GET response, tags it with a hash of its body, and answers a matching request with 304.
func newETagAndGzip(compressor *compressor, skip middleware.Skipper) echo.MiddlewareFunc {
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
			return writeTaggedResponse(c, compressor, buffer.ResponseWriter, buffer.getBody())
		}
	}
}

func writeTaggedResponse(c echo.Context, compressor *compressor, writer http.ResponseWriter, body lazyBody) (err error) {
	response := c.Response()
	writer.Header().Add(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if response.Status == http.StatusOK {
		// The tag is weak because it is the same with and without gzip.
		tag := fmt.Sprintf(`"%x"`, body.digest[:16])
		writer.Header().Set("ETag", "W/"+tag)
		if strings.Contains(c.Request().Header.Get("If-None-Match"), tag) {
			response.Status = http.StatusNotModified
			writer.WriteHeader(response.Status)
			return nil
		}
	}
	var data []byte
	var isCompressed bool
	if !strings.Contains(c.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip") {
		data = body.build()
	} else if data, isCompressed, err = compressor.encodeBody(body); err != nil {
		return fmt.Errorf("compress response: %w", err)
	}
	if isCompressed {
		writer.Header().Set(echo.HeaderContentEncoding, "gzip")
	}
	writer.WriteHeader(response.Status)
	if len(data) == 0 {
		return nil
	}
	_, err = writer.Write(data)
	return err
}
