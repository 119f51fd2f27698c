package api

import (
	"context"
	"encoding/json"
	"fmt"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) GetSyncPage(ctx context.Context, request openapi.GetSyncPageRequestObject) (openapi.GetSyncPageResponseObject, error) {
	changes, err := s.Store.ListReferenceChanges(ctx, request.Params.Since)
	if err != nil {
		return nil, err
	}
	page := openapi.SyncPage{
		ContentItems:   []openapi.ContentItem{},
		DdxRules:       []openapi.DdxRule{},
		Codes:          []openapi.Code{},
		CodeMaps:       []openapi.CodeMap{},
		CalculatorDefs: []openapi.CalculatorDef{},
		Deletions:      []openapi.Deletion{},
		Cursor:         changes.Cursor,
		HasMore:        changes.HasMore,
	}
	for _, row := range changes.Items {
		if err := addToSyncPage(&page, row); err != nil {
			return nil, fmt.Errorf("decode %s %q: %w", row.Collection, row.ID, err)
		}
	}
	return openapi.GetSyncPage200JSONResponse(page), nil
}

func addToSyncPage(page *openapi.SyncPage, row model.ReferenceRow) error {
	if row.IsDeleted {
		deletion := openapi.Deletion{Collection: openapi.DeletionCollection(row.Collection), ID: row.ID}
		page.Deletions = append(page.Deletions, deletion)
		return nil
	}
	switch row.Collection {
	case model.CollectionContentItems:
		return appendDecoded(&page.ContentItems, row.Document)
	case model.CollectionDdxRules:
		return appendDecoded(&page.DdxRules, row.Document)
	case model.CollectionCodes:
		return appendDecoded(&page.Codes, row.Document)
	case model.CollectionCodeMaps:
		return appendDecoded(&page.CodeMaps, row.Document)
	case model.CollectionCalculatorDefs:
		return appendDecoded(&page.CalculatorDefs, row.Document)
	default:
		return fmt.Errorf("unknown collection %q", row.Collection)
	}
}

func appendDecoded[T any](documents *[]T, encoded []byte) error {
	var document T
	if err := json.Unmarshal(encoded, &document); err != nil {
		return err
	}
	*documents = append(*documents, document)
	return nil
}
