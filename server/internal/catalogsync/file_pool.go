package catalogsync

import (
	"errors"
	"io"
	"os"
)

const (
	// minPooledBytes is the size from which sendfile saves more than its additional system calls cost.
	minPooledBytes  = 128 << 10
	pooledFileCount = 64
)

// filePool holds handles to one deleted temporary file. net/http sends a file with sendfile, which avoids copying
// the content for each response, but it uses the handle's offset, so each response needs its own handle. The garbage
// collector closes the handles when the pool's last response has ended.
type filePool chan *os.File

func newFilePool(content []byte) (filePool, error) {
	file, err := os.CreateTemp("", "rimwise-snapshot-")
	if err != nil {
		return nil, err
	}
	defer os.Remove(file.Name())
	_, err = file.Write(content)
	if err = errors.Join(err, file.Close()); err != nil {
		return nil, err
	}

	pool := make(filePool, pooledFileCount)
	for range pooledFileCount {
		handle, err := os.Open(file.Name())
		if err != nil {
			return nil, err
		}
		pool <- handle
	}
	return pool, nil
}

// writeContent writes content to w: from the file if a handle is free, otherwise from memory. The pool can be nil.
func (pool filePool) writeContent(w io.Writer, content []byte) error {
	select {
	case handle := <-pool:
		defer func() { pool <- handle }()
		if _, err := handle.Seek(0, io.SeekStart); err != nil {
			return err
		}
		_, err := io.CopyN(w, handle, int64(len(content)))
		return err
	default:
		_, err := w.Write(content)
		return err
	}
}
