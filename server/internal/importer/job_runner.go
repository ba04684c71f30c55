package importer

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/sync/semaphore"

	"rimwise/server/internal/catalog"
)

const (
	heartbeatInterval = 500 * time.Millisecond
	heartbeatTimeout  = 30 * time.Second
	jobLifetime       = 24 * time.Hour
	// inlineWaitTimeout is how long a caller waits for a run, so that a small file needs no progress page.
	inlineWaitTimeout = 1500 * time.Millisecond
	// failureSaveTimeout bounds the write that marks a run as interrupted, which also happens during shutdown.
	failureSaveTimeout = 5 * time.Second
	maxFileNameLength  = 200
)

// JobRunner previews and imports uploaded files in the background. It keeps all job state in its JobStore, so any
// server instance can show a job or start its next run.
type JobRunner struct {
	JobStore
	catalogStore CatalogStore
	logger       *slog.Logger
	// runSemaphore admits one run at a time, because a run holds its whole file and the stored records in memory.
	runSemaphore *semaphore.Weighted
	lifetime     context.Context
	cancel       context.CancelFunc
	waitGroup    sync.WaitGroup
}

// NewJobRunner returns a runner, which the caller must close.
func NewJobRunner(jobStore JobStore, catalogStore CatalogStore, logger *slog.Logger) *JobRunner {
	lifetime, cancel := context.WithCancel(context.Background())
	return &JobRunner{
		JobStore: jobStore, catalogStore: catalogStore, logger: logger,
		runSemaphore: semaphore.NewWeighted(1), lifetime: lifetime, cancel: cancel,
	}
}

// Close interrupts the running jobs and waits for them to stop.
func (runner *JobRunner) Close() {
	runner.cancel()
	runner.waitGroup.Wait()
}

// Submit stores file as a new job and starts its preview.
func (runner *JobRunner) Submit(ctx context.Context, file File) (jobID string, err error) {
	if err := runner.DeleteJobsOlderThan(ctx, jobLifetime); err != nil {
		return "", err
	}
	job := Job{
		ID: rand.Text(), Subject: file.Subject, Run: 1, State: JobChecking,
		// The conversion to runes replaces invalid UTF-8.
		FileName: fmt.Sprintf("%.*s", maxFileNameLength, string([]rune(file.Name))),
	}
	if err := runner.CreateJob(ctx, job, file); err != nil {
		return "", err
	}
	runner.launch(job, "")
	return job.ID, nil
}

// GetJob returns the job. It reports a running job whose heartbeat has stopped as interrupted.
func (runner *JobRunner) GetJob(ctx context.Context, id string) (Job, error) {
	job, err := runner.JobStore.GetJob(ctx, id)
	if job.State.IsRunning() && job.HeartbeatAge > heartbeatTimeout {
		job.State = JobInterrupted
	}
	return job, err
}

// Apply imports the preview that previewRun produced. It does nothing when that preview is not the job's current one or
// cannot be applied, so a repeated request imports once.
func (runner *JobRunner) Apply(ctx context.Context, id string, previewRun int, editor string) error {
	job, err := runner.GetJob(ctx, id)
	if err != nil || job.Run != previewRun || !job.CanApply() {
		return err
	}
	return runner.restart(ctx, job, JobApplying, editor)
}

// Recheck previews a job again if it was interrupted or has problems, which an edit of the catalog can resolve.
func (runner *JobRunner) Recheck(ctx context.Context, id string) error {
	job, err := runner.GetJob(ctx, id)
	hasProblems := job.State == JobPreviewed && job.ProblemCount > 0
	if err != nil || (job.State != JobInterrupted && !hasProblems) {
		return err
	}
	return runner.restart(ctx, job, JobChecking, "")
}

func (runner *JobRunner) restart(ctx context.Context, job Job, state JobState, editor string) error {
	isStarted, err := runner.StartNextRun(ctx, job, state)
	if isStarted {
		job.Run, job.State = job.Run+1, state
		runner.launch(job, editor)
	}
	return err
}

// launch starts the job's current run, and returns when it ends or after inlineWaitTimeout.
func (runner *JobRunner) launch(job Job, editor string) {
	ctx, stop := context.WithCancel(runner.lifetime)
	var progressPercent atomic.Int64
	runner.waitGroup.Go(func() { runner.sendHeartbeats(ctx, job, &progressPercent) })
	runner.waitGroup.Go(func() {
		defer stop()
		err := runner.execute(ctx, job, editor, func(writtenCount, totalCount int) {
			progressPercent.Store(int64(100 * writtenCount / max(totalCount, 1)))
		})
		if err != nil {
			runner.saveFailure(job, err)
		}
	})
	select {
	case <-ctx.Done():
	case <-time.After(inlineWaitTimeout):
	}
}

func (runner *JobRunner) sendHeartbeats(ctx context.Context, job Job, progressPercent *atomic.Int64) {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			job.ProgressPercent = int(progressPercent.Load())
			if err := runner.SaveProgress(ctx, job); err != nil && ctx.Err() == nil {
				runner.logger.Warn("import heartbeat failed", "job", job.ID, "error", err)
			}
		}
	}
}

func (runner *JobRunner) execute(ctx context.Context, job Job, editor string, onProgress func(int, int)) (err error) {
	// No HTTP middleware covers this goroutine, and a malformed upload must not stop the server.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	if err := runner.runSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer runner.runSemaphore.Release(1)
	file, err := runner.GetJobFile(ctx, job.ID)
	if err != nil {
		return err
	}

	isApplying := job.State == JobApplying
	if isApplying {
		report, err := Import(ctx, runner.catalogStore, file, Options{
			ApplyOptions: catalog.ApplyOptions{OnProgress: onProgress}, Editor: editor, RequiredVersion: job.Version,
		})
		if err == nil && len(report.Problems) == 0 {
			job.State, job.JobResult = JobApplied, JobResult{Summary: report.Summary}
			return runner.FinishRun(ctx, job, nil, nil)
		}
		if err != nil && !errors.Is(err, catalog.ErrCatalogChanged) {
			return err
		}
	}

	report, err := runner.preview(ctx, file)
	if err != nil {
		return err
	}
	job.State = JobPreviewed
	job.JobResult = JobResult{
		Summary:              report.Summary,
		ProblemCount:         len(report.Problems),
		ProblemsByColumn:     groupProblemsByColumn(report.Problems),
		ReplacesStalePreview: isApplying,
	}
	return runner.FinishRun(ctx, job, report.Rows, report.Problems)
}

// preview repeats the dry run until no edit overlaps it.
func (runner *JobRunner) preview(ctx context.Context, file File) (Report, error) {
	for {
		report, err := Import(ctx, runner.catalogStore, file, Options{ApplyOptions: catalog.ApplyOptions{DryRun: true}})
		if !errors.Is(err, catalog.ErrCatalogChanged) {
			return report, err
		}
	}
}

func (runner *JobRunner) saveFailure(job Job, cause error) {
	ctx, cancel := context.WithTimeout(context.Background(), failureSaveTimeout)
	defer cancel()
	job.State = JobInterrupted
	err := errors.Join(cause, runner.FinishRun(ctx, job, nil, nil))
	runner.logger.Error("import job failed", "job", job.ID, "error", err)
}
