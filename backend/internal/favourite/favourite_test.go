package favourite_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func addFavourites(env *testenv.Env, pilot testenv.Account, favouriteCount int) (ids []uuid.UUID) {
	for range favouriteCount {
		id := env.CreateSpot("Lake", 46, 7).ID
		pilot.Put("favourites", id, nil).RequireStatus(http.StatusNoContent)
		ids = append(ids, id)
	}
	return ids
}

func listFavourites(pilot testenv.Account) []openapi.Favourite {
	return testenv.GetJSON[openapi.FavouriteList](pilot.Client, "/favourites").Items
}

func TestListIsNewestFirst(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	ids := addFavourites(env, pilot, 2)

	favourites := listFavourites(pilot)

	assert.Equal(t, []uuid.UUID{ids[1], ids[0]}, []uuid.UUID{favourites[0].Spot.ID, favourites[1].Spot.ID})
}

func TestRepeatedAddSucceedsAtLimit(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	pilot.Put("favourites", addFavourites(env, pilot, 5)[0], nil).RequireStatus(http.StatusNoContent)
}

func TestHiddenFavouriteDoesNotCountTowardLimit(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	env.SignUpReviewer().RequireDecision("unpublish", openapi.Spot{ID: addFavourites(env, pilot, 5)[0], Version: 1})

	addFavourites(env, pilot, 1)

	assert.Len(t, listFavourites(pilot), 6)
}

func TestHiddenFavouriteIsRemovable(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	hidden := env.SignUpReviewer().RequireDecision("unpublish", openapi.Spot{ID: addFavourites(env, pilot, 1)[0], Version: 1})

	pilot.Delete("favourites", hidden.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFavourites(pilot))
}

func TestRemoveKeepsFavouriteOfAnotherUser(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	env.SignUp().Delete("favourites", addFavourites(env, pilot, 1)[0]).RequireStatus(http.StatusNoContent)

	assert.Len(t, listFavourites(pilot), 1)
}
