package main

import (
	"errors"
	"testing"

	"rimwise/server/internal/images"
	"rimwise/server/internal/testutil/assert"
)

func TestImageDirectoryReadsUploadsAndSamples(t *testing.T) {
	sampleDirectory := t.TempDir()
	samples, directory := newImageDirectory(sampleDirectory, t.TempDir()), newImageDirectory(t.TempDir(), sampleDirectory)
	for expected, writer := range map[string]*imageDirectory{"sample": samples, "upload": directory} {
		assert.NoError(t, writer.PutObject(t.Context(), "images/"+expected, []byte(expected)))

		actual, err := directory.GetObject(t.Context(), "images/"+expected)

		if err != nil || string(actual) != expected {
			t.Errorf("actual content %q and error %v, expected %q", actual, err, expected)
		}
	}
}

func TestImageDirectoryReportsAMissingFileAsNotFound(t *testing.T) {
	_, actual := newImageDirectory(t.TempDir(), t.TempDir()).GetObject(t.Context(), "images/missing")

	if !errors.Is(actual, images.ErrNotFound) {
		t.Errorf("actual error %v, expected %v", actual, images.ErrNotFound)
	}
}
