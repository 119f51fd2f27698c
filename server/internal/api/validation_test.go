package api

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"canthus/internal/openapi"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// emoji is one code point, two UTF-16 units and four bytes.
const emoji = "👁"

// structuredFields have a syntax that their handler checks, so they cannot be filled with emoji.
var structuredFields = []string{"email", "code", "url", "contactUrl", "imageKey"}

// bodyOperation is an operation with a JSON body, and a request to it that succeeds.
type bodyOperation struct {
	*routers.Route
	client    testClient
	path      string
	fields    map[string]*openapi3.Schema
	validBody object
}

func (o bodyOperation) sendWith(overrides object) testResponse {
	body := maps.Clone(o.validBody)
	maps.Copy(body, overrides)
	return o.client.send(o.Method, o.path, body)
}

// sendEmoji fills each field of free text with as many emoji as getLength returns for its schema.
func (o bodyOperation) sendEmoji(getLength func(*openapi3.Schema) uint64) testResponse {
	overrides := object{}
	for name, schema := range o.fields {
		isJSONText := name == "text" && strings.Contains(o.Path, "rule-table")
		if schema.MaxLength != nil && schema.Pattern == "" && !isJSONText && !slices.Contains(structuredFields, name) {
			overrides[name] = strings.Repeat(emoji, int(getLength(schema)))
		}
	}
	return o.sendWith(overrides)
}

func listBodyRoutes(t *testing.T) []*routers.Route {
	routes := slices.SortedFunc(maps.Values(listRoutes(t)), func(a, b *routers.Route) int {
		return strings.Compare(a.Operation.OperationID, b.Operation.OperationID)
	})
	return slices.DeleteFunc(routes, func(route *routers.Route) bool { return getJSONBodySchema(route) == nil })
}

func (s *scenario) prepareOperation(route *routers.Route) bodyOperation {
	s.t.Helper()
	validBody := s.listValidBodies()[route.Operation.OperationID]
	require.NotNil(s.t, validBody, "listValidBodies lacks %s", route.Operation.OperationID)
	encoded, err := json.Marshal(validBody)
	require.NoError(s.t, err)
	operation := bodyOperation{Route: route, client: s.author, path: fillPath(route.Path, s.pathValues), fields: map[string]*openapi3.Schema{}}
	require.NoError(s.t, json.Unmarshal(encoded, &operation.validBody))

	schema := getJSONBodySchema(route)
	for _, part := range append(openapi3.SchemaRefs{schema.NewRef()}, schema.AllOf...) {
		for name, property := range part.Value.Properties {
			operation.fields[name] = property.Value
		}
	}
	return operation
}

