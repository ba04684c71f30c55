package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"rimwise/server/api"
	"rimwise/server/internal/vehicle"
)

const (
	jsonContentType = "application/json"

	// cacheWithRevalidation lets a CDN store a response, but serve it only after the server confirms its ETag.
	cacheWithRevalidation = "public, no-cache"
	cacheForOneHour       = "public, max-age=3600"
	cacheNever            = "no-store"

	// statusClientClosedRequest is nginx's status for a request that the client abandoned. Only logs and metrics see it.
	statusClientClosedRequest = 499
)

var vehicleErrors = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{vehicle.ErrVINNotRecognised, http.StatusNotFound, api.ErrorCodeVinNotRecognised},
	{vehicle.ErrQuotaExceeded, http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded},
	{vehicle.ErrProviderFailure, http.StatusBadGateway, api.ErrorCodeProviderFailure},
	{vehicle.ErrProviderTimeout, http.StatusGatewayTimeout, api.ErrorCodeProviderTimeout},
}

func writeJSON(w http.ResponseWriter, status int, cacheControl string, body any) {
	w.Header().Set("Content-Type", jsonContentType)
	w.Header().Set("Cache-Control", cacheControl)
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // It fails only when the client has disconnected.
}

func writeError(w http.ResponseWriter, status int, code api.ErrorCode, message string) {
	writeJSON(w, status, cacheNever, api.Error{Code: code, Message: message})
}

// WriteInternalError answers a request whose handler panicked.
func WriteInternalError(w http.ResponseWriter) {
	writeError(w, http.StatusInternalServerError, api.ErrorCodeInternal, "internal error")
}

func writeInvalidInput(w http.ResponseWriter, message string) {
	writeError(w, http.StatusBadRequest, api.ErrorCodeInvalidInput, message)
}

func writeParameterError(w http.ResponseWriter, _ *http.Request, err error) {
	if formatErr, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		writeInvalidInput(w, fmt.Sprintf("parameter %s has an invalid format", formatErr.ParamName))
		return
	}
	writeInvalidInput(w, err.Error())
}

// writeServiceError maps an error from a service to its response. Causes go to the log, never to the client.
func (s *Server) writeServiceError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(err, vehicle.ErrInvalidInput) {
		writeInvalidInput(w, err.Error())
		return
	}
	for _, known := range vehicleErrors {
		if errors.Is(err, known.err) {
			writeError(w, known.status, known.code, known.err.Error())
			return
		}
	}
	if errors.Is(r.Context().Err(), context.Canceled) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	// The database is the only other source of errors.
	s.Logger.ErrorContext(r.Context(), "database read failed", "error", err)
	writeError(w, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the catalog database is unavailable")
}
