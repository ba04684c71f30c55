package httpapi

import (
	"encoding/json"
	"io"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"rimwise/server/api"
)

const (
	// lookupsPerMinute is per client address and instance. Picking one vehicle takes up to four lookups.
	lookupsPerMinute   = 240
	maxDecodeBodyBytes = 1024
)

func newLookupLimiter() *httprate.RateLimiter {
	// The X-RateLimit headers are left out because a CDN would replay one client's counts to others.
	return httprate.NewRateLimiter(lookupsPerMinute, time.Minute,
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}))
}

// ListVehicleYears implements GET /vehicles/years.
func (s *Server) ListVehicleYears(w http.ResponseWriter, r *http.Request) {
	s.serveLookup(w, r, cacheForOneHour, func() (any, error) {
		return api.YearList{Years: s.Vehicles.ListYears()}, nil
	})
}

// ListVehicleMakes implements GET /vehicles/makes.
func (s *Server) ListVehicleMakes(w http.ResponseWriter, r *http.Request, params api.ListVehicleMakesParams) {
	s.serveLookup(w, r, cacheForOneHour, func() (any, error) {
		makes, err := s.Vehicles.ListMakes(r.Context(), params.Year)
		return api.MakeList{Makes: makes}, err
	})
}

// ListVehicleModels implements GET /vehicles/models.
func (s *Server) ListVehicleModels(w http.ResponseWriter, r *http.Request, params api.ListVehicleModelsParams) {
	s.serveLookup(w, r, cacheForOneHour, func() (any, error) {
		models, err := s.Vehicles.ListModels(r.Context(), params.Year, params.Make)
		return api.ModelList{Models: models}, err
	})
}

// ListVehicleTrims implements GET /vehicles/trims. The list changes with the fitment rules, so it is not cacheable.
func (s *Server) ListVehicleTrims(w http.ResponseWriter, r *http.Request, params api.ListVehicleTrimsParams) {
	s.serveLookup(w, r, cacheNever, func() (any, error) {
		trims, err := s.Vehicles.ListTrims(r.Context(), params.Year, params.Make, params.Model)
		return api.TrimList{Trims: trims}, err
	})
}

// DecodeVin implements POST /vehicles/decode.
func (s *Server) DecodeVin(w http.ResponseWriter, r *http.Request) {
	var request api.DecodeRequest
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxDecodeBodyBytes))
	if err != nil || json.Unmarshal(body, &request) != nil {
		writeInvalidInput(w, "the body must be a JSON object of at most 1024 bytes with a string vin")
		return
	}
	s.serveLookup(w, r, cacheNever, func() (any, error) {
		decoded, err := s.Vehicles.DecodeVIN(r.Context(), request.Vin)
		return api.DecodedVehicle{Year: decoded.Year, Make: decoded.Make, Model: decoded.Model, Trim: decoded.Trim}, err
	})
}

// serveLookup applies the client's rate limit, then answers with the result of lookUp.
func (s *Server) serveLookup(w http.ResponseWriter, r *http.Request, cacheControl string, lookUp func() (any, error)) {
	if s.lookupLimiter.OnLimit(w, r, httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))) {
		writeError(w, http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded, "too many lookups from this address")
		return
	}
	body, err := lookUp()
	if err != nil {
		s.writeServiceError(w, r, err)
		return
	}
	writeJSON(w, http.StatusOK, cacheControl, body)
}
