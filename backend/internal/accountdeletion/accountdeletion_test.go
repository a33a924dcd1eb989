package accountdeletion_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func deleteAccount(pilot testenv.Account, password string) testenv.Response {
	return pilot.Send(http.MethodDelete, "/me", openapi.AccountDeletion{Password: password})
}

func TestDeletionLeavesNoRowOfUser(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	env.CreateRecords(pilot)
	env.SignUpReviewer().RequireDecision("reject", pilot.SubmitSpot("Rejected"))
	pilot.Delete("drones", uuid.New()).RequireStatus(http.StatusNoContent)

	deleteAccount(pilot, testenv.Password).RequireStatus(http.StatusNoContent)

	tables, err := env.DB.Migrator().GetTables()
	require.NoError(t, err)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, env.DB.Table(table).Where(table+"::text LIKE ?", "%"+pilot.User.ID.String()+"%").Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
	assert.Empty(t, testenv.GetJSON[openapi.SpotList](env.SignUpReviewer().Client, "/review/spots").Items)
}

func TestDeletionRemovesFiles(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	env.CreateRecords(pilot)

	deleteAccount(pilot, testenv.Password).RequireStatus(http.StatusNoContent)
	env.RunTasks()

	assert.Empty(t, env.ListMediaFiles())
}

func TestApprovedSpotStaysWithPhotos(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	approved := env.SignUpReviewer().RequireDecision("approve", pilot.SubmitSpot("Lake"))

	deleteAccount(pilot, testenv.Password).RequireStatus(http.StatusNoContent)
	env.RunTasks()

	env.Get(fmt.Sprint("/spots/", approved.ID)).RequireStatus(http.StatusOK)
	env.Download(approved.PhotoIds[0]).RequireStatus(http.StatusOK)
}

func TestEmailCanSignUpAgainWithEmptyAccount(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	env.CreateRecords(pilot)
	deleteAccount(pilot, testenv.Password).RequireStatus(http.StatusNoContent)

	request := openapi.SignUpRequest{Email: pilot.User.Email, Password: testenv.Password, DisplayName: "Again"}
	session := testenv.Decode[openapi.Session](env.Send(http.MethodPost, "/auth/signup", request).RequireStatus(http.StatusCreated))

	assert.Equal(t, []int{0, 0, 0, 0, 0}, testenv.CountExportedRecords(env.WithToken(session.Token)))
}

func TestWrongPasswordDeletesNothing(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	env.CreateRecords(pilot)

	deleteAccount(pilot, "wrong").RequireError(http.StatusForbidden, apperror.InvalidCredentials)

	assert.Equal(t, []int{1, 1, 1, 1, 1}, testenv.CountExportedRecords(pilot.Client))
}

func TestDeletionKeepsRecordsOfOtherUsers(t *testing.T) {
	env := testenv.New(t)
	other := env.SignUp()
	env.CreateRecords(other)

	deleteAccount(env.SignUp(), testenv.Password).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []int{1, 1, 1, 1, 1}, testenv.CountExportedRecords(other.Client))
}
