package vpic

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"testing"

	"rimwise/server/internal/testutil/assert"
	"rimwise/server/internal/vehicle"
)

const (
	sampleVIN  = "JHLRD77854C000101"
	decodePath = "DecodeVinValues/" + sampleVIN
	modelsPath = "GetModelsForMakeIdYear/makeId/11/modelyear/2018/vehicletype/"
)

var honda = vehicle.Make{ID: "11", Name: "Honda"}

func newClientWithHandler(t *testing.T, handler http.HandlerFunc) *Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return NewClient(server.URL + "/api/vehicles/")
}

// newClientWithFixtures serves testdata files by request path, and only to requests for JSON.
func newClientWithFixtures(t *testing.T, fixturesByPath map[string]string) *Client {
	return newClientWithHandler(t, func(w http.ResponseWriter, r *http.Request) {
		for path, fixture := range fixturesByPath {
			if r.RequestURI == "/api/vehicles/"+path+"?format=json" {
				http.ServeFile(w, r, filepath.Join("testdata", fixture))
				return
			}
		}
		http.NotFound(w, r)
	})
}

func TestMakesCoverPassengerVehiclesAndTrucks(t *testing.T) {
	actual, err := newClientWithFixtures(t, map[string]string{
		"GetMakesForVehicleType/passenger": "makes_passenger.json",
		"GetMakesForVehicleType/truck":     "makes_truck.json",
	}).ListMakes(t.Context(), 2018)
	assert.NoError(t, err)
	assert.Equal(t, actual, []vehicle.Make{honda, honda, {ID: "12", Name: "Jeep"}, {ID: "13", Name: "BMW"}, {ID: "14", Name: "Ram"}})
}

func TestModelsAreQueriedByMakeIDAndVehicleType(t *testing.T) {
	actual, err := newClientWithFixtures(t, map[string]string{
		modelsPath + "passenger": "models_passenger.json",
		modelsPath + "truck":     "models_truck.json",
	}).ListModels(t.Context(), 2018, honda)
	assert.NoError(t, err)
	assert.Equal(t, actual, []string{"Accord", "CR-V", "Ridgeline"})
}

func TestEmptyModelListIsAnAnswer(t *testing.T) {
	actual, err := newClientWithFixtures(t, map[string]string{
		modelsPath + "passenger": "empty.json",
		modelsPath + "truck":     "empty.json",
	}).ListModels(t.Context(), 2018, honda)
	assert.NoError(t, err)
	assert.Equal(t, actual, []string{})
}

func TestFailureWithStatus200IsNotAnAnswer(t *testing.T) {
	for _, fixture := range []string{"execution_error.json", "no_results.json", "maintenance.txt"} {
		t.Run(fixture, func(t *testing.T) {
			client := newClientWithFixtures(t, map[string]string{
				modelsPath + "passenger": "models_passenger.json",
				modelsPath + "truck":     fixture,
				decodePath:               fixture,
			})
			if actual, err := client.ListModels(t.Context(), 2018, honda); err == nil {
				t.Errorf("actual models %v, expected an error", actual)
			}
			if _, err := client.DecodeVIN(t.Context(), sampleVIN); err == nil || errors.Is(err, vehicle.ErrVINNotRecognised) {
				t.Errorf("actual decode error %v, expected a provider failure", err)
			}
		})
	}
}

func TestDecodeSucceedsDespiteErrorCodes(t *testing.T) {
	actual, err := newClientWithFixtures(t, map[string]string{decodePath: "decode_wrong_check_digit.json"}).DecodeVIN(t.Context(), sampleVIN)
	assert.NoError(t, err)
	assert.Equal(t, actual, vehicle.Vehicle{Year: 2017, Make: "Toyota", Model: "Camry", Trim: "LE/SE"})
}

func TestSeriesIsNotATrim(t *testing.T) {
	actual, err := newClientWithFixtures(t, map[string]string{decodePath: "decode_series_only.json"}).DecodeVIN(t.Context(), sampleVIN)
	assert.NoError(t, err)
	assert.Equal(t, actual, vehicle.Vehicle{Year: 2014, Make: "BMW", Model: "535i"})
}

func TestDecodeWithoutAModelIsNotRecognised(t *testing.T) {
	_, err := newClientWithFixtures(t, map[string]string{decodePath: "decode_make_only.json"}).DecodeVIN(t.Context(), sampleVIN)
	if !errors.Is(err, vehicle.ErrVINNotRecognised) {
		t.Errorf("actual error %v, expected %v", err, vehicle.ErrVINNotRecognised)
	}
}

func TestOnlyStatuses403And429AreQuotaRefusals(t *testing.T) {
	for status, expected := range map[int]bool{403: true, 429: true, 404: false, 500: false} {
		client := newClientWithHandler(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) })
		_, err := client.DecodeVIN(t.Context(), sampleVIN)
		if err == nil || errors.Is(err, vehicle.ErrVINNotRecognised) || errors.Is(err, vehicle.ErrQuotaExceeded) != expected {
			t.Errorf("status %d: actual error %v, expected a failure with quota refusal %t", status, err, expected)
		}
	}
}

func TestMakeNamesTakeTheirUsualCasing(t *testing.T) {
	for input, expected := range map[string]string{
		"HONDA": "Honda", "BMW": "BMW", "GMC": "GMC", "BYD": "BYD", "KIA": "Kia", "MCLAREN": "McLaren", "MINI": "MINI",
		"MERCEDES-BENZ": "Mercedes-Benz", "LAND ROVER ": "Land Rover", "AM GENERAL": "AM General", "CITROËN": "Citroën",
		"SAM'S RODS & KITS / LLC": "Sam's Rods & Kits / LLC", "": "",
	} {
		assert.Equal(t, formatMakeName(input), expected)
	}
}
