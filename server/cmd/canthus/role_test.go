package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
)

func TestGrantEditor_IgnoresLetterCase(t *testing.T) {
	database := configureStorage(t)
	user, err := database.FindOrCreateUser(t.Context(), "staff@example.com", model.Profile{})
	require.NoError(t, err)

	captureOutput(t, "grant-editor", "Staff@Example.com")

	user, err = database.FindUser(t.Context(), user.ID)
	require.NoError(t, err)
	assert.Equal(t, model.RoleEditor, user.Role)
}

func TestGrantEditor_ReportsAnUnknownEmail(t *testing.T) {
	configureStorage(t)

	err := runCommand(t.Context(), []string{"grant-editor", "staff@example.com"}, io.Discard)

	assert.ErrorContains(t, err, "no account has the email")
}
