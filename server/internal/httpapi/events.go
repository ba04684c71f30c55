package httpapi

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/sync/semaphore"

	"rimwise/server/api"
	"rimwise/server/internal/catalogsync"
)

const (
	maxEventStreams = 10_000
	// eventHeartbeatInterval is below the 60 s idle timeout of common proxies.
	eventHeartbeatInterval = 25 * time.Second
	eventWriteTimeout      = 10 * time.Second
	// eventBufferBytes also limits the size of a client's messages, which are ignored.
	eventBufferBytes = 512
)

// eventStreams serves the WebSockets of /catalog/events.
type eventStreams struct {
	upgrader websocket.Upgrader
	maxCount int64
	slots    *semaphore.Weighted
	count    atomic.Int64
	closing  chan struct{}
}

func newEventStreams(maxCount int64) *eventStreams {
	return &eventStreams{
		upgrader: websocket.Upgrader{
			HandshakeTimeout: eventWriteTimeout,
			ReadBufferSize:   eventBufferBytes,
			WriteBufferSize:  eventBufferBytes,
			WriteBufferPool:  &sync.Pool{},
			Error: func(w http.ResponseWriter, _ *http.Request, _ int, reason error) {
				writeInvalidInput(w, reason.Error())
			},
		},
		maxCount: maxCount,
		slots:    semaphore.NewWeighted(maxCount),
		closing:  make(chan struct{}),
	}
}

// StreamCatalogEvents implements GET /catalog/events.
func (s *Server) StreamCatalogEvents(w http.ResponseWriter, r *http.Request) {
	state, err := s.Versions.GetRecent(r.Context())
	if err != nil {
		s.writeServiceError(w, r, err)
		return
	}
	events := s.events
	if !events.slots.TryAcquire(1) {
		w.Header().Set("Retry-After", "60")
		writeError(w, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "too many open event streams")
		return
	}
	connection, err := events.upgrader.Upgrade(w, r, nil)
	if err != nil {
		events.slots.Release(1)
		return // Upgrade has answered.
	}
	events.count.Add(1)
	// Returning from the handler frees the HTTP server's per-connection buffers.
	go func() {
		defer events.count.Add(-1)
		defer events.slots.Release(1)
		defer connection.Close()
		events.sendVersions(connection, state, s.Versions)
	}()
}

// sendVersions is the connection's only writer. Nothing is queued per client: after each write it continues with the
// latest version, and a write that blocks drops the client.
func (e *eventStreams) sendVersions(connection *websocket.Conn, state *catalogsync.VersionState, versions *catalogsync.VersionTracker) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(connection)
	}()
	heartbeat := time.NewTicker(eventHeartbeatInterval)
	defer heartbeat.Stop()

	err := writeMessage(connection, websocket.TextMessage, state.JSON)
	for err == nil {
		select {
		case <-state.Superseded:
			state = versions.GetLast()
			err = writeMessage(connection, websocket.TextMessage, state.JSON)
		case <-heartbeat.C:
			err = writeMessage(connection, websocket.PingMessage, nil)
		case <-e.closing:
			_ = writeMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
			return
		case <-disconnected:
			return
		}
	}
}

// readUntilDisconnected returns when the client closes the connection or misses two heartbeats.
func readUntilDisconnected(connection *websocket.Conn) {
	extendDeadline := func(string) error {
		return connection.SetReadDeadline(time.Now().Add(eventHeartbeatInterval * 5 / 2))
	}
	connection.SetReadLimit(eventBufferBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}

// closeAll takes every slot, so it returns when all streams have ended and no new one can begin. The write timeout
// bounds the wait.
func (e *eventStreams) closeAll() {
	close(e.closing)
	_ = e.slots.Acquire(context.Background(), e.maxCount) // It fails only when its context ends.
}

func writeMessage(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(eventWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}
