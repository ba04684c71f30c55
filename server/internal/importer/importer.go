// Package importer converts between spreadsheets and the catalog's products and fitment rules. It parses text into
// values; the catalog's write path validates them.
package importer

import (
	"context"
	"errors"
	"fmt"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

// Subject is the kind of record that a spreadsheet holds.
type Subject string

// The subjects.
const (
	Products Subject = "products"
	Fitment  Subject = "fitment"
)

// ParseSubject returns the Subject called name.
func ParseSubject(name string) (Subject, error) {
	if subject := Subject(name); subject == Products || subject == Fitment {
		return subject, nil
	}
	return "", fmt.Errorf("subject is %q, expected %s or %s", name, Products, Fitment)
}

// CatalogStore is the catalog's database.
type CatalogStore interface {
	ReadChanges(ctx context.Context, since catalog.Version, consume func(catalog.Changes) error) error
	ApplyBatch(ctx context.Context, batch catalog.Batch, options catalog.ApplyOptions) (catalog.BatchResult, error)
}

// File is a spreadsheet to import.
type File struct {
	Subject  Subject
	Name     string
	Encoding spreadsheet.Encoding
	Content  []byte
}

// Options controls an import.
type Options struct {
	catalog.ApplyOptions
	// Editor is the name that the revision records.
	Editor string
	// RequiredVersion, when not zero, is the version that a preview was made from.
	RequiredVersion catalog.Version
}

// Import applies every row of file as one catalog version. If the report has problems, it applied nothing. It returns
// catalog.ErrCatalogChanged when the catalog is not at options.RequiredVersion, or changes during the import.
func Import(ctx context.Context, store CatalogStore, file File, options Options) (Report, error) {
	table, err := spreadsheet.Read(file.Content, file.Encoding, listRequestedColumns(file.Subject))
	if err == nil {
		err = checkTable(file.Subject, table)
	}
	if problem, isProblem := errors.AsType[spreadsheet.Problem](err); isProblem {
		return Report{Summary: Summary{IgnoredHeaders: table.IgnoredHeaders}, Problems: []spreadsheet.Problem{problem}}, nil
	}
	if err != nil {
		return Report{}, fmt.Errorf("read %s: %w", file.Name, err)
	}

	stored, err := readSnapshot(ctx, store, file.Subject)
	if err != nil {
		return Report{}, err
	}
	if options.RequiredVersion != (catalog.Version{}) && options.RequiredVersion != stored.version {
		return Report{}, catalog.ErrCatalogChanged
	}
	changes := buildPlan(file.Subject, table, stored)
	// The report shows each value as it will be stored.
	if changes.upserts, err = catalog.NormalizeRecords(changes.upserts); err != nil {
		return Report{}, err
	}

	options.DryRun = options.DryRun || len(changes.problems) > 0
	result, err := store.ApplyBatch(ctx, catalog.Batch{
		Editor:          options.Editor,
		Summary:         fmt.Sprintf("Imported %s from %.100s", file.Subject, file.Name),
		RequiredVersion: stored.version,
		Upserts:         changes.upserts,
	}, options.ApplyOptions)
	if validationError, isInvalid := errors.AsType[*catalog.ValidationError](err); isInvalid {
		changes.addFieldErrors(validationError.Errors)
	} else if err != nil {
		return Report{}, err
	}
	return changes.buildReport(result), nil
}

func buildPlan(subject Subject, table spreadsheet.Table, stored *snapshot) *plan {
	if subject == Fitment {
		return planFitment(table, stored)
	}
	return planProducts(table, stored)
}
