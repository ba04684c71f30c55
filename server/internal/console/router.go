package console

import (
	"net/http"

	"github.com/go-chi/chi/v5"
)

// img-src admits https because a catalog image can be an external URL.
const contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; " +
	"img-src 'self' https:; connect-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

// Handler returns the console's router, to be mounted on a chi router at BasePath.
// No GET route may change state: cross-origin protection covers only the other methods.
func (c *Console) Handler() chi.Router {
	crossOriginProtection := http.NewCrossOriginProtection()
	crossOriginProtection.SetDenyHandler(http.HandlerFunc(c.renderCrossOriginError))

	router := chi.NewRouter()
	router.Use(setSecurityHeaders, crossOriginProtection.Handler)
	router.Get("/static/{digest}/*", c.serveAsset)
	c.mountPublicAccountRoutes(router)

	router.Group(func(protected chi.Router) {
		protected.Use(c.requireEditor)
		c.mountAccountRoutes(protected)
		c.mountImportRoutes(protected)
		c.mountCatalogRoutes(protected)
		protected.NotFound(c.renderNotFound)
		protected.MethodNotAllowed(c.renderNotFound)
	})
	return router
}

func setSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Content-Security-Policy", contentSecurityPolicy)
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("Referrer-Policy", "same-origin")
		header.Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}
