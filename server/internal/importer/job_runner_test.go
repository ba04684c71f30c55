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
	"rimwise/server/internal/testutil/assert"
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
	assert.NoError(t, err)
	return waitForJob(t, runner, id)
}

func applyJob(t *testing.T, runner *importer.JobRunner, preview importer.Job) importer.Job {
	t.Helper()
	assert.NoError(t, runner.Apply(t.Context(), preview.ID, preview.Run, "editor@example.com"))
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

	assert.Equal(t, job.State, importer.JobApplied)
	assert.Equal(t, sample.getProduct(t, "AZ-MC125").BoxQty, 50)
}

func TestRepeatedConfirmationImportsOnce(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	preview := submitProducts(t, runner, boxQtyChangeLines...)
	applyJob(t, runner, preview)
	sample.applyLines(t, importer.Products, "partNumber,boxQty", "AZ-MC125,75")

	job := applyJob(t, runner, preview)

	assert.Equal(t, job.State, importer.JobApplied)
	assert.Equal(t, sample.getProduct(t, "AZ-MC125").BoxQty, 75)
}

func TestCatalogChangeAfterThePreview(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	stalePreview := submitProducts(t, runner, boxQtyChangeLines...)
	sample.applyLines(t, importer.Products, "partNumber,boxQty", "AZ-MC125,75")

	newPreview := applyJob(t, runner, stalePreview)

	t.Run("yields a new preview", func(t *testing.T) {
		rows, err := runner.ListJobRows(t.Context(), newPreview, catalog.StatusChanged, 0, 10)
		assert.NoError(t, err)
		assert.Equal(t, newPreview.ReplacesStalePreview, true)
		assert.Equal(t, rows[0].Changes, []importer.CellChange{{ColumnName: "boxQty", Before: "75", After: "50"}})
	})
	t.Run("ignores another confirmation of the stale preview", func(t *testing.T) {
		applyJob(t, runner, stalePreview)
		assert.Equal(t, sample.getProduct(t, "AZ-MC125").BoxQty, 75)
	})
	t.Run("imports once the new preview is confirmed", func(t *testing.T) {
		applyJob(t, runner, newPreview)
		assert.Equal(t, sample.getProduct(t, "AZ-MC125").BoxQty, 50)
	})
}

func TestJobOfALostInstanceCanBeCheckedAgain(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	id := submitProducts(t, runner, boxQtyChangeLines...).ID
	sample.db.MustExec("UPDATE import_jobs SET state = 'applying', heartbeat_at = NOW() - INTERVAL 1 MINUTE")
	assert.Equal(t, waitForJob(t, runner, id).State, importer.JobInterrupted)

	assert.NoError(t, runner.Recheck(t.Context(), id))

	assert.Equal(t, waitForJob(t, runner, id).CanApply(), true)
}

func TestProblemsArePagedAcrossChunks(t *testing.T) {
	runner := openSampleCatalog(t).startRunner(t)
	job := submitProducts(t, runner, "partNumber,boxQty", strings.Repeat("a,b,c\n", 150))

	problems, err := runner.ListJobProblems(t.Context(), job, 99, 2)

	assert.NoError(t, err)
	assert.Equal(t, job.ProblemCount, 150)
	assertProblems(t, importer.Report{Problems: problems}, "Row 101:", "Row 102:")
}

func TestFileLargerThanOneChunkIsStoredIntact(t *testing.T) {
	runner := openSampleCatalog(t).startRunner(t)
	content := strings.Repeat("\x00\xff'\\binary", 150_000)

	file, err := runner.GetJobFile(t.Context(), submitProducts(t, runner, content).ID)

	assert.NoError(t, err)
	assert.Equal(t, string(file.Content) == content, true)
}

func TestUploadDeletesExpiredJobs(t *testing.T) {
	sample := openSampleCatalog(t)
	runner := sample.startRunner(t)
	expiredID := submitProducts(t, runner, boxQtyChangeLines...).ID
	sample.db.MustExec("UPDATE import_jobs SET heartbeat_at = NOW() - INTERVAL 25 HOUR")

	submitProducts(t, runner, boxQtyChangeLines...)

	_, err := runner.GetJob(t.Context(), expiredID)
	assert.Equal(t, errors.Is(err, importer.ErrJobNotFound), true)
	var chunkCount int
	assert.NoError(t, sample.db.Get(&chunkCount, "SELECT COUNT(*) FROM import_job_chunks WHERE job_id = ?", expiredID))
	assert.Equal(t, chunkCount, 0)
}
