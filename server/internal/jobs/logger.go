package jobs

import (
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/time/rate"
)

// throttledLogger implements asynq.Logger with at most one line a minute. While Redis is down,
// each of asynq's background loops reports the same failure every few seconds.
type throttledLogger struct {
	logger   *slog.Logger
	throttle rate.Sometimes
}

func newThrottledLogger(logger *slog.Logger) *throttledLogger {
	return &throttledLogger{logger: logger, throttle: rate.Sometimes{Interval: time.Minute}}
}

func (l *throttledLogger) Debug(args ...any) { l.writeLine(l.logger.Debug, args) }
func (l *throttledLogger) Info(args ...any)  { l.writeLine(l.logger.Info, args) }
func (l *throttledLogger) Warn(args ...any)  { l.writeLine(l.logger.Warn, args) }
func (l *throttledLogger) Error(args ...any) { l.writeLine(l.logger.Error, args) }
func (l *throttledLogger) Fatal(args ...any) { l.writeLine(l.logger.Error, args) }

func (l *throttledLogger) writeLine(log func(message string, attributes ...any), args []any) {
	l.throttle.Do(func() { log("job worker", "detail", fmt.Sprint(args...)) })
}
