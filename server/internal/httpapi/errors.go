package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/database"
)

// AbortWithError records err for the request log, and answers with its code and message.
func AbortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	appError := classifyError(c, err)
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(appError.RetryAfter.Seconds())))
	}
	c.AbortWithStatusJSON(appError.Status(), api.Error{Code: appError.Code, Message: appError.Message})
}

// AbortWithRequestError answers a request whose parameters or body could not be decoded.
func AbortWithRequestError(c *gin.Context, err error) {
	AbortWithError(c, apperror.Wrap(err, api.ErrorCodeInvalidRequest, "the request could not be decoded: "+err.Error()))
}

func abortAfterPanic(c *gin.Context, recovered any) {
	AbortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func classifyError(c *gin.Context, err error) *apperror.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		err = getRequestLimits(c).tooLarge
	}
	appError, isAppError := errors.AsType[*apperror.Error](err)
	// A body that arrives too slowly is not an invalid one: the client must retry it.
	isBodyTimeout := apperror.HasCode(err, api.ErrorCodeInvalidRequest) && errors.Is(err, os.ErrDeadlineExceeded)
	switch {
	case isAppError && !isBodyTimeout:
		return appError
	case isBodyTimeout, errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return apperror.New(api.ErrorCodeServiceUnavailable, "the request timed out; retry later")
	case database.IsUnavailable(err):
		return apperror.New(api.ErrorCodeServiceUnavailable, "the database is unavailable; retry later")
	default:
		return apperror.New(api.ErrorCodeInternalError, "the server failed; its log has the cause")
	}
}
