package catalogsync

import (
	"bytes"
	"io"
	"math/rand/v2"
	"os"
	"testing"
)

func TestEveryResponseIsCompleteWhenResponsesOutnumberHandles(t *testing.T) {
	expected := make([]byte, minPooledBytes)
	_, _ = rand.NewChaCha8([32]byte{}).Read(expected)
	pool, err := newFilePool(expected)
	if err != nil {
		t.Fatal(err)
	}

	for range 2 { // The second round reuses the handles.
		readers := make([]io.Reader, pooledFileCount+1)
		for index := range readers {
			reader, writer := io.Pipe()
			go func() { writer.CloseWithError(pool.writeContent(writer, expected)) }()
			firstByte := make([]byte, 1)
			_, _ = reader.Read(firstByte) // The response is now in progress.
			readers[index] = io.MultiReader(bytes.NewReader(firstByte), reader)
		}
		for index, reader := range readers {
			if actual, err := io.ReadAll(reader); err != nil || !bytes.Equal(actual, expected) {
				t.Fatalf("response %d: actual %d bytes and error %v, expected the content", index, len(actual), err)
			}
		}
	}
}

func TestPoolLeavesNoFileBehind(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	if _, err := newFilePool([]byte("content")); err != nil {
		t.Fatal(err)
	}
	if actual, err := os.ReadDir(directory); err != nil || len(actual) != 0 {
		t.Errorf("actual entries %v and error %v, expected none", actual, err)
	}
}
