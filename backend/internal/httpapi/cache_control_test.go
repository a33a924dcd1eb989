package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hoverspot/internal/testenv"
)

func TestPersonalResponsesForbidStorage(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	records := env.CreateRecords(pilot)

	for _, path := range []string{
		"/me", "/me/export", "/licences", fmt.Sprint("/licences/", records["licences"].ID), fmt.Sprint("/spots/", records["spots"].ID),
	} {
		assert.Equal(t, "private, no-store", pilot.Get(path).RequireStatus(http.StatusOK).Header.Get("Cache-Control"), path)
	}
}

func TestMapResponseForSignedInPilotRequiresRevalidation(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	assert.Equal(t, "private, no-cache", pilot.Get(worldSpotsPath).RequireStatus(http.StatusOK).Header.Get("Cache-Control"))
}
