package api

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"canthus/internal/model"
)

// describeSchemaErrors returns at least one FieldError for an error of kin-openapi.
func describeSchemaErrors(err error) []model.FieldError {
	if causes, isMultiple := errors.AsType[openapi3.MultiError](err); isMultiple {
		var details []model.FieldError
		for _, cause := range causes {
			details = append(details, describeSchemaErrors(cause)...)
		}
		return details
	}
	violation, isViolation := errors.AsType[*openapi3.SchemaError](err)
	if !isViolation {
		violation = &openapi3.SchemaError{}
	}
	return []model.FieldError{{Field: strings.Join(violation.JSONPointer(), "."), Message: describeViolation(violation)}}
}

func describeViolation(violation *openapi3.SchemaError) string {
	schema := violation.Schema
	switch keyword := violation.SchemaField; {
	case keyword == "required", keyword == "nullable", keyword == "minLength" && schema.MinLength == 1:
		return model.RequiredMessage
	case keyword == "minLength":
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case keyword == "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case keyword == "maxItems":
		return fmt.Sprintf("Use at most %d entries.", *schema.MaxItems)
	case keyword == "minimum":
		return fmt.Sprintf("Enter %.0f or more.", *schema.Min)
	case keyword == "maximum":
		return fmt.Sprintf("Enter %.0f or less.", *schema.Max)
	case keyword == "enum":
		return "Choose one of the options."
	default:
		return model.WrongFormatMessage
	}
}
