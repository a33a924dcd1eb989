package zoneimport

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"hoverspot/internal/zoneimport/zonefile"
)

const (
	downloadTimeout  = 10 * time.Minute
	maxRedirectCount = 10
)

// download is the response to a conditional request. Its content is nil when isNotModified.
type download struct {
	isNotModified      bool
	content            []byte
	etag, lastModified string
}

// NewHTTPClient returns the client for refreshes. Its timeout includes the transfer of the body.
func NewHTTPClient() *http.Client {
	return &http.Client{Timeout: downloadTimeout, CheckRedirect: checkRedirect}
}

func checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) >= maxRedirectCount {
		return fmt.Errorf("%w: more than %d redirects", ErrRefused, maxRedirectCount)
	}
	if previousRequests[0].URL.Scheme == "https" && request.URL.Scheme != "https" {
		return fmt.Errorf("%w: redirect from HTTPS to an unencrypted address", ErrRefused)
	}
	return nil
}

// downloadFeed returns an error that wraps ErrRefused when a retry cannot succeed.
func downloadFeed(ctx context.Context, client *http.Client, feed Feed) (result download, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, feed.URL, nil)
	if err != nil {
		return download{}, fmt.Errorf("%w: %w", ErrRefused, err)
	}
	request.Header.Set("User-Agent", "Hoverspot zone import")
	if feed.ETag != "" {
		request.Header.Set("If-None-Match", feed.ETag)
	}
	if feed.LastModified != "" {
		request.Header.Set("If-Modified-Since", feed.LastModified)
	}
	response, err := client.Do(request)
	if err != nil {
		return download{}, err
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()

	switch status := response.StatusCode; {
	case status == http.StatusNotModified && (feed.ETag != "" || feed.LastModified != ""):
		return download{isNotModified: true, etag: feed.ETag, lastModified: feed.LastModified}, nil
	case status == http.StatusOK:
		return readResponse(response)
	case status >= http.StatusInternalServerError || status == http.StatusTooManyRequests || status == http.StatusRequestTimeout:
		return download{}, fmt.Errorf("the server responded with HTTP %d", status)
	default:
		return download{}, fmt.Errorf("%w: the server responded with HTTP %d", ErrRefused, status)
	}
}

func readResponse(response *http.Response) (download, error) {
	content, err := zonefile.ReadAll(response.Body, response.ContentLength)
	if errors.Is(err, zonefile.ErrLimitExceeded) {
		return download{}, fmt.Errorf("%w: %w", ErrRefused, err)
	}
	if err != nil {
		return download{}, fmt.Errorf("the download was interrupted: %w", err)
	}
	return download{
		content:      content,
		etag:         strings.ToValidUTF8(response.Header.Get("ETag"), ""),
		lastModified: strings.ToValidUTF8(response.Header.Get("Last-Modified"), ""),
	}, nil
}
