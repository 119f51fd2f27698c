package api

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/auth"
	"canthus/internal/config"
	"canthus/internal/feed"
	"canthus/internal/hub"
	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

func TestMain(m *testing.M) {
	storetest.RunTests(m)
}

// object is a JSON request body.
type object = map[string]any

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

// testClient sends requests through the router and checks every response against openapi.yaml.
type testClient struct {
	t       *testing.T
	handler http.Handler
	token   string
	user    model.User
}

func (c testClient) get(path string) testResponse {
	c.t.Helper()
	return c.send(http.MethodGet, path, nil)
}

func (c testClient) post(path string, body any) testResponse {
	c.t.Helper()
	return c.send(http.MethodPost, path, body)
}

func (c testClient) put(path string, body any) testResponse {
	c.t.Helper()
	return c.send(http.MethodPut, path, body)
}

func (c testClient) delete(path string) testResponse {
	c.t.Helper()
	return c.send(http.MethodDelete, path, nil)
}

func (c testClient) send(method, path string, body any) testResponse {
	c.t.Helper()
	return c.sendRequest(c.newRequest(method, path, body))
}

// newRequest sends a []byte body as it is, and any other as JSON.
func (c testClient) newRequest(method, path string, body any) *http.Request {
	data, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		data, err = json.Marshal(body)
		assert.NoError(c.t, err)
	}
	request := httptest.NewRequest(method, path, bytes.NewReader(data))
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	return request
}

func (c testClient) sendRequest(request *http.Request) testResponse {
	c.t.Helper()
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)
	assert.NoError(c.t, validateResponse(request, recorder), "%s %s", request.Method, request.URL)
	return testResponse{t: c.t, ResponseRecorder: recorder}
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func validateResponse(request *http.Request, recorder *httptest.ResponseRecorder) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 recorder.Code,
		Header:                 recorder.Header(),
		Body:                   io.NopCloser(bytes.NewReader(recorder.Body.Bytes())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

type testResponse struct {
	*httptest.ResponseRecorder
	t *testing.T
}

func (r testResponse) requireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Code, http.StatusMultipleChoices, r.Body.String())
}

func (r testResponse) requireError(expectedStatus int, expectedCode string) openapi.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Code, r.Body.String())
	var body openapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body.Bytes(), &body))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

func (r testResponse) requireInvalidField(expectedField string) openapi.FieldError {
	r.t.Helper()
	details := r.requireError(http.StatusUnprocessableEntity, "invalid_request").Details
	require.NotEmpty(r.t, details)
	require.Equal(r.t, expectedField, details[0].Field, r.Body.String())
	return details[0]
}

// decodeBody returns the body of a successful response.
func decodeBody[T any](response testResponse) T {
	response.t.Helper()
	response.requireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

// sendInParallel calls send requestCount times at once and returns the responses in order of index.
func sendInParallel(requestCount int, send func(index int) testResponse) []testResponse {
	responses := make([]testResponse, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

func countStatuses(responses []testResponse) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Code]++
	}
	return counts
}
