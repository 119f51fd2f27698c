package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) LockThread(ctx context.Context, request openapi.LockThreadRequestObject) (openapi.LockThreadResponseObject, error) {
	err := s.runAudited(ctx, openapi.AuditActionLockThread, request.ID.String(), func(tx *store.Store) error {
		return tx.SetThreadLocked(ctx, request.ID, true)
	})
	return openapi.LockThread204Response{}, err
}

func (s *server) UnlockThread(ctx context.Context, request openapi.UnlockThreadRequestObject) (openapi.UnlockThreadResponseObject, error) {
	err := s.runAudited(ctx, openapi.AuditActionUnlockThread, request.ID.String(), func(tx *store.Store) error {
		return tx.SetThreadLocked(ctx, request.ID, false)
	})
	return openapi.UnlockThread204Response{}, err
}

func (s *server) ListSuspendedMembers(ctx context.Context, _ openapi.ListSuspendedMembersRequestObject) (openapi.ListSuspendedMembersResponseObject, error) {
	users, err := s.Store.ListSuspendedUsers(ctx)
	return openapi.ListSuspendedMembers200JSONResponse(newMemberListResponse(users)), err
}

func (s *server) SuspendMember(ctx context.Context, request openapi.SuspendMemberRequestObject) (openapi.SuspendMemberResponseObject, error) {
	member, err := s.Store.FindUser(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if member.Role == model.RoleEditor {
		return nil, model.ErrCannotSuspendEditor
	}
	err = s.runAudited(ctx, openapi.AuditActionSuspendMember, request.ID.String(), func(tx *store.Store) error {
		return tx.SetSuspended(ctx, request.ID, true)
	})
	return openapi.SuspendMember204Response{}, err
}

func (s *server) ReinstateMember(ctx context.Context, request openapi.ReinstateMemberRequestObject) (openapi.ReinstateMemberResponseObject, error) {
	err := s.runAudited(ctx, openapi.AuditActionReinstateMember, request.ID.String(), func(tx *store.Store) error {
		return tx.SetSuspended(ctx, request.ID, false)
	})
	return openapi.ReinstateMember204Response{}, err
}
