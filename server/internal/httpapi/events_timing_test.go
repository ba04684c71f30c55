package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/catalogsync"
	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

// streamFixture is a server with its production intervals, on a fake clock and an in-memory network.
type streamFixture struct {
	server   *Server
	listener *testserver.PipeListener
	// databaseVersion changes without notice to server, as it does when another instance edits the catalog.
	databaseVersion atomic.Int64
}

func runWithStreamFixture(t *testing.T, test func(*testing.T, *streamFixture)) {
	synctest.Test(t, func(t *testing.T) {
		f := &streamFixture{listener: testserver.NewPipeListener()}
		f.databaseVersion.Store(1)
		versions := catalogsync.NewVersionTracker(func(context.Context) (catalog.Version, error) {
			return catalog.Version{Number: f.databaseVersion.Load()}, nil
		})
		go versions.Poll(t.Context())
		f.server = NewServer(Dependencies{Versions: versions})
		defer f.server.CloseEventStreams()
		httpServer := &http.Server{Handler: http.HandlerFunc(f.server.StreamCatalogEvents)}
		defer httpServer.Close()
		go func() { _ = httpServer.Serve(f.listener) }()
		test(t, f)
	})
}

// openStream returns a connection whose first event has been read.
func (f *streamFixture) openStream(t *testing.T) *websocket.Conn {
	dialer := websocket.Dialer{NetDialContext: f.listener.DialContext}
	stream, response, err := dialer.DialContext(t.Context(), "ws://pipe/catalog/events", nil)
	assert.NoError(t, err)
	assert.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = stream.Close() })
	apitest.ReadEvent(t, stream)
	assert.NoError(t, stream.SetReadDeadline(time.Time{}))
	return stream
}

// trackVersion reads stream in the background, which also answers heartbeats, and stores the last version received.
func trackVersion(stream *websocket.Conn) *atomic.Int64 {
	var version atomic.Int64
	go func() {
		for {
			var event api.CatalogVersion
			if _, message, err := stream.ReadMessage(); err != nil || json.Unmarshal(message, &event) != nil {
				return
			}
			version.Store(event.Version)
		}
	}()
	return &version
}

func advanceClock(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func TestEditOnAnotherInstanceReachesAStreamWithinHalfASecond(t *testing.T) {
	runWithStreamFixture(t, func(t *testing.T, f *streamFixture) {
		receivedVersion := trackVersion(f.openStream(t))

		f.databaseVersion.Store(2)
		advanceClock(500 * time.Millisecond)

		assert.Equal(t, receivedVersion.Load(), 2)
	})
}

func TestClientThatAnswersHeartbeatsStaysConnected(t *testing.T) {
	runWithStreamFixture(t, func(t *testing.T, f *streamFixture) {
		trackVersion(f.openStream(t))

		advanceClock(10 * time.Minute)

		assert.Equal(t, f.server.CountEventStreams(), 1)
	})
}

func TestClientIsDroppedAfterTwoUnansweredHeartbeats(t *testing.T) {
	runWithStreamFixture(t, func(t *testing.T, f *streamFixture) {
		stream := f.openStream(t)
		stream.SetPingHandler(func(string) error { return nil })
		trackVersion(stream)

		advanceClock(2 * eventHeartbeatInterval)
		assert.Equal(t, f.server.CountEventStreams(), 1)
		advanceClock(eventHeartbeatInterval)
		assert.Equal(t, f.server.CountEventStreams(), 0)
	})
}

func TestClientThatStopsReadingIsDroppedAfterTheWriteTimeout(t *testing.T) {
	runWithStreamFixture(t, func(t *testing.T, f *streamFixture) {
		f.openStream(t)

		f.databaseVersion.Store(2)
		advanceClock(eventWriteTimeout + time.Second)

		assert.Equal(t, f.server.CountEventStreams(), 0)
	})
}

func TestClientThatStopsReadingDelaysNoOtherClient(t *testing.T) {
	runWithStreamFixture(t, func(t *testing.T, f *streamFixture) {
		f.openStream(t)
		receivedVersion := trackVersion(f.openStream(t))

		for _, version := range []int64{2, 3} {
			f.databaseVersion.Store(version)
			advanceClock(time.Second)
			assert.Equal(t, receivedVersion.Load(), version)
		}
	})
}
