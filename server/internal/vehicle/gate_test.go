package vehicle_test

import (
	"testing"
	"time"

	"rimwise/server/internal/testutil/assert"
	"rimwise/server/internal/vehicle"
)

func TestQuotaRefusalSuspendsAllProviderCalls(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.setFailure(vehicle.ErrQuotaExceeded)
		assert.ErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), vehicle.ErrQuotaExceeded)
		f.setFailure(nil)
		time.Sleep(29 * time.Second)
		assert.ErrorIs(t, getError(f.ListMakes(t.Context(), modelYear)), vehicle.ErrQuotaExceeded)
		f.assertCallCount(t, 1)
		time.Sleep(time.Second)
		assert.NoError(t, getError(f.ListMakes(t.Context(), modelYear)))
	})
}

func TestBackoffDoublesWhileTheProviderRefuses(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.setFailure(vehicle.ErrQuotaExceeded)
		for range 300 {
			_, _ = f.DecodeVIN(t.Context(), sampleVIN)
			time.Sleep(time.Second)
		}
		f.assertCallCount(t, 4) // At 0, 30, 90 and 210 seconds.
	})
}

func TestAnyAnswerResetsTheBackoff(t *testing.T) {
	for _, answer := range []error{nil, vehicle.ErrVINNotRecognised} {
		runWithFixture(t, func(t *testing.T, f *fixture) {
			for range 2 {
				f.setFailure(vehicle.ErrQuotaExceeded)
				assert.ErrorIs(t, getError(f.ListMakes(t.Context(), modelYear)), vehicle.ErrQuotaExceeded)
				time.Sleep(30 * time.Second)
				f.setFailure(answer)
				_, _ = f.DecodeVIN(t.Context(), sampleVIN)
			}
			f.setFailure(nil)
			assert.NoError(t, getError(f.ListMakes(t.Context(), modelYear)))
		})
	}
}

func TestTrimsAreServedDuringBackoffWhenTheProviderListsNone(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.useProviderWithoutTrims()
		f.setFailure(vehicle.ErrQuotaExceeded)
		assert.ErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), vehicle.ErrQuotaExceeded)

		actual, err := f.ListTrims(t.Context(), modelYear, "Honda", "Accord")

		assert.NoError(t, err)
		assert.Equal(t, actual, []string{})
	})
}

func TestTrimLookupThatNeedsNoProviderCallKeepsTheBackoff(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.useProviderWithoutTrims()
		f.setFailure(vehicle.ErrQuotaExceeded)
		for _, model := range []string{"Accord", "Civic", "CR-V"} {
			_, _ = f.ListTrims(t.Context(), modelYear, "Honda", model)
			_, _ = f.DecodeVIN(t.Context(), sampleVIN)
			time.Sleep(30 * time.Second)
		}
		f.assertCallCount(t, 2) // At 0 and 30 seconds. The second refusal suspends calls for 60.
	})
}
