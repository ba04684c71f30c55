package httpapi

import (
	"net"
	"syscall"
)

// setCork ignores errors: they occur only on a closed connection, which the next write reports.
func setCork(connection *net.TCPConn, value int) {
	if rawConnection, err := connection.SyscallConn(); err == nil {
		_ = rawConnection.Control(func(descriptor uintptr) {
			_ = syscall.SetsockoptInt(int(descriptor), syscall.IPPROTO_TCP, syscall.TCP_CORK, value)
		})
	}
}
