package main

import (
	"context"
	"fmt"

	"canthus/internal/content"
)

var importContentCommand = command{
	name:      "import-content",
	arguments: "[DIRECTORY]",
	summary:   "Load the built content directory (default ./content)",
	run:       runImportContent,
}

func runImportContent(ctx context.Context, env environment, arguments []string) error {
	if len(arguments) > 1 {
		return errUsage
	}
	directory := "content"
	if len(arguments) == 1 {
		directory = arguments[0]
	}
	report, err := content.Import(ctx, directory, env.store, env.storage)
	if err != nil {
		return err
	}
	for _, row := range report.EditedRows {
		fmt.Fprintf(env.output, "Skipped %s: an editor has changed it\n", row)
	}
	fmt.Fprintf(env.output, "Wrote %d reference rows, deleted %d and copied %d files\n",
		report.WrittenCount, report.DeletedCount, report.CopiedFileCount)
	return nil
}
