package jobs

import (
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"
)

func TestRepeatedWorkerErrorIsLoggedOnceAMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var output strings.Builder
		logger := newThrottledLogger(slog.New(slog.NewTextHandler(&output, nil)))

		for range 150 {
			logger.Error("connection refused")
			time.Sleep(time.Second)
		}

		if actual, expected := strings.Count(output.String(), "connection refused"), 3; actual != expected {
			t.Errorf("actual line count %d, expected %d", actual, expected)
		}
	})
}
