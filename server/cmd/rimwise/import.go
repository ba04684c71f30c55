package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/spreadsheet"
)

const (
	importUsage = "usage: rimwise import products|fitment FILE [--dry-run] [--encoding utf-8|windows-1252]"
	// importEditor is the editor that the revision of a command-line import records.
	importEditor = "rimwise import"
)

type importArguments struct {
	subject  importer.Subject
	path     string
	encoding spreadsheet.Encoding
	isDryRun bool
}

func runImport(ctx context.Context, args []string, streams standardStreams) error {
	arguments, err := parseImportArguments(args)
	if errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(streams.stdout, importUsage)
		return nil
	}
	if err != nil {
		return fmt.Errorf("%w\n%s", err, importUsage)
	}
	content, err := readImportFile(arguments.path)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()

	file := importer.File{
		Subject: arguments.subject, Name: filepath.Base(arguments.path), Encoding: arguments.encoding, Content: content,
	}
	report, err := importer.Import(ctx, mysql.NewCatalogStore(db), file, importer.Options{
		ApplyOptions: catalog.ApplyOptions{DryRun: arguments.isDryRun},
		Editor:       importEditor,
	})
	if errors.Is(err, catalog.ErrCatalogChanged) {
		return errors.New("the catalog was edited during the import, so nothing was imported; run the command again")
	}
	if err != nil {
		return err
	}
	if err := printImportReport(streams.stdout, report, arguments.isDryRun); err != nil {
		return err
	}
	if len(report.Problems) > 0 {
		return fmt.Errorf("nothing was imported; problems found in %s: %d", file.Name, len(report.Problems))
	}
	return nil
}

// parseImportArguments accepts flags before, between and after the two operands.
func parseImportArguments(args []string) (arguments importArguments, err error) {
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.BoolVar(&arguments.isDryRun, "dry-run", false, "")
	encodingName := flags.String("encoding", string(spreadsheet.UTF8), "")

	var operands []string
	for {
		if err := flags.Parse(args); err != nil {
			return arguments, err
		}
		if flags.NArg() == 0 {
			break
		}
		operands, args = append(operands, flags.Arg(0)), flags.Args()[1:]
	}
	if len(operands) != 2 {
		return arguments, fmt.Errorf("operand count is %d, expected 2", len(operands))
	}
	arguments.path = operands[1]
	if arguments.subject, err = importer.ParseSubject(operands[0]); err != nil {
		return arguments, err
	}
	arguments.encoding, err = spreadsheet.ParseEncoding(*encodingName)
	return arguments, err
}

// readImportFile stops one byte past the limit, which is enough for the importer to refuse the file.
func readImportFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, spreadsheet.MaxFileBytes+1))
}
