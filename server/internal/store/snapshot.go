package store

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"canthus/internal/model"
)

// SnapshotReport describes what ImportSnapshot did.
type SnapshotReport struct {
	WrittenCount int
	DeletedCount int
	// EditedRows names, as "collection/id", each row of the snapshot that was skipped because an editor had changed it.
	EditedRows []string
}

// ImportSnapshot makes the bundled rows equal to snapshot, in one transaction.
// Rows that an editor or an official code import wrote or deleted are kept as they are.
func (s *Store) ImportSnapshot(ctx context.Context, snapshot model.Snapshot) (SnapshotReport, error) {
	var report SnapshotReport
	err := s.WriteReference(ctx, model.SourceBundle, func(w *ReferenceWriter) error {
		if err := importDocuments(ctx, w, snapshot.CalculatorDefs, &report); err != nil {
			return err
		}
		if err := importDocuments(ctx, w, snapshot.ContentItems, &report); err != nil {
			return err
		}
		if err := importDocuments(ctx, w, snapshot.DdxRules, &report); err != nil {
			return err
		}
		if err := importBundledCodes(ctx, w, snapshot.Codes, &report); err != nil {
			return err
		}
		return importBundledCodeMaps(ctx, w, snapshot.CodeMaps, &report)
	})
	return report, err
}

// importDocuments puts the documents whose row no other source owns, and deletes the bundled rows that are not among them.
func importDocuments[T model.Document](ctx context.Context, w *ReferenceWriter, documents []T, report *SnapshotReport) error {
	rows, err := findRows[model.ReferenceRow](selectDocuments[T](ctx, w.tx).Select("id", "source"))
	if err != nil {
		return err
	}
	unmatchedSources := make(map[string]model.Source, len(rows))
	for _, row := range rows {
		unmatchedSources[row.ID] = row.Source
	}

	var bundledDocuments []T
	for _, document := range documents {
		switch source, isStored := unmatchedSources[document.DocumentID()]; {
		case !isStored, source == model.SourceBundle:
			bundledDocuments = append(bundledDocuments, document)
		case source == model.SourceEditor:
			report.EditedRows = append(report.EditedRows, fmt.Sprintf("%s/%s", document.Collection(), document.DocumentID()))
		}
		delete(unmatchedSources, document.DocumentID())
	}
	var removedIDs []string
	for id, source := range unmatchedSources {
		if source == model.SourceBundle {
			removedIDs = append(removedIDs, id)
		}
	}

	writtenCount, err := PutDocuments(ctx, w, bundledDocuments)
	if err != nil {
		return err
	}
	deletedCount, err := DeleteDocuments[T](ctx, w, removedIDs)
	report.WrittenCount += writtenCount
	report.DeletedCount += deletedCount
	return err
}

// importBundledCodes imports codes around an official import. The official files of a system list all of its billable
// codes, so the snapshot adds none; they have no aliases, so the snapshot still supplies those.
func importBundledCodes(ctx context.Context, w *ReferenceWriter, codes []model.Code, report *SnapshotReport) error {
	officialRows, err := findRows[Stored[model.Code]](selectOfficialDocuments[model.Code](ctx, w))
	if err != nil {
		return err
	}
	officialCodes := make(map[string]model.Code, len(officialRows))
	officialSystems := map[string]bool{}
	for _, row := range officialRows {
		officialCodes[row.Document.ID] = row.Document
		officialSystems[row.Document.System] = true
	}

	var aliasedCodes []model.Code
	for _, code := range codes {
		if officialCode, isOfficial := officialCodes[code.ID]; isOfficial {
			officialCode.Aliases = code.Aliases
			aliasedCodes = append(aliasedCodes, officialCode)
		}
	}
	writtenCount, err := PutDocuments(ctx, &ReferenceWriter{tx: w.tx, source: model.SourceOfficial}, aliasedCodes)
	if err != nil {
		return err
	}
	report.WrittenCount += writtenCount

	isSuperseded := func(code model.Code) bool { return code.Billable && officialSystems[code.System] }
	return importDocuments(ctx, w, slices.DeleteFunc(slices.Clone(codes), isSuperseded), report)
}

// importBundledCodeMaps imports codeMaps unless the complete official mapping has replaced them.
func importBundledCodeMaps(ctx context.Context, w *ReferenceWriter, codeMaps []model.CodeMap, report *SnapshotReport) error {
	var officialCount int64
	if err := selectOfficialDocuments[model.CodeMap](ctx, w).Count(&officialCount).Error; err != nil || officialCount > 0 {
		return err
	}
	return importDocuments(ctx, w, codeMaps, report)
}

func selectOfficialDocuments[T model.Document](ctx context.Context, w *ReferenceWriter) *gorm.DB {
	return selectDocuments[T](ctx, w.tx).Where("source = ? AND NOT is_deleted", model.SourceOfficial)
}
