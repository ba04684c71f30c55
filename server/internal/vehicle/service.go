package vehicle

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"strconv"
	"strings"
	"time"

	"rimwise/server/internal/catalog"
)

const (
	// firstListedYear is the first model year for which providers have make and model lists.
	firstListedYear = 1995

	makeListCapacity = 64
	nameListCapacity = 5_000
	decodeCapacity   = 20_000
)

// RuleTrimLister returns the trims that the fitment rules of a vehicle name.
type RuleTrimLister func(ctx context.Context, year int, makeName, model string) ([]string, error)

// Service answers vehicle lookups. Returned lists are sorted, free of duplicates and never nil. They are shared
// with the cache, so callers must not modify them.
type Service struct {
	provider      Provider
	listRuleTrims RuleTrimLister
	makes         *lookupCache[[]Make]
	models        *lookupCache[[]string]
	trims         *lookupCache[[]string]
	vehicles      *lookupCache[Vehicle]
}

// NewService returns a Service with empty caches.
func NewService(provider Provider, listRuleTrims RuleTrimLister, logger *slog.Logger) *Service {
	gate := &providerGate{logger: logger}
	return &Service{
		provider:      provider,
		listRuleTrims: listRuleTrims,
		makes:         newLookupCache[[]Make](makeListCapacity, gate),
		models:        newLookupCache[[]string](nameListCapacity, gate),
		trims:         newLookupCache[[]string](nameListCapacity, gate),
		vehicles:      newLookupCache[Vehicle](decodeCapacity, gate),
	}
}

// ListYears returns the model years, from next year backwards.
func (s *Service) ListYears() []int {
	var years []int
	for year := time.Now().Year() + 1; year >= firstListedYear; year-- {
		years = append(years, year)
	}
	return years
}

// ListMakes returns the make names of a model year.
func (s *Service) ListMakes(ctx context.Context, year int) ([]string, error) {
	if err := validateYear(year); err != nil {
		return nil, err
	}
	makes, err := s.loadMakes(ctx, year)
	if err != nil {
		return nil, err
	}
	names := make([]string, len(makes))
	for index, vehicleMake := range makes {
		names[index] = vehicleMake.Name
	}
	return sortUniqueNames(names), nil
}

// ListModels returns the models of a make in a model year. An unknown make has none.
func (s *Service) ListModels(ctx context.Context, year int, makeName string) ([]string, error) {
	if err := cmp.Or(validateYear(year), validateName("make", makeName)); err != nil {
		return nil, err
	}
	// One timeout covers both provider calls.
	ctx, cancel := context.WithTimeoutCause(ctx, lookupTimeout, ErrProviderTimeout)
	defer cancel()

	makes, err := s.loadMakes(ctx, year)
	if err != nil {
		return nil, err
	}
	makeKey := catalog.NormalizeVehicleName(makeName)
	index := slices.IndexFunc(makes, func(candidate Make) bool { return catalog.NormalizeVehicleName(candidate.Name) == makeKey })
	if index < 0 {
		return []string{}, nil
	}
	return s.models.get(ctx, buildCacheKey(year, makeName), func(ctx context.Context) ([]string, error) {
		models, err := s.provider.ListModels(ctx, year, makes[index])
		return sortUniqueNames(models), err
	})
}

// ListTrims returns the provider's trims together with those that fitment rules name.
func (s *Service) ListTrims(ctx context.Context, year int, makeName, model string) ([]string, error) {
	if err := cmp.Or(validateYear(year), validateName("make", makeName), validateName("model", model)); err != nil {
		return nil, err
	}
	// One timeout covers the database query and the provider call.
	ctx, cancel := context.WithTimeoutCause(ctx, lookupTimeout, ErrProviderTimeout)
	defer cancel()

	ruleTrims, err := s.listRuleTrims(ctx, year, makeName, model)
	if err != nil {
		return nil, fmt.Errorf("list trims of fitment rules: %w", err)
	}
	providerTrims, err := s.loadProviderTrims(ctx, year, makeName, model)
	// The trims of rules are the ones that change a fitment result, so they are useful without the provider's.
	if err != nil && len(ruleTrims) == 0 {
		return nil, err
	}
	return sortUniqueNames(slices.Concat(ruleTrims, providerTrims)), nil
}

// DecodeVIN returns the vehicle that vin identifies. Its errors never contain vin.
func (s *Service) DecodeVIN(ctx context.Context, vin string) (Vehicle, error) {
	if err := validateVIN(vin); err != nil {
		return Vehicle{}, err
	}
	return s.vehicles.get(ctx, vin, func(ctx context.Context) (Vehicle, error) {
		decoded, err := s.provider.DecodeVIN(ctx, vin)
		if err != nil {
			return Vehicle{}, redactedError{cause: err, vin: vin}
		}
		return decoded, nil
	})
}

func (s *Service) loadMakes(ctx context.Context, year int) ([]Make, error) {
	return s.makes.get(ctx, buildCacheKey(year), func(ctx context.Context) ([]Make, error) {
		makes, err := s.provider.ListMakes(ctx, year)
		if err == nil && len(makes) == 0 {
			return nil, errors.New("the list of makes is empty")
		}
		return makes, err
	})
}

func (s *Service) loadProviderTrims(ctx context.Context, year int, makeName, model string) ([]string, error) {
	trimProvider, hasTrims := s.provider.(TrimProvider)
	if !hasTrims {
		return nil, nil
	}
	return s.trims.get(ctx, buildCacheKey(year, makeName, model), func(ctx context.Context) ([]string, error) {
		return trimProvider.ListTrims(ctx, year, makeName, model)
	})
}

func buildCacheKey(year int, names ...string) string {
	key := strconv.Itoa(year)
	for _, name := range names {
		key += " " + catalog.NormalizeVehicleName(name) // A vehicle key contains no spaces.
	}
	return key
}

// sortUniqueNames trims names, drops blank ones, keeps the first spelling of each and sorts them ignoring case.
func sortUniqueNames(names []string) []string {
	seenKeys := map[string]bool{"": true}
	unique := make([]string, 0, len(names))
	for _, name := range names {
		if key := catalog.NormalizeVehicleName(name); !seenKeys[key] {
			seenKeys[key] = true
			unique = append(unique, strings.TrimSpace(name))
		}
	}
	slices.SortFunc(unique, func(a, b string) int { return strings.Compare(strings.ToLower(a), strings.ToLower(b)) })
	return unique
}

// redactedError removes a VIN from a provider's error text, where it appears in URLs and in echoed input.
type redactedError struct {
	cause error
	vin   string
}

func (e redactedError) Error() string { return strings.ReplaceAll(e.cause.Error(), e.vin, "[VIN]") }

func (e redactedError) Is(target error) bool { return errors.Is(e.cause, target) }
