package importer

import (
	"context"
	"errors"
	"time"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

// ErrJobNotFound reports that no job has the requested id, or that it has expired.
var ErrJobNotFound = errors.New("import job not found")

// JobState is the stage of a job.
type JobState string

// The job states. Checking and applying are running states: a server instance is executing the job.
const (
	JobChecking  JobState = "checking"
	JobPreviewed JobState = "previewed"
	JobApplying  JobState = "applying"
	JobApplied   JobState = "applied"
	// JobInterrupted follows an internal error or the loss of the instance that ran the job.
	JobInterrupted JobState = "interrupted"
)

// IsRunning reports whether the state changes without an editor's action.
func (state JobState) IsRunning() bool {
	return state == JobChecking || state == JobApplying
}

// Job is an uploaded file on its way through preview and import.
type Job struct {
	ID       string  `db:"id"`
	Subject  Subject `db:"subject"`
	FileName string  `db:"file_name"`
	// Run counts the job's previews and imports. Each write names the run that it belongs to, so an editor cannot
	// confirm a preview that a newer one has replaced, and an abandoned run cannot overwrite its successor.
	Run             int      `db:"run"`
	State           JobState `db:"state"`
	ProgressPercent int      `db:"progress_percent"`
	// HeartbeatAge is the time since the running instance last reported, by the database's clock.
	HeartbeatAge time.Duration `db:"heartbeat_age"`
	JobResult    `db:"-"`
}

// JobResult is the result of a job's last finished run.
type JobResult struct {
	Summary
	ProblemCount     int
	ProblemsByColumn []ColumnProblems
	// ReplacesStalePreview is true when the catalog changed after the confirmed preview, so nothing was imported.
	ReplacesStalePreview bool
}

// CanApply reports whether the job's preview is ready to confirm.
func (job Job) CanApply() bool {
	return job.State == JobPreviewed && job.ProblemCount == 0 && job.HasChanges()
}

// JobStore keeps jobs where every server instance can read them. A write for a run other than the job's current one
// changes nothing.
type JobStore interface {
	// CreateJob stores job with its file.
	CreateJob(ctx context.Context, job Job, file File) error
	DeleteJobsOlderThan(ctx context.Context, age time.Duration) error
	// GetJob and GetJobFile return ErrJobNotFound for an unknown id.
	GetJob(ctx context.Context, id string) (Job, error)
	GetJobFile(ctx context.Context, id string) (File, error)
	// StartNextRun increments the job's run and sets its state, if job.Run is its current run.
	StartNextRun(ctx context.Context, job Job, state JobState) (isStarted bool, err error)
	// SaveProgress stores job.ProgressPercent and resets the heartbeat age.
	SaveProgress(ctx context.Context, job Job) error
	// FinishRun stores job.State and job.JobResult with the run's rows and problems.
	FinishRun(ctx context.Context, job Job, rows []RowResult, problems []spreadsheet.Problem) error
	// ListJobRows and ListJobProblems return one page for job.Run, in row order.
	ListJobRows(ctx context.Context, job Job, status catalog.Status, offset, limit int) ([]RowResult, error)
	ListJobProblems(ctx context.Context, job Job, offset, limit int) ([]spreadsheet.Problem, error)
}
