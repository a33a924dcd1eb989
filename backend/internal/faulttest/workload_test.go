//go:build faults

package faulttest_test

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

const (
	writerCount = 4
	// writeInterval keeps the writers under the upload rate limit.
	writeInterval = 50 * time.Millisecond
	// connectionError is the outcome of a request without a response.
	connectionError = "connection_error"
)

// workload uploads photos and creates drones from several accounts at once.
type workload struct {
	t *testing.T
	// stop returns when no request is in progress.
	stop                       func()
	attemptCount, successCount atomic.Int64

	mutex sync.Mutex
	// acknowledgedPaths holds the URL of each acknowledged record, with the client that may read it.
	acknowledgedPaths map[string]testenv.Client
	// failures holds the error code of each failed request, or connectionError.
	failures []string
}

func (d deployment) startWorkload(t *testing.T) *workload {
	ctx, cancel := context.WithCancel(t.Context())
	var writers sync.WaitGroup
	started := &workload{t: t, acknowledgedPaths: map[string]testenv.Client{}, stop: func() { cancel(); writers.Wait() }}
	t.Cleanup(started.stop)
	pilots := make([]testenv.Client, writerCount)
	for index := range pilots {
		pilots[index] = d.SignUpWithPlus().Client
	}
	for _, pilot := range pilots {
		writers.Go(func() {
			for ctx.Err() == nil {
				started.createDrone(pilot)
				started.attemptCount.Add(1)
				time.Sleep(writeInterval)
			}
		})
	}
	return started
}

func (w *workload) createDrone(pilot testenv.Client) {
	photoID, dronePath := uuid.New(), "/drones/"+uuid.NewString()
	upload := testenv.NewPhotoUpload(w.t, media.DronePhoto, 64, 64)
	upload.ID = photoID.String()
	response, err := pilot.TrySendUpload(upload)
	if !w.recordOutcome(pilot, "/media/"+upload.ID, response, err) {
		return
	}
	drone := testenv.NewDroneInput("Mini")
	drone.PhotoID = &photoID
	response, err = pilot.TrySend(http.MethodPut, dronePath, drone)
	if w.recordOutcome(pilot, dronePath, response, err) {
		w.successCount.Add(1)
	}
}

func (w *workload) recordOutcome(pilot testenv.Client, path string, response testenv.Response, err error) (isAcknowledged bool) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	switch {
	case err != nil:
		w.failures = append(w.failures, connectionError)
	case response.Status >= http.StatusMultipleChoices:
		w.failures = append(w.failures, string(testenv.Decode[openapi.ErrorResponse](response).Code))
	default:
		w.acknowledgedPaths[path] = pilot
		return true
	}
	return false
}

// waitForIncrease returns once counter has grown by more than the number of requests that were in progress.
func (w *workload) waitForIncrease(counter *atomic.Int64) {
	expected := counter.Load() + 2*writerCount
	waitUntilSuccess(w.t, func() error {
		if count := counter.Load(); count < expected {
			return fmt.Errorf("workload count is %d, expected %d", count, expected)
		}
		return nil
	})
}

func (w *workload) assertAcknowledgedRecordsAreReadable() {
	for path, owner := range w.acknowledgedPaths {
		assert.Equal(w.t, http.StatusOK, owner.Get(path).Status, path)
	}
}
