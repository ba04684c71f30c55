package app

import (
	"bufio"
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

// runWithConnection passes test a connection to serveHTTP on a fake clock, and the function that starts the shutdown.
// The handler reads the request's body and then answers.
func runWithConnection(t *testing.T, test func(t *testing.T, connection net.Conn, startShutdown func())) {
	synctest.Test(t, func(t *testing.T) {
		listener := testserver.NewPipeListener()
		handler := http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { _, _ = io.Copy(io.Discard, r.Body) })
		ctx, cancel := context.WithCancel(t.Context())
		result := make(chan error, 1)
		go func() { result <- serveHTTP(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()
		connection, err := listener.DialContext(ctx, "", "")
		assert.NoError(t, err)

		test(t, connection, cancel)

		assert.NoError(t, connection.Close())
		cancel()
		assert.NoError(t, <-result)
		time.Sleep(time.Minute) // The server's connection goroutine must end before the test does.
	})
}

// assertClosedAfter sends request and checks the fake time that passes until the server closes connection.
func assertClosedAfter(t *testing.T, connection net.Conn, request string, expected time.Duration) {
	t.Helper()
	_, err := io.WriteString(connection, request)
	assert.NoError(t, err)
	sentAt := time.Now()
	_, _ = io.Copy(io.Discard, connection)
	assert.Equal(t, time.Since(sentAt).Truncate(time.Second), expected)
}

const requestWithoutItsBody = "POST / HTTP/1.1\r\nHost: pipe\r\nContent-Length: 10\r\n\r\n"

func TestStalledConnectionIsClosed(t *testing.T) {
	for _, testCase := range []struct {
		name, request string
		expected      time.Duration
	}{
		{"in the headers", "GET / HTTP/1.1\r\nHost:", 10 * time.Second},
		{"in the body", requestWithoutItsBody, 5 * time.Minute},
		{"between requests", "GET / HTTP/1.1\r\nHost: pipe\r\n\r\n", 2 * time.Minute},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			runWithConnection(t, func(t *testing.T, connection net.Conn, _ func()) {
				assertClosedAfter(t, connection, testCase.request, testCase.expected)
			})
		})
	}
}

func TestShutdownWaits20SecondsForAStalledRequest(t *testing.T) {
	runWithConnection(t, func(t *testing.T, connection net.Conn, startShutdown func()) {
		time.AfterFunc(time.Second, startShutdown)
		assertClosedAfter(t, connection, requestWithoutItsBody, 21*time.Second)
	})
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	runWithConnection(t, func(t *testing.T, connection net.Conn, _ func()) {
		go func() {
			_, _ = io.WriteString(connection, "GET / HTTP/1.1\r\nHost: pipe\r\nCookie: "+strings.Repeat("a", 2*maxHeaderBytes)+"\r\n\r\n")
		}()

		response, err := http.ReadResponse(bufio.NewReader(connection), nil)

		assert.NoError(t, err)
		defer response.Body.Close()
		assert.Equal(t, response.StatusCode, http.StatusRequestHeaderFieldsTooLarge)
	})
}
