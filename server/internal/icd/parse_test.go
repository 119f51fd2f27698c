package icd_test

import (
	"fmt"
	"io"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/icd"
	"canthus/internal/model"
)

const (
	icd9FirstLine = "0010  Cholera due to vibrio cholerae\n"
	icd9LastLine  = "V9199 Last code\n"
	icd9Text      = icd9FirstLine + "0770  Leading zero\n38600 M\xe9ni\xe8re\nE914  Category\nE9465 External cause\n" + icd9LastLine

	gemLastLine = "V9199 NoDx    11000\r\n"
	gemText     = "0010  A000    00000\r\n0770  A740    10000\r\n38600 H8109   10000\r\n" +
		"E914  B394    10111\r\nE914  H32     10112\r\nE914  H32     10122\r\nE9465 NoDx    11000\r\n" + gemLastLine
)

var icd10Text = formatOrderLine(1, "H22", 1) + formatOrderLine(2, "H4010", 0) +
	formatOrderLine(3, "H4010X1", 1) + formatOrderLine(4, "U099", 1)

func formatOrderLine(orderNumber int, code string, billableDigit int) string {
	return fmt.Sprintf("%05d %-7s %d %-60s Title of %s\r\n", orderNumber, code, billableDigit, "Abbreviated", code)
}

func parseICD10(reader io.Reader) ([]model.Code, error) {
	return icd.ParseICD10(reader, "FY2027")
}

func listIDs[T model.Document](documents []T) []string {
	ids := make([]string, len(documents))
	for index, document := range documents {
		ids[index] = document.DocumentID()
	}
	return ids
}

type refusal struct{ name, text, expectedError string }

