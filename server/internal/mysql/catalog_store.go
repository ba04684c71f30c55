package mysql

import (
	"context"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
)

// CatalogStore reads and writes the catalog. It is safe for concurrent use.
type CatalogStore struct {
	db *sqlx.DB
}

// NewCatalogStore returns a store on db, which Open returned.
func NewCatalogStore(db *sqlx.DB) *CatalogStore {
	return &CatalogStore{db: db}
}

func (store *CatalogStore) ApplyBatch(ctx context.Context, batch catalog.Batch, options catalog.ApplyOptions) (catalog.BatchResult, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetVersion(ctx context.Context) (catalog.Version, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetSyncState(ctx context.Context, since catalog.Version) (current catalog.Version, needsSnapshot bool, err error) {
	panic("not implemented")
}

func (store *CatalogStore) ReadChanges(ctx context.Context, since catalog.Version, consume func(catalog.Changes) error) error {
	panic("not implemented")
}

func (store *CatalogStore) ListRuleMakes(ctx context.Context, year int) ([]string, error) {
	panic("not implemented")
}

func (store *CatalogStore) ListRuleModels(ctx context.Context, year int, makeName string) ([]string, error) {
	panic("not implemented")
}

func (store *CatalogStore) ListRuleTrims(ctx context.Context, year int, makeName, modelName string) ([]string, error) {
	panic("not implemented")
}

func (store *CatalogStore) ListVehicleRules(ctx context.Context, year int, makeName, modelName string) ([]catalog.FitmentRule, error) {
	panic("not implemented")
}

func (store *CatalogStore) ListRuleProducts(ctx context.Context, rule catalog.FitmentRule, query catalog.PageQuery) (catalog.Page[catalog.Product], error) {
	panic("not implemented")
}

func (store *CatalogStore) GetManufacturer(ctx context.Context) (catalog.Manufacturer, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetClipStyle(ctx context.Context, code string) (catalog.ClipStyle, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetProduct(ctx context.Context, id string) (catalog.Product, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetFitmentRule(ctx context.Context, id string) (catalog.FitmentRule, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetArticle(ctx context.Context, id string) (catalog.Article, error) {
	panic("not implemented")
}

func (store *CatalogStore) GetContact(ctx context.Context, id string) (catalog.Contact, error) {
	panic("not implemented")
}

func (store *CatalogStore) FindProductsByID(ctx context.Context, ids []string) ([]catalog.Product, error) {
	panic("not implemented")
}

func (store *CatalogStore) FindProductsByPartNumber(ctx context.Context, partNumbers []string) ([]catalog.Product, error) {
	panic("not implemented")
}

func (store *CatalogStore) ListClipStyles(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.ClipStyle], error) {
	panic("not implemented")
}

func (store *CatalogStore) ListProducts(ctx context.Context, query catalog.ProductQuery) (catalog.Page[catalog.Product], error) {
	panic("not implemented")
}

func (store *CatalogStore) ListFitmentRules(ctx context.Context, query catalog.FitmentRuleQuery) (catalog.Page[catalog.FitmentRule], error) {
	panic("not implemented")
}

func (store *CatalogStore) ListArticles(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.Article], error) {
	panic("not implemented")
}

func (store *CatalogStore) ListContacts(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.Contact], error) {
	panic("not implemented")
}

func (store *CatalogStore) ListRevisions(ctx context.Context, query catalog.PageQuery) (catalog.Page[catalog.Revision], error) {
	panic("not implemented")
}

func (store *CatalogStore) CountRecords(ctx context.Context) (catalog.RecordCounts, error) {
	panic("not implemented")
}
