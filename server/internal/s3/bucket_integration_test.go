//go:build integration

package s3_test

import (
	"bytes"
	"errors"
	"testing"

	"rimwise/server/internal/images"
	"rimwise/server/internal/s3"
	"rimwise/server/internal/testserver"
)

func TestBucket(t *testing.T) {
	server := testserver.StartS3(t)
	bucket := s3.NewBucket(server.Config)

	t.Run("returns a stored object of the largest upload size", func(t *testing.T) {
		expected := bytes.Repeat([]byte{0, 1, 0xfe, 0xff}, images.MaxUploadBytes/4)
		if err := bucket.PutObject(t.Context(), "originals/large", expected); err != nil {
			t.Fatal(err)
		}

		actual, err := bucket.GetObject(t.Context(), "originals/large")

		if err != nil || !bytes.Equal(actual, expected) {
			t.Errorf("actual %d bytes and error %v, expected the %d stored bytes", len(actual), err, len(expected))
		}
	})

	t.Run("reports a missing object as not found", func(t *testing.T) {
		if _, actual := bucket.GetObject(t.Context(), "images/missing"); !errors.Is(actual, images.ErrNotFound) {
			t.Errorf("actual error %v, expected %v", actual, images.ErrNotFound)
		}
	})

	t.Run("does not mistake wrong credentials for a missing object", func(t *testing.T) {
		config := server.Config
		config.SecretAccessKey = "wrong"

		assertBucketUnavailable(t, s3.NewBucket(config))
	})

	t.Run("does not mistake an outage for a missing object", func(t *testing.T) {
		server.Kill()

		assertBucketUnavailable(t, bucket)
	})
}

func assertBucketUnavailable(t *testing.T, bucket *s3.Bucket) {
	t.Helper()
	if err := bucket.PutObject(t.Context(), "images/new", []byte("content")); err == nil {
		t.Error("PutObject succeeded, expected an error")
	}
	if _, actual := bucket.GetObject(t.Context(), "images/missing"); actual == nil || errors.Is(actual, images.ErrNotFound) {
		t.Errorf("actual GetObject error %v, expected an error other than ErrNotFound", actual)
	}
}
