package main

import (
	"context"
	"errors"
	"fmt"

	"canthus/internal/model"
)

var (
	grantEditorCommand  = newRoleCommand("grant-editor", "Make an existing account an editor", model.RoleEditor)
	revokeEditorCommand = newRoleCommand("revoke-editor", "Make an editor an ordinary user", model.RoleUser)
)

func newRoleCommand(name, summary string, role model.Role) command {
	run := func(ctx context.Context, env environment, arguments []string) error {
		if len(arguments) != 1 {
			return errUsage
		}
		return setRole(ctx, env, arguments[0], role)
	}
	return command{name: name, arguments: "EMAIL", summary: summary, run: run}
}

func setRole(ctx context.Context, env environment, typedEmail string, role model.Role) error {
	email, err := model.NormalizeEmail(typedEmail)
	if err != nil {
		return fmt.Errorf("%q is not an email address", typedEmail)
	}
	user, err := env.store.FindUserByEmail(ctx, email)
	if errors.Is(err, model.ErrNotFound) {
		return fmt.Errorf("no account has the email %q; create it in the app first", email)
	}
	if err != nil {
		return err
	}
	if err := env.store.SetRole(ctx, user.ID, role); err != nil {
		return err
	}
	fmt.Fprintf(env.output, "%s has the role %s\n", email, role)
	return nil
}
