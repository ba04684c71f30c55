package console

import (
	"net/http"

	"github.com/go-chi/chi/v5"

	"rimwise/server/internal/catalog"
)

// mountCatalogRoutes adds the overview and the editing pages. The router must require a signed-in editor.
func (c *Console) mountCatalogRoutes(router chi.Router) {
	router.Get("/", c.showOverview)
	router.Get("/history", c.showHistory)
	router.Get("/fitment/check", c.showVehicleCheck)

	c.newProductEditor().mountRoutes(router, c.showProductList)
	c.newFitmentEditor().mountRoutes(router, c.showFitmentList)
	c.newClipStyleEditor().mountRoutes(router, c.showClipStyleList)
	c.newContactEditor().mountRoutes(router, c.showContactList)
	for _, kind := range []catalog.ArticleKind{catalog.ArticleKindArticle, catalog.ArticleKindPolicy} {
		c.newArticleEditor(kind).mountRoutes(router, c.newArticleListHandler(kind))
	}
	manufacturerEditor := c.newManufacturerEditor()
	router.Get(manufacturerSection.Path, manufacturerEditor.showEditForm)
	router.Post(manufacturerSection.Path, manufacturerEditor.updateRecord)

	// The scripts call these routes.
	router.Get("/products/options", c.showProductOptions)
	router.Get("/articles/options", c.showArticleOptions)
	router.Post("/articles/preview", c.showArticlePreview)
	router.Post("/images", c.uploadImage)
	router.Get("/session", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNoContent) })
}
