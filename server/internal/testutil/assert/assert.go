// Package assert holds the comparisons that tests share.
package assert

import (
	"errors"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

// Equal reports the difference between actual and expected.
func Equal[T any](t testing.TB, actual, expected T, options ...cmp.Option) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, options...); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

// Contains reports an actual that lacks expectedSubstring.
func Contains(t testing.TB, actual, expectedSubstring string) {
	t.Helper()
	if !strings.Contains(actual, expectedSubstring) {
		t.Errorf("actual %q does not contain expected %q", actual, expectedSubstring)
	}
}

// ErrorIs stops the test unless errors.Is(actual, expected).
func ErrorIs(t testing.TB, actual, expected error) {
	t.Helper()
	if !errors.Is(actual, expected) {
		t.Fatalf("actual error %v, expected %v", actual, expected)
	}
}

// NoError stops the test unless err is nil.
func NoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}
