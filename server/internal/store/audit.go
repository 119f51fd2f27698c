package store

import (
	"context"

	"canthus/internal/model"
)

const auditPageSize = 50

// auditColumns reads each name from its own table, so that the log keeps no name of a deleted account.
const auditColumns = `*, coalesce(CASE
	WHEN action IN ('acceptContribution', 'publishItem', 'withdrawItem', 'reviewItem', 'restoreItem') THEN
		(SELECT document->>'title' FROM reference_rows WHERE collection = 'contentItems' AND id = target_id)
	WHEN action = 'publishRuleTable' THEN
		(SELECT document->>'name' FROM reference_rows WHERE collection = 'calculatorDefs' AND id = target_id)
	WHEN action = 'rejectContribution' THEN (SELECT title FROM contributions WHERE id = target_id::uuid)
	WHEN action IN ('upholdReports', 'dismissReports', 'lockThread', 'unlockThread') THEN
		(SELECT title FROM posts JOIN threads ON threads.id = posts.thread_id JOIN posts opening ON opening.id = threads.id
		WHERE posts.id = target_id::uuid AND opening.state = 'visible')
	WHEN action IN ('suspendMember', 'reinstateMember') THEN (SELECT display_name FROM users WHERE id = target_id::uuid)
	WHEN action IN ('listDirectoryEntry', 'removeDirectoryEntry') THEN
		(SELECT name FROM directory_entries WHERE id = target_id::uuid)
	WHEN action IN ('createFeed', 'updateFeed') THEN (SELECT title FROM feeds WHERE id = target_id)
	WHEN action IN ('addMediaItem', 'removeMediaItem') THEN (SELECT title FROM media_items WHERE id = target_id)
END, '') AS target_name`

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
	query := s.query(ctx).Select(auditColumns).Preload("Editor").Order("id DESC")
	if cursor != "" {
		query = query.Where("id < ?", lastID)
	}
	return findPage(findRows, query, auditPageSize, cursor, func(entry model.AuditEntry) string { return formatNumericCursor(entry.ID) })
}
