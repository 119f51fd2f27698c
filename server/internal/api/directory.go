package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) ListDirectoryEntries(ctx context.Context, request openapi.ListDirectoryEntriesRequestObject) (openapi.ListDirectoryEntriesResponseObject, error) {
	filter := request.Params
	page, err := s.Store.ListDirectoryEntries(ctx, string(filter.Specialty), filter.Region, filter.Cursor)
	items := convertAll(page.Items, newDirectoryEntryResponse)
	return openapi.ListDirectoryEntries200JSONResponse{Items: items, Cursor: page.Cursor, HasMore: page.HasMore}, err
}

func (s *server) GetOwnDirectoryEntry(ctx context.Context, _ openapi.GetOwnDirectoryEntryRequestObject) (openapi.GetOwnDirectoryEntryResponseObject, error) {
	entry, err := s.Store.FindDirectoryEntry(ctx, getUser(ctx).ID)
	return openapi.GetOwnDirectoryEntry200JSONResponse(newDirectoryEntryResponse(entry)), err
}

func (s *server) SaveDirectoryEntry(ctx context.Context, request openapi.SaveDirectoryEntryRequestObject) (openapi.SaveDirectoryEntryResponseObject, error) {
	contactURL, err := model.NormalizeContactURL(request.Body.ContactURL)
	if err != nil {
		return nil, err
	}
	if err := s.checkCanSubmit(ctx, "directory entry", s.Settings.RateLimits.Submissions); err != nil {
		return nil, err
	}
	entry, err := s.Store.SaveDirectoryEntry(ctx, getUser(ctx).ID, model.Listing{
		Name:       model.CollapseWhitespace(request.Body.Name),
		Specialty:  string(request.Body.Specialty),
		Region:     model.CollapseWhitespace(request.Body.Region),
		ContactURL: contactURL,
	})
	return openapi.SaveDirectoryEntry200JSONResponse(newDirectoryEntryResponse(entry)), err
}

func (s *server) WithdrawDirectoryEntry(ctx context.Context, _ openapi.WithdrawDirectoryEntryRequestObject) (openapi.WithdrawDirectoryEntryResponseObject, error) {
	return openapi.WithdrawDirectoryEntry204Response{}, s.Store.DeleteDirectoryEntry(ctx, getUser(ctx).ID)
}

func (s *server) ListPendingDirectoryEntries(ctx context.Context, _ openapi.ListPendingDirectoryEntriesRequestObject) (openapi.ListPendingDirectoryEntriesResponseObject, error) {
	entries, err := s.Store.ListPendingDirectoryEntries(ctx)
	return openapi.ListPendingDirectoryEntries200JSONResponse{Items: convertAll(entries, newDirectoryEntryResponse)}, err
}

func (s *server) DecideDirectoryEntry(ctx context.Context, request openapi.DecideDirectoryEntryRequestObject) (openapi.DecideDirectoryEntryResponseObject, error) {
	state := model.DirectoryState(request.Body.State)
	// Every member can read a listed entry, so only a removed one keeps the note to its owner.
	action, note := openapi.AuditActionListDirectoryEntry, ""
	if state == model.DirectoryRemoved {
		action, note = openapi.AuditActionRemoveDirectoryEntry, request.Body.Note
	}
	return openapi.DecideDirectoryEntry204Response{}, s.runAudited(ctx, action, request.ID.String(), func(tx *store.Store) error {
		return tx.DecideDirectoryEntry(ctx, request.ID, request.Body.Version, state, note)
	})
}

func newDirectoryEntryResponse(entry model.DirectoryEntry) openapi.DirectoryEntry {
	return openapi.DirectoryEntry{
		ID:         entry.ID,
		Name:       entry.Name,
		Specialty:  openapi.Specialty(entry.Specialty),
		Region:     entry.Region,
		ContactURL: entry.ContactURL,
		State:      openapi.DirectoryEntryState(entry.State),
		EditorNote: entry.EditorNote,
		Version:    entry.Version,
		UpdatedAt:  entry.UpdatedAt,
	}
}
