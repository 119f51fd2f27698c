package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func setRequiredVariables(t *testing.T) {
	t.Setenv("SMTP_HOST", "mail.example.com")
	t.Setenv("SMTP_FROM", "canthus@example.com")
	t.Setenv("PUBLIC_URL", "https://canthus.example.com")
	t.Setenv("TOKEN_SECRET", strings.Repeat("s", minTokenSecretLength))
}

func TestLoadServer_DefaultsToEncryptedMailAndNoProxy(t *testing.T) {
	setRequiredVariables(t)

	settings, err := LoadServer()

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTP.TLS)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadServer_NamesTheInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"TOKEN_SECRET=", "TOKEN_SECRET=short", "TOKEN_LIFETIME=0", "PUBLIC_URL=example.com", "PUBLIC_URL=https:example.com", "SMTP_HOST=",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			setRequiredVariables(t)
			t.Setenv(name, value)

			_, err := LoadServer()

			assert.ErrorContains(t, err, name)
		})
	}
}
