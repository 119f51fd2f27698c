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

// ListLiveRows returns the rows of T's collection that are not deleted, in order of id.
func ListLiveRows[T model.Document](ctx context.Context, s *Store) ([]Stored[T], error) {
	return findRows[Stored[T]](selectDocuments[T](ctx, s).Where("NOT is_deleted").Order("id"))
}
