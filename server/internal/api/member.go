package api

import (
	"canthus/internal/model"
	"canthus/internal/openapi"
)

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
