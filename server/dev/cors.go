package main

import (
	"net/http"
	"strings"

	"github.com/go-chi/cors"

	"rimwise/server/internal/console"
)

// allowCrossOriginAPI opens the phone's API, but not the console, to the browser preview on another port.
func allowCrossOriginAPI(next http.Handler) http.Handler {
	crossOriginHandler := cors.AllowAll().Handler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		r.Header.Del("Origin") // The WebSocket upgrader refuses an Origin that differs from the Host.
		next.ServeHTTP(w, r)
	}))
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, console.BasePath) {
			next.ServeHTTP(w, r)
			return
		}
		crossOriginHandler.ServeHTTP(w, r)
	})
}
