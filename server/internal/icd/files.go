package icd

import (
	"archive/zip"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"canthus/internal/model"
)

// The names of the files inside the published archives, which also hold addenda and other listings.
var (
	icd10NamePattern = regexp.MustCompile(`(?i)^icd10cm[-_]order[-_](\d{4})\.txt$`)
	icd9NamePattern  = regexp.MustCompile(`(?i)^CMS32_DESC_LONG_DX\.txt$`)
	gemNamePattern   = regexp.MustCompile(`(?i)^\d{4}_I9gem\.txt$`)
)

// Files locates the official files. Each path names a text file, or the zip archive that contains it.
type Files struct {
	ICD10Path string
	ICD9Path  string
	GEMPath   string
	// FiscalYear is the ICD-10-CM release. If it is 0, the name of the order file gives the year.
	FiscalYear uint
}

// CodeSet holds the codes of both systems and the mapping between them.
type CodeSet struct {
	Codes    []model.Code
	CodeMaps []model.CodeMap
}

// ReadCodeSet parses files and checks that they are complete and agree with each other.
func ReadCodeSet(files Files) (CodeSet, error) {
	icd10Codes, err := parseFile(files.ICD10Path, icd10NamePattern, func(reader io.Reader, name string) ([]model.Code, error) {
		release := formatRelease(files.FiscalYear, name)
		codes, err := ParseICD10(reader, release)
		if err == nil && release == "" {
			return nil, fmt.Errorf("the name %q is not of the form icd10cm_order_YEAR.txt: pass --fiscal-year", name)
		}
		return codes, err
	})
	if err != nil {
		return CodeSet{}, err
	}
	icd9Codes, err := parseFile(files.ICD9Path, icd9NamePattern, func(reader io.Reader, _ string) ([]model.Code, error) {
		return ParseICD9(reader)
	})
	if err != nil {
		return CodeSet{}, err
	}
	codeMaps, err := parseFile(files.GEMPath, gemNamePattern, func(reader io.Reader, _ string) ([]model.CodeMap, error) {
		return ParseGEM(reader)
	})
	if err != nil {
		return CodeSet{}, err
	}
	return CodeSet{Codes: slices.Concat(icd10Codes, icd9Codes), CodeMaps: codeMaps}, compareSources(files, icd9Codes, codeMaps)
}

// formatRelease returns "" if neither fiscalYear nor fileName gives the year.
func formatRelease(fiscalYear uint, fileName string) string {
	if fiscalYear != 0 {
		return fmt.Sprintf("FY%d", fiscalYear)
	}
	if match := icd10NamePattern.FindStringSubmatch(fileName); match != nil {
		return "FY" + match[1]
	}
	return ""
}

// compareSources returns an error unless the sources of codeMaps are exactly icd9Codes.
func compareSources(files Files, icd9Codes []model.Code, codeMaps []model.CodeMap) error {
	isMapped := make(map[string]bool, len(icd9Codes))
	for _, code := range icd9Codes {
		isMapped[code.Code] = false
	}
	for _, codeMap := range codeMaps {
		if _, isListed := isMapped[codeMap.Icd9]; !isListed {
			return fmt.Errorf("%s has no line for %s, which %s maps", files.ICD9Path, codeMap.Icd9, files.GEMPath)
		}
		isMapped[codeMap.Icd9] = true
	}
	for _, code := range icd9Codes {
		if !isMapped[code.Code] {
			return fmt.Errorf("%s has no line for %s, which %s lists", files.GEMPath, code.Code, files.ICD9Path)
		}
	}
	return nil
}

type fileParser[T any] func(reader io.Reader, fileName string) ([]T, error)

// parseFile parses the file at filePath or, if that is a zip archive, its member whose name matches memberPattern.
func parseFile[T any](filePath string, memberPattern *regexp.Regexp, parse fileParser[T]) (documents []T, err error) {
	if strings.EqualFold(filepath.Ext(filePath), ".zip") {
		documents, err = parseArchiveMember(filePath, memberPattern, parse)
	} else {
		documents, err = parseTextFile(filePath, parse)
	}
	if err != nil {
		return nil, fmt.Errorf("%s: %w", filePath, err)
	}
	return documents, nil
}

func parseTextFile[T any](filePath string, parse fileParser[T]) ([]T, error) {
	file, err := os.Open(filePath)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return parse(file, filepath.Base(filePath))
}

func parseArchiveMember[T any](archivePath string, memberPattern *regexp.Regexp, parse fileParser[T]) ([]T, error) {
	archive, err := zip.OpenReader(archivePath)
	if err != nil {
		return nil, err
	}
	defer archive.Close()
	index := slices.IndexFunc(archive.File, func(file *zip.File) bool { return memberPattern.MatchString(path.Base(file.Name)) })
	if index < 0 {
		return nil, fmt.Errorf("the archive has no file whose name matches %s", memberPattern)
	}
	member, err := archive.File[index].Open()
	if err != nil {
		return nil, err
	}
	defer member.Close()
	return parse(member, path.Base(archive.File[index].Name))
}
