package httpapi

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/testutil/assert"
)

func limitToOneStream(server *Server) {
	server.events = newEventStreams(1)
}

func TestStreamSendsTheCurrentVersionAndEditsOfOtherInstances(t *testing.T) {
	editing := startServer(t)
	initial := editing.saveProducts(t, "first")
	stream := startServerOnDatabase(t, editing.database).OpenEventStream(t, nil)
	assert.Equal(t, apitest.ReadEvent(t, stream), toAPIVersion(initial))

	for _, id := range []string{"second", "third"} {
		expected := editing.saveProducts(t, id)
		assert.Equal(t, apitest.ReadEvent(t, stream), toAPIVersion(expected))
	}
}

func TestStreamOverTheLimitIsRefusedUntilAnotherCloses(t *testing.T) {
	s := startServer(t, limitToOneStream)
	first := s.OpenEventStream(t, nil)
	apitest.ReadEvent(t, first)
	apitest.AssertError(t, s.Get(t, "/catalog/events"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	_ = first.Close()
	apitest.WaitForValue(t, 0, s.server.CountEventStreams)
	apitest.ReadEvent(t, s.OpenEventStream(t, nil))
}

func TestPlainRequestIsRefusedAndHoldsNoSlot(t *testing.T) {
	s := startServer(t, limitToOneStream)
	for range 2 {
		apitest.AssertError(t, s.Get(t, "/catalog/events"), http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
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