func assertRefusals[T any](t *testing.T, parse func(io.Reader) ([]T, error), refusals []refusal) {
	t.Helper()
	for _, testCase := range refusals {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := parse(strings.NewReader(testCase.text))
			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestParseICD10_ReadsDottedCodesWithFullTitles(t *testing.T) {
	codes, err := parseICD10(strings.NewReader(icd10Text))

	require.NoError(t, err)
	assert.Equal(t, []string{"icd10:H22", "icd10:H40.10", "icd10:H40.10X1", "icd10:U09.9"}, listIDs(codes))
	assert.Equal(t, model.Code{
		ID: "icd10:H40.10", System: "icd10", Code: "H40.10", Title: "Title of H4010", Aliases: []string{}, Release: "FY2027",
	}, codes[1])
	assert.True(t, codes[2].Billable)
}

func TestParseICD10_IgnoresLineTerminatorsAndBlankLines(t *testing.T) {
	expectedCodes, err := parseICD10(strings.NewReader(icd10Text))
	require.NoError(t, err)

	codes, err := parseICD10(strings.NewReader(strings.ReplaceAll(icd10Text, "\r\n", " \n\n")))

	require.NoError(t, err)
	assert.Equal(t, expectedCodes, codes)
}

func TestParseICD10_Refuses(t *testing.T) {
	firstLine := formatOrderLine(1, "H22", 1)
	assertRefusals(t, parseICD10, []refusal{
		{"an empty file", "", "line 1: the file is empty"},
		{"the list of billable codes", "A000    Cholera\r\n", "line 1: expected the fixed-width ASCII columns"},
		{"a binary file", strings.Repeat("\x00", 5000), "line 1: expected a text line"},
		{"a space inside a code", formatOrderLine(1, "H22 1", 1), "line 1: expected the fixed-width ASCII columns"},
		{"a missing line", firstLine + formatOrderLine(3, "U099", 1), "line 2: expected order number 00002"},
		{"a repeated code", firstLine + formatOrderLine(2, "H22", 1), "line 2: duplicate of line 1"},
		{"truncation between lines", firstLine + formatOrderLine(2, "Z9989", 1), "line 2: the file is truncated"},
		{"truncation in the last chapter", firstLine + formatOrderLine(2, "U071", 1), "line 2: the file is truncated"},
		{"truncation in the last title", icd10Text[:len(icd10Text)-4], "line 4: the file is truncated"},
	})
}

func TestParseICD9_InsertsTheDotAfterTheCategory(t *testing.T) {
	codes, err := icd.ParseICD9(strings.NewReader(icd9Text))

	require.NoError(t, err)
	assert.Equal(t, []string{"icd9:001.0", "icd9:077.0", "icd9:386.00", "icd9:E914", "icd9:E946.5", "icd9:V91.99"}, listIDs(codes))
}

func TestParseICD9_DecodesLatin1(t *testing.T) {
	codes, err := icd.ParseICD9(strings.NewReader(icd9Text))

	require.NoError(t, err)
	assert.Equal(t, "Ménière", codes[2].Title)
}

func TestParseICD9_Refuses(t *testing.T) {
	assertRefusals(t, icd.ParseICD9, []refusal{
		{"abbreviated titles", "0010  Cholera d/t\n" + icd9LastLine, "line 1: expected the long diagnosis titles"},
		{"the mapping file", gemText, "line 1: expected the long diagnosis titles"},
		{"UTF-8", icd9FirstLine + "38600 Ménière\n" + icd9LastLine, "line 2: expected the Latin-1 encoding"},
		{"a dotted code", icd9FirstLine + "365.11 Glaucoma\n", "line 2: expected an ICD-9-CM code"},
		{"a control character", icd9FirstLine + "36511 Glau\x00coma\n", "line 2: expected an ICD-9-CM code"},
		{"truncation", icd9FirstLine + "36511 Glaucoma\n", "line 2: the file is truncated"},
	})
}

func TestParseGEM_ReadsEveryFlag(t *testing.T) {
	codeMaps, err := icd.ParseGEM(strings.NewReader(gemText))

	require.NoError(t, err)
	assert.Subset(t, codeMaps, []model.CodeMap{
		{ID: "001.0:0:0:A00.0", Icd9: "001.0", Icd10: "A00.0", Flag: "exact"},
		{ID: "077.0:0:0:A74.0", Icd9: "077.0", Icd10: "A74.0", Flag: "approximate"},
		{ID: "E914:1:2:H32", Icd9: "E914", Icd10: "H32", Flag: "combination", Scenario: 1, ChoiceList: 2},
		{ID: "E914:2:2:H32", Icd9: "E914", Icd10: "H32", Flag: "combination", Scenario: 2, ChoiceList: 2},
		{ID: "E946.5:0:0:", Icd9: "E946.5", Flag: "noMap"},
	})
}

func TestParseGEM_Refuses(t *testing.T) {
	assertRefusals(t, icd.ParseGEM, []refusal{
		{"the mapping from ICD-10 to ICD-9", "A000    0010  00000\r\n", "line 1: expected an ICD-9-CM code"},
		{"a combination without a scenario", "11502 H32     10100\r\n", "line 1: expected an ICD-9-CM code"},
		{"a target for a code without a mapping", "36570 H409    11000\r\n", "line 1: expected the target NoDx"},
		{"a repeated line", gemLastLine + gemLastLine, "line 2: duplicate of line 1"},
		{"truncation", strings.TrimSuffix(gemText, gemLastLine), "line 7: the file is truncated"},
	})
}

// fuzzParser checks that parse either names a line in its error, or returns documents that pass checkDocument.
func fuzzParser[T any](f *testing.F, seed string, parse func(io.Reader) ([]T, error), checkDocument func(*testing.T, T)) {
	f.Helper()
	f.Add(seed)
	f.Fuzz(func(t *testing.T, text string) {
		documents, err := parse(strings.NewReader(text))
		if err != nil {
			require.True(t, strings.HasPrefix(err.Error(), "line "), err.Error())
			return
		}
		require.NotEmpty(t, documents)
		for _, document := range documents {
			checkDocument(t, document)
		}
	})
}

func checkCode(t *testing.T, code model.Code) {
	t.Helper()
	require.Regexp(t, `^[A-Z\d]{3,4}(\.[A-Z\d]{1,4})?$`, code.Code)
	require.NotEmpty(t, code.Title)
	// PostgreSQL stores neither invalid UTF-8 nor NUL.
	require.True(t, utf8.ValidString(code.Title))
	require.NotContains(t, code.Title, "\x00")
}

func FuzzParseICD10(f *testing.F) {
	fuzzParser(f, icd10Text, parseICD10, checkCode)
}

func FuzzParseICD9(f *testing.F) {
	fuzzParser(f, icd9Text, icd.ParseICD9, checkCode)
}

func FuzzParseGEM(f *testing.F) {
	fuzzParser(f, gemText, icd.ParseGEM, func(t *testing.T, codeMap model.CodeMap) {
		t.Helper()
		require.Equal(t, codeMap.Flag == "noMap", codeMap.Icd10 == "")
		require.Equal(t, codeMap.Flag == "combination", codeMap.Scenario > 0 && codeMap.ChoiceList > 0)
	})
}