// listInvalidValues returns values just outside the limits of schema, and one with NUL.
func listInvalidValues(schema *openapi3.Schema) []any {
	values := []any{"a\x00b"}
	if !schema.Nullable {
		values = append(values, nil)
	}
	if schema.MinLength > 0 || schema.Pattern != "" || schema.Format != "" || schema.Enum != nil {
		values = append(values, "", " \n ")
	}
	if schema.MinLength > 1 {
		values = append(values, strings.Repeat(emoji, int(schema.MinLength)-1))
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.Type.Is("integer") || schema.Type.Is("number") {
		values = append(values, *schema.Min-1, *schema.Max+1)
	}
	if schema.Type.Is("integer") {
		values = append(values, 1.5)
	}
	if schema.Type.Is("object") {
		values = append(values, object{"a\x00b": 1})
	}
	if schema.MaxItems != nil {
		values = append(values, slices.Repeat([]string{"a"}, int(*schema.MaxItems)+1))
	}
	return values
}

// invalidMember is an array or object whose member at path is outside its limits.
type invalidMember struct {
	path  string
	value any
}

// listInvalidMembers applies listInvalidValues to each member of schema, at any depth.
func listInvalidMembers(schema *openapi3.Schema) []invalidMember {
	var members []invalidMember
	addMembers := func(key string, memberSchema *openapi3.Schema, wrap func(any) any) {
		for _, value := range listInvalidValues(memberSchema) {
			members = append(members, invalidMember{path: key, value: wrap(value)})
		}
		for _, nested := range listInvalidMembers(memberSchema) {
			members = append(members, invalidMember{path: key + "." + nested.path, value: wrap(nested.value)})
		}
	}
	if schema.Items != nil {
		addMembers("0", schema.Items.Value, func(value any) any { return []any{value} })
	}
	for key, property := range schema.Properties {
		addMembers(key, property.Value, func(value any) any { return object{key: value} })
	}
	return members
}

// raiseRateLimits lets a test send hundreds of requests.
func raiseRateLimits(t *testing.T) {
	for _, name := range []string{"CODES_PER_EMAIL", "CODES_PER_ADDRESS", "SIGN_INS", "SUBMISSIONS", "POSTS", "REPORTS"} {
		t.Setenv("RATE_LIMIT_"+name, "10000")
	}
}

func TestEveryField_IsRefusedByNameOutsideItsLimits(t *testing.T) {
	raiseRateLimits(t)
	scenario := newScenario(t)

	for _, route := range listBodyRoutes(t) {
		operation := scenario.prepareOperation(route)
		for name, schema := range operation.fields {
			for _, value := range listInvalidValues(schema) {
				operation.sendWith(object{name: value}).requireInvalidField(name)
			}
		}
	}
}

func TestEveryNestedField_IsRefusedByPathOutsideItsLimits(t *testing.T) {
	raiseRateLimits(t)
	scenario := newScenario(t)

	for _, route := range listBodyRoutes(t) {
		operation := scenario.prepareOperation(route)
		for name, schema := range operation.fields {
			for _, invalid := range listInvalidMembers(schema) {
				body := operation.sendWith(object{name: invalid.value}).requireError(http.StatusUnprocessableEntity, "invalid_request")

				fields := convertAll(body.Details, func(detail openapi.FieldError) string { return detail.Field })
				assert.Contains(t, fields, name+"."+invalid.path)
			}
		}
	}
}

func TestEveryTextField_AcceptsEmojiAtItsMaximumLength(t *testing.T) {
	for _, route := range listBodyRoutes(t) {
		t.Run(route.Operation.OperationID, func(t *testing.T) {
			operation := newScenario(t).prepareOperation(route)

			operation.sendEmoji(func(schema *openapi3.Schema) uint64 { return *schema.MaxLength }).requireSuccess()
		})
	}
}

func TestEveryTextField_AcceptsEmojiAtItsMinimumLength(t *testing.T) {
	for _, route := range listBodyRoutes(t) {
		t.Run(route.Operation.OperationID, func(t *testing.T) {
			operation := newScenario(t).prepareOperation(route)

			operation.sendEmoji(func(schema *openapi3.Schema) uint64 { return schema.MinLength }).requireSuccess()
		})
	}
}

func TestEveryField_NeverCausesAServerError(t *testing.T) {
	raiseRateLimits(t)
	scenario := newScenario(t)
	values := []any{"", emoji, 0, 1e6, 1e300, object{}, []any{}, "0000-01-01T00:00:00+14:00", "2027-02-30", "00000000-0000-0000-0000-000000000000"}

	for _, route := range listBodyRoutes(t) {
		operation := scenario.prepareOperation(route)
		for name := range operation.fields {
			for _, value := range values {
				response := operation.sendWith(object{name: value})
				assert.Less(t, response.Code, http.StatusInternalServerError, "%s with %s = %v", route.Path, name, value)
			}
		}
	}
}

func TestEveryParameter_NeverCausesAServerError(t *testing.T) {
	scenario := newScenario(t)
	values := []string{" ", emoji, "a\x00b", "\xff", "-1", "9223372036854775807", strings.Repeat("a", 200), strings.Repeat("a", 5000)}

	for _, route := range listRoutes(t) {
		for _, parameter := range route.Operation.Parameters {
			for _, value := range values {
				name := parameter.Value.Name
				path := fillPath(strings.Replace(route.Path, "{"+name+"}", url.PathEscape(value), 1), scenario.pathValues)

				response := scenario.author.send(route.Method, path+"?"+url.Values{name: {value}}.Encode(), nil)

				assert.Less(t, response.Code, http.StatusInternalServerError, "%s with %s = %.20q", route.Path, name, value)
			}
		}
	}
}

func TestRequest_WithMalformedJSONIsRefused(t *testing.T) {
	newTestServer(t).post("/feedback", []byte(`{"text": `)).requireError(http.StatusBadRequest, "malformed_request")
}

func TestRequest_PastTheBodyLimitIsRefused(t *testing.T) {
	body := make([]byte, defaultMaxBodyBytes+1)

	newTestServer(t).post("/feedback", body).requireError(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestRequest_PastTheNestingLimitIsRefused(t *testing.T) {
	run := newRun()
	for range maxNestingDepth {
		run.Inputs = object{"nested": run.Inputs}
	}

	newTestServer(t).createUser("member").post("/runs", run).requireInvalidField("inputs")
}
