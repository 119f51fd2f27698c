package content

import (
	"cmp"
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"canthus/internal/markdown"
	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/store"
)

// detailsSchemas holds the JSON Schema of each kind's details. `npm run generate:api` writes it from the content build's rules.
//
//go:embed details.schema.json
var detailsSchemas []byte

const maxDerivedIDLength = 100

var (
	patientFacingKinds = []string{"education", "symptomCard"}
	imageDetailKeys    = []string{"imageKey", "normalImageKey", "affectedImageKey", "thumbnailKey"}
	nonSlugPattern     = regexp.MustCompile(`[^a-z0-9]+`)
)

// DeriveItemID returns a slug of title, or a random identifier if title has no Latin letter or digit.
func DeriveItemID(title string) string {
	slug := nonSlugPattern.ReplaceAllString(model.FoldText(title), "-")
	return cmp.Or(strings.Trim(slug[:min(len(slug), maxDerivedIDLength)], "-"), uuid.NewString())
}

// PrepareItem validates draft, an editor's successor to current, and fills in the fields that follow from the others.
// The result is unreviewed unless it says exactly what current says.
func PrepareItem(ctx context.Context, database *store.Store, images media.Bucket, draft, current model.ContentItem) (model.ContentItem, error) {
	item := draft.WithoutReview()
	if err := completeDetails(item.Kind, item.Details); err != nil {
		return item, err
	}
	var err error
	if item.MediaKeys, err = listMediaKeys(item, images); err != nil {
		return item, err
	}
	item.PatientFacing = slices.Contains(patientFacingKinds, item.Kind)
	if item.HasSameContent(current.WithoutReview()) {
		return current, nil
	}
	return item, checkNewLinks(ctx, database, item.BodyMd, current.BodyMd)
}

// completeDetails adds the default values of kind to details, and validates the result.
func completeDetails(kind string, details map[string]any) error {
	var schemaByKind map[string]map[string]any
	if err := json.Unmarshal(detailsSchemas, &schemaByKind); err != nil {
		return err
	}
	schema := schemaByKind[kind]
	for key, property := range schema["properties"].(map[string]any) {
		if defaultValue, hasDefault := property.(map[string]any)["default"]; hasDefault && details[key] == nil {
			details[key] = defaultValue
		}
	}
	violations, err := findViolations(schema, details, "details")
	if len(violations) > 0 {
		return model.NewValidationError(violations)
	}
	return err
}

// listMediaKeys returns the distinct images of item, or an error for one that is not in images.
func listMediaKeys(item model.ContentItem, images media.Bucket) ([]string, error) {
	type reference struct{ field, key string }
	var references []reference
	for _, detailKey := range imageDetailKeys {
		if key, hasImage := item.Details[detailKey].(string); hasImage {
			references = append(references, reference{"details." + detailKey, key})
		}
	}
	for _, key := range markdown.FindReferences(item.BodyMd).ImageKeys {
		references = append(references, reference{"bodyMd", key})
	}

	keys := []string{}
	for _, image := range references {
		if _, err := images.RequireFile(image.field, image.key); err != nil {
			return nil, err
		}
		if !slices.Contains(keys, image.key) {
			keys = append(keys, image.key)
		}
	}
	return keys, nil
}

// checkNewLinks refuses a canthus:// link that leads nowhere, unless previousBodyMd had it too.
func checkNewLinks(ctx context.Context, database *store.Store, bodyMd, previousBodyMd string) error {
	previousLinks := markdown.FindReferences(previousBodyMd).Links
	for _, link := range markdown.FindReferences(bodyMd).Links {
		target, isInternal := strings.CutPrefix(link, "canthus://")
		if !isInternal || slices.Contains(previousLinks, link) {
			continue
		}
		err := findLinkTarget(ctx, database, target)
		if errors.Is(err, model.ErrNotFound) {
			return model.NewFieldError("bodyMd", fmt.Sprintf("The link %s leads nowhere.", link))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func findLinkTarget(ctx context.Context, database *store.Store, target string) (err error) {
	switch targetType, id, _ := strings.Cut(target, "/"); targetType {
	case "item":
		_, err = store.FindDocument[model.ContentItem](ctx, database, id)
	case "calculator":
		_, err = store.FindDocument[model.CalculatorDef](ctx, database, id)
	case "code":
		_, err = store.FindDocument[model.Code](ctx, database, strings.Replace(id, "/", ":", 1))
	default:
		err = model.ErrNotFound
	}
	return err
}
