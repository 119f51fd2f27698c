package api

import (
	"bytes"
	"context"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"canthus/internal/auth"
	"canthus/internal/config"
	"canthus/internal/feed"
	"canthus/internal/hub"
	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

func TestMain(m *testing.M) {
	storetest.RunTests(m)
}

// fakeMailer records the last code for each email, or fails with err.
type fakeMailer struct {
	codes sync.Map
	err   error
}

func (m *fakeMailer) SendSignInCode(_ context.Context, email, code string) error {
	m.codes.Store(email, code)
	return m.err
}

// testServer is the API on an empty database. Its embedded client sends requests without a token.
type testServer struct {
	Dependencies
	testClient
	clock          *storetest.Clock
	mailer         *fakeMailer
	log            *bytes.Buffer
	mediaDirectory string
}

// newTestServer uses the default settings, except for those that the test has put in the environment.
func newTestServer(t *testing.T) *testServer {
	t.Helper()
	database, clock := storetest.OpenStore(t)
	return newTestServerOn(t, database, clock)
}

func newTestServerOn(t *testing.T, database *store.Store, clock *storetest.Clock) *testServer {
	t.Helper()
	t.Setenv("SMTP_HOST", "mail.invalid")
	t.Setenv("SMTP_FROM", "canthus@example.com")
	t.Setenv("PUBLIC_URL", "https://canthus.example.com")
	t.Setenv("TOKEN_SECRET", strings.Repeat("s", 32))
	t.Setenv("FEED_ALLOWED_NETWORKS", "127.0.0.1/32")
	settings, err := config.LoadServer()
	require.NoError(t, err)
	server := &testServer{clock: clock, mailer: &fakeMailer{}, log: &bytes.Buffer{}, mediaDirectory: t.TempDir()}
	storage, err := media.OpenStorage(server.mediaDirectory)
	require.NoError(t, err)
	server.Dependencies = Dependencies{
		Settings: settings,
		Store:    database,
		Storage:  storage,
		Mailer:   server.mailer,
		Hub:      hub.New(),
		Feeds:    feed.NewRefresher(settings.Feeds, database, clock.Now),
		Logger:   slog.New(slog.NewJSONHandler(server.log, nil)),
		Now:      clock.Now,
	}
	handler, err := NewHandler(server.Dependencies)
	require.NoError(t, err)
	server.testClient = testClient{t: t, handler: handler}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(server.log)
		}
	})
	return server
}

// createUser returns a client that is signed in to a new account with the email <name>@example.com.
func (s *testServer) createUser(name string) testClient {
	s.t.Helper()
	profile := model.Profile{DisplayName: name, Profession: "optometrist", Country: "US"}
	user, err := s.Store.FindOrCreateUser(s.t.Context(), name+"@example.com", profile)
	require.NoError(s.t, err)
	signer := auth.Signer{Secret: []byte(s.Settings.TokenSecret), TokenLifetime: s.Settings.TokenLifetime, Now: s.Now}
	token, err := signer.IssueToken(user.ID)
	require.NoError(s.t, err)
	return testClient{t: s.t, handler: s.handler, token: token, user: user}
}

// createMember returns the client of a new user who has accepted the community rules.
func (s *testServer) createMember(name string) testClient {
	s.t.Helper()
	member := s.createUser(name)
	member.put("/me/rules-acceptance", nil).requireSuccess()
	return member
}

func (s *testServer) createEditor() testClient {
	s.t.Helper()
	editor := s.createMember("editor")
	s.grantEditor(editor)
	return editor
}

func (s *testServer) grantEditor(client testClient) {
	s.t.Helper()
	require.NoError(s.t, s.Store.SetRole(s.t.Context(), client.user.ID, model.RoleEditor))
}
