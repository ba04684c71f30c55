package mysql

import "github.com/jmoiron/sqlx"

// CatalogStore reads and writes the catalog. It is safe for concurrent use.
type CatalogStore struct {
	db *sqlx.DB
}

// NewCatalogStore returns a store on db, which Open returned.
func NewCatalogStore(db *sqlx.DB) *CatalogStore {
	return &CatalogStore{db: db}
}
