package store

import (
	"context"

	"canthus/internal/model"
)

const auditPageSize = 50

// RunAudited runs action and records entry in one transaction, so neither is stored without the other.
func (s *Store) RunAudited(ctx context.Context, entry model.AuditEntry, action func(tx *Store) error) error {
	return s.Transact(ctx, func(tx *Store) error {
		if err := action(tx); err != nil {
			return err
		}
		return tx.query(ctx).Create(&entry).Error
	})
}

// ListAuditEntries returns a page of the audit log, newest first.
func (s *Store) ListAuditEntries(ctx context.Context, cursor string) (model.Page[model.AuditEntry], error) {
	lastID, err := parseNumericCursor(cursor)
	if err != nil {
		return model.Page[model.AuditEntry]{}, err
	}
	query := s.query(ctx).Preload("Editor").Order("id DESC")
	if cursor != "" {
		query = query.Where("id < ?", lastID)
	}
	return findPage(query, auditPageSize, cursor, func(entry model.AuditEntry) string { return formatNumericCursor(entry.ID) })
}
