package api

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"canthus/internal/model"
)

const unstorableTextMessage = "Remove the character that cannot be saved (NUL or invalid Unicode)."

// maxNestingDepth bounds the work on a body, which grows with its depth times its number of values.
const maxNestingDepth = 32

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
}

// validatedBody hands the generated code the value that was validated. Its reader is empty, so that the
// code cannot fall back to a second, case-insensitive decoding of the request.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }

func validateRequest(c *gin.Context, route *routers.Route) error {
	if err := validateParameters(c, route); err != nil {
		return err
	}
	schema := getJSONBodySchema(route)
	if schema == nil {
		return nil
	}
	data, err := readBody(c.Request.Body)
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return model.ErrMalformed
	}
	if value, err = normalizeStrings(value, nil); err != nil {
		return err
	}
	if err := schema.VisitJSON(value, schemaOptions...); err != nil {
		return model.NewValidationError(describeSchemaErrors(err))
	}
	c.Request.Body = validatedBody{ReadCloser: http.NoBody, value: value}
	return nil
}

// getJSONBodySchema returns nil if route takes no JSON body.
func getJSONBodySchema(route *routers.Route) *openapi3.Schema {
	if route.Operation.RequestBody == nil {
		return nil
	}
	mediaType, isJSON := route.Operation.RequestBody.Value.Content[gin.MIMEJSON]
	if !isJSON {
		return nil
	}
	return mediaType.Schema.Value
}

// readBody reports an interrupted transfer as temporary, so that the app retries a queued write.
func readBody(body io.Reader) ([]byte, error) {
	data, err := io.ReadAll(body)
	if err != nil {
		return nil, errors.Join(model.ErrUnavailable, err)
	}
	return data, nil
}

func validateParameters(c *gin.Context, route *routers.Route) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SchemaValidationOptions: schemaOptions},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, reference := range route.Operation.Parameters {
		name := reference.Value.Name
		if !isStorable(c.Param(name)) || !isStorable(c.Query(name)) {
			return model.NewFieldError(name, unstorableTextMessage)
		}
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, reference.Value); err != nil {
			return model.NewFieldError(name, describeSchemaErrors(err)[0].Message)
		}
	}
	return nil
}

// isStorable reports whether PostgreSQL accepts text.
func isStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// normalizeStrings trims every string in the decoded JSON value at path, and refuses those that are not storable.
func normalizeStrings(value any, path []string) (any, error) {
	if len(path) > maxNestingDepth {
		return nil, model.NewFieldError(path[0], "This is nested too deeply.")
	}
	var err error
	switch typedValue := value.(type) {
	case string:
		if !isStorable(typedValue) {
			return nil, model.NewFieldError(strings.Join(path, "."), unstorableTextMessage)
		}
		return strings.TrimSpace(typedValue), nil
	case []any:
		for index, element := range typedValue {
			if typedValue[index], err = normalizeStrings(element, append(path, strconv.Itoa(index))); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, member := range typedValue {
			if _, err := normalizeStrings(key, path); err != nil {
				return nil, err
			}
			if typedValue[key], err = normalizeStrings(member, append(path, key)); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}
