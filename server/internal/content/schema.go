package content

import (
	"cmp"
	"errors"
	"slices"
	"strings"

	"github.com/santhosh-tekuri/jsonschema/v6"
	"github.com/santhosh-tekuri/jsonschema/v6/kind"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"canthus/internal/model"
)

const maxViolationCount = 20

// webURLFormat narrows the "uri" format to the URLs that the app opens in a browser.
var webURLFormat = &jsonschema.Format{Name: "uri", Validate: func(value any) error {
	if text, isText := value.(string); isText && !model.IsWebURL(text) {
		return errors.New("not an http or https URL")
	}
	return nil
}}

// findViolations returns the ways in which value, found at path, breaks the JSON Schema schemaDocument.
func findViolations(schemaDocument map[string]any, value any, path ...string) ([]model.FieldError, error) {
	const schemaURL = "urn:canthus:schema"
	compiler := jsonschema.NewCompiler()
	compiler.RegisterFormat(webURLFormat)
	compiler.AssertFormat()
	if err := compiler.AddResource(schemaURL, schemaDocument); err != nil {
		return nil, err
	}
	schema, err := compiler.Compile(schemaURL)
	if err != nil {
		return nil, err
	}
	err = schema.Validate(value)
	failure, isInvalid := errors.AsType[*jsonschema.ValidationError](err)
	if !isInvalid {
		return nil, err
	}
	violations := listViolations(failure, path)
	slices.SortStableFunc(violations, func(a, b model.FieldError) int { return cmp.Compare(a.Field, b.Field) })
	return violations[:min(len(violations), maxViolationCount)], nil
}

func listViolations(failure *jsonschema.ValidationError, path []string) []model.FieldError {
	var violations []model.FieldError
	for _, cause := range failure.Causes {
		violations = append(violations, listViolations(cause, path)...)
	}
	if len(violations) > 0 {
		return violations
	}
	addViolation := func(description string, key ...string) {
		field := strings.Join(slices.Concat(path, failure.InstanceLocation, key), ".")
		violations = append(violations, model.FieldError{Field: field, Message: description})
	}
	switch keyword := failure.ErrorKind.(type) {
	case *kind.Required:
		for _, key := range keyword.Missing {
			addViolation(model.RequiredMessage, key)
		}
	case *kind.AdditionalProperties:
		for _, key := range keyword.Properties {
			addViolation("This field is not known. Check its spelling.", key)
		}
	default:
		addViolation(describeKeyword(keyword))
	}
	return violations
}

func describeKeyword(errorKind jsonschema.ErrorKind) string {
	printer := message.NewPrinter(language.English)
	switch keyword := errorKind.(type) {
	case *kind.Type:
		if keyword.Got == "string" && (slices.Contains(keyword.Want, "number") || slices.Contains(keyword.Want, "integer")) {
			return "Enter a number, without quotation marks."
		}
		return printer.Sprintf("Expected %s, but found %s.", strings.Join(keyword.Want, " or "), keyword.Got)
	case *kind.Minimum:
		limit, _ := keyword.Want.Float64()
		return printer.Sprintf("Enter %v or more.", limit)
	case *kind.Maximum:
		limit, _ := keyword.Want.Float64()
		return printer.Sprintf("Enter %v or less.", limit)
	case *kind.MinItems:
		return printer.Sprintf("Add at least %d.", keyword.Want)
	case *kind.MinLength:
		return "This is empty or too short."
	case *kind.Format, *kind.Pattern:
		return model.WrongFormatMessage
	default:
		return "This is not valid: " + errorKind.LocalizedString(printer) + "."
	}
}
