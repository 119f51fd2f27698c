package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

// placeholderTitles replace the title of a thread whose opening post is not served: it can identify a patient too.
var placeholderTitles = map[model.PostState]string{
	model.PostHidden:  "Hidden thread",
	model.PostDeleted: "Deleted thread",
	model.PostBlocked: "Thread by a blocked member",
}

func (s *server) ListThreads(ctx context.Context, request openapi.ListThreadsRequestObject) (openapi.ListThreadsResponseObject, error) {
	page, err := s.Store.ListThreads(ctx, getOptionalUserID(ctx), request.ForumID, request.Params.Cursor)
	return openapi.ListThreads200JSONResponse(newThreadPageResponse(page)), err
}

func (s *server) GetThread(ctx context.Context, request openapi.GetThreadRequestObject) (openapi.GetThreadResponseObject, error) {
	thread, err := s.Store.FindThread(ctx, getOptionalUserID(ctx), request.ID)
	return openapi.GetThread200JSONResponse(newThreadResponse(thread)), err
}

func (s *server) CreateThread(ctx context.Context, request openapi.CreateThreadRequestObject) (openapi.CreateThreadResponseObject, error) {
	body := request.Body
	draft := model.PostDraft{ID: body.ID, AuthorID: getUser(ctx).ID, Title: &body.Title, Body: body.Body, ImageKey: body.ImageKey}
	if err := s.checkNewPost(ctx, draft.ID, draft); err != nil {
		return nil, err
	}
	if err := s.Store.CreateThread(ctx, request.ForumID, draft); err != nil {
		return nil, err
	}
	thread, err := s.Store.FindThread(ctx, &draft.AuthorID, draft.ID)
	return openapi.CreateThread201JSONResponse(newThreadResponse(thread)), err
}

func newThreadPageResponse(page model.Page[model.ThreadView]) openapi.ThreadPage {
	return openapi.ThreadPage{Items: convertAll(page.Items, newThreadResponse), Cursor: page.Cursor, HasMore: page.HasMore}
}

func newThreadResponse(thread model.ThreadView) openapi.Thread {
	if thread.State != model.PostVisible {
		thread.Title, thread.Excerpt = placeholderTitles[thread.State], ""
	}
	return openapi.Thread{
		ID:          thread.ID,
		ForumID:     thread.ForumID,
		Title:       thread.Title,
		Excerpt:     thread.Excerpt,
		State:       openapi.PostState(thread.State),
		Author:      newMemberResponse(thread.Author),
		ReplyCount:  thread.ReplyCount,
		Locked:      thread.IsLocked,
		IsFollowed:  thread.IsFollowed,
		UnreadCount: thread.UnreadCount,
		CreatedAt:   thread.CreatedAt,
		LastPostAt:  thread.LastPostAt,
	}
}
