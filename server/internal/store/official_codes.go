package store

import (
	"context"
	"slices"

	"canthus/internal/icd"
	"canthus/internal/model"
)

// ChangeCounts gives the numbers of rows of one collection that an import changed.
type ChangeCounts struct {
	WrittenCount int
	DeletedCount int
}

// OfficialCodesReport describes what ImportOfficialCodes did.
type OfficialCodesReport struct {
	Codes    ChangeCounts
	CodeMaps ChangeCounts
}

// ImportOfficialCodes replaces the codes and mappings with codeSet, in one transaction.
// It keeps the chapters, blocks, ICD-9 headings and aliases, which the official files lack.
func (s *Store) ImportOfficialCodes(ctx context.Context, codeSet icd.CodeSet) (OfficialCodesReport, error) {
	var report OfficialCodesReport
	err := s.WriteReference(ctx, model.SourceOfficial, func(w *ReferenceWriter) (err error) {
		if report.Codes, err = replaceCodes(ctx, w, codeSet.Codes); err != nil {
			return err
		}
		report.CodeMaps, err = replaceCodeMaps(ctx, w, codeSet.CodeMaps)
		return err
	})
	return report, err
}

func replaceCodes(ctx context.Context, w *ReferenceWriter, officialCodes []model.Code) (ChangeCounts, error) {
	rows, err := findRows[Stored[model.Code]](selectDocuments[model.Code](ctx, w.tx).Select("document").Where("NOT is_deleted"))
	if err != nil {
		return ChangeCounts{}, err
	}
	storedCodes := make([]model.Code, len(rows))
	for index, row := range rows {
		storedCodes[index] = row.Document
	}
	codes, retiredIDs, err := icd.MergeCodes(officialCodes, storedCodes)
	if err != nil {
		return ChangeCounts{}, err
	}
	return applyChanges(ctx, w, codes, retiredIDs)
}

func replaceCodeMaps(ctx context.Context, w *ReferenceWriter, codeMaps []model.CodeMap) (ChangeCounts, error) {
	storedIDs, err := findColumn[string](selectDocuments[model.CodeMap](ctx, w.tx), "id")
	if err != nil {
		return ChangeCounts{}, err
	}
	isOfficial := make(map[string]bool, len(codeMaps))
	for _, codeMap := range codeMaps {
		isOfficial[codeMap.ID] = true
	}
	return applyChanges(ctx, w, codeMaps, slices.DeleteFunc(storedIDs, func(id string) bool { return isOfficial[id] }))
}

func applyChanges[T model.Document](ctx context.Context, w *ReferenceWriter, documents []T, deletedIDs []string) (ChangeCounts, error) {
	writtenCount, err := PutDocuments(ctx, w, documents)
	if err != nil {
		return ChangeCounts{}, err
	}
	deletedCount, err := DeleteDocuments[T](ctx, w, deletedIDs)
	return ChangeCounts{WrittenCount: writtenCount, DeletedCount: deletedCount}, err
}
