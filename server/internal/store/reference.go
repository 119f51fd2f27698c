package store

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"canthus/internal/model"
)

const (
	referenceCounter = "reference"
	// writeBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
	writeBatchSize = 2000
)

// referenceBatch identifies the revisions after the previous batch's, up to LastRevision.
type referenceBatch struct {
	LastRevision int64
	ID           uuid.UUID
}

// Stored is a document with the state of its row.
type Stored[T model.Document] struct {
	Document  T `gorm:"serializer:json"`
	Source    model.Source
	IsDeleted bool
}

// ReferenceWriter changes reference rows inside WriteReference.
type ReferenceWriter struct {
	tx     *Store
	source model.Source
}

// WriteReference runs write in one transaction that excludes every other writer of reference rows.
// The rows that it puts or deletes are attributed to source.
func (s *Store) WriteReference(ctx context.Context, source model.Source, write func(*ReferenceWriter) error) error {
	return s.transactWithCounter(ctx, referenceCounter, func(tx *Store) error {
		return write(&ReferenceWriter{tx: tx, source: source})
	})
}

// ListDocuments returns every row of T's collection, tombstones included, in order of id.
func ListDocuments[T model.Document](ctx context.Context, w *ReferenceWriter) ([]Stored[T], error) {
	return findRows[Stored[T]](selectDocuments[T](ctx, w.tx).Order("id"))
}

// PutDocuments inserts or replaces documents, whose ids must be distinct, and returns the number that changed.
// An identical document changes its source but keeps its revision, so clients do not download it again.
func PutDocuments[T model.Document](ctx context.Context, w *ReferenceWriter, documents []T) (int, error) {
	changedCount := 0
	for batch := range slices.Chunk(documents, writeBatchSize) {
		rows := make([]model.ReferenceRow, len(batch))
		for index, document := range batch {
			encoded, err := json.Marshal(document)
			if err != nil {
				return 0, fmt.Errorf("encode %s %q: %w", document.Collection(), document.DocumentID(), err)
			}
			checksum := sha256.Sum256(encoded)
			rows[index] = model.ReferenceRow{
				Collection: document.Collection(),
				ID:         document.DocumentID(),
				Document:   encoded,
				Checksum:   checksum[:],
				ByteCount:  len(encoded),
			}
		}
		changedRows, err := w.claimRows(ctx, rows)
		if err != nil {
			return 0, err
		}
		if err := w.saveRows(ctx, changedRows); err != nil {
			return 0, err
		}
		changedCount += len(changedRows)
	}
	return changedCount, nil
}

// DeleteDocuments turns the rows of T's collection with ids into tombstones, and returns the number that changed.
func DeleteDocuments[T model.Document](ctx context.Context, w *ReferenceWriter, ids []string) (int, error) {
	deletedCount := 0
	for batch := range slices.Chunk(ids, writeBatchSize) {
		rows, err := findRows[model.ReferenceRow](selectDocuments[T](ctx, w.tx).Where("id IN ? AND NOT is_deleted", batch))
		if err != nil {
			return 0, err
		}
		for index := range rows {
			rows[index].IsDeleted = true
		}
		if err := w.saveRows(ctx, rows); err != nil {
			return 0, err
		}
		deletedCount += len(rows)
	}
	return deletedCount, nil
}

// claimRows attributes the stored counterparts of rows, which share a collection, to the writer's source.
// It returns the rows that are new or differ from their counterpart.
func (w *ReferenceWriter) claimRows(ctx context.Context, rows []model.ReferenceRow) ([]model.ReferenceRow, error) {
	ids := make([]string, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	counterparts := w.tx.query(ctx).Model(&model.ReferenceRow{}).
		Where("collection = ? AND id IN ? AND NOT is_deleted", rows[0].Collection, ids).Session(&gorm.Session{})
	if err := counterparts.Where("source <> ?", w.source).Update("source", w.source).Error; err != nil {
		return nil, err
	}
	storedRows, err := findRows[model.ReferenceRow](counterparts.Select("id", "checksum"))
	if err != nil {
		return nil, err
	}
	checksumByID := make(map[string][]byte, len(storedRows))
	for _, row := range storedRows {
		checksumByID[row.ID] = row.Checksum
	}
	return slices.DeleteFunc(rows, func(row model.ReferenceRow) bool {
		return bytes.Equal(row.Checksum, checksumByID[row.ID])
	}), nil
}

// saveRows stores rows under consecutive new revisions.
func (w *ReferenceWriter) saveRows(ctx context.Context, rows []model.ReferenceRow) error {
	if len(rows) == 0 {
		return nil
	}
	lastRevision, err := w.tx.advanceRevision(ctx, referenceCounter, len(rows))
	if err != nil {
		return err
	}
	firstRevision := lastRevision - int64(len(rows)) + 1
	for index := range rows {
		rows[index].Revision = firstRevision + int64(index)
		rows[index].Source = w.source
	}
	if err := w.tx.query(ctx).Clauses(replaceConflict).Create(rows).Error; err != nil {
		return err
	}
	return w.tx.query(ctx).Create(&referenceBatch{LastRevision: lastRevision, ID: uuid.New()}).Error
}

func selectDocuments[T model.Document](ctx context.Context, s *Store) *gorm.DB {
	var document T
	return s.query(ctx).Table("reference_rows").Where("collection = ?", document.Collection())
}

// FindDocument returns the document with id, or model.ErrNotFound if it is unknown or deleted.
func FindDocument[T model.Document](ctx context.Context, s *Store, id string) (T, error) {
	row, err := takeRow[Stored[T]](selectDocuments[T](ctx, s).Where("id = ? AND NOT is_deleted", id))
	return row.Document, err
}
