package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"rimwise/server/api"
)

// OpenEventStream connects to /catalog/events. The connection is closed after the test.
func (c Client) OpenEventStream(t testing.TB, header http.Header) *websocket.Conn {
	t.Helper()
	url := "ws" + strings.TrimPrefix(c.BaseURL, "http") + "/catalog/events"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, header)
	if err != nil {
		t.Fatalf("connect to %s: %v", url, err)
	}
	_ = response.Body.Close()
	t.Cleanup(func() { _ = connection.Close() })
	return connection
}

// ReadEvent returns the next message of an event stream.
func ReadEvent(t testing.TB, connection *websocket.Conn) api.CatalogVersion {
	t.Helper()
	if err := connection.SetReadDeadline(time.Now().Add(responseTimeout)); err != nil {
		t.Fatalf("set read deadline: %v", err)
	}
	messageType, message, err := connection.ReadMessage()
	if err != nil || messageType != websocket.TextMessage {
		t.Fatalf("actual message type %d and error %v, expected a text message", messageType, err)
	}
	return Decode[api.CatalogVersion](t, Response{Status: http.StatusOK, Body: message})
}
