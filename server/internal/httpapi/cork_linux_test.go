package httpapi

import (
	"net"
	"syscall"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func isCorked(t *testing.T, connection *net.TCPConn) bool {
	rawConnection, err := connection.SyscallConn()
	assert.NoError(t, err)
	var value int
	assert.NoError(t, rawConnection.Control(func(descriptor uintptr) {
		value, err = syscall.GetsockoptInt(int(descriptor), syscall.IPPROTO_TCP, syscall.TCP_CORK)
	}))
	assert.NoError(t, err)
	return value != 0
}

func TestConnectionIsCorkedOnlyWhileTheBodyIsWritten(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	assert.NoError(t, err)
	defer listener.Close()
	connection, err := net.DialTCP("tcp", nil, listener.Addr().(*net.TCPAddr))
	assert.NoError(t, err)
	defer connection.Close()
	var actual struct{ During, After bool }

	writeCorked(ContextWithConnection(t.Context(), connection), func() { actual.During = isCorked(t, connection) })
	actual.After = isCorked(t, connection)

	assert.Equal(t, actual, struct{ During, After bool }{During: true, After: false})
}
