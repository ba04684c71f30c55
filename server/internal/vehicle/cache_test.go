package vehicle_test

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"rimwise/server/internal/testutil/assert"
	"rimwise/server/internal/vehicle"
)

func TestRepeatedLookupsCallTheProviderOnce(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		for _, makeName := range []string{"Honda", "HONDA"} {
			assert.NoError(t, getError(f.ListModels(t.Context(), modelYear, makeName)))
			assert.NoError(t, getError(f.DecodeVIN(t.Context(), sampleVIN)))
		}
		f.assertCallCount(t, 3) // Makes, models and the VIN.
	})
}

func TestConcurrentLookupsShareOneProviderCall(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.latency = time.Second
		var group sync.WaitGroup
		for range 50 {
			group.Go(func() { assert.Equal(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), nil) })
		}
		group.Wait()
		f.assertCallCount(t, 1)
	})
}

func TestCancelledCallerDoesNotFailTheSharedCall(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.latency = 2 * time.Second
		ctx, cancel := context.WithCancel(t.Context())
		time.AfterFunc(time.Second, cancel)
		assert.ErrorIs(t, getError(f.DecodeVIN(ctx, sampleVIN)), context.Canceled)
		assert.NoError(t, getError(f.DecodeVIN(t.Context(), sampleVIN)))
		f.assertCallCount(t, 1)
	})
}

func TestStaleListIsServedWhileTheProviderFails(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		expected, _ := f.ListMakes(t.Context(), modelYear)
		f.setFailure(errConnectionRefused)
		for range 2 {
			time.Sleep(25 * time.Hour)
			actual, err := f.ListMakes(t.Context(), modelYear)
			assert.NoError(t, err)
			assert.Equal(t, actual, expected)
		}
		f.assertCallCount(t, 3)
	})
}

func TestStaleListIsRefreshed(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		_, _ = f.ListMakes(t.Context(), modelYear)
		f.provider.makes = []vehicle.Make{{ID: "4", Name: "Rivian"}}
		time.Sleep(25 * time.Hour)
		_, _ = f.ListMakes(t.Context(), modelYear)
		synctest.Wait()
		actual, _ := f.ListMakes(t.Context(), modelYear)
		assert.Equal(t, actual, []string{"Rivian"})
	})
}

func TestFailureIsNotCached(t *testing.T) {
	for _, failure := range []error{errConnectionRefused, vehicle.ErrVINNotRecognised} {
		runWithFixture(t, func(t *testing.T, f *fixture) {
			f.setFailure(failure)
			assert.ErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), failure)
			f.setFailure(nil)
			assert.NoError(t, getError(f.DecodeVIN(t.Context(), sampleVIN)))
		})
	}
}

func TestEmptyMakeListIsAFailure(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.makes = nil
		assert.ErrorIs(t, getError(f.ListMakes(t.Context(), modelYear)), vehicle.ErrProviderFailure)
	})
}

func TestCacheEvictsTheLeastRecentlyUsedDecode(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		const vinCount = 20_001
		for serial := range vinCount + 1 {
			_, _ = f.DecodeVIN(t.Context(), fmt.Sprintf("%017d", serial%vinCount))
		}
		f.assertCallCount(t, vinCount+1)
	})
}
