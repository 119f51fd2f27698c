package icd

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"strings"

	"canthus/internal/model"
)

const maxLineLength = 4096

// lineFormat describes a file with one document on each line.
type lineFormat[T model.Document] struct {
	// parseLine receives a line without trailing white space, and the number of documents before it.
	parseLine func(line string, index int) (T, error)
	// isLast reports whether a complete file can end with document.
	isLast func(document T) bool
}

// parseLines returns the documents of reader, or an error that names the first invalid line. It skips blank lines.
func parseLines[T model.Document](reader io.Reader, format lineFormat[T]) ([]T, error) {
	var documents []T
	lineNumberByID := map[string]int{}
	lines := bufio.NewReaderSize(reader, maxLineLength)
	for lineNumber := 1; ; lineNumber++ {
		line, err := readLine(lines)
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if line == "" {
			continue
		}
		document, err := format.parseLine(line, len(documents))
		if err != nil {
			return nil, fmt.Errorf("line %d: %w, but found %.60q", lineNumber, err, line)
		}
		if firstLineNumber, isRepeated := lineNumberByID[document.DocumentID()]; isRepeated {
			return nil, fmt.Errorf("line %d: duplicate of line %d", lineNumber, firstLineNumber)
		}
		lineNumberByID[document.DocumentID()] = lineNumber
		documents = append(documents, document)
	}

	if len(documents) == 0 {
		return nil, errors.New("line 1: the file is empty")
	}
	if last := documents[len(documents)-1]; !format.isLast(last) {
		return nil, fmt.Errorf("line %d: the file is truncated: it ends before the last code of the code set",
			lineNumberByID[last.DocumentID()])
	}
	return documents, nil
}

func readLine(lines *bufio.Reader) (string, error) {
	content, err := lines.ReadSlice('\n')
	line := strings.TrimRight(string(content), " \t\r\n")
	switch {
	case errors.Is(err, bufio.ErrBufferFull):
		return "", fmt.Errorf("expected a text line of at most %d bytes", maxLineLength)
	case errors.Is(err, io.EOF) && line != "":
		return "", errors.New("the file is truncated: its last line has no line terminator")
	}
	return line, err
}
