package apitest

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"rimwise/server/internal/testserver"
)

// WaitForValue calls getActual until it returns expected.
func WaitForValue[T comparable](t testing.TB, expected T, getActual func() T) {
	t.Helper()
	testserver.WaitUntil(t, func(context.Context) error {
		if actual := getActual(); actual != expected {
			return fmt.Errorf("actual %v, expected %v", actual, expected)
		}
		return nil
	})
}

// GetStatus returns the status of a path outside the contract, such as /readyz, or 0 if the server does not answer.
func (c Client) GetStatus(path string) int {
	response, err := httpClient.Get(c.BaseURL + path)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

// WaitUntilReady waits until /readyz answers 200.
func (c Client) WaitUntilReady(t testing.TB) {
	t.Helper()
	WaitForValue(t, http.StatusOK, func() int { return c.GetStatus("/readyz") })
}
