package testenv

import (
	"crypto/rand"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"hoverspot/internal/account"
	"hoverspot/internal/openapi"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

// Account is a signed-in user. Its embedded Client sends the session token.
type Account struct {
	Client
	User  openapi.User
	Token string
}

// SignUp creates a pilot on the free plan, with a random email.
func (e *Env) SignUp() Account {
	e.t.Helper()
	request := openapi.SignUpRequest{Email: strings.ToLower(rand.Text()) + "@example.com", Password: Password, DisplayName: "Test pilot"}
	session := Decode[openapi.Session](e.Send(http.MethodPost, "/auth/signup", request).RequireStatus(http.StatusCreated))
	return Account{Client: e.WithToken(session.Token), User: session.User, Token: session.Token}
}

// SignUpWithPlus creates a pilot who has Plus for 30 days.
func (e *Env) SignUpWithPlus() Account {
	e.t.Helper()
	pilot := e.SignUp()
	require.NoError(e.t, account.SetPlusUntil(e.DB, pilot.User.Email, e.Now().AddDate(0, 0, 30)))
	return pilot
}

// SignUpReviewer creates a user with the reviewer role.
func (e *Env) SignUpReviewer() Account {
	e.t.Helper()
	reviewer := e.SignUp()
	require.NoError(e.t, account.SetRole(e.DB, reviewer.User.Email, account.Reviewer))
	return reviewer
}
