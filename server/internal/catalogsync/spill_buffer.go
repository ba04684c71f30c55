package catalogsync

import (
	"bytes"
	"io"
	"os"
)

// spillThresholdBytes is the size from which content moves to a file. A slow download retains its payload after the
// cache has dropped it, so large payloads in memory would have no bound.
const spillThresholdBytes = 128 << 10

// spillBuffer keeps small content in memory and large content in a deleted temporary file. Whatever the file cannot
// take stays in memory, so writes never fail. After finish, it is immutable and safe for concurrent use.
//
// It has no Close: when the last response has ended, the garbage collector closes the handles and so frees the file.
type spillBuffer struct {
	// The content is fileLength bytes of file followed by tail. Readers use only file.ReadAt.
	file       *os.File
	fileLength int
	fileErr    error
	tail       []byte
	// sendfileHandles let net/http send the file without copying it. sendfile uses the handle's offset, so each serves
	// one response at a time.
	sendfileHandles chan *os.File
}

func newSpillBuffer(sendfileHandleCount int) *spillBuffer {
	return &spillBuffer{sendfileHandles: make(chan *os.File, sendfileHandleCount)}
}

func (b *spillBuffer) Write(data []byte) (int, error) {
	if b.tail = append(b.tail, data...); len(b.tail) >= spillThresholdBytes {
		b.moveTailToFile()
	}
	return len(data), nil
}

// finish ends the writing.
func (b *spillBuffer) finish() {
	if b.file != nil {
		b.moveTailToFile()
	}
	b.tail = append([]byte(nil), b.tail...) // The spare capacity is not retained.
}

func (b *spillBuffer) moveTailToFile() {
	if b.file == nil && b.fileErr == nil {
		b.fileErr = b.createFile()
	}
	if b.fileErr != nil {
		return
	}
	if _, b.fileErr = b.file.Write(b.tail); b.fileErr == nil {
		b.fileLength += len(b.tail)
		b.tail = b.tail[:0]
	}
}

func (b *spillBuffer) createFile() (err error) {
	if b.file, err = os.CreateTemp("", "rimwise-catalog-"); err != nil {
		return err
	}
	defer os.Remove(b.file.Name())
	for range cap(b.sendfileHandles) {
		handle, err := os.Open(b.file.Name())
		if err != nil {
			return err
		}
		b.sendfileHandles <- handle
	}
	return nil
}

func (b *spillBuffer) newReader() io.Reader {
	if b.fileLength == 0 {
		return bytes.NewReader(b.tail)
	}
	return io.MultiReader(io.NewSectionReader(b.file, 0, int64(b.fileLength)), bytes.NewReader(b.tail))
}

func (b *spillBuffer) writeContent(w io.Writer) error {
	if b.fileErr == nil {
		select {
		case handle := <-b.sendfileHandles:
			defer func() { b.sendfileHandles <- handle }()
			if _, err := handle.Seek(0, io.SeekStart); err != nil {
				return err
			}
			_, err := io.CopyN(w, handle, int64(b.fileLength))
			return err
		default:
		}
	}
	_, err := io.Copy(w, b.newReader())
	return err
}
