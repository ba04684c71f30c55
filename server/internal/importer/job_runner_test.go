package importer_test

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/testserver"
)

var boxQtyChangeLines = []string{"partNumber,boxQty", "AZ-MC125,50"}

// startRunner returns a runner that stands for one server instance.
func (sample sampleCatalog) startRunner(t *testing.T) *importer.JobRunner {
	runner := importer.NewJobRunner(mysql.NewImportJobStore(sample.db), sample, slog.New(slog.NewTextHandler(t.Output(), nil)))
	t.Cleanup(runner.Close)
	return runner
}

func submitProducts(t *testing.T, runner *importer.JobRunner, lines ...string) importer.Job {
	t.Helper()
	id, err := runner.Submit(t.Context(), newFile(importer.Products, lines...))
	requireNoError(t, err)
	return waitForJob(t, runner, id)
}

func applyJob(t *testing.T, runner *importer.JobRunner, preview importer.Job) importer.Job {
	t.Helper()
	requireNoError(t, runner.Apply(t.Context(), preview.ID, preview.Run, "editor@example.com"))
	return waitForJob(t, runner, preview.ID)
}

func waitForJob(t *testing.T, runner *importer.JobRunner, id string) (job importer.Job) {
	t.Helper()
	testserver.WaitUntil(t, func(ctx context.Context) (err error) {
		if job, err = runner.GetJob(ctx, id); job.State.IsRunning() {
			return fmt.Errorf("job state is %s", job.State)
		}
		return err
	})
	return job
}

func TestAnotherInstanceAppliesAPreview(t *testing.T) {
	sample := openSampleCatalog(t)
	preview := submitProducts(t, sample.startRunner(t), boxQtyChangeLines...)

	job := applyJob(t, sample.startRunner(t), preview)

	assertEqual(t, job.State, importer.JobApplied)
	assertEqual(t, sample.getProduct(t, "AZ-MC125").BoxQty, 50)
}

func TestRepeatedConfirmationImportsOnce(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	preview := submitProducts(t, runner, boxQtyChangeLines...)
	applyJob(t, runner, preview)
	sample.applyLines(t, importer.Products, "partNumber,boxQty", "AZ-MC125,75")

	job := applyJob(t, runner, preview)

	assertEqual(t, job.State, importer.JobApplied)
	assertEqual(t, sample.getProduct(t, "AZ-MC125").BoxQty, 75)
}

func TestCatalogChangeAfterThePreview(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	stalePreview := submitProducts(t, runner, boxQtyChangeLines...)
	sample.applyLines(t, importer.Products, "partNumber,boxQty", "AZ-MC125,75")

	newPreview := applyJob(t, runner, stalePreview)

	t.Run("yields a new preview", func(t *testing.T) {
		rows, err := runner.ListJobRows(t.Context(), newPreview, catalog.StatusChanged, 0, 10)
		requireNoError(t, err)
		assertEqual(t, newPreview.ReplacesStalePreview, true)
		assertEqual(t, rows[0].Changes, []importer.CellChange{{ColumnName: "boxQty", Before: "75", After: "50"}})
	})
	t.Run("ignores another confirmation of the stale preview", func(t *testing.T) {
		applyJob(t, runner, stalePreview)
		assertEqual(t, sample.getProduct(t, "AZ-MC125").BoxQty, 75)
	})
	t.Run("imports once the new preview is confirmed", func(t *testing.T) {
		applyJob(t, runner, newPreview)
		assertEqual(t, sample.getProduct(t, "AZ-MC125").BoxQty, 50)
	})
}

func TestJobOfALostInstanceCanBeCheckedAgain(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	id := submitProducts(t, runner, boxQtyChangeLines...).ID
	sample.db.MustExec("UPDATE import_jobs SET state = 'applying', heartbeat_at = NOW() - INTERVAL 1 MINUTE")
	assertEqual(t, waitForJob(t, runner, id).State, importer.JobInterrupted)

	requireNoError(t, runner.Recheck(t.Context(), id))

	assertEqual(t, waitForJob(t, runner, id).CanApply(), true)
}

func TestProblemsArePagedAcrossChunks(t *testing.T) {
	runner := openSampleCatalog(t).startRunner(t)
	job := submitProducts(t, runner, "partNumber,boxQty", strings.Repeat("a,b,c\n", 150))

	problems, err := runner.ListJobProblems(t.Context(), job, 99, 2)

	requireNoError(t, err)
	assertEqual(t, job.ProblemCount, 150)
	assertProblems(t, importer.Report{Problems: problems}, "Row 101:", "Row 102:")
}

func TestFileLargerThanOneChunkIsStoredIntact(t *testing.T) {
	runner := openSampleCatalog(t).startRunner(t)
	content := strings.Repeat("\x00\xff'\\binary", 150_000)

	file, err := runner.GetJobFile(t.Context(), submitProducts(t, runner, content).ID)

	requireNoError(t, err)
	assertEqual(t, string(file.Content) == content, true)
}

func TestUploadDeletesExpiredJobs(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	expiredID := submitProducts(t, runner, boxQtyChangeLines...).ID
	sample.db.MustExec("UPDATE import_jobs SET heartbeat_at = NOW() - INTERVAL 25 HOUR")

	submitProducts(t, runner, boxQtyChangeLines...)

	_, err := runner.GetJob(t.Context(), expiredID)
	assertEqual(t, errors.Is(err, importer.ErrJobNotFound), true)
	var chunkCount int
	requireNoError(t, sample.db.Get(&chunkCount, "SELECT COUNT(*) FROM import_job_chunks WHERE job_id = ?", expiredID))
	assertEqual(t, chunkCount, 0)
}
