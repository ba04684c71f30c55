package console

import (
	"context"
	"fmt"
	"net/http"

	"golang.org/x/sync/errgroup"

	"rimwise/server/internal/catalog"
)

const recentRevisionLimit = 4

type overviewPage struct {
	Version      catalog.Version
	Manufacturer catalog.Manufacturer
	Counts       catalog.RecordCounts
	Revisions    catalog.Page[catalog.Revision]
	Issues       []catalogIssue
	VehicleForm  *form
}

// catalogIssue counts the records that share a problem. Path leads to their list.
type catalogIssue struct {
	Title  string
	Detail string
	Icon   string
	Path   string
	Count  int
}

func (c *Console) showOverview(w http.ResponseWriter, r *http.Request) {
	page := overviewPage{VehicleForm: newForm(nil)}
	group, ctx := errgroup.WithContext(r.Context())
	group.Go(func() (err error) {
		page.Version, err = c.Catalog.GetVersion(ctx)
		return err
	})
	group.Go(func() (err error) {
		page.Manufacturer, err = c.Catalog.GetManufacturer(ctx)
		return err
	})
	group.Go(func() (err error) {
		page.Counts, err = c.Catalog.CountRecords(ctx)
		return err
	})
	group.Go(func() (err error) {
		page.Revisions, err = c.Catalog.ListRevisions(ctx, catalog.PageQuery{Limit: recentRevisionLimit})
		return err
	})
	group.Go(func() (err error) {
		page.Issues, err = c.listCatalogIssues(ctx)
		return err
	})
	if err := group.Wait(); err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.render(w, r, http.StatusOK, "overview", page)
}

// listCatalogIssues runs its counts concurrently. Their queries have a zero Limit, so they read no page of records.
func (c *Console) listCatalogIssues(ctx context.Context) ([]catalogIssue, error) {
	lastModelYear := getLastModelYear()
	var withoutProducts, ended catalog.Page[catalog.FitmentRule]
	var withoutBarcode, withoutImage catalog.Page[catalog.Product]
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		withoutProducts, err = c.Catalog.ListFitmentRules(ctx, catalog.FitmentRuleQuery{WithoutProducts: true})
		return err
	})
	group.Go(func() (err error) {
		ended, err = c.Catalog.ListFitmentRules(ctx, catalog.FitmentRuleQuery{EndingInYear: lastModelYear})
		return err
	})
	group.Go(func() (err error) {
		withoutBarcode, err = c.Catalog.ListProducts(ctx, catalog.ProductQuery{WithoutBarcode: true})
		return err
	})
	group.Go(func() (err error) {
		withoutImage, err = c.Catalog.ListProducts(ctx, catalog.ProductQuery{WithoutImage: true})
		return err
	})
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return []catalogIssue{{
		Title:  "Rules without products",
		Detail: "Technicians see a clip style but nothing to order.",
		Icon:   "car",
		Path:   fitmentSection.Path + "?issue=" + issueNoProducts,
		Count:  withoutProducts.TotalCount,
	}, {
		Title:  fmt.Sprintf("Rules ending in %d", lastModelYear),
		Detail: fmt.Sprintf("Extend them if they also fit the %d model.", lastModelYear+1),
		Icon:   "clock",
		Path:   fitmentSection.Path + "?issue=" + issueEnded,
		Count:  ended.TotalCount,
	}, {
		Title:  "Products without a barcode",
		Detail: "Shops have to search for these instead of scanning.",
		Icon:   "barcode",
		Path:   productSection.Path + "?issue=" + issueNoBarcode,
		Count:  withoutBarcode.TotalCount,
	}, {
		Title:  "Products without a picture",
		Detail: "The app shows a drawing in its place.",
		Icon:   "image",
		Path:   productSection.Path + "?issue=" + issueNoPicture,
		Count:  withoutImage.TotalCount,
	}}, nil
}
