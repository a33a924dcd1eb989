package httpapi

import (
	"context"

	"hoverspot/internal/account"
	"hoverspot/internal/openapi"
	"hoverspot/internal/ratelimit"
	"hoverspot/internal/subscription"
)

func (h *handler) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	if err := h.limitClientAddress(ctx, ratelimit.SignUpsPerAddress); err != nil {
		return nil, err
	}
	body := request.Body
	registration := account.Registration{Email: body.Email, Password: body.Password, DisplayName: body.DisplayName}
	if body.Language != nil {
		registration.Language = string(*body.Language)
	}
	session, err := account.SignUp(h.DB.WithContext(ctx), registration, h.Now())
	if err != nil {
		return nil, err
	}
	return openapi.SignUp201JSONResponse(h.convertSession(session)), nil
}

func (h *handler) LogIn(ctx context.Context, request openapi.LogInRequestObject) (openapi.LogInResponseObject, error) {
	var session account.Session
	err := h.limitPasswordAttempt(ctx, request.Body.Email, func() (err error) {
		session, err = account.LogIn(h.DB.WithContext(ctx), request.Body.Email, request.Body.Password, h.Now())
		return err
	})
	if err != nil {
		return nil, err
	}
	return openapi.LogIn200JSONResponse(h.convertSession(session)), nil
}

func (h *handler) LogOut(ctx context.Context, _ openapi.LogOutRequestObject) (openapi.LogOutResponseObject, error) {
	return openapi.LogOut204Response{}, account.LogOut(h.DB.WithContext(ctx), getSession(ctx).Token)
}

func (h *handler) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	if err := h.limitClientAddress(ctx, ratelimit.AuthRequestsPerAddress); err != nil {
		return nil, err
	}
	if err := h.limiter.Consume(ctx, ratelimit.ResetMailsPerEmail, account.NormalizeEmail(request.Body.Email)); err != nil {
		return nil, err
	}
	return openapi.RequestPasswordReset204Response{}, account.RequestPasswordReset(h.DB.WithContext(ctx), request.Body.Email)
}

// ConfirmPasswordReset is not subject to the password limit of the email, so that a locked-out user can recover.
func (h *handler) ConfirmPasswordReset(ctx context.Context, request openapi.ConfirmPasswordResetRequestObject) (openapi.ConfirmPasswordResetResponseObject, error) {
	if err := h.limitClientAddress(ctx, ratelimit.AuthRequestsPerAddress); err != nil {
		return nil, err
	}
	body := request.Body
	session, err := account.ConfirmPasswordReset(h.DB.WithContext(ctx), body.Email, body.Code, body.Password, h.Now())
	if err != nil {
		return nil, err
	}
	h.limiter.Reset(ctx, ratelimit.PasswordAttemptsPerEmail, session.User.Email)
	return openapi.ConfirmPasswordReset200JSONResponse(h.convertSession(session)), nil
}

func (h *handler) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	return openapi.GetMe200JSONResponse(h.convertUser(getSession(ctx).User)), nil
}

func (h *handler) UpdateMe(ctx context.Context, request openapi.UpdateMeRequestObject) (openapi.UpdateMeResponseObject, error) {
	user, err := account.UpdateProfile(h.DB.WithContext(ctx), getUserID(ctx), request.Body.DisplayName, (*string)(request.Body.Language))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateMe200JSONResponse(h.convertUser(user)), nil
}

func (h *handler) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	session := getSession(ctx)
	return openapi.ChangePassword204Response{}, h.limitPasswordAttempt(ctx, session.User.Email, func() error {
		return account.ChangePassword(h.DB.WithContext(ctx), session, request.Body.CurrentPassword, request.Body.NewPassword)
	})
}

func (h *handler) SubmitReceipt(ctx context.Context, request openapi.SubmitReceiptRequestObject) (openapi.SubmitReceiptResponseObject, error) {
	user, err := subscription.RedeemReceipt(ctx, h.DB, h.ReceiptVerifier, getUserID(ctx), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitReceipt200JSONResponse(h.convertUser(user)), nil
}

func (h *handler) convertSession(session account.Session) openapi.Session {
	return openapi.Session{Token: session.Token, User: h.convertUser(session.User)}
}

func (h *handler) convertUser(user account.User) openapi.User {
	return openapi.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        openapi.UserRole(user.Role),
		Plus:        user.HasPlus(h.Now()),
		PlusUntil:   user.PlusUntil,
		Language:    openapi.Language(user.Language),
		CreatedAt:   user.CreatedAt,
	}
}
