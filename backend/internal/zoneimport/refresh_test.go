package zoneimport_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/live"
	"hoverspot/internal/zoneimport"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

var publicationTime = time.Date(2026, time.May, 14, 8, 0, 0, 0, time.UTC)

// feedDeployment has its source registered with the URL of a loopback server.
type feedDeployment struct {
	*deployment
	refresher zoneimport.Refresher
	handler   atomic.Pointer[http.HandlerFunc]
}

func newFeedDeployment(t *testing.T) *feedDeployment {
	d := &feedDeployment{deployment: newDeployment(t)}
	d.refresher = zoneimport.Refresher{
		DB: d.DB, HTTPClient: zoneimport.NewHTTPClient(), Logger: d.Logger, Now: d.Now,
		Publisher: live.NewPublisher(d.Redis, d.Config.RedisPrefix, d.Logger),
	}
	d.setHandler(serveFile(`"1"`, publicationTime, fixture.BuildFile(buildZones(t, "A1", "B", "C")...)))
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		(*d.handler.Load())(writer, request)
	}))
	t.Cleanup(server.Close)
	require.NoError(t, zoneimport.RegisterFeed(d.DB, d.options.SourceSettings, server.URL+"/zones.json"))
	return d
}

func (d *feedDeployment) setHandler(handler http.HandlerFunc) {
	d.handler.Store(&handler)
}

func (d *feedDeployment) refresh() *zoneimport.Report {
	d.tb.Helper()
	report, err := d.refresher.Refresh(d.tb.Context(), "authority", false)
	require.NoError(d.tb, err)
	return report
}

func (d *feedDeployment) formatStatus() string {
	d.tb.Helper()
	statuses, err := zoneimport.ListSources(d.DB)
	require.NoError(d.tb, err)
	require.Len(d.tb, statuses, 1)
	return statuses[0].FormatText(d.Now())
}

// serveFile answers conditional requests. An empty etag or a zero modifiedAt omits that validator.
func serveFile(etag string, modifiedAt time.Time, content []byte) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if etag != "" {
			writer.Header().Set("ETag", etag)
		}
		http.ServeContent(writer, request, "zones.json", modifiedAt, bytes.NewReader(content))
	}
}

func serveStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }
}

func TestWorkerImportsRegisteredURL(t *testing.T) {
	d := newFeedDeployment(t)
	worker := d.NewWorker()
	require.NoError(t, d.refresher.RegisterTasks(worker))

	d.DrainOutbox(worker)

	assert.Len(t, d.listZones(), 3)
}

func TestDailyTaskQueuesRefreshOfEachURL(t *testing.T) {
	d := newFeedDeployment(t)
	require.NoError(t, d.DB.Exec("DELETE FROM job_outbox").Error)

	require.NoError(t, d.refresher.EnqueueRefreshes(t.Context()))

	var arguments []string
	require.NoError(t, d.DB.Table("job_outbox").Pluck("argument", &arguments).Error)
	assert.Equal(t, []string{"authority"}, arguments)
}

func TestRefreshUsesLastModifiedAsDataDate(t *testing.T) {
	assert.Equal(t, publicationTime, newFeedDeployment(t).refresh().Source.DataDate.UTC())
}

func TestRefreshSkipsUnchangedFile(t *testing.T) {
	content := fixture.BuildFile(buildZones(t, "A1")...)
	for name, handler := range map[string]http.HandlerFunc{
		"ETag":          serveFile(`"1"`, time.Time{}, content),
		"Last-Modified": serveFile("", publicationTime, content),
	} {
		t.Run(name, func(t *testing.T) {
			d := newFeedDeployment(t)
			d.setHandler(handler)
			require.NotNil(t, d.refresh())

			assert.Nil(t, d.refresh())
			assert.Nil(t, d.refresh(), "a 304 keeps the validators")
		})
	}
}

func TestRefreshImportsChangedFile(t *testing.T) {
	d := newFeedDeployment(t)
	d.refresh()
	d.setHandler(serveFile(`"2"`, publicationTime, fixture.BuildFile(buildZones(t, "A1", "B", "C", "D")...)))

	assert.Len(t, d.refresh().Added, 1)
}

func TestRefreshDownloadsAgainAfterManualImport(t *testing.T) {
	d := newFeedDeployment(t)
	d.refresh()
	d.importZones(buildZones(t, "A1", "B")...)

	assert.Len(t, d.refresh().Added, 1)
}

func TestRefreshKeepsSourcePartialAfterManualImport(t *testing.T) {
	d := newFeedDeployment(t)
	require.NoError(t, d.DB.Exec("UPDATE zone_feeds SET partial = false").Error)
	d.options.Partial = new(true)
	d.importZones(buildZones(t, "A1")...)

	d.refresh()

	assert.Empty(t, d.listPublishedCountries())
}

