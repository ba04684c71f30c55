package main

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"sync"

	"rimwise/server/internal/images"
)

// imageDirectory implements images.ObjectStore on local files. It writes to uploadDirectory
// and also reads from sampleDirectory, which holds the sample catalog's pictures.
type imageDirectory struct {
	uploadDirectory string
	sampleDirectory string
	// mutex keeps a reader from seeing a partly written file.
	mutex sync.RWMutex
}

func newImageDirectory(uploadDirectory, sampleDirectory string) *imageDirectory {
	return &imageDirectory{uploadDirectory: uploadDirectory, sampleDirectory: sampleDirectory}
}

func (d *imageDirectory) PutObject(_ context.Context, name string, content []byte) error {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	path := filepath.Join(d.uploadDirectory, name)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

func (d *imageDirectory) GetObject(_ context.Context, name string) ([]byte, error) {
	d.mutex.RLock()
	defer d.mutex.RUnlock()
	for _, directory := range []string{d.uploadDirectory, d.sampleDirectory} {
		content, err := fs.ReadFile(os.DirFS(directory), name)
		if !errors.Is(err, fs.ErrNotExist) {
			return content, err
		}
	}
	return nil, images.ErrNotFound
}
