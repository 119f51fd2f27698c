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

// PutDocuments inserts or replaces documents, whose ids must be distinct, and returns the number that changed.
// An identical document changes its source but keeps its revision, so clients do not download it again.
func PutDocuments[T model.Document](ctx context.Context, w *ReferenceWriter, documents []T) (int, error) {
	storedRows, err := findRows[model.ReferenceRow](selectDocuments[T](ctx, w.tx).Select("id", "checksum", "source").Where("NOT is_deleted"))
	if err != nil {
		return 0, err
	}
	storedByID := make(map[string]*model.ReferenceRow, len(storedRows))
	for index, row := range storedRows {
		storedByID[row.ID] = &storedRows[index]
	}

	var changedRows []model.ReferenceRow
	var reattributedIDs []string
	for _, document := range documents {
		row, err := encodeDocument(document)
		if err != nil {
			return 0, err
		}
		switch stored := storedByID[row.ID]; {
		case stored == nil, !bytes.Equal(stored.Checksum, row.Checksum):
			changedRows = append(changedRows, row)
		case stored.Source != w.source:
			reattributedIDs = append(reattributedIDs, row.ID)
		}
	}
	for batch := range slices.Chunk(reattributedIDs, writeBatchSize) {
		if err := selectDocuments[T](ctx, w.tx).Where("id IN ?", batch).Update("source", w.source).Error; err != nil {
			return 0, err
		}
	}
	for batch := range slices.Chunk(changedRows, writeBatchSize) {
		if err := w.saveRows(ctx, batch); err != nil {
			return 0, err
		}
	}
	return len(changedRows), nil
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

func encodeDocument(document model.Document) (model.ReferenceRow, error) {
	encoded, err := json.Marshal(document)
	if err != nil {
		return model.ReferenceRow{}, fmt.Errorf("encode %s %q: %w", document.Collection(), document.DocumentID(), err)
	}
	checksum := sha256.Sum256(encoded)
	return model.ReferenceRow{
		Collection: document.Collection(),
		ID:         document.DocumentID(),
		Document:   encoded,
		Checksum:   checksum[:],
		ByteCount:  len(encoded),
	}, nil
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
