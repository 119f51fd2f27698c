package api

import (
	"errors"
	"io"
	"mime/multipart"

	"canthus/internal/model"
)

// findFilePart returns the content of the form field named "file", without applying a transfer encoding.
func findFilePart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextRawPart()
		if errors.Is(err, io.EOF) {
			return nil, model.NewFieldError("file", model.RequiredMessage)
		}
		if err != nil {
			return nil, errors.Join(model.ErrMalformed, err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

func readFilePart(form *multipart.Reader) ([]byte, error) {
	part, err := findFilePart(form)
	if err != nil {
		return nil, err
	}
	return readBody(part)
}
