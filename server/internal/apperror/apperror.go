// Package apperror defines the errors that a client may see, and maps their codes to statuses.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"storypole/server/api"
)

// Error is a failure with an API error code. Message is sent to the client; Cause is only logged.
type Error struct {
	Code       api.ErrorCode
	Message    string
	Cause      error
	RetryAfter time.Duration
}

// ErrUnauthorized reports a missing, invalid, expired or revoked session.
var ErrUnauthorized = New(api.ErrorCodeUnauthorized, "the session token is missing, invalid, expired or revoked")

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an Error that logs cause and shows only message.
func Wrap(cause error, code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error { return e.Cause }

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int { return statusByCode[e.Code] }

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:                http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:                  http.StatusBadRequest,
	api.ErrorCodeInvalidPassword:               http.StatusBadRequest,
	api.ErrorCodeMagicLinkInvalid:              http.StatusBadRequest,
	api.ErrorCodeNotificationInvalid:           http.StatusBadRequest,
	api.ErrorCodeInvalidMutation:               http.StatusBadRequest,
	api.ErrorCodeUnknownTable:                  http.StatusBadRequest,
	api.ErrorCodeUnauthorized:                  http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:            http.StatusUnauthorized,
	api.ErrorCodeCurrentPasswordRequired:       http.StatusForbidden,
	api.ErrorCodeCurrentPasswordIncorrect:      http.StatusForbidden,
	api.ErrorCodeNotFound:                      http.StatusNotFound,
	api.ErrorCodeEmailTaken:                    http.StatusConflict,
	api.ErrorCodeTrialUnavailable:              http.StatusConflict,
	api.ErrorCodePurchasePending:               http.StatusConflict,
	api.ErrorCodePurchaseOwnedByAnotherAccount: http.StatusConflict,
	api.ErrorCodeUnknownSyncVersion:            http.StatusConflict,
	api.ErrorCodeMagicLinkExpired:              http.StatusGone,
	api.ErrorCodeMagicLinkUsed:                 http.StatusGone,
	api.ErrorCodeBodyTooLarge:                  http.StatusRequestEntityTooLarge,
	api.ErrorCodeTooManyMutations:              http.StatusRequestEntityTooLarge,
	api.ErrorCodeRowTooLarge:                   http.StatusRequestEntityTooLarge,
	api.ErrorCodeAudioTooLarge:                 http.StatusRequestEntityTooLarge,
	api.ErrorCodeAudioQuotaExceeded:            http.StatusRequestEntityTooLarge,
	api.ErrorCodeAudioTypeUnsupported:          http.StatusUnsupportedMediaType,
	api.ErrorCodeInvalidRow:                    http.StatusUnprocessableEntity,
	api.ErrorCodePurchaseInvalid:               http.StatusUnprocessableEntity,
	api.ErrorCodePurchaseExpired:               http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:                   http.StatusTooManyRequests,
	api.ErrorCodeInternalError:                 http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:            http.StatusServiceUnavailable,
	api.ErrorCodeMailUnavailable:               http.StatusServiceUnavailable,
	api.ErrorCodeStoreUnavailable:              http.StatusServiceUnavailable,
	api.ErrorCodeStoreNotConfigured:            http.StatusServiceUnavailable,
}
