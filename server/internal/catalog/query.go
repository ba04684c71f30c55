package catalog

// PageQuery selects one page of a list. Every whitespace-separated term of Search must match.
type PageQuery struct {
	Search string
	Offset int
	// Limit can be 0, which only counts the matches.
	Limit int
}

// Page is one page of a list, with the number of matches on all pages.
type Page[T any] struct {
	Items      []T
	TotalCount int
}

// ProductQuery selects products. Search covers part number, name, series, clip style and any spelling of a barcode.
type ProductQuery struct {
	PageQuery
	// Category and Line restrict the list when they are not empty.
	Category Category
	Line     Line
	// WithoutBarcode and WithoutImage keep the active products that lack one.
	WithoutBarcode bool
	WithoutImage   bool
}

// FitmentRuleQuery selects rules. Search covers make, model, trim, clip style, rim type and a year within the range.
type FitmentRuleQuery struct {
	PageQuery
	// WithoutProducts keeps the rules that yield no active product.
	WithoutProducts bool
	// EndingInYear, when not 0, keeps the rules that end in that year and that no rule continues in the next.
	EndingInYear int
}

// ArticleQuery selects articles and policies. Search covers title, tags and text.
type ArticleQuery struct {
	PageQuery
	// Kind restricts the list when it is not empty.
	Kind ArticleKind
}

// RecordCounts is the size of the catalog.
type RecordCounts struct {
	ClipStyles   int
	Products     int
	FitmentRules int
	Articles     int
	Contacts     int
}
