package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
	"rimwise/server/internal/vehicle"
)

const (
	knownVIN   = "4T1B11HK3JU000002"
	unknownVIN = "00000000000000404"
	quotaVIN   = "00000000000000429"
	failureVIN = "00000000000000502"
	timeoutVIN = "00000000000000504"
)

type fakeProvider struct{}

func (fakeProvider) ListMakes(context.Context, int) ([]vehicle.Make, error) {
	return []vehicle.Make{{ID: "2", Name: "Toyota"}, {ID: "1", Name: "A & O"}}, nil
}

func (fakeProvider) ListModels(_ context.Context, _ int, vehicleMake vehicle.Make) ([]string, error) {
	return map[string][]string{"1": {"Roadster"}}[vehicleMake.ID], nil
}

func (fakeProvider) DecodeVIN(_ context.Context, vin string) (vehicle.Vehicle, error) {
	failures := map[string]error{
		unknownVIN: vehicle.ErrVINNotRecognised,
		quotaVIN:   vehicle.ErrQuotaExceeded,
		failureVIN: errors.New("dial provider.internal: connection refused"),
		timeoutVIN: context.DeadlineExceeded,
	}
	return vehicle.Vehicle{Year: 2018, Make: "Toyota", Model: "Camry", Trim: "LE/SE"}, failures[vin]
}

func (s *testServer) decodeVIN(t *testing.T, vin string) apitest.Response {
	t.Helper()
	return s.Post(t, "/vehicles/decode", `{"vin":"`+vin+`"}`)
}

func TestPickerListsChainFromYearToModel(t *testing.T) {
	s := startServer(t)
	assert.Equal(t, apitest.Decode[api.YearList](t, s.Get(t, "/vehicles/years")).Years[0], time.Now().Year()+1)
	assert.Equal(t, apitest.Decode[api.MakeList](t, s.Get(t, "/vehicles/makes?year=2018")).Makes, []string{"A & O", "Toyota"})
	assert.Equal(t, apitest.Decode[api.ModelList](t, s.Get(t, "/vehicles/models?year=2018&make=A+%26+O")).Models, []string{"Roadster"})
	assert.Equal(t, apitest.Decode[api.ModelList](t, s.Get(t, "/vehicles/models?year=2018&make=Toyota")).Models, []string{})
}

func TestTrimsFollowTheFitmentRules(t *testing.T) {
	s := startServer(t)
	const path = "/vehicles/trims?year=2018&make=ford&model=F150"
	assert.Equal(t, apitest.Decode[api.TrimList](t, s.Get(t, path)).Trims, []string{})

	s.applyBatch(t, catalog.Records{
		ClipStyles: []catalog.ClipStyle{{Code: "MC", Name: "MC style"}},
		FitmentRules: []catalog.FitmentRule{
			{Make: "Ford", Model: "F-150", YearFrom: 2015, YearTo: 2020, Trim: "Raptor", RimType: catalog.RimAlloy, ClipStyleCode: "MC"},
			{Make: "Ford", Model: "F-150", YearFrom: 2021, YearTo: 2023, Trim: "Tremor", RimType: catalog.RimAlloy, ClipStyleCode: "MC"},
		},
	})
	assert.Equal(t, apitest.Decode[api.TrimList](t, s.Get(t, path)).Trims, []string{"Raptor"})
}

func TestDecodeReturnsTheVehicleUncached(t *testing.T) {
	response := startServer(t).decodeVIN(t, knownVIN)
	assert.Equal(t, apitest.Decode[api.DecodedVehicle](t, response), api.DecodedVehicle{Year: 2018, Make: "Toyota", Model: "Camry", Trim: "LE/SE"})
	assert.Equal(t, response.Header.Get("Cache-Control"), "no-store")
}

func TestEachProviderOutcomeHasItsStatusAndCode(t *testing.T) {
	s := startServer(t)
	apitest.AssertError(t, s.decodeVIN(t, unknownVIN), http.StatusNotFound, api.ErrorCodeVinNotRecognised)
	apitest.AssertError(t, s.decodeVIN(t, failureVIN), http.StatusBadGateway, api.ErrorCodeProviderFailure)
	apitest.AssertError(t, s.decodeVIN(t, timeoutVIN), http.StatusGatewayTimeout, api.ErrorCodeProviderTimeout)
	apitest.AssertError(t, s.decodeVIN(t, quotaVIN), http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded)
}

func TestProviderFailureHidesItsCause(t *testing.T) {
	if actual := string(startServer(t).decodeVIN(t, failureVIN).Body); strings.Contains(actual, "provider.internal") {
		t.Errorf("actual body %s, expected no provider address", actual)
	}
}

func TestInvalidLookupsAreRefused(t *testing.T) {
	s := startServer(t)
	for _, path := range []string{
		"makes", "makes?year=abc", "makes?year=1900", "models?year=2018", "models?year=2018&make=", "trims?year=2018&make=Ford",
	} {
		apitest.AssertError(t, s.Get(t, "/vehicles/"+path), http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
	for _, body := range []string{
		"", "{", "null", "{}", `{"vin":17}`, `{"vin":"SHORT"}`, `{"vin":"` + knownVIN + `"}` + strings.Repeat(" ", maxDecodeBodyBytes),
	} {
		apitest.AssertError(t, s.Post(t, "/vehicles/decode", body), http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
}

func TestLookupLimitAppliesToOneClientAndNotToTheCatalog(t *testing.T) {
	s := startServer(t)
	for range lookupsPerMinute {
		assert.Equal(t, s.Get(t, "/vehicles/years").Status, http.StatusOK)
	}
	// The window slides, so a few more lookups can be allowed if a minute ended during the loop.
	var refused apitest.Response
	apitest.WaitForValue(t, http.StatusTooManyRequests, func() int {
		refused = s.decodeVIN(t, knownVIN)
		return refused.Status
	})
	apitest.AssertError(t, refused, http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded)
	assert.Equal(t, refused.Header.Get("Retry-After"), "60")
	assert.Equal(t, s.Get(t, "/vehicles/years", "X-Forwarded-For", "192.0.2.7").Status, http.StatusOK)
	assert.Equal(t, s.Get(t, "/catalog").Status, http.StatusOK)
}
