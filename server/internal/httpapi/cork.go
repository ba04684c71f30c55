package httpapi

import (
	"context"
	"net"
)

type connectionKey struct{}

// ContextWithConnection is an http.Server's ConnContext. It lets GET /catalog cork its connection.
func ContextWithConnection(ctx context.Context, connection net.Conn) context.Context {
	return context.WithValue(ctx, connectionKey{}, connection)
}

// writeCorked sends the header and the body that writeBody writes in full TCP segments, as nginx's tcp_nopush does.
// net/http otherwise sends a short first segment before a file, which costs a quarter of the download rate.
func writeCorked(ctx context.Context, writeBody func()) {
	if connection, isTCP := ctx.Value(connectionKey{}).(*net.TCPConn); isTCP {
		setCork(connection, 1)
		defer setCork(connection, 0)
	}
	writeBody()
}
