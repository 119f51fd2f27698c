package store

import (
	"context"
	"reflect"

	"canthus/internal/model"
)

// PublishCalculatorDef stores edited under the next version number. edited.Version must be the published version.
func (s *Store) PublishCalculatorDef(ctx context.Context, edited *model.CalculatorDef) error {
	return s.WriteReference(ctx, model.SourceEditor, func(w *ReferenceWriter) error {
		switch published, err := FindDocument[model.CalculatorDef](ctx, w.tx, edited.ID); {
		case err != nil:
			return err
		case published.Version != edited.Version:
			return model.ErrVersionConflict
		case reflect.DeepEqual(published, *edited):
			return model.ErrNoChanges
		}
		edited.Version++
		_, err := PutDocuments(ctx, w, []model.CalculatorDef{*edited})
		return err
	})
}
