//go:build !linux

package httpapi

import "net"

// setCork does nothing, because only Linux has TCP_CORK.
func setCork(*net.TCPConn, int) {}
