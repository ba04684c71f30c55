package vehicle_test

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"rimwise/server/internal/vehicle"
)

func TestRepeatedLookupsCallTheProviderOnce(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		for _, makeName := range []string{"Honda", "HONDA"} {
			assertErrorIs(t, getError(f.ListModels(t.Context(), modelYear, makeName)), nil)
			assertErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), nil)
		}
		f.assertCallCount(t, 3) // Makes, models and the VIN.
	})
}

func TestConcurrentLookupsShareOneProviderCall(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.latency = time.Second
		var group sync.WaitGroup
		for range 50 {
			group.Go(func() { assertErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), nil) })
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
		assertErrorIs(t, getError(f.DecodeVIN(ctx, sampleVIN)), context.Canceled)
		assertErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), nil)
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
			assertErrorIs(t, err, nil)
			assertEqual(t, actual, expected)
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
		assertEqual(t, actual, []string{"Rivian"})
	})
}

func TestFailureIsNotCached(t *testing.T) {
	for _, failure := range []error{errConnectionRefused, vehicle.ErrVINNotRecognised} {
		runWithFixture(t, func(t *testing.T, f *fixture) {
			f.setFailure(failure)
			assertErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), failure)
			f.setFailure(nil)
			assertErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), nil)
		})
	}
}

func TestEmptyMakeListIsAFailure(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.provider.makes = nil
		assertErrorIs(t, getError(f.ListMakes(t.Context(), modelYear)), vehicle.ErrProviderFailure)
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

func TestQuotaRefusalSuspendsAllProviderCalls(t *testing.T) {
	runWithFixture(t, func(t *testing.T, f *fixture) {
		f.setFailure(vehicle.ErrQuotaExceeded)
		assertErrorIs(t, getError(f.DecodeVIN(t.Context(), sampleVIN)), vehicle.ErrQuotaExceeded)
		f.setFailure(nil)
		time.Sleep(29 * time.Second)
		assertErrorIs(t, getError(f.ListMakes(t.Context(), modelYear)), vehicle.ErrQuotaExceeded)
		f.assertCallCount(t, 1)
		time.Sleep(time.Second)
		assertErrorIs(t, getError(f.ListMakes(t.Context(), modelYear)), nil)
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
