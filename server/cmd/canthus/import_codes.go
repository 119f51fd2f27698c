package main

import (
	"context"
	"flag"
	"fmt"
	"io"

	"canthus/internal/icd"
)

var importCodesCommand = command{
	name:      "import-codes",
	arguments: "--icd10 FILE --icd9 FILE --gem FILE [--fiscal-year YEAR]",
	summary:   "Load the complete official code sets from their text files or zip archives",
	run:       runImportCodes,
}

func runImportCodes(ctx context.Context, env environment, arguments []string) error {
	var files icd.Files
	flags := flag.NewFlagSet("import-codes", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&files.ICD10Path, "icd10", "", "")
	flags.StringVar(&files.ICD9Path, "icd9", "", "")
	flags.StringVar(&files.GEMPath, "gem", "", "")
	flags.UintVar(&files.FiscalYear, "fiscal-year", 0, "")
	if err := flags.Parse(arguments); err != nil {
		return fmt.Errorf("%w: %w", errUsage, err)
	}
	if flags.NArg() > 0 || files.ICD10Path == "" || files.ICD9Path == "" || files.GEMPath == "" {
		return errUsage
	}
	if files.FiscalYear != 0 && (files.FiscalYear < 1000 || files.FiscalYear > 9999) {
		return fmt.Errorf("%w: --fiscal-year %d does not have four digits", errUsage, files.FiscalYear)
	}

	codeSet, err := icd.ReadCodeSet(files)
	if err != nil {
		return err
	}
	report, err := env.store.ImportOfficialCodes(ctx, codeSet)
	if err != nil {
		return err
	}
	fmt.Fprintf(env.output, "Codes: read %d, wrote %d, deleted %d\n",
		len(codeSet.Codes), report.Codes.WrittenCount, report.Codes.DeletedCount)
	fmt.Fprintf(env.output, "Mappings: read %d, wrote %d, deleted %d\n",
		len(codeSet.CodeMaps), report.CodeMaps.WrittenCount, report.CodeMaps.DeletedCount)
	return nil
}
