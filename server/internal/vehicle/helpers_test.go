package vehicle_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"rimwise/server/internal/testutil/assert"
	"rimwise/server/internal/vehicle"
)

const (
	// modelYear is valid on synctest's clock, which starts in 2000.
	modelYear = 1999
	sampleVIN = "JHLRD77854C000101"
)

var errConnectionRefused = errors.New("connection refused")

// fakeProvider answers after latency, or fails with failure.
type fakeProvider struct {
	mutex     sync.Mutex
	callCount int
	latency   time.Duration
	failure   error
	makes     []vehicle.Make
}

func (p *fakeProvider) update(change func()) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	change()
}

func (p *fakeProvider) awaitResponse(ctx context.Context) error {
	var latency time.Duration
	var failure error
	p.update(func() {
		p.callCount++
		latency, failure = p.latency, p.failure
	})
	select {
	case <-time.After(latency):
		return failure
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (p *fakeProvider) ListMakes(ctx context.Context, _ int) (makes []vehicle.Make, err error) {
	p.update(func() { makes = p.makes })
	return makes, p.awaitResponse(ctx)
}

func (p *fakeProvider) ListModels(ctx context.Context, _ int, vehicleMake vehicle.Make) ([]string, error) {
	models := map[string][]string{"1": {"Civic", "CR-V ", "Accord", "Civic", "CRV", ""}, "2": {"SLK"}}
	return models[vehicleMake.ID], p.awaitResponse(ctx)
}

func (p *fakeProvider) ListTrims(ctx context.Context, _ int, _, _ string) ([]string, error) {
	return []string{"SPORT", "LX"}, p.awaitResponse(ctx)
}

func (p *fakeProvider) DecodeVIN(ctx context.Context, vin string) (vehicle.Vehicle, error) {
	if err := p.awaitResponse(ctx); err != nil {
		return vehicle.Vehicle{}, fmt.Errorf("GET /decode/%s: %w", vin, err)
	}
	return vehicle.Vehicle{Year: modelYear, Make: "Honda", Model: "CR-V"}, nil
}

type fixture struct {
	*vehicle.Service
	provider          *fakeProvider
	ruleTrims         []string
	isDatabaseStalled bool
	logOutput         bytes.Buffer
}

// runWithFixture runs test on a fake clock.
func runWithFixture(t *testing.T, test func(t *testing.T, f *fixture)) {
	synctest.Test(t, func(t *testing.T) {
		f := &fixture{provider: &fakeProvider{makes: []vehicle.Make{
			{ID: "2", Name: "Mercedes-Benz"}, {ID: "1", Name: "Honda"}, {ID: "1", Name: "Honda"}, {ID: "3", Name: "MINI"},
		}}}
		f.useProvider(f.provider)
		test(t, f)
		time.Sleep(time.Minute) // Background fetches must end before the test does.
	})
}

func (f *fixture) useProvider(provider vehicle.Provider) {
	f.Service = vehicle.NewService(provider, f.listRuleTrims, slog.New(slog.NewTextHandler(&f.logOutput, nil)))
}

// useProviderWithoutTrims hides the methods of f.provider that vehicle.Provider does not declare.
func (f *fixture) useProviderWithoutTrims() {
	f.useProvider(struct{ vehicle.Provider }{f.provider})
}

func (f *fixture) listRuleTrims(ctx context.Context, _ int, _, _ string) ([]string, error) {
	if f.isDatabaseStalled {
		<-ctx.Done()
	}
	return f.ruleTrims, ctx.Err()
}

func (f *fixture) setFailure(err error) {
	f.provider.update(func() { f.provider.failure = err })
}

func (f *fixture) assertCallCount(t *testing.T, expected int) {
	t.Helper()
	synctest.Wait()
	f.provider.update(func() { assert.Equal(t, f.provider.callCount, expected) })
}

func getError[T any](_ T, err error) error { return err }