func TestRegistrationAsPartialEndsPublicationBeforeDownload(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1")...)
	d.options.Partial = new(true)

	require.NoError(t, zoneimport.RegisterFeed(d.DB, d.options.SourceSettings, "http://127.0.0.1/zones.json"))

	assert.Empty(t, d.listPublishedCountries())
}

func TestRefreshTaskLogsWithheldPublication(t *testing.T) {
	d := newFeedDeployment(t)
	var log bytes.Buffer
	d.refresher.Logger = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelWarn}))
	d.setHandler(serveFile(`"1"`, publicationTime, fixture.BuildFile(fixture.BuildZone(t, `{}`), buildPolygonZone(t, `[]`))))

	require.NoError(t, d.refresher.RunRefreshTask(t.Context(), "authority"))

	assert.Contains(t, log.String(), "The rule of FR is not published")
}

func TestRefreshPublishesLiveInvalidation(t *testing.T) {
	d := newFeedDeployment(t)
	subscription := d.Redis.Subscribe(t.Context(), d.Config.RedisPrefix+":live")
	t.Cleanup(func() { require.NoError(t, subscription.Close()) })
	_, err := subscription.Receive(t.Context())
	require.NoError(t, err)

	d.refresh()

	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	message, err := subscription.ReceiveMessage(ctx)
	require.NoError(t, err)
	assert.JSONEq(t, `[{"type":"zones"},{"type":"country_rules"}]`, message.Payload)
}

func TestFailedRefreshKeepsZonesAndIsListed(t *testing.T) {
	d := newFeedDeployment(t)
	d.refresh()
	expectedZones := d.listZones()
	serveLength := func(length string) http.HandlerFunc {
		return func(writer http.ResponseWriter, _ *http.Request) { writer.Header().Set("Content-Length", length) }
	}

	for name, testCase := range map[string]struct {
		handler         http.HandlerFunc
		expectedFailure string
		expectsRetry    bool
	}{
		"server error":    {serveStatus(http.StatusServiceUnavailable), "HTTP 503", true},
		"rate limit":      {serveStatus(http.StatusTooManyRequests), "HTTP 429", true},
		"truncated body":  {serveLength("1000"), "the download was interrupted", true},
		"not found":       {serveStatus(http.StatusNotFound), "HTTP 404", false},
		"oversized body":  {serveLength("9000000000"), "larger than 512 MiB", false},
		"redirect loop":   {http.RedirectHandler("/zones.json", http.StatusFound).ServeHTTP, "more than 10 redirects", false},
		"HTML page":       {serveFile(`"2"`, time.Time{}, []byte("<html>")), "HTML page", false},
		"most zones lost": {serveFile(`"2"`, time.Time{}, fixture.BuildFile(buildZones(t, "A1")...)), "lacks 2 of the 3", false},
	} {
		t.Run(name, func(t *testing.T) {
			d.setHandler(testCase.handler)

			err := d.refresher.RunRefreshTask(t.Context(), "authority")

			assert.Equal(t, testCase.expectsRetry, err != nil)
			assert.Regexp(t, "FAILED .*"+testCase.expectedFailure, d.formatStatus())
			assert.Equal(t, expectedZones, d.listZones())
		})
	}
}

func TestRefreshTimesOutOnStalledServer(t *testing.T) {
	d := newFeedDeployment(t)
	d.refresher.HTTPClient.Timeout = 50 * time.Millisecond
	d.setHandler(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })

	require.Error(t, d.refresher.RunRefreshTask(t.Context(), "authority"))
	assert.Regexp(t, "FAILED .*Timeout", d.formatStatus())
}

func TestSuccessfulRefreshClearsFailure(t *testing.T) {
	d := newFeedDeployment(t)
	workingHandler := *d.handler.Load()
	d.setHandler(serveStatus(http.StatusBadGateway))
	require.Error(t, d.refresher.RunRefreshTask(t.Context(), "authority"))

	d.setHandler(workingHandler)
	d.refresh()

	assert.Contains(t, d.formatStatus(), "Refresh: succeeded")
}

func TestRefreshImportsNothingWhenSourceIsRemovedDuringDownload(t *testing.T) {
	d := newFeedDeployment(t)
	workingHandler := *d.handler.Load()
	d.setHandler(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, zoneimport.UnregisterFeed(d.DB, "authority"))
		workingHandler(writer, request)
	})

	require.NoError(t, d.refresher.RunRefreshTask(t.Context(), "authority"))
	assert.Empty(t, d.listZones())
}

func TestRegisterFeedRefusesURL(t *testing.T) {
	d := newDeployment(t)
	for _, address := range []string{"zones.json", "ftp://127.0.0.1/zones.json", "https://", "https://name:secret@127.0.0.1/"} {
		assert.ErrorIs(t, zoneimport.RegisterFeed(d.DB, d.options.SourceSettings, address), zoneimport.ErrRefused, address)
	}
}
