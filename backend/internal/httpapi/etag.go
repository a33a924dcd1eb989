package httpapi

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// bufferedWriter holds back the status and the body of a response.
type bufferedWriter struct {
	http.ResponseWriter
	written bytes.Buffer
	// prepared replaces written when the handler has a cached body.
	prepared *responseBody
}

func (w *bufferedWriter) WriteHeader(int) {}

func (w *bufferedWriter) Write(data []byte) (int, error) { return w.written.Write(data) }

func (w *bufferedWriter) getBody() (responseBody, error) {
	if w.prepared != nil {
		return *w.prepared, nil
	}
	return compressBody(w.written.Bytes(), sha256.Sum256(w.written.Bytes()))
}

// writePreparedJSON answers a GET request with status 200 and body.
func writePreparedJSON(writer http.ResponseWriter, body responseBody) error {
	if response, isEcho := writer.(*echo.Response); isEcho {
		if buffer, isBuffered := response.Writer.(*bufferedWriter); isBuffered {
			response.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
			response.WriteHeader(http.StatusOK)
			buffer.prepared = &body
			return nil
		}
	}
	return errors.New("a prepared body requires the ETag middleware")
}

// newETagAndGzip compresses each GET response, tags it with a hash of its body, and answers a matching request with 304.
func newETagAndGzip(skip middleware.Skipper) echo.MiddlewareFunc {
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
			body, err := buffer.getBody()
			if err != nil {
				return fmt.Errorf("compress response: %w", err)
			}
			return writeTaggedResponse(c, buffer.ResponseWriter, body)
		}
	}
}

func writeTaggedResponse(c echo.Context, writer http.ResponseWriter, body responseBody) (err error) {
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
	data := body.data
	if body.isCompressed && strings.Contains(c.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip") {
		writer.Header().Set(echo.HeaderContentEncoding, "gzip")
	} else if data, err = body.decompress(); err != nil {
		return fmt.Errorf("decompress response: %w", err)
	}
	if len(data) == 0 {
		writer.WriteHeader(response.Status)
		return nil
	}
	writer.Header().Set(echo.HeaderContentLength, strconv.Itoa(len(data)))
	writer.WriteHeader(response.Status)
	_, err = writer.Write(data)
	return err
}
