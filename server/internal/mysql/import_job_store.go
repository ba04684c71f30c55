package mysql

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/spreadsheet"
)

// whereRunIsActive takes a job's id and run.
const whereRunIsActive = " WHERE id = ? AND run = ? AND state IN ('checking', 'applying')"

// ImportJobStore implements importer.JobStore.
type ImportJobStore struct {
	db *sqlx.DB
}

// NewImportJobStore returns a store on db, which Open returned.
func NewImportJobStore(db *sqlx.DB) *ImportJobStore {
	return &ImportJobStore{db: db}
}

// CreateJob stores job with its file.
func (store *ImportJobStore) CreateJob(ctx context.Context, job importer.Job, file importer.File) error {
	return store.runTransaction(ctx, "create import job", func(tx *sqlx.Tx) error {
		if err := insertFileChunks(ctx, tx, job.ID, file.Content); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx, `
			INSERT INTO import_jobs (id, subject, file_name, encoding, run, state, progress_percent, result, heartbeat_at)
			VALUES (?, ?, ?, ?, ?, ?, 0, '{}', NOW())`,
			job.ID, job.Subject, job.FileName, file.Encoding, job.Run, job.State)
		return err
	})
}

// DeleteJobsOlderThan deletes the jobs that have not run for age, with their files and previews.
func (store *ImportJobStore) DeleteJobsOlderThan(ctx context.Context, age time.Duration) error {
	var ids []string
	err := store.db.SelectContext(ctx, &ids,
		"SELECT id FROM import_jobs WHERE heartbeat_at < NOW() - INTERVAL ? SECOND", int(age.Seconds()))
	if err != nil {
		return fmt.Errorf("select expired import jobs: %w", err)
	}
	return store.runTransaction(ctx, "delete expired import jobs", func(tx *sqlx.Tx) error {
		if err := execWhereIn(ctx, tx, "DELETE FROM import_jobs", "id", ids); err != nil {
			return err
		}
		return execWhereIn(ctx, tx, "DELETE FROM import_job_chunks", "job_id", ids)
	})
}

// GetJob returns the job, or importer.ErrJobNotFound.
func (store *ImportJobStore) GetJob(ctx context.Context, id string) (importer.Job, error) {
	var row struct {
		importer.Job
		Result []byte `db:"result"`
	}
	err := store.db.GetContext(ctx, &row, `
		SELECT id, subject, file_name, run, state, progress_percent, result,
			TIMESTAMPDIFF(SECOND, heartbeat_at, NOW()) * ? AS heartbeat_age
		FROM import_jobs WHERE id = ?`, time.Second, id)
	if err != nil {
		return importer.Job{}, replaceNoRowsError(err, importer.ErrJobNotFound)
	}
	if err := json.Unmarshal(row.Result, &row.JobResult); err != nil {
		return importer.Job{}, fmt.Errorf("decode result of import job %s: %w", id, err)
	}
	return row.Job, nil
}

// GetJobFile returns the job's upload, or importer.ErrJobNotFound.
func (store *ImportJobStore) GetJobFile(ctx context.Context, id string) (importer.File, error) {
	return queryInSnapshot(ctx, store.db, func(tx *sqlx.Tx) (file importer.File, err error) {
		err = tx.QueryRowContext(ctx, "SELECT subject, file_name, encoding FROM import_jobs WHERE id = ?", id).
			Scan(&file.Subject, &file.Name, &file.Encoding)
		if err != nil {
			return file, replaceNoRowsError(err, importer.ErrJobNotFound)
		}
		file.Content, err = selectFileContent(ctx, tx, id)
		return file, err
	})
}

// StartNextRun increments the job's run and sets its state, unless another request has already done so.
func (store *ImportJobStore) StartNextRun(ctx context.Context, job importer.Job, state importer.JobState) (bool, error) {
	result, err := store.db.ExecContext(ctx, `
		UPDATE import_jobs SET run = run + 1, state = ?, progress_percent = 0, heartbeat_at = NOW()
		WHERE id = ? AND run = ?`, state, job.ID, job.Run)
	if err != nil {
		return false, fmt.Errorf("start run %d of import job %s: %w", job.Run+1, job.ID, err)
	}
	rowCount, err := result.RowsAffected()
	return rowCount == 1, err
}

// SaveProgress stores job.ProgressPercent and resets the heartbeat age.
func (store *ImportJobStore) SaveProgress(ctx context.Context, job importer.Job) error {
	_, err := store.db.ExecContext(ctx,
		"UPDATE import_jobs SET progress_percent = ?, heartbeat_at = NOW()"+whereRunIsActive, job.ProgressPercent, job.ID, job.Run)
	return err
}

// FinishRun stores job.State and job.JobResult with the run's rows and problems.
func (store *ImportJobStore) FinishRun(
	ctx context.Context, job importer.Job, rows []importer.RowResult, problems []spreadsheet.Problem,
) error {
	result, err := json.Marshal(job.JobResult)
	if err != nil {
		return fmt.Errorf("encode result of import job %s: %w", job.ID, err)
	}
	rowsByStatus := map[catalog.Status][]importer.RowResult{}
	for _, row := range rows {
		rowsByStatus[row.Status] = append(rowsByStatus[row.Status], row)
	}
	return store.runTransaction(ctx, "finish import run", func(tx *sqlx.Tx) error {
		for status, statusRows := range rowsByStatus {
			if err := insertListChunks(ctx, tx, job, string(status), statusRows); err != nil {
				return err
			}
		}
		if err := insertListChunks(ctx, tx, job, problemListName, problems); err != nil {
			return err
		}
		_, err := tx.ExecContext(ctx,
			"UPDATE import_jobs SET state = ?, result = ?"+whereRunIsActive, job.State, string(result), job.ID, job.Run)
		return err
	})
}

// ListJobRows returns one page of the rows of job's run that have status.
func (store *ImportJobStore) ListJobRows(
	ctx context.Context, job importer.Job, status catalog.Status, offset, limit int,
) ([]importer.RowResult, error) {
	return selectListPage[importer.RowResult](ctx, store.db, job, string(status), offset, limit)
}

// ListJobProblems returns one page of the problems of job's run.
func (store *ImportJobStore) ListJobProblems(ctx context.Context, job importer.Job, offset, limit int) ([]spreadsheet.Problem, error) {
	return selectListPage[spreadsheet.Problem](ctx, store.db, job, problemListName, offset, limit)
}

func (store *ImportJobStore) runTransaction(ctx context.Context, operation string, run func(*sqlx.Tx) error) error {
	if err := commitTransaction(ctx, store.db, nil, run); err != nil {
		return fmt.Errorf("%s: %w", operation, err)
	}
	return nil
}
