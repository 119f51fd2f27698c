package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) ListBlockedMembers(ctx context.Context, _ openapi.ListBlockedMembersRequestObject) (openapi.ListBlockedMembersResponseObject, error) {
	users, err := s.Store.ListBlockedUsers(ctx, getUser(ctx).ID)
	return openapi.ListBlockedMembers200JSONResponse(newMemberListResponse(users)), err
}

func (s *server) BlockMember(ctx context.Context, request openapi.BlockMemberRequestObject) (openapi.BlockMemberResponseObject, error) {
	if request.ID == getUser(ctx).ID {
		return nil, model.ErrCannotBlockSelf
	}
	return openapi.BlockMember204Response{}, s.Store.BlockUser(ctx, getUser(ctx).ID, request.ID)
}

func (s *server) UnblockMember(ctx context.Context, request openapi.UnblockMemberRequestObject) (openapi.UnblockMemberResponseObject, error) {
	return openapi.UnblockMember204Response{}, s.Store.UnblockUser(ctx, getUser(ctx).ID, request.ID)
}
