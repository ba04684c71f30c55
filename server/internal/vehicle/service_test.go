package vehicle_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"rimwise/server/internal/testutil/assert"
	"rimwise/server/internal/vehicle"
)

func TestYearsRunFromNextYearBackTo1995(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		time.Sleep(48 * time.Hour) // The local date is then in 2000 in every time zone.
		assert.Equal(t, f.ListYears(), []int{2001, 2000, 1999, 1998, 1997, 1996, 1995})
	})
}

func TestMakesAreUniqueAndSortedIgnoringCase(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		actual, _ := f.ListMakes(t.Context(), modelYear)
		assert.Equal(t, actual, []string{"Honda", "Mercedes-Benz", "MINI"})
	})
}

func TestModelsKeepOneSpellingOfEachName(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		actual, _ := f.ListModels(t.Context(), modelYear, "Honda")
		assert.Equal(t, actual, []string{"Accord", "Civic", "CR-V"})
	})
}

func TestMakeMatchesIgnoringCaseSpacesAndHyphens(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		actual, _ := f.ListModels(t.Context(), modelYear, "mercedes benz")
		assert.Equal(t, actual, []string{"SLK"})
	})
}

func TestUnknownMakeHasNoModelsAndCostsNoModelRequest(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		actual, _ := f.ListModels(t.Context(), modelYear, "Hond")
		assert.Equal(t, actual, []string{})
		f.assertCallCount(t, 1)
	})
}

func TestTrimsIncludeThoseOfRulesInTheRulesSpelling(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.ruleTrims = []string{"Touring", "Sport"}
		actual, _ := f.ListTrims(t.Context(), modelYear, "Honda", "Accord")
		assert.Equal(t, actual, []string{"LX", "Sport", "Touring"})
	})
}

func TestTrimsOfRulesAreServedWhenTheProviderFails(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.ruleTrims = []string{"Sport"}
		f.setFailure(errConnectionRefused)
		actual, _ := f.ListTrims(t.Context(), modelYear, "Honda", "Accord")
		assert.Equal(t, actual, []string{"Sport"})
	})
}

func TestInvalidInputNeverReachesTheProvider(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		ctx := t.Context()
		for _, err := range []error{
			getError(f.ListMakes(ctx, 1980)),
			getError(f.ListMakes(ctx, 2003)),
			getError(f.ListModels(ctx, modelYear, " - ")),
			getError(f.ListModels(ctx, modelYear, strings.Repeat("a", 101))),
			getError(f.ListTrims(ctx, modelYear, "Honda", "Acc\x00ord")),
			getError(f.ListTrims(ctx, modelYear, "Hond\xff", "Accord")),
			getError(f.DecodeVIN(ctx, sampleVIN[:16])),
			getError(f.DecodeVIN(ctx, sampleVIN+"\n")),
			getError(f.DecodeVIN(ctx, "O"+sampleVIN[1:])),
			getError(f.DecodeVIN(ctx, "../../../../admin")),
		} {
			assert.ErrorIs(t, err, vehicle.ErrInvalidInput)
		}
		f.assertCallCount(t, 0)
	})
}

func TestProviderFailureIsLoggedWithoutTheVIN(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.setFailure(errConnectionRefused)
		_, err := f.DecodeVIN(t.Context(), sampleVIN)
		assert.ErrorIs(t, err, vehicle.ErrProviderFailure)
		if actual := f.logOutput.String(); !strings.Contains(actual, "connection refused") || strings.Contains(actual+err.Error(), sampleVIN) {
			t.Errorf("actual log %q and error %q, expected the cause without the VIN", actual, err)
		}
	})
}

func TestSlowProviderTimesOutBeforeTheAppDoes(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.latency = 9 * time.Second
		assert.ErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), vehicle.ErrProviderTimeout)
	})
}

func TestOneTimeoutCoversBothRequestsOfAModelLookup(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.latency = 5 * time.Second
		assert.ErrorIs(t, getError(f.ListModels(t.Context(), modelYear, "Honda")), vehicle.ErrProviderTimeout)
	})
}

func TestStalledDatabaseTimesOutATrimLookup(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.isDatabaseStalled = true
		assert.ErrorIs(t, getError(f.ListTrims(t.Context(), modelYear, "Honda", "Accord")), context.DeadlineExceeded)
	})
}
