package icd

import (
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"

	"canthus/internal/model"
)

const (
	// ICD-9-CM is frozen at version 32, and the GEM at 2018.
	icd9Release   = "v32"
	icd9FirstLine = "0010  Cholera due to vibrio cholerae"
	icd9LastCode  = "V91.99"
	// The order file ends with the U codes. A later release can add one after this.
	icd10LastCode = "U09.9"
	noMapTarget   = "NoDx"
)

var (
	// Order number, code, billable digit, abbreviated title, full title.
	icd10LinePattern = regexp.MustCompile(`^(\d{5}) ([A-Z\d ]{7}) ([01]) [ -~]{60} ([!-~][ -~]*)$`)
	icd10CodePattern = regexp.MustCompile(`^[A-Z][A-Z\d]{2,6} *$`)
	icd9LinePattern  = regexp.MustCompile(`^(\d{3,5}|V\d{2,4}|E\d{3,4}) +(\PC+)$`)
	// Source, target, then the digits approximate, no map, combination, scenario and choice list.
	gemLinePattern = regexp.MustCompile(
		`^(\d{3,5}|V\d{2,4}|E\d{3,4}) +(NoDx|[A-Z][A-Z\d]{2,6}) +(00000|10000|11000|101[1-9][1-9])$`)
)

// ParseICD10 reads an ICD-10-CM order file. The codes have no parent yet.
func ParseICD10(reader io.Reader, release string) ([]model.Code, error) {
	return parseLines(reader, lineFormat[model.Code]{
		parseLine: func(line string, index int) (model.Code, error) {
			fields := icd10LinePattern.FindStringSubmatch(line)
			if fields == nil || !icd10CodePattern.MatchString(fields[2]) {
				return model.Code{}, errors.New("expected the fixed-width ASCII columns of an ICD-10-CM order file")
			}
			if orderNumber := fmt.Sprintf("%05d", index+1); fields[1] != orderNumber {
				return model.Code{}, fmt.Errorf("expected order number %s", orderNumber)
			}
			return newCode(systemICD10, strings.TrimSpace(fields[2]), fields[4], release, fields[3] == "1"), nil
		},
		isLast: func(code model.Code) bool {
			return code.Billable && strings.HasPrefix(code.Code, "U") && code.Code >= icd10LastCode
		},
	})
}

// ParseICD9 reads the long diagnosis titles of ICD-9-CM version 32. The codes have no parent yet.
func ParseICD9(reader io.Reader) ([]model.Code, error) {
	return parseLines(reader, lineFormat[model.Code]{
		parseLine: parseICD9Line,
		isLast:    func(code model.Code) bool { return code.Code == icd9LastCode },
	})
}

func parseICD9Line(encodedLine string, index int) (model.Code, error) {
	// The files of abbreviated titles and of procedures have the same layout.
	if index == 0 && encodedLine != icd9FirstLine {
		return model.Code{}, fmt.Errorf("expected the long diagnosis titles, which start with %q", icd9FirstLine)
	}
	line, err := charmap.ISO8859_1.NewDecoder().String(encodedLine)
	if err != nil || (line != encodedLine && utf8.ValidString(encodedLine)) {
		return model.Code{}, errors.New("expected the Latin-1 encoding of the published file, not UTF-8")
	}
	fields := icd9LinePattern.FindStringSubmatch(line)
	if fields == nil {
		return model.Code{}, errors.New("expected an ICD-9-CM code without its dot, then its title")
	}
	return newCode(systemICD9, fields[1], fields[2], icd9Release, true), nil
}

// ParseGEM reads the mapping from ICD-9-CM to ICD-10-CM.
func ParseGEM(reader io.Reader) ([]model.CodeMap, error) {
	return parseLines(reader, lineFormat[model.CodeMap]{
		parseLine: parseGEMLine,
		isLast:    func(codeMap model.CodeMap) bool { return codeMap.Icd9 == icd9LastCode },
	})
}

func parseGEMLine(line string, _ int) (model.CodeMap, error) {
	fields := gemLinePattern.FindStringSubmatch(line)
	if fields == nil {
		return model.CodeMap{}, errors.New("expected an ICD-9-CM code, an ICD-10-CM code and five flag digits")
	}
	target, digits := fields[2], fields[3]
	if (target == noMapTarget) != (digits == "11000") {
		return model.CodeMap{}, fmt.Errorf("expected the target %s together with the flag digits 11000", noMapTarget)
	}

	codeMap := model.CodeMap{Icd9: insertDot(systemICD9, fields[1]), Icd10: insertDot(systemICD10, target)}
	switch digits {
	case "00000":
		codeMap.Flag = "exact"
	case "10000":
		codeMap.Flag = "approximate"
	case "11000":
		codeMap.Flag, codeMap.Icd10 = "noMap", ""
	default:
		codeMap.Flag, codeMap.Scenario, codeMap.ChoiceList = "combination", int(digits[3]-'0'), int(digits[4]-'0')
	}
	codeMap.ID = fmt.Sprintf("%s:%d:%d:%s", codeMap.Icd9, codeMap.Scenario, codeMap.ChoiceList, codeMap.Icd10)
	return codeMap, nil
}
