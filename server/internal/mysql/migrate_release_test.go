package mysql_test

import (
	"os"
	"testing"

	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

// openRelease1Database restores a mysqldump of the first release and migrates it. The dump never changes: it stands
// for the databases in production.
func openRelease1Database(t *testing.T) *sqlx.DB {
	t.Helper()
	dump, err := os.ReadFile("testdata/release_1.sql")
	assert.NoError(t, err)
	dsn := mysqltest.CreateEmptyDatabase(t)
	execScript(t, dsn, string(dump))
	assert.NoError(t, mysql.Migrate(t.Context(), dsn))
	db := mysqltest.Connect(t, dsn)
	assert.NoError(t, mysql.CheckSchema(t.Context(), db))
	return db
}

// buildRelease1Records returns the catalog in the dump, as phones receive it.
func buildRelease1Records() catalog.Records {
	product := buildProduct("p1", "FN", "00040000000129")
	product.WeightGrams, product.NominalUnit, product.ArticleIDs = new(7.087375), catalog.UnitOunce, []string{"a1"}
	return catalog.Records{
		Manufacturer: &catalog.Manufacturer{Name: "Exämple Weights", LineAName: "Apex", LineBName: "Forge"},
		ClipStyles:   buildClipStyles("FN"),
		Products:     []catalog.Product{product},
		FitmentRules: []catalog.FitmentRule{buildRule("r1", "CR-V", "FN", "p1")},
		Articles: []catalog.Article{
			{ID: "a1", Kind: catalog.ArticleKindArticle, Title: "Gauges", BodyRich: "<p>Text</p>", Tags: []string{"clips"}},
		},
		Contacts: []catalog.Contact{{ID: "c1", Name: "Order desk", Email: "orders@example.com"}},
	}
}

func describeSchema(t *testing.T, db *sqlx.DB) []string {
	t.Helper()
	var lines []string
	assert.NoError(t, db.SelectContext(t.Context(), &lines, `
		SELECT CONCAT_WS(' ', table_name, column_name, column_type, is_nullable, collation_name) AS line
		FROM information_schema.columns WHERE table_schema = DATABASE() ORDER BY line`))
	return lines
}

func TestRelease1DatabaseAfterMigration(t *testing.T) {
	t.Parallel()
	db := openRelease1Database(t)
	store := mysql.NewCatalogStore(db)

	t.Run("has the columns of a new database", func(t *testing.T) {
		assertNoDiff(t, describeSchema(t, db), describeSchema(t, mysqltest.OpenDatabase(t)))
	})
	t.Run("keeps its catalog", func(t *testing.T) {
		assertNoDiff(t, readSnapshot(t, store).Records, buildRelease1Records(), ignoreStoreFields)
	})
	t.Run("serves deltas to phones that synced before", func(t *testing.T) {
		assertNoDiff(t, readChanges(t, store, catalog.Version{Number: 2}).Deleted.ContactIDs, []string{"deleted"})
	})
	t.Run("continues its version history", func(t *testing.T) {
		assertNoDiff(t, saveRecords(t, store, buildProductRecords(buildProduct("p2", "FN"))).Version.Number, 4)
	})
}
