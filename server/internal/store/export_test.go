package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"canthus/internal/model"
)

type countingLogger struct {
	logger.Interface
	queryCount int
}

func (l *countingLogger) Trace(context.Context, time.Time, func() (string, int64), error) {
	l.queryCount++
}

// CountQueries returns the number of statements that action runs on the store that it is given.
func (s *Store) CountQueries(action func(*Store)) int {
	counter := &countingLogger{Interface: logger.Discard}
	counted := *s
	counted.db = s.db.Session(&gorm.Session{Logger: counter})
	action(&counted)
	return counter.queryCount
}

// ListDocuments returns every row of T's collection, tombstones included, in order of id.
func ListDocuments[T model.Document](ctx context.Context, w *ReferenceWriter) ([]Stored[T], error) {
	return findRows[Stored[T]](selectDocuments[T](ctx, w.tx).Order("id"))
}
