package catalogsync

import (
	"bytes"
	"io"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

const (
	handleCount = 2
	largeLength = 2*spillThresholdBytes + 1
)

func generateRandomBytes(length int) []byte {
	content := make([]byte, length)
	_, _ = rand.NewChaCha8([32]byte{}).Read(content)
	return content
}

func writeInChunks(t *testing.T, buffer *spillBuffer, content []byte) {
	for chunk := range slices.Chunk(content, 1000) {
		_, err := buffer.Write(chunk)
		assert.NoError(t, err)
	}
}

func buildSpillBuffer(t *testing.T, content []byte) *spillBuffer {
	buffer := newSpillBuffer(handleCount)
	writeInChunks(t, buffer, content)
	buffer.finish()
	return buffer
}

func assertContent(t *testing.T, reader io.Reader, expected []byte) {
	t.Helper()
	if actual, err := io.ReadAll(reader); err != nil || !bytes.Equal(actual, expected) {
		t.Errorf("actual %d bytes and error %v, expected the %d bytes that were written", len(actual), err, len(expected))
	}
}

// startResponse returns once buffer has begun to write its content to the returned reader.
func startResponse(buffer *spillBuffer) io.Reader {
	reader, writer := io.Pipe()
	go func() { writer.CloseWithError(buffer.writeContent(writer)) }()
	firstByte := make([]byte, 1)
	_, _ = reader.Read(firstByte)
	return io.MultiReader(bytes.NewReader(firstByte), reader)
}

func TestOnlySmallContentStaysInMemory(t *testing.T) {
	for length, expected := range map[int]int{spillThresholdBytes - 1: spillThresholdBytes - 1, spillThresholdBytes: 0, largeLength: 0} {
		content := generateRandomBytes(length)

		buffer := buildSpillBuffer(t, content)

		assert.Equal(t, len(buffer.tail), expected)
		assertContent(t, startResponse(buffer), content)
	}
}

func TestEveryResponseIsCompleteWhenResponsesOutnumberHandles(t *testing.T) {
	expected := generateRandomBytes(largeLength)
	buffer := buildSpillBuffer(t, expected)

	for range 2 { // The second round reuses the handles.
		var responses []io.Reader
		for range 2 * handleCount {
			responses = append(responses, startResponse(buffer))
		}
		for _, response := range responses {
			assertContent(t, response, expected)
		}
	}
}

func TestContentIsCompleteWithoutATemporaryDirectory(t *testing.T) {
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "absent"))
	expected := generateRandomBytes(largeLength)

	assertContent(t, startResponse(buildSpillBuffer(t, expected)), expected)
}

func TestContentIsCompleteWhenTheFileStopsAcceptingWrites(t *testing.T) {
	expected := generateRandomBytes(largeLength)
	buffer := newSpillBuffer(handleCount)
	writeInChunks(t, buffer, expected[:spillThresholdBytes])
	buffer.file = <-buffer.sendfileHandles // This handle is read-only.

	writeInChunks(t, buffer, expected[spillThresholdBytes:])
	buffer.finish()

	assertContent(t, startResponse(buffer), expected)
}

func TestFileLeavesNoDirectoryEntry(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)

	buildSpillBuffer(t, generateRandomBytes(largeLength))

	actual, err := os.ReadDir(directory)
	assert.NoError(t, err)
	assert.Equal(t, len(actual), 0)
}
