package api

import (
	"context"

	"github.com/google/uuid"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/privacy"
)

func (s *server) ListPosts(ctx context.Context, request openapi.ListPostsRequestObject) (openapi.ListPostsResponseObject, error) {
	page, err := s.Store.ListPosts(ctx, getOptionalUserID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListPosts200JSONResponse(newPostPageResponse(page)), err
}

func (s *server) ListPostChanges(ctx context.Context, request openapi.ListPostChangesRequestObject) (openapi.ListPostChangesResponseObject, error) {
	page, err := s.Store.ListPostChanges(ctx, getOptionalUserID(ctx), request.Params.Since)
	return openapi.ListPostChanges200JSONResponse(newPostPageResponse(page)), err
}

func (s *server) CreatePost(ctx context.Context, request openapi.CreatePostRequestObject) (openapi.CreatePostResponseObject, error) {
	body := request.Body
	draft := model.PostDraft{ID: body.ID, AuthorID: getUser(ctx).ID, Body: body.Body, ImageKey: body.ImageKey}
	if err := s.checkNewPost(ctx, request.ID, draft); err != nil {
		return nil, err
	}
	if err := s.Store.CreateReply(ctx, request.ID, draft); err != nil {
		return nil, err
	}
	post, err := s.Store.FindPost(ctx, draft.ID)
	return openapi.CreatePost201JSONResponse(newPostResponse(post)), err
}

func (s *server) UpdatePost(ctx context.Context, request openapi.UpdatePostRequestObject) (openapi.UpdatePostResponseObject, error) {
	body := request.Body
	draft := model.PostDraft{ID: request.ID, AuthorID: getUser(ctx).ID, Title: body.Title, Body: body.Body, ImageKey: body.ImageKey}
	if err := s.checkDraft(ctx, draft); err != nil {
		return nil, err
	}
	if err := s.Store.UpdatePost(ctx, draft); err != nil {
		return nil, err
	}
	post, err := s.Store.FindPost(ctx, draft.ID)
	return openapi.UpdatePost200JSONResponse(newPostResponse(post)), err
}

func (s *server) DeletePost(ctx context.Context, request openapi.DeletePostRequestObject) (openapi.DeletePostResponseObject, error) {
	return openapi.DeletePost204Response{}, s.Store.DeletePost(ctx, getUser(ctx).ID, request.ID)
}

// checkNewPost passes a draft that is already saved, so that a retry after a lost response cannot be refused.
func (s *server) checkNewPost(ctx context.Context, threadID uuid.UUID, draft model.PostDraft) error {
	if isCreated, err := s.Store.HasCreatedPost(ctx, threadID, draft); isCreated || err != nil {
		return err
	}
	return s.checkDraft(ctx, draft)
}

func (s *server) checkDraft(ctx context.Context, draft model.PostDraft) error {
	if err := getUser(ctx).CheckCanPost(); err != nil {
		return err
	}
	if draft.Title != nil {
		if err := privacy.CheckText("title", *draft.Title); err != nil {
			return err
		}
	}
	if err := privacy.CheckText("body", draft.Body); err != nil {
		return err
	}
	return s.limitRateByUser(ctx, "post", s.Settings.RateLimits.Posts)
}

func newPostPageResponse(page model.Page[model.PostView]) openapi.PostPage {
	return openapi.PostPage{Items: convertAll(page.Items, newPostResponse), Cursor: page.Cursor, HasMore: page.HasMore}
}

// newPostResponse leaves out the text and image of a post that is not visible.
func newPostResponse(post model.PostView) openapi.Post {
	if post.State != model.PostVisible {
		post.Body, post.Image = "", nil
	}
	return newUnredactedPostResponse(post)
}

func newUnredactedPostResponse(post model.PostView) openapi.Post {
	response := openapi.Post{
		ID:        post.ID,
		ThreadID:  post.ThreadID,
		ForumID:   post.ForumID,
		Position:  post.Position,
		Revision:  post.Revision,
		State:     openapi.PostState(post.State),
		Author:    newMemberResponse(post.Author),
		Body:      post.Body,
		CreatedAt: post.CreatedAt,
		EditedAt:  post.EditedAt,
	}
	if post.Image != nil {
		response.Image = new(newImageResponse(*post.Image))
	}
	return response
}
