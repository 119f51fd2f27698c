package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

// runAudited runs change in a transaction that also records that the request's editor did action to targetID.
func (s *server) runAudited(ctx context.Context, action openapi.AuditAction, targetID string, change func(tx *store.Store) error) error {
	return s.Store.RunAudited(ctx, model.AuditEntry{EditorID: getUser(ctx).ID, Action: string(action), TargetID: targetID}, change)
}

func (s *server) ListAuditEntries(ctx context.Context, request openapi.ListAuditEntriesRequestObject) (openapi.ListAuditEntriesResponseObject, error) {
	page, err := s.Store.ListAuditEntries(ctx, request.Params.Cursor)
	items := convertAll(page.Items, newAuditEntryResponse)
	return openapi.ListAuditEntries200JSONResponse{Items: items, Cursor: page.Cursor, HasMore: page.HasMore}, err
}

func newAuditEntryResponse(entry model.AuditEntry) openapi.AuditEntry {
	return openapi.AuditEntry{
		ID:         entry.ID,
		Editor:     newMemberResponse(model.NewMember(entry.Editor)),
		Action:     openapi.AuditAction(entry.Action),
		TargetID:   entry.TargetID,
		TargetName: entry.TargetName,
		CreatedAt:  entry.CreatedAt,
	}
}

// recordUpload adds an audit entry for a file, which has no row of its own.
func (s *server) recordUpload(ctx context.Context, action openapi.AuditAction, key string) error {
	return s.runAudited(ctx, action, key, func(*store.Store) error { return nil })
}
