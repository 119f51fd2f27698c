package store

import (
	"context"

	"github.com/google/uuid"

	"canthus/internal/model"
)

// FindUser returns the user with id, or model.ErrNotFound.
func (s *Store) FindUser(ctx context.Context, id uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.query(ctx).Where("id = ?", id))
}

// FindUserByEmail returns the user with the normalized email, or model.ErrNotFound.
func (s *Store) FindUserByEmail(ctx context.Context, email string) (model.User, error) {
	return takeRow[model.User](s.query(ctx).Where("email = ?", email))
}

// FindOrCreateUser returns the user with the normalized email, and creates one with profile if none exists.
func (s *Store) FindOrCreateUser(ctx context.Context, email string, profile model.Profile) (model.User, error) {
	user := model.User{ID: uuid.New(), Email: email, Profile: profile, Role: model.RoleUser}
	if err := s.query(ctx).Clauses(ignoreConflict).Create(&user).Error; err != nil {
		return model.User{}, err
	}
	return s.FindUserByEmail(ctx, email)
}

// UpdateProfile replaces the profile of the user with id.
func (s *Store) UpdateProfile(ctx context.Context, id uuid.UUID, profile model.Profile) error {
	return s.updateUser(ctx, id, map[string]any{
		"display_name": profile.DisplayName,
		"profession":   profile.Profession,
		"country":      profile.Country,
	})
}

// SetRole changes the role of the user with id.
func (s *Store) SetRole(ctx context.Context, id uuid.UUID, role model.Role) error {
	return s.updateUser(ctx, id, map[string]any{"role": role})
}

// DeleteUser erases the user with id. Foreign keys erase or anonymize every row that refers to the user.
func (s *Store) DeleteUser(ctx context.Context, id uuid.UUID) error {
	return s.writeForums(ctx, func(tx *Store) error {
		if err := tx.advancePostRevisions(ctx, id); err != nil {
			return err
		}
		if err := tx.query(ctx).Delete(&model.User{}, "id = ?", id).Error; err != nil {
			return err
		}
		return tx.publishEvent(ctx, model.Event{Type: model.EventUserDeleted, UserID: id})
	})
}

// AcceptRules records that the user with id has accepted the community rules.
func (s *Store) AcceptRules(ctx context.Context, id uuid.UUID) error {
	return s.updateUser(ctx, id, map[string]any{"has_accepted_rules": true})
}

// SetSuspended suspends or reinstates the user with id.
func (s *Store) SetSuspended(ctx context.Context, id uuid.UUID, isSuspended bool) error {
	return s.updateUser(ctx, id, map[string]any{"is_suspended": isSuspended})
}

// ListSuspendedUsers returns the suspended users in order of name.
func (s *Store) ListSuspendedUsers(ctx context.Context) ([]model.User, error) {
	return findRows[model.User](s.query(ctx).Where("is_suspended").Order("lower(display_name)"))
}

func (s *Store) updateUser(ctx context.Context, id uuid.UUID, columns map[string]any) error {
	return requireAffectedRow(s.query(ctx).Model(&model.User{}).Where("id = ?", id).Updates(columns))
}

// lockUser makes other transactions that lock the user with id wait until this one ends.
func (s *Store) lockUser(ctx context.Context, id uuid.UUID) error {
	_, err := takeRow[model.User](s.query(ctx).Clauses(lockRows).Where("id = ?", id))
	return err
}
