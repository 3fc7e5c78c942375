package api

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/auth"
	"hullkeep/server/internal/files"
	"hullkeep/server/internal/jobs"
	"hullkeep/server/internal/openapi"
	"hullkeep/server/internal/records"
)

var (
	errInvalidRequest      = errors.New("invalid request")
	errRequestTooLarge     = errors.New("the request body is too large")
	errIPRateLimited       = errors.New("too many requests from this IP address")
	errDatabaseUnavailable = errors.New("PostgreSQL does not answer")
)

// errorResponses is searched in order, so errInvalidRequest, which can wrap the others, is last.
var errorResponses = []struct {
	err    error
	status int
	code   openapi.ErrorCode
}{
	{auth.ErrInvalidEmail, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest},
	{auth.ErrInvalidLoginCode, http.StatusBadRequest, openapi.ErrorCodeInvalidLoginCode},
	{auth.ErrInvalidToken, http.StatusUnauthorized, openapi.ErrorCodeUnauthorized},
	{auth.ErrRateLimited, http.StatusTooManyRequests, openapi.ErrorCodeRateLimited},
	{account.ErrDeleted, http.StatusUnauthorized, openapi.ErrorCodeAccountDeleted},
	{account.ErrUnknownUser, http.StatusUnauthorized, openapi.ErrorCodeUnauthorized},
	{records.ErrTooManyChanges, http.StatusBadRequest, openapi.ErrorCodeTooManyChanges},
	{records.ErrStaleSyncEpoch, http.StatusConflict, openapi.ErrorCodeStaleSyncEpoch},
	{files.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound},
	{files.ErrRecordDeleted, http.StatusGone, openapi.ErrorCodeRecordDeleted},
	{files.ErrTooLarge, http.StatusRequestEntityTooLarge, openapi.ErrorCodeFileTooLarge},
	{files.ErrQuotaExceeded, http.StatusRequestEntityTooLarge, openapi.ErrorCodeQuotaExceeded},
	{files.ErrUnsupportedType, http.StatusUnsupportedMediaType, openapi.ErrorCodeUnsupportedMediaType},
	{jobs.ErrUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{errIPRateLimited, http.StatusTooManyRequests, openapi.ErrorCodeRateLimited},
	{errRequestTooLarge, http.StatusRequestEntityTooLarge, openapi.ErrorCodeRequestTooLarge},
	{errInvalidRequest, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest},
}

func newInvalidRequestError(cause error) error {
	return fmt.Errorf("%w: %w", errInvalidRequest, cause)
}

func sendError(c *fiber.Ctx, err error) error {
	status, code := classifyError(err)
	message := err.Error()
	if status >= http.StatusInternalServerError {
		slog.Error("request failed", "method", c.Method(), "path", c.Path(), "error", err)
		message = http.StatusText(status)
	}
	return c.Status(status).JSON(openapi.Error{ErrorCode: code, Message: message})
}

func classifyError(err error) (int, openapi.ErrorCode) {
	for _, response := range errorResponses {
		if errors.Is(err, response.err) {
			return response.status, response.code
		}
	}
	fiberErr, isFiberErr := errors.AsType[*fiber.Error](err)
	switch {
	case isFiberErr && fiberErr.Code == http.StatusNotFound:
		return http.StatusNotFound, openapi.ErrorCodeNotFound
	case isFiberErr && fiberErr.Code < http.StatusInternalServerError:
		return fiberErr.Code, openapi.ErrorCodeInvalidRequest
	default:
		return http.StatusInternalServerError, openapi.ErrorCodeInternalError
	}
}
