package mysql

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/importer"
)

const (
	fileChunkBytes      = 1 << 20
	listChunkEntryCount = 100

	// A job's file belongs to no run.
	fileRun         = 0
	fileListName    = "file"
	problemListName = "problems"

	insertChunkStatement = "INSERT INTO import_job_chunks (job_id, run, list_name, position, content) VALUES (?, ?, ?, ?, ?)"
	selectChunksQuery    = "SELECT content FROM import_job_chunks WHERE job_id = ? AND run = ? AND list_name = ?"
)

func insertFileChunks(ctx context.Context, tx *sqlx.Tx, jobID string, content []byte) error {
	for position, chunk := range slices.Collect(slices.Chunk(content, fileChunkBytes)) {
		if _, err := tx.ExecContext(ctx, insertChunkStatement, jobID, fileRun, fileListName, position, chunk); err != nil {
			return err
		}
	}
	return nil
}

func selectFileContent(ctx context.Context, tx *sqlx.Tx, jobID string) ([]byte, error) {
	var chunks [][]byte
	if err := tx.SelectContext(ctx, &chunks, selectChunksQuery+" ORDER BY position", jobID, fileRun, fileListName); err != nil {
		return nil, fmt.Errorf("select file of import job %s: %w", jobID, err)
	}
	return bytes.Join(chunks, nil), nil
}

// insertListChunks stores entries as JSON arrays, because a row for each would make a large preview as slow as the import.
func insertListChunks[T any](ctx context.Context, tx *sqlx.Tx, job importer.Job, listName string, entries []T) error {
	for position, chunk := range slices.Collect(slices.Chunk(entries, listChunkEntryCount)) {
		content, err := json.Marshal(chunk)
		if err != nil {
			return err
		}
		if _, err := tx.ExecContext(ctx, insertChunkStatement, job.ID, job.Run, listName, position, content); err != nil {
			return err
		}
	}
	return nil
}

func selectListPage[T any](ctx context.Context, db *sqlx.DB, job importer.Job, listName string, offset, limit int) ([]T, error) {
	var chunks [][]byte
	err := db.SelectContext(ctx, &chunks, selectChunksQuery+" AND position BETWEEN ? AND ? ORDER BY position",
		job.ID, job.Run, listName, offset/listChunkEntryCount, (offset+limit-1)/listChunkEntryCount)
	if err != nil {
		return nil, fmt.Errorf("select %s of import job %s: %w", listName, job.ID, err)
	}
	var entries []T
	for _, content := range chunks {
		var chunk []T
		if err := json.Unmarshal(content, &chunk); err != nil {
			return nil, fmt.Errorf("decode %s of import job %s: %w", listName, job.ID, err)
		}
		entries = append(entries, chunk...)
	}
	start := min(offset%listChunkEntryCount, len(entries))
	return entries[start:min(start+limit, len(entries))], nil
}
