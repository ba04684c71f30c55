// Package vehicle relays make, model and VIN lookups to a vehicle data provider. It validates input, caches answers
// and protects the provider's quota.
package vehicle

import (
	"context"
	"errors"
)

// The outcomes that callers distinguish with errors.Is.
var (
	ErrInvalidInput     = errors.New("invalid input")
	ErrVINNotRecognised = errors.New("VIN not recognised")
	ErrQuotaExceeded    = errors.New("vehicle provider quota exceeded")
	ErrProviderTimeout  = errors.New("vehicle provider timed out")
	ErrProviderFailure  = errors.New("vehicle provider failed")
)

// Vehicle is a decoded VIN. Trim can be empty, or a list such as "LE/SE/XLE".
type Vehicle struct {
	Year  int
	Make  string
	Model string
	Trim  string
}

// Make is a vehicle make. ID is opaque and is passed back to the provider that issued it.
type Make struct {
	ID   string
	Name string
}

// Provider is a vehicle data service. Lists can be unsorted and can contain duplicates. Make names are in their usual
// casing. Every method returns when ctx ends, and returns ErrQuotaExceeded when the service throttles the request.
type Provider interface {
	ListMakes(ctx context.Context, year int) ([]Make, error)
	ListModels(ctx context.Context, year int, vehicleMake Make) ([]string, error)
	// DecodeVIN returns ErrVINNotRecognised unless year, make and model are all known.
	DecodeVIN(ctx context.Context, vin string) (Vehicle, error)
}

// TrimProvider is implemented by a Provider whose service also lists trims.
type TrimProvider interface {
	ListTrims(ctx context.Context, year int, makeName, model string) ([]string, error)
}
