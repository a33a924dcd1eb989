package httpapi

import (
	"context"
	"database/sql"
	"errors"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/labstack/echo/v4"

	"hoverspot/internal/apperror"
	"hoverspot/internal/database"
	"hoverspot/internal/openapi"
)

// statusClientClosedRequest keeps a cancelled request out of the server errors in the log.
const statusClientClosedRequest = 499

var statusByCode = map[apperror.Code]int{
	apperror.ValidationFailed: http.StatusBadRequest,
	apperror.InvalidResetCode: http.StatusBadRequest,
	apperror.InvalidGeometry:  http.StatusBadRequest,
	apperror.RegionTooLarge:   http.StatusBadRequest,
	apperror.Unauthenticated:  http.StatusUnauthorized,
	// A wrong password is not a 401, which would make the app discard a valid session token.
	apperror.InvalidCredentials:   http.StatusForbidden,
	apperror.Forbidden:            http.StatusForbidden,
	apperror.PlanLimitReached:     http.StatusForbidden,
	apperror.PlusRequired:         http.StatusForbidden,
	apperror.ReceiptRefused:       http.StatusForbidden,
	apperror.SelfReview:           http.StatusForbidden,
	apperror.QuotaExceeded:        http.StatusForbidden,
	apperror.NotFound:             http.StatusNotFound,
	apperror.MethodNotAllowed:     http.StatusMethodNotAllowed,
	apperror.EmailTaken:           http.StatusConflict,
	apperror.VersionConflict:      http.StatusConflict,
	apperror.SpotApproved:         http.StatusConflict,
	apperror.MediaMissing:         http.StatusConflict,
	apperror.MediaInUse:           http.StatusConflict,
	apperror.RuleNotPublishable:   http.StatusConflict,
	apperror.Deleted:              http.StatusGone,
	apperror.PayloadTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMediaType: http.StatusUnsupportedMediaType,
	apperror.RateLimited:          http.StatusTooManyRequests,
	apperror.Internal:             http.StatusInternalServerError,
	apperror.Unavailable:          http.StatusServiceUnavailable,
}

// errorByEchoStatus replaces the errors of Echo and the generated binders, whose text can repeat a rejected value.
var errorByEchoStatus = map[int]*apperror.Error{
	http.StatusBadRequest:            apperror.New(apperror.ValidationFailed, "a parameter or the request body is malformed"),
	http.StatusNotFound:              apperror.New(apperror.NotFound, "the path does not exist"),
	http.StatusMethodNotAllowed:      apperror.New(apperror.MethodNotAllowed, "the path does not support this method"),
	http.StatusRequestEntityTooLarge: apperror.New(apperror.PayloadTooLarge, "the request body is too large"),
	http.StatusUnsupportedMediaType:  apperror.New(apperror.UnsupportedMediaType, "the Content-Type is not supported"),
}

// writeError is the only place that turns an error into a response.
func (h *handler) writeError(err error, c echo.Context) {
	response := c.Response()
	if response.Committed {
		return
	}
	if errors.Is(err, context.Canceled) {
		response.WriteHeader(statusClientClosedRequest)
		return
	}
	coded := classifyError(err)
	body := openapi.ErrorResponse{
		Code:      openapi.ErrorCode(coded.Code),
		Message:   coded.Message,
		Fields:    coded.Fields,
		RequestID: response.Header().Get(echo.HeaderXRequestID),
	}
	if body.Fields == nil {
		body.Fields = map[string]string{}
	}
	if err := c.JSON(statusByCode[coded.Code], body); err != nil {
		h.Logger.Debug("write error response", "error", err)
	}
}

func classifyError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return errorByEchoStatus[http.StatusRequestEntityTooLarge]
	}
	if echoError, ok := errors.AsType[*echo.HTTPError](err); ok {
		if coded := convertValidationError(echoError.Internal); coded != nil {
			return coded
		}
		if coded, known := errorByEchoStatus[echoError.Code]; known {
			return coded
		}
	}
	if database.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire) || database.HasErrorCode(err, pgerrcode.UntranslatableCharacter) {
		return apperror.New(apperror.ValidationFailed, "text must be valid UTF-8 without NUL characters")
	}
	// database/sql rolls a transaction back at its deadline, and a later statement then fails with ErrTxDone.
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, sql.ErrTxDone) {
		return apperror.New(apperror.Unavailable, "the service is temporarily unavailable")
	}
	return apperror.New(apperror.Internal, "internal server error")
}
