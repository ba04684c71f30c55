package catalogsync

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"rimwise/server/internal/catalog"
)

const queryLatency = 10 * time.Millisecond

// fakeDatabase reads its version when a query starts and answers after queryLatency.
type fakeDatabase struct {
	versionNumber atomic.Int64
	queryCount    atomic.Int64
	isDown        atomic.Bool
}

func (d *fakeDatabase) queryVersion(context.Context) (catalog.Version, error) {
	d.queryCount.Add(1)
	version := catalog.Version{Number: d.versionNumber.Load()}
	time.Sleep(queryLatency)
	if d.isDown.Load() {
		return catalog.Version{}, errors.New("connection refused")
	}
	return version, nil
}

// runWithTracker runs test on a fake clock, with the database at version 5.
func runWithTracker(t *testing.T, test func(*testing.T, *VersionTracker, *fakeDatabase)) {
	synctest.Test(t, func(t *testing.T) {
		database := &fakeDatabase{}
		database.versionNumber.Store(5)
		t.Cleanup(func() { time.Sleep(time.Second) }) // A query in progress must end before the test does.
		test(t, NewVersionTracker(database.queryVersion), database)
	})
}

func assertVersionNumber(t *testing.T, get func(context.Context) (*VersionState, error), expected int64) {
	t.Helper()
	if actual, err := get(t.Context()); err != nil || actual.Version.Number != expected {
		t.Errorf("actual %+v, %v, expected version %d", actual, err, expected)
	}
}

func assertQueryCount(t *testing.T, database *fakeDatabase, expected int64) {
	t.Helper()
	if actual := database.queryCount.Load(); actual != expected {
		t.Errorf("actual query count %d, expected %d", actual, expected)
	}
}

func TestCallersThatArriveDuringAQueryShareTheNextOne(t *testing.T) {
	runWithTracker(t, func(t *testing.T, tracker *VersionTracker, database *fakeDatabase) {
		var callers sync.WaitGroup
		callers.Go(func() { assertVersionNumber(t, tracker.GetCurrent, 5) })
		synctest.Wait()
		database.versionNumber.Store(6)
		for range 100 {
			callers.Go(func() { assertVersionNumber(t, tracker.GetCurrent, 6) })
		}
		callers.Wait()
		assertQueryCount(t, database, 2)
	})
}

func TestRecentVersionLagsByAtMostOneSecond(t *testing.T) {
	runWithTracker(t, func(t *testing.T, tracker *VersionTracker, database *fakeDatabase) {
		assertVersionNumber(t, tracker.GetRecent, 5)
		database.versionNumber.Store(6)
		assertVersionNumber(t, tracker.GetRecent, 5)
		time.Sleep(time.Second - queryLatency)
		assertVersionNumber(t, tracker.GetRecent, 6)
		assertQueryCount(t, database, 2)
	})
}

func TestOutageIsReportedUntilTheDatabaseReturns(t *testing.T) {
	runWithTracker(t, func(t *testing.T, tracker *VersionTracker, database *fakeDatabase) {
		assertVersionNumber(t, tracker.GetRecent, 5)
		database.isDown.Store(true)
		time.Sleep(time.Second)
		if actual, err := tracker.GetRecent(t.Context()); err == nil {
			t.Errorf("actual %+v, expected an error", actual)
		}
		database.isDown.Store(false)
		assertVersionNumber(t, tracker.GetRecent, 5)
	})
}

func TestPollingAnnouncesAnyDifferentVersionWithinOneSecond(t *testing.T) {
	runWithTracker(t, func(t *testing.T, tracker *VersionTracker, database *fakeDatabase) {
		go tracker.Poll(t.Context())
		for _, step := range []struct {
			versionNumber int64
			isAnnounced   bool
		}{{5, false}, {6, true}, {2, true}} {
			state, _ := tracker.GetCurrent(t.Context())
			database.versionNumber.Store(step.versionNumber)
			actual := false
			select {
			case <-state.Superseded:
				actual = true
			case <-time.After(time.Second):
			}
			if actual != step.isAnnounced {
				t.Errorf("version %d: actual announcement %t, expected %t", step.versionNumber, actual, step.isAnnounced)
			}
		}
	})
}

func TestCallersShareQueriesWhenTheDatabaseAnswersAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		database := &fakeDatabase{}
		tracker := NewVersionTracker(func(context.Context) (catalog.Version, error) {
			database.queryCount.Add(1)
			return catalog.Version{Number: 5}, nil
		})
		var callers sync.WaitGroup
		for range 10 {
			callers.Go(func() { assertVersionNumber(t, tracker.GetCurrent, 5) })
			time.Sleep(minQueryInterval / 20)
		}
		callers.Wait()

		assertQueryCount(t, database, 2)
	})
}
