package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
)

func configureEventStreams(maxCount int64, heartbeatInterval time.Duration) func(*Server) {
	return func(server *Server) { server.events = newEventStreams(maxCount, heartbeatInterval) }
}

func (s *testServer) waitForStreamCount(t *testing.T, expected int) {
	t.Helper()
	apitest.WaitForValue(t, expected, s.server.CountEventStreams)
}

func TestStreamSendsTheCurrentVersionAndEditsOfOtherInstances(t *testing.T) {
	editing := startServer(t)
	initial := editing.saveProducts(t, "first")
	stream := startServerOnDatabase(t, editing.database).OpenEventStream(t, nil)
	assertEqual(t, apitest.ReadEvent(t, stream), toAPIVersion(initial))

	for _, id := range []string{"second", "third"} {
		expected := editing.saveProducts(t, id)
		assertEqual(t, apitest.ReadEvent(t, stream), toAPIVersion(expected))
	}
}

func TestStreamOverTheLimitIsRefusedUntilAnotherCloses(t *testing.T) {
	s := startServer(t, configureEventStreams(1, time.Minute))
	first := s.OpenEventStream(t, nil)
	apitest.ReadEvent(t, first)
	apitest.AssertError(t, s.Get(t, "/catalog/events"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	_ = first.Close()
	s.waitForStreamCount(t, 0)
	apitest.ReadEvent(t, s.OpenEventStream(t, nil))
}

func TestPlainRequestIsRefusedAndHoldsNoSlot(t *testing.T) {
	s := startServer(t, configureEventStreams(1, time.Minute))
	for range 2 {
		apitest.AssertError(t, s.Get(t, "/catalog/events"), http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
}

func TestClientThatAnswersHeartbeatsStaysConnected(t *testing.T) {
	s := startServer(t, configureEventStreams(1, 500*time.Millisecond))
	stream := s.OpenEventStream(t, nil)
	apitest.ReadEvent(t, stream)

	sendPong := stream.PingHandler()
	pingCount := 0
	stream.SetPingHandler(func(data string) error {
		if pingCount++; pingCount == 4 { // A client that did not answer would have been dropped by now.
			s.saveProducts(t, "first")
		}
		return sendPong(data)
	})
	assertEqual(t, apitest.ReadEvent(t, stream).Version, 2)
}

func TestClientThatStopsReadingIsDropped(t *testing.T) {
	s := startServer(t, configureEventStreams(1, 200*time.Millisecond))
	apitest.ReadEvent(t, s.OpenEventStream(t, nil))
	s.waitForStreamCount(t, 0)
}

func TestOversizedMessageClosesTheStream(t *testing.T) {
	stream := startServer(t).OpenEventStream(t, nil)
	apitest.ReadEvent(t, stream)
	if err := stream.WriteMessage(websocket.TextMessage, make([]byte, eventBufferBytes+1)); err != nil {
		t.Fatal(err)
	}
	if _, _, err := stream.ReadMessage(); !websocket.IsCloseError(err, websocket.CloseMessageTooBig) {
		t.Errorf("actual error %v, expected close code 1009", err)
	}
}
