package model

import (
	"encoding/json"
)

// Collection names one array of the snapshot and of a sync page.
type Collection string

// The collections.
const (
	CollectionContentItems   Collection = "contentItems"
	CollectionDdxRules       Collection = "ddxRules"
	CollectionCodes          Collection = "codes"
	CollectionCodeMaps       Collection = "codeMaps"
	CollectionCalculatorDefs Collection = "calculatorDefs"
)

// Source identifies the last writer of a reference row.
type Source string

// The sources: import-content, import-codes and the editor console.
const (
	SourceBundle   Source = "bundle"
	SourceOfficial Source = "official"
	SourceEditor   Source = "editor"
)

// Document is a member of a collection.
type Document interface {
	Collection() Collection
	DocumentID() string
}

// ReferenceRow is a stored Document. A deleted row is a tombstone that keeps its last document.
type ReferenceRow struct {
	Collection Collection `gorm:"primaryKey"`
	ID         string     `gorm:"primaryKey"`
	Document   json.RawMessage
	Checksum   []byte
	ByteCount  int
	Source     Source
	IsDeleted  bool
	Revision   int64
}

// Snapshot is the output of the content build.
type Snapshot struct {
	ContentItems   []ContentItem   `json:"contentItems"`
	DdxRules       []DdxRule       `json:"ddxRules"`
	Codes          []Code          `json:"codes"`
	CodeMaps       []CodeMap       `json:"codeMaps"`
	CalculatorDefs []CalculatorDef `json:"calculatorDefs"`
}

// DdxRule gives a condition a weight when its findings are present.
type DdxRule struct {
	ID          string   `json:"id"`
	ConditionID string   `json:"conditionId"`
	Findings    []string `json:"findings"`
	Weight      float64  `json:"weight"`
}

// Code is a chapter, block, heading or billable code of ICD-9-CM or ICD-10-CM.
type Code struct {
	ID         string   `json:"id"`
	System     string   `json:"system"`
	Code       string   `json:"code"`
	Title      string   `json:"title"`
	ParentCode *string  `json:"parentCode"`
	Billable   bool     `json:"billable"`
	Aliases    []string `json:"aliases"`
	Release    string   `json:"release"`
}

// CodeMap maps an ICD-9 code to one ICD-10 code.
type CodeMap struct {
	ID         string `json:"id"`
	Icd9       string `json:"icd9"`
	Icd10      string `json:"icd10"`
	Flag       string `json:"flag"`
	Scenario   int    `json:"scenario"`
	ChoiceList int    `json:"choiceList"`
}

// CalculatorDef holds a calculator's fields and rule table.
type CalculatorDef struct {
	ID              string           `json:"id"`
	Name            string           `json:"name"`
	Summary         string           `json:"summary"`
	Aliases         []string         `json:"aliases"`
	Version         int              `json:"version"`
	SourceNote      string           `json:"sourceNote"`
	Details         map[string]any   `json:"details"`
	InputsSchema    []map[string]any `json:"inputsSchema"`
	RuleTable       map[string]any   `json:"ruleTable"`
	RuleTableSchema map[string]any   `json:"ruleTableSchema"`
}

func (ContentItem) Collection() Collection   { return CollectionContentItems }
func (DdxRule) Collection() Collection       { return CollectionDdxRules }
func (Code) Collection() Collection          { return CollectionCodes }
func (CodeMap) Collection() Collection       { return CollectionCodeMaps }
func (CalculatorDef) Collection() Collection { return CollectionCalculatorDefs }

func (i ContentItem) DocumentID() string   { return i.ID }
func (r DdxRule) DocumentID() string       { return r.ID }
func (c Code) DocumentID() string          { return c.ID }
func (m CodeMap) DocumentID() string       { return m.ID }
func (d CalculatorDef) DocumentID() string { return d.ID }
