package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) AcceptRules(ctx context.Context, _ openapi.AcceptRulesRequestObject) (openapi.AcceptRulesResponseObject, error) {
	user := getUser(ctx)
	user.HasAcceptedRules = true
	return openapi.AcceptRules200JSONResponse(newUserResponse(user)), s.Store.AcceptRules(ctx, user.ID)
}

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

// checkCanSubmit guards an action that adds to an editor's queue.
func (s *server) checkCanSubmit(ctx context.Context, action string, hourlyLimit int) error {
	if getUser(ctx).IsSuspended {
		return model.ErrSuspended
	}
	return s.limitRateByUser(ctx, action, hourlyLimit)
}

func newMemberListResponse(users []model.User) openapi.MemberList {
	return openapi.MemberList{Items: convertAll(users, func(user model.User) openapi.Member {
		return newMemberResponse(model.NewMember(&user))
	})}
}

func newMemberResponse(member model.Member) openapi.Member {
	if member.UserID == nil {
		return openapi.Member{DisplayName: model.FormerMemberName}
	}
	return openapi.Member{
		ID:          member.UserID,
		DisplayName: member.DisplayName,
		Profession:  &member.Profession,
		IsEditor:    member.Role == model.RoleEditor,
	}
}
