package main

import (
	"context"

	"rimwise/server/internal/vehicle"
)

// sampleProvider is a vehicle.Provider that answers from dev/vehicles.json.
type sampleProvider struct {
	ModelsByMake  map[string][]string        `json:"models"`
	VehiclesByVIN map[string]vehicle.Vehicle `json:"vins"`
	// Failures holds the VIN that triggers each failure.
	Failures struct {
		Quota   string `json:"quota"`
		Timeout string `json:"timeout"`
	} `json:"failures"`
}

func (p sampleProvider) ListMakes(context.Context, int) ([]vehicle.Make, error) {
	var makes []vehicle.Make
	for name := range p.ModelsByMake {
		makes = append(makes, vehicle.Make{ID: name, Name: name})
	}
	return makes, nil
}

func (p sampleProvider) ListModels(_ context.Context, _ int, vehicleMake vehicle.Make) ([]string, error) {
	return p.ModelsByMake[vehicleMake.ID], nil
}

func (p sampleProvider) DecodeVIN(ctx context.Context, vin string) (vehicle.Vehicle, error) {
	switch vin {
	case p.Failures.Quota:
		return vehicle.Vehicle{}, vehicle.ErrQuotaExceeded
	case p.Failures.Timeout:
		<-ctx.Done()
		return vehicle.Vehicle{}, ctx.Err()
	}
	decoded, isKnown := p.VehiclesByVIN[vin]
	if !isKnown {
		return vehicle.Vehicle{}, vehicle.ErrVINNotRecognised
	}
	return decoded, nil
}
