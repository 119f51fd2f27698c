package api

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

// object is a JSON request body.
type object = map[string]any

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

func (c testClient) upload(path string, content []byte) testResponse {
	c.t.Helper()
	return c.sendRequest(c.newUploadRequest(path, content))
}

func (c testClient) newUploadRequest(path string, content []byte) *http.Request {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	request := c.newRequest(http.MethodPost, path, body.Bytes())
	request.Header.Set("Content-Type", form.FormDataContentType())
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
