package api

import (
	"cmp"
	"context"

	"canthus/internal/content"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) CheckRuleTable(ctx context.Context, request openapi.CheckRuleTableRequestObject) (openapi.CheckRuleTableResponseObject, error) {
	definition, table, err := s.parseRuleTable(ctx, request.CalculatorID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	changes := convertAll(content.ListChanges(definition.RuleTable, table), func(change content.Change) openapi.RuleTableChange {
		return openapi.RuleTableChange{Field: change.Field, Before: change.Before, After: change.After}
	})
	return openapi.CheckRuleTable200JSONResponse{BaseVersion: definition.Version, RuleTable: table, Changes: changes}, nil
}

func (s *server) PublishRuleTable(ctx context.Context, request openapi.PublishRuleTableRequestObject) (openapi.PublishRuleTableResponseObject, error) {
	definition, table, err := s.parseRuleTable(ctx, request.CalculatorID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	definition.Version, definition.RuleTable = request.Body.BaseVersion, table
	definition.SourceNote = cmp.Or(request.Body.SourceNote, definition.SourceNote)
	err = s.runAudited(ctx, openapi.AuditActionPublishRuleTable, definition.ID, func(tx *store.Store) error {
		return tx.PublishCalculatorDef(ctx, &definition)
	})
	return openapi.PublishRuleTable200JSONResponse(newCalculatorDefResponse(definition)), err
}

// parseRuleTable returns the published definition of calculatorID and the valid table in text.
func (s *server) parseRuleTable(ctx context.Context, calculatorID, text string) (model.CalculatorDef, map[string]any, error) {
	definition, err := store.FindDocument[model.CalculatorDef](ctx, s.Store, calculatorID)
	if err != nil {
		return definition, nil, err
	}
	table, err := content.ParseRuleTable(text, definition)
	return definition, table, err
}

func newCalculatorDefResponse(definition model.CalculatorDef) openapi.CalculatorDef {
	return openapi.CalculatorDef{
		ID:              definition.ID,
		Name:            definition.Name,
		Summary:         definition.Summary,
		Aliases:         definition.Aliases,
		Version:         definition.Version,
		SourceNote:      definition.SourceNote,
		Details:         definition.Details,
		InputsSchema:    definition.InputsSchema,
		RuleTable:       definition.RuleTable,
		RuleTableSchema: definition.RuleTableSchema,
	}
}
